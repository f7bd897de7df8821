import {
  getMembershipId,
  isStaffRole,
  type Membership,
} from '@kinlatch/domain/entities/membership';
import {
  type AccountContext,
  type ActionContext,
  createOrgContext,
  type OrgContext,
} from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import type { AuditedChange } from '../audit/record-audit';

export function getMembership({ store, orgId }: OrgContext, userId: string): Promise<Membership> {
  return store.getOrRefuse('memberships', getMembershipId(orgId, userId));
}

export async function getStaffMembership(context: OrgContext, userId: string): Promise<Membership> {
  const membership = await getMembership(context, userId);
  if (!isStaffRole(membership.role)) {
    throw new RefusalError('not_a_volunteer', `user ${userId} has role ${membership.role}`);
  }
  return membership;
}

export function assertInvited({ userId, status }: Membership): void {
  if (status !== 'invited') {
    throw new RefusalError(
      'already_member',
      `user ${userId} has status ${status}, expected invited`,
    );
  }
}

/** Verifies the client's `orgId` against the caller's own membership, which may have any status. */
export async function createMemberContext(context: AccountContext): Promise<ActionContext> {
  const { store, orgId, userId, action } = context;
  if (orgId === null) {
    throw new RefusalError('invalid_input', `${action} requires orgId, received null`);
  }
  const [organisation, membership] = await Promise.all([
    store.get('organisations', orgId),
    store.get('memberships', getMembershipId(orgId, userId)),
  ]);
  if (!organisation || !membership) {
    throw new RefusalError(
      'forbidden',
      `user ${userId} has no membership in organisation ${orgId}`,
    );
  }
  return { ...createOrgContext(context, organisation, membership.displayName), membership };
}

export function getMembershipAuditSubject({ userId, displayName }: Membership): AuditedChange {
  return { entityType: 'membership', entityId: userId, entityName: displayName };
}
