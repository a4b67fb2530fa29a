import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet({ onDiscard, onClose }) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
