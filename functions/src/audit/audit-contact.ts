import { getFullName, type Participant } from '@kinlatch/domain/entities/participant';
import type { OrgContext } from '../actions/context';
import { recordAudit } from './record-audit';

export interface ContactRecord {
  id: string;
  name: string;
}

export interface AuditedContactChange {
  entityType: 'guardian' | 'emergencyContact' | 'pickupContact' | 'restriction';
  before?: ContactRecord;
  after?: ContactRecord;
}

/** Records a change of one of a participant's adults, and names the participant in both snapshots. */
export function auditContact(
  context: OrgContext,
  participant: Participant,
  { entityType, before, after }: AuditedContactChange,
): void {
  const participantName = getFullName(participant);
  const record = after ?? before;
  if (record) {
    recordAudit(context, {
      entityType,
      entityId: record.id,
      entityName: record.name,
      participantIds: [participant.id],
      before: before && { ...before, participantName },
      after: after && { ...after, participantName },
    });
  }
}
