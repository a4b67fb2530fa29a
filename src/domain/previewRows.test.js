import { FIXED_PLACES, HIGHWAY_ROUTE } from '../../dev/fakeServer/fixedRoutes';
import { createSampleRoute } from '../../dev/sampleData/sampleRoutes';
import { buildPreviewRows, listFilterTypes } from './previewRows';

const listTypes = rows => rows.map(({ type }) => type);

function createPointFeature(type, offsetM, offsetS) {
  return { type, offsetM, offsetS, lengthM: 0, durationS: 0 };
}

it('describes a route without features as one plain stretch', () => {
  expect(buildPreviewRows(createSampleRoute({ features: [] }), [])).toMatchObject([
    { type: 'origin', name: '14 Orchard Lane' },
    { type: 'plain', lengthM: 10_000, durationS: 1080 },
    { type: 'destination', name: 'Alderbrook Library', offsetS: 1080 },
  ]);
});

it('has no plain stretch between the features along a highway', () => {
  const types = listTypes(buildPreviewRows(createSampleRoute(HIGHWAY_ROUTE), []));

  expect(types.join(' ')).toBe(
    'origin plain highway merge highwayExit bridge toll plain destination',
  );
});

it('has no plain stretch for a gap under two minutes', () => {
  const route = createSampleRoute({ features: [createPointFeature('merge', 1000, 119)] });

  expect(listTypes(buildPreviewRows(route, []))).toEqual([
    'origin',
    'merge',
    'plain',
    'destination',
  ]);
});

it('names and numbers the stops', () => {
  const route = createSampleRoute({
    stops: [FIXED_PLACES.park, FIXED_PLACES.bakery],
    features: [createPointFeature('stop', 100, 10), createPointFeature('stop', 200, 20)],
  });

  expect(buildPreviewRows(route, [])[2]).toMatchObject({ stopIndex: 1, name: 'Corner Bakery' });
});

describe('notes', () => {
  const route = createSampleRoute({ features: [createPointFeature('merge', 1000, 100)] });

  it('places a note after the feature that it was added to', () => {
    const rows = buildPreviewRows(route, [{ id: 'note', offsetM: 1000 }]);

    expect(listTypes(rows)).toEqual(['origin', 'merge', 'note', 'plain', 'destination']);
  });

  it.each([
    [0, 0],
    [500, 50],
    [5500, 590],
    [10_001, 1080],
  ])('times a note at %i m to %i s', (offsetM, offsetS) => {
    const rows = buildPreviewRows(route, [{ id: 'note', offsetM }]);

    expect(rows).toContainEqual(expect.objectContaining({ type: 'note', offsetS }));
  });
});

describe('listFilterTypes', () => {
  it('offers no filter for a short list', () => {
    expect(listFilterTypes(buildPreviewRows(createSampleRoute(), []))).toEqual([]);
  });

  it('offers the features and notes of a long list', () => {
    const types = ['origin', 'plain', 'note', ...Array(13).fill('roundabout')];

    expect(listFilterTypes(types.map(type => ({ type })))).toEqual(['note', 'roundabout']);
  });
});
