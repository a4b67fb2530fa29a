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
import { createCloudAccount, linkAccount } from '../sync/accountActions';
import { createSyncRecord } from '../sync/apiSession';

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

const clickButtons =
  (...names) =>
  ({ page }) =>
    pressButtons(page, ...names);
const clickRadio =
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

const ACTIVE_STEP_LABEL = /, level \d+, Active/;
const OPEN_STEP = [showLadder, clickButtons(ACTIVE_STEP_LABEL)];
const OPEN_REFLECTION = [
  clickButtons('Start step'),
  clickRadio('2, Tense'),
  clickButtons('I’m ready'),
  parkCar,
];
const EDIT_REFLECTION = [showLadder, clickRadio('Progress'), clickButtons(/It was quick/)];

function reflectOnStep(comfortName, outcomeName) {
  return [
    ...OPEN_STEP,
    clickButtons(/I already did this/),
    ({ page }) => saveReflection(page, comfortName, outcomeName),
    waitForText('One small step is plenty.'),
  ];
}

async function startMoving(device) {
  await locateButton(device.page, 'Start step').waitFor();
  await simulateSpeed(device, 30, 7);
  await device.page.getByText(MOVING_REMINDER).waitFor();
}

async function deleteOpenStepRemotely({ page }) {
  const session = await createCloudAccount([step]);
  await linkAccount(page, session.email);
  await openLadder(page);
  await pressButtons(page, ACTIVE_STEP_LABEL);
  const tombstone = { ...createSyncRecord(step), deleted: true };
  await session.callApi('PUT /sync/progress', { records: [tombstone] });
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
  defineState(
    'home-same-level',
    ACTIVE,
    reflectOnStep('3, Okay', 'Mark complete'),
    clickButtons('Close'),
  ),
  defineState('home-hard-drive', ACTIVE, reflectOnStep('2, Tense', 'Repeat step')),
  defineState('exercise-reset', EMPTY, clickButtons('30-second reset'), advanceClock(11)),
  defineState('exercise-prep', EMPTY, clickButtons('2-minute prep'), advanceClock(41)),
  defineState(
    'exercise-paused',
    EMPTY,
    clickButtons('2-minute prep'),
    advanceClock(43),
    clickButtons('Pause'),
  ),
  defineState('exercise-finished', EMPTY, clickButtons('30-second reset'), advanceClock(31)),
  defineState('ladder-empty', EMPTY, showLadder),
  defineState('ladder', HISTORY, showLadder),
  defineState('ladder-longest', LONGEST, showLadder),
  defineState('ladder-reorder', HISTORY, showLadder, clickButtons('Reorder steps')),
  defineState(
    'ladder-level-change',
    ACTIVE,
    showLadder,
    clickButtons('Reorder steps', /Move down: Cross Mill/),
  ),
  defineState('library', HISTORY, showLadder, clickButtons('Browse all')),
  defineState(
    'library-incident',
    EMPTY,
    showLadder,
    clickButtons('Browse all'),
    clickRadio('After an incident'),
  ),
  defineState('step', HISTORY, OPEN_STEP),
  defineState('step-longest', LONGEST, OPEN_STEP),
  defineState('step-smaller', ACTIVE, OPEN_STEP, clickButtons('Make it smaller')),
  defineState('step-delete', LONGEST, OPEN_STEP, clickButtons('Delete step')),
  defineState('step-missing', ACTIVE, deleteOpenStepRemotely, waitForText('This step was deleted')),
  defineState('editor-hint', EMPTY, showLadder, clickButtons('Add a step', 'Save')),
  defineState(
    'editor-smaller',
    LONGEST,
    OPEN_STEP,
    clickButtons('Make it smaller', /With company/),
  ),
  defineState(
    'editor-save-failure',
    ACTIVE,
    showLadder,
    failWrites,
    clickButtons('Edit step', 'Save'),
  ),
  defineState('drive', ACTIVE, clickButtons('Start step'), clickRadio('2, Tense')),
  defineState('drive-longest', LONGEST, clickButtons('Start step')),
  defineState('drive-route', ROUTE, clickButtons('Start step')),
  defineState('drive-manual', DENIED, clickButtons('Start step')),
  defineState(
    'drive-stationary',
    STATIONARY,
    clickButtons('Start step', 'I’m ready'),
    waitForText('I’m done'),
  ),
  defineState('moving', ACTIVE, startMoving),
  defineState(
    'moving-stopped',
    DENIED,
    clickButtons('Start step', 'I’m ready'),
    waitForText('Hold for'),
  ),
  defineState(
    'reflection',
    ACTIVE,
    OPEN_REFLECTION,
    clickRadio('4, Steady'),
    fillText(LONGEST_NOTE.slice(0, 56)),
  ),
  defineState('reflection-hint', ACTIVE, OPEN_REFLECTION, clickButtons('Mark complete')),
  defineState(
    'reflection-longest',
    LONGEST,
    OPEN_REFLECTION,
    clickRadio('1, Very tense'),
    fillText(`${LONGEST_NOTE}!`),
  ),
  defineState('reflection-skipped', SKIPPED, clickButtons(/Add how your last drive felt/)),
  defineState('reflection-unrecorded', ACTIVE, OPEN_STEP, clickButtons(/I already did this/)),
  defineState('reflection-edit', COMPLETED, EDIT_REFLECTION, clickRadio('Repeat step')),
  defineState('reflection-delete', COMPLETED, EDIT_REFLECTION, clickButtons('Delete reflection')),
  defineState('tips', EMPTY, clickButtons(/Bridge tip/)),
  defineState('panic-help', EMPTY, clickButtons(/If panic comes/)),
];
