import type { ReportFilter } from '../contracts/reports';
import type { Attendance, Visit } from '../entities/attendance';
import type { OrgEvent } from '../entities/event';
import type { Cohort, EventFilterOption, PickupRecord, ReportTotals } from '../entities/reports';
import { groupByKey, sortByKey } from '../lists';
import { LATE_PICKUP_DELAY_MS } from './dashboard';

export interface SessionSummary {
  event: OrgEvent;
  cohorts: Cohort[];
}

/** The visits of an attendance, earliest first. A `no_show` has none. */
export function listVisits(attendance: Attendance): Visit[] {
  return attendance.status === 'no_show' ? [] : [...attendance.earlierVisits, attendance];
}

function listPickups(
  attendances: readonly Attendance[],
  isIncluded: (visit: Visit) => boolean,
): PickupRecord[] {
  return attendances.flatMap(attendance =>
    listVisits(attendance)
      .filter(isIncluded)
      .map(visit => ({
        participantId: attendance.participantId,
        releasedAt: visit.checkedOutAt,
        collectorName: visit.releasedToName,
        overrideReason: visit.overrideReason,
      })),
  );
}

export function buildCohorts(
  event: OrgEvent,
  attendances: readonly Attendance[],
  now: number,
): Cohort[] {
  const lateFrom = event.endsAt + LATE_PICKUP_DELAY_MS;
  const getId = ({ participantId }: Attendance): string => participantId;
  return [...groupByKey(attendances, ({ groupIds }) => groupIds.join()).values()].map(members => ({
    groupIds: members[0]?.groupIds ?? [],
    presentIds: members.filter(({ status }) => status !== 'no_show').map(getId),
    absentIds: members.filter(({ status }) => status === 'no_show').map(getId),
    latePickups: listPickups(members, ({ checkedOutAt }) => (checkedOutAt ?? now) >= lateFrom),
    overrides: listPickups(members, ({ releaseMethod }) => releaseMethod === 'override'),
  }));
}

export function matchesEventFilter(event: OrgEvent, { eventId, seriesId }: ReportFilter): boolean {
  return (
    (eventId === null || event.id === eventId) && (seriesId === null || event.seriesId === seriesId)
  );
}

export function matchesGroupFilter(
  { groupIds }: { groupIds: string[] },
  { groupId }: ReportFilter,
): boolean {
  return groupId === null || groupIds.includes(groupId);
}

export function listPresentIds({ cohorts }: SessionSummary): string[] {
  return cohorts.flatMap(({ presentIds }) => presentIds);
}

/** An event for other groups is a session of the filtered group only if one of its members checked in. */
export function applyReportFilter(
  summaries: readonly SessionSummary[],
  filter: ReportFilter,
): SessionSummary[] {
  return summaries
    .filter(({ event }) => matchesEventFilter(event, filter))
    .map(({ event, cohorts }) => ({
      event,
      cohorts: cohorts.filter(cohort => matchesGroupFilter(cohort, filter)),
    }))
    .filter(
      summary =>
        summary.event.groupIds.length === 0 ||
        matchesGroupFilter(summary.event, filter) ||
        listPresentIds(summary).length > 0,
    );
}

export function computeTotals(summaries: readonly SessionSummary[]): ReportTotals {
  const participantIds = new Set<string>();
  const sessions = summaries.map(summary => {
    const presentIds = listPresentIds(summary);
    presentIds.forEach(participantId => participantIds.add(participantId));
    const { id, name, startsAt } = summary.event;
    return { eventId: id, eventName: name, startsAt, checkInCount: presentIds.length };
  });
  const checkInCount = sessions.reduce((sum, session) => sum + session.checkInCount, 0);
  return {
    checkInCount,
    uniqueParticipantCount: participantIds.size,
    sessionCount: sessions.length,
    averageAttendance:
      sessions.length === 0 ? 0 : Math.round((10 * checkInCount) / sessions.length) / 10,
    sessions,
  };
}

/** Compares the unrounded averages. */
export function computeChangePercent(current: ReportTotals, previous: ReportTotals): number | null {
  if (current.sessionCount === 0 || previous.checkInCount === 0) {
    return null;
  }
  const getAverage = (totals: ReportTotals): number => totals.checkInCount / totals.sessionCount;
  return Math.round((100 * getAverage(current)) / getAverage(previous)) - 100;
}

/** `events` is in order of `startsAt`. The options with the most sessions come first. */
export function listEventOptions(events: readonly OrgEvent[]): EventFilterOption[] {
  const options = new Map<string, EventFilterOption>();
  for (const event of events) {
    const id = event.seriesId ?? event.id;
    options.set(id, {
      filterName: event.seriesId === null ? 'eventId' : 'seriesId',
      id,
      name: event.name,
      sessionCount: (options.get(id)?.sessionCount ?? 0) + 1,
      lastStartsAt: event.startsAt,
    });
  }
  return sortByKey([...options.values()].reverse(), ({ sessionCount }) => -sessionCount);
}
