import type { OrgEvent } from '../entities/event';
import type { InsightRecord, PickupRecord } from '../entities/reports';
import { listPresentIds, type SessionSummary } from './report-totals';

const ABSENCE_STREAK_LENGTH = 3;

// Every `summaries` parameter in this module is in order of `startsAt`.

function buildRecord(
  participantId: string,
  event: OrgEvent | undefined,
  pickup: PickupRecord | null = null,
): InsightRecord {
  return {
    participantId,
    session: event ? { name: event.name, startsAt: event.startsAt, endsAt: event.endsAt } : null,
    pickup,
  };
}

/** Participants who were a `no_show` at their last three sessions, the latest of them at or after `rangeStart`. */
export function listAbsentees(
  summaries: readonly SessionSummary[],
  rangeStart: number,
): InsightRecord[] {
  const lastAttendedEvents = new Map<string, OrgEvent>();
  const streaks = new Map<string, { length: number; lastStartsAt: number }>();
  for (const { event, cohorts } of summaries) {
    for (const { presentIds, absentIds } of cohorts) {
      for (const id of presentIds) {
        lastAttendedEvents.set(id, event);
        streaks.delete(id);
      }
      for (const id of absentIds) {
        streaks.set(id, {
          length: (streaks.get(id)?.length ?? 0) + 1,
          lastStartsAt: event.startsAt,
        });
      }
    }
  }
  return [...streaks]
    .filter(
      ([, { length, lastStartsAt }]) =>
        length >= ABSENCE_STREAK_LENGTH && lastStartsAt >= rangeStart,
    )
    .map(([id]) => buildRecord(id, lastAttendedEvents.get(id)));
}

/** The check-ins of `summaries` that are the participant's earliest in `unfilteredSummaries`. */
export function listFirstVisits(
  summaries: readonly SessionSummary[],
  unfilteredSummaries: readonly SessionSummary[],
): InsightRecord[] {
  const firstEventIds = new Map<string, string>();
  for (const summary of [...unfilteredSummaries].reverse()) {
    listPresentIds(summary).forEach(id => firstEventIds.set(id, summary.event.id));
  }
  return summaries.flatMap(summary =>
    listPresentIds(summary)
      .filter(id => firstEventIds.get(id) === summary.event.id)
      .map(id => buildRecord(id, summary.event)),
  );
}

export function listPickupInsights(
  summaries: readonly SessionSummary[],
  kind: 'latePickups' | 'overrides',
): InsightRecord[] {
  return summaries.flatMap(({ event, cohorts }) =>
    cohorts
      .flatMap(cohort => cohort[kind])
      .map(pickup => buildRecord(pickup.participantId, event, pickup)),
  );
}
