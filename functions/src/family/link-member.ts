import type { ParsedInput } from '@kinlatch/domain/actions';
import type { PickupContact } from '@kinlatch/domain/entities/contacts';
import type { Membership } from '@kinlatch/domain/entities/membership';
import { isAnotherMember } from '@kinlatch/domain/rules/member-links';
import { DAY_MS } from '@kinlatch/domain/time';
import type { ActionContext } from '../actions/context';
import { consumeRateLimit, type RateLimit } from '../actions/rate-limit';
import { CommittedRefusalError } from '../actions/refusal-error';
import { ensureMembership } from '../members/ensure-membership';

type Input = ParsedInput<'savePickupContact'>;

/** Keeps one guardian from exhausting the organisation's invitations, and from guessing members' details. */
const GUARDIAN_LINK_LIMIT: RateLimit = {
  name: 'contactLinks',
  windows: [{ maxCount: 20, durationMs: DAY_MS }],
};

/** The membership for a pickup contact's email, which is invited if it has none. Null without an email. */
export async function linkMember(
  context: ActionContext,
  input: Input,
  storedContacts: readonly PickupContact[],
): Promise<Membership | null> {
  const { email, name } = input;
  if (email === null) {
    return null;
  }
  const isNewLink = storedContacts.every(contact => contact.email !== email);
  if (isNewLink && context.membership.role !== 'admin') {
    await consumeRateLimit(context, GUARDIAN_LINK_LIMIT, context.membership.id);
  }
  const member = await ensureMembership(context, {
    email,
    displayName: name,
    role: 'pickup_contact',
    isLinkedToParticipant: true,
  });
  if (isNewLink && isAnotherMember(member, input)) {
    throw new CommittedRefusalError(
      'contact_email_mismatch',
      `the email of pickup contact ${input.id} belongs to a member with another name and phone`,
    );
  }
  return member;
}
