import type { Membership } from '@kinlatch/domain/entities/membership';
import { isPresent } from '@kinlatch/domain/lists';
import { combineQueryStates, type QueryState } from '../../hooks/query-state';
import { useAllMembers } from '../../hooks/useAllMembers';
import { useGroups } from '../../hooks/useGroups';
import { useStaffMembers } from '../../hooks/useMemberships';
import { useCountryOptions, useTimeZoneOptions } from '../onboarding/region-options';
import { useTeams } from '../volunteers/useTeams';
import type { AuditField, FieldChange } from './audit-fields';
import type { ValueContext } from './audit-values';

const MEMBER_FIELDS: AuditField[] = ['userId', 'leadUserId', 'memberUserIds', 'confirmedBy'];

/** The staff, whom the phone already has, unless `changes` name someone else. */
function useNamedMembers(changes: readonly FieldChange[]): QueryState<Membership[]> {
  const staffQuery = useStaffMembers();
  const namesOthers = changes
    .filter(({ field }) => MEMBER_FIELDS.includes(field))
    .flatMap(({ before, after }) => [before, after].flat())
    .some(id => isPresent(id) && staffQuery.data?.every(({ userId }) => userId !== id));
  const allQuery = useAllMembers({ isEnabled: namesOthers });
  return namesOthers ? allQuery : staffQuery;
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
