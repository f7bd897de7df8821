import {
  buildMembership,
  getHigherRole,
  getMembershipId,
  type Membership,
  type Role,
} from '@kinlatch/domain/entities/membership';
import { normaliseText } from '@kinlatch/domain/text';
import { DAY_MS } from '@kinlatch/domain/time';
import type { OrgContext } from '../actions/context';
import { consumeRateLimit, type RateLimit } from '../actions/rate-limit';
import { recordAudit } from '../audit/record-audit';
import { getOrCreateUserId } from '../auth/get-or-create-user-id';
import { createNotifications } from '../notifications/create-notifications';
import { getMembershipAuditSubject } from './get-membership';

export const INVITATION_LIMIT: RateLimit = {
  name: 'invitations',
  windows: [{ maxCount: 1000, durationMs: DAY_MS }],
};

export interface Invitee {
  email: string;
  displayName: string;
  role: Role;
  /** Accepting then requires the last four digits of the phone on the contact record. */
  isLinkedToParticipant: boolean;
}

export async function sendInvitation(context: OrgContext, membership: Membership): Promise<void> {
  await consumeRateLimit(context, INVITATION_LIMIT, context.orgId);
  const parameters = { organisationName: context.organisation.name, email: membership.email };
  createNotifications(context, {
    userIds: [membership.userId],
    kind: 'general',
    refType: 'invitation',
    refId: membership.id,
    isUrgent: true,
    getText: ({ t }) => ({
      title: t('members.invitation.title', parameters),
      body: t('members.invitation.body', parameters),
    }),
  });
}

export function saveMembership(
  context: OrgContext,
  before: Membership | undefined,
  after: Membership,
): void {
  context.store.set('memberships', { ...after, sortName: normaliseText(after.displayName) });
  recordAudit(context, { ...getMembershipAuditSubject(after), before, after });
}

/** Returns the membership of `invitee.email`, inviting them if they have none. An existing role is never lowered. */
export async function ensureMembership(context: OrgContext, invitee: Invitee): Promise<Membership> {
  const { email, displayName, isLinkedToParticipant } = invitee;
  const userId = await getOrCreateUserId(context.dependencies.auth, email);
  const existing = await context.store.get('memberships', getMembershipId(context.orgId, userId));

  if (!existing) {
    const membership = buildMembership(context.organisation, {
      userId,
      email,
      displayName,
      role: invitee.role,
      requiresPhoneSuffix: isLinkedToParticipant,
      invitedAt: context.now,
    });
    saveMembership(context, undefined, membership);
    await sendInvitation(context, membership);
    return membership;
  }

  const role = getHigherRole(existing.role, invitee.role);
  const requiresPhoneSuffix =
    existing.requiresPhoneSuffix || (existing.status === 'invited' && isLinkedToParticipant);
  if (role === existing.role && requiresPhoneSuffix === existing.requiresPhoneSuffix) {
    return existing;
  }
  const membership = { ...existing, role, requiresPhoneSuffix };
  saveMembership(context, existing, membership);
  return membership;
}
