import type { CollectionName, Collections, QuerySpec } from '@kinlatch/domain/collections';
import { useState } from 'react';
import type { QueryState } from './query-state';
import { useCollection } from './useFirestore';
import type { QueryOptions } from './useStoredFallback';

const FIRST_PAGE_SIZE = 25;

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

/**
 * Listens to the start of a long query. `loadMore` doubles the limit, which keeps every
 * row live and the total reads below twice the rows shown.
 */
export function usePagedCollection<Name extends CollectionName>(
  name: Name,
  spec: Omit<QuerySpec<Name>, 'limit'> | null,
  options: QueryOptions = {},
): PagedQueryState<Collections[Name]> {
  const specKey = JSON.stringify(spec);
  const [extension, setExtension] = useState<{
    specKey: string;
    limit: number;
    shownItems: Collections[Name][];
  }>();
  const { limit, shownItems } =
    extension?.specKey === specKey ? extension : { limit: FIRST_PAGE_SIZE, shownItems: undefined };
  const query = useCollection(name, spec && { ...spec, limit }, options);

  function loadMore(): void {
    if (query.data?.length === limit) {
      setExtension({ specKey, limit: limit * 2, shownItems: query.data });
    }
  }

  const hasMore = query.data ? query.data.length === limit : shownItems !== undefined;
  return { ...query, data: query.data ?? shownItems, hasMore, loadMore };
}
