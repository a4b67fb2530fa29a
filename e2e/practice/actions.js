export const MOVING_REMINDER = 'Breathe out slowly; you can pull over when safe.';
export const MORNING = '2027-01-09T09:00';

const FULL_HOLD_MS = 2400;

export function locateButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Presses each named button in turn. */
export async function pressButtons(page, ...names) {
  for (const name of names) {
    await locateButton(page, name).click();
  }
}

export async function openLadder(page) {
  await page.getByRole('tab', { name: 'Practice' }).click();
}

/** Needs a device that was opened with `time`. */
export async function simulateSpeed({ page, setSpeedKph }, speedKph, durationS) {
  await setSpeedKph(speedKph);
  await page.clock.runFor(durationS * 1000);
}

export async function parkCar(device) {
  await simulateSpeed(device, 0, 12);
  await locateButton(device.page, 'I’m parked').click({ delay: FULL_HOLD_MS });
}

export async function saveReflection(page, comfortName, outcomeName) {
  await page.getByRole('radio', { name: comfortName, exact: true }).click();
  await pressButtons(page, outcomeName);
}
