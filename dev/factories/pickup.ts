import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { MAX_PIN_TRIES } from '@kinlatch/domain/entities/pickup';
import type { TestMember } from './organisations';

/** No PIN contains 666. */
export const WRONG_PIN = '666000';

/** Locks a participant's codes with wrong PINs, and returns each refusal. */
export async function enterWrongPins(
  staff: TestMember,
  eventId: string,
  participantId: string,
  tryCount = MAX_PIN_TRIES,
): Promise<unknown[]> {
  const credential = { attendanceId: getAttendanceId(eventId, participantId), pin: WRONG_PIN };
  const refusals: unknown[] = [];
  for (let tryIndex = 0; tryIndex < tryCount; tryIndex++) {
    await staff.call('verifyPickup', { credential }).catch(error => refusals.push(error));
  }
  return refusals;
}
