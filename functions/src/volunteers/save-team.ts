import type { ParsedInput } from '@kinlatch/domain/actions';
import type { Team } from '@kinlatch/domain/entities/volunteers';
import { isPresent, removeDuplicates } from '@kinlatch/domain/lists';
import { isSameName } from '@kinlatch/domain/text';
import type { ActionContext, OrgContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { recordAudit } from '../audit/record-audit';
import { getStaffMembership } from '../members/get-membership';

/** Stores a team with its audit entry. */
export function writeTeam(context: OrgContext, before: Team | undefined, after: Team): void {
  context.store.set('teams', after);
  recordAudit(context, {
    entityType: 'team',
    entityId: after.id,
    entityName: after.name,
    before,
    after,
  });
}

/** An invited or suspended staff member may be in a team. Only active ones get duties. */
export async function saveTeam(
  context: ActionContext,
  input: ParsedInput<'saveTeam'>,
): Promise<void> {
  const memberUserIds = removeDuplicates(
    [...input.memberUserIds, input.leadUserId].filter(isPresent),
  );
  const [teams] = await Promise.all([
    context.store.query('teams'),
    ...memberUserIds.map(userId => getStaffMembership(context, userId)),
  ]);
  if (teams.some(team => team.id !== input.id && isSameName(team.name, input.name))) {
    throw new RefusalError('duplicate_team_name', 'name is already used by another team');
  }
  const existing = teams.find(({ id }) => id === input.id);
  writeTeam(context, existing, { ...input, orgId: context.orgId, memberUserIds });
}
