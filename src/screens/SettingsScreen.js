import { useTranslation } from 'react-i18next';
import { GroupLabel } from '../components/GroupLabel';
import { Screen } from '../components/Screen/Screen';
import { TabHeader } from '../components/Screen/TabHeader';
import { AccountCard } from './Account/AccountCard';
import { DataRows } from './Account/DataRows';
import { ReminderGroup } from './Reminders/ReminderGroup';
import { AboutRows } from './Settings/AboutRows';
import { PreferenceRows } from './Settings/PreferenceRows';
import { ProfileRows } from './Settings/ProfileRows';

export function SettingsScreen() {
  const { t } = useTranslation('settings');

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Settings')} />
      <AccountCard />
      <GroupLabel title={t('groups.reminders')} />
      <ReminderGroup />
      <GroupLabel title={t('groups.profile')} />
      <ProfileRows />
      <GroupLabel title={t('groups.data')} />
      <DataRows />
      <GroupLabel title={t('groups.preferences')} />
      <PreferenceRows />
      <GroupLabel title={t('groups.about')} />
      <AboutRows />
    </Screen>
  );
}
