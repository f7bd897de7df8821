import { isDeepStrictEqual } from 'node:util';
import type { CheckInReasonCode, CheckInResult } from '@kinlatch/domain/contracts/attendance';
import type { CheckInMethod } from '@kinlatch/domain/entities/attendance';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { removeDuplicates } from '@kinlatch/domain/lists';
import { getCheckInRefusal } from '@kinlatch/domain/rules/check-in';
import { mergeDuplicateCheckIn } from '@kinlatch/domain/rules/duplicate-check-in';
import { isCheckInOpen, isExpectedAtEvent } from '@kinlatch/domain/rules/event-schedule';
import type { ActionContext } from '../actions/context';
import { hasParticipantAccess } from '../contacts/participant-access';
import { loadCollectorCodes } from '../pickup-codes/code-coverage';
import { type AttendanceRecord, loadAttendanceRecords } from './attendance-records';
import { raiseCheckInConflict, resolveCheckInConflict } from './check-in-conflicts';
import { notifyGuardians } from './notify-guardians';
import { listPresentEventIds } from './presence';
import { saveAttendance } from './save-attendance';
import { startVisit } from './start-visit';

export interface AdmissionRequest {
  event: OrgEvent;
  participantIds: readonly string[];
  checkedInAt: number;
  checkInMethod: CheckInMethod;
  /** True when a station has already shown the check-in as done, so a refused participant is in the room. */
  isQueued: boolean;
}

/** Only staff may check in a participant who is outside the event's groups. */
function getAdmissionRefusal(
  context: ActionContext,
  { event, checkedInAt, checkInMethod }: AdmissionRequest,
  record: AttendanceRecord,
): CheckInReasonCode | null {
  const isAtStation = checkInMethod === 'station';
  if (!hasParticipantAccess(context, record.contacts, [isAtStation ? 'staff' : 'guardian'])) {
    return 'forbidden';
  }
  const { settings } = context.organisation;
  return (
    getCheckInRefusal({ ...record, event, settings, checkedInAt }) ??
    (isAtStation || isExpectedAtEvent(record.participant, event) ? null : 'not_expected')
  );
}

/** Returns null when the participant was checked in. */
async function admitParticipant(
  context: ActionContext,
  request: AdmissionRequest,
  record: AttendanceRecord,
): Promise<CheckInReasonCode | null> {
  const { event, checkedInAt, checkInMethod } = request;
  const { participant, attendance } = record;
  const { settings } = context.organisation;
  const checkIn = { checkedInAt, checkedInBy: context.userId, checkedInByName: context.actorName };
  const reasonCode = getAdmissionRefusal(context, request, record);

  if (reasonCode === null) {
    await startVisit(context, { ...record, event, checkedInAt, checkInMethod });
    await resolveCheckInConflict(context, event.id, participant.id, 'synced');
  } else if (reasonCode !== 'already_checked_in') {
    if (request.isQueued) {
      await raiseCheckInConflict(context, record, { event, reasonCode, checkedInAt });
    }
  } else if (
    attendance &&
    checkInMethod === 'station' &&
    isCheckInOpen(event, settings, checkedInAt)
  ) {
    const after = mergeDuplicateCheckIn(attendance, checkIn);
    if (!isDeepStrictEqual(after, attendance)) {
      saveAttendance(context, { participant, before: attendance, after });
    }
  }
  return reasonCode;
}

/** Checks in each participant whom the rules allow, and tells their guardians. */
export async function admitParticipants(
  context: ActionContext,
  request: AdmissionRequest,
): Promise<CheckInResult[]> {
  const { event, participantIds, checkedInAt } = request;
  const records = await loadAttendanceRecords(context.store, event.id, participantIds);
  // One round trip for the codes of all siblings. startVisit then reads them from the cache.
  await Promise.all(records.map(({ contacts }) => loadCollectorCodes(context, event.id, contacts)));

  const results: CheckInResult[] = [];
  const admitted: AttendanceRecord[] = [];
  for (const participantId of removeDuplicates(participantIds)) {
    const record = records.find(({ participant }) => participant.id === participantId);
    const reasonCode = record ? await admitParticipant(context, request, record) : 'not_found';
    if (reasonCode !== null) {
      results.push({ participantId, status: 'refused', reasonCode });
    } else if (record) {
      results.push({ participantId, status: 'checked_in' });
      if ((await listPresentEventIds(context, participantId)).includes(event.id)) {
        admitted.push(record);
      }
    }
  }

  notifyGuardians(context, admitted, {
    kind: 'pickup',
    getText: ({ t, formatInstant }, subject) => ({
      title: t('attendance.checkedIn.title', subject),
      body: t('attendance.checkedIn.body', {
        eventName: event.name,
        time: formatInstant(checkedInAt, 'time'),
      }),
    }),
  });
  return results;
}
