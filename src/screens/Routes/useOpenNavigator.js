import { useTranslation } from 'react-i18next';
import { buildNavigatorUrl } from '../../domain/navigatorUrl';
import { useOpenUrl } from '../../hooks/useOpenUrl';

export function useOpenNavigator() {
  const { t } = useTranslation('routes');
  const openUrl = useOpenUrl();

  return function openNavigator(route, { hasViaPoints }) {
    return openUrl(buildNavigatorUrl(route, { hasViaPoints }), t('handOff.failed'));
  };
}
