import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AccentedText } from '../../components/AccentedText';
import { Banner } from '../../components/Banner';
import { LandscapeCard } from '../../components/LandscapeCard';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { restoreLockedRecords } from '../../store/dataExport';
import { ContinueButton } from './ContinueButton';
import { DataTotals } from './DataTotals';
import { RecoveryKeyForm } from './RecoveryKeyForm';

/** @param {{result: import('../../store/dataExport').RestoreResult}} props */
export function RestoreFileResult({ result: { changedCount, lockedRecords }, onChange }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const message = t('restoreFile.result', { count: changedCount });
  useAnnouncement(message);

  const hasLockedRecords = lockedRecords.length > 0;

  async function handleUnlock(key) {
    const result = await dispatch(restoreLockedRecords(key, lockedRecords));
    onChange({ ...result, changedCount: changedCount + result.changedCount });
  }

  return (
    <Screen footer={<ContinueButton variant={hasLockedRecords ? 'secondary' : 'primary'} />}>
      <ScreenHeader
        leading={null}
        title={<AccentedText i18nKey="account:restoreFile.doneTitle" />}
        subtitle={message}
      />
      {hasLockedRecords ? (
        <>
          <Banner icon={LockKeyhole} message={t('restoreFile.locked')} />
          <RecoveryKeyForm onSubmit={handleUnlock} />
        </>
      ) : (
        <LandscapeCard>
          <DataTotals />
        </LandscapeCard>
      )}
    </Screen>
  );
}
