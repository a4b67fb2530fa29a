import { getDayPeriod } from './dayPeriod';

it.each([
  ['00:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['17:59', 'afternoon'],
  ['18:00', 'evening'],
  ['23:59', 'evening'],
])('classifies %s as %s', (time, expected) => {
  expect(getDayPeriod(new Date(`2027-01-09T${time}+09:00`), 'Asia/Tokyo')).toBe(expected);
});
