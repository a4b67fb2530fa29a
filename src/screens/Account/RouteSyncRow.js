import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { selectAccountState, selectIsRouteSyncOn } from '../../store/accountSelectors';
import { RouteSyncOffSheet } from './RouteSyncOffSheet';
import { RowHint } from './RowHint';
import { useRouteSyncEnabling } from './useRouteSyncEnabling';

export function RouteSyncRow() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const isOn = useSelector(selectIsRouteSyncOn);
  const { authSessionId, wasRouteSyncStopped } = useSelector(selectAccountState);
  const [openSheet, setOpenSheet] = useState(null);
  const enabling = useRouteSyncEnabling();

  const offText = wasRouteSyncStopped ? t('routeSync.stopped') : t('routeSync.off');
  const stateText = isOn ? t('routeSync.on') : offText;
  const closeSheet = () => setOpenSheet(null);

  function handleChange() {
    if (isOn) {
      setOpenSheet('switchOff');
    } else if (authSessionId) {
      enabling.run();
    } else {
      setOpenSheet('signIn');
    }
  }

  return (
    <>
      <SwitchRow
        icon={LockKeyhole}
        title={t('routeSync.title')}
        subtitle={enabling.isPending ? t('routeSync.checking') : stateText}
        isOn={isOn}
        onChange={handleChange}
      />
      <RowHint error={enabling.error} />
      {openSheet === 'switchOff' ? <RouteSyncOffSheet onClose={closeSheet} /> : null}
      {openSheet === 'signIn' ? (
        <ConfirmSheet
          title={t('routeSync.needsAccount.title')}
          message={t('routeSync.needsAccount.message')}
          confirmLabel={t('routeSync.needsAccount.confirm')}
          confirmVariant="primary"
          onConfirm={() => navigation.navigate('SignIn')}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
