import { readdirSync } from 'node:fs';
import path from 'node:path';

const SCREENS_DIRECTORY = path.join(__dirname, '../screens');

/**
 * Each file in e2e/screens exports `screenStates`, an array of these.
 *
 * @typedef {object} ScreenState
 * @property {string} name Kebab case, unique within its file.
 * @property {import('./device').DeviceOptions} [options]
 * @property {(device: object) => Promise<void>} reachState Resolves once the state is visible.
 */

/** Returns every ScreenState, with an `id` of the form "area/name". */
export function loadScreenStates() {
  return readdirSync(SCREENS_DIRECTORY).flatMap(fileName => {
    const area = path.basename(fileName, '.js');
    const { screenStates } = require(path.join(SCREENS_DIRECTORY, fileName));
    return screenStates.map(state => ({ ...state, id: `${area}/${state.name}` }));
  });
}

/**
 * Waits for the fonts, then until the document stops changing. A screen that animates
 * continuously is taken as it is after `timeoutMs`.
 */
export function waitForStableLayout(page) {
  return page.evaluate(
    async ({ intervalMs, timeoutMs }) => {
      await document.fonts.ready;
      let previousHtml;
      for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += intervalMs) {
        await new Promise(resolve => requestAnimationFrame(resolve));
        const isAnimating = document
          .getAnimations()
          .some(({ playState }) => playState === 'running');
        if (!isAnimating && document.body.innerHTML === previousHtml) {
          return;
        }
        previousHtml = document.body.innerHTML;
        await new Promise(resolve => setTimeout(resolve, intervalMs));
      }
    },
    { intervalMs: 100, timeoutMs: 1000 },
  );
}
