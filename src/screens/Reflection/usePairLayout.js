import { useWindowDimensions } from 'react-native';
import { createStylesHook, useTheme } from '../../theme';

/**
 * Lays the controls of a WrapRow out in equal pairs, or in one column with large text.
 * A pair has room for icons in a window of minWidthForIcons, at the default text size.
 */
export function usePairLayout(minWidthForIcons) {
  const styles = useStyles();
  const { fontScale, isLargeText } = useTheme();
  const { width } = useWindowDimensions();

  return {
    controlStyle: styles.control,
    hasIcons: isLargeText || width >= minWidthForIcons * fontScale,
  };
}

const useStyles = createStylesHook(({ isLargeText, spacing }) => ({
  control: { flexGrow: 1, flexBasis: isLargeText ? '100%' : '40%', paddingHorizontal: spacing.xs },
}));
