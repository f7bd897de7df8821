import { type RouteProp, useRoute } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { SearchField } from '../../../components/inputs/SearchField';
import { VirtualList } from '../../../components/lists/VirtualList';
import { useGroupNameFormatter, useGroups } from '../../../hooks/useGroups';
import { useOpenVisits } from '../../../hooks/useOpenVisits';
import type { Roster } from '../../../hooks/useRoster';
import { useRosterSearch } from '../../../hooks/useRosterSearch';
import { useTranslation } from '../../../i18n/use-translation';
import type { TabRoutes } from '../../../types/navigation';
import { DEFAULT_FILTER, filterParticipants, NO_GROUP_ID } from './filter-participants';
import { NoParticipantMatches } from './NoParticipantMatches';
import { ParticipantFilters } from './ParticipantFilters';
import { ParticipantRow } from './ParticipantRow';

export function ParticipantList({ roster }: { roster: Roster }): ReactElement {
  const { participants, contactsById } = roster;
  const { t } = useTranslation();
  const formatGroupNames = useGroupNameFormatter();
  const openVisits = useOpenVisits();
  const [searchText, setSearchText] = useState('');
  const [{ status, groupId: selectedGroupId }, setFilter] = useState(DEFAULT_FILTER);
  const { params } = useRoute<RouteProp<TabRoutes, 'ParticipantsTab'>>();
  // The selected group can be deleted while this tab stays mounted.
  const groupExists = useGroups().data?.some(({ id }) => id === selectedGroupId);
  const groupId = groupExists || selectedGroupId === NO_GROUP_ID ? selectedGroupId : null;
  const query = useDeferredValue(searchText.trim());
  const searchResults = useRosterSearch(query);

  const matches = useMemo(
    () => filterParticipants(searchResults, contactsById, { status, groupId }),
    [searchResults, contactsById, status, groupId],
  );
  const incompleteIds = useMemo(() => {
    const filter = { status: 'needsContacts', groupId } as const;
    return new Set(filterParticipants(participants, contactsById, filter).map(({ id }) => id));
  }, [participants, contactsById, groupId]);

  useEffect(() => {
    if (params) {
      setSearchText('');
      setFilter({ ...DEFAULT_FILTER, ...params });
    }
  }, [params]);

  function resetFilters(): void {
    setSearchText('');
    setFilter(DEFAULT_FILTER);
  }

  return (
    <>
      <SearchField
        placeholder={t('participants.list.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ParticipantFilters
        filter={{ status, groupId }}
        needsContactsCount={incompleteIds.size}
        onChange={setFilter}
      />
      <VirtualList
        // A new filter or search starts at the top of the list.
        key={`${status}/${groupId}/${query === ''}`}
        items={matches}
        renderItem={participant => (
          <ParticipantRow
            participant={participant}
            groupNames={formatGroupNames(participant.groupIds)}
            isPresent={openVisits.has(participant.id)}
            needsContacts={incompleteIds.has(participant.id)}
          />
        )}
        empty={
          <NoParticipantMatches cause={query === '' ? status : 'search'} onReset={resetFilters} />
        }
      />
    </>
  );
}
