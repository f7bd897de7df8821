import type { Announcement } from '@kinlatch/domain/entities/notification';
import { splitIntoChunks } from '@kinlatch/domain/lists';
import type { OrgContext } from '../actions/context';
import type { Dependencies } from '../dependencies';
import { processDocuments } from '../jobs/process-documents';
import { runJobTransaction } from '../jobs/run-job-transaction';
import { createNotifications, type NotificationRequest } from './create-notifications';

/** Keeps a transaction of the longest announcements well under Firestore's 10 MiB request limit. */
export const ANNOUNCEMENT_BATCH_SIZE = 400;

/** An urgent announcement has kind `alert`, which no preference switches off. */
export function createAnnouncementNotifications(
  context: OrgContext,
  { id, title, body, isUrgent, sender }: Announcement,
  recipients: Pick<NotificationRequest, 'userIds' | 'isSilent'>,
): void {
  createNotifications(context, {
    ...recipients,
    kind: isUrgent ? 'alert' : 'general',
    refType: 'announcement',
    refId: id,
    idPrefix: id,
    isUrgent,
    sender,
    getText: () => ({ title, body }),
  });
}

/** Notifies the first batch of `userIds` in the current transaction, and leaves the rest to `sendAnnouncementBatches`. */
export function distributeAnnouncement(
  context: OrgContext,
  announcement: Announcement,
  userIds: readonly string[],
): void {
  const [firstBatch = [], ...laterBatches] = splitIntoChunks(userIds, ANNOUNCEMENT_BATCH_SIZE);
  createAnnouncementNotifications(context, announcement, { userIds: firstBatch });
  laterBatches.forEach((batch, index) =>
    context.store.set('announcementBatches', {
      id: `${announcement.id}_${index}`,
      orgId: context.orgId,
      announcement,
      userIds: batch,
    }),
  );
}

export function sendAnnouncementBatches(dependencies: Dependencies, now: number): Promise<void> {
  return processDocuments(dependencies, 'announcementBatches', {}, ({ id, orgId }) =>
    runJobTransaction(dependencies, { action: 'sendAnnouncement', orgId, now }, async context => {
      const batch = await context.store.get('announcementBatches', id);
      if (batch) {
        createAnnouncementNotifications(context, batch.announcement, { userIds: batch.userIds });
        context.store.delete('announcementBatches', id);
      }
    }),
  );
}
