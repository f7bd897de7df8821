import { toEntity } from '@kinlatch/domain/collections';
import { ATTENDANCE_WINDOW_MS, type RosterCollection } from '@kinlatch/domain/entities/roster';
import { DAY_MS, SECOND_MS } from '@kinlatch/domain/time';
import {
  type DocumentData,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';
import { generateId } from '../../utils/generate-id';
import type { AppServices } from '../app-services';
import type { Unsubscribe } from '../device/device-services';
import { buildQuery } from '../firebase/firestore-access';
import { sendAction } from '../firebase/send-action';
import { readStoredValue, type Scope, writeStoredValue } from '../storage/stored-values';
import { isScopeOpen } from '../storage/write-cached-value';
import { getCorrectedTime } from '../time/server-clock';
import {
  belongsInRoster,
  getCursorKey,
  type RosterChanges,
  storeRosterChanges,
} from './roster-storage';

/** A server timestamp is assigned shortly before its commit is visible, so the cursor trails the clock by this much. */
export const COMMIT_DELAY_MS = 5 * SECOND_MS;
const RETRY_DELAY_MS = 3 * SECOND_MS;

/**
 * An older cursor is discarded for a full download. For attendances, catching up would read more than the
 * download does. For the others, retention keeps tombstones for 30 days.
 */
const MAX_CURSOR_AGE_MS: Record<RosterCollection, number> = {
  participants: 28 * DAY_MS,
  participantContacts: 28 * DAY_MS,
  attendances: ATTENDANCE_WINDOW_MS,
};

type SyncServices = Pick<AppServices, 'firebase' | 'storage' | 'clock' | 'device'>;

interface SyncCallbacks {
  onChanges: (changes: RosterChanges) => void;
  onFailure: () => void;
}

function getLatestTimestamp(documents: DocumentData[], initial: Timestamp): Timestamp {
  return documents.reduce<Timestamp>(
    (latest, { updatedAt }) => (updatedAt > latest ? (updatedAt as Timestamp) : latest),
    initial,
  );
}

/**
 * Keeps one collection of the roster in storage. After one full download it listens only to
 * documents changed since the stored cursor, because Firestore bills a resumed listener as a full query.
 */
export function syncRosterCollection(
  services: SyncServices,
  scope: Scope,
  name: RosterCollection,
  callbacks: SyncCallbacks,
): Unsubscribe {
  const { storage, firebase } = services;
  const collectionQuery = buildQuery(firebase.firestore, scope.orgId, name);
  const cursorKey = getCursorKey(name);
  let isStopped = false;
  let stopCurrentStep: Unsubscribe = () => {};

  function applyEntities(
    received: RosterChanges['entities'],
    latest: Timestamp,
    replacesAll: boolean,
  ): void {
    if (isStopped || !isScopeOpen(storage, scope)) {
      isStopped = true;
      return;
    }
    const now = getCorrectedTime(services);
    const changes = {
      name,
      replacesAll,
      entities: received.filter(entity => belongsInRoster(entity, now)),
      removedIds: received.filter(entity => !belongsInRoster(entity, now)).map(({ id }) => id),
    };
    const settled = Timestamp.fromMillis(now - COMMIT_DELAY_MS);
    const { seconds, nanoseconds } = latest < settled ? latest : settled;
    // The cursor is written last, so that a crash repeats documents instead of skipping them.
    storeRosterChanges(storage, scope, changes);
    writeStoredValue(storage, scope, cursorKey, {
      updatedAt: { seconds, nanoseconds },
      syncedAt: now,
    });
    callbacks.onChanges(changes);
  }

  async function downloadCollection(): Promise<void> {
    // Read before the download, so that the listener repeats whatever changes during it.
    const newest = await getDocsFromServer(
      query(collectionQuery, orderBy('updatedAt', 'desc'), limit(1)),
    );
    const result = await sendAction(services, {
      action: 'getRosterCollection',
      orgId: scope.orgId,
      requestId: generateId(),
      input: { name },
    });
    if (!result.isSuccess) {
      throw new Error(`the download of ${name} failed with ${result.error.reasonCode}`);
    }
    const documents = newest.docs.map(item => item.data());
    applyEntities(result.output, getLatestTimestamp(documents, Timestamp.fromMillis(0)), true);
  }

  function listenFrom(start: Timestamp): Unsubscribe {
    const pendingDocuments = new Map<string, DocumentData>();
    let latest = start;
    let hasConnected = false;
    return onSnapshot(
      query(collectionQuery, where('updatedAt', '>', start)),
      { includeMetadataChanges: true },
      snapshot => {
        for (const { type, doc } of snapshot.docChanges()) {
          if (type !== 'removed') {
            pendingDocuments.set(doc.id, doc.data());
          }
        }
        if (!snapshot.metadata.fromCache) {
          const documents = [...pendingDocuments.values()];
          pendingDocuments.clear();
          hasConnected = true;
          latest = getLatestTimestamp(documents, latest);
          applyEntities(documents.map(toEntity<RosterCollection>), latest, false);
        } else if (hasConnected) {
          // The connection was lost. A new listener resumes from the newest cursor instead of `start`.
          resumeSync();
        }
      },
      scheduleRetry,
    );
  }

  function scheduleRetry(): void {
    if (!isStopped) {
      callbacks.onFailure();
      const timer = setTimeout(resumeSync, RETRY_DELAY_MS);
      stopCurrentStep = () => clearTimeout(timer);
    }
  }

  function resumeSync(): void {
    stopCurrentStep();
    if (isStopped) {
      return;
    }
    const cursor = readStoredValue(storage, scope, cursorKey);
    if (cursor && getCorrectedTime(services) - cursor.syncedAt < MAX_CURSOR_AGE_MS[name]) {
      stopCurrentStep = listenFrom(
        new Timestamp(cursor.updatedAt.seconds, cursor.updatedAt.nanoseconds),
      );
    } else {
      downloadCollection().then(resumeSync, scheduleRetry);
    }
  }

  resumeSync();
  return () => {
    isStopped = true;
    stopCurrentStep();
  };
}
