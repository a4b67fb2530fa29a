import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { selectSyncState } from '../../store/accountSelectors';

export function PullProgress() {
  const { t } = useTranslation('account');
  const { errorCode, isRunning, pullProgress } = useSelector(selectSyncState);

  function describeProgress() {
    if (!pullProgress) {
      return { fraction: 0, text: t('firstSync.connecting') };
    }
    const { pulledCount, totalCount } = pullProgress;
    return pulledCount < totalCount
      ? { fraction: pulledCount / totalCount, text: t('firstSync.pulling', pullProgress) }
      : { fraction: 1, text: t('firstSync.pushing') };
  }

  const { fraction, text } = describeProgress();
  return (
    <>
      <AppText variant="label">{errorCode && !isRunning ? t('firstSync.paused') : text}</AppText>
      <ProgressBar fraction={fraction} label={t('firstSync.progressLabel')} />
    </>
  );
}
