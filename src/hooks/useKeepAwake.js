import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';

// An exercise can run inside a drive session, and its end must not release the session's request.
const requestCountsByDisplay = new WeakMap();

function updateRequestCount(display, delta) {
  const requestCount = (requestCountsByDisplay.get(display) ?? 0) + delta;
  requestCountsByDisplay.set(display, requestCount);
  display.setKeepAwake(requestCount > 0);
}

/** Keeps the screen on while isEnabled is true for any mounted caller. */
export function useKeepAwake(isEnabled) {
  const { display } = useServices();

  useEffect(() => {
    if (isEnabled) {
      updateRequestCount(display, 1);
      return () => updateRequestCount(display, -1);
    }
  }, [display, isEnabled]);
}
