import { openLadder, pressButtons } from '../practice/actions';

export async function openProgress(page) {
  await openLadder(page);
  await page.getByRole('radio', { name: 'Progress' }).click();
}

/** Needs a current step. */
export function openPassengerMessage(page) {
  return pressButtons(page, /Next drive/, /Tell a passenger/);
}
