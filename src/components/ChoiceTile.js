import { createStylesHook } from '../theme';
import { Card } from './Card';

/** One selectable tile of a picker. `role` is checkbox or radio. With large text it becomes a row. */
export function ChoiceTile({ isSelected, style, ...props }) {
  const styles = useStyles();

  return (
    <Card
      aria-checked={isSelected}
      isSelected={isSelected}
      style={[styles.tile, isSelected && styles.selected, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors, isLargeText, radii, spacing }) => ({
  tile: {
    alignItems: 'center',
    borderRadius: radii.row,
    ...(isLargeText
      ? { flexDirection: 'row', padding: spacing.sm }
      : { gap: spacing.xxs, paddingHorizontal: 0, paddingVertical: 10 }),
  },
  selected: { backgroundColor: colors.accentSurface },
}));
