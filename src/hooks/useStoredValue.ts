import { useCallback, useMemo, useSyncExternalStore } from 'react';
import {
  getStoragePath,
  parseStoredValue,
  type StorageKey,
} from '../services/storage/stored-values';
import { useScope } from './useScope';
import { useServices } from './useServices';

/** Like `useState`, for a value in the phone's storage. The setter writes synchronously. */
export function useStoredValue<Value>(key: StorageKey<Value>): [Value, (value: Value) => void] {
  const { storage } = useServices();
  const path = getStoragePath(useScope(), key);
  const subscribe = useCallback(
    (onChange: () => void) => storage.subscribe(changedPath => changedPath === path && onChange()),
    [storage, path],
  );
  const json = useSyncExternalStore(subscribe, () => storage.getString(path));
  const value = useMemo(() => parseStoredValue(json, key.defaultValue), [json, key.defaultValue]);
  const setValue = useCallback(
    (next: Value) => storage.setString(path, JSON.stringify(next)),
    [storage, path],
  );
  return [value, setValue];
}
