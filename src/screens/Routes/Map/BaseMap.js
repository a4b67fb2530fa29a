import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useServices } from '../../../services/ServicesContext';
import { createStylesHook, useTheme } from '../../../theme';
import { PlainMapView } from './PlainMapView';

const ATTRIBUTION_URL = 'https://www.openstreetmap.org/copyright';
const SIDE_PADDING = 40;
const CREDIT_PADDING = 6;

/** The street map, or a plain background without a key or a connection, with the data's credit. */
export function BaseMap(mapProps) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const { colorScheme, radii } = useTheme();
  const { MapView, config } = useServices();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const openUrl = useOpenUrl();
  const Canvas = config.hasMapsKey && isOnline ? MapView : PlainMapView;
  // MapScreen's buttons cover the sides, and its panel the bottom.
  const padding = useMemo(
    () => ({
      top: insets.top,
      right: SIDE_PADDING,
      bottom: radii.sheet + CREDIT_PADDING,
      left: SIDE_PADDING,
    }),
    [insets.top, radii],
  );

  return (
    <>
      <View aria-hidden style={styles.canvas}>
        <Canvas colorScheme={colorScheme} padding={padding} {...mapProps} />
      </View>
      <Touchable role="link" onPress={() => openUrl(ATTRIBUTION_URL)} style={styles.link}>
        <View style={styles.credit}>
          <AppText variant="micro" color="textSecondary" style={styles.creditText}>
            {t('attribution')}
          </AppText>
        </View>
      </Touchable>
    </>
  );
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing, typography }) => ({
  canvas: { flex: 1, overflow: 'hidden' },
  // Google's logo is in the opposite corner.
  link: {
    position: 'absolute',
    right: spacing.sm,
    bottom: radii.sheet,
    minHeight: sizes.minTouchTarget,
    justifyContent: 'flex-end',
    paddingBottom: 2,
  },
  credit: { paddingHorizontal: 6, borderRadius: radii.pill, backgroundColor: colors.surface },
  creditText: { fontFamily: typography.caption.fontFamily, fontSize: 10 },
}));
