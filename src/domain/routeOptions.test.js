import { buildRouteOptions } from './routeOptions';

it('gives each route the trip, its index and its name', () => {
  const options = buildRouteOptions(
    [{ mainRoadName: 'A' }, { mainRoadName: 'B' }],
    { isLoop: true },
    route => route.mainRoadName,
  );

  expect(options[1]).toEqual({ mainRoadName: 'B', isLoop: true, chosenIndex: 1, name: 'B' });
});

it('cuts a default name to 60 code points', () => {
  const [option] = buildRouteOptions([{}], {}, () => '🙂'.repeat(61));

  expect(option.name).toBe('🙂'.repeat(60));
});
