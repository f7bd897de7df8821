import { skipToken } from '@reduxjs/toolkit/query/react';
import { firestoreApi } from '../redux/firestore-endpoints';
import { useScope } from './useScope';

/** A photo as a data URI, or null while it loads or when there is none. `orgId` defaults to the open organisation. */
export function usePhotoUri(photoId: string | null, orgId?: string): string | null {
  const scope = useScope();
  const { currentData } = firestoreApi.useLoadPhotoQuery(
    photoId === null ? skipToken : { photoId, orgId: orgId ?? scope.orgId },
    {
      refetchOnReconnect: true,
    },
  );
  return currentData ?? null;
}
