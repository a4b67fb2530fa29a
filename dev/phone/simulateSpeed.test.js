import { DevSettings } from 'react-native';
import { simulateSpeed } from './simulateSpeed';

jest.mock('react-native', () => ({ DevSettings: { addMenuItem: jest.fn() } }));

it('reports the speed that was chosen in the Dev Menu', () => {
  jest.useFakeTimers();
  const onSample = jest.fn();
  simulateSpeed({ location: {} }).location.watchSpeed(onSample);
  const menuHandlers = Object.fromEntries(DevSettings.addMenuItem.mock.calls);

  menuHandlers['Speed: 50 km/h']();
  jest.advanceTimersByTime(1000);

  expect(onSample.mock.lastCall[0].speedMps).toBeCloseTo(13.89);
});
