import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes';
import { renderOnboardedApp } from '../../../dev/testing/renderApp';
import { openTab, pressButton, pressControl } from '../../../dev/testing/userActions';

async function renderSettings(options) {
  const { services } = await renderOnboardedApp(options);
  await openTab('Settings');
  return services;
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('applies the theme to the system’s own views', async () => {
  const { display } = await renderSettings();

  await pressControl('radio', 'Dark');

  expect(display.getColorScheme()).toBe('dark');
});

it('reports a setting that could not be saved, and shows its stored value', async () => {
  const { database } = await renderSettings();
  database.setWriteFailing(true);

  await pressControl('radio', 'Km');

  expect(screen.getByText(/^That didn’t save/)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Region' })).toBeChecked();
});

it('shows times on the phone’s 24-hour clock', async () => {
  const services = createFakeServices();
  services.locale.set24HourClock(true);

  await renderSettings({ services, profile: { remindersOn: true, reminderTime: '18:30' } });

  expect(screen.getByText('Tue and Sat at 18:30')).toBeVisible();
});

it('starts motion detection when location is allowed from its row', async () => {
  const services = createFakeServices();
  services.location.setPermissionStatus('denied');
  await renderSettings({ services });

  await pressButton(/^Location/);

  expect(services.location.getWatcherCount()).toBe(1);
});

it.each([
  ['Rate the app', 'The store couldn’t be opened on this phone.'],
  ['Send feedback', 'No mail app opened. You can write to feedback@layby.test.'],
])('says so when "%s" cannot open', async (linkName, expectedMessage) => {
  const { links } = await renderSettings();
  links.setFailing(true);

  await pressControl('link', linkName);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});
