import { fireEventAsync, screen } from '@testing-library/react-native';
import { setAppState } from './setAppState';
import { advanceTime, openTab, pressButton, pressControl } from './userActions';

/** Opens the time field that has label, and turns its picker to timeOfDay ("HH:mm"). */
export async function pickTime(label, timeOfDay) {
  await pressButton(new RegExp(`^${label},`));
  await fireEventAsync(screen.getByTestId('time-picker'), 'change', timeOfDay);
}

export async function openProgress() {
  await openTab('Practice');
  await pressControl('radio', 'Progress');
}

export async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
  await advanceTime(0);
}
