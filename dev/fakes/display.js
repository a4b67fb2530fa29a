import { useSyncExternalStore } from 'react';

export function createFakeDisplay() {
  const listeners = new Set();
  let fontScale = 1;
  let isKeepAwakeEnabled = false;
  let colorScheme = 'system';

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    setKeepAwake(isEnabled) {
      isKeepAwakeEnabled = isEnabled;
    },
    setColorScheme(value) {
      colorScheme = value;
    },
    useFontScale() {
      return useSyncExternalStore(subscribe, () => fontScale);
    },

    getColorScheme: () => colorScheme,
    isKeepAwakeEnabled: () => isKeepAwakeEnabled,
    setFontScale(value) {
      fontScale = value;
      listeners.forEach(listener => listener());
    },
  };
}
