import { Children } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme';

/** Lays buttons side by side, and stacks them when their labels do not fit on one line. */
export function ButtonRow({ children }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: { flexGrow: 1, maxWidth: '100%' },
}));
