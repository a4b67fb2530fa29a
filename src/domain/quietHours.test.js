import { applyQuietHours, findQuietHoursError } from './quietHours';

const OVERNIGHT = { quietStart: '22:00', quietEnd: '07:00' };
const DAYTIME = { quietStart: '09:00', quietEnd: '17:00' };

describe('applyQuietHours', () => {
  it.each([
    ['keeps the minute before quietStart', '2027-01-09T21:59', '2027-01-09T21:59'],
    ['moves quietStart itself to the next day', '2027-01-09T22:00', '2027-01-10T07:00'],
    ['moves the last minute of a year into the next', '2027-12-31T23:59', '2028-01-01T07:00'],
    ['moves midnight to the same day', '2027-01-10T00:00', '2027-01-10T07:00'],
    ['moves the minute before quietEnd', '2027-01-10T06:59', '2027-01-10T07:00'],
    ['keeps quietEnd itself', '2027-01-10T07:00', '2027-01-10T07:00'],
  ])('across midnight, %s', (_, localTime, expectedLocalTime) => {
    expect(applyQuietHours(new Date(localTime), OVERNIGHT)).toEqual(new Date(expectedLocalTime));
  });

  it.each([
    ['keeps the minute before quietStart', '2027-01-09T08:59', '2027-01-09T08:59'],
    ['moves quietStart itself', '2027-01-09T09:00', '2027-01-09T17:00'],
    ['keeps quietEnd itself', '2027-01-09T17:00', '2027-01-09T17:00'],
    ['keeps the minute after quietEnd', '2027-01-09T17:01', '2027-01-09T17:01'],
  ])('within one day, %s', (_, localTime, expectedLocalTime) => {
    expect(applyQuietHours(new Date(localTime), DAYTIME)).toEqual(new Date(expectedLocalTime));
  });

  it('moves a time to the following midnight when quietEnd is 00:00', () => {
    const quietHours = { quietStart: '22:00', quietEnd: '00:00' };

    expect(applyQuietHours(new Date(2027, 0, 9, 23), quietHours)).toEqual(new Date(2027, 0, 10));
  });

  it('keeps a time when quiet hours are off', () => {
    expect(applyQuietHours(new Date(2027, 0, 9, 23), null)).toEqual(new Date(2027, 0, 9, 23));
  });
});

describe('findQuietHoursError', () => {
  it.each([
    [null, null, 'missingBoth'],
    [null, '07:00', 'missingStart'],
    ['22:00', null, 'missingEnd'],
    ['22:00', '22:00', 'equalTimes'],
  ])('refuses %s to %s as %s', (quietStart, quietEnd, expectedCode) => {
    expect(findQuietHoursError({ quietStart, quietEnd }).code).toBe(expectedCode);
  });

  it('accepts times that span midnight', () => {
    expect(findQuietHoursError(OVERNIGHT)).toBeNull();
  });
});
