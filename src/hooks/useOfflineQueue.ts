import type { ActionInput } from '@kinlatch/domain/actions';
import { useMemo } from 'react';
import type { QueuedActionName, QueuedRequest, QueueItem } from '../services/queue/queue-item';
import { QUEUE_KEY, updateQueue } from '../services/queue/queue-storage';
import {
  appendRequest,
  dismissItem,
  retryItem,
  undoQueuedCheckIn,
} from '../services/queue/queue-transitions';
import { getCorrectedTime } from '../services/time/server-clock';
import { generateId } from '../utils/generate-id';
import { useScope } from './useScope';
import { useServices } from './useServices';
import { useStoredValue } from './useStoredValue';

/** Each command has reached the phone's storage when it returns. */
interface QueueCommands {
  enqueue: <Name extends QueuedActionName>(action: Name, input: ActionInput<Name>) => void;
  undoCheckIn: (input: ActionInput<'undoCheckIn'>) => void;
  dismiss: (itemId: string) => void;
  retry: (itemId: string) => void;
}

export interface OfflineQueue extends QueueCommands {
  /** The pending and refused items, oldest first. */
  items: QueueItem[];
  pendingCount: number;
}

/** The signed-in user's unsent work in the open organisation. `useQueueSync` sends it. */
export function useOfflineQueue(): OfflineQueue {
  const services = useServices();
  const scope = useScope();
  const [storedItems] = useStoredValue(QUEUE_KEY);

  return useMemo(() => {
    const { storage } = services;
    const createIdentity = (): Pick<QueueItem, 'id' | 'queuedAt'> => ({
      id: generateId(),
      queuedAt: getCorrectedTime(services),
    });
    return {
      items: storedItems.filter(({ status }) => status !== 'accepted'),
      pendingCount: storedItems.filter(({ status }) => status === 'pending').length,
      enqueue: (action, input) =>
        updateQueue(storage, scope, items =>
          appendRequest(items, { action, input } as QueuedRequest, createIdentity()),
        ),
      undoCheckIn: input =>
        updateQueue(storage, scope, items => undoQueuedCheckIn(items, input, createIdentity())),
      dismiss: itemId => updateQueue(storage, scope, items => dismissItem(items, itemId)),
      retry: itemId => updateQueue(storage, scope, items => retryItem(items, itemId, generateId())),
    };
  }, [services, scope, storedItems]);
}
