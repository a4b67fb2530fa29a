import { Children } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { Card } from './Card';

/** A card of rows with separators. */
export function ListGroup({ children, ...cardProps }) {
  const styles = useStyles();

  return (
    <Card isFlush {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.separated}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
}));
