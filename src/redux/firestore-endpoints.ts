import { REQUEST_TIMEOUT_MS } from '../services/firebase/firebase-client';
import { type ListenerTarget, listenToTarget } from '../services/firebase/firestore-access';
import {
  captureResult,
  CONNECTION_ERROR,
  type RequestError,
} from '../services/firebase/request-error';
import { loadPhotoUri } from '../services/photos/photo-cache';
import { baseApi } from './base-api';
import type { StoreContext } from './store-context';

/** Empty until the first server snapshot or error. */
interface ListenerState {
  value?: unknown;
  error?: RequestError;
}

export const firestoreApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** A Firestore listener that lives as long as its cache entry. A new `attemptId` starts a new one. */
    listen: build.query<ListenerState, { target: ListenerTarget; attemptId: string }>({
      queryFn: () => ({ data: {} }),
      async onCacheEntryAdded(
        { target },
        { extra, cacheDataLoaded, cacheEntryRemoved, updateCachedData },
      ) {
        const { services, scope } = extra as StoreContext;
        await cacheDataLoaded;
        const timeout = setTimeout(
          () => updateCachedData(() => ({ error: CONNECTION_ERROR })),
          REQUEST_TIMEOUT_MS,
        );
        const setState = (state: ListenerState): void => {
          clearTimeout(timeout);
          updateCachedData(() => state);
        };
        const unsubscribe = listenToTarget(services.firebase.firestore, scope.orgId, target, {
          onValue: value => setState({ value }),
          onError: error => setState({ error }),
        });
        await cacheEntryRemoved;
        clearTimeout(timeout);
        unsubscribe();
      },
    }),
    loadPhoto: build.query<string | null, { orgId: string | null; photoId: string }>({
      query:
        ({ orgId, photoId }) =>
        ({ services, scope }) =>
          captureResult(loadPhotoUri(services, scope, orgId, photoId)),
    }),
  }),
});
