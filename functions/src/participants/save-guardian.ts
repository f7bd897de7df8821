import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { getAccessibleParticipant } from '../contacts/participant-access';
import { applyGuardian } from './apply-contact';
import { writeContacts } from './write-contacts';

export async function saveGuardian(
  context: ActionContext,
  { participantId, ...guardian }: ParsedInput<'saveGuardian'>,
): Promise<ActionOutput<'saveGuardian'>> {
  const { participant, contacts } = await getAccessibleParticipant(context, participantId, [
    'admin',
  ]);
  const after = await applyGuardian(context, contacts, guardian);
  await writeContacts(context, participant, contacts, after);
  return { userId: after.guardians.find(({ id }) => id === guardian.id)?.userId ?? null };
}
