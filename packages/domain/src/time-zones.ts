import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import { removeDuplicates } from './lists';

export function listCountryTimeZones(countryCode: string): string[] {
  return moment.tz.zonesForCountry(countryCode) ?? [];
}

/** The zones that some country uses, which excludes legacy aliases such as `US/Central`. */
export function listInhabitedTimeZones(): string[] {
  return removeDuplicates(moment.tz.countries().flatMap(listCountryTimeZones));
}

/** "New York" for `America/New_York`. */
export function getTimeZoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Formats the offset of `timezone` at `instant` as "GMT−6" or "GMT+5:30". */
export function formatUtcOffset(timezone: string, instant: number): string {
  // moment-timezone counts minutes west of Greenwich.
  const minutesWest = moment.tz.zone(timezone)?.utcOffset(instant) ?? 0;
  const hourCount = Math.floor(Math.abs(minutesWest) / 60);
  const minuteCount = Math.abs(minutesWest) % 60;
  return `GMT${minutesWest > 0 ? '−' : '+'}${hourCount}${minuteCount === 0 ? '' : `:${minuteCount}`}`;
}
