import { renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { PROFILE_ID } from '../../src/data/recordTypes';
import { createFakeServices } from '../fakes';
import { loadSqlite } from '../fakes/database';
import { seedDatabase } from '../sampleData/seedDatabase';
import { advanceTime } from './userActions';

const DEFAULT_PROFILE = { situations: ['bridges'], goals: ['Visit my sister'] };

/** Renders the whole app under Jest's fake timers. `restartApp` mounts it again on the same services. */
export async function renderApp({ services = createFakeServices() } = {}) {
  async function mountApp() {
    await renderAsync(<App services={services} />);
    await advanceTime(0);
  }

  async function restartApp() {
    await screen.unmountAsync();
    await mountApp();
  }

  // WebAssembly compiles in real time, which findBy queries do not wait for under fake timers.
  await loadSqlite();
  await mountApp();
  return { services, restartApp };
}

/** Renders the app on Home, with `profile` fields, `records` and `deviceState` already stored. */
export async function renderOnboardedApp({
  services = createFakeServices(),
  profile,
  records = [],
  deviceState,
} = {}) {
  const profileRecord = {
    type: 'profile',
    id: PROFILE_ID,
    data: { ...DEFAULT_PROFILE, ...profile },
  };
  await seedDatabase(services, { records: [profileRecord], deviceState: { isOnboarded: true } });
  await seedDatabase(services, { records, deviceState });
  return renderApp({ services });
}
