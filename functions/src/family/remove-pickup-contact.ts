import type { ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { applyContactChanges, getEditableRecords, listRemovals } from './contact-changes';

export async function removePickupContact(
  context: ActionContext,
  { id, participantId, otherParticipantIds }: ParsedInput<'removePickupContact'>,
): Promise<void> {
  const records = await getEditableRecords(context, [
    participantId,
    ...(otherParticipantIds ?? []),
  ]);
  const removals = listRemovals(records, id);
  if (removals.length === 0) {
    throw new RefusalError('not_found', `participant ${participantId} has no pickup contact ${id}`);
  }
  await applyContactChanges(context, removals);
}
