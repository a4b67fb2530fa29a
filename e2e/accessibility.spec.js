import {
  findAxeViolations,
  findControlsWithoutName,
  findControlsWithoutRole,
  findSmallControls,
} from './support/accessibility';
import { expect, test } from './support/fixtures';
import { loadScreenStates, waitForStableLayout } from './support/screenStates';

for (const state of loadScreenStates()) {
  test(`${state.id} is accessible`, async ({ openDevice }) => {
    const device = await openDevice(state.options);
    const { page } = device;
    await state.reachState(device);
    await waitForStableLayout(page);

    expect.soft(await findControlsWithoutRole(page), 'controls without a role').toEqual([]);
    expect.soft(await findControlsWithoutName(page), 'controls without a name').toEqual([]);
    expect.soft(await findSmallControls(page), 'controls under 48 points').toEqual([]);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      expect.soft(await findAxeViolations(page), `axe violations, ${colorScheme}`).toEqual([]);
    }
  });
}
