import { useTranslation } from 'react-i18next';
import { Screen } from '../components/Screen/Screen';
import { TabHeader } from '../components/Screen/TabHeader';

export function RoutePlannerScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <TabHeader title={t('tabs.Routes')} />
    </Screen>
  );
}
