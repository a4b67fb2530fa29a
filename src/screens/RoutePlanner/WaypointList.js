import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { Touchable } from '../../components/Touchable';
import { MAX_STOP_COUNT, listWaypoints } from '../../domain/routePlan';
import { reversePlanned, waypointChosen } from '../../store/planner';
import { createStylesHook } from '../../theme';
import { useCurrentLocation } from '../Routes/useCurrentLocation';
import { WaypointRow } from '../Routes/WaypointRow';
import { StopButtons } from './StopButtons';

export function WaypointList({ plan, errorField, errorMessage }) {
  const { t } = useTranslation('routes');
  const dispatch = useDispatch();
  const { chooseCurrentLocation, permissionBanner } = useCurrentLocation(waypoint =>
    dispatch(waypointChosen({ kind: 'origin', waypoint })),
  );

  return (
    <>
      <ListGroup>
        {listWaypoints(plan).map(({ field, ...row }) => (
          <WaypointRow key={field} hint={field === errorField ? errorMessage : null} {...row}>
            {row.kind === 'origin' ? (
              <IconButton
                variant="plain"
                icon={LocateFixed}
                label={t('places.useCurrentLocation')}
                onPress={chooseCurrentLocation}
              />
            ) : null}
            {row.kind === 'stop' ? (
              <StopButtons stops={plan.stops} stopIndex={row.stopIndex} />
            ) : null}
            {row.kind === 'destination' ? (
              <IconButton
                variant="plain"
                icon={ArrowUpDown}
                label={t('planner.reverse')}
                onPress={() => dispatch(reversePlanned(plan))}
              />
            ) : null}
          </WaypointRow>
        ))}
        <AddStopRow stopCount={plan.stops.length} />
      </ListGroup>
      {permissionBanner}
    </>
  );
}

function AddStopRow({ stopCount }) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const navigation = useNavigation();

  if (stopCount === MAX_STOP_COUNT) {
    return (
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {t('planner.stopLimit', { count: MAX_STOP_COUNT })}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('PlaceSearch', { kind: 'stop', stopIndex: stopCount })}
      style={styles.row}
    >
      <Icon icon={Plus} color="accentText" />
      <AppText variant="smallLabel" color="accentText" style={styles.text}>
        {t('planner.addStop')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
}));
