import fc from 'fast-check';
import { addDays, getCalendarDate, getInstant } from '../time';
import {
  getEndAtTime,
  getMaxRepeatDate,
  getWallClockTime,
  listRepeatDates,
  moveTimesToDate,
} from './event-series';

const CHICAGO = 'America/Chicago';

const parseLocal = text => getInstant(text.slice(0, 10), text.slice(11), CHICAGO);
const buildTimes = (start, end) => ({ startsAt: parseLocal(start), endsAt: parseLocal(end) });

describe('listRepeatDates', () => {
  it('lists the chosen weekdays after firstDate, including untilDate', () => {
    expect(listRepeatDates('2027-01-10', { weekdays: [0, 3], untilDate: '2027-01-20' })).toEqual([
      '2027-01-13',
      '2027-01-17',
      '2027-01-20',
    ]);
  });

  it('is empty when untilDate precedes firstDate', () => {
    expect(listRepeatDates('2027-01-10', { weekdays: [0], untilDate: '2027-01-03' })).toEqual([]);
  });
});

describe('getMaxRepeatDate', () => {
  it('counts a year from the local date, not the UTC date', () => {
    expect(getMaxRepeatDate(parseLocal('2027-06-16 19:30'), CHICAGO)).toBe('2028-06-16');
  });
});

describe('moveTimesToDate', () => {
  it('keeps both wall-clock times on any date in any zone', () => {
    const zones = fc.constantFrom(
      CHICAGO,
      'Europe/London',
      'Pacific/Auckland',
      'Australia/Lord_Howe',
    );
    fc.assert(
      fc.property(zones, fc.integer({ min: 1, max: 366 }), (timezone, dayOffset) => {
        const date = addDays('2027-01-10', dayOffset);
        const [startsAt, endsAt] = ['09:00', '17:30'].map(time =>
          getInstant('2027-01-10', time, timezone),
        );

        const moved = moveTimesToDate({ startsAt, endsAt }, date, timezone);

        expect(getCalendarDate(moved.startsAt, timezone)).toBe(date);
        expect(getWallClockTime(moved.startsAt, timezone)).toBe('09:00');
        expect(getWallClockTime(moved.endsAt, timezone)).toBe('17:30');
      }),
      { seed: 7, numRuns: 200 },
    );
  });

  it('keeps the end time of an overnight event on the night that the clocks change', () => {
    const times = buildTimes('2027-03-06 20:00', '2027-03-07 08:00');
    expect(moveTimesToDate(times, '2027-03-13', CHICAGO)).toEqual(
      buildTimes('2027-03-13 20:00', '2027-03-14 08:00'),
    );
  });

  it('keeps the duration when the start falls in the skipped hour', () => {
    const times = buildTimes('2027-03-07 02:30', '2027-03-07 03:15');
    expect(moveTimesToDate(times, '2027-03-14', CHICAGO)).toEqual(
      buildTimes('2027-03-14 03:30', '2027-03-14 04:15'),
    );
  });
});

describe('getEndAtTime', () => {
  it.each([
    ['moves an earlier time to the next day', '2027-01-15 21:30', '08:00', '2027-01-16 08:00'],
    ['moves a later time back to the start date', '2027-01-16 08:00', '22:00', '2027-01-15 22:00'],
    [
      'keeps the end date of an event of several days',
      '2027-01-17 21:00',
      '12:00',
      '2027-01-17 12:00',
    ],
  ])('%s', (_title, end, time, expectedEnd) => {
    expect(getEndAtTime(buildTimes('2027-01-15 20:00', end), time, CHICAGO)).toBe(
      parseLocal(expectedEnd),
    );
  });
});
