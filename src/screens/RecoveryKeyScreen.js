import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AccentedText } from '../components/AccentedText';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Hint } from '../components/Hint';
import { BackButton } from '../components/Screen/BackButton';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { useToast } from '../components/ToastHost';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useServices } from '../services/ServicesContext';
import { registerRouteKey } from '../store/routeSync';
import { formatRecoveryKey, generateRouteKey } from '../sync/routeKey';
import { getErrorMessage } from './Account/errorMessage';
import { RecoveryKeyCard } from './Account/RecoveryKeyCard';

export function RecoveryKeyScreen({ navigation }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { sharing } = useServices();
  const showToast = useToast();
  const [key] = useState(generateRouteKey);
  const recoveryKey = formatRecoveryKey(key);
  const copying = useAsyncAction(() => sharing.shareText(recoveryKey));
  const registration = useAsyncAction(handleRegisterKey);

  async function handleRegisterKey() {
    try {
      await dispatch(registerRouteKey(key));
      navigation.goBack();
    } catch (error) {
      if (error.code !== 'route_key_mismatch') {
        throw error;
      }
      showToast(t('recoveryKey.alreadyRegistered'));
      navigation.replace('RecoveryKeyEntry');
    }
  }

  return (
    <Screen
      footer={
        <>
          <Hint message={getErrorMessage(t, registration.error)} />
          <Button
            label={t('recoveryKey.kept')}
            isLoading={registration.isPending}
            onPress={registration.run}
          />
        </>
      }
    >
      <ScreenHeader
        leading={<BackButton kind="close" />}
        title={<AccentedText i18nKey="account:recoveryKey.title" />}
        subtitle={t('recoveryKey.subtitle')}
      />
      <RecoveryKeyCard recoveryKey={recoveryKey} />
      <Button
        variant="secondary"
        icon={Share}
        label={t('recoveryKey.save')}
        onPress={copying.run}
      />
      <Hint message={copying.error ? t('recoveryKey.shareFailed') : null} />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('recoveryKey.advice')}
      </AppText>
    </Screen>
  );
}
