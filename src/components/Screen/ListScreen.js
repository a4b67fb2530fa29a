import { FlatList, View } from 'react-native';
import { createStylesHook } from '../../theme';
import { ScreenFrame } from './ScreenFrame';
import { useScreenStyles } from './useScreenStyles';

/** A screen that is one virtualised list. `header` and `footer` scroll with it; the rest goes to FlatList. */
export function ListScreen({ header, footer, ...listProps }) {
  const screenStyles = useScreenStyles();
  const styles = useStyles();

  return (
    <ScreenFrame>
      <FlatList
        contentContainerStyle={[screenStyles.content, styles.list]}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
        {...listProps}
      />
    </ScreenFrame>
  );
}

function RowSeparator() {
  return <View style={useStyles().separator} />;
}

const useStyles = createStylesHook(({ spacing }) => ({
  // FlatList leaves a container's gap out of its offsets, so separators space the rows.
  list: { gap: 0 },
  separator: { height: 10 },
  header: { gap: spacing.sm, marginBottom: spacing.sm },
  footer: { gap: spacing.sm, marginTop: spacing.sm },
}));
