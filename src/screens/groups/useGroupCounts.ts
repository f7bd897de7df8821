import { useMemo } from 'react';
import { useOpenVisits } from '../../hooks/useOpenVisits';
import { useRoster } from '../../hooks/useRoster';

export interface GroupCount {
  memberCount: number;
  presentCount: number;
}

/** Counts unarchived participants by group id. The null key counts those without a group. */
export function useGroupCounts(): ReadonlyMap<string | null, GroupCount> {
  const participants = useRoster().data?.participants;
  const openVisits = useOpenVisits();
  return useMemo(() => {
    const counts = new Map<string | null, GroupCount>();
    for (const { id, groupIds } of participants?.filter(({ archived }) => !archived) ?? []) {
      for (const groupId of groupIds.length === 0 ? [null] : groupIds) {
        const { memberCount = 0, presentCount = 0 } = counts.get(groupId) ?? {};
        counts.set(groupId, {
          memberCount: memberCount + 1,
          presentCount: presentCount + Number(openVisits.has(id)),
        });
      }
    }
    return counts;
  }, [participants, openVisits]);
}
