/* global performance */
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { useIsForeground } from '../../hooks/useIsForeground';

const MS_PER_SECOND = 1000;
const TICK_INTERVAL_MS = 100;

/**
 * Counts up to durationS from mount, and pauses in the background. `elapsedS` is in whole
 * seconds; `animatedElapsedS` is the same time as a continuous shared value.
 * `onStop` receives the seconds done at the end, on each pause and on unmount.
 */
export function useExerciseTimer(durationS, onStop) {
  const isForeground = useIsForeground();
  const elapsedMsRef = useRef(0);
  const animatedElapsedS = useSharedValue(0);
  const [elapsedS, setElapsedS] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const isFinished = elapsedS === durationS;
  const isRunning = !isPaused && !isFinished;
  const handleStop = useEffectEvent(onStop);

  if (!isForeground && !isPaused) {
    setIsPaused(true);
  }

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const durationMs = durationS * MS_PER_SECOND;
    const startMs = performance.now() - elapsedMsRef.current;
    const getElapsedMs = () => Math.min(performance.now() - startMs, durationMs);
    const intervalId = setInterval(
      () => setElapsedS(Math.floor(getElapsedMs() / MS_PER_SECOND)),
      TICK_INTERVAL_MS,
    );
    animatedElapsedS.set(
      withTiming(durationS, {
        duration: durationMs - elapsedMsRef.current,
        easing: Easing.linear,
        // This value is a clock; BreathingFigure applies the reduced-motion setting.
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => {
      clearInterval(intervalId);
      elapsedMsRef.current = getElapsedMs();
      animatedElapsedS.set(elapsedMsRef.current / MS_PER_SECOND);
      handleStop(Math.floor(elapsedMsRef.current / MS_PER_SECOND));
    };
  }, [animatedElapsedS, durationS, isRunning]);

  return {
    elapsedS,
    animatedElapsedS,
    isRunning,
    isFinished,
    togglePause: () => setIsPaused(!isPaused),
  };
}
