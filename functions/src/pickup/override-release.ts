import type { ParsedInput } from '@kinlatch/domain/actions';
import type { OverrideConflictCode } from '@kinlatch/domain/contracts/pickup';
import {
  type Attendance,
  buildAttendance,
  getAttendanceEvent,
  getAttendanceId,
} from '@kinlatch/domain/entities/attendance';
import { getFullName } from '@kinlatch/domain/entities/participant';
import { getLatestCheckInAt } from '@kinlatch/domain/rules/check-in';
import { isRestrictedName } from '@kinlatch/domain/rules/collectors';
import { getCheckInOpensAt } from '@kinlatch/domain/rules/event-schedule';
import type { ActionContext } from '../actions/context';
import { CommittedRefusalError, RefusalError } from '../actions/refusal-error';
import { alertAdministrators } from '../alerts/alert-administrators';
import { recordAudit } from '../audit/record-audit';
import { hasParticipantAccess } from '../contacts/participant-access';
import { countFormerStaffAlert, isRecentFormerStaff } from '../members/former-staff';
import type { DocumentStore } from '../store/document-store';
import { applyOverride, assertCollectorUnrestricted } from './apply-override';
import { prefetchRelease } from './end-visits';
import { type AttendanceRecord, createReleasedRefusal } from './pickup-refusal';

type Input = ParsedInput<'overrideRelease'>;

interface Conflict {
  conflictCode: OverrideConflictCode;
  refusal: RefusalError;
}

/** The attendance is a `no_show` when the check-in is still queued on another phone. */
async function loadRecord(
  store: DocumentStore,
  { eventId, participantId }: Input,
): Promise<AttendanceRecord> {
  const [participant, contacts, attendance] = await Promise.all([
    store.getOrRefuse('participants', participantId),
    store.getOrRefuse('participantContacts', participantId),
    store.get('attendances', getAttendanceId(eventId, participantId)),
  ]);
  return {
    participant,
    contacts,
    attendance:
      attendance ?? buildAttendance(await store.getOrRefuse('events', eventId), participant),
  };
}

/** A phone that got no response queues the same override again, under another `requestId`. */
function isAlreadyApplied(attendance: Attendance, input: Input, userId: string): boolean {
  return (
    attendance.releasedBy === userId &&
    attendance.releasedToName === input.collectorName &&
    attendance.overrideReason === input.reason
  );
}

function findConflict(
  context: ActionContext,
  record: AttendanceRecord,
  releasedAt: number,
): Conflict | null {
  const { attendance, contacts } = record;
  if (!hasParticipantAccess(context, contacts, ['admin'])) {
    const message = `user ${context.userId} may not override participant ${contacts.id}`;
    return {
      conflictCode: 'override_without_role',
      refusal: new RefusalError('forbidden', message),
    };
  }
  if (attendance.status === 'checked_out') {
    return {
      conflictCode: 'override_after_release',
      refusal: createReleasedRefusal('already_released', [record]),
    };
  }
  const checkedInAt = getLatestCheckInAt(attendance);
  if (releasedAt < checkedInAt) {
    const message = `the release at ${releasedAt} precedes the check-in at ${checkedInAt}`;
    return {
      conflictCode: 'override_before_visit',
      refusal: new RefusalError('override_before_visit', message),
    };
  }
  return null;
}

/** The participant has already left, so the administrators must learn what the override said. */
async function reportConflict(
  context: ActionContext,
  record: AttendanceRecord,
  { collectorName, reason, deviceReleasedAt }: Input,
  conflictCode: OverrideConflictCode,
): Promise<void> {
  const { attendance, participant } = record;
  const name = getFullName(participant);
  recordAudit(context, {
    entityType: 'alert',
    entityId: attendance.id,
    entityName: name,
    participantIds: [participant.id],
    after: {
      eventName: attendance.eventName,
      reasonCode: conflictCode,
      releasedToName: collectorName,
      checkedOutAt: deviceReleasedAt,
      overrideReason: reason,
    },
  });
  const parameters = { name, collectorName, reason, staffName: context.actorName };
  await alertAdministrators(context, record, {
    kind: 'sync_conflict',
    event: getAttendanceEvent(attendance),
    subjectId: attendance.id,
    reasonCode: conflictCode,
    getText: ({ t }) => ({
      title: t('pickup.overrideConflict.title', parameters),
      body: t('pickup.overrideConflict.body', parameters),
    }),
  });
}

/** `deviceReleasedAt` marks an override that was queued offline. */
export async function overrideRelease(context: ActionContext, input: Input): Promise<void> {
  const { store, now, today, organisation } = context;
  const isQueued = input.deviceReleasedAt !== null;
  const releasedAt = Math.min(input.deviceReleasedAt ?? now, now);
  const record = await loadRecord(store, input);
  const { attendance, contacts } = record;
  if (isQueued && isAlreadyApplied(attendance, input, context.userId)) {
    return;
  }

  const conflict = findConflict(context, record, releasedAt);
  if (conflict && isQueued) {
    await reportConflict(context, record, input, conflict.conflictCode);
    const { reasonCode, message, details } = conflict.refusal;
    throw new CommittedRefusalError(reasonCode, message, details);
  }
  if (conflict) {
    throw conflict.refusal;
  }
  const opensAt = getCheckInOpensAt({ startsAt: attendance.eventStartsAt }, organisation.settings);
  if (attendance.status === 'no_show' && releasedAt < opensAt) {
    throw new RefusalError('check_in_closed', `check-in of ${input.eventId} opens at ${opensAt}`);
  }

  if (!isQueued) {
    assertCollectorUnrestricted(contacts, input.collectorName, today);
  } else if (isRestrictedName(contacts, input.collectorName, today)) {
    await reportConflict(context, record, input, 'override_to_restricted');
  }
  await applyOverride(context, record, input, releasedAt);
}

overrideRelease.beforeRefusal = async (context: ActionContext, input: Input): Promise<void> => {
  if (input.deviceReleasedAt !== null && isRecentFormerStaff(context)) {
    await countFormerStaffAlert(context);
    const record = await loadRecord(context.store, input);
    await reportConflict(context, record, input, 'override_without_role');
    throw new CommittedRefusalError('forbidden', `user ${context.userId} is not active staff`);
  }
};

overrideRelease.prefetch = (store: DocumentStore, input: Input): Promise<unknown> =>
  prefetchRelease(store, getAttendanceId(input.eventId, input.participantId));
