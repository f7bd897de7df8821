import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { sortByKey } from '@kinlatch/domain/lists';
import { isEventOnDate } from '@kinlatch/domain/rules/event-schedule';
import { addDays, getStartOfDay } from '@kinlatch/domain/time';
import { useMemo } from 'react';
import type { QueryState } from './query-state';
import { useCollection } from './useFirestore';
import { useToday } from './useNow';
import { useSession } from './useSession';

const LOOKAHEAD_DAYS = 15;

/** Events that end between yesterday and two weeks from now, cancelled ones included, by start time. Available offline. */
export function useCurrentEvents(): QueryState<OrgEvent[]> {
  const { timezone } = useSession().organisation;
  const today = useToday();
  const [from, until] = useMemo(
    () => [-1, LOOKAHEAD_DAYS].map(dayCount => getStartOfDay(addDays(today, dayCount), timezone)),
    [today, timezone],
  );
  const query = useCollection(
    'events',
    {
      where: [
        ['endsAt', '>=', from],
        ['endsAt', '<', until],
      ],
    },
    { storageName: 'currentEvents' },
  );
  const data = useMemo(
    () => query.data && sortByKey(query.data, ({ startsAt }) => startsAt),
    [query.data],
  );
  return { ...query, data };
}

/** Uncancelled events whose check-in window touches today, by start time. Available offline. */
export function useTodayEvents(): QueryState<OrgEvent[]> {
  const { organisation } = useSession();
  const today = useToday();
  const query = useCurrentEvents();
  const data = useMemo(
    () =>
      query.data?.filter(
        event => event.cancelledAt === null && isEventOnDate(event, organisation, today),
      ),
    [query.data, organisation, today],
  );
  return { ...query, data };
}
