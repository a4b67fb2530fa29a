import fc from 'fast-check';
import { isInQuietHours } from './quietHours';
import { DAYS_OF_WEEK, getReminderTimes } from './reminders';

const IOS_NOTIFICATION_LIMIT = 64;
const OVERNIGHT = { quietStart: '22:00', quietEnd: '07:00' };
const DAILY_PROFILE = {
  remindersOn: true,
  reminderDays: DAYS_OF_WEEK,
  reminderTime: '10:00',
  quietHours: null,
};

function getTimes(
  nowText,
  { timeZone = 'America/New_York', isDriving = false, ...profileFields } = {},
) {
  const profile = { ...DAILY_PROFILE, ...profileFields };
  return getReminderTimes({ profile, now: new Date(nowText), timeZone, isDriving });
}

function expectFirstTimes(times, ...expectedTexts) {
  expect(times.slice(0, expectedTexts.length)).toEqual(expectedTexts.map(text => new Date(text)));
}

it('returns nothing while reminders are off', () => {
  expect(getTimes('2027-01-09T09:00-05:00', { remindersOn: false })).toEqual([]);
});

it('returns only the chosen days', () => {
  const times = getTimes('2027-01-09T09:00-05:00', { reminderDays: [2, 6] });

  expectFirstTimes(
    times,
    '2027-01-09T10:00-05:00',
    '2027-01-12T10:00-05:00',
    '2027-01-16T10:00-05:00',
  );
});

it('omits a time that would pass while it is being scheduled', () => {
  expectFirstTimes(getTimes('2027-01-09T09:59:59-05:00'), '2027-01-10T10:00-05:00');
});

it('keeps the reminder of yesterday that quiet hours moved to this morning', () => {
  const fields = { reminderDays: [5], reminderTime: '23:00', quietHours: OVERNIGHT };

  expectFirstTimes(
    getTimes('2027-01-09T06:00-05:00', fields),
    '2027-01-09T07:00-05:00',
    '2027-01-16T07:00-05:00',
  );
});

it('omits only the next twelve hours during a drive', () => {
  expectFirstTimes(
    getTimes('2027-01-09T09:00-05:00', { isDriving: true }),
    '2027-01-10T10:00-05:00',
  );
});

it.each([
  ['Pacific/Auckland', '2027-01-17T10:00+13:00'],
  ['Asia/Kolkata', '2027-01-10T10:00+05:30'],
  ['Pacific/Honolulu', '2027-01-10T10:00-10:00'],
])('takes the day and the time from the time zone %s', (timeZone, expectedText) => {
  expectFirstTimes(getTimes('2027-01-09T22:00Z', { timeZone, reminderDays: [0] }), expectedText);
});

describe('at a daylight saving change', () => {
  it('keeps the local time when the clocks go forward', () => {
    expectFirstTimes(getTimes('2027-03-13T09:00-05:00'), '2027-03-13T15:00Z', '2027-03-14T14:00Z');
  });

  it('keeps the local time when the clocks go back', () => {
    expectFirstTimes(getTimes('2027-11-06T09:00-04:00'), '2027-11-06T14:00Z', '2027-11-07T15:00Z');
  });

  it('moves a time in the skipped hour to the hour before', () => {
    const times = getTimes('2027-03-14T00:00-05:00', { reminderTime: '02:30' });

    expectFirstTimes(times, '2027-03-14T01:30-05:00', '2027-03-15T02:30-04:00');
  });

  it('omits that time when the hour before is quiet', () => {
    const quietHours = { quietStart: '22:00', quietEnd: '02:00' };

    const times = getTimes('2027-03-14T00:00-05:00', { reminderTime: '02:30', quietHours });

    expectFirstTimes(times, '2027-03-15T02:30-04:00');
  });

  it('returns a time in the repeated hour once', () => {
    const times = getTimes('2027-11-07T00:00-04:00', { reminderTime: '01:30' });

    expect(times[1]).toEqual(new Date('2027-11-08T01:30-05:00'));
  });

  it('ends the quiet hours of that night at the local quietEnd', () => {
    const times = getTimes('2027-03-13T12:00-05:00', {
      reminderTime: '23:00',
      quietHours: OVERNIGHT,
    });

    expectFirstTimes(times, '2027-03-14T07:00-04:00');
  });
});

describe.each(['Europe/London', 'America/Los_Angeles', 'Australia/Lord_Howe'])(
  'in %s',
  timeZone => {
    const timeOfDay = fc
      .integer({ min: 0, max: 24 * 60 - 1 })
      .map(minutes => new Date(minutes * 60_000).toISOString().slice(11, 16));
    const inputs = fc.record({
      now: fc.date({
        min: new Date('2027-01-01'),
        max: new Date('2029-01-01'),
        noInvalidDate: true,
      }),
      reminderTime: timeOfDay,
      quietHours: fc.record({ quietStart: timeOfDay, quietEnd: timeOfDay }),
    });

    const clock = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });

    function assertForAllInputs(assertTimes) {
      fc.assert(
        fc.property(inputs, ({ now, ...fields }) =>
          assertTimes(getTimes(now, { ...fields, timeZone }), fields),
        ),
        { seed: 6, numRuns: 40 },
      );
    }

    it('returns no time inside quiet hours', () => {
      assertForAllInputs((times, { quietHours }) => {
        expect(times.filter(time => isInQuietHours(clock.format(time), quietHours))).toEqual([]);
      });
    });

    it('returns no time twice', () => {
      assertForAllInputs(times => {
        expect(new Set(times.map(Number)).size).toBe(times.length);
      });
    });

    it('returns no more times than iOS keeps', () => {
      assertForAllInputs(times => {
        expect(times.length).toBeLessThanOrEqual(IOS_NOTIFICATION_LIMIT);
      });
    });
  },
);
