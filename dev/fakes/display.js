import { useSyncExternalStore } from 'react';

export function createFakeDisplay() {
  const listeners = new Set();
  let fontScale = 1;
  let isKeepAwakeEnabled = false;

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    setKeepAwake(isEnabled) {
      isKeepAwakeEnabled = isEnabled;
    },
    useFontScale() {
      return useSyncExternalStore(subscribe, () => fontScale);
    },

    isKeepAwakeEnabled: () => isKeepAwakeEnabled,
    setFontScale(value) {
      fontScale = value;
      listeners.forEach(listener => listener());
    },
  };
}
