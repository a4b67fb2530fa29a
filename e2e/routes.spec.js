import { createStepRecord } from '../dev/sampleData/practiceRecords';
import { createRouteRecord } from '../dev/sampleData/sampleRoutes';
import { formatWaypoints, getUrlParameters } from '../dev/testing/navigatorLinks';
import { expect, test } from './support/fixtures';
import {
  EIGHT_STOPS,
  HOME,
  addNote,
  choosePlace,
  compareRoutes,
  fillPlanner,
  getButton,
  openPlanner,
  openStep,
} from './support/routeActions';

// The fastest route has a bridge on both legs, and each leg has a way round it.
const BRIDGE_TRIP = {
  origin: 'Riverside Park',
  stops: ['Northfield School'],
  destination: 'Old Mill Museum',
};

async function getLastLink(device) {
  return getUrlParameters((await device.getOpenedUrls()).at(-1));
}

test('compares routes with a stop and hands one to the navigator', async ({ openDevice }) => {
  const { page, ...device } = await openDevice();
  await fillPlanner(page, { stops: ['Riverside Park'] });

  const { stops } = await compareRoutes(page);

  expect(await page.getByRole('radio').count()).toBeGreaterThan(1);
  await expect(page.getByRole('radio', { checked: true })).toContainText(/bridge/i);
  await getButton(page, 'Open in navigator').click();
  expect((await getLastLink(device)).waypoints).toBe(formatWaypoints(...stops));
});

test('holds a bridge-free route with via points in order with the stop', async ({ openDevice }) => {
  const { page, ...device } = await openDevice();
  await fillPlanner(page, BRIDGE_TRIP);
  await page.getByRole('checkbox', { name: 'Bridges' }).click();
  const {
    stops,
    routes: [route],
  } = await compareRoutes(page);
  await expect(page.getByRole('radio', { checked: true })).not.toContainText(/bridge/i);

  await getButton(page, 'Open in navigator').click();
  await getButton(page, 'Keep to this route').click();

  const stopOffsetM = route.features.find(({ type }) => type === 'stop').offsetM;
  const before = route.viaPoints.filter(({ offsetM }) => offsetM < stopOffsetM);
  const after = route.viaPoints.filter(({ offsetM }) => offsetM > stopOffsetM);
  expect(Math.min(before.length, after.length)).toBeGreaterThan(0);
  expect((await getLastLink(device)).waypoints).toBe(
    formatWaypoints(...before, ...stops, ...after),
  );
});

test('plans a route with eight stops, and no more', async ({ openDevice }) => {
  const { page, ...device } = await openDevice();
  await fillPlanner(page, { stops: EIGHT_STOPS });
  await expect(page.getByText('A route can have up to 8 stops.')).toBeVisible();
  await expect(getButton(page, 'Add a stop')).toBeHidden();

  const { stops } = await compareRoutes(page);
  await getButton(page, 'Open in navigator').click();

  expect(stops.map(({ label }) => label.split(',')[0])).toEqual(EIGHT_STOPS);
  expect((await getLastLink(device)).waypoints).toBe(formatWaypoints(...stops));
});

test('says how long a bridge is when it cannot be avoided', async ({ openDevice }) => {
  const { page } = await openDevice();
  await fillPlanner(page);
  await page.getByRole('checkbox', { name: 'Bridges' }).click();

  await compareRoutes(page);

  await expect(page.getByRole('radio', { checked: true })).toContainText(
    /Couldn’t be avoided.*Bridge · 850\sft/,
  );
});

test('opens a saved route with its notes offline after a restart', async ({ openDevice }) => {
  const { page, ...device } = await openDevice();
  await fillPlanner(page);
  await compareRoutes(page);
  await getButton(page, 'Preview').click();
  await addNote(page, /^\d+\smin.*bridge/i, 'Stay in the right lane');
  await page.getByTestId('map').last().click({ delay: 700 });
  await page.getByRole('textbox', { name: 'Note' }).fill('Pressed on the map');
  await getButton(page, 'Save note').click();
  await expect(getButton(page, /Your note/)).toHaveCount(2);

  await device.restartApp();
  await device.setOnline(false);
  await openPlanner(page);
  await getButton(page, /^To Alderbrook Library/).click();

  await expect(page.getByText('Stay in the right lane')).toBeVisible();
  await expect(page.getByText('Pressed on the map')).toBeVisible();
  await expect(page.getByTestId('plain-map').locator('polyline').first()).toBeVisible();
});

test('adds a note by a long press without a Google Maps key', async ({ openDevice }) => {
  const { page } = await openDevice({
    records: [createRouteRecord()],
    configureServices({ config }) {
      config.hasMapsKey = false;
    },
  });
  await openPlanner(page);
  await getButton(page, /^To my sister’s/).click();

  await page.getByTestId('plain-map').click({ delay: 900 });
  await page.getByRole('textbox', { name: 'Note' }).fill('Halfway');
  await getButton(page, 'Save note').click();

  await expect(getButton(page, /Halfway/)).toContainText(/^10\smin/);
});

test('goes from a bridge step through a practice loop to a reflection', async ({ openDevice }) => {
  const step = createStepRecord();
  const { page, ...device } = await openDevice({ records: [step], time: '2027-01-09T09:00' });
  await openStep(page, step.data.title);
  await getButton(page, /^Find a practice route/).click();
  await choosePlace(page, 'Choose a start', HOME);
  await expect(page.getByRole('radio', { name: /bridge/i, checked: true })).toBeVisible();
  await getButton(page, 'Use for this step').click();

  await getButton(page, 'Start step').click();
  await expect(getButton(page, /bridge loop/)).toBeVisible();
  await getButton(page, 'Start with the navigator').click();
  await expect(page.getByText('Breathe out slowly; you can pull over when safe.')).toBeVisible();
  const link = await getLastLink(device);
  expect(link).toMatchObject({ destination: link.origin, waypoints: expect.any(String) });

  await device.setSpeedKph(30);
  await page.clock.runFor(7000);
  await device.setSpeedKph(0);
  await page.clock.runFor(12_000);
  await page.getByRole('button', { name: 'I’m parked' }).click({ delay: 2500 });
  await page.getByRole('radio', { name: '4, Steady' }).click();
  await getButton(page, 'Mark complete').click();

  await page.getByRole('tab', { name: 'Practice' }).click();
  await expect(page.getByText('One step completed').last()).toBeVisible();
});
