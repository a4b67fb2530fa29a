import {
  findAxeViolations,
  findControlsWithoutName,
  findControlsWithoutRole,
  findSmallControls,
} from './accessibility';
import { expect, test } from './fixtures';

test('finds a focusable element without a role', async ({ page }) => {
  await page.setContent('<div tabindex="0">Save</div><div tabindex="0" role="tab">Home</div>');

  expect(await findControlsWithoutRole(page)).toEqual(['Save']);
});

test('finds a control without a name', async ({ page }) => {
  await page.setContent('<input><button>Save</button>');

  expect(await findControlsWithoutName(page)).toEqual(['<input>']);
});

test('finds a control that is under 48 points high', async ({ page }) => {
  await page.setContent(`
    <button style="width: 48px; height: 47px">Small</button>
    <button style="width: 48px; height: 48px">Large</button>`);

  expect(await findSmallControls(page)).toEqual([{ name: 'Small', width: 48, height: 47 }]);
});

test('finds text with low contrast', async ({ page }) => {
  await page.setContent('<p style="color: #ccc">Hard to read</p>');

  expect(await findAxeViolations(page)).toContainEqual(expect.stringContaining('color-contrast'));
});
