import { pressButtons } from '../practice/actions';

export function openSettings(page) {
  return page.getByRole('tab', { name: 'Settings' }).click();
}

export async function pickTime(page, label, timeOfDay) {
  await pressButtons(page, new RegExp(`^${label},`));
  await page.getByTestId('time-picker').fill(timeOfDay);
}

export async function fillContact(page, name, number) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Phone number' }).fill(number);
}
