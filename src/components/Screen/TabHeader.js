import { View } from 'react-native';
import { createStylesHook } from '../../theme';
import { AppText } from '../AppText';

/** The top of a tab: the headline with its `actions` beside it, or above it with large text. */
export function TabHeader({ title, subtitle, actions }) {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        {subtitle ? <AppText color="textSecondary">{subtitle}</AppText> : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText, sizes, spacing }) => ({
  header: {
    minHeight: sizes.minTouchTarget,
    gap: spacing.xs,
    ...(isLargeText
      ? { flexDirection: 'column-reverse' }
      : { flexDirection: 'row', alignItems: 'center' }),
  },
  text: { flex: isLargeText ? undefined : 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
}));
