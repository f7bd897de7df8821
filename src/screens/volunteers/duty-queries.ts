import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { hasDutyEnded, sortDuties } from '@kinlatch/domain/rules/duties';
import { DAY_MS } from '@kinlatch/domain/time';
import { useMemo } from 'react';
import type { QueryState } from '../../hooks/query-state';
import { useCollection } from '../../hooks/useFirestore';
import { useNow } from '../../hooks/useNow';
import { type PagedQueryState, usePagedCollection } from '../../hooks/usePagedCollection';
import { useStartOfToday } from '../../hooks/useUpcomingDuties';

/** The duties of `userId` that ended before today, latest first. Null skips it. */
export function usePastDuties(userId: string | null): PagedQueryState<Duty> {
  const startOfToday = useStartOfToday();
  return usePagedCollection(
    'duties',
    userId === null
      ? null
      : {
          where: [
            ['userId', '==', userId],
            ['eventEndsAt', '<=', startOfToday],
          ],
          orderBy: [['eventEndsAt', 'desc']],
        },
  );
}

/** The open duties whose event has not ended and ends within `dayCount` days, by start time. Null skips it. */
export function useOpenDuties(dayCount: number | null): QueryState<Duty[]> {
  const now = useNow();
  const startOfToday = useStartOfToday();
  const query = useCollection(
    'duties',
    dayCount === null
      ? null
      : {
          where: [
            ['status', '==', 'open'],
            ['eventEndsAt', '>', startOfToday],
            ['eventEndsAt', '<=', startOfToday + (dayCount + 1) * DAY_MS],
          ],
        },
  );
  const data = useMemo(
    () => query.data && sortDuties(query.data).filter(duty => !hasDutyEnded(duty, now)),
    [query.data, now],
  );
  return { ...query, data };
}

/** The duties that other people have at the event of `duty`. */
export function useColleagueDuties(duty: Duty): QueryState<Duty[]> {
  const query = useCollection('duties', { where: [['eventId', '==', duty.eventId]] });
  const duties = query.data?.filter(({ userId }) => userId !== null && userId !== duty.userId);
  return { ...query, data: duties && sortDuties(duties) };
}
