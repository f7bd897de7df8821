import type { KeyValueStorage } from '../../src/services/storage/key-value-storage';
import { Signal } from '../../src/utils/signal';

export function createMemoryStorage(initialValues: Record<string, string> = {}): KeyValueStorage {
  const values = new Map(Object.entries(initialValues));
  const changes = new Signal<string>();
  return {
    getString: key => values.get(key),
    setString(key, value) {
      values.set(key, value);
      changes.emit(key);
    },
    removeKey(key) {
      values.delete(key);
      changes.emit(key);
    },
    listKeys: () => [...values.keys()],
    subscribe: changes.subscribe,
  };
}
