import type { ActionRequest } from '@kinlatch/domain/actions';
import type { Contract } from '@kinlatch/domain/contracts/contract';
import type { ActionOutcome, RequestReceipt } from '@kinlatch/domain/entities/server-records';
import { DAY_MS } from '@kinlatch/domain/time';
import type { Dependencies } from '../dependencies';
import { type DocumentStore, runStoreTransaction } from '../store/document-store';
import type { UnitOfWork } from '../store/unit-of-work';
import { CommittedRefusalError, RefusalError } from './refusal-error';

/** Longer than a station is expected to stay offline with an unacknowledged request. */
const RECEIPT_LIFETIME_MS = 30 * DAY_MS;

interface MutationRequest extends ActionRequest {
  userId: string;
  contract: Contract;
}

async function captureOutcome(operation: Promise<unknown>): Promise<ActionOutcome> {
  try {
    return { status: 'succeeded', output: await operation };
  } catch (error) {
    if (error instanceof CommittedRefusalError) {
      return { status: 'refused', message: error.message, details: error.details };
    }
    throw error;
  }
}

function readOutcome(receipt: RequestReceipt, request: MutationRequest): ActionOutcome {
  if (receipt.action !== request.action || receipt.orgId !== request.orgId) {
    throw new RefusalError(
      'invalid_input',
      `requestId ${request.requestId} was already used for ${receipt.action}`,
    );
  }
  return JSON.parse(receipt.outcomeJson) as ActionOutcome;
}

/** A deleted organisation is exempt, because its audit log is deleted with it. */
function assertAudited(unitOfWork: UnitOfWork, action: string): void {
  const paths = unitOfWork
    .listPendingPaths()
    .filter(path => /^(organisations|memberships)\//.test(path));
  const isAudited = paths.some(path => path.includes('/auditEntries/'));
  const deletesOrganisation = paths.some(
    path => /^organisations\/[^/]+$/.test(path) && unitOfWork.hasPendingDeletion(path),
  );
  if (paths.length > 0 && !isAudited && !deletesOrganisation) {
    throw new Error(`${action} wrote ${paths[0]} without an audit entry`);
  }
}

/** Commits a mutation's writes, audit entries and receipt together. A repeated `requestId` replays the receipt. */
export async function runMutation(
  { firestore, clock }: Dependencies,
  request: MutationRequest,
  runHandler: (store: DocumentStore) => Promise<unknown>,
): Promise<unknown> {
  const { action, orgId, contract } = request;
  const receiptId = `${request.userId}_${request.requestId}`;

  const outcome = await runStoreTransaction(firestore, orgId, async (store, unitOfWork) => {
    // The handler starts before the receipt is known, so that both share one round trip.
    const [receipt, [attempt]] = await Promise.all([
      store.get('requestReceipts', receiptId),
      Promise.allSettled([captureOutcome(runHandler(store))]),
    ]);
    if (receipt) {
      unitOfWork.discardWrites();
      return readOutcome(receipt, request);
    }
    if (attempt.status === 'rejected') {
      throw attempt.reason;
    }
    assertAudited(unitOfWork, action);
    if (attempt.value.status === 'refused' || !contract.hasSecretOutput) {
      store.set('requestReceipts', {
        id: receiptId,
        action,
        orgId,
        outcomeJson: JSON.stringify(attempt.value),
        purgeAt: clock.now() + RECEIPT_LIFETIME_MS,
      });
    }
    return attempt.value;
  });

  if (outcome.status === 'refused') {
    throw new RefusalError(outcome.details.reasonCode, outcome.message, outcome.details);
  }
  return outcome.output;
}
