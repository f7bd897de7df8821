import { listRoomEntries, type RoomEntry } from '@kinlatch/domain/rules/room';
import { groupByKey } from '@kinlatch/domain/lists';
import type { RoomStatus } from '@kinlatch/domain/rules/station';
import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useMemo, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Chip } from '../../components/inputs/Chip';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { GroupChips } from '../shared/GroupChips';
import { OfflineBanner } from '../shared/OfflineBanner';
import { ChildSheet } from './ChildSheet';
import { RoomRow } from './RoomRow';
import { useEventText } from './useEventText';
import type { Room } from './useRoom';

const ROOM_STATUSES: readonly RoomStatus[] = ['here', 'expected', 'pickedUp'];

interface RoomListProps {
  room: Room;
  showsMedicalOnly: boolean;
}

export function RoomList({ room, showsMedicalOnly }: RoomListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getEventLabel } = useEventText();
  const today = useToday();
  const [status, setStatus] = useState<RoomStatus>('here');
  const [groupId, setGroupId] = useState<string | null>(null);
  const [isMedicalOnly, setIsMedicalOnly] = useState(showsMedicalOnly);
  const [openChildId, setOpenChildId] = useState<string | null>(null);
  const eventId = room.event.id;

  const entriesByStatus = useMemo(() => {
    const entries = room.entries.filter(
      ({ participant }) => !isMedicalOnly || participant.hasMedicalFlag,
    );
    return groupByKey(listRoomEntries(entries, { ...room, groupId }), entry => entry.status);
  }, [room, groupId, isMedicalOnly]);
  const shownEntries = entriesByStatus.get(status) ?? [];
  const entriesByGroup = groupByKey(shownEntries, ({ group }) => group);
  const openChild = room.entries.find(({ id }) => id === openChildId);

  function getSectionTitle({ group }: RoomEntry): string {
    const count = entriesByGroup.get(group)?.length ?? 0;
    return joinDetails(group?.name ?? t('checkIn.room.noGroup'), String(count));
  }

  function clearFilters(): void {
    setGroupId(null);
    setIsMedicalOnly(false);
  }

  return (
    <Screen
      title={t('checkIn.room.title')}
      subtitle={getEventLabel(room.event)}
      layout="fixed"
      footer={
        entriesByStatus.has('here') && (
          <Button
            icon={ListChecks}
            label={t('checkIn.rollCall.title')}
            onPress={() => navigation.navigate('RollCall', { eventId, groupId })}
          />
        )
      }
    >
      <SegmentedControl
        options={ROOM_STATUSES.map(value => ({
          value,
          label: t(`checkIn.room.tabs.${value}`, {
            count: entriesByStatus.get(value)?.length ?? 0,
          }),
        }))}
        value={status}
        onChange={setStatus}
      />
      <GroupChips groups={room.groups} groupId={groupId} onChange={setGroupId}>
        <Chip
          label={t('checkIn.room.medicalOnly')}
          trailingIcon={HeartPulse}
          isSelected={isMedicalOnly}
          onPress={() => setIsMedicalOnly(!isMedicalOnly)}
        />
      </GroupChips>
      <OfflineBanner message={t('checkIn.room.offline')} />
      <VirtualList
        key={`${status}/${groupId}`}
        items={shownEntries}
        getSectionTitle={room.groups.length > 0 ? getSectionTitle : undefined}
        renderItem={entry => <RoomRow entry={entry} today={today} onOpen={setOpenChildId} />}
        empty={
          groupId !== null || isMedicalOnly ? (
            <EmptyState
              illustration="search"
              title={t('common.noResults.title')}
              message={t('checkIn.room.noMatches')}
              action={{ label: t('checkIn.room.clearFilters'), onPress: clearFilters }}
            />
          ) : (
            <EmptyState
              illustration="children"
              title={t(`checkIn.room.empty.${status}.title`)}
              message={t(`checkIn.room.empty.${status}.message`)}
            />
          )
        }
      />
      {openChild && (
        <ChildSheet eventId={eventId} entry={openChild} onClose={() => setOpenChildId(null)} />
      )}
    </Screen>
  );
}
