import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStylesHook, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A tinted message with an optional action. Set `isAnnounced` when it reports a result. */
export function Banner({
  message,
  tone = 'accent',
  icon = Info,
  isAnnounced = false,
  actionLabel,
  onAction,
}) {
  const styles = useStyles();
  const { isLargeText, tones } = useTheme();
  useAnnouncement(isAnnounced ? message : null);
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      {isLargeText ? null : <Icon icon={icon} tint={foreground} />}
      <View style={styles.content}>
        <AppText style={{ color: foreground }}>{message}</AppText>
        {actionLabel ? (
          <Touchable onPress={onAction} style={styles.action}>
            <AppText variant="smallLabel" style={[styles.actionLabel, { color: foreground }]}>
              {actionLabel}
            </AppText>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ radii, sizes, spacing }) => ({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
  },
  content: { flex: 1 },
  action: { minHeight: sizes.minTouchTarget, justifyContent: 'center', marginBottom: -spacing.xs },
  actionLabel: { textDecorationLine: 'underline' },
}));
