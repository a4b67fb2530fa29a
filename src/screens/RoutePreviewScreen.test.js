import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes';
import { BRIDGE_ROUTE, FIXED_PLACES, HIGHWAY_ROUTE } from '../../dev/fakeServer/fixedRoutes';
import { createNoteRecord, createRouteRecord } from '../../dev/sampleData/sampleRoutes';
import {
  compareRoutes,
  fillPlanner,
  getLastUrlParameters,
  listRequestBodies,
  renderPlanner,
} from '../../dev/testing/routeActions';
import { openTab, pressButton, pressControl, typeText } from '../../dev/testing/userActions';
import { getDistanceM } from '../domain/routeGeometry';

jest.useFakeTimers();

const [ROUNDABOUT, , BRIDGE] = BRIDGE_ROUTE.features;

const getMap = () => screen.getByTestId('map', { hidden: true });
const listRows = () => screen.getAllByRole('button', { name: /^\d+ min/ });

async function renderPreview({ fields, ...options } = {}) {
  const route = createRouteRecord(fields);
  const records = [route, createNoteRecord(route, 'bridge', 'Stay in the right lane')];
  const app = await renderPlanner({ records, ...options });
  await pressButton(/^To my sister’s/);
  return app;
}

async function writeNote(text) {
  await typeText('Note', text);
  await pressButton('Save note');
}

describe('rows', () => {
  it('says when a feature comes, how long it lasts, and its lanes and limit', async () => {
    await renderPreview();

    expect(screen.getByRole('button', { name: /Mill Street Bridge/ })).toHaveTextContent(
      /^8 min.*600 ft · about 20 sec · 2 lanes · 25 mph limit$/,
    );
  });

  it('shows the longest stretch without an exit', async () => {
    await renderPreview({ fields: HIGHWAY_ROUTE });

    expect(
      screen.getByRole('button', { name: /Longest stretch without an exit/ }),
    ).toHaveTextContent(/3.1 mi · about 5 min/);
  });

  it('names a numbered exit as one', async () => {
    await renderPreview({ fields: HIGHWAY_ROUTE });

    expect(screen.getByText('Exit 3: Ferry Road')).toBeOnTheScreen();
  });

  it('moves the map to the chosen row', async () => {
    await renderPreview();

    await pressButton(/Mill Street Bridge/);

    const distancesM = getMap().props.visibleCoordinates.map(point => getDistanceM(point, BRIDGE));
    expect(Math.max(...distancesM)).toBeLessThan(400);
  });

  it('opens Street View facing the direction of travel', async () => {
    const { services } = await renderPreview();
    await pressButton(/Mill Street Bridge/);

    await pressButton('Street View');

    expect(getLastUrlParameters(services)).toMatchObject({ map_action: 'pano', heading: '90' });
  });

  it('narrows a long route to one type of feature', async () => {
    await renderPreview({ fields: { features: [...Array(20).fill(ROUNDABOUT), BRIDGE] } });

    await pressControl('radio', 'Bridges · 1');

    expect(listRows()).toHaveLength(1);
  });

  it('searches for loops through one feature from the start of the route', async () => {
    const { services } = await renderPreview();
    await pressButton(/Mill Street Bridge/);

    await pressButton('Practise this one');

    expect(listRequestBodies(services, '/routes/practice')).toMatchObject([
      {
        origin: { label: '14 Orchard Lane' },
        targetFeature: { type: 'bridge', lat: BRIDGE.lat, lng: BRIDGE.lng },
      },
    ]);
  });
});

describe('notes', () => {
  it('adds a note from a row, in driving order', async () => {
    await renderPreview();
    await pressButton(/Roundabout/);
    await pressButton('Add note here');

    await writeNote('Second exit');

    const [firstNote, secondNote] = screen.getAllByRole('button', { name: /Your note/ });
    expect(firstNote).toHaveTextContent(/Second exit/);
    expect(secondNote).toHaveTextContent(/Stay in the right lane/);
  });

  it('adds a note by a long press on the map', async () => {
    await renderPreview();
    await fireEventAsync(getMap(), 'longPress', FIXED_PLACES.park);

    await writeNote('Park gates');

    expect(screen.getByRole('button', { name: /Park gates/ })).toHaveTextContent(/^3 min/);
  });

  it('edits a note', async () => {
    await renderPreview();
    await pressButton(/Your note/);
    await pressButton('Edit note');

    await writeNote('Stay in the left lane');

    expect(screen.getByRole('button', { name: /Your note/ })).toHaveTextContent(/left lane/);
  });

  it('removes a note from its row, after a confirmation', async () => {
    await renderPreview();
    await pressButton(/Your note/);
    await pressButton('Remove note');
    await screen.findByRole('heading', { name: 'Remove this note?' });

    await pressButton('Remove note');

    expect(screen.queryByText('Stay in the right lane', { hidden: true })).toBeNull();
  });

  it('refuses a note over 140 characters', async () => {
    await renderPreview();
    await pressButton(/Roundabout/);
    await pressButton('Add note here');

    await writeNote('a'.repeat(141));

    expect(screen.getByText('Shorten this by one character to save it.')).toBeOnTheScreen();
  });

  it('saves a search result along with its first note', async () => {
    const { restartApp } = await renderPlanner();
    await fillPlanner();
    await compareRoutes();
    await pressButton('Preview');
    await pressButton(/Merge/);
    await pressButton('Add note here');

    await writeNote('Long ramp');

    await restartApp();
    await openTab('Routes');
    await pressButton(/^To Alderbrook Library/);
    expect(screen.getByText('Long ramp')).toBeOnTheScreen();
  });
});

describe('the whole route', () => {
  it('plans the way back with the same avoid options', async () => {
    await renderPreview({ fields: { avoidance: { avoidedFeatures: ['highway'] } } });

    await pressButton(/Plan the way back/);

    expect(screen.getByRole('button', { name: 'Start: Alderbrook Library' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Destination: 14 Orchard Lane' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Highways' })).toBeChecked();
  });

  it('renames a saved route', async () => {
    await renderPreview();
    await pressButton('Options for To my sister’s');
    await pressButton('Rename');
    await typeText('Route name', 'Sunday lunch');

    await pressButton('Save');

    expect(screen.getByText('Sunday lunch')).toBeOnTheScreen();
  });

  it('returns to the planner after deleting the route', async () => {
    await renderPreview();
    await pressButton('Options for To my sister’s');
    await pressButton('Delete');

    await pressButton('Delete route');

    expect(screen.getByText('No saved routes yet')).toBeOnTheScreen();
  });

  it('disables the full-screen back swipe over the map', async () => {
    await renderPreview();

    const [nativeScreen] = screen.UNSAFE_getAllByProps({ fullScreenSwipeEnabled: false });

    expect(within(nativeScreen).getByTestId('map', { hidden: true })).toBeOnTheScreen();
  });

  it('draws on a plain background without a Google Maps key', async () => {
    const services = createFakeServices();
    services.config.hasMapsKey = false;

    await renderPreview({ services });

    expect(screen.getByTestId('plain-map', { hidden: true })).toBeOnTheScreen();
    expect(screen.queryByTestId('map', { hidden: true })).toBeNull();
  });

  it('draws on a plain background without a connection', async () => {
    const { services } = await renderPreview();

    await act(async () => services.network.setOnline(false));

    expect(screen.getByTestId('plain-map', { hidden: true })).toBeOnTheScreen();
  });
});
