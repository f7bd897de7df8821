import type { EventStatus, OrgEvent } from '../entities/event';
import type { OrganisationSettings } from '../entities/organisation';
import type { Participant } from '../entities/participant';
import { addDays, getStartOfDay, HOUR_MS, MINUTE_MS } from '../time';

export const EVENT_CLOSE_DELAY_MS = 2 * HOUR_MS;

export function getCheckInOpensAt(
  event: Pick<OrgEvent, 'startsAt'>,
  settings: OrganisationSettings,
): number {
  return event.startsAt - settings.checkInOpensMin * MINUTE_MS;
}

/** A cancellation after `instant` does not count, so that a queued check-in is judged by its device time. */
export function isCheckInOpen(
  event: OrgEvent,
  settings: OrganisationSettings,
  instant: number,
): boolean {
  const isCancelled = event.cancelledAt !== null && event.cancelledAt <= instant;
  return !isCancelled && instant >= getCheckInOpensAt(event, settings) && instant <= event.endsAt;
}

/** True once an event that ends at `endsAt` is due to close, from when a pickup is overdue. */
export function isPastClose(endsAt: number, now: number): boolean {
  return now >= endsAt + EVENT_CLOSE_DELAY_MS;
}

export function getEventStatus(
  event: OrgEvent,
  settings: OrganisationSettings,
  now: number,
): EventStatus {
  if (event.cancelledAt !== null) {
    return 'cancelled';
  }
  if (now < getCheckInOpensAt(event, settings)) {
    return 'scheduled';
  }
  return isPastClose(event.endsAt, now) ? 'closed' : 'open';
}

/** True when any part of the check-in window falls on `date` in the organisation's time zone. */
export function isEventOnDate(
  event: OrgEvent,
  organisation: { timezone: string; settings: OrganisationSettings },
  date: string,
): boolean {
  const { timezone, settings } = organisation;
  return (
    event.endsAt >= getStartOfDay(date, timezone) &&
    getCheckInOpensAt(event, settings) < getStartOfDay(addDays(date, 1), timezone)
  );
}

export function isExpectedAtEvent(
  participant: Pick<Participant, 'archived' | 'groupIds'>,
  event: Pick<OrgEvent, 'groupIds'>,
): boolean {
  return (
    !participant.archived &&
    (event.groupIds.length === 0 ||
      event.groupIds.some(groupId => participant.groupIds.includes(groupId)))
  );
}

/** Counted from the event's end, so that a morning code is still valid at an evening pickup. */
export function getCodeExpiresAt(
  issuedAt: number,
  event: Pick<OrgEvent, 'endsAt'>,
  settings: OrganisationSettings,
): number {
  return Math.max(issuedAt, event.endsAt) + settings.codeExpiryMin * MINUTE_MS;
}
