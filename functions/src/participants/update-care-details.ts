import type { ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { getAccessibleParticipant } from '../contacts/participant-access';
import { writeProfile } from './write-profile';

export async function updateCareDetails(
  context: ActionContext,
  { participantId, ...details }: ParsedInput<'updateCareDetails'>,
): Promise<void> {
  const { participant } = await getAccessibleParticipant(context, participantId, [
    'admin',
    'guardian',
  ]);
  await writeProfile(context, participant, participant, details);
}
