import type { ParsedInput } from '@kinlatch/domain/actions';
import type { RegistrationMatch } from '@kinlatch/domain/contracts/attendance';
import { isPresent, removeDuplicates } from '@kinlatch/domain/lists';
import { isRestricted } from '@kinlatch/domain/rules/collectors';
import { listPossibleDuplicates } from '@kinlatch/domain/rules/participant-profile';
import { isSameName } from '@kinlatch/domain/text';
import type { OrgContext } from '../actions/context';

type Registration = ParsedInput<'registerFamily'>;

/** A known guardian is a match because the same name and phone would share their pickup code. */
async function findContactMatch(
  { store, today }: OrgContext,
  { guardian, emergencyContact }: Registration,
): Promise<RegistrationMatch | undefined> {
  const [contactsWithRestrictions, contactsWithPhone] = await Promise.all([
    store.queryWithoutLock('participantContacts', { where: [['hasRestrictions', '==', true]] }),
    store.queryWithoutLock('participantContacts', {
      where: [['guardianPhones', 'array-contains', guardian.phone]],
    }),
  ]);
  const adults = [guardian, emergencyContact].filter(isPresent);
  const restricted = contactsWithRestrictions.find(contacts =>
    adults.some(adult => isRestricted(contacts, { ...adult, userId: null }, today)),
  );
  if (restricted) {
    return { kind: 'restriction', participantId: restricted.id };
  }
  const known = contactsWithPhone.find(({ guardians }) =>
    guardians.some(
      ({ name, phone }) => phone === guardian.phone && isSameName(name, guardian.name),
    ),
  );
  return known && { kind: 'guardian', participantId: known.id };
}

/** The query takes a lock, so that two stations cannot register the same child at once. */
async function findParticipantMatch(
  { store }: OrgContext,
  { children }: Registration,
): Promise<RegistrationMatch | undefined> {
  const candidates = await store.query('participants', {
    where: [['birthDate', 'in', removeDuplicates(children.map(({ birthDate }) => birthDate))]],
  });
  const [match] = children.flatMap(child =>
    listPossibleDuplicates(candidates, { ...child, id: '' }),
  );
  return match && { kind: 'participant', participantId: match.id };
}

async function findMemberMatch(
  { store, orgId }: OrgContext,
  { guardian }: Registration,
): Promise<RegistrationMatch | undefined> {
  if (guardian.email === null) {
    return undefined;
  }
  const [membership] = await store.queryWithoutLock('memberships', {
    where: [
      ['orgId', '==', orgId],
      ['email', '==', guardian.email],
    ],
  });
  return membership && { kind: 'member', participantId: null };
}

/** Returns the existing record, if any, that shows the family is not new. A restriction takes precedence. */
export async function findRegistrationMatch(
  context: OrgContext,
  registration: Registration,
): Promise<RegistrationMatch | undefined> {
  const matches = await Promise.all([
    findContactMatch(context, registration),
    findParticipantMatch(context, registration),
    findMemberMatch(context, registration),
  ]);
  return matches.find(isPresent);
}
