import { expect, test } from './support/fixtures';

const locatePhone = page => page.getByTitle('Layby').contentFrame();
const locateHomeTab = page => locatePhone(page).getByRole('tab', { name: 'Home' });
const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test.beforeEach(async ({ page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto('/');
  await locatePhone(page).getByRole('checkbox', { name: 'I understand' }).waitFor();
  await clickButton(page, 'Add one week');
  await locateHomeTab(page).waitFor();
});

test('keeps the database across a reload', async ({ page }) => {
  await page.reload();

  await expect(locateHomeTab(page)).toBeVisible();
});

test('returns to onboarding after "Erase phone"', async ({ page }) => {
  await clickButton(page, 'Erase phone');

  await expect(locatePhone(page).getByRole('checkbox', { name: 'I understand' })).toBeVisible();
});

test('locks the app when the panel sets a driving speed', async ({ page }) => {
  await clickButton(page, '50 km/h');

  await expect(locateHomeTab(page)).toBeHidden();
});
