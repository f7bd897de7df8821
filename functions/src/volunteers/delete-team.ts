import type { ParsedInput } from '@kinlatch/domain/actions';
import type { ActionContext } from '../actions/context';
import { recordAudit } from '../audit/record-audit';

/** The team's duties keep their assignees and lose their team. */
export async function deleteTeam(
  context: ActionContext,
  { teamId }: ParsedInput<'deleteTeam'>,
): Promise<void> {
  const { store } = context;
  const [team, duties] = await Promise.all([
    store.getOrRefuse('teams', teamId),
    store.query('duties', { where: [['teamId', '==', teamId]] }),
  ]);
  duties.forEach(duty => store.set('duties', { ...duty, teamId: null }));
  store.delete('teams', teamId);
  recordAudit(context, {
    entityType: 'team',
    entityId: teamId,
    entityName: team.name,
    before: team,
  });
}
