import { act, screen } from '@testing-library/react-native';
import { createStepRecord } from '../../../dev/sampleData/practiceRecords';
import { createRouteRecord } from '../../../dev/sampleData/sampleRoutes';
import {
  choosePlace,
  compareRoutes,
  fillPlanner,
  renderPlanner,
} from '../../../dev/testing/routeActions';
import { openTab, pressButton, typeText } from '../../../dev/testing/userActions';

jest.useFakeTimers();

const enlargeText = ({ display }) => act(async () => display.setFontScale(2));

async function findLoops(stepTitle) {
  await pressButton(stepTitle);
  await pressButton(/Find a practice route/);
}

describe('when the text becomes large', () => {
  it('keeps the name typed for a route option', async () => {
    const { services } = await renderPlanner();
    await fillPlanner();
    await compareRoutes();
    await pressButton('Save');
    await typeText('Route name', 'Sunday drive');

    await enlargeText(services);

    expect(screen.getByDisplayValue('Sunday drive')).toBeOnTheScreen();
  });

  it('keeps the hand-off sheet of a preview open', async () => {
    const route = createRouteRecord({ avoidance: { avoidedFeatures: ['bridge'] } });
    const { services } = await renderPlanner({ records: [route] });
    await pressButton(/^To my sister’s/);
    await pressButton('Open in navigator');

    await enlargeText(services);

    expect(screen.getByRole('button', { name: /Keep to this route/ })).toBeOnTheScreen();
  });

  it('keeps asking whether to take a loop from another step', async () => {
    const records = [createStepRecord(), createStepRecord({ title: 'Drive to the river' })];
    const { services } = await renderPlanner({ records });
    await openTab('Practice');
    await findLoops(/Drive to the river/);
    await choosePlace('Choose a start', '14 Orchard Lane');
    await screen.findByRole('button', { name: 'Use for this step' });
    await pressButton('Use for this step');
    await pressButton('Back');
    await findLoops(/Cross short bridge/);
    await screen.findByRole('button', { name: 'Use for this step' });
    await pressButton('Use for this step');

    await enlargeText(services);

    expect(screen.getByText(/this one is attached to “Drive to the river”/)).toBeOnTheScreen();
  });
});
