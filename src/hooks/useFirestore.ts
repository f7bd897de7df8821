import type { CollectionName, Collections, QuerySpec } from '@kinlatch/domain/collections';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { firestoreApi } from '../redux/firestore-endpoints';
import type { ListenerTarget } from '../services/firebase/firestore-access';
import { CONNECTION_ERROR } from '../services/firebase/request-error';
import { generateId } from '../utils/generate-id';
import type { QueryState } from './query-state';
import { useIsOnline } from './useIsOnline';
import { type QueryOptions, useStoredFallback } from './useStoredFallback';

function useListener<Data>(
  target: ListenerTarget | null,
  { storageName }: QueryOptions,
): QueryState<Data> {
  const isOnline = useIsOnline();
  const [attemptId, setAttemptId] = useState('');
  const { currentData } = firestoreApi.useListenQuery(target ? { target, attemptId } : skipToken);
  const data = useStoredFallback(
    currentData?.value as Data | undefined,
    target ? storageName : undefined,
  );
  const isUnreachable = target !== null && data === undefined && !isOnline;
  return {
    data,
    error: isUnreachable ? CONNECTION_ERROR : currentData?.error,
    retry: () => setAttemptId(generateId()),
  };
}

/** Listens to a query in the open organisation. A null `spec` skips it. */
export function useCollection<Name extends CollectionName>(
  name: Name,
  spec: QuerySpec<Name> | null,
  options: QueryOptions = {},
): QueryState<Collections[Name][]> {
  return useListener(spec && ({ name, spec } as ListenerTarget), options);
}

/** Listens to a document, whose `data` is null when it does not exist. A null `id` skips it. */
export function useDocument<Name extends CollectionName>(
  name: Name,
  id: string | null,
  options: QueryOptions = {},
): QueryState<Collections[Name] | null> {
  return useListener(id === null ? null : { name, id }, options);
}
