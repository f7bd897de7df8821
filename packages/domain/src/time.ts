import type { Moment } from 'moment';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE_FORMAT = 'YYYY-MM-DD';

export interface Clock {
  now: () => number;
}

/** `moment.tz.zone` also accepts spellings such as `Europe_London`, on which Intl throws. */
export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name)?.name === name;
}

export function toZonedMoment(instant: number, timezone: string): Moment {
  return moment.tz(instant, timezone);
}

export function getCalendarDate(instant: number, timezone: string): string {
  return toZonedMoment(instant, timezone).format(DATE_FORMAT);
}

/** The instant at which `timezone` shows `time` (`HH:mm`) on `date`. */
export function getInstant(date: string, time: string, timezone: string): number {
  return moment.tz(`${date} ${time}`, `${DATE_FORMAT} HH:mm`, timezone).valueOf();
}

export function getStartOfDay(date: string, timezone: string): number {
  return getInstant(date, '00:00', timezone);
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date, DATE_FORMAT).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Completed months. A birth day that a month lacks completes on the 1st of the following month. */
export function getAgeInMonths(birthDate: string, today: string): number {
  const [birthYear = 0, birthMonth = 0, birthDay = 0] = birthDate.split('-').map(Number);
  const [year = 0, month = 0, day = 0] = today.split('-').map(Number);
  return (year - birthYear) * 12 + (month - birthMonth) - (day < birthDay ? 1 : 0);
}

export function getAgeInYears(birthDate: string, today: string): number {
  return Math.floor(getAgeInMonths(birthDate, today) / 12);
}
