import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { parseRecoveryKey, RECOVERY_KEY_LENGTH } from '../../sync/routeKey';
import { getErrorMessage } from './errorMessage';

/** @param {{onSubmit: (key: Uint8Array) => Promise<void>}} props */
export function RecoveryKeyForm({ onSubmit }) {
  const { t } = useTranslation('account');
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState(null);
  const submission = useAsyncAction(onSubmit);

  const { key, error } = parseRecoveryKey(text);
  const hint = error
    ? t(`keyEntry.hints.${error.code}`, { ...error, expectedLength: RECOVERY_KEY_LENGTH })
    : getErrorMessage(t, submission.error);

  function handleSubmit() {
    setSubmittedText(text);
    if (key) {
      submission.run(key);
    }
  }

  return (
    <>
      <TextField
        label={t('keyEntry.label')}
        placeholder={t('keyEntry.placeholder')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        multiline
        value={text}
        hint={text === submittedText ? hint : null}
        onChangeText={setText}
      />
      <Button
        label={t('keyEntry.submit')}
        isLoading={submission.isPending}
        onPress={handleSubmit}
      />
    </>
  );
}
