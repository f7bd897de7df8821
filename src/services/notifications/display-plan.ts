import { DAY_MS } from '@kinlatch/domain/time';
import type { LocalNotification, ScheduledNotification } from '../device/notification-service';

const LOG_LIFETIME_MS = 2 * DAY_MS;

/** For each notification id, the phone's time at which it was displayed or is scheduled to be. */
export type DisplayLog = Record<string, number>;

export interface DisplayCandidates {
  /** New inbox items. */
  received: readonly LocalNotification[];
  reminders: readonly ScheduledNotification[];
}

export interface DisplayPlan {
  toDisplay: LocalNotification[];
  toSchedule: ScheduledNotification[];
  log: DisplayLog;
}

/**
 * Decides what the phone shows. A scheduled reminder and the server's notification for it share
 * an id, and whichever comes first suppresses the other.
 */
export function planDisplay(
  log: DisplayLog,
  { received, reminders }: DisplayCandidates,
  now: number,
): DisplayPlan {
  const displayTimes = new Map(
    Object.entries(log).filter(([, time]) => time <= now && time > now - LOG_LIFETIME_MS),
  );
  const toDisplay = received.filter(({ id }) => !displayTimes.has(id));
  toDisplay.forEach(({ id }) => displayTimes.set(id, now));
  const toSchedule = reminders.filter(({ id, firesAt }) => firesAt > now && !displayTimes.has(id));
  toSchedule.forEach(({ id, firesAt }) => displayTimes.set(id, firesAt));
  return { toDisplay, toSchedule, log: Object.fromEntries(displayTimes) };
}
