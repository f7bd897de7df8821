import type { ActionOutput } from '@kinlatch/domain/actions';
import { SECOND_MS } from '@kinlatch/domain/time';
import type { AppServices } from '../app-services';
import type { Unsubscribe } from '../device/device-services';
import { isRetryable } from '../firebase/request-error';
import { sendAction } from '../firebase/send-action';
import { getStoragePath, type Scope } from '../storage/stored-values';
import { getCorrectedTime } from '../time/server-clock';
import { listParticipantIds, type QueueItem } from './queue-item';
import { QUEUE_KEY, readQueue, updateQueue } from './queue-storage';
import { applyAnswer, markAttempted, type ParticipantRefusal } from './queue-transitions';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

type SenderServices = Pick<
  AppServices,
  'firebase' | 'device' | 'storage' | 'clock' | 'network' | 'haptics' | 'crashReporter'
>;

/** Returns the server's refusals, or null when no answer arrived. */
async function sendItem(
  services: SenderServices,
  { orgId }: Scope,
  item: QueueItem,
): Promise<ParticipantRefusal[] | null> {
  const { action, input, id: requestId } = item;
  const result = await sendAction(services, { action, input, orgId, requestId });
  if (!result.isSuccess) {
    const { reasonCode } = result.error;
    return isRetryable(result.error)
      ? null
      : listParticipantIds(item).map(participantId => ({ participantId, reasonCode }));
  }
  if (action === 'overrideRelease') {
    return [];
  }
  const { results } = result.output as ActionOutput<typeof action>;
  return results.filter(outcome => outcome.status === 'refused');
}

function findPendingItem({ storage }: SenderServices, scope: Scope): QueueItem | undefined {
  return readQueue(storage, scope).find(({ status }) => status === 'pending');
}

/** Sends the pending items in order, and stops at the first that gets no answer. */
export async function flushQueue(
  services: SenderServices,
  scope: Scope,
  isCancelled = (): boolean => false,
): Promise<void> {
  const { storage, network, firebase } = services;
  for (let item = findPendingItem(services, scope); item; item = findPendingItem(services, scope)) {
    // A request carries the token of whoever is signed in, who must be the owner of the queue.
    const isOwnerSignedIn = firebase.auth.currentUser?.uid === scope.userId;
    if (!isOwnerSignedIn || !network.isOnline() || isCancelled()) {
      return;
    }
    const { id } = item;
    updateQueue(storage, scope, items => markAttempted(items, id));
    const refusals = await sendItem(services, scope, item);
    if (refusals === null) {
      return;
    }
    const now = getCorrectedTime(services);
    updateQueue(storage, scope, items => applyAnswer(items, id, refusals, now));
    if (refusals.length > 0) {
      services.haptics.playFeedback('error');
    }
  }
}

/** Flushes now, after each change to the queue, and with exponential back-off after a failure. */
export function startQueueSender(services: SenderServices, scope: Scope): Unsubscribe {
  const queuePath = getStoragePath(scope, QUEUE_KEY);
  let isFlushing = false;
  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function finishFlush(): void {
    isFlushing = false;
    if (!isStopped && findPendingItem(services, scope)) {
      retryTimer = setTimeout(requestFlush, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } else {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
  }

  function requestFlush(): void {
    if (!isFlushing && findPendingItem(services, scope)) {
      isFlushing = true;
      clearTimeout(retryTimer);
      flushQueue(services, scope, () => isStopped)
        .catch(services.crashReporter.reportError)
        .finally(finishFlush);
    }
  }

  const unsubscribe = services.storage.subscribe(path => path === queuePath && requestFlush());
  requestFlush();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
