import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../Button';
import { Hint } from '../Hint';
import { Sheet } from './Sheet';

/**
 * Asks before an action. It calls `onClose` once `onConfirm` resolves, and stays
 * open with `errorMessage` when that rejects. `children` are further choices.
 */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  errorMessage,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <Sheet title={title} message={message} onClose={onClose}>
      {confirmation.error ? <Hint message={errorMessage ?? t('errors.saveFailed')} /> : null}
      <Button
        variant={confirmVariant}
        label={confirmLabel}
        isLoading={confirmation.isPending}
        onPress={confirmation.run}
      />
      {children}
      <Button variant="secondary" label={cancelLabel ?? t('actions.cancel')} onPress={onClose} />
    </Sheet>
  );
}
