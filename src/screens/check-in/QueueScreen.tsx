import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { VirtualList } from '../../components/lists/VirtualList';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useOfflineQueue } from '../../hooks/useOfflineQueue';
import { useRoster } from '../../hooks/useRoster';
import { useTranslation } from '../../i18n/use-translation';
import { listParticipantIds, type QueueItem } from '../../services/queue/queue-item';
import type { ScreenProps } from '../../types/navigation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { PersonAvatar } from '../shared/PersonAvatar';
import { RefusedItemBanner } from './RefusedItemBanner';
import { useQueueText } from './useQueueText';

interface PendingRow {
  id: string;
  item: QueueItem;
  participantId: string;
}

function listPendingRows(items: readonly QueueItem[]): PendingRow[] {
  return items
    .filter(({ status }) => status === 'pending')
    .flatMap(item =>
      listParticipantIds(item).map(participantId => ({
        id: `${item.id}/${participantId}`,
        item,
        participantId,
      })),
    );
}

export function QueueScreen({ navigation }: ScreenProps<'Queue'>): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { items, dismiss } = useOfflineQueue();
  const { data: roster } = useRoster();
  const { getParticipantName, describeRefusal } = useQueueText();
  const refusedItems = items.filter(item => item.status === 'refused');
  const duplicates = refusedItems.filter(item => describeRefusal(item).isDuplicate);
  const dismissDuplicatesAction = {
    label: t('checkIn.queue.dismissDuplicates'),
    onPress: () => duplicates.forEach(({ id }) => dismiss(id)),
  };
  const rows = listPendingRows(items);

  function renderRow({ item, participantId }: PendingRow): ReactElement {
    const name = getParticipantName(participantId);
    const photoId = roster?.participantsById[participantId]?.photoId ?? null;
    const label = t('checkIn.family.savedAt', { time: formatTime(item.queuedAt) });
    return (
      <ListRow
        title={name}
        subtitle={t(`checkIn.queue.actions.${item.action}`)}
        leading={<PersonAvatar name={name} photoId={photoId} />}
        badge={{ tone: 'info', icon: CloudUpload, label }}
      />
    );
  }

  if (items.length === 0) {
    return (
      <Screen title={t('checkIn.queue.title')}>
        <EmptyState
          illustration="shield"
          title={t('checkIn.queue.empty.title')}
          message={t('checkIn.queue.empty.message')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('checkIn.queue.title')} layout="fixed">
      <VirtualList
        items={rows}
        renderItem={renderRow}
        header={
          <>
            <OfflineBanner message={t('checkIn.queue.offlineHint')} />
            {refusedItems.length > 0 && (
              <SectionHeader
                title={t('checkIn.queue.needsAttention')}
                action={duplicates.length > 1 ? dismissDuplicatesAction : undefined}
              />
            )}
            {refusedItems.map(item => (
              <RefusedItemBanner key={item.id} item={item} />
            ))}
            {rows.length > 0 && (
              <SectionHeader title={t('checkIn.queue.savedHere')} detail={String(rows.length)} />
            )}
          </>
        }
        footer={
          rows.length > 0 && (
            <Text variant="secondary" color="muted" align="center">
              {t('checkIn.queue.sendsByItself')}
            </Text>
          )
        }
      />
    </Screen>
  );
}
