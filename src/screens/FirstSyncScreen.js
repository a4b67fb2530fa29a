import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AccentedText } from '../components/AccentedText';
import { Button } from '../components/Button';
import { Hint } from '../components/Hint';
import { LandscapeCard } from '../components/LandscapeCard';
import { BackButton } from '../components/Screen/BackButton';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { selectAccountState, selectSyncState } from '../store/accountSelectors';
import { runSync } from '../store/sync';
import { ContinueButton } from './Account/ContinueButton';
import { DataTotals } from './Account/DataTotals';
import { formatEmail } from './Account/formatEmail';
import { PullProgress } from './Account/PullProgress';
import { RestoreOffers } from './Account/RestoreOffers';

/** Shows the sync that SyncLifecycle starts for a new auth session. */
export function FirstSyncScreen({ navigation }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { authSessionId, email, lastSyncAt } = useSelector(selectAccountState);
  const { errorCode, isRunning } = useSelector(selectSyncState);

  const doneMessage = lastSyncAt && t('firstSync.done.subtitle', { email: formatEmail(email) });
  useAnnouncement(doneMessage);

  if (lastSyncAt) {
    return (
      <Screen footer={<ContinueButton />}>
        <ScreenHeader
          leading={null}
          title={<AccentedText i18nKey="account:firstSync.done.title" />}
          subtitle={doneMessage}
        />
        <LandscapeCard>
          <DataTotals />
        </LandscapeCard>
        <RestoreOffers />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        leading={<BackButton kind="close" />}
        title={<AccentedText i18nKey="account:firstSync.running.title" />}
        subtitle={t('firstSync.running.subtitle')}
      />
      <LandscapeCard>
        <PullProgress />
      </LandscapeCard>
      {errorCode ? (
        <>
          <Hint message={t('firstSync.pausedHint')} />
          <Button
            label={t('common:actions.retry')}
            isLoading={isRunning}
            onPress={() => dispatch(runSync())}
          />
        </>
      ) : null}
      {authSessionId ? null : (
        <>
          <Hint message={t('errors.unauthorized')} />
          <Button label={t('account.signInAgain')} onPress={() => navigation.replace('SignIn')} />
        </>
      )}
    </Screen>
  );
}
