import type { Attendance } from '@kinlatch/domain/entities/attendance';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getEventStatus, isPastClose } from '@kinlatch/domain/rules/event-schedule';
import type { OrgContext } from '../actions/context';
import { resolveAlert } from '../alerts/alerts';
import type { Dependencies } from '../dependencies';
import { runJobTransaction } from '../jobs/run-job-transaction';
import { readPages } from '../store/read-pages';

export function affectsAttendances(before: OrgEvent, after: OrgEvent): boolean {
  return (['name', 'startsAt', 'endsAt', 'cancelledAt'] as const).some(
    field => before[field] !== after[field],
  );
}

/**
 * Brings an attendance in line with its changed event. A `no_show` is removed from an event that is
 * now cancelled or not yet over, and an overdue alert from one that is not yet over.
 */
export async function refreshAttendance(
  context: OrgContext,
  attendance: Attendance,
): Promise<void> {
  const { store, organisation, now } = context;
  const event = await store.getOrRefuse('events', attendance.eventId);
  const isObsolete =
    attendance.status === 'no_show' &&
    getEventStatus(event, organisation.settings, now) !== 'closed';
  store.set('attendances', {
    ...attendance,
    eventName: event.name,
    eventStartsAt: event.startsAt,
    eventEndsAt: event.endsAt,
    deletedAt: isObsolete ? now : null,
  });
  if (attendance.status === 'checked_in' && !isPastClose(event.endsAt, now)) {
    await resolveAlert(context, 'overdue_pickup', attendance.id, 'dismissed');
  }
}

/** Refreshes every attendance of an event that has `hasStaleAttendances`, then clears the flag. */
export async function refreshStaleAttendances(
  dependencies: Dependencies,
  flaggedEvent: OrgEvent,
  now: number,
): Promise<void> {
  const { orgId, id: eventId } = flaggedEvent;
  const step = { action: 'saveEvent', orgId, now };
  for await (const page of readPages(dependencies, orgId, 'attendances', [
    ['eventId', '==', eventId],
  ])) {
    await runJobTransaction(dependencies, step, async context => {
      const attendanceIds = page.map(({ id }) => id);
      const attendances = await context.store.getMany('attendances', attendanceIds);
      await Promise.all(attendances.map(attendance => refreshAttendance(context, attendance)));
    });
  }
  await runJobTransaction(dependencies, step, async ({ store }) => {
    const event = await store.getOrRefuse('events', eventId);
    // After a change during this run the earlier pages are stale again, so the flag stays set.
    store.set('events', { ...event, hasStaleAttendances: affectsAttendances(flaggedEvent, event) });
    store.delete('eventSummaries', eventId);
  });
}
