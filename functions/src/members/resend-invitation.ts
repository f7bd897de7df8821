import type { ParsedInput } from '@kinlatch/domain/actions';
import type { Membership } from '@kinlatch/domain/entities/membership';
import { DAY_MS } from '@kinlatch/domain/time';
import type { ActionContext } from '../actions/context';
import { consumeRateLimit, type RateLimit } from '../actions/rate-limit';
import { saveMembership, sendInvitation } from './ensure-membership';
import { assertInvited, getMembership } from './get-membership';

const RESEND_LIMIT: RateLimit = {
  name: 'invitationResends',
  windows: [{ maxCount: 5, durationMs: DAY_MS }],
};

/** Sends a pending invitation again, with new tries for the phone suffix. */
export async function renewInvitation(
  context: ActionContext,
  membership: Membership,
  changes: Partial<Pick<Membership, 'displayName' | 'role'>> = {},
): Promise<void> {
  assertInvited(membership);
  await consumeRateLimit(context, RESEND_LIMIT, membership.id);
  const renewed = { ...membership, ...changes, invitedAt: context.now, failedPhoneTries: 0 };
  saveMembership(context, membership, renewed);
  await sendInvitation(context, renewed);
}

export async function resendInvitation(
  context: ActionContext,
  { userId }: ParsedInput<'resendInvitation'>,
): Promise<void> {
  await renewInvitation(context, await getMembership(context, userId));
}
