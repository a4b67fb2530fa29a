import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, pressButton } from './userActions';

export const MOVING_REMINDER = 'Breathe out slowly; you can pull over when safe.';

export async function simulateSpeed(services, speedKph, durationS) {
  services.location.setSpeedKph(speedKph);
  await advanceTime(durationS * 1000);
}

export function queryParkedControl() {
  return screen.queryByRole('button', { name: 'I’m parked' });
}

/** Completes the hold. Its duration is native, so only the browser tests can check it. */
export async function holdParkedControl() {
  const gesture = createGestureController('parked-hold');
  await act(async () => gesture.begin());
  await act(async () => gesture.activate());
  await advanceTime(0);
}

export async function startDrive() {
  await pressButton('Start step');
  await pressButton('I’m ready');
}

export async function parkCar(services) {
  await simulateSpeed(services, 0, 12);
  await holdParkedControl();
}
