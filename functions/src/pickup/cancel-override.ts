import type { ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { closeOverrideRequest, getOpenRequest } from './override-requests';

export async function cancelOverride(
  context: ActionContext,
  { id }: ParsedInput<'cancelOverride'>,
): Promise<void> {
  const request = await getOpenRequest(context, id);
  if (request.requestedBy !== context.userId) {
    throw new RefusalError('forbidden', `user ${context.userId} did not make request ${id}`);
  }
  await closeOverrideRequest(context, request, 'cancelled');
}
