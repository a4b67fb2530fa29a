import Check from 'lucide-react-native/icons/check';
import { createStylesHook } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A small pill. It is a button by default; pass `role` checkbox or radio with `isSelected`. */
export function Chip({ label, icon, isSelected, style, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'text';
  const visibleIcon = icon && isSelected ? Check : icon;

  return (
    <Touchable
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {visibleIcon ? <Icon icon={visibleIcon} size={16} color={color} /> : null}
      <AppText variant="smallLabel" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  chip: {
    minHeight: sizes.minTouchTarget,
    minWidth: sizes.minTouchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
    boxShadow: `0px 0px 0px 1px ${colors.accent}`,
  },
  label: { flexShrink: 1 },
}));
