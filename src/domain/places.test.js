import { listDistinctPlaces, splitPlaceLabel } from './places';

it.each([
  ['Library, Mill Street, Alderbrook', 'Library', 'Mill Street, Alderbrook'],
  ['14 Orchard Lane', '14 Orchard Lane', ''],
  ['38.9, -77.03', '38.9, -77.03', ''],
])('splits the label "%s"', (label, name, detail) => {
  expect(splitPlaceLabel(label)).toEqual({ name, detail });
});

it('lists each place of the routes once, up to maxCount', () => {
  const routes = ['Work', 'Shop', 'School'].map(label => ({
    origin: { label: 'Home' },
    destination: { label },
    stops: [],
  }));

  expect(listDistinctPlaces(routes, 3).map(({ label }) => label)).toEqual(['Home', 'Work', 'Shop']);
});
