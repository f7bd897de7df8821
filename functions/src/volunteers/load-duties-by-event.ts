import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { groupByKey } from '@kinlatch/domain/lists';
import { sortDuties } from '@kinlatch/domain/rules/duties';
import type { OrgContext } from '../actions/context';
import { queryByEventIds } from '../store/query-by-event-ids';

/** The duties of `events`, in board order, keyed by `eventId`. */
export async function loadDutiesByEvent(
  { store }: OrgContext,
  events: readonly { id: string }[],
): Promise<Map<string, Duty[]>> {
  const eventIds = events.map(({ id }) => id);
  const duties = await queryByEventIds(store, 'duties', eventIds);
  return groupByKey(sortDuties(duties), ({ eventId }) => eventId);
}
