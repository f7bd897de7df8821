import type { ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { recordAudit } from '../audit/record-audit';
import { getMembershipAuditSubject, getStaffMembership } from '../members/get-membership';

export async function saveBackgroundCheck(
  context: ActionContext,
  { userId, expiresOn }: ParsedInput<'saveBackgroundCheck'>,
): Promise<void> {
  const { store, orgId } = context;
  const [membership, before] = await Promise.all([
    getStaffMembership(context, userId),
    store.get('backgroundChecks', userId),
  ]);
  const after = expiresOn === null ? null : { id: userId, orgId, expiresOn };
  if (after) {
    store.set('backgroundChecks', after);
  } else {
    store.delete('backgroundChecks', userId);
  }
  recordAudit(context, { ...getMembershipAuditSubject(membership), before, after });
}
