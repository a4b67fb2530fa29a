import {
  PRIVATE_TEXT_PATTERN,
  SAMPLE_RECORDS,
  SAMPLE_REFLECTION,
  SAMPLE_STEP,
} from '../../dev/sampleData/sampleRecords';
import { MORNING, pressButtons } from '../practice/actions';
import { expect, test } from '../support/fixtures';
import { openPassengerMessage, openProgress } from './actions';

const { note } = SAMPLE_REFLECTION.data;

async function shareText({ page, evaluateServices }, buttonName) {
  await pressButtons(page, buttonName);
  return evaluateServices(({ sharing }) => sharing.sharedTexts.at(-1));
}

async function openSummary(openDevice) {
  const device = await openDevice({ time: MORNING, records: SAMPLE_RECORDS });
  await openProgress(device.page);
  await pressButtons(device.page, 'Share summary');
  return device;
}

test('the summary is previewed, then shared without notes', async ({ openDevice }) => {
  const device = await openSummary(openDevice);
  await expect(device.page.getByText('Felt 4 (Steady)')).toBeVisible();

  const text = await shareText(device, 'Share this summary');

  expect(text).toContain('Cross short bridge (Bridges, level 2)\nFelt 4 (Steady)');
  expect(text).not.toContain(note);
});

test('a summary with notes has no route or contact', async ({ openDevice }) => {
  const device = await openSummary(openDevice);

  await device.page.getByRole('switch', { name: 'Include my notes' }).click();
  const text = await shareText(device, 'Share this summary');

  expect(text).toContain(note);
  expect(text).not.toMatch(PRIVATE_TEXT_PATTERN);
  expect(text).not.toContain('Maya');
});

test('the passenger message says the step and what helps', async ({ openDevice }) => {
  const device = await openDevice({ records: [SAMPLE_STEP] });
  await openPassengerMessage(device.page);

  await device.page.getByRole('checkbox', { name: 'Quiet' }).click();
  const text = await shareText(device, 'Share this message');

  expect(text).toContain('Today’s step: Cross short bridge');
  expect(text).toContain('Quiet helps me concentrate.');
});
