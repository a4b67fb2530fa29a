import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { deleteRecord } from '../../store/records';

export function DeleteContactButton({ contact, onDeleted }) {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleDelete() {
    await dispatch(deleteRecord('contact', contact.id));
    onDeleted();
  }

  return (
    <>
      <IconButton icon={Trash} label={t('deletion.action')} onPress={() => setIsConfirming(true)} />
      {isConfirming ? (
        <ConfirmSheet
          title={t('deletion.title', { name: contact.name })}
          message={t('deletion.message')}
          confirmLabel={t('deletion.action')}
          onConfirm={handleDelete}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
