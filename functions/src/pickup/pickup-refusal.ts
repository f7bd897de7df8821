import type {
  ParticipantReference,
  PickupRefusal,
} from '@kinlatch/domain/contracts/pickup-verification';
import type { Attendance } from '@kinlatch/domain/entities/attendance';
import { sortByKey } from '@kinlatch/domain/lists';
import { RefusalError } from '../actions/refusal-error';
import type { ParticipantRecord } from '../contacts/participant-access';

export interface AttendanceRecord extends ParticipantRecord {
  attendance: Attendance;
}

export function toParticipantReference({
  attendance,
  participant,
}: AttendanceRecord): ParticipantReference {
  return {
    attendanceId: attendance.id,
    participantId: participant.id,
    firstName: participant.firstName,
  };
}

/** A refusal that names the participants in `records`. */
export function createPickupRefusal(
  message: string,
  records: readonly AttendanceRecord[],
  details: Omit<PickupRefusal, 'participants'>,
): RefusalError {
  return new RefusalError(details.reasonCode, message, {
    ...details,
    participants: records.map(toParticipantReference),
  });
}

/** A refusal that says who collected, and when, at the latest release among `records`. */
export function createReleasedRefusal(
  reasonCode: 'code_used' | 'already_released',
  records: readonly AttendanceRecord[],
): RefusalError {
  const released = records.filter(({ attendance }) => attendance.status === 'checked_out');
  const latest = sortByKey(released, ({ attendance }) => attendance.checkedOutAt ?? 0).at(-1);
  const { checkedOutAt = null, releasedToName = null } = latest?.attendance ?? {};
  return createPickupRefusal(
    `the participants were released at ${checkedOutAt}`,
    released.filter(
      ({ attendance }) =>
        attendance.checkedOutAt === checkedOutAt && attendance.releasedToName === releasedToName,
    ),
    { reasonCode, releasedToName, releasedAt: checkedOutAt },
  );
}
