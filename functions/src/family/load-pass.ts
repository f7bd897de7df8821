import type { Attendance } from '@kinlatch/domain/entities/attendance';
import { getChildIdentity, type PickupPass } from '@kinlatch/domain/entities/family';
import type { PickupCode } from '@kinlatch/domain/entities/pickup';
import { sortByKey } from '@kinlatch/domain/lists';
import { type Collector, listAuthorisedCollectors } from '@kinlatch/domain/rules/collectors';
import { getCodeStatus } from '@kinlatch/domain/rules/pickup-codes';
import type { OrgContext } from '../actions/context';
import type { ParticipantRecord } from '../contacts/participant-access';
import { type CollectorCode, loadCollectorCodes } from '../pickup-codes/code-coverage';
import { derivePin } from '../pickup-codes/code-secrets';
import { getCollectorId } from '../pickup-codes/collector-id';

export interface CodeEntry extends ParticipantRecord {
  attendance: Attendance;
  /** The record that authorises the code's holder for this participant today. */
  collector: Collector | undefined;
}

export async function loadAttendanceCodes(
  context: OrgContext,
  { eventId, participantId }: Attendance,
): Promise<CollectorCode[]> {
  const contacts = await context.store.getOrRefuse('participantContacts', participantId);
  return loadCollectorCodes(context, eventId, contacts);
}

/** Reads, by id, every participant that `code` lists. */
export async function loadCodeEntries(
  { store, today }: OrgContext,
  code: PickupCode,
): Promise<CodeEntry[]> {
  const attendances = await store.getMany('attendances', code.attendanceIds);
  return Promise.all(
    attendances.map(async attendance => {
      const [participant, contacts] = await Promise.all([
        store.getOrRefuse('participants', attendance.participantId),
        store.getOrRefuse('participantContacts', attendance.participantId),
      ]);
      const collector = listAuthorisedCollectors(contacts, today).find(
        record => getCollectorId(contacts, record) === code.collectorId,
      );
      return { attendance, participant, contacts, collector };
    }),
  );
}

/** The pass for `code`, with only the participants that its holder may collect today. Null when it can release nobody. */
export async function loadPass(context: OrgContext, code: PickupCode): Promise<PickupPass | null> {
  const entries = (await loadCodeEntries(context, code)).filter(({ collector }) => collector);
  const presentEntries = entries.filter(({ attendance }) => attendance.status === 'checked_in');
  const [firstEntry] = presentEntries;
  const state = getCodeStatus(code, context.now);
  if (!firstEntry?.collector || state === 'used') {
    return null;
  }
  return {
    id: code.id,
    eventId: code.eventId,
    eventName: firstEntry.attendance.eventName,
    collectorName: firstEntry.collector.name,
    collectorPhotoId: firstEntry.collector.photoId,
    participantIds: presentEntries.map(({ participant }) => participant.id),
    children: sortByKey(entries, entry => entry.participant.birthDate).map(
      ({ participant, attendance }) => ({
        ...getChildIdentity(participant),
        attendanceId: attendance.id,
        checkedOutAt: attendance.checkedOutAt,
      }),
    ),
    pin: derivePin(context.dependencies.secrets, code.qrToken),
    qrToken: code.qrToken,
    expiresAt: code.expiresAt,
    state,
  };
}
