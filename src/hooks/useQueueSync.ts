import { useEffect } from 'react';
import { listSettledItems } from '../services/queue/queue-overlay';
import { startQueueSender } from '../services/queue/queue-sender';
import { readQueue, updateQueue } from '../services/queue/queue-storage';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';
import { useOverlaySource } from './useLocalAttendances';
import { useNow } from './useNow';
import { useScope } from './useScope';
import { useServices } from './useServices';

/** Sends the offline queue, and removes accepted items once the roster shows them. */
export function useQueueSync(): void {
  const services = useServices();
  const scope = useScope();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const source = useOverlaySource();
  const now = useNow();

  // A new sender flushes at once, so reconnecting or returning to the foreground skips the back-off.
  useEffect(() => startQueueSender(services, scope), [services, scope, isOnline, isAppActive]);

  useEffect(() => {
    const { storage } = services;
    const settledItems = source ? listSettledItems(readQueue(storage, scope), source, now) : [];
    const settledIds = new Set(settledItems.map(({ id }) => id));
    if (settledIds.size > 0) {
      updateQueue(storage, scope, items => items.filter(({ id }) => !settledIds.has(id)));
    }
  }, [services, scope, source, now]);
}
