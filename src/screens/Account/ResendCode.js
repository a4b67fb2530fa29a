import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { useToast } from '../../components/ToastHost';
import { useRequestCode } from '../../data/api/useSignIn';
import { createStylesHook } from '../../theme';
import { getErrorMessage } from './errorMessage';

const RESEND_INTERVAL_S = 60;

/** Counts from the clock, because timers pause while the user is in the mail app. */
function useCountdown() {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startedAtMs);

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, []);

  const elapsedS = Math.max(0, Math.floor((nowMs - startedAtMs) / 1000));
  return {
    remainingS: RESEND_INTERVAL_S - elapsedS,
    restartCountdown: () => setStartedAtMs(Date.now()),
  };
}

export function ResendCode({ email, onResent }) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const showToast = useToast();
  const request = useRequestCode();
  const { remainingS, restartCountdown } = useCountdown();

  function handleSent() {
    restartCountdown();
    showToast(t('code.resent'));
    onResent();
  }

  return (
    <View style={styles.container}>
      {remainingS > 0 ? (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('code.resendIn', { count: remainingS })}
        </AppText>
      ) : (
        <Button
          variant="link"
          label={t('code.resend')}
          isLoading={request.isPending}
          onPress={() => request.mutate(email, { onSuccess: handleSent })}
        />
      )}
      <Hint message={getErrorMessage(t, request.error)} />
    </View>
  );
}

const useStyles = createStylesHook(({ sizes }) => ({
  container: { minHeight: sizes.minTouchTarget, justifyContent: 'center' },
}));
