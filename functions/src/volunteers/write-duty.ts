import type { Duty } from '@kinlatch/domain/entities/volunteers';
import type { OrgContext } from '../actions/context';
import { type AuditedChange, recordAudit } from '../audit/record-audit';

export function getDutyAuditSubject(duty: Duty): AuditedChange {
  return { entityType: 'duty', entityId: duty.id, entityName: `${duty.title} · ${duty.eventName}` };
}

/** Stores a duty with its audit entry. */
export function writeDuty(context: OrgContext, before: Duty | undefined, after: Duty): void {
  context.store.set('duties', after);
  recordAudit(context, { ...getDutyAuditSubject(after), before, after });
}
