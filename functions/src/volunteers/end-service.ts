import { isDutyPending, reopenDuty } from '@kinlatch/domain/rules/duties';
import type { OrgContext } from '../actions/context';
import { notifyCoordinators } from './duty-notifications';
import { writeTeam } from './save-team';
import { writeDuty } from './write-duty';

/** Reopens the pending duties of `userId` whose event has not ended. */
export async function reopenUpcomingDuties(context: OrgContext, userId: string): Promise<void> {
  const duties = await context.store.query('duties', {
    where: [
      ['userId', '==', userId],
      ['eventEndsAt', '>', context.now],
    ],
  });
  const pendingDuties = duties.filter(isDutyPending);
  pendingDuties.forEach(duty => writeDuty(context, duty, reopenDuty(duty)));
  await notifyCoordinators(context, 'reopened', pendingDuties);
}

export async function removeFromTeams(context: OrgContext, userId: string): Promise<void> {
  const teams = await context.store.query('teams', {
    where: [['memberUserIds', 'array-contains', userId]],
  });
  for (const team of teams) {
    writeTeam(context, team, {
      ...team,
      leadUserId: team.leadUserId === userId ? null : team.leadUserId,
      memberUserIds: team.memberUserIds.filter(memberUserId => memberUserId !== userId),
    });
  }
}
