import { FlatList, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../components/Screen/BackButton';
import { useScreenStyles } from '../../components/Screen/useScreenStyles';
import { createStylesHook, useTheme } from '../../theme';

export const DEFAULT_MAP_RATIO = 0.3;
const LARGE_TEXT_MAP_RATIO = 0.26;
const MIN_PANEL_HEIGHT = 400;
const MIN_MAP_HEIGHT = 150;
const MAX_MAP_HEIGHT = 380;

function getMapHeight(windowHeight, ratio) {
  const maxHeight = Math.min(MAX_MAP_HEIGHT, windowHeight - MIN_PANEL_HEIGHT);
  return Math.max(MIN_MAP_HEIGHT, Math.min(Math.round(windowHeight * ratio), maxHeight));
}

/**
 * A fixed `map`, whose share of the window height is `mapRatio`, above a virtualised list.
 * `mapActions` float opposite the back button. `footer` is fixed, except that with large text it
 * scrolls, as on other screens. The rest goes to FlatList.
 */
export function MapScreen({
  map,
  mapRatio = DEFAULT_MAP_RATIO,
  mapActions,
  header,
  listFooter,
  footer,
  ...listProps
}) {
  const styles = useStyles();
  const screenStyles = useScreenStyles();
  const { isLargeText, radii } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const mapHeight = getMapHeight(height, isLargeText ? LARGE_TEXT_MAP_RATIO : mapRatio);

  return (
    <View style={styles.screen}>
      <View style={[styles.bar, { top: insets.top }]}>
        <BackButton variant="floating" />
        <View style={styles.mapActions}>{mapActions}</View>
      </View>
      <View style={{ height: mapHeight + radii.sheet }}>{map}</View>
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
        <FlatList
          contentContainerStyle={styles.content}
          ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
          ListFooterComponent={
            <View style={styles.listFooter}>
              {listFooter}
              {isLargeText ? footer : null}
            </View>
          }
          {...listProps}
        />
        {isLargeText || !footer ? null : (
          <View style={[screenStyles.footer, screenStyles.dividedFooter]}>{footer}</View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: spacing.sm,
    right: spacing.sm,
    marginTop: spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  mapActions: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  panel: {
    flex: 1,
    marginTop: -radii.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  content: { padding: sizes.screenPadding, paddingBottom: spacing.xs },
  header: { gap: 10, marginBottom: 10 },
  listFooter: { gap: spacing.sm },
}));
