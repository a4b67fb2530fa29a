import { screen } from '@testing-library/react-native';
import { MOVING_REMINDER, parkCar, simulateSpeed } from '../../../dev/testing/driveActions';
import { readStoredState } from '../../../dev/testing/readStoredState';
import { renderOnboardedApp } from '../../../dev/testing/renderApp';
import { setAppState } from '../../../dev/testing/setAppState';
import { advanceTime, pressButton, pressControl } from '../../../dev/testing/userActions';
import { selectExerciseSessions } from '../../store/selectors';

beforeEach(() => {
  jest.useFakeTimers();
});

async function startExercise(name = '30-second reset') {
  const { services } = await renderOnboardedApp();
  await pressButton(name);
  return services;
}

async function readSessions(services) {
  return selectExerciseSessions(await readStoredState(services));
}

it('records the seconds done on exit', async () => {
  const services = await startExercise('2-minute prep');
  await advanceTime(7500);

  await pressButton('Close');

  expect(await readSessions(services)).toMatchObject([{ kind: 'prep120', secondsDone: 7 }]);
});

it('does not count paused time', async () => {
  await startExercise();
  await advanceTime(2000);

  await pressButton('Pause');
  await advanceTime(9000);
  await pressButton('Resume');
  await advanceTime(1000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:27');
});

it('pauses and records its progress in the background', async () => {
  const services = await startExercise();
  await advanceTime(3000);

  await setAppState('background');
  await advanceTime(60_000);
  await setAppState('active');

  expect(screen.getByRole('button', { name: 'Resume' })).toBeVisible();
  expect(await readSessions(services)).toMatchObject([{ secondsDone: 3 }]);
});

it('ends on motion and records the seconds done', async () => {
  const services = await startExercise();
  await advanceTime(500);

  await simulateSpeed(services, 30, 5.5);
  expect(screen.getByText(MOVING_REMINDER)).toBeVisible();
  await parkCar(services);

  expect(screen.queryByRole('timer')).toBeNull();
  expect(await readSessions(services)).toMatchObject([{ secondsDone: 6 }]);
});

it('records a second run as a session of its own', async () => {
  const services = await startExercise();
  await advanceTime(30_000);

  await pressButton('Once more');
  await advanceTime(2000);
  await pressButton('Close');

  expect(await readSessions(services)).toMatchObject([{ secondsDone: 2 }, { secondsDone: 30 }]);
});

it('marks each phase with its haptic cue and an announcement', async () => {
  const services = await startExercise();

  await advanceTime(4000);
  await advanceTime(6000);

  expect(services.haptics.playedCues).toEqual(['inhale', 'exhale', 'inhale']);
  expect(services.accessibility.announcements).toEqual(['Breathe in', 'Breathe out', 'Breathe in']);
});

it('plays no cue once haptics are switched off', async () => {
  const services = await startExercise();

  await pressControl('switch', 'Vibration cues');
  await advanceTime(4000);

  expect(services.haptics.playedCues).toEqual(['inhale']);
});

it('keeps the screen awake until it is closed', async () => {
  const services = await startExercise();
  expect(services.display.isKeepAwakeEnabled()).toBe(true);

  await pressButton('Close');
  expect(services.display.isKeepAwakeEnabled()).toBe(false);
});

it('says so when the session cannot be stored', async () => {
  const services = await startExercise();
  services.database.setWriteFailing(true);

  await pressButton('Close');

  expect(screen.getByText('This exercise couldn’t be added to your history.')).toBeVisible();
});
