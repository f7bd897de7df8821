import type { ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { getAccessibleParticipant } from '../contacts/participant-access';
import { resolveSyncConflict } from './check-in-conflicts';

export async function dismissSyncConflict(
  context: ActionContext,
  { alertId }: ParsedInput<'dismissSyncConflict'>,
): Promise<void> {
  const alert = await context.store.getOrRefuse('alerts', alertId);
  if (alert.kind !== 'sync_conflict') {
    throw new RefusalError('not_found', `alert ${alertId} has kind ${alert.kind}`);
  }
  await getAccessibleParticipant(context, alert.participantId, ['admin']);
  if (alert.status === 'open') {
    await resolveSyncConflict(context, alert, 'dismissed');
  }
}
