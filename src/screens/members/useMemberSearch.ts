import type { Membership } from '@kinlatch/domain/entities/membership';
import { sortByKey } from '@kinlatch/domain/lists';
import { normaliseText } from '@kinlatch/domain/text';
import { useDeferredValue, useMemo } from 'react';

/** The members whose name or email contains every word of `searchText`, by name. */
export function useMemberSearch(
  memberships: readonly Membership[] | undefined,
  searchText: string,
): Membership[] {
  const deferredText = useDeferredValue(searchText);
  const searchIndex = useMemo(() => {
    const entries = (memberships ?? []).map(membership => ({
      membership,
      text: normaliseText(`${membership.displayName} ${membership.email}`),
    }));
    return sortByKey(entries, ({ text }) => text);
  }, [memberships]);

  return useMemo(() => {
    const words = normaliseText(deferredText).split(' ');
    return searchIndex
      .filter(({ text }) => words.every(word => text.includes(word)))
      .map(({ membership }) => membership);
  }, [searchIndex, deferredText]);
}
