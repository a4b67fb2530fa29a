import { screen, userEvent } from '@testing-library/react-native';
import { createStepRecord } from '../../dev/sampleData/practiceRecords';
import {
  MOVING_REMINDER,
  parkCar,
  simulateSpeed,
  startDrive,
} from '../../dev/testing/driveActions';
import { readStoredState } from '../../dev/testing/readStoredState';
import { renderApp, renderOnboardedApp } from '../../dev/testing/renderApp';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../../dev/testing/userActions';
import { selectDriveSessions, selectExerciseSessions } from '../store/selectors';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 9, 0) });
});

it('1: shows the greeting, an empty ladder prompt and a bridge tip after onboarding', async () => {
  await renderApp();

  await pressControl('checkbox', 'I understand');
  await pressButton('Continue');
  await pressControl('checkbox', 'Bridges');
  await pressButton('Continue');
  await typeText('Goal 1', 'Visit my sister');
  await pressButton('Continue');
  await pressButton('Allow location');

  expect(screen.getByRole('heading', { name: 'Good morning' })).toBeVisible();
  expect(screen.getByText(/Your ladder is empty/)).toBeVisible();
  expect(screen.getByText('Bridge tip')).toBeVisible();
});

it('2: keeps an added step as planned after a restart', async () => {
  const expectedName = 'Cross short bridge, level 2, Planned · Bridges';
  const { restartApp } = await renderOnboardedApp();

  await openTab('Practice');
  await pressButton('Add a step');
  await typeText('What will you do?', 'Cross short bridge');
  await pressControl('radio', 'Level 2');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: expectedName })).toBeVisible();

  await restartApp();
  await openTab('Practice');
  expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
});

it('3: ends the reset at 0 and stores a session of 30 s', async () => {
  const { services } = await renderOnboardedApp();

  await pressButton('30-second reset');
  await advanceTime(30_000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:00');
  expect(selectExerciseSessions(await readStoredState(services))).toMatchObject([
    { kind: 'reset30', secondsDone: 30 },
  ]);
});

it('4: shows only the reminder after 6 s at 30 km/h, and ignores the tabs', async () => {
  const { services } = await renderOnboardedApp({ records: [createStepRecord()] });
  const settingsTab = screen.getByRole('tab', { name: 'Settings' });
  await pressButton('Start step');

  await simulateSpeed(services, 30, 6);
  await userEvent.press(settingsTab);

  expect(screen.getByText(/./)).toHaveTextContent(MOVING_REMINDER);
  expect(screen.queryByRole('button')).toBeNull();
  expect(settingsTab).not.toBeSelected();
});

it('5: opens Reflection after parking, and blocks saving without a rating', async () => {
  const { services } = await renderOnboardedApp({ records: [createStepRecord()] });
  await pressButton('Start step');
  await simulateSpeed(services, 30, 6);

  await parkCar(services);
  await pressButton('Mark complete');

  expect(screen.getByRole('heading', { name: 'You’re parked.' })).toBeVisible();
  expect(screen.getByText(/Pick how it felt to save this/)).toBeVisible();
  expect(selectDriveSessions(await readStoredState(services))).toMatchObject([{ outcome: null }]);
});

it('6: completes the step with a rating of 4, and raises progress to 1/1', async () => {
  const { services } = await renderOnboardedApp({ records: [createStepRecord()] });
  await startDrive();
  await parkCar(services);

  await pressControl('radio', '4, Steady');
  await pressButton('Mark complete');
  await openTab('Practice');

  expect(screen.getByText('Completed · Bridges')).toBeVisible();
  expect(screen.getByText('1/1')).toBeVisible();
});
