import type { ParsedInput } from '@kinlatch/domain/actions';
import { removeDuplicates } from '@kinlatch/domain/lists';
import { assignDuty } from '@kinlatch/domain/rules/duties';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { checkAssignments } from './check-assignments';
import { assertDutyOpen } from './duty-guards';
import { notifyAssignees } from './duty-notifications';
import { writeDuty } from './write-duty';

export async function assignDuties(
  context: ActionContext,
  { assignments }: ParsedInput<'assignDuties'>,
): Promise<void> {
  if (removeDuplicates(assignments.map(({ dutyId }) => dutyId)).length < assignments.length) {
    throw new RefusalError('invalid_input', 'assignments contains a dutyId more than once');
  }
  const changes = await Promise.all(
    assignments.map(async ({ dutyId, userId }) => {
      const before = await context.store.getOrRefuse('duties', dutyId);
      assertDutyOpen(before, context.now);
      return { before, after: assignDuty(before, userId, context.now) };
    }),
  );
  const assignedDuties = changes.map(({ after }) => after);
  await checkAssignments(context, assignedDuties);
  changes.forEach(({ before, after }) => writeDuty(context, before, after));
  notifyAssignees(context, 'assigned', assignedDuties);
}
