import { LONGEST_TEXT } from '../../dev/sampleData/longestText';
import { createDriveRecord, createStepRecord } from '../../dev/sampleData/practiceRecords';
import { MORNING, pressButtons } from '../practice/actions';
import { openPassengerMessage, openProgress } from '../progress/actions';

const step = createStepRecord();
const longStep = createStepRecord({
  title: LONGEST_TEXT.stepTitle,
  situation: 'busyIntersections',
  level: 10,
});

const fallingDrives = [4, 4, 5, 3, 2, 1].map((comfort, index) =>
  createDriveRecord(step, {
    startedAt: `2026-08-1${index}T10:00:00.000Z`,
    expectedComfort: [3, 4, null, 4, null, 3][index],
    comfort,
    outcome: 'repeat',
  }),
);

const emptyOptions = { time: MORNING, records: [step] };
const weekOptions = { time: MORNING, sampleDayCount: 7 };
const longestOptions = {
  time: MORNING,
  profile: { goals: [LONGEST_TEXT.goal, 'Visit my sister', 'Drive to work'] },
  records: [
    longStep,
    createDriveRecord(longStep, { startedAt: '2027-01-06T10:00:00.000Z' }),
    createDriveRecord(longStep, {
      comfort: 1,
      outcome: 'repeat',
      note: LONGEST_TEXT.reflectionNote,
    }),
  ],
};

/** Returns a reachState that opens Progress and presses each named button. */
function reachThroughProgress(...buttonNames) {
  return async ({ page }) => {
    await openProgress(page);
    await pressButtons(page, ...buttonNames);
  };
}

async function openExercises({ page }) {
  await openProgress(page);
  await page.getByRole('radio', { name: 'Exercises' }).click();
}

export const screenStates = [
  { name: 'week', options: weekOptions, reachState: reachThroughProgress() },
  { name: 'empty', options: emptyOptions, reachState: reachThroughProgress() },
  { name: 'longest-and-skipped', options: longestOptions, reachState: reachThroughProgress() },
  {
    name: 'falling-after-months',
    options: { time: MORNING, records: [step, ...fallingDrives] },
    reachState: reachThroughProgress(),
  },
  { name: 'chart-as-text', options: weekOptions, reachState: reachThroughProgress('As text') },
  {
    name: 'earlier-page',
    options: { time: MORNING, sampleDayCount: 25 },
    reachState: reachThroughProgress('Earlier drives'),
  },
  { name: 'exercises', options: weekOptions, reachState: openExercises },
  { name: 'exercises-empty', options: emptyOptions, reachState: openExercises },
  { name: 'situation', options: weekOptions, reachState: reachThroughProgress(/^Bridges/) },
  { name: 'situation-empty', options: emptyOptions, reachState: reachThroughProgress(/^Bridges/) },
  {
    name: 'step',
    options: weekOptions,
    reachState: reachThroughProgress(/^Bridges/, /bridge Completed/),
  },
  {
    name: 'step-empty',
    options: emptyOptions,
    reachState: reachThroughProgress(/^Bridges/, /bridge Planned/),
  },
  {
    name: 'unrecorded-drive',
    options: weekOptions,
    reachState: reachThroughProgress(/I already did this/),
  },
  { name: 'summary', options: weekOptions, reachState: reachThroughProgress('Share summary') },
  {
    name: 'summary-empty-failed',
    options: { ...emptyOptions, configureServices: ({ sharing }) => sharing.setFailing(true) },
    reachState: reachThroughProgress('Share summary', 'Share this summary'),
  },
  {
    name: 'summary-longest',
    options: longestOptions,
    async reachState(device) {
      await reachThroughProgress('Share summary')(device);
      await device.page.getByRole('switch', { name: 'Include my notes' }).click();
    },
  },
  {
    name: 'passenger',
    options: emptyOptions,
    reachState: ({ page }) => openPassengerMessage(page),
  },
  {
    name: 'passenger-longest',
    options: { records: [longStep], profile: { activeStepId: longStep.id } },
    reachState: ({ page }) => openPassengerMessage(page),
  },
];
