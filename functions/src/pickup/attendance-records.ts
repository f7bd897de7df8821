import { parseAttendanceId } from '@kinlatch/domain/entities/attendance';
import { isPresent } from '@kinlatch/domain/lists';
import type { DocumentStore } from '../store/document-store';
import type { AttendanceRecord } from './pickup-refusal';

async function loadAttendanceRecord(
  store: DocumentStore,
  attendanceId: string,
): Promise<AttendanceRecord | undefined> {
  const { participantId } = parseAttendanceId(attendanceId);
  const [attendance, participant, contacts] = await Promise.all([
    store.get('attendances', attendanceId),
    store.get('participants', participantId),
    store.get('participantContacts', participantId),
  ]);
  return attendance && participant && contacts && { attendance, participant, contacts };
}

/** Reads attendances with their participants and contacts in one round trip. Omits ids that do not exist. */
export async function loadAttendanceRecords(
  store: DocumentStore,
  attendanceIds: readonly string[],
): Promise<AttendanceRecord[]> {
  const records = await Promise.all(attendanceIds.map(id => loadAttendanceRecord(store, id)));
  return records.filter(isPresent);
}
