import type { ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { getAccessibleParticipant } from '../contacts/participant-access';
import { writeParticipant } from './write-participant';

export async function restoreParticipant(
  context: ActionContext,
  { participantId }: ParsedInput<'restoreParticipant'>,
): Promise<void> {
  const { participant } = await getAccessibleParticipant(context, participantId, ['admin']);
  writeParticipant(context, participant, { ...participant, archived: false, archivedAt: null });
}
