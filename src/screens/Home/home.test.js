import { screen } from '@testing-library/react-native';
import { createDriveRecord, createStepRecord } from '../../../dev/sampleData/practiceRecords';
import { parkCar, startDrive } from '../../../dev/testing/driveActions';
import { readStoredState } from '../../../dev/testing/readStoredState';
import { renderOnboardedApp } from '../../../dev/testing/renderApp';
import { advanceTime, pressButton, pressControl } from '../../../dev/testing/userActions';
import { selectLadder } from '../../store/ladderSelectors';

const step = createStepRecord();
const higherStep = createStepRecord({ title: 'Cross long bridge', level: 3 });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 11, 59) });
});

async function reflectOnDrive(services, comfortName, outcomeName) {
  await startDrive();
  await parkCar(services);
  await pressControl('radio', comfortName);
  await pressButton(outcomeName);
}

it('changes the greeting at noon', async () => {
  await renderOnboardedApp();

  await advanceTime(60_000);

  expect(screen.getByRole('heading', { name: 'Good afternoon' })).toBeVisible();
});

it('stays at the level of a completion with comfort 3, and lists the higher step', async () => {
  const completion = createDriveRecord(step, { comfort: 3, outcome: 'complete' });

  await renderOnboardedApp({ records: [step, higherStep, completion] });

  expect(screen.getByRole('heading', { name: 'Cross short bridge' })).toBeVisible();
  expect(screen.getByText('For later · Level 3')).toBeVisible();
});

it('acknowledges a completion', async () => {
  const { services } = await renderOnboardedApp({ records: [step] });

  await reflectOnDrive(services, '4, Steady', 'Mark complete');

  expect(screen.getByRole('heading', { name: 'Step completed' })).toBeVisible();
  expect(screen.queryByText('Try a smaller version')).toBeNull();
});

it('requests a store review once, after a comfortable completion', async () => {
  const { services } = await renderOnboardedApp({ records: [step, higherStep] });
  const requestCounts = [];

  for (const comfortName of ['3, Okay', '4, Steady', '5, At ease']) {
    await reflectOnDrive(services, comfortName, 'Mark complete');
    await pressButton('Close');
    requestCounts.push(services.review.getRequestCount());
  }

  expect(requestCounts).toEqual([0, 1, 1]);
});

it('makes a smaller version the active step after a hard drive', async () => {
  const { services } = await renderOnboardedApp({ records: [step] });
  await reflectOnDrive(services, '2, Tense', 'Repeat step');

  await pressButton('Try a smaller version');
  await pressButton(/With company/);
  await pressButton('Make this my current step');

  expect(selectLadder(await readStoredState(services))).toMatchObject([
    { title: 'With company: Cross short bridge', level: 1, status: 'active' },
    { title: 'Cross short bridge', level: 2, status: 'planned' },
  ]);
});
