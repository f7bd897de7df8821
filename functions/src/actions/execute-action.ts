import { actionRequestSchema, contracts } from '@kinlatch/domain/actions';
import type { Contract } from '@kinlatch/domain/contracts/contract';
import type { Dependencies } from '../dependencies';
import { createMemberContext } from '../members/get-membership';
import { createReadStore, type DocumentStore } from '../store/document-store';
import type { AccountContext, ActionContext, Handler } from './context';
import { handlers } from './handler-table';
import { parseInput } from './parse-input';
import { RefusalError } from './refusal-error';
import { runMutation } from './run-mutation';

/** A handler with its types erased. `HandlerTable` has already matched it to its contract. */
interface UntypedHandler {
  (context: AccountContext, input: unknown): unknown;
  prefetch?: (store: DocumentStore, input: unknown) => Promise<unknown>;
  beforeRefusal?: (context: ActionContext, input: unknown) => Promise<void>;
  afterCommit?: Handler<Contract>['afterCommit'];
}

/** Authenticates, validates, authorises and runs one action. `userId` comes from the verified ID token. */
export async function executeAction(
  dependencies: Dependencies,
  userId: string | undefined,
  data: unknown,
): Promise<unknown> {
  if (userId === undefined) {
    throw new RefusalError('unauthenticated', 'executeAction requires an ID token');
  }
  const request = parseInput(actionRequestSchema, data);
  const { action, orgId, deviceId } = request;
  const contract: Contract = contracts[action];
  const handler = handlers[action] as UntypedHandler;
  const input = parseInput(contract.input, request.input ?? {});

  async function runHandler(store: DocumentStore, callerId: string): Promise<unknown> {
    const context = {
      dependencies,
      store,
      now: dependencies.clock.now(),
      action,
      userId: callerId,
      deviceId,
      orgId,
    };
    if (contract.roles === 'signed_in') {
      return (await handler(context, input)) ?? null;
    }
    const [memberContext] = await Promise.all([
      createMemberContext(context),
      orgId !== null && handler.prefetch?.(store, input),
    ]);
    const { role, status } = memberContext.membership;
    if (status !== 'active' || !contract.roles.includes(role)) {
      await handler.beforeRefusal?.(memberContext, input);
      throw new RefusalError(
        'forbidden',
        `role ${role} with status ${status} may not call ${action}`,
      );
    }
    return (await handler(memberContext, input)) ?? null;
  }

  if (contract.kind === 'query') {
    return runHandler(createReadStore(dependencies.firestore, orgId), userId);
  }
  const output = await runMutation(dependencies, { ...request, userId, contract }, store =>
    runHandler(store, userId),
  );
  await handler.afterCommit?.(dependencies, userId);
  return output;
}
