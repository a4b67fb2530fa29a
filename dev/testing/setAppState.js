import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/**
 * Notifies the listeners that are still subscribed to React Native's AppState mock.
 * @param {'active' | 'background'} appState
 */
export async function setAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter((call, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  AppState.currentState = appState;
  await act(async () => listeners.forEach(listener => listener(appState)));
}
