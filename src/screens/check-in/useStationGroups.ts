import type { Group } from '@kinlatch/domain/entities/participant';
import type { QueryState } from '../../hooks/query-state';
import { useGroups } from '../../hooks/useGroups';

const NO_GROUPS: Group[] = [];

/** The groups, or none when they cannot load: check-in and roll call must work without them. */
export function useStationGroups(): QueryState<Group[]> {
  const query = useGroups();
  return query.error && !query.data ? { ...query, data: NO_GROUPS } : query;
}
