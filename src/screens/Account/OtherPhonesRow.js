import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { revokeOtherSessions } from '../../store/account';
import { ConfirmRow } from './ConfirmRow';

/** @param {{accountQuery: ReturnType<typeof import('./useAccount').useAccount>}} props */
export function OtherPhonesRow({ accountQuery: { data: account, refetch } }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();

  async function handleConfirm() {
    await dispatch(revokeOtherSessions());
    await refetch();
  }

  return (
    <ConfirmRow
      icon={LogOut}
      textKey="otherPhones"
      subtitle={account ? t('otherPhones.count', { count: account.otherSessionCount }) : null}
      onConfirm={handleConfirm}
    />
  );
}
