import { getFullName } from '@kinlatch/domain/entities/participant';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SearchField } from '../../components/inputs/SearchField';
import { ListRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { useGroupFilter } from '../../hooks/useGroupFilter';
import { useGroupNameFormatter, useGroups } from '../../hooks/useGroups';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRoster } from '../../hooks/useRoster';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { GroupChips } from '../shared/GroupChips';
import { PersonAvatar } from '../shared/PersonAvatar';
import { QueryView } from '../shared/QueryView';
import { ConnectBanner } from './ConnectBanner';
import { type PickupCandidate, usePickupCandidates } from './usePickupCandidates';
import { useVisitFormatter } from './useVisitFormatter';

/** Chooses the participant for PIN entry, or for an override when a PIN cannot be verified. */
export function ParticipantChooser({ notice }: { notice?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const rosterQuery = useRoster();
  const { data: groups = [] } = useGroups();
  const formatGroupNames = useGroupNameFormatter();
  const formatVisit = useVisitFormatter();
  const [searchText, setSearchText] = useState('');
  const [groupId, setGroupId] = useGroupFilter();
  const candidates = usePickupCandidates(searchText, groupId);
  const isSearching = searchText.trim() !== '';

  function renderCandidate({
    id,
    participant,
    eventName,
    attendance,
  }: PickupCandidate): ReactElement {
    const name = getFullName(participant);
    return (
      <ListRow
        leading={
          <PersonAvatar name={name} photoId={participant.photoId} isPresent={attendance !== null} />
        }
        title={name}
        subtitle={
          attendance
            ? formatVisit(attendance)
            : joinDetails(formatGroupNames(participant.groupIds), eventName)
        }
        onPress={() =>
          navigation.navigate(attendance && isOnline ? 'PinEntry' : 'Override', {
            attendanceId: id,
          })
        }
      />
    );
  }

  return (
    <>
      <SearchField
        placeholder={t('pickup.search.placeholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {!isSearching && groups.length > 1 && (
        <GroupChips groups={groups} groupId={groupId} onChange={setGroupId} />
      )}
      <QueryView query={rosterQuery}>
        {() => (
          <VirtualList
            items={candidates}
            renderItem={renderCandidate}
            getSectionTitle={({ attendance }) =>
              t(attendance ? 'pickup.search.present' : 'pickup.search.absent')
            }
            header={isOnline ? notice : <ConnectBanner message={t('pickup.search.offline')} />}
            empty={
              <EmptyState
                illustration={isSearching ? 'search' : 'children'}
                title={t(isSearching ? 'common.noResults.title' : 'pickup.search.emptyTitle')}
                message={t(isSearching ? 'pickup.search.noResults' : 'pickup.search.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </>
  );
}
