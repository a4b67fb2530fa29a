import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { isApproximateMatch } from '../../domain/places';
import { listWaypoints } from '../../domain/routePlan';
import { getWaypointName } from '../Routes/routeText';

/** Names each typed address that the server matched only approximately. */
export function MatchNotice({ route }) {
  const { t } = useTranslation('routes');
  const lines = listWaypoints(route)
    .filter(({ waypoint }) => isApproximateMatch(waypoint))
    .map(entry =>
      t(`places.approximate.${entry.waypoint.matchPrecision}`, {
        waypoint: getWaypointName(t, entry),
        label: entry.waypoint.label,
      }),
    );

  if (lines.length === 0) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Banner tone="notice" message={lines.join('\n')} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 10 },
});
