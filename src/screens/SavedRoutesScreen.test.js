import { screen } from '@testing-library/react-native';
import { createRouteRecord } from '../../dev/sampleData/sampleRoutes';
import { renderPlanner } from '../../dev/testing/routeActions';
import { pressButton, typeText } from '../../dev/testing/userActions';

jest.useFakeTimers();

const records = Array.from({ length: 40 }, (_, index) =>
  createRouteRecord({
    name: `Trip ${index}`,
    createdAt: new Date(2027, 0, 1, index).toISOString(),
  }),
);

const listNames = () => screen.getAllByText(/^Trip/).map(({ props }) => props.children);

it('shows only the three newest routes in the planner', async () => {
  await renderPlanner({ records });

  expect(listNames()).toEqual(['Trip 39', 'Trip 38', 'Trip 37']);
});

it('finds an older route by name', async () => {
  await renderPlanner({ records });
  await pressButton('See all');

  await typeText('Find a route by name', 'trip 5');

  expect(listNames()).toEqual(['Trip 5']);
});
