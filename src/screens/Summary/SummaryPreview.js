import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { createStylesHook } from '../../theme';

/** @param {{summaryDocument: import('./summaryText').SummaryDocument}} props */
export function SummaryPreview({ summaryDocument: { title, subtitle, sections } }) {
  const styles = useStyles();

  return (
    <ListGroup>
      <View style={styles.header}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="accentText">
          {subtitle}
        </AppText>
      </View>
      {sections.map(section => (
        <Section key={section.heading} {...section} />
      ))}
    </ListGroup>
  );
}

function Section({ heading, text, items, entries }) {
  const styles = useStyles();

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {heading}
      </AppText>
      {text ? <AppText>{text}</AppText> : null}
      {items.map(item => (
        <View key={item} style={styles.item}>
          <AppText aria-hidden color="accentText">
            •
          </AppText>
          <AppText style={styles.itemText}>{item}</AppText>
        </View>
      ))}
      {entries.map((entry, index) => (
        <View key={index} accessible style={styles.entry}>
          <AppText variant="smallLabel">{entry.title}</AppText>
          <AppText color="textSecondary">{entry.text}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  header: { gap: 2, padding: spacing.md, backgroundColor: colors.accentSurface },
  section: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: 14 },
  item: { flexDirection: 'row', gap: spacing.xs },
  itemText: { flex: 1 },
  entry: {
    gap: 2,
    marginTop: spacing.sm,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
}));
