import { screen } from '@testing-library/react-native';
import { createDriveRecord, createStepRecord } from '../../../dev/sampleData/practiceRecords';
import { readStoredState } from '../../../dev/testing/readStoredState';
import { renderLinkedApp } from '../../../dev/testing/renderLinkedApp';
import { openTab, pressButton, pressControl, typeText } from '../../../dev/testing/userActions';
import { selectDriveSessions, selectProfile, selectSteps } from '../../store/selectors';

const step = createStepRecord();
const completion = createDriveRecord(step, { comfort: 4, outcome: 'complete', note: 'Quick.' });
const skippedDrive = createDriveRecord(step);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T09:00:00Z') });
});

async function openReflectionBeforeRemoteNote(drive) {
  const { services, applyRemoteEdit } = await renderLinkedApp([step, drive]);
  await openTab('Practice');
  await pressControl('radio', 'Progress');
  await pressButton(/Cross short bridge/);
  await applyRemoteEdit({ ...drive, data: { note: 'Windy.' } });
  return services;
}

it('keeps a level that synced in while the step’s title was edited', async () => {
  const { services, applyRemoteEdit } = await renderLinkedApp([step]);
  await openTab('Practice');
  await pressButton('Edit step');
  await applyRemoteEdit({ ...step, data: { level: 7, order: 3 } });

  await typeText('What will you do?', 'Cross Mill Bridge');
  await pressButton('Save');

  expect(selectSteps(await readStoredState(services))).toMatchObject([
    { title: 'Cross Mill Bridge', level: 7, order: 3 },
  ]);
});

it.each([
  ['edited', completion, 'Save'],
  ['added', skippedDrive, 'Mark complete'],
])('keeps a note that synced in while the rating was %s', async (description, drive, saveLabel) => {
  const services = await openReflectionBeforeRemoteNote(drive);

  await pressControl('radio', '5, At ease');
  await pressButton(saveLabel);

  const state = await readStoredState(services);
  expect(selectDriveSessions(state)).toMatchObject([
    { comfort: 5, outcome: 'complete', note: 'Windy.' },
  ]);
  expect(selectProfile(state).activeStepId).toBeNull();
});

it('closes an unedited reflection without a question after a note synced in', async () => {
  await openReflectionBeforeRemoteNote(completion);

  await pressButton('Close');

  expect(screen.getByRole('button', { name: /Windy/ })).toBeVisible();
});
