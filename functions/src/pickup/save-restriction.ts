import type { ParsedInput } from '@kinlatch/domain/actions';
import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import { getMembershipId, type Membership } from '@kinlatch/domain/entities/membership';
import { getFullName } from '@kinlatch/domain/entities/participant';
import { removeDuplicates, upsertById } from '@kinlatch/domain/lists';
import {
  getMemberIdentity,
  listUserIds,
  matchesRestriction,
  type PersonIdentity,
} from '@kinlatch/domain/rules/collectors';
import {
  findGuardianSharingPhone,
  listRestrictedCollectors,
} from '@kinlatch/domain/rules/restrictions';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { auditContact } from '../audit/audit-contact';
import { recordAudit } from '../audit/record-audit';
import { getAccessibleParticipant, type ParticipantRecord } from '../contacts/participant-access';
import { applyPhotoChange } from '../photos/apply-photo-change';
import { saveRestrictedContacts } from './save-restricted-contacts';

type Input = ParsedInput<'saveRestriction'>;

function assertNamesOnePerson(
  { membership, userId }: ActionContext,
  contacts: ParticipantContacts,
  identity: PersonIdentity,
): void {
  // A restricted administrator could neither remove the restriction nor sign off an override.
  if (matchesRestriction(identity, getMemberIdentity(membership))) {
    throw new RefusalError('restriction_on_self', `the restriction matches its author ${userId}`);
  }
  const guardian = findGuardianSharingPhone(contacts, identity);
  if (guardian) {
    throw new RefusalError(
      'restriction_phone_shared',
      `phone also belongs to guardian ${guardian.id}`,
      { name: guardian.name },
    );
  }
}

async function restrictParticipant(
  context: ActionContext,
  { participant, contacts }: ParticipantRecord,
  { id, validTo, photo }: Input,
  identity: PersonIdentity,
): Promise<void> {
  const before = contacts.restrictions.find(restriction => restriction.id === id);
  const subject = { subjectType: 'restriction', subjectId: participant.id } as const;
  const photoId = await applyPhotoChange(context, subject, before?.photoId ?? null, photo);
  const after = { ...identity, id, validTo, photoId };
  const restrictedUserIds = listUserIds([after, ...listRestrictedCollectors(contacts, after)]);
  const deactivatedContacts = contacts.pickupContacts.filter(
    ({ active, addedBy }) => active && restrictedUserIds.includes(addedBy),
  );

  await saveRestrictedContacts(context, {
    ...contacts,
    restrictions: upsertById(contacts.restrictions, after),
    pickupContacts: contacts.pickupContacts.map(contact =>
      deactivatedContacts.includes(contact) ? { ...contact, active: false } : contact,
    ),
  });
  recordAudit(context, {
    entityType: 'restriction',
    entityId: id,
    entityName: getFullName(participant),
    participantIds: [participant.id],
    before,
    after,
  });
  for (const contact of deactivatedContacts) {
    const deactivated = { ...contact, active: false };
    auditContact(context, participant, {
      entityType: 'pickupContact',
      before: contact,
      after: deactivated,
    });
  }
}

/** A member's profile can have another name or phone than the record that links them to a participant. */
async function listMatchingMembers(
  { store, orgId }: ActionContext,
  records: readonly ParticipantRecord[],
  identity: PersonIdentity,
): Promise<Membership[]> {
  const userIds = records.flatMap(({ contacts }) => contacts.linkedUserIds);
  const members = await store.getMany(
    'memberships',
    userIds.map(userId => getMembershipId(orgId, userId)),
  );
  return members.filter(member => matchesRestriction(identity, getMemberIdentity(member)));
}

export async function saveRestriction(context: ActionContext, input: Input): Promise<void> {
  const { store, orgId, today } = context;
  if (input.validTo !== null && input.validTo < today) {
    throw new RefusalError(
      'invalid_input',
      `validTo must be ${today} or later, received ${input.validTo}`,
      { field: 'validTo' },
    );
  }
  const participantIds = removeDuplicates([input.participantId, ...(input.siblingIds ?? [])]);
  const records = await Promise.all(
    participantIds.map(id => getAccessibleParticipant(context, id, ['admin'])),
  );
  // A link stays valid after its member is removed, so that a new invitation does not evade it.
  const isNewLink = records.every(
    ({ contacts }) => !contacts.restrictions.some(({ userId }) => userId === input.userId),
  );
  if (input.userId !== null && isNewLink) {
    await store.getOrRefuse('memberships', getMembershipId(orgId, input.userId));
  }
  records.forEach(({ contacts }) => assertNamesOnePerson(context, contacts, input));

  // Linking the account keeps the restriction in force when its holder changes their name and phone.
  const [userId = null] = listUserIds([
    input,
    ...records.flatMap(({ contacts }) => listRestrictedCollectors(contacts, input)),
    ...(await listMatchingMembers(context, records, input)),
  ]);
  const identity = { name: input.name, phone: input.phone, userId };
  for (const record of records) {
    await restrictParticipant(context, record, input, identity);
  }
}
