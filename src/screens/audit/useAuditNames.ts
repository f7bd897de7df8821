import { combineQueryStates, type QueryState } from '../../hooks/query-state';
import { useAllMembers } from '../../hooks/useAllMembers';
import { useGroups } from '../../hooks/useGroups';
import { useCountryOptions, useTimeZoneOptions } from '../onboarding/region-options';
import { useTeams } from '../volunteers/useTeams';
import type { ValueContext } from './audit-values';

/** The current names of everything that an audit snapshot refers to by id or code. */
export function useAuditNames(): QueryState<ValueContext['names']> {
  const regionOptions = [...useCountryOptions(), ...useTimeZoneOptions()];
  const { data, ...state } = combineQueryStates({
    members: useAllMembers(),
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
