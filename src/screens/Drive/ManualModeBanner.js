import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { selectIsManualMode } from '../../store/locationSlice';
import { usePermissionAction } from '../../hooks/usePermissionAction';

/** Explains why Drive mode cannot measure speed, and offers the way to change that. */
export function ManualModeBanner() {
  const { t } = useTranslation('drive');
  const isManualMode = useSelector(selectIsManualMode);
  const permission = useLocationPermission();
  const { canRequest, changePermission } = usePermissionAction(permission);

  if (!isManualMode) {
    return null;
  }
  return (
    <Banner
      icon={MapPinOff}
      message={t('manual.message', { reason: t(`manual.reasons.${permission.status}`) })}
      actionLabel={t(canRequest ? 'manual.allow' : 'manual.openSettings')}
      onAction={changePermission}
    />
  );
}
