import { type Collections, isTombstone } from '@kinlatch/domain/collections';
import type { Attendance } from '@kinlatch/domain/entities/attendance';
import {
  ATTENDANCE_WINDOW_MS,
  ROSTER_COLLECTIONS,
  type RosterCollection,
} from '@kinlatch/domain/entities/roster';
import type { KeyValueStorage } from '../storage/key-value-storage';
import {
  getStoragePath,
  readStoredValue,
  type Scope,
  type StorageKey,
} from '../storage/stored-values';

export interface SyncCursor {
  /** Every change up to this server timestamp is stored. */
  updatedAt: { seconds: number; nanoseconds: number };
  syncedAt: number;
}

export interface RosterTable<Name extends RosterCollection> {
  byId: Record<string, Collections[Name]>;
  hasSynced: boolean;
}

export function getCursorKey(name: RosterCollection): StorageKey<SyncCursor | null> {
  return { name: `rosterCursor/${name}`, lifetime: 'cache', defaultValue: null };
}

// Each document has its own key, so that one change does not rewrite the whole roster.
function getDocumentPrefix(scope: Scope, name: RosterCollection): string {
  return getStoragePath(scope, { name: `roster/${name}/`, lifetime: 'cache' });
}

function listDocumentKeys(
  storage: KeyValueStorage,
  scope: Scope,
  name: RosterCollection,
): string[] {
  const prefix = getDocumentPrefix(scope, name);
  return storage.listKeys().filter(key => key.startsWith(prefix));
}

function isExpiredAttendance(attendance: Attendance, now: number): boolean {
  return attendance.status !== 'checked_in' && attendance.eventEndsAt < now - ATTENDANCE_WINDOW_MS;
}

export function belongsInRoster(entity: Collections[RosterCollection], now: number): boolean {
  return !isTombstone(entity) && !('eventEndsAt' in entity && isExpiredAttendance(entity, now));
}

export function storeRosterChanges(
  storage: KeyValueStorage,
  scope: Scope,
  { name, entities, removedIds, replacesAll }: RosterChanges,
): void {
  const prefix = getDocumentPrefix(scope, name);
  const removedKeys = replacesAll
    ? listDocumentKeys(storage, scope, name)
    : removedIds.map(id => prefix + id);
  removedKeys.forEach(key => storage.removeKey(key));
  entities.forEach(entity => storage.setString(prefix + entity.id, JSON.stringify(entity)));
}

export interface RosterChanges {
  name: RosterCollection;
  entities: Collections[RosterCollection][];
  removedIds: string[];
  /** True for a full download, which supersedes everything stored before. */
  replacesAll: boolean;
}

/** Reads a stored collection, and removes the attendances that have left the window. */
export function loadRosterTable<Name extends RosterCollection>(
  storage: KeyValueStorage,
  scope: Scope,
  name: Name,
  now: number,
): RosterTable<Name> {
  const byId: RosterTable<Name>['byId'] = {};
  for (const key of listDocumentKeys(storage, scope, name)) {
    const entity = JSON.parse(storage.getString(key) ?? '') as Collections[Name];
    if (belongsInRoster(entity, now)) {
      byId[entity.id] = entity;
    } else {
      storage.removeKey(key);
    }
  }
  return { byId, hasSynced: readStoredValue(storage, scope, getCursorKey(name)) !== null };
}

/** For a member who is no longer staff. */
export function clearStoredRoster(storage: KeyValueStorage, scope: Scope): void {
  for (const name of ROSTER_COLLECTIONS) {
    storage.removeKey(getStoragePath(scope, getCursorKey(name)));
    listDocumentKeys(storage, scope, name).forEach(key => storage.removeKey(key));
  }
}
