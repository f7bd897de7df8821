import type { ParsedInput } from '@kinlatch/domain/actions';
import { excludeEmergencyContacts } from '@kinlatch/domain/rules/participant-contacts';
import type { ActionContext } from '../actions/context';
import { getAccessibleParticipant } from '../contacts/participant-access';
import { writeContacts } from './write-contacts';

export async function removeEmergencyContact(
  context: ActionContext,
  { participantId, id }: ParsedInput<'removeEmergencyContact'>,
): Promise<void> {
  const { participant, contacts } = await getAccessibleParticipant(context, participantId, [
    'admin',
    'guardian',
  ]);
  await writeContacts(context, participant, contacts, {
    ...contacts,
    emergencyContacts: excludeEmergencyContacts(contacts.emergencyContacts, [id]),
  });
}
