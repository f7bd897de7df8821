import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { sortByKey } from '@kinlatch/domain/lists';
import { isExpectedAtEvent } from '@kinlatch/domain/rules/event-schedule';
import {
  groupSiblings,
  listSiblingGroups,
  type SiblingGroup,
} from '@kinlatch/domain/rules/siblings';
import { normaliseText } from '@kinlatch/domain/text';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import type { Roster } from '../../hooks/useRoster';
import { useRosterSearch } from '../../hooks/useRosterSearch';

const getLastNameKey = weakMapMemoize(({ lastName }: Participant) => normaliseText(lastName));

interface FamilyFilter {
  event: OrgEvent;
  query: string;
  groupId: string | null;
}

/** The station's list, by relevance or else by last name. Without a search or a group, it holds only the participants expected at the event. */
export function useFamilies(
  { participants, contactsById }: Roster,
  { event, query, groupId }: FamilyFilter,
): SiblingGroup[] {
  const matches = useRosterSearch(query);
  const isSearching = query.trim() !== '';
  const siblingGroups = useMemo(
    () =>
      groupSiblings(
        participants.filter(({ archived }) => !archived),
        contactsById,
      ),
    [participants, contactsById],
  );
  const participantsByLastName = useMemo(
    () => sortByKey(participants, getLastNameKey),
    [participants],
  );
  const candidates = isSearching ? matches : participantsByLastName;
  return useMemo(
    () =>
      listSiblingGroups(candidates, siblingGroups, participant =>
        groupId === null
          ? isSearching || isExpectedAtEvent(participant, event)
          : participant.groupIds.includes(groupId),
      ),
    [candidates, siblingGroups, groupId, isSearching, event],
  );
}
