import type { ParsedInput } from '@kinlatch/domain/actions';
import { hasDutyBegun } from '@kinlatch/domain/rules/duties';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { assertDutyAssignee, assertDutyNotCancelled } from './duty-guards';
import { writeDuty } from './write-duty';

/** An administrator may answer for any assignee. */
export async function updateDutyStatus(
  context: ActionContext,
  { dutyId, status }: ParsedInput<'updateDutyStatus'>,
): Promise<void> {
  const duty = await context.store.getOrRefuse('duties', dutyId);
  if (context.membership.role !== 'admin') {
    assertDutyAssignee(duty, context.userId);
  }
  assertDutyNotCancelled(duty);
  if (duty.userId === null) {
    throw new RefusalError('duty_unassigned', `duty ${dutyId} has no assignee`);
  }
  if (status === 'done' && !hasDutyBegun(duty, context.organisation.settings, context.now)) {
    throw new RefusalError(
      'duty_not_begun',
      `check-in for the event of duty ${dutyId} has not opened`,
    );
  }
  if (status !== duty.status) {
    writeDuty(context, duty, { ...duty, status });
  }
}
