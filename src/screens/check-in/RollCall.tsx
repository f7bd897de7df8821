import { getFullName } from '@kinlatch/domain/entities/participant';
import { listCallOrder, listRoomEntries, type RoomEntry } from '@kinlatch/domain/rules/room';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useMemo, useState } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Chip } from '../../components/inputs/Chip';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import { CallButton } from '../shared/CallButton';
import { GroupChips } from '../shared/GroupChips';
import { OfflineBanner } from '../shared/OfflineBanner';
import { useParticipantBadges } from '../shared/useParticipantBadges';
import { ChildAvatar } from './ChildAvatar';
import { RollCallSummary } from './RollCallSummary';
import { useEventText } from './useEventText';
import { useRollCallProgress } from './useRollCallProgress';
import type { Room } from './useRoom';

interface RollCallProps {
  room: Room;
  initialGroupId: string | null;
}

export function RollCall({ room, initialGroupId }: RollCallProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const requestConfirmation = useConfirmation();
  const { formatAge } = useFormatters();
  const { getEventLabel } = useEventText();
  const { getMedicalBadge } = useParticipantBadges();
  const today = useToday();
  const isOnline = useIsOnline();
  const [groupId, setGroupId] = useState(initialGroupId);
  const [isMissingOnly, setIsMissingOnly] = useState(false);
  const { startedAt, accountedIds, toggleMark, clearMarks } = useRollCallProgress(room.event.id);

  const present = useMemo(
    () =>
      listRoomEntries(room.entries, { ...room, groupId }).filter(({ status }) => status === 'here'),
    [room, groupId],
  );
  const missing = present.filter(({ id }) => !accountedIds.has(id));

  function toggleParticipant(participantId: string): void {
    const isLast = missing.length === 1 && missing[0]?.id === participantId;
    haptics.playFeedback(isLast ? 'success' : 'selection');
    toggleMark(participantId);
  }

  async function restartRollCall(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('checkIn.rollCall.restart.title'),
      message: t('checkIn.rollCall.restart.message'),
      confirmLabel: t('checkIn.rollCall.restart.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      clearMarks();
    }
  }

  function renderEntry(entry: RoomEntry): ReactElement {
    const isAccounted = accountedIds.has(entry.id);
    const [contact] = listCallOrder(entry.contacts, today);
    return (
      <ListRow
        title={getFullName(entry.participant)}
        subtitle={formatAge(entry.participant.birthDate)}
        leading={<ChildAvatar entry={{ ...entry, attendance: undefined }} />}
        badge={getMedicalBadge(entry.participant)}
        selection={{ role: 'checkbox', isSelected: isAccounted }}
        trailing={
          isMissingOnly && contact && <CallButton name={contact.name} phone={contact.phone} />
        }
        onPress={() => toggleParticipant(entry.id)}
      />
    );
  }

  return (
    <Screen
      title={t('checkIn.rollCall.title')}
      subtitle={getEventLabel(room.event)}
      layout="fixed"
      headerRight={
        <IconButton
          icon={RotateCcw}
          label={t('checkIn.rollCall.restart.label')}
          isDisabled={startedAt === undefined}
          onPress={restartRollCall}
        />
      }
    >
      {present.length > 0 && (
        <RollCallSummary
          groupName={room.groups.find(({ id }) => id === groupId)?.name}
          presentCount={present.length}
          missingCount={missing.length}
          startedAt={startedAt}
        />
      )}
      <GroupChips groups={room.groups} groupId={groupId} onChange={setGroupId}>
        <Chip
          label={t('checkIn.rollCall.missingOnly')}
          isSelected={isMissingOnly}
          onPress={() => setIsMissingOnly(!isMissingOnly)}
        />
      </GroupChips>
      <VirtualList
        items={isMissingOnly ? missing : present}
        renderItem={renderEntry}
        getSectionTitle={
          room.groups.length > 0
            ? ({ group }) => group?.name ?? t('checkIn.room.noGroup')
            : undefined
        }
        header={!isOnline && <OfflineBanner message={t('checkIn.rollCall.offline')} />}
        empty={
          present.length > 0 ? (
            <EmptyState
              illustration="shield"
              title={t('checkIn.rollCall.nobodyMissing')}
              message={t('checkIn.rollCall.completeMessage')}
            />
          ) : (
            <EmptyState
              illustration="children"
              title={t('checkIn.room.empty.here.title')}
              message={t('checkIn.room.empty.here.message')}
            />
          )
        }
      />
    </Screen>
  );
}
