import { removeDuplicates } from '@kinlatch/domain/lists';
import type { AppServices } from '../app-services';
import { fetchDocument } from '../firebase/firestore-access';
import { captureResult } from '../firebase/request-error';
import type { KeyValueStorage } from '../storage/key-value-storage';
import {
  getStoragePath,
  readStoredValue,
  type Scope,
  type StorageKey,
} from '../storage/stored-values';
import { writeCachedValue } from '../storage/write-cached-value';

/** About 12 MB. Storage is memory-mapped, so it must stay small. */
const MAX_STORED_PHOTOS = 300;
/** Leaves the remainder for the photos that screens display. */
const MAX_PREFETCHED_PHOTOS = 240;

const STORED_PHOTO_IDS_KEY: StorageKey<string[]> = {
  name: 'photoIds',
  lifetime: 'cache',
  defaultValue: [],
};

function getPhotoKey(photoId: string): StorageKey<string | null> {
  return { name: `photo/${photoId}`, lifetime: 'cache', defaultValue: null };
}

export function toPhotoUri(jpegBase64: string): string {
  return `data:image/jpeg;base64,${jpegBase64}`;
}

export function readStoredPhotoUri(
  storage: KeyValueStorage,
  scope: Scope,
  photoId: string,
): string | null {
  return readStoredValue(storage, scope, getPhotoKey(photoId));
}

/** Photos are immutable, so a stored copy is never stale. The earliest stored copies are evicted first. */
export async function loadPhotoUri(
  { firebase, storage }: AppServices,
  scope: Scope,
  orgId: string | null,
  photoId: string,
): Promise<string | null> {
  const storedUri = readStoredPhotoUri(storage, scope, photoId);
  if (storedUri !== null) {
    return storedUri;
  }
  const photo = await fetchDocument(firebase.firestore, orgId, 'photos', photoId);
  if (!photo) {
    return null;
  }
  const uri = toPhotoUri(photo.jpegBase64);
  const photoIds = removeDuplicates([
    photoId,
    ...readStoredValue(storage, scope, STORED_PHOTO_IDS_KEY),
  ]);
  for (const evictedId of photoIds.splice(MAX_STORED_PHOTOS)) {
    storage.removeKey(getStoragePath(scope, getPhotoKey(evictedId)));
  }
  writeCachedValue(storage, scope, STORED_PHOTO_IDS_KEY, photoIds);
  writeCachedValue(storage, scope, getPhotoKey(photoId), uri);
  return uri;
}

/** Stores up to MAX_PREFETCHED_PHOTOS of `photoIds` one at a time, until `signal` aborts or a request fails. */
export async function prefetchPhotos(
  services: AppServices,
  scope: Scope,
  photoIds: readonly string[],
  signal: AbortSignal,
): Promise<void> {
  const storedIds = new Set(readStoredValue(services.storage, scope, STORED_PHOTO_IDS_KEY));
  const requiredIds = photoIds.slice(0, MAX_PREFETCHED_PHOTOS);
  // Moves the required photos to the front, so that storing the missing ones cannot evict them.
  const reorderedIds = removeDuplicates([
    ...requiredIds.filter(id => storedIds.has(id)),
    ...storedIds,
  ]);
  writeCachedValue(services.storage, scope, STORED_PHOTO_IDS_KEY, reorderedIds);

  for (const photoId of requiredIds.filter(id => !storedIds.has(id))) {
    const { isSuccess } = await captureResult(loadPhotoUri(services, scope, scope.orgId, photoId));
    if (!isSuccess || signal.aborted) {
      return;
    }
  }
}
