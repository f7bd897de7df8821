import type { Collections } from '@kinlatch/domain/collections';
import { splitIntoChunks } from '@kinlatch/domain/lists';
import type { DocumentStore } from './document-store';

/** Firestore's limit on the values of an `in` filter. */
export const MAX_IN_FILTER_VALUES = 30;

/** The documents whose `eventId` is one of `eventIds`. `limit` applies to each underlying query. */
export async function queryByEventIds<Name extends 'attendances' | 'duties' | 'pickupCodes'>(
  store: DocumentStore,
  name: Name,
  eventIds: readonly string[],
  limit?: number,
): Promise<Collections[Name][]> {
  const pages = await Promise.all(
    splitIntoChunks(eventIds, MAX_IN_FILTER_VALUES).map(chunk =>
      store.query(name, { where: [['eventId', 'in', chunk]], limit }),
    ),
  );
  return pages.flat();
}
