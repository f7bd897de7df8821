import { getFullName } from '@kinlatch/domain/entities/participant';
import { listCallOrder, listRoomEntries, type RoomEntry } from '@kinlatch/domain/rules/room';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useMemo, useState } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Chip, ChipRow } from '../../components/inputs/Chip';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useTranslation } from '../../i18n/use-translation';
import { getCorrectedTime } from '../../services/time/server-clock';
import { toggleItem } from '../../utils/toggle-item';
import { CallButton } from '../shared/CallButton';
import { OfflineBanner } from '../shared/OfflineBanner';
import { useParticipantBadges } from '../shared/useParticipantBadges';
import { ChildAvatar } from './ChildAvatar';
import { GroupChips } from './GroupChips';
import { RollCallSummary } from './RollCallSummary';
import { useEventText } from './useEventText';
import type { Room } from './useRoom';

interface RollCallProgress {
  startedAt: number;
  accountedIds: string[];
}

interface RollCallProps {
  room: Room;
  initialGroupId: string | null;
}

/** The marks live in the phone's storage, so a roll call needs no connection and survives a restart. */
export function RollCall({ room, initialGroupId }: RollCallProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirmation();
  const { formatAge } = useFormatters();
  const { getEventLabel } = useEventText();
  const { getMedicalBadge } = useParticipantBadges();
  const today = useToday();
  const isOnline = useIsOnline();
  const [groupId, setGroupId] = useState(initialGroupId);
  const [isMissingOnly, setIsMissingOnly] = useState(false);
  const [progress, setProgress] = useStoredValue<RollCallProgress | null>({
    name: `rollCall/${room.event.id}`,
    lifetime: 'cache',
    defaultValue: null,
  });

  const present = useMemo(
    () =>
      listRoomEntries(room.entries, { ...room, groupId }).filter(({ status }) => status === 'here'),
    [room, groupId],
  );
  const accountedIds = new Set(progress?.accountedIds);
  const missing = present.filter(({ id }) => !accountedIds.has(id));

  function toggleParticipant(participantId: string): void {
    const isLast = missing.length === 1 && missing[0]?.id === participantId;
    services.haptics.playFeedback(isLast ? 'success' : 'selection');
    setProgress({
      startedAt: progress?.startedAt ?? getCorrectedTime(services),
      accountedIds: toggleItem([...accountedIds], participantId),
    });
  }

  async function restartRollCall(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('checkIn.rollCall.restart.title'),
      message: t('checkIn.rollCall.restart.message'),
      confirmLabel: t('checkIn.rollCall.restart.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setProgress(null);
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
          isDisabled={progress === null}
          onPress={restartRollCall}
        />
      }
    >
      {present.length > 0 && (
        <RollCallSummary
          presentCount={present.length}
          missingCount={missing.length}
          startedAt={progress?.startedAt}
        />
      )}
      <ChipRow>
        <Chip
          label={t('checkIn.rollCall.missingOnly')}
          isSelected={isMissingOnly}
          onPress={() => setIsMissingOnly(!isMissingOnly)}
        />
        <GroupChips
          allLabel={t('checkIn.room.allGroups')}
          groups={room.groups}
          groupId={groupId}
          onChange={setGroupId}
        />
      </ChipRow>
      <VirtualList
        items={isMissingOnly ? missing : present}
        renderItem={renderEntry}
        getSectionTitle={({ group }) => group?.name ?? t('checkIn.room.noGroup')}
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
