import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import { getMembershipId } from '@kinlatch/domain/entities/membership';
import type { ActionContext } from '../actions/context';
import { getOrCreateUserId } from '../auth/get-or-create-user-id';
import { ensureMembership } from './ensure-membership';
import { renewInvitation } from './resend-invitation';

/** Inviting an address again replaces the name and role of its pending invitation. */
export async function inviteMember(
  context: ActionContext,
  { email, displayName, role }: ParsedInput<'inviteMember'>,
): Promise<ActionOutput<'inviteMember'>> {
  const userId = await getOrCreateUserId(context.dependencies.auth, email);
  const existing = await context.store.get('memberships', getMembershipId(context.orgId, userId));
  if (existing) {
    await renewInvitation(context, existing, { displayName, role });
  } else {
    await ensureMembership(context, { email, displayName, role, isLinkedToParticipant: false });
  }
  return { userId };
}
