import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { sortDuties } from '@kinlatch/domain/rules/duties';
import { getStartOfDay } from '@kinlatch/domain/time';
import { useMemo } from 'react';
import type { QueryState } from './query-state';
import { useCollection } from './useFirestore';
import { useToday } from './useNow';
import { useSession } from './useSession';

/** A query bound that changes once a day, so that its listener is not restarted. */
export function useStartOfToday(): number {
  const { timezone } = useSession().organisation;
  const today = useToday();
  return useMemo(() => getStartOfDay(today, timezone), [today, timezone]);
}

/** The duties of `userId` from today on, by start time. For staff only. One's own are available offline. */
export function useUpcomingDuties(userId: string): QueryState<Duty[]> {
  const session = useSession();
  const startOfToday = useStartOfToday();
  const query = useCollection(
    'duties',
    session.isStaff
      ? {
          where: [
            ['userId', '==', userId],
            ['eventEndsAt', '>', startOfToday],
          ],
        }
      : null,
    { storageName: userId === session.userId ? 'ownDuties' : undefined },
  );
  const data = useMemo(() => query.data && sortDuties(query.data), [query.data]);
  return { ...query, data };
}
