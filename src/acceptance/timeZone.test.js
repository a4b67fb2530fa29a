import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes';
import { SAMPLE_REFLECTION, SAMPLE_STEP } from '../../dev/sampleData/sampleRecords';
import { renderOnboardedApp } from '../../dev/testing/renderApp';
import { setAppState } from '../../dev/testing/setAppState';
import { advanceTime, openTab, pressButton } from '../../dev/testing/userActions';

// The locale service reports the new zone while Date keeps that of the process, as on Hermes.

const reflection = {
  ...SAMPLE_REFLECTION,
  data: { ...SAMPLE_REFLECTION.data, startedAt: '2027-01-09T09:00:00.000Z' },
};

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T16:00Z') });
  services = createFakeServices();
  services.locale.setTimeZone('Europe/London');
  await renderOnboardedApp({ services, records: [SAMPLE_STEP, reflection] });
});

async function returnInTimeZone(timeZone) {
  await setAppState('background');
  services.locale.setTimeZone(timeZone);
  await setAppState('active');
}

it('greets by the new time zone on a return to the foreground', async () => {
  await returnInTimeZone('America/New_York');

  expect(screen.getByRole('heading', { name: 'Good morning' })).toBeVisible();
});

it('greets by the new time zone within a minute in the foreground', async () => {
  services.locale.setTimeZone('America/New_York');

  await advanceTime(60_000);

  expect(screen.getByRole('heading', { name: 'Good morning' })).toBeVisible();
});

it('names the day of a drive by the new time zone', async () => {
  await openTab('Practice');
  await pressButton(/Cross short bridge/);
  expect(screen.getByText(/^Today · /)).toBeVisible();

  await returnInTimeZone('Asia/Tokyo');

  expect(screen.getByText(/^Yesterday · /)).toBeVisible();
});
