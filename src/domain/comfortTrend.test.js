import { getComfortTrend } from './comfortTrend';

/** The lists are oldest first, as the chart draws them. */
function getTrend({ ratings, expectations = [], levels = [] }) {
  const reflections = ratings.map((comfort, index) => ({
    comfort,
    outcome: 'repeat',
    expectedComfort: expectations[index] ?? null,
    level: levels[index] ?? 1,
  }));
  return getComfortTrend(reflections.reverse());
}

it.each([
  ['single', [1]],
  ['allHard', [2, 1, 2]],
  ['allComfortable', [5, 5, 4]],
  ['falling', [4, 4, 5, 3, 3, 3]],
  ['lastHard', [3, 3, 3, 4, 4, 2]],
  ['rising', [2, 2, 3, 4]],
  ['none', [3, 4, 3, 3]],
])('returns %s for the ratings %j', (expectedTrend, ratings) => {
  expect(getTrend({ ratings })).toBe(expectedTrend);
});

it('attributes a fall to the level when the level rose with it', () => {
  expect(getTrend({ ratings: [4, 4, 2, 3], levels: [1, 1, 2, 2] })).toBe('fallingAtHigherLevel');
});

it('reports that most drives were easier than expected', () => {
  expect(getTrend({ ratings: [3, 3, 3], expectations: [2, 3, 2] })).toBe('easierThanExpected');
});

it('does not report that when only half were', () => {
  expect(getTrend({ ratings: [3, 3, 3, 3], expectations: [2, 4, 2, 4] })).toBe('none');
});

it('does not generalise from two expectations', () => {
  expect(getTrend({ ratings: [3, 3, 3], expectations: [2, null, 2] })).toBe('none');
});

it('reports a fall even when every drive was easier than expected', () => {
  expect(getTrend({ ratings: [5, 5, 3, 3], expectations: [1, 1, 1, 1] })).toBe('falling');
});
