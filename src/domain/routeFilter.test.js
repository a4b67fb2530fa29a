import { filterRoutesByName } from './routeFilter';

const routes = [{ name: 'To Dad’s café' }, { name: 'Mill Street loop' }];

it.each(['DAD', " dad's  ", 'dads cafe'])('finds a route by "%s"', query => {
  expect(filterRoutesByName(routes, query)).toEqual([routes[0]]);
});

it('keeps every route for a blank query', () => {
  expect(filterRoutesByName(routes, ' ')).toBe(routes);
});
