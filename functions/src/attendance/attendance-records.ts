import {
  type Attendance,
  getAttendanceId,
  parseAttendanceId,
} from '@kinlatch/domain/entities/attendance';
import { getAlertId } from '@kinlatch/domain/entities/alert';
import { isPresent, removeDuplicates } from '@kinlatch/domain/lists';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { getAccessibleParticipant, type ParticipantRecord } from '../contacts/participant-access';
import type { DocumentStore } from '../store/document-store';

export interface AttendanceRecord extends ParticipantRecord {
  attendance: Attendance | undefined;
}

async function loadAttendanceRecord(
  store: DocumentStore,
  eventId: string,
  participantId: string,
): Promise<AttendanceRecord | undefined> {
  const attendanceId = getAttendanceId(eventId, participantId);
  // The presence and the alert are read now, so that later steps find them cached.
  const [participant, contacts, attendance] = await Promise.all([
    store.get('participants', participantId),
    store.get('participantContacts', participantId),
    store.get('attendances', attendanceId),
    store.get('presences', participantId),
    store.get('alerts', getAlertId('sync_conflict', attendanceId)),
  ]);
  return participant && contacts && { participant, contacts, attendance };
}

/** Reads the records in one round trip. Omits unknown and repeated ids. */
export async function loadAttendanceRecords(
  store: DocumentStore,
  eventId: string,
  participantIds: readonly string[],
): Promise<AttendanceRecord[]> {
  const records = await Promise.all(
    removeDuplicates(participantIds).map(id => loadAttendanceRecord(store, eventId, id)),
  );
  return records.filter(isPresent);
}

/** Reads the record of a checked-in participant for a staff member. */
export async function getCheckedInRecord(
  context: ActionContext,
  attendanceId: string,
): Promise<ParticipantRecord & { attendance: Attendance }> {
  const [record, attendance] = await Promise.all([
    getAccessibleParticipant(context, parseAttendanceId(attendanceId).participantId, ['staff']),
    context.store.get('attendances', attendanceId),
  ]);
  if (attendance?.status !== 'checked_in') {
    throw new RefusalError('not_checked_in', `attendance ${attendanceId} is not checked_in`);
  }
  return { ...record, attendance };
}
