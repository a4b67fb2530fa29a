export const HOME = '14 Orchard Lane';
const LIBRARY = 'Alderbrook Library';
export const EIGHT_STOPS = [
  'Meadow Market',
  'Riverside Park',
  'Old Mill Museum',
  'Willow Pond Café',
  'Alderbrook Station',
  'Alderbrook Town Hall',
  'Lake Alder Marina',
  'Alderbrook Medical Center',
];

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function openPlanner(page) {
  return page.getByRole('tab', { name: 'Routes' }).click();
}

export async function typePlace(page, buttonName, text) {
  await getButton(page, buttonName).click();
  await page.getByRole('textbox', { name: 'Address or place' }).fill(text);
}

export async function choosePlace(page, buttonName, name) {
  await typePlace(page, buttonName, name);
  await page.getByRole('button', { name }).first().click();
}

export async function fillPlanner(page, { origin = HOME, destination = LIBRARY, stops = [] } = {}) {
  await openPlanner(page);
  await choosePlace(page, /^Start:/, origin);
  await choosePlace(page, /^Destination:/, destination);
  for (const stop of stops) {
    await choosePlace(page, 'Add a stop', stop);
  }
}

/** Resolves to the server's response once the options are on the screen. */
export async function compareRoutes(page) {
  const response = page.waitForResponse('**/routes/search');
  await getButton(page, 'Compare routes').click();
  await getButton(page, 'Open in navigator').waitFor();
  return (await response).json();
}

export async function addNote(page, rowName, text) {
  await getButton(page, rowName).first().click();
  await getButton(page, 'Add note here').click();
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await getButton(page, 'Save note').click();
}

export async function openStep(page, title) {
  await page.getByRole('tab', { name: 'Practice' }).click();
  await page.getByRole('button', { name: title }).first().click();
}
