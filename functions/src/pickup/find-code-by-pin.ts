import { getAttendanceId, parseAttendanceId } from '@kinlatch/domain/entities/attendance';
import type { PickupCode } from '@kinlatch/domain/entities/pickup';
import { isPresent, removeDuplicates } from '@kinlatch/domain/lists';
import { getCodeStatus } from '@kinlatch/domain/rules/pickup-codes';
import type { ActionContext } from '../actions/context';
import type { RefusalError } from '../actions/refusal-error';
import { listPresentEventIds } from '../attendance/presence';
import { getAccessibleParticipant } from '../contacts/participant-access';
import { isSameHash } from '../crypto';
import { loadCollectorCodes } from '../pickup-codes/code-coverage';
import { hashPin } from '../pickup-codes/code-secrets';
import { countWrongPin } from './count-wrong-pin';
import {
  type AttendanceRecord,
  createPickupRefusal,
  createReleasedRefusal,
} from './pickup-refusal';

interface ParticipantCodes {
  coveringCodes: PickupCode[];
  /** Codes that covered the participant until a change of contacts. */
  revokedCodes: PickupCode[];
}

async function loadParticipantCodes(
  context: ActionContext,
  { attendance, contacts }: AttendanceRecord,
): Promise<ParticipantCodes> {
  const eventIds = [attendance.eventId, ...(await listPresentEventIds(context, contacts.id))];
  const entries = await Promise.all(
    removeDuplicates(eventIds).map(eventId => loadCollectorCodes(context, eventId, contacts)),
  );
  const codes = entries
    .flat()
    .map(({ code }) => code)
    .filter(isPresent);
  const filterCodes = (field: 'attendanceIds' | 'revokedAttendanceIds'): PickupCode[] =>
    codes.filter(code => code[field].includes(getAttendanceId(code.eventId, contacts.id)));
  return {
    coveringCodes: filterCodes('attendanceIds'),
    revokedCodes: filterCodes('revokedAttendanceIds'),
  };
}

function createNoActiveCodeRefusal(
  record: AttendanceRecord,
  codes: readonly PickupCode[],
  now: number,
): RefusalError {
  const message = `attendance ${record.attendance.id} has no active code`;
  const statuses = codes.map(code => getCodeStatus(code, now));
  if (statuses.includes('locked')) {
    return createPickupRefusal(message, [record], { reasonCode: 'code_locked' });
  }
  if (statuses.includes('expired')) {
    return createPickupRefusal(message, [record], { reasonCode: 'code_expired' });
  }
  return createPickupRefusal(message, [record], { reasonCode: 'not_authorised', cause: 'no_code' });
}

/**
 * Returns the one code of the participant that has `pin`. Where no try can be counted, the refusal
 * is the same for every PIN that still works, since the code may also cover a sibling.
 */
export async function findCodeByPin(
  context: ActionContext,
  { attendanceId, pin }: { attendanceId: string; pin: string },
): Promise<PickupCode> {
  const { store, now, dependencies } = context;
  const { participantId } = parseAttendanceId(attendanceId);
  const record = {
    ...(await getAccessibleParticipant(context, participantId, ['staff'])),
    attendance: await store.getOrRefuse('attendances', attendanceId),
  };
  const { coveringCodes, revokedCodes } = await loadParticipantCodes(context, record);
  const matches = [...coveringCodes, ...revokedCodes].filter(({ id, pinHash }) =>
    isSameHash(pinHash, hashPin(dependencies.secrets, id, pin)),
  );

  if (record.attendance.status === 'checked_out') {
    const isUsed = matches.some(({ usedAt }) => usedAt !== null);
    throw createReleasedRefusal(isUsed ? 'code_used' : 'already_released', [record]);
  }
  const activeCodes = coveringCodes.filter(code => getCodeStatus(code, now) === 'active');
  if (activeCodes.length === 0) {
    throw createNoActiveCodeRefusal(record, coveringCodes, now);
  }
  const [code] = matches;
  if (!code) {
    throw await countWrongPin(context, record, activeCodes);
  }
  if (matches.length > 1) {
    throw createPickupRefusal(`pin matches ${matches.length} codes`, [record], {
      reasonCode: 'not_authorised',
      cause: 'ambiguous_pin',
    });
  }
  return code;
}
