import type { QuerySpec } from '@kinlatch/domain/collections';
import type { Membership } from '@kinlatch/domain/entities/membership';
import { isPresent, removeDuplicates } from '@kinlatch/domain/lists';
import { combineQueryStates, type QueryState } from '../../hooks/query-state';
import { useCollection } from '../../hooks/useFirestore';
import { useGroups } from '../../hooks/useGroups';
import { useSession } from '../../hooks/useSession';
import { useCountryOptions, useTimeZoneOptions } from '../onboarding/region-options';
import { useTeams } from '../volunteers/useTeams';
import type { AuditField, FieldChange } from './audit-fields';
import type { ValueContext } from './audit-values';

const MEMBER_FIELDS: AuditField[] = ['userId', 'leadUserId', 'memberUserIds', 'confirmedBy'];
const MAX_IN_FILTER_VALUES = 30;

/** The members whom `changes` name, or every member when they are too many for one filter. */
function useNamedMembers(changes: readonly FieldChange[]): QueryState<Membership[]> {
  const { orgId } = useSession();
  const userIds = removeDuplicates(
    changes
      .filter(({ field }) => MEMBER_FIELDS.includes(field))
      .flatMap(({ before, after }) => [before, after].flat())
      .filter(isPresent),
  );
  const where: QuerySpec<'memberships'>['where'] = [['orgId', '==', orgId]];
  if (userIds.length <= MAX_IN_FILTER_VALUES) {
    where.push(['userId', 'in', userIds]);
  }
  const query = useCollection('memberships', userIds.length > 0 ? { where } : null);
  return userIds.length > 0 ? query : { ...query, data: [] };
}

/** The current names of everything that `changes` refer to by id or code. */
export function useAuditNames(changes: readonly FieldChange[]): QueryState<ValueContext['names']> {
  const regionOptions = [...useCountryOptions(), ...useTimeZoneOptions()];
  const { data, ...state } = combineQueryStates({
    members: useNamedMembers(changes),
    groups: useGroups(),
    teams: useTeams(),
  });
  return {
    ...state,
    data: data && {
      members: new Map(data.members.map(({ userId, displayName }) => [userId, displayName])),
      groups: new Map(data.groups.map(({ id, name }) => [id, name])),
      teams: new Map(data.teams.map(({ id, name }) => [id, name])),
      regions: new Map(regionOptions.map(({ value, label }) => [value, label])),
    },
  };
}
