import type { ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { getAccessibleParticipant } from '../contacts/participant-access';
import { closeOverrideRequest, getOpenRequest } from './override-requests';

export async function declineOverride(
  context: ActionContext,
  { id }: ParsedInput<'declineOverride'>,
): Promise<void> {
  const request = await getOpenRequest(context, id);
  await getAccessibleParticipant(context, request.participantId, ['admin']);
  await closeOverrideRequest(context, request, 'declined');
}
