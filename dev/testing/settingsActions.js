import { fireEventAsync, screen } from '@testing-library/react-native';
import { pressButton } from './userActions';

/** Opens the time field that has label, and turns its picker to timeOfDay ("HH:mm"). */
export async function pickTime(label, timeOfDay) {
  await pressButton(new RegExp(`^${label},`));
  await fireEventAsync(screen.getByTestId('time-picker'), 'change', timeOfDay);
}
