import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AccentedText } from '../components/AccentedText';
import { Button } from '../components/Button';
import { Hint } from '../components/Hint';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { useVerifyCode } from '../data/api/useSignIn';
import { CODE_LENGTH } from '../domain/signInInput';
import { selectAccountState } from '../store/accountSelectors';
import { BackupScope } from './Account/BackupScope';
import { CodeInput } from './Account/CodeInput';
import { getErrorMessage } from './Account/errorMessage';
import { formatEmail } from './Account/formatEmail';
import { ResendCode } from './Account/ResendCode';
import { useAccountLinking } from './Account/useAccountLinking';

export function SignInCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation('account');
  const { lastAccountId } = useSelector(selectAccountState);
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const linkAccount = useAccountLinking();
  const verification = useVerifyCode(email, handleVerified);

  const hint = isIncomplete ? t('code.incomplete') : getErrorMessage(t, verification.error);

  async function handleVerified(signIn) {
    if (lastAccountId && lastAccountId !== signIn.accountId) {
      navigation.replace('AccountChoice', { signIn });
    } else {
      await linkAccount(signIn);
    }
  }

  // A refused code is cleared, so that the next one can be typed or pasted at once.
  function handleError(error) {
    if (error.status < 500) {
      setCode('');
    }
  }

  function submitCode(value) {
    setIsIncomplete(value.length < CODE_LENGTH);
    if (value.length === CODE_LENGTH) {
      verification.mutate(value, { onError: handleError });
    }
  }

  function handleChange(value) {
    if (verification.isPending || value === code) {
      return;
    }
    setCode(value);
    setIsIncomplete(false);
    verification.reset();
    if (value.length === CODE_LENGTH) {
      submitCode(value);
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={<AccentedText i18nKey="account:code.title" />}
        subtitle={t('code.subtitle', { email: formatEmail(email) })}
      />
      <CodeInput code={code} isInvalid={Boolean(hint)} onChange={handleChange} />
      <Hint message={hint} />
      <Button
        label={t('code.submit')}
        isLoading={verification.isPending}
        onPress={() => submitCode(code)}
      />
      <ResendCode email={email} onResent={verification.reset} />
      <BackupScope />
    </Screen>
  );
}
