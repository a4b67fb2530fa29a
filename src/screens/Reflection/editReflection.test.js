import { screen } from '@testing-library/react-native';
import { createDriveRecord, createStepRecord } from '../../../dev/sampleData/practiceRecords';
import { readStoredState } from '../../../dev/testing/readStoredState';
import { renderOnboardedApp } from '../../../dev/testing/renderApp';
import { openTab, pressButton, pressControl } from '../../../dev/testing/userActions';
import { selectLadder } from '../../store/ladderSelectors';
import { selectDriveSessions } from '../../store/selectors';

const step = createStepRecord();
const completion = createDriveRecord(step, {
  comfort: 4,
  outcome: 'complete',
  note: 'It was quick.',
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T09:00:00Z') });
});

async function openReflection({ profile, records = [] } = {}) {
  const { services } = await renderOnboardedApp({
    profile,
    records: [step, completion, ...records],
  });
  await openTab('Practice');
  await pressControl('radio', 'Progress');
  await pressButton(/It was quick/);
  return services;
}

async function readStatuses(services) {
  return selectLadder(await readStoredState(services)).map(({ status }) => status);
}

it('makes the step active again when Mark complete is undone', async () => {
  const services = await openReflection();

  await pressControl('radio', 'Repeat step');
  await pressButton('Save');

  expect(await readStatuses(services)).toEqual(['active']);
});

it('keeps the active step when an older completion is undone', async () => {
  const laterStep = createStepRecord({ level: 3 });
  const laterDrive = createDriveRecord(laterStep, { startedAt: '2027-01-07T10:00:00.000Z' });
  const services = await openReflection({
    profile: { activeStepId: laterStep.id },
    records: [laterStep, laterDrive],
  });

  await pressControl('radio', 'Repeat step');
  await pressButton('Save');

  expect(await readStatuses(services)).toEqual(['planned', 'active']);
});

it('asks before it discards an edit', async () => {
  await openReflection();
  await pressControl('radio', '5, At ease');

  await pressButton('Close');

  expect(screen.getByText('Leave without saving?')).toBeVisible();
});

it('says that a deletion undoes the completion, and then undoes it', async () => {
  const services = await openReflection();

  await pressButton('Delete reflection');
  expect(screen.getByText(/will no longer be marked complete/)).toBeVisible();

  await pressButton('Delete reflection');
  expect(await readStatuses(services)).toEqual(['planned']);
  expect(screen.getByRole('radio', { name: 'Progress' })).toBeChecked();
});

it('removes only the note', async () => {
  const services = await openReflection();

  await pressButton('Delete reflection');
  await pressButton('Remove only the note');

  expect(selectDriveSessions(await readStoredState(services))).toMatchObject([
    { note: '', comfort: 4, outcome: 'complete' },
  ]);
});
