import { useFocusEffect } from '@react-navigation/native';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useToast } from '../../components/ToastHost';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { useServices } from '../../services/ServicesContext';

/**
 * `chooseCurrentLocation` asks for the permission and passes a waypoint to `onChoose`.
 * Render `permissionBanner`, which explains a refusal until the screen is left.
 */
export function useCurrentLocation(onChoose) {
  const { t } = useTranslation('routes');
  const { links } = useServices();
  const showToast = useToast();
  const { status, requestPermission } = useLocationPermission();
  const [isRequested, setIsRequested] = useState(false);
  useFocusEffect(useCallback(() => () => setIsRequested(false), []));

  async function requestLocation() {
    if ((await requestPermission()) === 'granted') {
      onChoose({ label: t('places.currentLocation'), isCurrentLocation: true });
    }
    setIsRequested(true);
  }

  function reportFailure() {
    showToast(t('settings:permissionFailed'));
  }

  return {
    chooseCurrentLocation: () => requestLocation().catch(reportFailure),
    permissionBanner:
      isRequested && status !== 'granted' ? (
        <Banner
          isAnnounced
          tone="notice"
          icon={LocateOff}
          message={t(`places.permission.${status}`)}
          actionLabel={t('places.openSettings')}
          onAction={() => links.openSystemSettings().catch(reportFailure)}
        />
      ) : null,
  };
}
