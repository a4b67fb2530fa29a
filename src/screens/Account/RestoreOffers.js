import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { GroupLabel } from '../../components/GroupLabel';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { selectIsRouteSyncOn } from '../../store/accountSelectors';
import { selectProfile } from '../../store/selectors';
import { OtherPhonesRow } from './OtherPhonesRow';
import { useAccount } from './useAccount';

/** Offers what a sync cannot bring to a new phone. */
export function RestoreOffers() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const accountQuery = useAccount();
  const permission = useNotificationPermission();
  const isRouteSyncOn = useSelector(selectIsRouteSyncOn);
  const { remindersOn } = useSelector(selectProfile);

  const hasLockedRoutes = Boolean(accountQuery.data?.routeKeyId) && !isRouteSyncOn;
  const needsPermission = remindersOn && permission.status === 'denied';
  const hasOtherPhones = accountQuery.data?.otherSessionCount > 0;

  if (!hasLockedRoutes && !needsPermission && !hasOtherPhones) {
    return null;
  }

  return (
    <>
      <GroupLabel title={t('offers.title')} />
      <ListGroup>
        {hasLockedRoutes ? (
          <ListRow
            icon={KeyRound}
            title={t('offers.routes')}
            subtitle={t('offers.routesDetail')}
            onPress={() => navigation.navigate('RecoveryKeyEntry')}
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
