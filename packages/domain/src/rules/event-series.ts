import type { EventTimes } from '../entities/event';
import { addDays, DAY_MS, getCalendarDate, getInstant, toZonedMoment } from '../time';

export interface RepeatRule {
  /** 0 is Sunday. */
  weekdays: number[];
  /** Inclusive. */
  untilDate: string;
}

/** `HH:mm` in `timezone`. */
export function getWallClockTime(instant: number, timezone: string): string {
  return toZonedMoment(instant, timezone).format('HH:mm');
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function getMaxRepeatDate(startsAt: number, timezone: string): string {
  return getCalendarDate(toZonedMoment(startsAt, timezone).add(1, 'year').valueOf(), timezone);
}

/** The dates after `firstDate` on which `rule` repeats an event. */
export function listRepeatDates(firstDate: string, rule: RepeatRule): string[] {
  const dayCount = Math.max(0, countDaysBetween(firstDate, rule.untilDate));
  const firstWeekday = getWeekday(firstDate);
  return Array.from({ length: dayCount }, (_, index) => index + 1)
    .filter(dayOffset => rule.weekdays.includes((firstWeekday + dayOffset) % 7))
    .map(dayOffset => addDays(firstDate, dayOffset));
}

/** Moves `times` so that they start on `date`, keeping both wall-clock times across daylight saving. */
export function moveTimesToDate(times: EventTimes, date: string, timezone: string): EventTimes {
  const dayOffset = countDaysBetween(getCalendarDate(times.startsAt, timezone), date);
  const moveInstant = (instant: number): number =>
    getInstant(
      addDays(getCalendarDate(instant, timezone), dayOffset),
      getWallClockTime(instant, timezone),
      timezone,
    );
  const startsAt = moveInstant(times.startsAt);
  const endsAt = moveInstant(times.endsAt);
  // A start inside the hour that daylight saving skips moves forward, and can pass the end.
  return {
    startsAt,
    endsAt: endsAt > startsAt ? endsAt : startsAt + times.endsAt - times.startsAt,
  };
}

/**
 * The end after its wall-clock time is set to `time`. An event shorter than a day ends at the first
 * such time after its start, so that 20:00 to 08:00 runs overnight. A longer one keeps its end date.
 */
export function getEndAtTime(times: EventTimes, time: string, timezone: string): number {
  if (times.endsAt - times.startsAt >= DAY_MS) {
    return getInstant(getCalendarDate(times.endsAt, timezone), time, timezone);
  }
  const startDate = getCalendarDate(times.startsAt, timezone);
  const sameDayEnd = getInstant(startDate, time, timezone);
  return sameDayEnd >= times.startsAt
    ? sameDayEnd
    : getInstant(addDays(startDate, 1), time, timezone);
}
