import { createI18n } from './createI18n';
import { createDateFormats } from './dateFormats';

function createFormats(region, is24Hour = false) {
  return createDateFormats({ t: createI18n(region).t, region, is24Hour, timeZone: 'Asia/Tokyo' });
}

describe('formatDay', () => {
  const now = new Date('2027-01-09T00:05+09:00');

  it.each([
    ['US', '2027-01-09T00:00', 'Today'],
    ['US', '2027-01-08T23:59', 'Yesterday'],
    ['US', '2027-01-07T00:30', 'Jan 7, 2027'],
    ['GB', '2027-01-07T12:00', '7 Jan 2027'],
  ])('in region %s formats %s as %s', (region, date, expected) => {
    expect(createFormats(region).formatDay(`${date}+09:00`, now)).toBe(expected);
  });
});

describe('formatTime', () => {
  it('gives the time of an instant in timeZone', () => {
    expect(createFormats('US', true).formatTime('2027-01-09T12:30:00.000Z')).toBe('21:30');
  });
});

describe('formatTimeOfDay', () => {
  it('follows a 24-hour clock', () => {
    expect(createFormats('US', true).formatTimeOfDay('21:30')).toBe('21:30');
  });

  it('writes the hour after midnight as 12 on a 12-hour clock', () => {
    expect(createFormats('GB').formatTimeOfDay('00:30')).toMatch(/^12:30\sam$/);
  });
});
