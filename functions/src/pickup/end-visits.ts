import { getAlertId } from '@kinlatch/domain/entities/alert';
import {
  type Attendance,
  getAttendanceId,
  parseAttendanceId,
  type ReleaseMethod,
} from '@kinlatch/domain/entities/attendance';
import { getLatestCheckInAt } from '@kinlatch/domain/rules/check-in';
import type { PersonIdentity } from '@kinlatch/domain/rules/collectors';
import { isSameName } from '@kinlatch/domain/text';
import type { ActionContext } from '../actions/context';
import { resolveVisitAlerts, VISIT_ALERT_KINDS } from '../alerts/alerts';
import { listPresentEventIds, removePresence } from '../attendance/presence';
import { saveAttendance } from '../attendance/save-attendance';
import type { DocumentStore } from '../store/document-store';
import { loadAttendanceRecords } from './attendance-records';
import { closeOverrideRequest, findPendingRequest } from './override-requests';
import type { AttendanceRecord } from './pickup-refusal';

export interface Release {
  releasedAt: number;
  method: ReleaseMethod;
  /** `id` is null for an override, whose collector need not be on record. */
  collector: Pick<PersonIdentity, 'name' | 'userId'> & { id: string | null };
  overrideReason?: string;
}

/** Reads in one round trip everything that `endVisits` needs for a participant who is at one event. */
export function prefetchRelease(store: DocumentStore, attendanceId: string): Promise<unknown> {
  const { participantId } = parseAttendanceId(attendanceId);
  return Promise.all([
    loadAttendanceRecords(store, [attendanceId]),
    store.get('presences', participantId),
    store.get('pendingOverrides', participantId),
    ...VISIT_ALERT_KINDS.map(kind => store.get('alerts', getAlertId(kind, attendanceId))),
  ]);
}

async function listOtherOpenAttendances(
  context: ActionContext,
  { eventId, participantId }: Attendance,
  releasedAt: number,
): Promise<Attendance[]> {
  const attendanceIds = (await listPresentEventIds(context, participantId))
    .filter(id => id !== eventId)
    .map(id => getAttendanceId(id, participantId));
  await Promise.all(attendanceIds.map(id => prefetchRelease(context.store, id)));
  return (await context.store.getMany('attendances', attendanceIds)).filter(
    other => other.status === 'checked_in' && getLatestCheckInAt(other) <= releasedAt,
  );
}

/** Checks a participant out of `attendance`, and out of every other visit that began before the release. */
export async function endVisits(
  context: ActionContext,
  { participant, attendance }: AttendanceRecord,
  { releasedAt, method, collector, overrideReason }: Release,
): Promise<void> {
  const isSelfRelease =
    collector.userId === context.userId || isSameName(collector.name, context.actorName);
  const otherAttendances = await listOtherOpenAttendances(context, attendance, releasedAt);

  for (const before of [attendance, ...otherAttendances]) {
    saveAttendance(context, {
      participant,
      before,
      after: {
        ...before,
        status: 'checked_out',
        // Null only when an override arrives before its check-in, which later supplies the earlier time.
        checkedInAt: before.checkedInAt ?? releasedAt,
        checkedOutAt: releasedAt,
        releasedTo: collector.userId ?? collector.id,
        releasedToName: collector.name,
        releasedBy: context.userId,
        releasedByName: context.actorName,
        releaseMethod: method,
        overrideReason: overrideReason ?? null,
      },
      auditDetails: isSelfRelease ? { isSelfRelease } : undefined,
    });
    await removePresence(context, participant.id, before.eventId);
    await resolveVisitAlerts(context, before.id, 'released');
  }

  const request = await findPendingRequest(context, participant.id);
  if (request) {
    await closeOverrideRequest(context, request, 'released');
  }
}
