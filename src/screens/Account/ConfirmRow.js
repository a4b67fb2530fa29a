import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useToast } from '../../components/ToastHost';
import { getErrorMessage } from './errorMessage';

/**
 * A row whose action needs confirmation. `textKey` holds its row, title, message, confirm and done,
 * and optionally its own words for error codes.
 */
export function ConfirmRow({ textKey, tone, onConfirm, ...rowProps }) {
  const { t } = useTranslation('account');
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function handleConfirm() {
    try {
      await onConfirm();
    } catch (error) {
      setErrorMessage(t(`${textKey}.errors.${error.code}`, getErrorMessage(t, error)));
      throw error;
    }
    showToast(t(`${textKey}.done`));
  }

  return (
    <>
      <ListRow
        tone={tone}
        title={t(`${textKey}.row`)}
        onPress={() => setIsSheetOpen(true)}
        {...rowProps}
      />
      {isSheetOpen ? (
        <ConfirmSheet
          title={t(`${textKey}.title`)}
          message={t(`${textKey}.message`)}
          confirmLabel={t(`${textKey}.confirm`)}
          confirmVariant={tone === 'danger' ? 'danger' : 'primary'}
          errorMessage={errorMessage}
          onConfirm={handleConfirm}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
