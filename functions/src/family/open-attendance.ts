import { type Attendance, parseAttendanceId } from '@kinlatch/domain/entities/attendance';
import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import { isPickupContact } from '@kinlatch/domain/rules/collectors';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { getAccessibleParticipant, type ParticipantRelation } from '../contacts/participant-access';
import type { CollectorCode } from '../pickup-codes/code-coverage';
import { loadAttendanceCodes } from './load-pass';

/** Reads an attendance, refusing a caller who has none of `relations` and a participant who is not checked in. */
export async function getOpenAttendance(
  context: ActionContext,
  attendanceId: string,
  relations: readonly ParticipantRelation[],
): Promise<{ attendance: Attendance; contacts: ParticipantContacts }> {
  const [{ contacts }, attendance] = await Promise.all([
    getAccessibleParticipant(context, parseAttendanceId(attendanceId).participantId, relations),
    context.store.get('attendances', attendanceId),
  ]);
  if (attendance?.status !== 'checked_in') {
    throw new RefusalError('pass_not_needed', `attendance ${attendanceId} is not checked_in`);
  }
  return { attendance, contacts };
}

/** The codes of the guardians who have not joined, for whom staff may act. Refuses when there is none. */
export async function getUnjoinedGuardianCodes(
  context: ActionContext,
  attendance: Attendance,
): Promise<CollectorCode[]> {
  const codes = (await loadAttendanceCodes(context, attendance)).filter(
    ({ collector, isAuthorised }) =>
      isAuthorised && !isPickupContact(collector) && collector.memberStatus !== 'active',
  );
  if (codes.length === 0) {
    throw new RefusalError(
      'guardians_have_joined',
      `every authorised guardian of participant ${attendance.participantId} is an active member`,
    );
  }
  return codes;
}
