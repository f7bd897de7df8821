import type { PickupRefusal } from '@kinlatch/domain/contracts/pickup-verification';
import { getAttendanceEvent } from '@kinlatch/domain/entities/attendance';
import { getFullName } from '@kinlatch/domain/entities/participant';
import { MAX_PIN_TRIES, type PickupCode } from '@kinlatch/domain/entities/pickup';
import type { OrgContext } from '../actions/context';
import { CommittedRefusalError } from '../actions/refusal-error';
import { alertAdministrators } from '../alerts/alert-administrators';
import { notifyGuardians } from '../attendance/notify-guardians';
import { recordAudit } from '../audit/record-audit';
import { type AttendanceRecord, toParticipantReference } from './pickup-refusal';

async function reportLock(context: OrgContext, record: AttendanceRecord): Promise<void> {
  const { attendance, participant } = record;
  const parameters = {
    name: getFullName(participant),
    eventName: attendance.eventName,
    staffName: context.actorName,
  };
  await alertAdministrators(context, record, {
    kind: 'locked_code',
    event: getAttendanceEvent(attendance),
    subjectId: attendance.id,
    getText: ({ t }) => ({
      title: t('pickup.lockAlert.title', parameters),
      body: t('pickup.lockAlert.body', parameters),
    }),
  });
  notifyGuardians(context, [record], {
    kind: 'alert',
    isUrgent: true,
    getText: ({ t }, subject) => ({
      title: t('pickup.locked.title', subject),
      body: t('pickup.locked.body', subject),
    }),
  });
}

/** Counts a wrong PIN against each of `activeCodes`, and returns the refusal that commits the count. */
export async function countWrongPin(
  context: OrgContext,
  record: AttendanceRecord,
  activeCodes: readonly PickupCode[],
): Promise<CommittedRefusalError> {
  for (const code of activeCodes) {
    const failedTries = code.failedTries + 1;
    const lockedAt = failedTries >= MAX_PIN_TRIES ? context.now : null;
    context.store.set('pickupCodes', { ...code, failedTries, lockedAt });
  }
  const failedTries = Math.max(...activeCodes.map(code => code.failedTries)) + 1;
  const isLocked = failedTries >= MAX_PIN_TRIES;
  recordAudit(context, {
    entityType: 'pickupCode',
    entityId: record.attendance.id,
    entityName: getFullName(record.participant),
    participantIds: [record.participant.id],
    after: { eventName: record.attendance.eventName, failedTries, isLocked },
  });
  if (isLocked) {
    await reportLock(context, record);
  }

  const details: PickupRefusal = {
    reasonCode: isLocked ? 'code_locked' : 'not_authorised',
    cause: 'wrong_pin',
    participants: [toParticipantReference(record)],
    remainingTries: MAX_PIN_TRIES - failedTries,
  };
  return new CommittedRefusalError(
    details.reasonCode,
    `pin matches no code of attendance ${record.attendance.id}`,
    details,
  );
}
