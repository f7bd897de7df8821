import type { ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { getAccessibleParticipant } from '../contacts/participant-access';
import { writeParticipant } from './write-participant';

/** Archiving again keeps the first `archivedAt`, from which retention is counted. */
export async function archiveParticipant(
  context: ActionContext,
  { participantId }: ParsedInput<'archiveParticipant'>,
): Promise<void> {
  const { participant } = await getAccessibleParticipant(context, participantId, ['admin']);
  writeParticipant(context, participant, {
    ...participant,
    archived: true,
    archivedAt: participant.archivedAt ?? context.now,
  });
}
