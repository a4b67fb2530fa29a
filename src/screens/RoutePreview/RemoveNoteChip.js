import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Chip } from '../../components/Chip';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { deleteRecord } from '../../store/records';

export function RemoveNoteChip({ note }) {
  const { t } = useTranslation('routes');
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Chip icon={Trash} label={t('notes.remove')} onPress={() => setIsConfirming(true)} />
      {isConfirming ? (
        <ConfirmSheet
          title={t('notes.removeTitle')}
          message={note.text}
          confirmLabel={t('notes.remove')}
          onConfirm={() => dispatch(deleteRecord('mapNote', note.id))}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
