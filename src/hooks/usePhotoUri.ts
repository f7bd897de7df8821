import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { firestoreApi } from '../redux/firestore-endpoints';
import { readStoredPhotoUri } from '../services/photos/photo-cache';
import { useScope } from './useScope';
import { useServices } from './useServices';

/** A photo as a data URI, or null while it loads or when there is none. `orgId` defaults to the open organisation. */
export function usePhotoUri(photoId: string | null, orgId?: string): string | null {
  const { storage } = useServices();
  const scope = useScope();
  // A stored photo appears in the first frame, without a flash of initials.
  const storedUri = useMemo(
    () => (photoId === null ? null : readStoredPhotoUri(storage, scope, photoId)),
    [storage, scope, photoId],
  );
  const { currentData } = firestoreApi.useLoadPhotoQuery(
    photoId === null || storedUri !== null ? skipToken : { photoId, orgId: orgId ?? scope.orgId },
    { refetchOnReconnect: true },
  );
  return storedUri ?? currentData ?? null;
}
