import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AccentedText } from '../components/AccentedText';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { ConfirmSheet } from '../components/Sheet/ConfirmSheet';
import { useToast } from '../components/ToastHost';
import { deleteCloudRoutes, recoverRouteKey } from '../store/routeSync';
import { RecoveryKeyForm } from './Account/RecoveryKeyForm';

export function RecoveryKeyEntryScreen({ navigation }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isResetOpen, setIsResetOpen] = useState(false);

  async function handleSubmit(key) {
    await dispatch(recoverRouteKey(key));
    showToast(t('keyEntry.done'));
    navigation.goBack();
  }

  async function handleReset() {
    await dispatch(deleteCloudRoutes());
    navigation.replace('RecoveryKey');
  }

  return (
    <Screen>
      <ScreenHeader
        title={<AccentedText i18nKey="account:keyEntry.title" />}
        subtitle={t('keyEntry.subtitle')}
      />
      <RecoveryKeyForm onSubmit={handleSubmit} />
      <Button variant="link" label={t('keyEntry.lost')} onPress={() => setIsResetOpen(true)} />
      {isResetOpen ? (
        <ConfirmSheet
          title={t('keyReset.title')}
          message={t('keyReset.message')}
          confirmLabel={t('keyReset.confirm')}
          errorMessage={t('keyReset.failed')}
          onConfirm={handleReset}
          onClose={() => setIsResetOpen(false)}
        />
      ) : null}
    </Screen>
  );
}
