import { randomUUID } from 'node:crypto';
import type { ActionInput, ActionName, ActionOutput } from '@kinlatch/domain/actions';
import { executeAction } from '../../functions/src/actions/execute-action';
import type { Dependencies } from '../../functions/src/dependencies';

export type ActionCaller = <Name extends ActionName>(
  action: Name,
  input: ActionInput<Name>,
  overrides?: { requestId?: string; orgId?: string | null },
) => Promise<ActionOutput<Name>>;

/** Calls the real action wrapper in this process, as `userId`. A refusal rejects with a RefusalError. */
export function createActionCaller(
  dependencies: Dependencies,
  userId: string,
  orgId: string | null,
): ActionCaller {
  return async <Name extends ActionName>(
    action: Name,
    input: ActionInput<Name>,
    overrides = {},
  ) => {
    const request = {
      action,
      orgId,
      requestId: randomUUID(),
      deviceId: 'development-device',
      input,
      ...overrides,
    };
    return (await executeAction(dependencies, userId, request)) as ActionOutput<Name>;
  };
}
