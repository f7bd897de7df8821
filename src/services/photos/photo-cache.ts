import type { AppServices } from '../app-services';
import { fetchDocument } from '../firebase/firestore-access';
import {
  getStoragePath,
  readStoredValue,
  type Scope,
  type StorageKey,
} from '../storage/stored-values';
import { writeCachedValue } from '../storage/write-cached-value';

/** About 12 MB. Storage is memory-mapped, so it must stay small. */
const MAX_STORED_PHOTOS = 300;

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

/** Photos are immutable, so a stored copy is never stale. The earliest stored copies are evicted first. */
export async function loadPhotoUri(
  { firebase, storage }: AppServices,
  scope: Scope,
  orgId: string | null,
  photoId: string,
): Promise<string | null> {
  const storedUri = readStoredValue(storage, scope, getPhotoKey(photoId));
  if (storedUri !== null) {
    return storedUri;
  }
  const photo = await fetchDocument(firebase.firestore, orgId, 'photos', photoId);
  if (!photo) {
    return null;
  }
  const uri = toPhotoUri(photo.jpegBase64);
  const photoIds = [photoId, ...readStoredValue(storage, scope, STORED_PHOTO_IDS_KEY)];
  for (const evictedId of photoIds.splice(MAX_STORED_PHOTOS)) {
    storage.removeKey(getStoragePath(scope, getPhotoKey(evictedId)));
  }
  writeCachedValue(storage, scope, STORED_PHOTO_IDS_KEY, photoIds);
  writeCachedValue(storage, scope, getPhotoKey(photoId), uri);
  return uri;
}
