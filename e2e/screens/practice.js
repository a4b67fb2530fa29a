import { createDriveRecord, createStepRecord } from '../../dev/sampleData/practiceRecords';
import { SAMPLE_MAP_NOTE, SAMPLE_ROUTE, SAMPLE_STEP } from '../../dev/sampleData/sampleRecords';
import {
  locateButton,
  MORNING,
  MOVING_REMINDER,
  openLadder,
  parkCar,
  pressButtons,
  saveReflection,
  simulateSpeed,
} from '../practice/actions';

const LONGEST_TITLE = 'Cross Woodrow Wilson Memorial Bridge westbound with Magdalen';
const LONGEST_NOTE = 'Looking at the far end helped. The wind was less strong. '
  .repeat(5)
  .slice(0, 280);

const step = createStepRecord({ title: 'Cross Mill Street bridge', level: 3 });
const higherStep = createStepRecord({ title: 'Cross at a busier hour', level: 5 });
const longestStep = createStepRecord({
  title: LONGEST_TITLE,
  situation: 'busyIntersections',
  level: 10,
});
const stationaryStep = createStepRecord({
  title: 'Sit in the driver’s seat with the engine off',
  situation: 'afterIncident',
  level: 1,
  isStationary: true,
});
const completion = { comfort: 4, expectedComfort: 2, outcome: 'complete', note: 'It was quick.' };

function createOptions(activeStep, ...records) {
  return { profile: { activeStepId: activeStep.id }, records: [activeStep, ...records] };
}

const EMPTY = {};
const HISTORY = { sampleDayCount: 8 };
const ACTIVE = createOptions(step, higherStep);
const ROUTE = createOptions(SAMPLE_STEP, SAMPLE_ROUTE, SAMPLE_MAP_NOTE);
const STATIONARY = createOptions(stationaryStep);
const LONGEST = createOptions(
  longestStep,
  step,
  createDriveRecord(longestStep, { comfort: 2, outcome: 'repeat', note: LONGEST_NOTE }),
);
const COMPLETED = { records: [step, createDriveRecord(step, completion)] };
const SKIPPED = createOptions(
  step,
  createDriveRecord(step, { startedAt: new Date(MORNING).toISOString() }),
);
const DENIED = {
  ...ACTIVE,
  configureServices: ({ location }) => location.setPermissionStatus('denied'),
};

const press =
  (...names) =>
  ({ page }) =>
    pressButtons(page, ...names);
const choose =
  name =>
  ({ page }) =>
    page.getByRole('radio', { name, exact: true }).click();
const fillText =
  text =>
  ({ page }) =>
    page.getByRole('textbox').fill(text);
const waitForText =
  text =>
  ({ page }) =>
    page.getByText(text).filter({ visible: true }).last().waitFor();
const advanceClock =
  durationS =>
  ({ page }) =>
    page.clock.fastForward(durationS * 1000);
const showLadder = ({ page }) => openLadder(page);
const failWrites = device =>
  device.evaluateServices(({ database }) => database.setWriteFailing(true));

const OPEN_STEP = [showLadder, press(/, level \d+, Active/)];
const OPEN_REFLECTION = [press('Start step'), choose('2, Tense'), press('I’m ready'), parkCar];
const EDIT_REFLECTION = [showLadder, choose('Progress'), press(/It was quick/)];

function reflectOnStep(comfortName, outcomeName) {
  return [
    ...OPEN_STEP,
    press(/I already did this/),
    ({ page }) => saveReflection(page, comfortName, outcomeName),
    waitForText('One small step is plenty.'),
  ];
}

async function startMoving(device) {
  await locateButton(device.page, 'Start step').waitFor();
  await simulateSpeed(device, 30, 7);
  await device.page.getByText(MOVING_REMINDER).waitFor();
}

function defineState(name, options, ...actions) {
  return {
    name,
    options: { time: MORNING, ...options },
    async reachState(device) {
      await device.page.getByRole('tab', { name: 'Home' }).waitFor();
      for (const performAction of actions.flat()) {
        await performAction(device);
      }
    },
  };
}

export const screenStates = [
  defineState('home-empty', EMPTY),
  defineState('home', HISTORY),
  defineState('home-evening', { ...ACTIVE, time: '2027-01-09T19:00' }),
  defineState('home-longest', LONGEST),
  defineState('home-all-completed', COMPLETED),
  defineState('home-pending-reflection', SKIPPED),
  defineState('home-recognition', ACTIVE, reflectOnStep('4, Steady', 'Mark complete')),
  defineState('home-same-level', ACTIVE, reflectOnStep('3, Okay', 'Mark complete'), press('Close')),
  defineState('home-hard-drive', ACTIVE, reflectOnStep('2, Tense', 'Repeat step')),
  defineState('exercise-reset', EMPTY, press('30-second reset'), advanceClock(11)),
  defineState('exercise-prep', EMPTY, press('2-minute prep'), advanceClock(41)),
  defineState('exercise-paused', EMPTY, press('2-minute prep'), advanceClock(43), press('Pause')),
  defineState('exercise-finished', EMPTY, press('30-second reset'), advanceClock(31)),
  defineState('ladder-empty', EMPTY, showLadder),
  defineState('ladder', HISTORY, showLadder),
  defineState('ladder-longest', LONGEST, showLadder),
  defineState('ladder-reorder', HISTORY, showLadder, press('Reorder steps')),
  defineState(
    'ladder-level-change',
    ACTIVE,
    showLadder,
    press('Reorder steps', /Move down: Cross Mill/),
  ),
  defineState('library', HISTORY, showLadder, press('Browse all')),
  defineState(
    'library-incident',
    EMPTY,
    showLadder,
    press('Browse all'),
    choose('After an incident'),
  ),
  defineState('step', HISTORY, OPEN_STEP),
  defineState('step-longest', LONGEST, OPEN_STEP),
  defineState('step-smaller', ACTIVE, OPEN_STEP, press('Make it smaller')),
  defineState('step-delete', LONGEST, OPEN_STEP, press('Delete step')),
  defineState('editor-hint', EMPTY, showLadder, press('Add a step', 'Save')),
  defineState('editor-smaller', LONGEST, OPEN_STEP, press('Make it smaller', /With company/)),
  defineState('editor-save-failure', ACTIVE, showLadder, failWrites, press('Edit step', 'Save')),
  defineState('drive', ACTIVE, press('Start step'), choose('2, Tense')),
  defineState('drive-longest', LONGEST, press('Start step')),
  defineState('drive-route', ROUTE, press('Start step')),
  defineState('drive-manual', DENIED, press('Start step')),
  defineState(
    'drive-stationary',
    STATIONARY,
    press('Start step', 'I’m ready'),
    waitForText('I’m done'),
  ),
  defineState('moving', ACTIVE, startMoving),
  defineState('moving-stopped', DENIED, press('Start step', 'I’m ready'), waitForText('Hold for')),
  defineState(
    'reflection',
    ACTIVE,
    OPEN_REFLECTION,
    choose('4, Steady'),
    fillText(LONGEST_NOTE.slice(0, 56)),
  ),
  defineState('reflection-hint', ACTIVE, OPEN_REFLECTION, press('Mark complete')),
  defineState(
    'reflection-longest',
    LONGEST,
    OPEN_REFLECTION,
    choose('1, Very tense'),
    fillText(`${LONGEST_NOTE}!`),
  ),
  defineState('reflection-skipped', SKIPPED, press(/Add how your last drive felt/)),
  defineState('reflection-unrecorded', ACTIVE, OPEN_STEP, press(/I already did this/)),
  defineState('reflection-edit', COMPLETED, EDIT_REFLECTION, choose('Repeat step')),
  defineState('reflection-delete', COMPLETED, EDIT_REFLECTION, press('Delete reflection')),
  defineState('tips', EMPTY, press(/Bridge tip/)),
  defineState('panic-help', EMPTY, press(/If panic comes/)),
];
