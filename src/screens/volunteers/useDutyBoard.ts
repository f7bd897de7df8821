import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { sortByKey, upsertById } from '@kinlatch/domain/lists';
import { sortDuties } from '@kinlatch/domain/rules/duties';
import { DAY_MS } from '@kinlatch/domain/time';
import { useMemo, useState } from 'react';
import { combineQueryStates, type QueryState } from '../../hooks/query-state';
import { useCollection, useDocument } from '../../hooks/useFirestore';
import { useNow } from '../../hooks/useNow';
import { useStartOfToday } from '../../hooks/useUpcomingDuties';
import { type EventStaffing, useStaffing } from './useStaffing';

const LOOKBACK_DAYS = 14;
const LOOKAHEAD_DAYS = 180;

export interface BoardPage extends EventStaffing {
  /** The events that the board can show, by start time. */
  events: OrgEvent[];
  duties: Duty[];
}

interface DutyBoardState {
  /** `page` is null when there is no event to show. */
  query: QueryState<{ page: BoardPage | null }>;
  selectEvent: (eventId: string) => void;
}

/** The board opens on `initialEventId`, or else on the first event that has not ended. */
export function useDutyBoard(initialEventId: string | null): DutyBoardState {
  const startOfToday = useStartOfToday();
  const [openedAt] = useState(useNow());
  const [selectedEventId, selectEvent] = useState(initialEventId);
  const initialEventQuery = useDocument('events', initialEventId);
  const nearbyEventsQuery = useCollection('events', {
    where: [
      ['endsAt', '>=', startOfToday - LOOKBACK_DAYS * DAY_MS],
      ['endsAt', '<', startOfToday + LOOKAHEAD_DAYS * DAY_MS],
    ],
  });
  const initialEvent = initialEventId === null ? null : initialEventQuery.data;
  const nearbyEvents = nearbyEventsQuery.data;

  const events = useMemo(() => {
    if (!nearbyEvents || initialEvent === undefined) {
      return undefined;
    }
    const uncancelled = nearbyEvents.filter(({ cancelledAt }) => cancelledAt === null);
    const listed = initialEvent ? upsertById(uncancelled, initialEvent) : uncancelled;
    return sortByKey(listed, ({ startsAt }) => startsAt);
  }, [nearbyEvents, initialEvent]);

  const event =
    events?.find(({ id }) => id === selectedEventId) ??
    events?.find(({ endsAt }) => endsAt > openedAt) ??
    events?.[events.length - 1];
  const staffingQuery = useStaffing(event?.startsAt ?? openedAt);
  const staffing = staffingQuery.data;

  const data = useMemo(() => {
    if (!events || !staffing) {
      return undefined;
    }
    const duties = sortDuties(staffing.duties.filter(({ eventId }) => eventId === event?.id));
    return { page: event ? { events, event, staffing, duties } : null };
  }, [events, event, staffing]);

  const queries = combineQueryStates({ initialEventQuery, nearbyEventsQuery, staffingQuery });
  return { query: { ...queries, data }, selectEvent };
}
