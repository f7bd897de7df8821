import type { PickupPass } from '@kinlatch/domain/entities/family';
import { getFullName } from '@kinlatch/domain/entities/participant';
import type { OrgContext } from '../actions/context';
import { recordAudit } from '../audit/record-audit';

/** Records that someone other than its holder received `pass`. */
export function auditPassDisclosure(context: OrgContext, pass: PickupPass): void {
  recordAudit(context, {
    entityType: 'pickupCode',
    entityId: pass.id,
    entityName: pass.collectorName,
    participantIds: pass.children.map(({ id }) => id),
    after: { eventName: pass.eventName, participantNames: pass.children.map(getFullName) },
  });
}
