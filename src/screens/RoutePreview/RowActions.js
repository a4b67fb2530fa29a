import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Chip } from '../../components/Chip';
import { WrapRow } from '../../components/WrapRow';
import { buildStreetViewUrl } from '../../domain/navigatorUrl';
import { canPractiseFeature } from '../../domain/routeFeatures';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { waypointChosen } from '../../store/planner';
import { RemoveNoteChip } from './RemoveNoteChip';

export function RowActions({ row, route, path, onEditNote }) {
  const { type, lat, lng, offsetM, note } = row;
  const { t } = useTranslation('routes');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const coordinate = path.getCoordinate(offsetM);

  function handlePractise() {
    dispatch(waypointChosen({ kind: 'practiceOrigin', waypoint: route.origin }));
    navigation.navigate('PracticeRoutes', { targetFeature: { type, lat, lng } });
  }

  return (
    <WrapRow>
      {note ? (
        <>
          <Chip icon={Pencil} label={t('notes.edit')} onPress={() => onEditNote(note)} />
          <RemoveNoteChip note={note} />
        </>
      ) : (
        <Chip
          icon={Plus}
          label={t('notes.add')}
          onPress={() => onEditNote({ ...coordinate, offsetM })}
        />
      )}
      <Chip
        icon={Eye}
        label={t('preview.streetView')}
        onPress={() => openUrl(buildStreetViewUrl(coordinate, path.getHeading(offsetM)))}
      />
      {canPractiseFeature(type) && !route.isLoop ? (
        <Chip icon={Sprout} label={t('preview.practise')} onPress={handlePractise} />
      ) : null}
    </WrapRow>
  );
}
