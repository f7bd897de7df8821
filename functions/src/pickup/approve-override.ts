import type { ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { applyOverride, getRequestedVisit } from './apply-override';
import { closeOverrideRequest, getOpenRequest } from './override-requests';

export async function approveOverride(
  context: ActionContext,
  { id }: ParsedInput<'approveOverride'>,
): Promise<void> {
  const request = await getOpenRequest(context, id);
  const record = await getRequestedVisit(context, request, request.requestedAt);
  await closeOverrideRequest(context, request, 'approved');
  await applyOverride(context, record, request, context.now);
}
