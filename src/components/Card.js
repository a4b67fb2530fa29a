import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { Touchable } from './Touchable';

/** A raised surface; a button when it has `onPress`. `isFlush` lets content reach the edges. */
export function Card({ isSelected = false, isFlush = false, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;

  return (
    <Container
      style={[
        styles.card,
        isFlush ? styles.flush : styles.padded,
        isSelected && styles.selected,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors, radii, shadows, spacing }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.md, gap: spacing.sm },
  flush: { overflow: 'hidden' },
  // The spread thickens the border without moving the content.
  selected: { borderColor: colors.accent, boxShadow: `0px 0px 0px 1px ${colors.accent}` },
}));
