import { randomUUID } from 'node:crypto';
import type { AuditEntry } from '@kinlatch/domain/entities/audit-entry';
import type { OrgContext } from '../actions/context';

export interface AuditedChange extends Pick<AuditEntry, 'entityType' | 'entityId' | 'entityName'> {
  participantIds?: string[];
  before?: object | null;
  after?: object | null;
}

/** Adds an audit entry to the current transaction. `before` and `after` must hold no PIN, token or medical note. */
export function recordAudit(
  context: OrgContext,
  { participantIds = [], before, after, ...entity }: AuditedChange,
): void {
  context.store.set('auditEntries', {
    id: randomUUID(),
    orgId: context.orgId,
    actorUserId: context.userId,
    actorName: context.actorName,
    action: context.action,
    ...entity,
    participantIds,
    before: before ?? null,
    after: after ?? null,
    at: context.now,
    deviceId: context.deviceId,
  });
}
