import type { OverrideDetails } from '@kinlatch/domain/contracts/pickup';
import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import { isRestrictedName } from '@kinlatch/domain/rules/collectors';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { notifyGuardians } from '../attendance/notify-guardians';
import { getAccessibleParticipant } from '../contacts/participant-access';
import { endVisits, prefetchRelease } from './end-visits';
import { type AttendanceRecord, createReleasedRefusal } from './pickup-refusal';

export function assertCollectorUnrestricted(
  contacts: ParticipantContacts,
  collectorName: string,
  today: string,
): void {
  if (isRestrictedName(contacts, collectorName, today)) {
    throw new RefusalError(
      'collector_restricted',
      `collectorName matches a restriction of participant ${contacts.id}`,
    );
  }
}

/** Reads the open visit that an override request made at `requestedAt` concerns. */
export async function getRequestedVisit(
  context: ActionContext,
  { eventId, participantId, collectorName }: OverrideDetails,
  requestedAt: number,
): Promise<AttendanceRecord> {
  const attendanceId = getAttendanceId(eventId, participantId);
  const [record, attendance] = await Promise.all([
    getAccessibleParticipant(context, participantId, ['staff']),
    context.store.get('attendances', attendanceId),
    prefetchRelease(context.store, attendanceId),
  ]);
  if (attendance?.status === 'checked_out') {
    throw createReleasedRefusal('already_released', [{ ...record, attendance }]);
  }
  if (attendance?.status !== 'checked_in' || (attendance.checkedInAt ?? 0) > requestedAt) {
    throw new RefusalError(
      'participant_absent',
      `attendance ${attendanceId} has no open visit that began by ${requestedAt}`,
    );
  }
  assertCollectorUnrestricted(record.contacts, collectorName, context.today);
  return { ...record, attendance };
}

/** Releases a participant on the caller's sign-off, and tells the guardians the reason. */
export async function applyOverride(
  context: ActionContext,
  record: AttendanceRecord,
  { collectorName, reason }: OverrideDetails,
  releasedAt: number,
): Promise<void> {
  await endVisits(context, record, {
    releasedAt,
    method: 'override',
    collector: { id: null, userId: null, name: collectorName },
    overrideReason: reason,
  });
  notifyGuardians(context, [record], {
    kind: 'alert',
    isUrgent: true,
    getText: ({ t, formatInstant }, subject) => ({
      title: t('pickup.overridden.title', subject),
      body: t('pickup.overridden.body', {
        collectorName,
        reason,
        adminName: context.actorName,
        time: formatInstant(releasedAt, 'time'),
      }),
    }),
  });
}
