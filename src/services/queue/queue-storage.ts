import type { KeyValueStorage } from '../storage/key-value-storage';
import {
  getStoragePath,
  parseStoredValue,
  readStoredValue,
  type Scope,
  type StorageKey,
  writeStoredValue,
} from '../storage/stored-values';
import { listParticipantIds, type QueueItem } from './queue-item';

export const QUEUE_KEY: StorageKey<QueueItem[]> = {
  name: 'offlineQueue',
  lifetime: 'durable',
  defaultValue: [],
};

export function readQueue(storage: KeyValueStorage, scope: Scope): QueueItem[] {
  return readStoredValue(storage, scope, QUEUE_KEY);
}

/** Applies `transition` to the stored queue. The result is on disk when this returns. */
export function updateQueue(
  storage: KeyValueStorage,
  scope: Scope,
  transition: (items: readonly QueueItem[]) => QueueItem[],
): void {
  writeStoredValue(storage, scope, QUEUE_KEY, transition(readQueue(storage, scope)));
}

/** The user's pending changes in every organisation, counting one for each participant. */
export function countUnsentChanges(storage: KeyValueStorage, userId: string | null): number {
  const [prefix = '', suffix = ''] = getStoragePath({ userId, orgId: '*' }, QUEUE_KEY).split('*');
  return storage
    .listKeys()
    .filter(path => path.startsWith(prefix) && path.endsWith(suffix))
    .flatMap(path => parseStoredValue(storage.getString(path), QUEUE_KEY.defaultValue))
    .filter(({ status }) => status === 'pending')
    .flatMap(listParticipantIds).length;
}
