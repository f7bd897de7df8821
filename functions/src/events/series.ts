import type { SeriesScope } from '@kinlatch/domain/contracts/events';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { sortByKey } from '@kinlatch/domain/lists';
import type { DocumentStore } from '../store/document-store';

/** Every event of the series of `event` by start time, cancelled ones included. */
export async function listSeriesEvents(store: DocumentStore, event: OrgEvent): Promise<OrgEvent[]> {
  if (event.seriesId === null) {
    return [event];
  }
  const events = await store.query('events', { where: [['seriesId', '==', event.seriesId]] });
  return sortByKey(events, ({ startsAt }) => startsAt);
}

/** The uncancelled events of `series` that a change of `event` covers. */
export function listEventsInScope(
  series: readonly OrgEvent[],
  event: OrgEvent,
  scope: SeriesScope | null,
): OrgEvent[] {
  return series.filter(
    ({ id, startsAt, cancelledAt }) =>
      cancelledAt === null &&
      (id === event.id || (scope === 'following' && startsAt > event.startsAt)),
  );
}
