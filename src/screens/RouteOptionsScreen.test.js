import { fireEventAsync, screen } from '@testing-library/react-native';
import { BRIDGE_ROUTE, FIXED_PLACES } from '../../dev/fakeServer/fixedRoutes';
import { formatWaypoints } from '../../dev/testing/navigatorLinks';
import {
  choosePlace,
  compareRoutes,
  fillPlanner,
  getLastUrlParameters,
  renderPlanner,
} from '../../dev/testing/routeActions';
import { openTab, pressButton, pressControl, typeText } from '../../dev/testing/userActions';

jest.useFakeTimers();

const getOption = name => screen.getByRole('radio', { name });

async function renderOptions(options) {
  const app = await renderPlanner(options);
  await fillPlanner();
  await choosePlace('Add a stop', 'Riverside Park');
  await compareRoutes();
  return app;
}

describe('options', () => {
  it('puts the features that match the situations first', async () => {
    await renderOptions({ profile: { situations: ['busyIntersections'] } });

    expect(getOption(/via Mill Street/)).toHaveTextContent(/Roundabout.*Bridge · 20 sec/);
  });

  it('follows the distance setting', async () => {
    await renderOptions({ profile: { distanceUnit: 'metric' } });

    expect(screen.getByText('10 km · via Mill Street')).toBeOnTheScreen();
  });

  it('selects the option whose line is tapped on the map', async () => {
    await renderOptions();

    await fireEventAsync.press(screen.getByTestId('map-line-option-2', { hidden: true }));

    expect(getOption(/via North Road/)).toBeChecked();
  });

  it('searches again with other avoid options', async () => {
    await renderOptions();
    await pressButton('Change what to avoid');
    await pressControl('checkbox', 'Bridges');

    await pressButton('Search again');

    expect(await screen.findByText('You asked to avoid bridges.')).toBeOnTheScreen();
    expect(screen.getByRole('radio')).toHaveTextContent(/via North Road/);
  });

  it('says how much there is of what could not be avoided', async () => {
    await renderOptions();
    await pressButton('Change what to avoid');
    await pressControl('checkbox', 'Bridges');
    await pressControl('checkbox', 'Tunnels');

    await pressButton('Search again');

    expect(await screen.findByRole('radio', { name: /via Mill Street/ })).toHaveTextContent(
      /Couldn’t be avoided.*Bridge · 600 ft · about 20 sec/,
    );
  });
});

describe('hand-off', () => {
  async function openHandOff() {
    const app = await renderOptions();
    await pressControl('radio', /via Mill Street/);
    await pressButton('Open in navigator');
    return app;
  }

  it('keeps to the route with via points around the stop', async () => {
    const [firstViaPoint, ...laterViaPoints] = BRIDGE_ROUTE.viaPoints;
    const { services } = await openHandOff();

    await pressButton('Keep to this route');

    expect(getLastUrlParameters(services).waypoints).toBe(
      formatWaypoints(firstViaPoint, FIXED_PLACES.park, ...laterViaPoints),
    );
  });

  it('sends only the stops on request', async () => {
    const { services } = await openHandOff();

    await pressButton('Only my stops');

    expect(getLastUrlParameters(services).waypoints).toBe(formatWaypoints(FIXED_PLACES.park));
  });

  it('says when the via points do not fit beside the stops', async () => {
    await renderPlanner();
    await fillPlanner();
    for (let stopCount = 0; stopCount < 7; stopCount++) {
      await choosePlace('Add a stop', 'Riverside Park');
    }
    await compareRoutes();
    await pressControl('radio', /via Mill Street/);

    await pressButton('Open in navigator');

    expect(screen.getByText(/needs 3 extra stops.*room for only 2/)).toBeOnTheScreen();
  });

  it('says when the navigator does not open', async () => {
    const { services } = await openHandOff();
    services.links.setFailing(true);

    await pressButton('Keep to this route');

    expect(screen.getByText(/Google Maps didn’t open/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('keeps the selected route under its name after a restart', async () => {
    const { restartApp } = await renderOptions();
    await pressControl('radio', /via Mill Street/);
    await pressButton('Save');
    await typeText('Route name', '  Library   run ');

    await pressButton('Save');

    await restartApp();
    await openTab('Routes');
    expect(screen.getByRole('button', { name: /^Library run/ })).toHaveTextContent(
      /18 min · 6.2 mi/,
    );
  });

  it('saves the selected route with a note from a long press on the map', async () => {
    await renderOptions();
    await fireEventAsync(
      screen.getByTestId('map', { hidden: true }),
      'longPress',
      FIXED_PLACES.park,
    );
    await typeText('Note', 'Park gates');

    await pressButton('Save note');

    await pressButton('Preview');
    expect(screen.getByText('Park gates')).toBeOnTheScreen();
  });

  it('recognises a saved route in a later search', async () => {
    await renderOptions();
    await pressButton('Save');
    await pressButton('Save');
    await pressButton('Back');

    await compareRoutes();

    expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });

  it('keeps the name and shows a hint when the write fails', async () => {
    const { services } = await renderOptions();
    await pressButton('Save');
    await typeText('Route name', 'Library run');
    services.database.setWriteFailing(true);

    await pressButton('Save');

    expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Library run');
  });
});
