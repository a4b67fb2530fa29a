import { useTranslation } from 'react-i18next';
import { useToast } from '../components/ToastHost';
import { useServices } from '../services/ServicesContext';

/** `changePermission` shows the system prompt while that is possible, and system settings otherwise. */
export function usePermissionAction({ status, requestPermission }) {
  const { t } = useTranslation('settings');
  const { links } = useServices();
  const showToast = useToast();
  const canRequest = status === 'denied';

  function changePermission() {
    const result = canRequest ? requestPermission() : links.openSystemSettings();
    return result.catch(() => showToast(t('permissionFailed')));
  }

  return { canRequest, changePermission };
}
