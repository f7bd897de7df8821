import type { Participant } from '@kinlatch/domain/entities/participant';
import { useMemo } from 'react';
import { buildSearchIndex, searchRoster } from '../services/roster-search/search-index';
import { useRoster } from './useRoster';

/**
 * The participants, archived ones included, whose name, guardian's name or guardian's phone matches
 * `query`: best matches first, then by name. A blank query returns everyone.
 */
export function useRosterSearch(query: string): Participant[] {
  const { participants, contactsById } = useRoster().data ?? {};
  const index = useMemo(
    () => buildSearchIndex(participants ?? [], contactsById ?? {}),
    [participants, contactsById],
  );
  return useMemo(() => searchRoster(index, query), [index, query]);
}
