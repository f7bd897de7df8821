import type { ActionInput, ActionName, ActionOutput } from '@kinlatch/domain/actions';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useCallback } from 'react';
import { actionApi } from '../redux/action-endpoints';
import { toRequestError } from '../services/firebase/request-error';
import type { QueryState } from './query-state';
import { useScope } from './useScope';
import { type QueryOptions, useStoredFallback } from './useStoredFallback';

const FRESH_RESULT_SECONDS = 10;

interface ActionQueryOptions extends QueryOptions {
  pollingIntervalMs?: number;
}

/**
 * Loads the output of a query action. It runs again after any successful mutation, on
 * reconnection and on return to the foreground. A null `input` skips it.
 */
export function useActionQuery<Name extends ActionName>(
  action: Name,
  input: ActionInput<Name> | null,
  { storageName, pollingIntervalMs = 0 }: ActionQueryOptions = {},
): QueryState<ActionOutput<Name>> {
  const { orgId } = useScope();
  const { currentData, error, isFetching, isUninitialized, refetch } = actionApi.useReadActionQuery(
    input === null ? skipToken : { action, orgId, input },
    {
      refetchOnMountOrArgChange: FRESH_RESULT_SECONDS,
      refetchOnReconnect: true,
      refetchOnFocus: true,
      pollingInterval: pollingIntervalMs,
      skipPollingIfUnfocused: true,
    },
  );
  const data = useStoredFallback(
    currentData as ActionOutput<Name> | undefined,
    input === null ? undefined : storageName,
  );
  const retry = useCallback(() => {
    if (!isUninitialized) {
      void refetch();
    }
  }, [isUninitialized, refetch]);
  return { data, error: error && !isFetching ? toRequestError(error) : undefined, retry };
}
