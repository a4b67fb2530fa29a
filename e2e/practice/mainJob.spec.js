import { expect, test } from '../support/fixtures';
import {
  locateButton,
  MORNING,
  MOVING_REMINDER,
  openLadder,
  parkCar,
  pressButtons,
  simulateSpeed,
} from './actions';

test('a new user prepares, practises a step and reflects', async ({ openDevice }) => {
  const device = await openDevice({ isOnboarded: false, time: MORNING });
  const { page } = device;

  await test.step('onboarding', async () => {
    await page.getByRole('checkbox', { name: 'I understand' }).click();
    await pressButtons(page, 'Continue');
    await page.getByRole('checkbox', { name: 'Bridges' }).click();
    await pressButtons(page, 'Continue');
    await page.getByRole('textbox', { name: 'Goal 1' }).fill('Visit my sister');
    await pressButtons(page, 'Continue', 'Allow location');
    await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible();
  });

  await test.step('reset', async () => {
    await pressButtons(page, '30-second reset');
    await page.clock.fastForward(30_000);
    await expect(page.getByRole('timer')).toHaveText('0:00');
    await pressButtons(page, 'Done');
  });

  await test.step('first step', async () => {
    await pressButtons(page, 'Choose a first step', 'Add: Drive around my block', 'Start step');
    await page.getByRole('radio', { name: '2, Tense' }).click();
  });

  await test.step('drive', async () => {
    await pressButtons(page, 'I’m ready');
    await simulateSpeed(device, 30, 6);
    await expect(page.getByText(MOVING_REMINDER)).toBeVisible();
    await expect(page.getByRole('button')).toHaveCount(0);
    await parkCar(device);
  });

  await test.step('reflection', async () => {
    await page.getByRole('radio', { name: '4, Steady' }).click();
    await expect(page.getByText('You expected a 2. It turned out a 4.')).toBeVisible();
    await pressButtons(page, 'Mark complete');
    await expect(page.getByRole('heading', { name: 'Step completed' })).toBeVisible();
  });

  await device.restartApp();
  await openLadder(page);
  await expect(page.getByText('1/1')).toBeVisible();
  await expect(locateButton(page, /Drive around my block, level 1, Completed/)).toBeVisible();
});
