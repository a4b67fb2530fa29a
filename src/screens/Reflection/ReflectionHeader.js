import { View } from 'react-native';
import { AccentedText } from '../../components/AccentedText';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/Screen/BackButton';
import { createStylesHook } from '../../theme';

/** `titleKey` is a key of `reflection.titles` in drive.json. */
export function ReflectionHeader({ stepTitle, titleKey, subtitle, action }) {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <AppText variant="overline" color="textSecondary" style={styles.stepTitle}>
          {stepTitle}
        </AppText>
        <View style={styles.actions}>
          {action}
          <BackButton kind="close" />
        </View>
      </View>
      <AppText role="heading" variant="display">
        <AccentedText i18nKey={`drive:reflection.titles.${titleKey}`} />
      </AppText>
      {subtitle ? <AppText color="textSecondary">{subtitle}</AppText> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText, spacing }) => ({
  header: { gap: spacing.xxs },
  bar: {
    gap: spacing.sm,
    marginBottom: spacing.xs,
    ...(isLargeText
      ? { flexDirection: 'column-reverse' }
      : { flexDirection: 'row', alignItems: 'center' }),
  },
  stepTitle: { flex: isLargeText ? undefined : 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
}));
