import { act, screen } from '@testing-library/react-native';
import { FIXED_LOOPS } from '../../dev/fakeServer/fixedRoutes';
import { createStepRecord } from '../../dev/sampleData/practiceRecords';
import { createNoteRecord, createRouteRecord } from '../../dev/sampleData/sampleRoutes';
import { MOVING_REMINDER } from '../../dev/testing/driveActions';
import { formatWaypoints } from '../../dev/testing/navigatorLinks';
import {
  choosePlace,
  getLastUrlParameters,
  listRequestBodies,
  renderPlanner,
} from '../../dev/testing/routeActions';
import { advanceTime, openTab, pressButton, pressControl } from '../../dev/testing/userActions';

jest.useFakeTimers();

const step = createStepRecord();
const listSearches = services => listRequestBodies(services, '/routes/practice');

async function renderStep(records = []) {
  const app = await renderPlanner({ records: [step, ...records] });
  await openTab('Practice');
  await pressButton(/Cross short bridge/);
  return app;
}

async function findLoops() {
  const app = await renderStep();
  await pressButton(/Find a practice route/);
  await choosePlace('Choose a start', '14 Orchard Lane');
  await screen.findByRole('button', { name: 'Use for this step' });
  return app;
}

describe('loops', () => {
  it('searches for the situation of the step and the chosen length', async () => {
    const { services } = await findLoops();

    await pressControl('radio', '20 min');

    expect(listSearches(services).at(-1)).toMatchObject({
      situation: 'bridges',
      targetDurationS: 1200,
    });
  });

  it('says when no loop is near the chosen length', async () => {
    await findLoops();

    await pressControl('radio', '40 min');

    expect(await screen.findByText(/no loop of about 40 min/)).toBeOnTheScreen();
  });

  it('repeats a failed search only on request', async () => {
    const { services } = await findLoops();
    await act(async () => services.network.setOnline(false));
    await pressControl('radio', '20 min');
    await act(async () => services.network.setOnline(true));
    await advanceTime(30_000);
    expect(listSearches(services)).toHaveLength(1);

    await pressButton('Try again');

    expect(await screen.findByRole('radio', { name: /Mill Street Bridge/ })).toBeChecked();
  });

  it('offers another start when the map has no such loop', async () => {
    const { services } = await findLoops();
    services.network.setRefusal({ status: 422, code: 'no_practice_feature' });

    await pressControl('radio', '20 min');

    expect(await screen.findByText(/no loop like this from here/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a start' })).toBeOnTheScreen();
  });

  it('attaches the selected loop and returns to the step', async () => {
    await findLoops();
    await pressControl('radio', /North Road Bridge/);

    await pressButton('Use for this step');

    expect(screen.getByRole('button', { name: /^North Road Bridge loop/ })).toBeOnTheScreen();
  });

  it('attaches a loop from its preview and returns to the step', async () => {
    await findLoops();
    await pressButton('Preview');

    await pressButton('Use for this step');

    expect(screen.getByRole('button', { name: 'Detach route' })).toBeOnTheScreen();
  });

  it('starts a drive in the navigator with the via points of the loop', async () => {
    const { services } = await findLoops();
    await pressButton('Use for this step');
    await pressButton('Start step');

    await pressButton('Start with the navigator');

    expect(getLastUrlParameters(services).waypoints).toBe(
      formatWaypoints(...FIXED_LOOPS[0].viaPoints),
    );
    expect(screen.getByText(MOVING_REMINDER)).toBeOnTheScreen();
  });
});

describe('saved routes', () => {
  it('shows the notes of an attached route in Drive mode', async () => {
    const route = createRouteRecord();
    await renderStep([route, createNoteRecord(route, 'bridge', 'Stay in the right lane')]);
    await pressButton('Attach a saved route');
    await pressButton(/^To my sister’s/);

    await pressButton('Start step');

    expect(screen.getByText('Stay in the right lane')).toBeOnTheScreen();
  });

  it('attaches a route to a step from its preview', async () => {
    await renderPlanner({ records: [step, createRouteRecord()] });
    await pressButton(/^To my sister’s/);
    await pressButton(/Use for a practice step/);

    await pressButton(/Cross short bridge/);

    expect(screen.getByText('Attached to “Cross short bridge”')).toBeOnTheScreen();
  });

  it('asks before taking a route from another step', async () => {
    const otherStep = createStepRecord({ title: 'Drive to the river' });
    await renderStep([otherStep, createRouteRecord({ stepId: otherStep.id })]);
    await pressButton('Attach a saved route');

    await pressButton(/^To my sister’s/);

    expect(screen.getByText(/this one is attached to “Drive to the river”/)).toBeOnTheScreen();
  });

  it('keeps a detached route among the saved ones', async () => {
    await renderStep([createRouteRecord({ stepId: step.id })]);

    await pressButton('Detach route');

    await pressButton('Back');
    await openTab('Routes');
    expect(screen.getByRole('button', { name: /^To my sister’s/ })).not.toHaveTextContent(
      /Attached/,
    );
  });
});
