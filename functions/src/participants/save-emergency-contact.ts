import type { ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { getAccessibleParticipant } from '../contacts/participant-access';
import { applyEmergencyContact } from './apply-contact';
import { writeContacts } from './write-contacts';

export async function saveEmergencyContact(
  context: ActionContext,
  { participantId, ...contact }: ParsedInput<'saveEmergencyContact'>,
): Promise<void> {
  const { participant, contacts } = await getAccessibleParticipant(context, participantId, [
    'admin',
    'guardian',
  ]);
  const after = applyEmergencyContact(context, contacts, contact);
  await writeContacts(context, participant, contacts, after);
}
