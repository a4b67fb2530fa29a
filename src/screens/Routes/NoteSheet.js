import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { PromptSheet } from '../../components/Sheet/PromptSheet';
import { useToast } from '../../components/ToastHost';
import { MAX_TEXT_LENGTHS } from '../../domain/text';
import { saveMapNote } from '../../store/savedRoutes';

/** Edits `note`, which has only a position while it is new. */
export function NoteSheet({ route, note, isRouteSaved, onClose }) {
  const { t } = useTranslation('routes');
  const dispatch = useDispatch();
  const showToast = useToast();

  async function handleSave(text) {
    await dispatch(saveMapNote(route, note, text));
    showToast(t('notes.savedToast'));
  }

  return (
    <PromptSheet
      multiline
      title={note.id ? t('notes.edit') : t('notes.addTitle')}
      message={isRouteSaved ? null : t('notes.savesRoute')}
      label={t('notes.field')}
      placeholder={t('notes.placeholder')}
      initialValue={note.text}
      maxLength={MAX_TEXT_LENGTHS.mapNote}
      emptyHint={t('notes.emptyHint')}
      saveLabel={t('notes.save')}
      onSave={handleSave}
      onClose={onClose}
    />
  );
}
