import type { QuerySpec } from '@kinlatch/domain/collections';
import { splitIntoChunks } from '@kinlatch/domain/lists';
import { getDocsFromServer, writeBatch } from 'firebase/firestore';
import type { AppServices } from '../app-services';
import type { NotificationTarget } from '../device/notification-service';
import { buildQuery } from '../firebase/firestore-access';
import { writeReadMark } from '../firebase/owner-writes';
import { captureResult, type RequestResult } from '../firebase/request-error';
import { getCorrectedTime } from '../time/server-clock';

/** A batch produces one snapshot, where separate writes would render the inbox once each. */
const READ_MARK_BATCH_SIZE = 200;

type NotificationFilters = NonNullable<QuerySpec<'notifications'>['where']>;

export function getUnreadFilters(userId: string): NotificationFilters {
  return [
    ['userId', '==', userId],
    ['readAt', '==', null],
  ];
}

async function markMatchesAsRead(
  services: AppServices,
  orgId: string,
  where: NotificationFilters,
): Promise<void> {
  const { firestore } = services.firebase;
  const matches = await getDocsFromServer(buildQuery(firestore, orgId, 'notifications', { where }));
  const readAt = getCorrectedTime(services);
  for (const documents of splitIntoChunks(matches.docs, READ_MARK_BATCH_SIZE)) {
    const batch = writeBatch(firestore);
    documents.forEach(({ ref }) => batch.update(ref, { readAt }));
    await batch.commit();
  }
}

/** Offline, the write waits for a connection. A refused write leaves the notification unread. */
export function markAsRead(
  services: AppServices,
  orgId: string,
  notificationId: string,
): Promise<RequestResult<void>> {
  const { firestore } = services.firebase;
  return captureResult(writeReadMark(firestore, orgId, notificationId, getCorrectedTime(services)));
}

/** Includes the notifications that the inbox has not loaded. */
export function markAllAsRead(
  services: AppServices,
  orgId: string,
  userId: string,
): Promise<RequestResult<void>> {
  return captureResult(markMatchesAsRead(services, orgId, getUnreadFilters(userId)));
}

export function markTargetAsRead(
  services: AppServices,
  userId: string,
  { orgId, refType, refId }: NotificationTarget,
): Promise<RequestResult<void>> {
  return captureResult(
    markMatchesAsRead(services, orgId, [
      ...getUnreadFilters(userId),
      ['refType', '==', refType],
      ['refId', '==', refId],
    ]),
  );
}
