import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { MOVING_REMINDER, parkCar, simulateSpeed } from '../../dev/testing/driveActions';
import {
  choosePlace,
  compareRoutes,
  fillPlanner,
  listRequestBodies,
  renderPlanner,
  typePlace,
} from '../../dev/testing/routeActions';
import { advanceTime, openTab, pressButton, pressControl } from '../../dev/testing/userActions';

jest.useFakeTimers();

const listSearches = services => listRequestBodies(services, '/routes/search');
const getButton = name => screen.getByRole('button', { name });

describe('waypoints', () => {
  it('adds a stop by buttons', async () => {
    await renderPlanner();

    await choosePlace('Add a stop', 'Riverside Park');

    expect(getButton('Stop 1: Riverside Park')).toBeOnTheScreen();
  });

  it('removes a stop by its button and renumbers the rest', async () => {
    await renderPlanner();
    await choosePlace('Add a stop', 'Riverside Park');
    await choosePlace('Add a stop', 'Corner Bakery');

    await pressButton('Remove stop 1');

    expect(getButton('Stop 1: Corner Bakery')).toBeOnTheScreen();
    expect(screen.queryByText('Riverside Park')).toBeNull();
  });

  it('moves a stop by its button and announces the new position', async () => {
    const { services } = await renderPlanner();
    await choosePlace('Add a stop', 'Riverside Park');
    await choosePlace('Add a stop', 'Corner Bakery');

    await pressButton('Move stop 2 earlier');

    expect(getButton('Stop 1: Corner Bakery')).toBeOnTheScreen();
    expect(services.accessibility.announcements).toContain('Corner Bakery is now stop 1.');
  });

  it('swaps the start and the destination', async () => {
    await renderPlanner();
    await fillPlanner();

    await pressButton('Swap start and destination');

    expect(getButton('Start: Alderbrook Library')).toBeOnTheScreen();
  });

  it('reads the current location at the time of the search', async () => {
    const { services } = await renderPlanner();
    await pressButton('Use my current location');
    await choosePlace(/^Destination:/, 'Alderbrook Library');
    services.location.setPosition({ lat: 42.51, lng: -72.49 });

    await compareRoutes();

    expect(listSearches(services)[0].origin).toMatchObject({ lat: 42.51, lng: -72.49 });
  });

  it('asks for a typed address when the location permission is refused', async () => {
    const { services } = await renderPlanner();
    services.location.setPermissionStatus('blocked');
    services.location.setPermissionRequestResult('blocked');

    await pressButton('Use my current location');

    expect(screen.getByText(/so type an address instead/)).toBeOnTheScreen();
    expect(getButton('Start: Choose a place')).toBeOnTheScreen();
  });
});

describe('hints', () => {
  it('names a missing destination and sends nothing', async () => {
    const { services } = await renderPlanner();
    await choosePlace(/^Start:/, '14 Orchard Lane');

    await compareRoutes();

    expect(screen.getByText('Choose a destination to compare routes.')).toBeOnTheScreen();
    expect(listSearches(services)).toEqual([]);
  });

  it('refuses a destination within 50 m of the start', async () => {
    await renderPlanner();
    await choosePlace(/^Start:/, '14 Orchard Lane');
    await choosePlace(/^Destination:/, '16 Orchard Lane');

    await compareRoutes();

    expect(screen.getByText(/almost the same place/)).toBeOnTheScreen();
  });

  it('says when the phone has no position', async () => {
    const { services } = await renderPlanner();
    await pressButton('Use my current location');
    await choosePlace(/^Destination:/, 'Alderbrook Library');
    services.location.setPosition(null);

    await compareRoutes();

    expect(screen.getByText(/couldn’t tell where you are/)).toBeOnTheScreen();
  });

  it('asks which place is meant when typed text is ambiguous', async () => {
    await renderPlanner();
    await fillPlanner();
    await typePlace('Add a stop', 'Orchard');
    await fireEventAsync(screen.getByLabelText('Address or place'), 'submitEditing');

    await compareRoutes();

    expect(screen.getByText(/More than one place has that name/)).toBeOnTheScreen();
  });

  it.each([
    [422, 'outside_coverage', /Layby’s map covers Alderbrook/],
    [422, 'no_route', /No road on the map connects/],
    [400, 'invalid_request', /Choose the places again/],
    [429, 'rate_limited', /Give it a minute/],
    [503, 'map_unavailable', /The map isn’t ready/],
    [503, 'search_timeout', /took too long/],
    [500, 'internal', /Route search needs a connection/],
  ])('explains %i %s', async (status, code, expectedMessage) => {
    const { services } = await renderPlanner();
    await fillPlanner();
    services.network.setRefusal({ status, code });

    await compareRoutes();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows the privacy notice only until it is dismissed', async () => {
    const { restartApp } = await renderPlanner();
    await pressButton('Hide this notice');

    await restartApp();
    await openTab('Routes');

    expect(screen.queryByText(/Searches go to Layby’s server/)).toBeNull();
  });
});

describe('avoid options', () => {
  it('sends the features, the length threshold and the top speed', async () => {
    const { services } = await renderPlanner();
    await fillPlanner();
    await pressButton('More to avoid');
    await pressControl('checkbox', 'Bridges');
    await pressControl('checkbox', 'Merges');
    await pressControl('switch', /Short ones are fine/);
    await pressControl('radio', '35');
    await pressButton('Done');

    await compareRoutes();

    expect(listSearches(services)[0]).toMatchObject({
      avoidedFeatures: ['bridge', 'merge'],
      minAvoidedLengthM: 150,
      maxSpeedKph: 57,
    });
  });

  it('switches them off after one search', async () => {
    await renderPlanner();
    await fillPlanner();
    await pressControl('checkbox', 'Bridges');
    await compareRoutes();

    await pressButton('Back');

    expect(screen.getByRole('checkbox', { name: 'Bridges' })).not.toBeChecked();
  });

  it('keeps them after a failed search', async () => {
    const { services } = await renderPlanner();
    await fillPlanner();
    await pressControl('checkbox', 'Bridges');
    services.network.setRefusal({ status: 500, code: 'internal' });

    await compareRoutes();

    expect(screen.getByRole('checkbox', { name: 'Bridges' })).toBeChecked();
  });
});

describe('slow and failed searches', () => {
  it('never replaces a newer result with a slow earlier one', async () => {
    const { services } = await renderPlanner();
    await fillPlanner();
    services.network.setDelayMs(5000);
    await compareRoutes();
    services.network.setDelayMs(0);
    await pressControl('checkbox', 'Bridges');
    await compareRoutes();

    await advanceTime(6000);

    expect(listSearches(services)).toHaveLength(2);
    expect(screen.getByRole('radio')).toHaveTextContent(/via North Road/);
  });

  it('does not open a slow result over another tab', async () => {
    const { services } = await renderPlanner();
    await fillPlanner();
    services.network.setDelayMs(5000);
    await compareRoutes();
    await openTab('Settings');

    await advanceTime(6000);

    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  });

  it('does not repeat a failed search when the connection returns', async () => {
    const { services } = await renderPlanner();
    await fillPlanner();
    await act(async () => services.network.setOnline(false));
    await compareRoutes();

    await act(async () => services.network.setOnline(true));
    await advanceTime(30_000);

    expect(listSearches(services)).toEqual([]);
  });
});

it('keeps a half-filled planner under the motion lock', async () => {
  const { services } = await renderPlanner();
  await choosePlace(/^Start:/, '14 Orchard Lane');
  await pressControl('checkbox', 'Bridges');
  await typePlace(/^Destination:/, 'Alderbrook Lib');
  await simulateSpeed(services, 30, 7);
  expect(screen.getByText(MOVING_REMINDER)).toBeOnTheScreen();

  await parkCar(services);

  expect(screen.getByLabelText('Address or place')).toHaveDisplayValue('Alderbrook Lib');
  await pressButton('Back');
  expect(getButton('Start: 14 Orchard Lane')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Bridges' })).toBeChecked();
});
