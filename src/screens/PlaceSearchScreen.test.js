import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes';
import { FIXED_PLACES } from '../../dev/fakeServer/fixedRoutes';
import { createRouteRecord } from '../../dev/sampleData/sampleRoutes';
import {
  choosePlace,
  listRequestBodies,
  renderPlanner,
  typePlace,
} from '../../dev/testing/routeActions';
import { advanceTime, pressButton, typeText } from '../../dev/testing/userActions';

jest.useFakeTimers();

const listSearches = services => listRequestBodies(services, '/places/search');

it('suggests places for the start of an address', async () => {
  await renderPlanner();

  await typePlace(/^Start:/, 'orch');

  expect(screen.getAllByRole('button', { name: /Orchard Lane/ })).toHaveLength(2);
});

it('sends nothing for the keystrokes inside a burst', async () => {
  const { services } = await renderPlanner();
  await typePlace(/^Start:/, 'or');

  await typeText('Address or place', 'orc');
  await typeText('Address or place', 'orch');
  await advanceTime(1000);

  expect(listSearches(services).map(({ query }) => query)).toEqual(['or', 'orch']);
});

it('never replaces newer suggestions with slow earlier ones', async () => {
  const { services } = await renderPlanner();
  services.network.setDelayMs(5000);
  await typePlace(/^Start:/, 'orchard');
  services.network.setDelayMs(0);
  await typeText('Address or place', 'bakery');
  await screen.findByText('Corner Bakery');

  await advanceTime(6000);

  expect(screen.queryByText('14 Orchard Lane')).toBeNull();
});

it('prefers destinations near the start', async () => {
  const { lat, lng } = FIXED_PLACES.home;
  const { services } = await renderPlanner();
  await choosePlace(/^Start:/, '14 Orchard Lane');

  await typePlace(/^Destination:/, 'park');

  expect(listSearches(services).at(-1)).toEqual({ query: 'park', biasLocation: { lat, lng } });
});

it.each([
  ['street', 'Street only'],
  ['fuzzy', 'Similar spelling'],
])('marks a %s match', async (matchPrecision, expectedLabel) => {
  const places = [{ ...FIXED_PLACES.home, matchPrecision }];
  const server = { handleRequest: async () => Response.json({ places }) };
  await renderPlanner({ services: createFakeServices({ server }) });

  await typePlace(/^Start:/, '999 Orchard Lane');

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('names the covered area when nothing matches', async () => {
  await renderPlanner();

  await typePlace(/^Start:/, 'Eiffel Tower');

  expect(screen.getByText(/Layby’s map covers Alderbrook/)).toBeOnTheScreen();
});

it('refuses text over 200 characters without sending it', async () => {
  const { services } = await renderPlanner();

  await typePlace(/^Start:/, 'a'.repeat(201));

  expect(screen.getByText(/Shorten it to 200 characters/)).toBeOnTheScreen();
  expect(listSearches(services)).toEqual([]);
});

it('offers the places of saved routes without typing', async () => {
  await renderPlanner({ records: [createRouteRecord()] });
  await pressButton(/^Destination:/);

  await pressButton('Alderbrook Library');

  expect(screen.getByRole('button', { name: 'Destination: Alderbrook Library' })).toBeOnTheScreen();
});
