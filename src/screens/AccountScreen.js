import Trash2 from 'lucide-react-native/icons/trash-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AccentedText } from '../components/AccentedText';
import { GroupLabel } from '../components/GroupLabel';
import { ListGroup } from '../components/ListGroup';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { deleteCloudAccount, unlinkAccount } from '../store/account';
import { shareCloudExport } from '../store/dataExport';
import { BackupScope } from './Account/BackupScope';
import { ConfirmRow } from './Account/ConfirmRow';
import { ExportRow } from './Account/ExportRow';
import { OtherPhonesRow } from './Account/OtherPhonesRow';
import { SyncStatusCard } from './Account/SyncStatusCard';
import { useAccount } from './Account/useAccount';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const accountQuery = useAccount();

  async function dispatchAndGoBack(thunk) {
    await dispatch(thunk);
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={<AccentedText i18nKey="account:account.title" />} />
      <SyncStatusCard />
      <BackupScope />
      <GroupLabel title={t('account.manage')} />
      <ListGroup>
        <OtherPhonesRow accountQuery={accountQuery} />
        <ExportRow
          title={t('export.cloud')}
          subtitle={t('export.cloudDetail')}
          shareExport={shareCloudExport}
        />
        <ConfirmRow
          icon={Unlink}
          textKey="unlink"
          onConfirm={() => dispatchAndGoBack(unlinkAccount())}
        />
        <ConfirmRow
          icon={Trash2}
          tone="danger"
          textKey="deleteAccount"
          onConfirm={() => dispatchAndGoBack(deleteCloudAccount())}
        />
      </ListGroup>
    </Screen>
  );
}
