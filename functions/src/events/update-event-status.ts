import { buildAttendance, getAttendanceId } from '@kinlatch/domain/entities/attendance';
import type { EventStatus, OrgEvent } from '@kinlatch/domain/entities/event';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { getEventStatus, isPastClose } from '@kinlatch/domain/rules/event-schedule';
import type { OrgContext } from '../actions/context';
import type { Dependencies } from '../dependencies';
import { runJobTransaction } from '../jobs/run-job-transaction';
import { auditEvent } from './audit-event';
import { readExpectedParticipants } from './event-roster';
import { raiseOverdueAlerts } from './raise-overdue-alerts';

/** Rereads the event under lock. Returns null unless it is due to take `status` and has not taken it yet. */
async function getDueEvent(
  { store, organisation, now }: OrgContext,
  eventId: string,
  status: EventStatus,
): Promise<OrgEvent | null> {
  const event = await store.getOrRefuse('events', eventId);
  const isDue =
    event.status !== status && getEventStatus(event, organisation.settings, now) === status;
  return isDue ? event : null;
}

async function storeStatus(
  context: OrgContext,
  eventId: string,
  status: EventStatus,
  auditDetails?: object,
): Promise<void> {
  const before = await getDueEvent(context, eventId, status);
  if (before) {
    const after = { ...before, status };
    context.store.set('events', after);
    context.store.delete('eventSummaries', eventId);
    auditEvent(context, { before, after }, auditDetails);
  }
}

/** Reads each attendance by id first, so that a concurrent check-in conflicts instead of being overwritten. */
async function markNoShows(
  context: OrgContext,
  eventId: string,
  expected: readonly Participant[],
): Promise<number> {
  const [event, attendances] = await Promise.all([
    getDueEvent(context, eventId, 'closed'),
    context.store.getMany(
      'attendances',
      expected.map(({ id }) => getAttendanceId(eventId, id)),
    ),
  ]);
  if (!event) {
    return 0;
  }
  const recordedIds = new Set(attendances.map(({ participantId }) => participantId));
  const absent = expected.filter(
    ({ id, createdAt }) => createdAt <= event.endsAt && !recordedIds.has(id),
  );
  absent.forEach(participant =>
    context.store.set('attendances', buildAttendance(event, participant)),
  );
  return absent.length;
}

/** Stores `closed` last, so that the next run resumes a close that was interrupted. */
async function closeEvent(dependencies: Dependencies, event: OrgEvent, now: number): Promise<void> {
  const step = { action: 'closeEvent', orgId: event.orgId, now };
  await raiseOverdueAlerts(dependencies, event, now);
  let noShowCount = 0;
  for await (const page of readExpectedParticipants(dependencies, event)) {
    noShowCount += await runJobTransaction(dependencies, step, context =>
      markNoShows(context, event.id, page),
    );
  }
  await runJobTransaction(dependencies, step, context =>
    storeStatus(context, event.id, 'closed', { noShowCount }),
  );
}

/** Opens or closes an event if that is due. After downtime a scheduled event closes directly. */
export function updateEventStatus(
  dependencies: Dependencies,
  event: OrgEvent,
  now: number,
): Promise<void> {
  return isPastClose(event.endsAt, now)
    ? closeEvent(dependencies, event, now)
    : runJobTransaction(dependencies, { action: 'openEvent', orgId: event.orgId, now }, context =>
        storeStatus(context, event.id, 'open'),
      );
}
