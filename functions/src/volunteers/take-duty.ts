import type { ParsedInput } from '@kinlatch/domain/actions';
import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { isPresent } from '@kinlatch/domain/lists';
import { assignDuty, isInDutyTeam } from '@kinlatch/domain/rules/duties';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { checkAssignments } from './check-assignments';
import { assertDutyOpen } from './duty-guards';
import { notifyCoordinators } from './duty-notifications';
import { writeDuty } from './write-duty';

export async function takeDuty(
  context: ActionContext,
  { dutyId }: ParsedInput<'takeDuty'>,
): Promise<void> {
  const { store, userId, now } = context;
  const duty = await store.getOrRefuse('duties', dutyId);
  const teams = await store.getMany('teams', [duty.teamId].filter(isPresent));
  if (!isInDutyTeam(duty, teams, userId)) {
    throw new RefusalError('not_in_team', `user ${userId} is not in the team of duty ${dutyId}`);
  }
  assertDutyOpen(duty, now);
  const taken: Duty = { ...assignDuty(duty, userId, now), status: 'confirmed' };
  await checkAssignments(context, [taken]);
  writeDuty(context, duty, taken);
  await notifyCoordinators(context, 'taken', [taken]);
}
