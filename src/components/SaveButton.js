import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { Button } from './Button';
import { Hint } from './Hint';

/** A button for an asynchronous `onSave`: it shows the wait, and a hint when the save fails. */
export function SaveButton({ label, onSave, ...buttonProps }) {
  const { t } = useTranslation();
  const saving = useAsyncAction(onSave);

  return (
    <>
      {saving.error ? <Hint message={t('errors.saveFailed')} /> : null}
      <Button
        label={label ?? t('actions.save')}
        isLoading={saving.isPending}
        onPress={saving.run}
        {...buttonProps}
      />
    </>
  );
}
