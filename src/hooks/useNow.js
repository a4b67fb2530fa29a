import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the current time, refreshed each minute and on a return from the background. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refreshTime = () => setNow(new Date());
    const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);

  return now;
}
