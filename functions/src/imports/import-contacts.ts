import { randomUUID } from 'node:crypto';
import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import { getMembershipId } from '@kinlatch/domain/entities/membership';
import type {
  ImportedAdult,
  ImportNotice,
  RowResult,
} from '@kinlatch/domain/entities/roster-import';
import { upsertById } from '@kinlatch/domain/lists';
import { listUnrestrictedGuardians } from '@kinlatch/domain/rules/collectors';
import { isAnotherMember } from '@kinlatch/domain/rules/member-links';
import { upsertGuardian } from '@kinlatch/domain/rules/participant-contacts';
import type { OrgContext } from '../actions/context';
import { checkRateLimit } from '../actions/rate-limit';
import { RefusalError } from '../actions/refusal-error';
import { INVITATION_LIMIT } from '../members/ensure-membership';
import { applyGuardian } from '../participants/apply-contact';
import { findAdult } from './child-details';
import type { MembersByEmail } from './restriction-matcher';

/** Adds the guardian without an account, or updates the phone and email of the one on record. */
export function addGuardian(
  contacts: ParticipantContacts,
  adult: ImportedAdult,
): ParticipantContacts {
  const stored = findAdult(contacts.guardians, adult);
  const guardian = stored
    ? { ...stored, phone: adult.phone, email: adult.email ?? stored.email }
    : {
        ...adult,
        id: randomUUID(),
        isPrimary: false,
        photoId: null,
        userId: null,
        memberStatus: null,
      };
  return { ...contacts, guardians: upsertGuardian(contacts.guardians, guardian) };
}

export function addEmergencyContact(
  contacts: ParticipantContacts,
  adult: ImportedAdult,
): ParticipantContacts {
  const { name, phone, relation } = adult;
  const { emergencyContacts } = contacts;
  const stored = findAdult(emergencyContacts, adult);
  const contact = stored
    ? { ...stored, phone }
    : { id: randomUUID(), name, phone, relation, priority: emergencyContacts.length + 1 };
  return { ...contacts, emergencyContacts: upsertById(emergencyContacts, contact) };
}

/** Names the first guardian as the emergency contact of a participant who has none. */
export function fillEmergencyContact(
  contacts: ParticipantContacts,
  today: string,
): ParticipantContacts {
  const [guardian] = listUnrestrictedGuardians(contacts, today);
  return guardian && contacts.emergencyContacts.length === 0
    ? addEmergencyContact(contacts, guardian)
    : contacts;
}

async function canSendInvitation(context: OrgContext): Promise<boolean> {
  try {
    await checkRateLimit(context, INVITATION_LIMIT, context.orgId);
    return true;
  } catch (error) {
    if (error instanceof RefusalError) {
      return false;
    }
    throw error;
  }
}

/** One notice for each guardian who stays unlinked because their email belongs to another person. */
export function listEmailMismatches(
  guardians: readonly ImportedAdult[],
  members: MembersByEmail,
): ImportNotice[] {
  return guardians.flatMap(guardian => {
    const member = members.get(guardian.email ?? '');
    return member && isAnotherMember(member, guardian)
      ? [{ code: 'email_mismatch', name: guardian.name, value: member.email }]
      : [];
  });
}

interface LinkRequest {
  emails: readonly string[];
  members: MembersByEmail;
  sendsInvitations: boolean;
}

type LinkResult = { contacts: ParticipantContacts } & Pick<
  RowResult,
  'invitedCount' | 'hasDeferredInvitation' | 'notices'
>;

/** Links the guardians who have one of `emails` to their membership. Anyone invited joins `members`. */
export async function linkGuardians(
  context: OrgContext,
  contacts: ParticipantContacts,
  { emails, members, sendsInvitations }: LinkRequest,
): Promise<LinkResult> {
  const result: LinkResult = {
    contacts,
    invitedCount: 0,
    hasDeferredInvitation: false,
    notices: [],
  };
  for (const email of emails) {
    const [guardian, ...namesakes] = contacts.guardians.filter(other => other.email === email);
    const isMember = members.has(email);
    if (guardian?.userId !== null || namesakes.length > 0 || !(isMember || sendsInvitations)) {
      continue;
    }
    const [mismatch] = listEmailMismatches([guardian], members);
    if (mismatch) {
      result.notices.push(mismatch);
      continue;
    }
    if (!isMember && !(await canSendInvitation(context))) {
      result.hasDeferredInvitation = true;
      continue;
    }
    result.contacts = await applyGuardian(context, result.contacts, guardian);
    const userId = result.contacts.guardians.find(({ id }) => id === guardian.id)?.userId;
    if (!isMember && userId) {
      const membershipId = getMembershipId(context.orgId, userId);
      members.set(email, await context.store.getOrRefuse('memberships', membershipId));
      result.invitedCount += 1;
    }
  }
  return result;
}
