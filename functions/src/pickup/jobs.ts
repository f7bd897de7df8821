import { getFullName } from '@kinlatch/domain/entities/participant';
import type { OrgContext } from '../actions/context';
import { recordAudit } from '../audit/record-audit';
import { processDocuments } from '../jobs/process-documents';
import { runJobTransaction } from '../jobs/run-job-transaction';
import type { JobTable, ScheduledJob } from '../jobs/scheduled-job';
import { closeExpiredRequest } from './override-requests';
import { saveRestrictedContacts } from './save-restricted-contacts';

/** Saving the unchanged contacts recomputes the guardians' read access and the pickup codes. */
async function restoreAccess(context: OrgContext, participantId: string): Promise<void> {
  const [participant, contacts, expiry] = await Promise.all([
    context.store.get('participants', participantId),
    context.store.get('participantContacts', participantId),
    context.store.get('restrictionExpiries', participantId),
  ]);
  if (!participant || !contacts) {
    context.store.delete('restrictionExpiries', participantId);
  } else if (expiry && expiry.expiresAt <= context.now) {
    await saveRestrictedContacts(context, contacts);
    recordAudit(context, {
      entityType: 'restriction',
      entityId: participantId,
      entityName: getFullName(participant),
      participantIds: [participantId],
    });
  }
}

/** Runs `expireEntry` for each participant whose entry in `indexName` is past its `expiresAt`. */
function createExpiryRun(
  action: string,
  indexName: 'pendingOverrides' | 'restrictionExpiries',
  expireEntry: (context: OrgContext, participantId: string) => Promise<void>,
): ScheduledJob['run'] {
  return (dependencies, now) =>
    processDocuments(
      dependencies,
      indexName,
      { where: [['expiresAt', '<=', now]] },
      ({ id, orgId }) =>
        runJobTransaction(dependencies, { action, orgId, now }, context =>
          expireEntry(context, id),
        ),
    );
}

export const pickupJobs = {
  expireOverrideRequests: {
    intervalMinutes: 1,
    run: createExpiryRun('expireOverrideRequests', 'pendingOverrides', closeExpiredRequest),
  },
  expireRestrictions: {
    intervalMinutes: 15,
    run: createExpiryRun('expireRestrictions', 'restrictionExpiries', restoreAccess),
  },
} satisfies JobTable;
