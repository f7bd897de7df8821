import type { QuerySpec } from '@kinlatch/domain/collections';
import type { Attendance } from '@kinlatch/domain/entities/attendance';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { Participant } from '@kinlatch/domain/entities/participant';
import type { Dependencies } from '../dependencies';
import { createReadStore } from '../store/document-store';
import { readPages } from '../store/read-pages';

/** Yields the unarchived members of the event's groups, or every unarchived participant when it names none. */
export function readExpectedParticipants(
  dependencies: Dependencies,
  { orgId, groupIds }: OrgEvent,
): AsyncGenerator<Participant[]> {
  const where: QuerySpec<'participants'>['where'] = [['archived', '==', false]];
  if (groupIds.length > 0) {
    where.push(['groupIds', 'array-contains-any', groupIds]);
  }
  return readPages(dependencies, orgId, 'participants', where);
}

/** Takes no lock, so the result can be out of date by the time a transaction uses it. */
export function listCheckedInAttendances(
  { firestore }: Dependencies,
  event: Pick<OrgEvent, 'id' | 'orgId'>,
): Promise<Attendance[]> {
  return createReadStore(firestore, event.orgId).query('attendances', {
    where: [
      ['eventId', '==', event.id],
      ['status', '==', 'checked_in'],
    ],
  });
}
