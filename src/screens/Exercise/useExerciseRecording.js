import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { useToast } from '../../components/ToastHost';
import { saveRecord } from '../../store/records';

/**
 * Writes one exercise session whenever the timer stops: at the end, on exit, and on a pause,
 * since the system may end the app in the background.
 */
export function useExerciseRecording(kind, { elapsedS, isRunning }) {
  const { t } = useTranslation('home');
  const dispatch = useDispatch();
  const showToast = useToast();
  const [{ id, startedAt }] = useState(() => ({
    id: createUuid(),
    startedAt: new Date().toISOString(),
  }));

  const saveSession = useEffectEvent(() => {
    dispatch(saveRecord('exerciseSession', id, { kind, startedAt, secondsDone: elapsedS })).catch(
      () => showToast(t('player.saveFailed')),
    );
  });

  useEffect(() => {
    if (isRunning) {
      return () => saveSession();
    }
  }, [isRunning]);
}
