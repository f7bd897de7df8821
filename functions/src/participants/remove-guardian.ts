import type { ParsedInput } from '@kinlatch/domain/actions';
import { excludeGuardians } from '@kinlatch/domain/rules/participant-contacts';
import type { ActionContext } from '../actions/context';
import { getAccessibleParticipant } from '../contacts/participant-access';
import { writeContacts } from './write-contacts';

export async function removeGuardian(
  context: ActionContext,
  { participantId, id }: ParsedInput<'removeGuardian'>,
): Promise<void> {
  const { participant, contacts } = await getAccessibleParticipant(context, participantId, [
    'admin',
  ]);
  await writeContacts(context, participant, contacts, {
    ...contacts,
    guardians: excludeGuardians(contacts.guardians, [id]),
  });
}
