import type { ActionInput, ActionName, ActionOutput } from '@kinlatch/domain/actions';
import { useCallback, useRef } from 'react';
import { actionApi } from '../redux/action-endpoints';
import {
  captureResult,
  isRetryable,
  type RequestError,
  type RequestResult,
  toRequestError,
} from '../services/firebase/request-error';
import { generateId } from '../utils/generate-id';
import { useScope } from './useScope';

export interface ActionState<Name extends ActionName> {
  /** Never rejects. `orgId` defaults to the open organisation. */
  run: (
    input: ActionInput<Name>,
    options?: { orgId: string | null },
  ) => Promise<RequestResult<ActionOutput<Name>>>;
  isRunning: boolean;
  error: RequestError | undefined;
  reset: () => void;
}

/** Runs an action on demand. Until the server answers, the same input keeps its `requestId`, so a retry is applied once. */
export function useAction<Name extends ActionName>(action: Name): ActionState<Name> {
  const scope = useScope();
  const [sendRequest, { isLoading, error, reset }] = actionApi.useRunActionMutation();
  const unansweredRequestIds = useRef(new Map<string, string>());

  const run = useCallback<ActionState<Name>['run']>(
    async (input, { orgId } = scope) => {
      const inputKey = JSON.stringify([orgId, input]);
      const requestId = unansweredRequestIds.current.get(inputKey) ?? generateId();
      unansweredRequestIds.current.set(inputKey, requestId);
      const result = await captureResult(
        sendRequest({ action, orgId, requestId, input }).unwrap() as Promise<ActionOutput<Name>>,
      );
      if (result.isSuccess || !isRetryable(result.error)) {
        unansweredRequestIds.current.delete(inputKey);
      }
      return result;
    },
    [action, scope, sendRequest],
  );

  return { run, isRunning: isLoading, error: error && toRequestError(error), reset };
}
