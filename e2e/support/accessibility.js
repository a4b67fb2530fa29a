import { AxeBuilder } from '@axe-core/playwright';

const MIN_TOUCH_TARGET = 48;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'menuitem',
  'option',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
];

/** Returns one line for each element with a serious or critical axe violation. */
export async function findAxeViolations(page) {
  // The app has no frames, and legacy mode saves opening a second page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Returns the focusable elements that do not have the role of a control. */
export function findControlsWithoutRole(page) {
  const controlSelector = CONTROL_ROLES.map(role => `[role="${role}"]`).join();
  return page
    .locator(`div[tabindex="0"]:not(${controlSelector}):not([aria-hidden="true"] *)`)
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements
        // A scroll view is focusable without being a control.
        .filter(element => !/auto|scroll/.test(getComputedStyle(element).overflow))
        .map(element => element.ariaLabel || element.textContent || element.outerHTML),
    );
}

export function findControlsWithoutName(page) {
  return locateControls(page, { name: /^$/ }).evaluateAll(elements =>
    elements.map(element => element.outerHTML),
  );
}

export async function findSmallControls(page) {
  const controls = await locateControls(page).evaluateAll(elements =>
    elements.map(element => ({
      name: element.ariaLabel ?? element.textContent,
      width: element.offsetWidth,
      height: element.offsetHeight,
    })),
  );
  return controls.filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_TARGET);
}

function locateControls(page, options) {
  return CONTROL_ROLES.map(role => page.getByRole(role, options)).reduce((a, b) => a.or(b));
}
