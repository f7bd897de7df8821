import { isOverrideConflict } from '@kinlatch/domain/contracts/pickup';
import { isPresent } from '@kinlatch/domain/lists';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useAnnouncement } from '../../components/feedback/use-announcement';
import { useOfflineQueue } from '../../hooks/useOfflineQueue';
import { useTranslation } from '../../i18n/use-translation';
import type { RefusedQueueItem } from '../../services/queue/queue-item';
import { useQueueText } from './useQueueText';
import { useRefusalFix } from './useRefusalFix';

export function RefusedItemBanner({ item }: { item: RefusedQueueItem }): ReactElement {
  const { t } = useTranslation();
  const queue = useOfflineQueue();
  const getRefusalFix = useRefusalFix();
  const { title, message, isDuplicate, participantId } = useQueueText().describeRefusal(item);
  useAnnouncement(`${title}. ${message}`);

  const isFinal = isDuplicate || isOverrideConflict(item.reasonCode);
  const dismissAction = { label: t('common.dismiss'), onPress: () => queue.dismiss(item.id) };
  const retryAction = { label: t('common.retry'), onPress: () => queue.retry(item.id) };
  const fixAction = getRefusalFix({ ...item, eventId: item.input.eventId, participantId });
  return (
    <Banner
      tone={isDuplicate ? 'warning' : 'danger'}
      icon={CircleAlert}
      title={title}
      message={message}
      actions={
        isFinal ? [dismissAction] : [retryAction, dismissAction, fixAction].filter(isPresent)
      }
    />
  );
}
