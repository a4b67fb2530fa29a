import { useRef, useState } from 'react';

/**
 * Tracks an asynchronous handler, such as a save. `run` never rejects: a failure
 * becomes `error`. Calls made while one is pending, as by a double tap, are ignored.
 */
export function useAsyncAction(action) {
  const isRunningRef = useRef(false);
  const [state, setState] = useState({ isPending: false, error: null });

  async function run(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({ isPending: true, error: null });
    try {
      await action(...args);
      setState({ isPending: false, error: null });
    } catch (error) {
      setState({ isPending: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, run };
}
