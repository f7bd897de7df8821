import { exceedsReportLimit, getPresetRange, getPreviousRange } from './report-range';

describe('getPresetRange', () => {
  it.each([
    ['today', '2027-01-10', '2027-01-10'],
    ['last8Weeks', '2026-11-16', '2027-01-10'],
    ['lastMonth', '2026-12-01', '2026-12-31'],
    ['thisYear', '2027-01-01', '2027-01-10'],
  ])('resolves %s to %s through %s', (preset, fromDate, toDate) => {
    expect(getPresetRange(preset, '2027-01-10')).toEqual({ fromDate, toDate });
  });
});

describe('getPreviousRange', () => {
  it('has the same number of days and ends before fromDate', () => {
    expect(getPreviousRange({ fromDate: '2027-03-08', toDate: '2027-03-21' })).toEqual({
      fromDate: '2027-02-22',
      toDate: '2027-03-07',
    });
  });
});

describe('exceedsReportLimit', () => {
  it.each([
    ['2027-01-10', false],
    ['2027-01-11', true],
  ])('from 2025-01-10 to %s is %s', (toDate, expected) => {
    expect(exceedsReportLimit({ fromDate: '2025-01-10', toDate })).toBe(expected);
  });
});
