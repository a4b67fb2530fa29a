import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { useToast } from '../../components/ToastHost';
import { saveRecord } from '../../store/records';

/** Returns a function that stores the seconds done. Every call updates the same exercise session. */
export function useExerciseRecording(kind) {
  const { t } = useTranslation('home');
  const dispatch = useDispatch();
  const showToast = useToast();
  const [{ id, startedAt }] = useState(() => ({
    id: createUuid(),
    startedAt: new Date().toISOString(),
  }));

  return function recordSecondsDone(secondsDone) {
    dispatch(saveRecord('exerciseSession', id, { kind, startedAt, secondsDone })).catch(() =>
      showToast(t('player.saveFailed')),
    );
  };
}
