import { buildCurvePath, plotRatings } from './chartGeometry';

it('draws a higher rating above a lower one', () => {
  const [lowPoint, highPoint] = plotRatings([1, 5], 300);

  expect(highPoint.y).toBeLessThan(lowPoint.y);
});

it('centres a single rating', () => {
  expect(plotRatings([3], 300)).toMatchObject([{ x: 150 }]);
});

it('keeps a rating in its column when others are missing', () => {
  expect(plotRatings([null, 3, null], 300)).toEqual([plotRatings([1, 3, 5], 300)[1]]);
});

it('breaks the curve at a missing rating', () => {
  const path = buildCurvePath(plotRatings([1, 2, null, 4, 5], 300));

  expect(path.match(/[A-Z]/g)).toEqual(['M', 'C', 'M', 'C']);
});
