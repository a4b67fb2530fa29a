import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { selectIsManualMode } from '../../store/locationSlice';
import { usePermissionAction } from '../../hooks/usePermissionAction';

export function LocationRow() {
  const { t } = useTranslation('settings');
  const permission = useLocationPermission();
  const isManualMode = useSelector(selectIsManualMode);
  const { changePermission } = usePermissionAction(permission);

  return (
    <ListRow
      icon={isManualMode ? MapPinOff : MapPin}
      tone={isManualMode ? 'notice' : 'accent'}
      title={t('location.title')}
      subtitle={permission.status ? t(`location.states.${permission.status}`) : null}
      onPress={changePermission}
    />
  );
}
