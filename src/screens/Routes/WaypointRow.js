import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { isApproximateMatch, splitPlaceLabel } from '../../domain/places';
import { joinFacts } from '../../i18n/unitFormats';
import { createStylesHook, useTheme } from '../../theme';
import { FEATURE_ICONS } from './featureIcons';
import { getWaypointName } from './routeText';

export const WAYPOINT_ROW_HEIGHT = 58;

/** An address field that opens the place search. `children` are its buttons. */
export function WaypointRow({ kind, stopIndex, waypoint, hint, children }) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const name = getWaypointName(t, { kind, stopIndex });
  const label = waypoint?.label ?? t('waypoints.placeholder');
  const precision =
    waypoint && isApproximateMatch(waypoint) && t(`places.precision.${waypoint.matchPrecision}`);

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          aria-label={t('waypoints.described', {
            waypoint: name,
            description: joinFacts([label, precision]),
          })}
          onPress={() => navigation.navigate('PlaceSearch', { kind, stopIndex, waypoint })}
          style={styles.field}
        >
          {isLargeText ? null : <Icon icon={FEATURE_ICONS[kind]} color="accentText" />}
          <View style={styles.text}>
            <AppText variant="caption" color="textSecondary">
              {joinFacts([name, precision])}
            </AppText>
            <AppText
              variant={waypoint ? 'label' : 'input'}
              color={waypoint ? 'text' : 'textSecondary'}
              numberOfLines={3}
            >
              {splitPlaceLabel(label).name}
            </AppText>
          </View>
        </Touchable>
        <View style={styles.buttons}>{children}</View>
      </View>
      {hint ? (
        <View style={styles.hint}>
          <Hint message={hint} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs },
  field: {
    flex: 1,
    minHeight: WAYPOINT_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  buttons: { flexDirection: isLargeText ? 'column' : 'row' },
  hint: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
}));
