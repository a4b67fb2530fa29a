import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes';
import { createDriveRecord, createStepRecord } from '../../../dev/sampleData/practiceRecords';
import {
  holdParkedControl,
  MOVING_REMINDER,
  parkCar,
  simulateSpeed,
  startDrive,
} from '../../../dev/testing/driveActions';
import { readStoredState } from '../../../dev/testing/readStoredState';
import { renderOnboardedApp } from '../../../dev/testing/renderApp';
import { openTab, pressButton, pressControl } from '../../../dev/testing/userActions';
import { selectLadder } from '../../store/ladderSelectors';
import { selectDriveSessions } from '../../store/selectors';

const step = createStepRecord();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T09:00:00Z') });
});

it('returns the previously active step to planned', async () => {
  const otherStep = createStepRecord({ title: 'Cross long bridge', level: 5 });
  const { services } = await renderOnboardedApp({
    profile: { activeStepId: step.id },
    records: [step, otherStep],
  });
  await openTab('Practice');
  await pressButton(/^Cross long bridge/);

  await pressButton('Start step');

  const ladder = selectLadder(await readStoredState(services));
  expect(ladder.map(({ status }) => status)).toEqual(['planned', 'active']);
});

it('stores one session with the expected comfort and its times', async () => {
  const { services } = await renderOnboardedApp({ records: [step] });
  await pressButton('Start step');
  await pressControl('radio', '2, Tense');

  await pressButton('I’m ready');
  await simulateSpeed(services, 30, 8);
  await parkCar(services);

  expect(selectDriveSessions(await readStoredState(services))).toMatchObject([
    {
      stepId: step.id,
      expectedComfort: 2,
      startedAt: '2027-01-09T09:00:00.000Z',
      movingStartedAt: '2027-01-09T09:00:00.000Z',
      parkedConfirmedAt: '2027-01-09T09:00:20.000Z',
    },
  ]);
});

it('keeps the screen awake until parking is confirmed', async () => {
  const { services } = await renderOnboardedApp({ records: [step] });

  await startDrive();
  expect(services.display.isKeepAwakeEnabled()).toBe(true);

  await parkCar(services);
  expect(services.display.isKeepAwakeEnabled()).toBe(false);
});

it('shows the note of the previous attempt', async () => {
  const drive = createDriveRecord(step, { comfort: 3, outcome: 'repeat', note: 'Go before nine.' });
  await renderOnboardedApp({ records: [step, drive] });

  await pressButton('Start step');

  expect(screen.getByText('Last time you wrote')).toBeVisible();
  expect(screen.getByText('Go before nine.')).toBeVisible();
});

it('shows a hint when the session cannot be stored', async () => {
  const { services } = await renderOnboardedApp({ records: [step] });
  await pressButton('Start step');
  services.database.setWriteFailing(true);

  await pressButton('I’m ready');

  expect(screen.getByText(/That didn’t save/)).toBeVisible();
});

describe('in manual mode', () => {
  async function openDriveMode(permissionStatus) {
    const services = createFakeServices();
    services.location.setPermissionStatus(permissionStatus);
    await renderOnboardedApp({ services, records: [step] });
    await pressButton('Start step');
    return services;
  }

  it.each([
    ['denied', /Without location/],
    ['blocked', /isn’t allowed to use location/],
    ['approximate', /needs precise location/],
    ['unavailable', /Location is switched off/],
  ])('explains the status %s', async (permissionStatus, expectedText) => {
    await openDriveMode(permissionStatus);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('accepts the hold without a measurement', async () => {
    await openDriveMode('denied');
    await pressButton('I’m ready');

    await holdParkedControl();

    expect(screen.getByRole('heading', { name: 'You’re parked.' })).toBeVisible();
  });

  it('starts measuring once the banner’s request is granted', async () => {
    const services = await openDriveMode('denied');

    await pressButton('Allow location');

    expect(screen.queryByText(/Without location/)).toBeNull();
    expect(services.location.getWatcherCount()).toBe(1);
  });
});

describe('a stationary step', () => {
  async function startStationaryStep() {
    const app = await renderOnboardedApp({ records: [createStepRecord({ isStationary: true })] });
    await startDrive();
    return app.services;
  }

  it('leads to Reflection without the moving screen', async () => {
    await startStationaryStep();

    await pressButton('I’m done');

    expect(screen.getByRole('heading', { name: 'How did it feel?' })).toBeVisible();
  });

  it('still locks on real motion, within the same session', async () => {
    const services = await startStationaryStep();

    await simulateSpeed(services, 30, 6);

    expect(screen.getByText(MOVING_REMINDER)).toBeVisible();
    expect(selectDriveSessions(await readStoredState(services))).toHaveLength(1);
  });

  it('keeps the screen awake after a reset inside it', async () => {
    const services = await startStationaryStep();

    await pressButton(/Take 30 seconds/);
    await pressButton('Close');

    expect(services.display.isKeepAwakeEnabled()).toBe(true);
  });

  it('lets the screen sleep once it is closed', async () => {
    const services = await startStationaryStep();

    await pressButton('Close');

    expect(services.display.isKeepAwakeEnabled()).toBe(false);
  });
});
