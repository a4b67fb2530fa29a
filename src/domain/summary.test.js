import { summarizePeriod } from './summary';

it('starts a period at midnight in timeZone', () => {
  const { startDate } = summarizePeriod({
    period: 'week',
    now: new Date('2027-01-10T01:00+09:00'),
    timeZone: 'Asia/Tokyo',
    ladder: [],
    reflections: [],
    exerciseSessions: [],
  });

  expect(startDate).toEqual(new Date('2027-01-03T00:00+09:00'));
});
