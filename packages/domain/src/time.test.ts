import {
  addDays,
  getAgeInMonths,
  getAgeInYears,
  getCalendarDate,
  getInstant,
  getStartOfDay,
  HOUR_MS,
  isTimeZone,
} from './time';

describe('getCalendarDate', () => {
  it.each([
    ['America/Chicago', '2027-06-16'],
    ['Pacific/Honolulu', '2027-06-16'],
    ['Pacific/Auckland', '2027-06-17'],
  ])('returns the date in %s', (timezone, expectedDate) => {
    expect(getCalendarDate(Date.parse('2027-06-17T00:30:00Z'), timezone)).toBe(expectedDate);
  });
});

describe('getInstant', () => {
  it.each([
    ['2027-03-07', '2027-03-07T15:00:00Z'],
    ['2027-03-14', '2027-03-14T14:00:00Z'],
  ])('applies the UTC offset in force on %s', (date, expectedInstant) => {
    expect(getInstant(date, '09:00', 'America/Chicago')).toBe(Date.parse(expectedInstant));
  });
});

describe('getStartOfDay', () => {
  it('makes the first day of daylight saving time 23 hours long', () => {
    const [start, end] = ['2027-03-14', '2027-03-15'].map(date =>
      getStartOfDay(date, 'America/Chicago'),
    );
    expect(end - start).toBe(23 * HOUR_MS);
  });
});

describe('addDays', () => {
  it.each([
    ['2024-02-28', 1, '2024-02-29'],
    ['2027-02-28', 1, '2027-03-01'],
    ['2027-01-01', -1, '2026-12-31'],
  ])('moves %s by %i days to %s', (date, dayCount, expectedDate) => {
    expect(addDays(date, dayCount)).toBe(expectedDate);
  });
});

describe('getAgeInMonths', () => {
  it.each([
    ['2026-01-31', 0],
    ['2026-02-28', 0],
    ['2026-03-01', 1],
    ['2027-01-31', 12],
  ])('counts the completed months from 2026-01-31 to %s', (today, expectedMonths) => {
    expect(getAgeInMonths('2026-01-31', today)).toBe(expectedMonths);
  });
});

describe('getAgeInYears', () => {
  it.each([
    ['2027-02-28', 2],
    ['2027-03-01', 3],
    ['2028-02-28', 3],
    ['2028-02-29', 4],
  ])('gives a child born on 2024-02-29 their age on %s', (today, expectedAge) => {
    expect(getAgeInYears('2024-02-29', today)).toBe(expectedAge);
  });
});

describe('isTimeZone', () => {
  it.each([
    ['Europe/London', true],
    ['Europe/Atlantis', false],
    ['Europe_London', false],
  ])('judges %s', (name, expectedResult) => {
    expect(isTimeZone(name)).toBe(expectedResult);
  });
});
