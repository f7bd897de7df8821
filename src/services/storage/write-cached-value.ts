import { ACCOUNT_KEY } from './device-keys';
import type { KeyValueStorage } from './key-value-storage';
import {
  DEVICE_SCOPE,
  readStoredValue,
  type Scope,
  type StorageKey,
  writeStoredValue,
} from './stored-values';

/** False once the user has signed out of or left `scope`, when a late response must not restore erased data. */
export function isScopeOpen(storage: KeyValueStorage, scope: Scope): boolean {
  const account = readStoredValue(storage, DEVICE_SCOPE, ACCOUNT_KEY);
  return account?.userId === scope.userId && account.orgId === scope.orgId;
}

/** Stores server data, unless its scope was closed while the data was in flight. */
export function writeCachedValue<Value>(
  storage: KeyValueStorage,
  scope: Scope,
  key: StorageKey<Value>,
  value: Value,
): void {
  if (isScopeOpen(storage, scope)) {
    writeStoredValue(storage, scope, key, value);
  }
}
