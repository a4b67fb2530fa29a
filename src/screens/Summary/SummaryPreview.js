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
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="overline" color="textSecondary">
            {heading}
          </AppText>
          <View style={styles.paragraphs}>
            {paragraphs.map((paragraph, index) => (
              <AppText key={index}>{paragraph}</AppText>
            ))}
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  header: { gap: 2, padding: spacing.md, backgroundColor: colors.accentSurface },
  section: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: 14 },
  paragraphs: { gap: spacing.md },
}));
