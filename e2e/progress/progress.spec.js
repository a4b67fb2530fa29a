import { createDriveRecord, createStepRecord } from '../../dev/sampleData/practiceRecords';
import { locateButton, MORNING, pressButtons, saveReflection } from '../practice/actions';
import { expect, test } from '../support/fixtures';
import { openProgress } from './actions';

const bridgeStep = createStepRecord();
const nightStep = createStepRecord({ title: 'My street at dusk', situation: 'night', level: 1 });

function createDrive(step, dayOfMonth, fields) {
  return createDriveRecord(step, { startedAt: `2027-01-0${dayOfMonth}T12:00:00.000Z`, ...fields });
}

const records = [
  bridgeStep,
  nightStep,
  createDrive(bridgeStep, 2, { expectedComfort: 1, comfort: 2, outcome: 'repeat', note: 'Windy.' }),
  createDrive(nightStep, 3, { expectedComfort: 2, comfort: 3, outcome: 'repeat', note: 'Dim.' }),
  createDrive(bridgeStep, 4, {
    expectedComfort: 2,
    comfort: 4,
    outcome: 'complete',
    note: 'Calm.',
  }),
  createDrive(nightStep, 5),
];

async function openHistory(openDevice, options) {
  const { page } = await openDevice({ time: MORNING, records, ...options });
  await openProgress(page);
  return page;
}

function locateChart(page, ratings) {
  return page.getByRole('img', { name: new RegExp(`oldest first: ${ratings}$`) });
}

test('Progress shows the completed steps, the goals and the chart', async ({ openDevice }) => {
  const page = await openHistory(openDevice, { profile: { goals: ['See Dad', 'Drive to work'] } });

  await expect(page.getByText('One step completed')).toBeVisible();
  await expect(locateButton(page, 'Your goals See Dad Drive to work')).toBeVisible();
  await expect(locateChart(page, '2, 3, 4')).toBeVisible();
  await expect(page.getByText('Drives often feel better than you expect.')).toBeVisible();
});

test('the chart has a text equivalent', async ({ openDevice }) => {
  const page = await openHistory(openDevice);

  await pressButtons(page, 'As text');

  await expect(page.getByRole('listitem')).toContainText([
    'Expected 1 (Very tense), felt 2 (Tense)',
    'Expected 2 (Tense), felt 3 (Okay)',
    'Expected 2 (Tense), felt 4 (Steady)',
  ]);
});

test('a situation and its step each have a view of their own', async ({ openDevice }) => {
  const page = await openHistory(openDevice);

  await pressButtons(page, /^Bridges 1 step completed/);
  await expect(locateChart(page, '2, 4')).toBeVisible();
  await expect(locateButton(page, /Dim\./)).toBeHidden();

  await pressButtons(page, /Cross short bridge Completed/);
  await expect(page.getByRole('heading', { name: 'How it has felt' })).toBeVisible();
  await expect(locateButton(page, /Windy\./)).toBeVisible();
});

test('an edited reflection changes the chart', async ({ openDevice }) => {
  const page = await openHistory(openDevice);

  await pressButtons(page, /Windy\./);
  await saveReflection(page, '5, At ease', 'Save');

  await expect(locateChart(page, '5, 3, 4')).toBeVisible();
});

test('a deleted reflection leaves the history and the count', async ({ openDevice }) => {
  const page = await openHistory(openDevice);

  await pressButtons(page, /Calm\./, 'Delete reflection');
  await locateButton(page.getByRole('dialog'), 'Delete reflection').click();

  await expect(page.getByRole('img', { name: '0 of 2 completed' })).toBeVisible();
  await expect(locateButton(page, /Calm\./)).toBeHidden();
});

test('a skipped reflection can be added later', async ({ openDevice }) => {
  const page = await openHistory(openDevice);

  await pressButtons(page, /Add how it felt/);
  await saveReflection(page, '5, At ease', 'Mark complete');

  await expect(locateChart(page, '2, 3, 4, 5')).toBeVisible();
});

test('"I already did this" records a drive made without the app', async ({ openDevice }) => {
  const page = await openHistory(openDevice);

  await pressButtons(page, /I already did this/, /My street at dusk Planned/);
  await saveReflection(page, '4, Steady', 'Mark complete');
  await openProgress(page);

  await expect(locateButton(page, /My street at dusk Today · Steady/)).toBeVisible();
});

test('an exercise appears in the history', async ({ openDevice }) => {
  const page = await openHistory(openDevice, { records: [], sampleDayCount: 1 });

  await page.getByRole('radio', { name: 'Exercises' }).click();

  await expect(page.getByText(/^Yesterday · \d+:\d\d\sAM/)).toBeVisible();
});

test('five years of drives are drawn only near the viewport', async ({ openDevice }) => {
  const page = await openHistory(openDevice, { records: [], sampleDayCount: 5 * 365 });
  const rows = page.getByText(/ · (Very tense|Tense|Okay|Steady|At ease)$/);
  const decemberRows = page.getByText(/^Dec 1, 2026 · /);

  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    expect(await decemberRows.count()).toBe(1);
  }).toPass();

  expect(await rows.count()).toBeLessThan(150);
});
