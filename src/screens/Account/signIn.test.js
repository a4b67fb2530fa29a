import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { createFakeServer } from '../../../dev/fakeServer/createFakeServer';
import { createSampleHistory } from '../../../dev/sampleData/createSampleHistory';
import { SAMPLE_ROUTE } from '../../../dev/sampleData/sampleRecords';
import {
  enterCode,
  openLinkScreen,
  openRestoreScreen,
  requestCode,
  signIn,
} from '../../../dev/testing/accountActions';
import { createSyncedDevice, EMAIL } from '../../../dev/testing/headlessDevice';
import { renderApp, renderOnboardedApp } from '../../../dev/testing/renderApp';
import { advanceTime, pressButton, pressControl } from '../../../dev/testing/userActions';
import { updateProfile } from '../../store/records';
import { registerRouteKey } from '../../store/routeSync';
import { selectProfile } from '../../store/selectors';
import { generateRouteKey } from '../../sync/routeKey';

let server;
let services;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeServer({ pageSize: 10 });
  services = createFakeServices({ server });
});

describe('linking from Settings', () => {
  beforeEach(async () => {
    await renderOnboardedApp({ services, profile: { goals: ['School run', 'The coast'] } });
    await openLinkScreen();
  });

  it('gives a hint for an incomplete address', async () => {
    await requestCode('sam@example');

    expect(screen.getByText(/Enter an address like/)).toBeOnTheScreen();
  });

  it('says that a connection is needed', async () => {
    services.network.setOnline(false);

    await requestCode();

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });

  it('links with a pasted sentence', async () => {
    await requestCode(' Sam@Example.com ');

    await enterCode(`Your code is ${server.getSignInCode(EMAIL)}.`);

    expect(await screen.findByText(/This phone is up to date/)).toBeOnTheScreen();
  });

  it('explains and clears a wrong code', async () => {
    await requestCode();

    await enterCode(server.getSignInCode(EMAIL) === '000000' ? '111111' : '000000');

    expect(screen.getByText(/That code doesn’t match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  it('links with a new code after a minute', async () => {
    await requestCode();
    expect(screen.queryByText('Send a new code')).toBeNull();
    await advanceTime(61_000);

    await pressButton('Send a new code');
    await enterCode(server.getSignInCode(EMAIL));

    expect(await screen.findByText(/This phone is up to date/)).toBeOnTheScreen();
  });

  it('syncs the goals that the user picks from more than three', async () => {
    const tablet = await createSyncedDevice(server, createSampleHistory({ dayCount: 0 }));
    await signIn(server);

    await pressButton('Choose your goals');
    await pressControl('checkbox', /Drive to work/);
    await pressControl('checkbox', 'The coast');
    await pressButton('Keep these goals');
    await advanceTime(1000);
    await tablet.runSync();

    expect(tablet.select(selectProfile).goals).toEqual(['Visit Dad across the river', 'The coast']);
  });
});

describe('restoring from the welcome screen', () => {
  beforeEach(async () => {
    const oldPhone = await createSyncedDevice(server, createSampleHistory({ dayCount: 7 }));
    await oldPhone.dispatch(updateProfile({ remindersOn: true }));
    await oldPhone.runSync();
    await renderApp({ services });
    await openRestoreScreen();
  });

  it('ends on Home', async () => {
    await signIn(server);

    await pressButton('Continue');
    await pressButton('Not now');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('continues with onboarding when the account has no profile', async () => {
    await signIn(server, 'new@example.com');

    await pressButton('Continue');

    expect(screen.getByRole('checkbox', { name: 'Bridges' })).toBeOnTheScreen();
  });

  it('schedules the restored reminders once they are allowed', async () => {
    await signIn(server);

    await pressButton(/Allow reminders/);
    await advanceTime(1000);

    expect(services.notifications.getScheduledNotifications()).not.toHaveLength(0);
  });

  describe('on a slow connection', () => {
    beforeEach(async () => {
      await requestCode();
      server.setFault({ delayMs: 900 });
      await enterCode(server.getSignInCode(EMAIL));
      await advanceTime(1000);
    });

    it('shows its progress', () => {
      expect(screen.getByText('10 of 27 items')).toBeOnTheScreen();
    });

    it('resumes after an interruption', async () => {
      server.setFault({ mode: 'unreachable' });
      await advanceTime(1000);
      server.setFault({});

      await pressButton('Try again');

      expect(await screen.findByText(/This phone is up to date/)).toBeOnTheScreen();
    });
  });
});

it('restores routes with a key that the keychain kept through a reinstall', async () => {
  const oldInstall = await createSyncedDevice(server, [SAMPLE_ROUTE]);
  await oldInstall.dispatch(registerRouteKey(generateRouteKey()));
  await oldInstall.runSync();
  await renderApp({ services: { ...services, keychain: oldInstall.services.keychain } });
  await openRestoreScreen();
  await signIn(server);

  await pressButton(/Unlock saved routes/);
  await advanceTime(1000);

  expect(screen.getByText('saved route')).toBeOnTheScreen();
});
