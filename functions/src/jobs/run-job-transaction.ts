import { SYSTEM_USER_ID } from '@kinlatch/domain/entities/audit-entry';
import { createOrgContext, type OrgContext } from '../actions/context';
import type { Dependencies } from '../dependencies';
import { runStoreTransaction } from '../store/document-store';

/** Runs one step of a scheduled job in a transaction, as the system user of organisation `orgId`. */
export function runJobTransaction<Result>(
  dependencies: Dependencies,
  { action, orgId, now }: { action: string; orgId: string; now: number },
  operation: (context: OrgContext) => Promise<Result> | Result,
): Promise<Result> {
  return runStoreTransaction(dependencies.firestore, orgId, async store => {
    const organisation = await store.getOrRefuse('organisations', orgId);
    const context = {
      dependencies,
      store,
      now,
      action,
      orgId,
      userId: SYSTEM_USER_ID,
      deviceId: 'server',
    };
    return operation(createOrgContext(context, organisation, 'Kinlatch'));
  });
}
