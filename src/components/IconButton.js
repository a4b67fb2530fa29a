import { createStylesHook } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button named by `label`. `variant` is surface, floating, strong, muted or plain. */
export function IconButton({ icon, label, variant = 'surface', style, ...props }) {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon icon={icon} color={variant === 'strong' ? 'background' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radii, shadows, sizes }) => ({
  button: {
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  surface: { backgroundColor: colors.surface },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  strong: { backgroundColor: colors.text },
  muted: { backgroundColor: colors.surfaceMuted },
}));
