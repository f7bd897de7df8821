import type { PickupCredential, VerifiedParticipant } from '../contracts/pickup-verification';
import { parseAttendanceId } from '../entities/attendance';
import type { PickupCode } from '../entities/pickup';

export type CodeStatus = 'used' | 'locked' | 'expired' | 'active';

export function getCodeStatus(
  { usedAt, lockedAt, expiresAt }: Pick<PickupCode, 'usedAt' | 'lockedAt' | 'expiresAt'>,
  now: number,
): CodeStatus {
  if (usedAt !== null) {
    return 'used';
  }
  if (lockedAt !== null) {
    return 'locked';
  }
  return now >= expiresAt ? 'expired' : 'active';
}

/** The attendances that start selected: the participant chosen for a PIN, else those of the station's group. */
export function listPreselectedIds(
  participants: readonly VerifiedParticipant[],
  credential: PickupCredential,
  groupId: string | null,
): string[] {
  const isPreselected = ({ participantId, groupIds }: VerifiedParticipant): boolean =>
    'pin' in credential
      ? participantId === parseAttendanceId(credential.attendanceId).participantId
      : groupId === null || groupIds.includes(groupId);
  return participants.filter(isPreselected).map(({ attendanceId }) => attendanceId);
}
