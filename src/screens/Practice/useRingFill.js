import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

const FILL_DURATION_MS = 900;

/** Returns a shared value for ProgressRing that eases from 0 to fraction. */
export function useRingFill(fraction) {
  const animatedFraction = useSharedValue(0);

  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: FILL_DURATION_MS }));
  }, [animatedFraction, fraction]);

  return animatedFraction;
}
