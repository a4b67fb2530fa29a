import { renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createFakeServices } from '../fakes';
import { loadSqlite } from '../fakes/database';

/** Renders the whole app. `restartApp` mounts it again on the same services. */
export async function renderApp({ services = createFakeServices() } = {}) {
  // WebAssembly compiles in real time, which findBy queries do not wait for under fake timers.
  await loadSqlite();
  await renderAsync(<App services={services} />);

  async function restartApp() {
    await screen.unmountAsync();
    await renderAsync(<App services={services} />);
  }

  return { services, restartApp };
}
