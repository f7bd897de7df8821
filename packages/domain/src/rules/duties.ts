import type { OrgEvent } from '../entities/event';
import type { OrganisationSettings } from '../entities/organisation';
import type { Duty, DutyEventFields, Team } from '../entities/volunteers';
import { sortByKey } from '../lists';
import { isSameName } from '../text';
import { DAY_MS, getCalendarDate } from '../time';
import { getCheckInOpensAt } from './event-schedule';

export interface DutyCoverage {
  /** Includes duties that are done. */
  confirmedCount: number;
  waitingCount: number;
  openCount: number;
}

export interface EventDuties extends DutyEventFields {
  duties: Duty[];
}

/** True while the duty has an assignee and is neither done nor cancelled. */
export function isDutyPending({ status }: Duty): boolean {
  return status === 'assigned' || status === 'confirmed';
}

export function hasDutyEnded(duty: Duty, now: number): boolean {
  return duty.eventEndsAt <= now;
}

/** True while the assignee is still expected to serve. */
export function isDutyExpected(duty: Duty, now: number): boolean {
  return isDutyPending(duty) && !hasDutyEnded(duty, now);
}

export function isDutyFillable(duty: Duty, now: number): boolean {
  return duty.status === 'open' && !hasDutyEnded(duty, now);
}

/** A duty begins when check-in opens, since that is when its work starts. */
export function hasDutyBegun(duty: Duty, settings: OrganisationSettings, now: number): boolean {
  return now >= getCheckInOpensAt({ startsAt: duty.eventStartsAt }, settings);
}

export function listMemberTeams(teams: readonly Team[], userId: string): Team[] {
  return teams.filter(({ memberUserIds }) => memberUserIds.includes(userId));
}

export function isInDutyTeam(duty: Duty, teams: readonly Team[], userId: string): boolean {
  return teams.some(team => team.id === duty.teamId && team.memberUserIds.includes(userId));
}

/** One day before the start. Null when that has passed, since the assignee was told more recently. */
export function getRemindAt(eventStartsAt: number, now: number): number | null {
  return eventStartsAt - DAY_MS > now ? eventStartsAt - DAY_MS : null;
}

/** Includes the event's date, so that only a move to another day produces a second reminder. */
export function getReminderIdPrefix(duty: Duty, timezone: string): string {
  return `duty-${duty.id}-${getCalendarDate(duty.eventStartsAt, timezone)}`;
}

export function assignDuty(duty: Duty, userId: string, now: number): Duty {
  return {
    ...duty,
    userId,
    status: 'assigned',
    decline: null,
    declinedUserIds: duty.declinedUserIds.filter(declinedUserId => declinedUserId !== userId),
    remindAt: getRemindAt(duty.eventStartsAt, now),
  };
}

export function reopenDuty(duty: Duty): Duty {
  return { ...duty, userId: null, status: 'open', remindAt: null };
}

export function getDutyCoverage(duties: readonly Duty[]): DutyCoverage {
  const countStatus = (status: Duty['status']): number =>
    duties.filter(duty => duty.status === status).length;
  return {
    confirmedCount: countStatus('confirmed') + countStatus('done'),
    waitingCount: countStatus('assigned'),
    openCount: countStatus('open'),
  };
}

/** Orders by start, keeps the duties of one event together, and orders those by `sortIndex`. */
export function sortDuties(duties: readonly Duty[]): Duty[] {
  const byIndex = sortByKey(duties, ({ sortIndex }) => sortIndex);
  const byEvent = sortByKey(byIndex, ({ eventId }) => eventId);
  return sortByKey(byEvent, ({ eventStartsAt }) => eventStartsAt);
}

/** One entry for each event, by start time. */
export function groupDutiesByEvent(duties: readonly Duty[]): EventDuties[] {
  const events = new Map<string, EventDuties>();
  for (const duty of sortDuties(duties)) {
    const { eventId, eventName, eventStartsAt, eventEndsAt } = duty;
    const event = events.get(eventId) ?? {
      eventId,
      eventName,
      eventStartsAt,
      eventEndsAt,
      duties: [],
    };
    event.duties.push(duty);
    events.set(eventId, event);
  }
  return [...events.values()];
}

export function getNextSortIndex(duties: readonly Duty[]): number {
  return Math.max(-1, ...duties.map(({ sortIndex }) => sortIndex)) + 1;
}

/** The uncancelled events of the series that follow `source` and have not ended, by start time. */
export function listCopyTargets(
  source: OrgEvent,
  seriesEvents: readonly OrgEvent[],
  now: number,
): OrgEvent[] {
  return sortByKey(
    seriesEvents.filter(
      ({ startsAt, endsAt, cancelledAt }) =>
        startsAt > source.startsAt && endsAt > now && cancelledAt === null,
    ),
    ({ startsAt }) => startsAt,
  );
}

/** The `sourceDuties` that have no counterpart, by team and title, in `existingDuties`. */
export function listMissingDuties(
  sourceDuties: readonly Duty[],
  existingDuties: readonly Duty[],
): Duty[] {
  const unmatched = [...existingDuties];
  const missing: Duty[] = [];
  for (const duty of sourceDuties) {
    const matchIndex = unmatched.findIndex(
      ({ teamId, title }) => teamId === duty.teamId && isSameName(title, duty.title),
    );
    if (matchIndex === -1) {
      missing.push(duty);
    } else {
      unmatched.splice(matchIndex, 1);
    }
  }
  return missing;
}
