import type { StorageKey } from '../services/storage/stored-values';
import { useGroups } from './useGroups';
import { useStoredValue } from './useStoredValue';

const GROUP_FILTER_KEY: StorageKey<string | null> = {
  name: 'stationGroupId',
  lifetime: 'cache',
  defaultValue: null,
};

/** The remembered group that this station serves. It is null for all groups, and once the group is deleted. */
export function useGroupFilter(): [string | null, (groupId: string | null) => void] {
  const [groupId, setGroupId] = useStoredValue(GROUP_FILTER_KEY);
  const { data: groups } = useGroups();
  return [groups?.some(({ id }) => id === groupId) ? groupId : null, setGroupId];
}
