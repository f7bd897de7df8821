import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { isExpectedAtEvent } from '@kinlatch/domain/rules/event-schedule';
import type { SiblingGroup } from '@kinlatch/domain/rules/siblings';
import type { RosterEntry } from '@kinlatch/domain/rules/station';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useMemo, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { VirtualList } from '../../components/lists/VirtualList';
import { useGroupFilter } from '../../hooks/useGroupFilter';
import { useGroupNameFormatter } from '../../hooks/useGroups';
import { useToday } from '../../hooks/useNow';
import type { Roster } from '../../hooks/useRoster';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useTranslation } from '../../i18n/use-translation';
import { GroupChips } from '../shared/GroupChips';
import { CheckInSheet } from './CheckInSheet';
import { ChildSheet } from './ChildSheet';
import { DeskPassBanner } from './DeskPassBanner';
import { FamilyCard } from './FamilyCard';
import { StationSearchField } from './StationSearchField';
import { useEventRoster } from './useEventRoster';
import { useFamilies } from './useFamilies';
import { useIsCheckInOpen } from './useIsCheckInOpen';
import { useStationFlow } from './useStationFlow';
import { WindowBanner } from './WindowBanner';

interface StationListProps {
  event: OrgEvent;
  roster: Roster;
  onFirstVisit: () => void;
}

export function StationList({ event, roster, onFirstVisit }: StationListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isCheckInOpen = useIsCheckInOpen(event);
  const formatGroupNames = useGroupNameFormatter();
  const eventRoster = useEventRoster(event);
  const flow = useStationFlow(roster, eventRoster);
  const [groupId, setGroupId] = useGroupFilter();
  const [openChildId, setOpenChildId] = useState<string | null>(null);
  const families = useFamilies(roster, { event, query: flow.query, groupId });
  const expectedCount = useMemo(
    () => roster.participants.filter(participant => isExpectedAtEvent(participant, event)).length,
    [roster.participants, event],
  );
  const [openChild] = eventRoster.listEntries(openChildId === null ? [] : [openChildId]);
  const isSearching = flow.query.trim() !== '';

  const startCheckIn = useStableCallback(flow.startCheckIn);
  const openEntry = useStableCallback((family: RosterEntry[], entry: RosterEntry) =>
    entry.attendance?.status === 'checked_in'
      ? setOpenChildId(entry.id)
      : flow.openDraft(family, [entry]),
  );

  function renderFamily({ participants }: SiblingGroup): ReactElement {
    return (
      <FamilyCard
        event={event}
        entries={participants.map(eventRoster.getEntry)}
        today={today}
        isCheckInOpen={isCheckInOpen}
        isIgnoringTaps={flow.isIgnoringTaps}
        formatGroupNames={formatGroupNames}
        onCheckIn={startCheckIn}
        onOpenChild={openEntry}
      />
    );
  }

  const allGroupsAction = {
    label: t('checkIn.station.searchAllGroups'),
    onPress: () => setGroupId(null),
  };

  return (
    <>
      <StationSearchField query={flow.query} onChange={flow.changeQuery} />
      {eventRoster.groups.length > 0 && (
        <GroupChips
          allLabel={t('checkIn.station.allGroups', { count: expectedCount })}
          groups={eventRoster.groups}
          groupId={groupId}
          onChange={setGroupId}
        />
      )}
      {!isSearching && (
        <DeskPassBanner entries={eventRoster.listEntries(flow.latestParticipantIds)} />
      )}
      <VirtualList
        // A new key starts a search or another group at the top.
        key={`${isSearching}/${groupId}`}
        appearance="separate"
        items={families}
        renderItem={renderFamily}
        getItemType={({ participants }) => participants.length}
        header={!isCheckInOpen && <WindowBanner event={event} />}
        empty={
          <EmptyState
            illustration={isSearching ? 'search' : 'children'}
            title={t(isSearching ? 'common.noResults.title' : 'checkIn.station.empty.title')}
            message={t(isSearching ? 'checkIn.station.noMatches' : 'checkIn.station.empty.message')}
            action={groupId === null ? undefined : allGroupsAction}
          />
        }
        footer={
          <Button
            variant="plain"
            isCompact
            icon={UserPlus}
            label={t('checkIn.firstVisit.link')}
            onPress={() => {
              flow.changeQuery('');
              onFirstVisit();
            }}
          />
        }
      />
      {flow.draft && (
        <CheckInSheet
          key={flow.draft.participantIds.join()}
          roster={eventRoster}
          draft={flow.draft}
          getRefusal={flow.getRefusal}
          onConfirm={flow.finishCheckIn}
          onClose={flow.closeDraft}
        />
      )}
      {openChild && (
        <ChildSheet eventId={event.id} entry={openChild} onClose={() => setOpenChildId(null)} />
      )}
    </>
  );
}
