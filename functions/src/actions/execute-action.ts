import { actionRequestSchema, contracts } from '@kinlatch/domain/actions';
import type { Contract } from '@kinlatch/domain/contracts/contract';
import { getMembershipId, type Role } from '@kinlatch/domain/entities/membership';
import type { Dependencies } from '../dependencies';
import { createReadStore, type DocumentStore } from '../store/document-store';
import { type AccountContext, type ActionContext, createOrgContext, type Handler } from './context';
import { handlers } from './handler-table';
import { parseInput } from './parse-input';
import { RefusalError } from './refusal-error';
import { runMutation } from './run-mutation';

/** A handler with its types erased. `HandlerTable` has already matched it to its contract. */
interface UntypedHandler {
  (context: AccountContext, input: unknown): unknown;
  prefetch?: (store: DocumentStore, input: unknown) => Promise<unknown>;
  afterCommit?: Handler<Contract>['afterCommit'];
}

async function authoriseMember(
  context: AccountContext,
  orgId: string,
  roles: readonly Role[],
): Promise<ActionContext> {
  const { store, userId, action } = context;
  const [organisation, membership] = await Promise.all([
    store.get('organisations', orgId),
    store.get('memberships', getMembershipId(orgId, userId)),
  ]);
  if (!organisation || membership?.status !== 'active') {
    throw new RefusalError(
      'forbidden',
      `user ${userId} has no active membership in organisation ${orgId}`,
    );
  }
  if (!roles.includes(membership.role)) {
    throw new RefusalError('forbidden', `role ${membership.role} may not call ${action}`);
  }
  return { ...createOrgContext(context, organisation, membership.displayName), membership };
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
    if (orgId === null) {
      throw new RefusalError('invalid_input', `${action} requires orgId, received null`);
    }
    const [memberContext] = await Promise.all([
      authoriseMember(context, orgId, contract.roles),
      handler.prefetch?.(store, input),
    ]);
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
