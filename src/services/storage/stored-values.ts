import type { KeyValueStorage } from './key-value-storage';

const FORMAT_VERSION = 'v1';

/** Whose data the app is showing. */
export interface Scope {
  userId: string | null;
  orgId: string | null;
}

export const DEVICE_SCOPE: Scope = { userId: null, orgId: null };

/**
 * `device` values belong to the phone. `cache` values belong to a user and an
 * organisation, and are erased on sign-out and suspension. `durable` values
 * have the same owner and are never erased: they hold unsent work.
 */
export type StorageLifetime = 'device' | 'cache' | 'durable';

export interface StorageKey<Value> {
  name: string;
  lifetime: StorageLifetime;
  defaultValue: Value;
}

export function getStoragePath(
  scope: Scope,
  { name, lifetime }: Pick<StorageKey<unknown>, 'name' | 'lifetime'>,
): string {
  const owner = lifetime === 'device' ? [] : [scope.userId, scope.orgId];
  return [FORMAT_VERSION, lifetime, ...owner, name].join(':');
}

export function parseStoredValue<Value>(json: string | undefined, defaultValue: Value): Value {
  return json === undefined ? defaultValue : (JSON.parse(json) as Value);
}

export function readStoredValue<Value>(
  storage: KeyValueStorage,
  scope: Scope,
  key: StorageKey<Value>,
): Value {
  return parseStoredValue(storage.getString(getStoragePath(scope, key)), key.defaultValue);
}

export function writeStoredValue<Value>(
  storage: KeyValueStorage,
  scope: Scope,
  key: StorageKey<Value>,
  value: Value,
): void {
  storage.setString(getStoragePath(scope, key), JSON.stringify(value));
}

/** Erases a user's `cache` values: those of one organisation, or all of them when `orgId` is null. */
export function clearCachedValues(storage: KeyValueStorage, { userId, orgId }: Scope): void {
  const prefix = `${FORMAT_VERSION}:cache:${userId}:${orgId === null ? '' : `${orgId}:`}`;
  for (const key of storage.listKeys().filter(path => path.startsWith(prefix))) {
    storage.removeKey(key);
  }
}
