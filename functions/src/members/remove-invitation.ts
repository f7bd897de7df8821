import type { ParsedInput } from '@kinlatch/domain/actions';
import type { Membership } from '@kinlatch/domain/entities/membership';
import type { AccountContext, ActionContext, OrgContext } from '../actions/context';
import { assertInvited, createMemberContext, getMembership } from './get-membership';
import { removeMembership } from './remove-membership';

/** Deleting the invitee's notifications stops those that are still waiting for delivery. */
async function removeInvitation(context: OrgContext, membership: Membership): Promise<void> {
  assertInvited(membership);
  await removeMembership(context, membership);
  const notifications = await context.store.queryWithoutLock('notifications', {
    where: [['userId', '==', membership.userId]],
  });
  notifications.forEach(({ id }) => context.store.delete('notifications', id));
}

export async function withdrawInvitation(
  context: ActionContext,
  { userId }: ParsedInput<'withdrawInvitation'>,
): Promise<void> {
  await removeInvitation(context, await getMembership(context, userId));
}

export async function declineInvitation(accountContext: AccountContext): Promise<void> {
  const context = await createMemberContext(accountContext);
  await removeInvitation(context, context.membership);
}
