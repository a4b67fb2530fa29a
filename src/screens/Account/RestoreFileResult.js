import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AccentedText } from '../../components/AccentedText';
import { Banner } from '../../components/Banner';
import { LandscapeCard } from '../../components/LandscapeCard';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { restoreEncryptedRecords } from '../../store/dataExport';
import { ContinueButton } from './ContinueButton';
import { DataTotals } from './DataTotals';
import { RecoveryKeyForm } from './RecoveryKeyForm';

/** @param {{result: import('../../store/dataExport').RestoreResult}} props */
export function RestoreFileResult({ result, onChange }) {
  const { changedCount, missingCount, undecryptedRecords } = result;
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const message = t('restoreFile.result', { count: changedCount });
  useAnnouncement(message);

  const hasUndecryptedRecords = undecryptedRecords.length > 0;

  async function handleSubmitKey(key) {
    onChange(await dispatch(restoreEncryptedRecords(key, result)));
  }

  return (
    <Screen footer={<ContinueButton variant={hasUndecryptedRecords ? 'secondary' : 'primary'} />}>
      <ScreenHeader
        leading={null}
        title={<AccentedText i18nKey="account:restoreFile.doneTitle" />}
        subtitle={message}
      />
      {missingCount > 0 ? (
        <Banner tone="notice" message={t('restoreFile.incomplete', { count: missingCount })} />
      ) : null}
      {hasUndecryptedRecords ? (
        <>
          <Banner icon={LockKeyhole} message={t('restoreFile.locked')} />
          <RecoveryKeyForm onSubmit={handleSubmitKey} />
        </>
      ) : (
        <LandscapeCard>
          <DataTotals />
        </LandscapeCard>
      )}
    </Screen>
  );
}
