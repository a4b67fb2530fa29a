import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// iOS reports 'inactive' under a system dialog, while the app is still on screen.
function isInForeground() {
  return AppState.currentState !== 'background';
}

export function useIsForeground() {
  return useSyncExternalStore(subscribeToAppState, isInForeground);
}
