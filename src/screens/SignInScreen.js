import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AccentedText } from '../components/AccentedText';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { TextField } from '../components/TextField';
import { useRequestCode } from '../data/api/useSignIn';
import { parseEmail } from '../domain/signInInput';
import { selectAccountState } from '../store/accountSelectors';
import { BackupScope } from './Account/BackupScope';
import { getErrorMessage } from './Account/errorMessage';

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation('account');
  const account = useSelector(selectAccountState);
  const [text, setText] = useState(account.accountId ? account.email : '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const request = useRequestCode();

  const isRestore = Boolean(route.params?.isRestore);
  const linkMode = account.accountId ? 'again' : 'link';
  const mode = isRestore ? 'restore' : linkMode;
  const email = parseEmail(text);
  const hint = email ? getErrorMessage(t, request.error) : t('errors.invalid_email');

  const openCodeScreen = () => navigation.navigate('SignInCode', { email });

  function handleChangeText(value) {
    setText(value);
    setIsSubmitted(false);
    request.reset();
  }

  function handleSubmit() {
    setIsSubmitted(true);
    if (email && !request.isPending) {
      request.mutate(email, { onSuccess: openCodeScreen });
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={<AccentedText i18nKey={`account:signIn.${mode}.title`} />}
        subtitle={t(`signIn.${mode}.subtitle`)}
      />
      <TextField
        label={t('signIn.email')}
        placeholder={t('signIn.placeholder')}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        value={text}
        hint={isSubmitted ? hint : null}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <Button label={t('signIn.submit')} isLoading={request.isPending} onPress={handleSubmit} />
      {request.error?.code === 'rate_limited' ? (
        <Button variant="link" label={t('signIn.haveCode')} onPress={openCodeScreen} />
      ) : null}
      <BackupScope />
      {isRestore ? (
        <Button
          variant="link"
          label={t('signIn.useFile')}
          onPress={() => navigation.navigate('RestoreFile')}
        />
      ) : null}
    </Screen>
  );
}
