import type { Organisation } from '@kinlatch/domain/entities/organisation';
import type { Query, QuerySnapshot } from 'firebase-admin/firestore';
import { recordAudit } from '../audit/record-audit';
import type { Dependencies } from '../dependencies';
import { processDocuments } from '../jobs/process-documents';
import { runJobTransaction } from '../jobs/run-job-transaction';
import { createReadStore } from '../store/document-store';
import { eraseParticipantPage } from './erase-participant';
import {
  buildExpiryQuery,
  type ExpiryScope,
  getRetentionCutoff,
  listExpiredParticipants,
} from './retention-queries';

/** Must exceed the age at which a phone discards its roster cursor and reloads in full. */
const TOMBSTONE_LIFETIME_DAYS = 30;
const DELETE_PAGE_SIZE = 400;

/** Returns how many documents it deleted. */
async function deleteMatches(query: Query): Promise<number> {
  let deletedCount = 0;
  let page: QuerySnapshot;
  do {
    page = await query.select().limit(DELETE_PAGE_SIZE).get();
    if (!page.empty) {
      const batch = query.firestore.batch();
      // The precondition protects a document that was rewritten after the query.
      page.docs.forEach(({ ref, updateTime }) => batch.delete(ref, { lastUpdateTime: updateTime }));
      await batch.commit();
    }
    deletedCount += page.size;
  } while (page.size === DELETE_PAGE_SIZE);
  return deletedCount;
}

async function deleteExpiredRecords(scope: ExpiryScope): Promise<Record<string, number>> {
  return {
    auditEntryCount: await deleteMatches(buildExpiryQuery(scope, 'auditEntries', 'at')),
    notificationCount: await deleteMatches(buildExpiryQuery(scope, 'notifications', 'sentAt')),
    pickupCodeCount:
      (await deleteMatches(buildExpiryQuery(scope, 'pickupCodes', 'usedAt'))) +
      (await deleteMatches(buildExpiryQuery(scope, 'pickupCodes', 'expiresAt'))),
  };
}

async function purgeTombstones(scope: ExpiryScope): Promise<void> {
  for (const name of ['participants', 'participantContacts', 'attendances'] as const) {
    await deleteMatches(buildExpiryQuery(scope, name, 'deletedAt'));
  }
}

async function applyOrganisationRetention(
  dependencies: Dependencies,
  { id: orgId, name, settings }: Organisation,
  now: number,
): Promise<void> {
  const { firestore } = dependencies;
  const step = { action: 'applyRetention', orgId, now };
  const cutoff = getRetentionCutoff(now, settings.retentionDays);

  // First, so that erasing a participant has only the records since their archiving to change.
  const deletedCounts = await deleteExpiredRecords({ firestore, orgId, cutoff });
  for (const { id } of await listExpiredParticipants(createReadStore(firestore, orgId), cutoff)) {
    let page = { hasMore: true };
    while (page.hasMore) {
      page = await runJobTransaction(dependencies, step, context =>
        eraseParticipantPage(context, id),
      );
    }
  }

  if (Object.values(deletedCounts).some(count => count > 0)) {
    await runJobTransaction(dependencies, step, context =>
      recordAudit(context, {
        entityType: 'organisation',
        entityId: orgId,
        entityName: name,
        after: deletedCounts,
      }),
    );
  }

  await purgeTombstones({
    firestore,
    orgId,
    cutoff: getRetentionCutoff(now, TOMBSTONE_LIFETIME_DAYS),
  });
}

export function applyRetention(dependencies: Dependencies, now: number): Promise<void> {
  return processDocuments(dependencies, 'organisations', {}, organisation =>
    applyOrganisationRetention(dependencies, organisation, now),
  );
}
