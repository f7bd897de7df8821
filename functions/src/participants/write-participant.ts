import { isDeepStrictEqual } from 'node:util';
import { getFullName, type Participant } from '@kinlatch/domain/entities/participant';
import type { OrgContext } from '../actions/context';
import { recordAudit } from '../audit/record-audit';

/** Writes a participant with its audit entry, unless nothing changed. */
export function writeParticipant(
  context: OrgContext,
  before: Participant | undefined,
  after: Participant,
): void {
  if (isDeepStrictEqual(before, after)) {
    return;
  }
  context.store.set('participants', after);
  recordAudit(context, {
    entityType: 'participant',
    entityId: after.id,
    entityName: getFullName(after),
    participantIds: [after.id],
    before,
    after,
  });
}
