import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { QueryState } from '../../hooks/query-state';
import { useCurrentEvents } from '../../hooks/useCurrentEvents';
import { useDocument } from '../../hooks/useFirestore';

/** One event. A current event is available at once and offline. A null `eventId` skips the query. */
export function useEvent(eventId: string | null): QueryState<OrgEvent | null> {
  const query = useDocument('events', eventId);
  const currentEvent = useCurrentEvents().data?.find(({ id }) => id === eventId);
  return query.data === undefined ? { ...query, data: currentEvent } : query;
}
