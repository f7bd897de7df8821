import type { Attendance } from '../entities/attendance';
import type { OrgEvent } from '../entities/event';
import type { Participant } from '../entities/participant';
import { MINUTE_MS } from '../time';
import { isExpectedAtEvent, isPastClose } from './event-schedule';

export const LATE_PICKUP_DELAY_MS = 15 * MINUTE_MS;

export interface EventCounts {
  checkedInCount: number;
  checkedOutCount: number;
  noShowCount: number;
}

export function countAttendances(attendances: readonly Attendance[], eventId: string): EventCounts {
  const counts = { checked_in: 0, checked_out: 0, no_show: 0 };
  for (const attendance of attendances) {
    if (attendance.eventId === eventId) {
      counts[attendance.status] += 1;
    }
  }
  return {
    checkedInCount: counts.checked_in,
    checkedOutCount: counts.checked_out,
    noShowCount: counts.no_show,
  };
}

export function countExpected(
  participants: readonly Participant[],
  event: Pick<OrgEvent, 'groupIds'>,
): number {
  return participants.filter(participant => isExpectedAtEvent(participant, event)).length;
}

/** Null when the participant has left or their pickup is not late yet. */
export function getPickupDelay(
  { status, eventEndsAt }: Pick<Attendance, 'status' | 'eventEndsAt'>,
  now: number,
): 'late' | 'overdue' | null {
  if (status !== 'checked_in' || now < eventEndsAt + LATE_PICKUP_DELAY_MS) {
    return null;
  }
  return isPastClose(eventEndsAt, now) ? 'overdue' : 'late';
}

/** Late and overdue attendances. A participant who has stayed on for another event is not late until that one ends. */
export function listDelayedPickups(attendances: readonly Attendance[], now: number): Attendance[] {
  const present = attendances.filter(({ status }) => status === 'checked_in');
  const delayed = present.filter(attendance => getPickupDelay(attendance, now) !== null);
  if (delayed.length === 0) {
    return delayed;
  }
  const stayingIds = new Set(
    present
      .filter(attendance => getPickupDelay(attendance, now) === null)
      .map(({ participantId }) => participantId),
  );
  return delayed.filter(({ participantId }) => !stayingIds.has(participantId));
}

function getActivityTime({ checkedInAt, checkedOutAt }: Attendance): number {
  return checkedOutAt ?? checkedInAt ?? 0;
}

/** The `limit` attendances with the latest check-in or release after `since`, newest first. One pass, since it runs after every check-in. */
export function listRecentActivity(
  attendances: readonly Attendance[],
  { since, limit }: { since: number; limit: number },
): Attendance[] {
  let recent: Attendance[] = [];
  for (const attendance of attendances) {
    const oldest = recent[limit - 1];
    if (getActivityTime(attendance) > (oldest ? getActivityTime(oldest) : since)) {
      recent = [...recent, attendance]
        .sort((first, second) => getActivityTime(second) - getActivityTime(first))
        .slice(0, limit);
    }
  }
  return recent;
}
