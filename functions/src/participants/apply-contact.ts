import type {
  EmergencyContact,
  Guardianship,
  ParticipantContacts,
} from '@kinlatch/domain/entities/contacts';
import {
  getMemberIdentity,
  isRestricted,
  type PersonIdentity,
} from '@kinlatch/domain/rules/collectors';
import { isAnotherMember } from '@kinlatch/domain/rules/member-links';
import {
  hasJoined,
  haveCommonGuardian,
  upsertEmergencyContact,
  upsertGuardian,
} from '@kinlatch/domain/rules/participant-contacts';
import type { GuardianInput } from '@kinlatch/domain/schemas/participants';
import type { OrgContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { ensureMembership } from '../members/ensure-membership';

function assertUnrestricted(
  { today }: OrgContext,
  contacts: ParticipantContacts,
  person: PersonIdentity,
): void {
  if (isRestricted(contacts, person, today)) {
    throw new RefusalError(
      'contact_restricted',
      `the contact cannot be added to participant ${contacts.id}`,
    );
  }
}

/** Returns `contacts` with the guardian added or updated, inviting them if their email is new. */
export async function applyGuardian(
  context: OrgContext,
  contacts: ParticipantContacts,
  input: GuardianInput,
): Promise<ParticipantContacts> {
  const stored = contacts.guardians.find(({ id }) => id === input.id);
  // The stored userId counts, so that clearing or changing the email cannot lift a restriction.
  assertUnrestricted(context, contacts, { ...input, userId: stored?.userId ?? null });
  const email = input.email ?? (stored && hasJoined(stored) ? stored.email : null);
  const member =
    email === null
      ? undefined
      : await ensureMembership(context, {
          email,
          displayName: input.name,
          role: 'parent',
          isLinkedToParticipant: true,
        });
  if (member) {
    assertUnrestricted(context, contacts, getMemberIdentity(member));
  }

  const guardian: Guardianship = {
    ...input,
    email,
    userId: member?.userId ?? null,
    memberStatus: member?.status ?? null,
    photoId: member?.photoId ?? (stored?.userId === null ? stored.photoId : null),
  };
  const otherGuardians = contacts.guardians.filter(({ id }) => id !== input.id);
  if (haveCommonGuardian(otherGuardians, [guardian])) {
    throw new RefusalError(
      'duplicate_guardian',
      `guardian ${input.id} duplicates another guardian of participant ${contacts.id}`,
      { name: input.name },
    );
  }
  const knownUserIds = [stored?.userId, context.userId];
  if (member && !knownUserIds.includes(member.userId) && isAnotherMember(member, input)) {
    throw new RefusalError(
      'contact_email_mismatch',
      `the email of guardian ${input.id} belongs to a member with another name and phone`,
    );
  }
  return { ...contacts, guardians: upsertGuardian(contacts.guardians, guardian) };
}

/** Returns `contacts` with the emergency contact added or updated. */
export function applyEmergencyContact(
  context: OrgContext,
  contacts: ParticipantContacts,
  contact: EmergencyContact,
): ParticipantContacts {
  assertUnrestricted(context, contacts, { ...contact, userId: null });
  return {
    ...contacts,
    emergencyContacts: upsertEmergencyContact(contacts.emergencyContacts, contact),
  };
}
