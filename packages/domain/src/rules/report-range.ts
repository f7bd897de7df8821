import { addDays, DAY_MS, getAgeInYears } from '../time';

const MAX_REPORT_YEARS = 2;

/** Both dates are inclusive, in the organisation's time zone. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export const RANGE_PRESETS = [
  'today',
  'last7Days',
  'last4Weeks',
  'last8Weeks',
  'lastMonth',
  'thisYear',
  'last12Months',
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

const TRAILING_DAY_COUNTS = {
  today: 1,
  last7Days: 7,
  last4Weeks: 28,
  last8Weeks: 56,
  last12Months: 365,
};

export function getPresetRange(preset: RangePreset, today: string): DateRange {
  if (preset === 'thisYear') {
    return { fromDate: `${today.slice(0, 4)}-01-01`, toDate: today };
  }
  if (preset === 'lastMonth') {
    const toDate = addDays(`${today.slice(0, 7)}-01`, -1);
    return { fromDate: `${toDate.slice(0, 7)}-01`, toDate };
  }
  return { fromDate: addDays(today, 1 - TRAILING_DAY_COUNTS[preset]), toDate: today };
}

/** The range of equal length that ends on the day before `fromDate`. */
export function getPreviousRange({ fromDate, toDate }: DateRange): DateRange {
  const dayCount = (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS + 1;
  return { fromDate: addDays(fromDate, -dayCount), toDate: addDays(fromDate, -1) };
}

/** `toDate` may be the anniversary of `fromDate` itself. */
export function exceedsReportLimit({ fromDate, toDate }: DateRange): boolean {
  return getAgeInYears(fromDate, addDays(toDate, -1)) >= MAX_REPORT_YEARS;
}
