import type { ParsedInput } from '@kinlatch/domain/actions';
import { isDutyPending } from '@kinlatch/domain/rules/duties';
import type { ActionContext } from '../actions/context';
import { recordAudit } from '../audit/record-audit';
import { notifyAssignees } from './duty-notifications';
import { getDutyAuditSubject } from './write-duty';

export async function deleteDuty(
  context: ActionContext,
  { dutyId }: ParsedInput<'deleteDuty'>,
): Promise<void> {
  const duty = await context.store.getOrRefuse('duties', dutyId);
  context.store.delete('duties', dutyId);
  recordAudit(context, { ...getDutyAuditSubject(duty), before: duty });
  if (isDutyPending(duty)) {
    notifyAssignees(context, 'removed', [duty]);
  }
}
