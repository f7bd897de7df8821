import type { ParsedInput } from '@kinlatch/domain/actions';
import { reopenDuty } from '@kinlatch/domain/rules/duties';
import type { ActionContext } from '../actions/context';
import { assertDutyAssignee, assertDutyUpcoming } from './duty-guards';
import { notifyCoordinators } from './duty-notifications';
import { writeDuty } from './write-duty';

export async function declineDuty(
  context: ActionContext,
  { dutyId, note }: ParsedInput<'declineDuty'>,
): Promise<void> {
  const { store, userId, now } = context;
  const duty = await store.getOrRefuse('duties', dutyId);
  assertDutyAssignee(duty, userId);
  assertDutyUpcoming(duty, now);
  const declined = {
    ...reopenDuty(duty),
    decline: { userId, note: note || null },
    declinedUserIds: [...duty.declinedUserIds, userId],
  };
  writeDuty(context, duty, declined);
  await notifyCoordinators(context, 'declined', [declined]);
}
