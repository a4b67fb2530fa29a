import { act, screen } from '@testing-library/react-native';
import { FIXED_PLACES } from '../../dev/fakeServer/fixedRoutes';
import { createRouteRecord } from '../../dev/sampleData/sampleRoutes';
import { formatWaypoints } from '../../dev/testing/navigatorLinks';
import {
  choosePlace,
  compareRoutes,
  fillPlanner,
  getLastUrlParameters,
  renderPlanner,
  typePlace,
} from '../../dev/testing/routeActions';
import { openTab, pressButton } from '../../dev/testing/userActions';

jest.useFakeTimers();

it('check 7: an offline search shows the connection message and the saved routes', async () => {
  const message = 'Route search needs a connection; your saved routes are still here.';
  const { services } = await renderPlanner({ records: [createRouteRecord()] });
  await act(async () => services.network.setOnline(false));
  await typePlace(/^Start:/, '14 Orchard Lane');
  await pressButton(/^Use “14 Orchard Lane”/);
  await typePlace(/^Destination:/, 'Library');
  await pressButton(/^Use “Library”/);
  services.accessibility.announcements.length = 0;

  await compareRoutes();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(services.accessibility.announcements).toEqual([message]);
  expect(screen.getByText('To my sister’s')).toBeOnTheScreen();
});

it('check 8: two addresses and a stop give options with flags, and the navigator gets the stop', async () => {
  const { services } = await renderPlanner();
  await fillPlanner();
  await choosePlace('Add a stop', 'Riverside Park');

  await compareRoutes();

  const options = screen.getAllByRole('radio');
  expect(options).toHaveLength(3);
  expect(options[0]).toHaveTextContent(/Bridge.*Highway.*Toll/);
  expect(
    screen.getByText('Not a safety rating; the navigator may change the route.'),
  ).toBeOnTheScreen();

  await pressButton('Open in navigator');

  expect(getLastUrlParameters(services)).toMatchObject({
    origin: formatWaypoints(FIXED_PLACES.home),
    waypoints: formatWaypoints(FIXED_PLACES.park),
    destination: formatWaypoints(FIXED_PLACES.library),
  });
});

describe('check 9: deleting a saved route asks first', () => {
  async function requestDeletion() {
    const app = await renderPlanner({ records: [createRouteRecord()] });
    await pressButton('Options for To my sister’s');
    await pressButton('Delete');
    await screen.findByRole('heading', { name: 'Delete “To my sister’s”?' });
    return app;
  }

  it('keeps the route on Cancel', async () => {
    await requestDeletion();

    await pressButton('Cancel');

    expect(screen.getByText('To my sister’s')).toBeOnTheScreen();
  });

  it('removes the route for good on confirmation', async () => {
    const { restartApp } = await requestDeletion();

    await pressButton('Delete route');

    expect(screen.queryByText('To my sister’s')).toBeNull();
    await restartApp();
    await openTab('Routes');
    expect(screen.getByText('No saved routes yet')).toBeOnTheScreen();
  });
});
