import type { ParsedInput } from '@kinlatch/domain/actions';
import { buildEmptyContacts, type ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import { buildParticipant } from '@kinlatch/domain/entities/participant';
import { removeDuplicates } from '@kinlatch/domain/lists';
import { excludeContacts } from '@kinlatch/domain/rules/participant-contacts';
import { createBirthDateSchema } from '@kinlatch/domain/schemas/participants';
import { z } from 'zod';
import type { ActionContext } from '../actions/context';
import { parseInput } from '../actions/parse-input';
import { getAccessibleParticipant } from '../contacts/participant-access';
import { applyEmergencyContact, applyGuardian } from './apply-contact';
import { copySiblingContacts } from './copy-sibling-contacts';
import { writeContacts } from './write-contacts';
import { writeProfile } from './write-profile';

async function applyContactInputs(
  context: ActionContext,
  initialContacts: ParticipantContacts,
  { excludedContactIds, guardians, emergencyContacts }: ParsedInput<'saveParticipant'>,
): Promise<ParticipantContacts> {
  let contacts = excludedContactIds
    ? excludeContacts(initialContacts, excludedContactIds)
    : initialContacts;
  for (const guardian of guardians ?? []) {
    contacts = await applyGuardian(context, contacts, guardian);
  }
  for (const emergencyContact of emergencyContacts ?? []) {
    contacts = applyEmergencyContact(context, contacts, emergencyContact);
  }
  return contacts;
}

export async function saveParticipant(
  context: ActionContext,
  input: ParsedInput<'saveParticipant'>,
): Promise<void> {
  const { store, orgId, today, now } = context;
  const { id, firstName, lastName, birthDate, siblingId } = input;
  parseInput(z.object({ birthDate: createBirthDateSchema(today) }), { birthDate });

  const groupIds = removeDuplicates(input.groupIds);
  const [before] = await Promise.all([
    store.get('participants', id),
    Promise.all(groupIds.map(groupId => store.getOrRefuse('groups', groupId))),
  ]);
  const storedContacts =
    before && (await getAccessibleParticipant(context, id, ['admin'])).contacts;

  const participant = buildParticipant({
    ...(before ?? { id, orgId, createdAt: now }),
    firstName,
    lastName,
    birthDate,
    groupIds,
  });
  await writeProfile(context, before, participant, input);

  const initialContacts =
    storedContacts ??
    (siblingId === null
      ? buildEmptyContacts(orgId, id)
      : await copySiblingContacts(context, siblingId, id, input.excludedContactIds ?? []));
  const contacts = await applyContactInputs(context, initialContacts, input);
  await writeContacts(context, participant, storedContacts, contacts);
}
