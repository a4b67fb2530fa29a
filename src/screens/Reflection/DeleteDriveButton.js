import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { SaveButton } from '../../components/SaveButton';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { isReflected } from '../../domain/reflections';
import { saveRecord } from '../../store/records';
import { deleteDriveSession, selectIsOnlyCompletion } from '../../store/reflections';

/** Deletes a drive session, or only its note, after a confirmation, and then calls `onDone`. */
export function DeleteDriveButton({ driveSession, onDone }) {
  const { t } = useTranslation('drive');
  const dispatch = useDispatch();
  const isOnlyCompletion = useSelector(state => selectIsOnlyCompletion(state, driveSession));
  const [isConfirming, setIsConfirming] = useState(false);
  const subject = isReflected(driveSession) ? 'reflection' : 'drive';

  async function handleDelete() {
    await dispatch(deleteDriveSession(driveSession.id));
    onDone();
  }

  async function handleRemoveNote() {
    await dispatch(saveRecord('driveSession', driveSession.id, { note: '' }));
    onDone();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t(`deletion.${subject}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmSheet
          title={t(`deletion.${subject}.title`)}
          message={t(isOnlyCompletion ? 'deletion.completionMessage' : 'deletion.message')}
          confirmLabel={t(`deletion.${subject}.action`)}
          onConfirm={handleDelete}
          onClose={() => setIsConfirming(false)}
        >
          {driveSession.note ? (
            <SaveButton
              variant="secondary"
              label={t('deletion.removeNote')}
              onSave={handleRemoveNote}
            />
          ) : null}
        </ConfirmSheet>
      ) : null}
    </>
  );
}
