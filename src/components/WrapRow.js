import { View } from 'react-native';
import { createStylesHook } from '../theme';

/** A row of chips or tags that wraps. */
export function WrapRow({ style, ...viewProps }) {
  const styles = useStyles();

  return <View style={[styles.row, style]} {...viewProps} />;
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
}));
