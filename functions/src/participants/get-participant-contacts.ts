import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import { getGuardianView } from '@kinlatch/domain/rules/participant-contacts';
import type { ActionContext } from '../actions/context';
import { getAccessibleParticipant } from '../contacts/participant-access';

export async function getParticipantContacts(
  context: ActionContext,
  { participantId }: ParsedInput<'getParticipantContacts'>,
): Promise<ActionOutput<'getParticipantContacts'>> {
  const { contacts } = await getAccessibleParticipant(context, participantId, ['guardian']);
  return getGuardianView(contacts, context.userId);
}
