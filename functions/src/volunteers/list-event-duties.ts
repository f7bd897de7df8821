import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { splitIntoChunks } from '@kinlatch/domain/lists';
import { sortDuties } from '@kinlatch/domain/rules/duties';
import type { OrgContext } from '../actions/context';

/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_FILTER_VALUES = 30;

export async function listEventDuties(
  { store }: OrgContext,
  eventIds: readonly string[],
): Promise<Duty[]> {
  const pages = await Promise.all(
    splitIntoChunks(eventIds, MAX_IN_FILTER_VALUES).map(chunk =>
      store.query('duties', { where: [['eventId', 'in', chunk]] }),
    ),
  );
  return sortDuties(pages.flat());
}
