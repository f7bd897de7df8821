import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { OrgContext } from '../actions/context';
import { recordAudit } from '../audit/record-audit';

function toAuditSnapshot(event: OrgEvent): object {
  const { hasStaleAttendances, hasUnsentCancellations, ...snapshot } = event;
  return snapshot;
}

/** `details` are further fields for the entry's `after`. */
export function auditEvent(
  context: OrgContext,
  { before, after }: { before: OrgEvent | undefined; after: OrgEvent },
  details: object = {},
): void {
  recordAudit(context, {
    entityType: 'event',
    entityId: after.id,
    entityName: after.name,
    before: before && toAuditSnapshot(before),
    after: { ...toAuditSnapshot(after), ...details },
  });
}
