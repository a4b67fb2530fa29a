import { applyQuietHours, findQuietHoursError } from './quietHours';

const OVERNIGHT = { quietStart: '22:00', quietEnd: '07:00' };
const DAYTIME = { quietStart: '09:00', quietEnd: '17:00' };

describe('applyQuietHours', () => {
  it.each([
    ['keeps the minute before quietStart', '21:59', '21:59', 0],
    ['moves quietStart itself to the next day', '22:00', '07:00', 1],
    ['moves the minute before midnight to the next day', '23:59', '07:00', 1],
    ['moves midnight within its day', '00:00', '07:00', 0],
    ['moves the minute before quietEnd', '06:59', '07:00', 0],
    ['keeps quietEnd itself', '07:00', '07:00', 0],
  ])('across midnight, %s', (_, reminderTime, timeOfDay, delayDays) => {
    expect(applyQuietHours(reminderTime, OVERNIGHT)).toEqual({ timeOfDay, delayDays });
  });

  it.each([
    ['keeps the minute before quietStart', '08:59', '08:59'],
    ['moves quietStart itself', '09:00', '17:00'],
    ['keeps quietEnd itself', '17:00', '17:00'],
    ['keeps the minute after quietEnd', '17:01', '17:01'],
  ])('within one day, %s', (_, reminderTime, timeOfDay) => {
    expect(applyQuietHours(reminderTime, DAYTIME)).toEqual({ timeOfDay, delayDays: 0 });
  });

  it('moves a time to the following midnight when quietEnd is 00:00', () => {
    const quietHours = { quietStart: '22:00', quietEnd: '00:00' };

    expect(applyQuietHours('23:00', quietHours)).toEqual({ timeOfDay: '00:00', delayDays: 1 });
  });

  it('keeps a time when quiet hours are off', () => {
    expect(applyQuietHours('23:00', null)).toEqual({ timeOfDay: '23:00', delayDays: 0 });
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
