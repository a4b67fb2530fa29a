import { createDriveRecord, createStepRecord } from '../../dev/sampleData/practiceRecords';
import { expect, test } from '../support/fixtures';
import { locateButton, openLadder, pressButtons, saveReflection } from './actions';

const step = createStepRecord();

async function openUnrecordedReflection(page) {
  await pressButtons(page, /Next drive/, /I already did this/);
}

test('the next attempt shows what was written last time', async ({ openDevice }) => {
  const { page } = await openDevice({ records: [step] });
  await openUnrecordedReflection(page);
  await page.getByRole('textbox').fill('Go before nine.');
  await saveReflection(page, '3, Okay', 'Repeat step');

  await pressButtons(page, 'Start step');

  await expect(page.getByText('Last time you wrote')).toBeVisible();
  await expect(page.getByText('Go before nine.')).toBeVisible();
});

test('a hard drive leads to a smaller version of the step', async ({ openDevice }) => {
  const { page } = await openDevice({ records: [step] });
  await openUnrecordedReflection(page);
  await saveReflection(page, '1, Very tense', 'Repeat step');

  await pressButtons(page, 'Try a smaller version', /Shorter/, 'Make this my current step');

  await expect(page.getByRole('heading', { name: 'Shorter: Cross short bridge' })).toBeVisible();
  await expect(page.getByText('Current step · Level 1')).toBeVisible();
});

test('a completion is recognised beside the first attempt', async ({ openDevice }) => {
  const firstAttempt = createDriveRecord(step, {
    startedAt: '2020-01-05T10:00:00.000Z',
    comfort: 2,
    outcome: 'repeat',
  });
  const { page } = await openDevice({ records: [step, firstAttempt] });
  await openLadder(page);
  await pressButtons(page, /^Cross short bridge/, /I already did this/);

  await saveReflection(page, '4, Steady', 'Mark complete');

  await expect(page.getByText('The first time felt like a 2. This time was a 4.')).toBeVisible();
});

test('the library adds a step of any situation and level', async ({ openDevice }) => {
  const { page } = await openDevice();
  await openLadder(page);
  await pressButtons(page, 'Browse all');

  await page.getByRole('radio', { name: 'Parking' }).click();
  await pressButtons(page, 'Add: Parallel park between two cars', 'Back');

  await expect(locateButton(page, /^Parallel park between two cars, level 8/)).toBeVisible();
});

test('the tip on Home opens all tips by situation', async ({ openDevice }) => {
  const { page } = await openDevice();
  await pressButtons(page, /Bridge tip/);

  await page.getByRole('radio', { name: 'Rain' }).click();

  await expect(page.getByText('Wipers on, headlights on.')).toBeVisible();
});

test('"If panic comes" gives its guidance and opens the reset', async ({ openDevice }) => {
  const { page } = await openDevice();

  await pressButtons(page, /If panic comes/);
  await expect(page.getByText('Hold your lane')).toBeVisible();
  await expect(page.getByText('call emergency services')).toBeVisible();

  await pressButtons(page, 'Take 30 seconds');
  await expect(page.getByRole('heading', { name: '30-second reset' })).toBeVisible();
});

test('with reduced motion the orb fades instead of scaling', async ({ openDevice }) => {
  const { page, restartApp } = await openDevice();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await restartApp();

  await pressButtons(page, '2-minute prep');

  const orb = page.getByTestId('breathing-orb');
  await expect(orb).toHaveCSS('opacity', /^0\.[5-9]/);
  await expect(orb).toHaveCSS('transform', 'none');
});
