import { type Attendance, getLatestVisit } from '@kinlatch/domain/entities/attendance';
import { getFullName, type Participant } from '@kinlatch/domain/entities/participant';
import { EVENT_CLOSE_DELAY_MS } from '@kinlatch/domain/rules/event-schedule';
import { MINUTE_MS } from '@kinlatch/domain/time';
import type { OrgContext } from '../actions/context';
import { recordAudit } from '../audit/record-audit';

interface AttendanceChange {
  participant: Participant;
  before: Attendance | undefined;
  after: Attendance;
  /** Further fields for the audit entry's `after`. */
  auditDetails?: object;
}

function toAuditSnapshot(attendance: Attendance): object {
  const visitFields = Object.entries(getLatestVisit(attendance)).filter(
    ([, value]) => value !== null,
  );
  return {
    eventName: attendance.eventName,
    status: attendance.status,
    ...Object.fromEntries(visitFields),
  };
}

/** Writes an attendance with its audit entry, and invalidates the event's cached report summary. */
export function saveAttendance(
  context: OrgContext,
  { participant, before, after, auditDetails }: AttendanceChange,
): void {
  context.store.set('attendances', after);
  // Only a closed event has a summary. Deleting it earlier would make every station write one shared document.
  if (context.now >= after.eventEndsAt + EVENT_CLOSE_DELAY_MS - MINUTE_MS) {
    context.store.delete('eventSummaries', after.eventId);
  }
  recordAudit(context, {
    entityType: 'attendance',
    entityId: after.id,
    entityName: getFullName(participant),
    participantIds: [participant.id],
    before: before && toAuditSnapshot(before),
    after: after.deletedAt === null ? { ...toAuditSnapshot(after), ...auditDetails } : null,
  });
}
