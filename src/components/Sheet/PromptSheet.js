import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countCodePoints, normalizeLine, normalizeText } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../Button';
import { Hint } from '../Hint';
import { TextField } from '../TextField';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';

/**
 * Edits one required text. `onSave` receives it normalised, and `onClose` follows
 * once that resolves. Closing with unsaved changes asks first. `children` are further actions.
 */
export function PromptSheet({ title, message, onSave, onClose, ...formProps }) {
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const handleCancel = isDirty ? () => setIsConfirmingDiscard(true) : onClose;

  async function handleSave(text) {
    await onSave(text);
    onClose();
  }

  return (
    <>
      <Sheet title={title} message={message} onClose={handleCancel}>
        <PromptForm
          onDirtyChange={setIsDirty}
          onSave={handleSave}
          onCancel={handleCancel}
          {...formProps}
        />
      </Sheet>
      {isConfirmingDiscard ? (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      ) : null}
    </>
  );
}

function PromptForm({
  initialValue = '',
  emptyHint,
  saveLabel,
  onDirtyChange,
  onSave,
  onCancel,
  children,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const saving = useAsyncAction(onSave);
  const text = fieldProps.multiline ? normalizeText(value) : normalizeLine(value);

  function handleChange(nextValue) {
    setValue(nextValue);
    onDirtyChange(nextValue !== initialValue);
  }

  function handleSubmit() {
    setIsSubmitted(true);
    if (text && countCodePoints(text) <= fieldProps.maxLength) {
      saving.run(text);
    }
  }

  return (
    <>
      <TextField
        value={value}
        hint={isSubmitted && !text ? emptyHint : null}
        onChangeText={handleChange}
        onSubmitEditing={fieldProps.multiline ? undefined : handleSubmit}
        {...fieldProps}
      />
      {saving.error ? <Hint message={t('errors.saveFailed')} /> : null}
      <Button
        label={saveLabel ?? t('actions.save')}
        isLoading={saving.isPending}
        onPress={handleSubmit}
      />
      {children}
      <Button variant="secondary" label={t('actions.cancel')} onPress={onCancel} />
    </>
  );
}
