import type { ParsedInput } from '@kinlatch/domain/actions';
import { isCheckInConflict } from '@kinlatch/domain/entities/check-in-conflict';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { admitParticipants } from './admit-participants';
import { resolveCheckInConflict } from './check-in-conflicts';

/** Repeats a refused check-in with its original device time, in the caller's name. */
export async function retrySyncConflict(
  context: ActionContext,
  { alertId }: ParsedInput<'retrySyncConflict'>,
): Promise<void> {
  const alert = await context.store.getOrRefuse('alerts', alertId);
  if (!isCheckInConflict(alert) || alert.status !== 'open') {
    throw new RefusalError('not_found', `alert ${alertId} is not an open check-in conflict`);
  }
  const [result] = await admitParticipants(context, {
    event: await context.store.getOrRefuse('events', alert.eventId),
    participantIds: [alert.participantId],
    checkedInAt: alert.queuedCheckIn.checkedInAt,
    checkInMethod: 'station',
    isQueued: false,
  });
  if (result?.status === 'refused' && result.reasonCode !== 'already_checked_in') {
    throw new RefusalError(result.reasonCode, `the check-in of alert ${alertId} is still refused`);
  }
  await resolveCheckInConflict(context, alert.eventId, alert.participantId, 'synced');
}
