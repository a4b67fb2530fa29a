import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { GroupLabel } from '../../components/GroupLabel';
import { Hint } from '../../components/Hint';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { selectIsRouteSyncOn } from '../../store/accountSelectors';
import { selectProfile } from '../../store/selectors';
import { getErrorMessage } from './errorMessage';
import { OtherPhonesRow } from './OtherPhonesRow';
import { useAccount } from './useAccount';
import { useRouteSyncEnabling } from './useRouteSyncEnabling';

/** Offers what a sync cannot bring to a new phone. */
export function RestoreOffers() {
  const { t } = useTranslation('account');
  const enabling = useRouteSyncEnabling();
  const accountQuery = useAccount();
  const permission = useNotificationPermission();
  const isRouteSyncOn = useSelector(selectIsRouteSyncOn);
  const { remindersOn } = useSelector(selectProfile);

  const hasUnsyncedCloudRoutes = Boolean(accountQuery.data?.routeKeyId) && !isRouteSyncOn;
  const needsPermission = remindersOn && permission.status === 'denied';
  const hasOtherPhones = accountQuery.data?.otherSessionCount > 0;

  if (!hasUnsyncedCloudRoutes && !needsPermission && !hasOtherPhones) {
    return null;
  }

  return (
    <>
      <GroupLabel title={t('offers.title')} />
      <Hint message={getErrorMessage(t, enabling.error)} />
      <ListGroup>
        {hasUnsyncedCloudRoutes ? (
          <ListRow
            icon={KeyRound}
            title={t('offers.routes')}
            subtitle={t('offers.routesDetail')}
            onPress={enabling.run}
          />
        ) : null}
        {needsPermission ? (
          <ListRow
            icon={Bell}
            title={t('offers.reminders')}
            subtitle={t('offers.remindersDetail')}
            onPress={permission.requestPermission}
          />
        ) : null}
        {hasOtherPhones ? <OtherPhonesRow accountQuery={accountQuery} /> : null}
      </ListGroup>
    </>
  );
}
