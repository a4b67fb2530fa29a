import { rmSync } from 'node:fs';
import path from 'node:path';
import { test } from './support/fixtures';
import { loadScreenStates, waitForStableLayout } from './support/screenStates';

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');
const MAX_HEIGHT = 4000;
const MIN_HEIGHT_INCREMENT = 120;
const LAYOUTS = [
  { name: '390', width: 390, height: 844, fontScale: 1 },
  { name: '320', width: 320, height: 568, fontScale: 1 },
  { name: 'text200', width: 390, height: 844, fontScale: 2 },
];

for (const state of loadScreenStates()) {
  test(state.id, async ({ openDevice }) => {
    const directory = path.join(OUTPUT_DIRECTORY, state.id);
    rmSync(directory, { recursive: true, force: true });

    // Each layout starts afresh, because a change of text size can remount the state's views.
    for (const { name, width, height, fontScale } of LAYOUTS) {
      const device = await openDevice(state.options);
      const { page } = device;
      await page.setViewportSize({ width, height });
      await device.setFontScale(fontScale);
      await state.reachState(device);
      await captureThemes(page, path.join(directory, name));

      if ((await page.evaluate(measureOverflowHeight)) > 0) {
        await expandViewport(page);
        await captureThemes(page, path.join(directory, `${name}-full`));
      }
      await page.close();
    }
  });
}

async function captureThemes(page, pathPrefix) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
    await page.screenshot({ path: `${pathPrefix}-${colorScheme}.png` });
  }
}

/** Makes the viewport tall enough for all content, in steps because some views grow with it. */
async function expandViewport(page) {
  const { width, height } = page.viewportSize();
  const overflowHeight = await page.evaluate(measureOverflowHeight);
  if (overflowHeight > 0 && height < MAX_HEIGHT) {
    const increment = Math.max(overflowHeight, MIN_HEIGHT_INCREMENT);
    await page.setViewportSize({ width, height: Math.min(height + increment, MAX_HEIGHT) });
    await waitForStableLayout(page);
    await expandViewport(page);
  }
}

/** Runs in the page. Returns the greatest height that a foreground scroll view has out of sight. */
function measureOverflowHeight() {
  const overflowHeights = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
    .filter(element => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflowHeights);
}
