import { ActivityIndicator } from 'react-native';
import { createStylesHook, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'dangerText',
  link: 'accentText',
};

/** A pill button. `variant` is primary, secondary, danger or link. Presses are ignored while loading. */
export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];

  function handlePress() {
    if (!isLoading) {
      onPress();
    }
  }

  return (
    <Touchable
      aria-busy={isLoading}
      onPress={handlePress}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[color]} /> : null}
      {icon && !isLoading ? <Icon icon={icon} size={18} color={color} /> : null}
      <AppText variant="label" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, shadows, sizes, spacing }) => ({
  button: {
    minHeight: sizes.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: sizes.buttonHeight / 2,
  },
  primary: { backgroundColor: colors.accent, boxShadow: shadows.button },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.buttonBorder },
  danger: { backgroundColor: colors.dangerSurface },
  link: { minHeight: sizes.minTouchTarget },
  label: { flexShrink: 1 },
}));
