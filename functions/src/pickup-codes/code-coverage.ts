import { type Attendance, getAttendanceId } from '@kinlatch/domain/entities/attendance';
import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getPickupCodeId, type PickupCode } from '@kinlatch/domain/entities/pickup';
import { removeDuplicates } from '@kinlatch/domain/lists';
import { isAuthorisedBetween, listUnrestrictedGuardians } from '@kinlatch/domain/rules/collectors';
import { getCodeExpiresAt } from '@kinlatch/domain/rules/event-schedule';
import { getCodeStatus } from '@kinlatch/domain/rules/pickup-codes';
import { getCalendarDate } from '@kinlatch/domain/time';
import type { OrgContext } from '../actions/context';
import { type DistinctCollector, listDistinctCollectors } from './collector-id';
import { issueToken } from './issue-token';

export interface CollectorCode extends DistinctCollector {
  code: PickupCode | undefined;
}

/** Reads the event's code for each distinct collector on record. */
export function loadCollectorCodes(
  context: OrgContext,
  eventId: string,
  contacts: ParticipantContacts,
): Promise<CollectorCode[]> {
  return Promise.all(
    listDistinctCollectors(contacts, context.today).map(async entry => ({
      ...entry,
      code: await context.store.get('pickupCodes', getPickupCodeId(eventId, entry.collectorId)),
    })),
  );
}

/** Includes a contact whose validity starts before the code expires, as at an overnight event. */
function listCodeHolderIds(
  { now, today, organisation }: OrgContext,
  event: OrgEvent,
  contacts: ParticipantContacts,
): string[] {
  const expiresAt = getCodeExpiresAt(now, event, organisation.settings);
  const lastDate = getCalendarDate(expiresAt, organisation.timezone);
  return listDistinctCollectors(contacts, today)
    .filter(({ collector }) => isAuthorisedBetween(contacts, collector, today, lastDate))
    .map(({ collectorId }) => collectorId);
}

/** True when the code was revoked, or has released someone and covers nobody who is still checked in. */
async function isFinished({ store }: OrgContext, code: PickupCode): Promise<boolean> {
  if (code.usedAt !== null || code.attendanceIds.length === 0) {
    return true;
  }
  if (code.releaseCount === 0) {
    return false;
  }
  const attendances = await store.getMany('attendances', code.attendanceIds);
  return attendances.every(({ status }) => status !== 'checked_in');
}

/** A locked token is kept, so that a sibling's arrival does not lift the lock. */
function canKeepToken(code: PickupCode, attendance: Attendance, now: number): boolean {
  const isFromEarlierVisit =
    attendance.earlierVisits.length > 0 && code.issuedAt < (attendance.syncedAt ?? now);
  const isJoiningExpiredCode =
    !code.attendanceIds.includes(attendance.id) && getCodeStatus(code, now) === 'expired';
  const wasRevoked = code.revokedAttendanceIds.includes(attendance.id);
  return !isFromEarlierVisit && !isJoiningExpiredCode && !wasRevoked;
}

/**
 * Adds a checked-in participant to the code of each authorised collector.
 * `replacesTokens` gives each of those codes a new token.
 */
export async function addToPickupCodes(
  context: OrgContext,
  event: OrgEvent,
  contacts: ParticipantContacts,
  { replacesTokens }: { replacesTokens: boolean },
): Promise<void> {
  const [attendance, collectorCodes] = await Promise.all([
    context.store.getOrRefuse('attendances', getAttendanceId(event.id, contacts.id)),
    loadCollectorCodes(context, event.id, contacts),
  ]);
  const holderIds = listCodeHolderIds(context, event, contacts);
  for (const { collector, collectorId, code } of collectorCodes) {
    if (!holderIds.includes(collectorId)) {
      continue;
    }
    const request = { event, collector, collectorId, previous: code };
    if (!code || (await isFinished(context, code))) {
      issueToken(context, { ...request, attendanceIds: [attendance.id] });
      continue;
    }
    const attendanceIds = removeDuplicates([...code.attendanceIds, attendance.id]);
    if (replacesTokens || !canKeepToken(code, attendance, context.now)) {
      issueToken(context, { ...request, attendanceIds });
    } else if (!code.attendanceIds.includes(attendance.id)) {
      context.store.set('pickupCodes', { ...code, attendanceIds });
    }
  }
}

function removeAttendance(code: PickupCode, attendanceId: string): PickupCode {
  return { ...code, attendanceIds: code.attendanceIds.filter(id => id !== attendanceId) };
}

/** Removes a participant whose check-in was undone from the code of each collector. */
export async function removeFromPickupCodes(
  context: OrgContext,
  eventId: string,
  contacts: ParticipantContacts,
): Promise<void> {
  const attendanceId = getAttendanceId(eventId, contacts.id);
  for (const { code } of await loadCollectorCodes(context, eventId, contacts)) {
    if (code?.attendanceIds.includes(attendanceId)) {
      context.store.set('pickupCodes', removeAttendance(code, attendanceId));
    }
  }
}

function hasLostGuardian(
  before: ParticipantContacts,
  after: ParticipantContacts,
  today: string,
): boolean {
  const remainingGuardians = listUnrestrictedGuardians(after, today);
  return listUnrestrictedGuardians(before, today).some(
    guardian =>
      !remainingGuardians.some(
        ({ id, userId }) => id === guardian.id && (guardian.userId ?? userId) === userId,
      ),
  );
}

/** Brings the codes of a checked-in participant in line with a change of their contacts. */
export async function reconcilePickupCodes(
  context: OrgContext,
  event: OrgEvent,
  before: ParticipantContacts,
  after: ParticipantContacts,
): Promise<void> {
  const attendanceId = getAttendanceId(event.id, after.id);
  const holderIds = listCodeHolderIds(context, event, after);
  for (const { collectorId, code } of await loadCollectorCodes(context, event.id, before)) {
    if (code?.attendanceIds.includes(attendanceId) && !holderIds.includes(collectorId)) {
      context.store.set('pickupCodes', {
        ...removeAttendance(code, attendanceId),
        revokedAttendanceIds: [...code.revokedAttendanceIds, attendanceId],
      });
    }
  }
  // A guardian who lost access may have kept a copy of a pass that they shared.
  const replacesTokens = hasLostGuardian(before, after, context.today);
  await addToPickupCodes(context, event, after, { replacesTokens });
}
