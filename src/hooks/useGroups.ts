import type { Group } from '@kinlatch/domain/entities/participant';
import { sortByKey } from '@kinlatch/domain/lists';
import { useCallback, useMemo } from 'react';
import type { QueryState } from './query-state';
import { useCollection } from './useFirestore';

/** The organisation's groups, youngest first. */
export function useGroups(): QueryState<Group[]> {
  const query = useCollection('groups', { orderBy: [['name', 'asc']] }, { storageName: 'groups' });
  const data = useMemo(
    () => query.data && sortByKey(query.data, ({ ageMin }) => ageMin ?? Infinity),
    [query.data],
  );
  return { ...query, data };
}

/** Returns a function that turns group ids into "Explorers, Choir". */
export function useGroupNameFormatter(): (groupIds: readonly string[]) => string {
  const { data: groups } = useGroups();
  return useCallback(
    groupIds =>
      (groups ?? [])
        .filter(({ id }) => groupIds.includes(id))
        .map(({ name }) => name)
        .join(', '),
    [groups],
  );
}
