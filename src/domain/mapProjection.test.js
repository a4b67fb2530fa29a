import { buildPolylinePoints, createProjection } from './mapProjection';

const FRAME = { x: 10, y: 10, width: 100, height: 100 };
const SOUTH = { lat: 59.9, lng: 10 };
const NORTH = { lat: 60.1, lng: 10 };
const projection = createProjection([SOUTH, NORTH], FRAME);

it('fits a line in the frame with north up', () => {
  expect(buildPolylinePoints([SOUTH, NORTH], projection)).toBe('60.0,110.0 60.0,10.0');
});

it('halves a degree of longitude at 60 degrees north', () => {
  expect(projection.projectCoordinate({ lat: 60, lng: 10.2 }).x).toBeCloseTo(110);
});

it('converts a point back to its coordinate', () => {
  const point = projection.projectCoordinate({ lat: 60.05, lng: 10.1 });

  expect(projection.unprojectPoint(point)).toEqual({
    lat: expect.closeTo(60.05, 6),
    lng: expect.closeTo(10.1, 6),
  });
});

it('centres a single coordinate', () => {
  expect(createProjection([SOUTH], FRAME).projectCoordinate(SOUTH)).toEqual({ x: 60, y: 60 });
});

it('drops vertices that are too close to see', () => {
  const line = [SOUTH, { lat: 59.9001, lng: 10 }, NORTH];

  expect(buildPolylinePoints(line, projection).split(' ')).toHaveLength(2);
});
