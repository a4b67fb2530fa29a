import { useTranslation } from 'react-i18next';
import { useToast } from '../components/ToastHost';
import { useServices } from '../services/ServicesContext';

/** Returns a function that opens url, or shows failureMessage when no app handles it. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();

  return function openUrl(url, failureMessage = t('errors.linkFailed')) {
    return links.openUrl(url).catch(() => showToast(failureMessage));
  };
}
