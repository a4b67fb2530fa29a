import { screen } from '@testing-library/react-native';
import { createStepRecord } from '../../../dev/sampleData/practiceRecords';
import { parkCar, simulateSpeed, startDrive } from '../../../dev/testing/driveActions';
import { readStoredState } from '../../../dev/testing/readStoredState';
import { renderOnboardedApp } from '../../../dev/testing/renderApp';
import { advanceTime, pressButton, pressControl, typeText } from '../../../dev/testing/userActions';
import { selectLadder } from '../../store/ladderSelectors';
import { selectDeviceState, selectDriveSessions } from '../../store/selectors';

const NOTE_LABEL = 'What worked, or what was hard?';

beforeEach(() => {
  jest.useFakeTimers();
});

async function fillReflection(note = 'The far end helped.') {
  const app = await renderOnboardedApp({ records: [createStepRecord()] });
  await startDrive();
  await parkCar(app.services);
  await pressControl('radio', '3, Okay');
  await typeText(NOTE_LABEL, note);
  await advanceTime(0);
  return app;
}

function expectFilledForm() {
  expect(screen.getByRole('radio', { name: '3, Okay' })).toBeChecked();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('The far end helped.');
}

it('keeps the step active and counts an attempt on Repeat step', async () => {
  const { services } = await fillReflection();

  await pressButton('Repeat step');

  expect(selectLadder(await readStoredState(services))).toMatchObject([
    { status: 'active', attempts: 1, completedAt: null },
  ]);
});

it('stores a note of 280 code points with emoji, accents and quotes', async () => {
  const note = '🚗é“’"'.repeat(56);
  const { services } = await fillReflection(` ${note}\n`);

  await pressButton('Repeat step');

  expect(selectDriveSessions(await readStoredState(services))[0].note).toBe(note);
});

it('does not save a longer note', async () => {
  await fillReflection('a'.repeat(281));

  await pressButton('Repeat step');

  expect(screen.getByText('Shorten this by one character to save it.')).toBeVisible();
});

it('keeps the form when the save fails', async () => {
  const { services } = await fillReflection();
  services.database.setWriteFailing(true);

  await pressButton('Mark complete');

  expect(screen.getByText(/That didn’t save/)).toBeVisible();
  expectFilledForm();
});

it.each([
  ['4, Steady', 'You expected a 3. It turned out a 4.'],
  ['1, Very tense', 'You expected a 3. This one was a 1, and it counts just the same.'],
])('sets the expectation beside the rating %s', async (comfortName, expectedText) => {
  const { services } = await renderOnboardedApp({ records: [createStepRecord()] });
  await pressButton('Start step');
  await pressControl('radio', '3, Okay');
  await pressButton('I’m ready');
  await parkCar(services);

  await pressControl('radio', comfortName);

  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('the draft', () => {
  it('survives leaving the screen', async () => {
    await fillReflection();

    await pressButton('Close');
    await pressButton(/Add how your last drive felt/);

    expectFilledForm();
  });

  it('survives a restart', async () => {
    const { restartApp } = await fillReflection();

    await restartApp();
    await pressButton(/Add how your last drive felt/);

    expectFilledForm();
  });

  it('is removed by the save', async () => {
    const { services } = await fillReflection();

    await pressButton('Repeat step');

    expect(selectDeviceState(await readStoredState(services)).reflectionDrafts).toEqual({});
  });
});

describe('driving on', () => {
  it('continues the same session after Keep driving', async () => {
    const { services } = await fillReflection();

    await pressButton('Keep driving');
    await parkCar(services);

    expectFilledForm();
    expect(selectDriveSessions(await readStoredState(services))).toHaveLength(1);
  });

  it('returns to the reflection after motion on another screen', async () => {
    const { services } = await fillReflection();
    await pressButton('If panic comes');

    await simulateSpeed(services, 30, 6);
    await parkCar(services);

    expectFilledForm();
  });
});
