import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Hint } from '../../components/Hint';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { useServices } from '../../services/ServicesContext';
import { selectIsManualMode } from '../../store/locationSlice';

/** Explains why Drive mode cannot measure speed, and offers the way to change that. */
export function ManualModeBanner() {
  const { t } = useTranslation('drive');
  const { links } = useServices();
  const isManualMode = useSelector(selectIsManualMode);
  const { status, requestPermission } = useLocationPermission();
  const canRequest = status === 'denied';
  const action = useAsyncAction(canRequest ? requestPermission : links.openSystemSettings);

  if (!isManualMode) {
    return null;
  }
  return (
    <>
      <Banner
        icon={MapPinOff}
        message={t('manual.message', { reason: t(`manual.reasons.${status}`) })}
        actionLabel={t(canRequest ? 'manual.allow' : 'manual.openSettings')}
        onAction={action.run}
      />
      {action.error ? <Hint message={t('manual.actionFailed')} /> : null}
    </>
  );
}
