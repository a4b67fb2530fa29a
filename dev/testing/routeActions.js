import { createFakeServices } from '../fakes';
import { createFakeServer } from '../fakeServer/createFakeServer';
import { getUrlParameters } from './navigatorLinks';
import { renderOnboardedApp } from './renderApp';
import { advanceTime, openTab, pressButton, typeText } from './userActions';

const SUGGESTION_DELAY_MS = 300;

/** Renders the app on the Routes tab, with the fixed-route server unless `services` is given. */
export async function renderPlanner(options) {
  const services = createFakeServices({ server: createFakeServer() });
  const app = await renderOnboardedApp({ services, ...options });
  await openTab('Routes');
  return app;
}

export async function typePlace(buttonName, text) {
  await pressButton(buttonName);
  await typeText('Address or place', text);
  await advanceTime(SUGGESTION_DELAY_MS);
}

export async function choosePlace(buttonName, label) {
  await typePlace(buttonName, label);
  await pressButton(label);
}

export async function fillPlanner() {
  await choosePlace(/^Start:/, '14 Orchard Lane');
  await choosePlace(/^Destination:/, 'Alderbrook Library');
}

export async function compareRoutes() {
  await pressButton('Compare routes');
  await advanceTime(0);
}

export function listRequestBodies(services, path) {
  return services.network.requests.filter(request => request.path === path).map(({ body }) => body);
}

export function getLastUrlParameters(services) {
  return getUrlParameters(services.links.openedUrls.at(-1));
}
