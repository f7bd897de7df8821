import { SECOND_MS } from '@kinlatch/domain/time';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Banner } from '../../components/feedback/Banner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useOfflineQueue } from '../../hooks/useOfflineQueue';
import { type Translate, useTranslation } from '../../i18n/use-translation';
import { listParticipantIds, type QueueItem } from '../../services/queue/queue-item';
import { RefusedItemBanner } from './RefusedItemBanner';
import { useQueueText } from './useQueueText';

/** Online, an item is mentioned only after this long, so that an ordinary check-in shows no banner. */
const SLOW_SEND_MS = 5 * SECOND_MS;
const MAX_NAMED_REFUSALS = 3;
/** On a shorter screen, in points at the default text size, the keyboard would hide the results under the banner. */
const MIN_HEIGHT_WITH_KEYBOARD = 760;

function describePendingItems(t: Translate, items: readonly QueueItem[]): string {
  const count = items.flatMap(listParticipantIds).length;
  if (count === 0) {
    return t('checkIn.queue.offlineEmpty');
  }
  return items.every(({ action }) => action === 'checkInParticipants')
    ? t('checkIn.queue.savedCheckIns', { count })
    : t('checkIn.queue.savedChanges', { count });
}

/** Shows this phone's refused items, and what is waiting while it is offline or slow to send. */
export function QueueBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const now = useNow(SLOW_SEND_MS);
  const { items } = useOfflineQueue();
  const { describeRefusal } = useQueueText();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const hasSpace = !isKeyboardVisible || height / fontScale >= MIN_HEIGHT_WITH_KEYBOARD;
  const openQueue = (): void => navigation.navigate('Queue');

  const pendingItems = items.filter(({ status }) => status === 'pending');
  const isSlow = pendingItems.some(({ queuedAt }) => now - queuedAt >= SLOW_SEND_MS);
  const refusedItems = items.filter(item => item.status === 'refused');
  const failures = refusedItems.map(describeRefusal).filter(({ isDuplicate }) => !isDuplicate);
  const failureTitles = failures.slice(0, MAX_NAMED_REFUSALS).map(({ title }) => title);

  return (
    <>
      {refusedItems.length > 1 ? (
        <Banner
          tone={failures.length > 0 ? 'danger' : 'warning'}
          icon={CircleAlert}
          title={t('checkIn.queue.refusedCount', { count: refusedItems.length })}
          message={failureTitles.join('\n') || t('checkIn.reasons.already_checked_in')}
          onPress={openQueue}
        />
      ) : (
        refusedItems.map(item => <RefusedItemBanner key={item.id} item={item} />)
      )}
      {(!isOnline || isSlow) && hasSpace && (
        <Banner
          tone="info"
          icon={isOnline ? CloudUpload : WifiOff}
          title={t(isOnline ? 'checkIn.queue.delayed' : 'checkIn.queue.offline')}
          message={describePendingItems(t, pendingItems)}
          onPress={pendingItems.length > 0 ? openQueue : undefined}
        />
      )}
    </>
  );
}
