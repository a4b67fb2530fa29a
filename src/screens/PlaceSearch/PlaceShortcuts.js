import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { GroupLabel } from '../../components/GroupLabel';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useCoverageName } from '../../data/hooks/useCoverageName';
import { listDistinctPlaces } from '../../domain/places';
import { selectRoutes } from '../../store/selectors';
import { useCurrentLocation } from '../Routes/useCurrentLocation';
import { PlaceList } from './PlaceList';

const SAVED_PLACE_COUNT = 6;

/** What can be chosen without typing. */
export function PlaceShortcuts({ onChoose }) {
  const { t } = useTranslation('routes');
  const area = useCoverageName({ isEnabled: true });
  const { chooseCurrentLocation, permissionBanner } = useCurrentLocation(onChoose);
  const savedPlaces = listDistinctPlaces(useSelector(selectRoutes), SAVED_PLACE_COUNT);

  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {area ? t('places.promptInArea', { area }) : t('places.prompt')}
      </AppText>
      <ListGroup>
        <ListRow
          icon={LocateFixed}
          title={t('places.useCurrentLocation')}
          trailing={null}
          onPress={chooseCurrentLocation}
        />
      </ListGroup>
      {permissionBanner}
      {savedPlaces.length > 0 ? (
        <>
          <GroupLabel title={t('places.savedPlaces')} />
          <PlaceList places={savedPlaces} onChoose={onChoose} />
        </>
      ) : null}
    </>
  );
}
