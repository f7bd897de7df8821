import type { TenantEntity } from '@kinlatch/domain/entities/base';
import type { UserNotification } from '@kinlatch/domain/entities/notification';
import { DEFAULT_PREFERENCES } from '@kinlatch/domain/entities/user';
import { getNextDeliveryAt, isDeliverable } from '@kinlatch/domain/rules/notifications';
import type { Dependencies } from '../dependencies';
import { createReadStore, runStoreTransaction } from '../store/document-store';
import { loadRecipient } from './load-recipient';

/**
 * Takes the due attempt by scheduling the next one, so that a concurrent caller finds nothing due
 * and a crash during the send is retried. Returns null when no attempt is due.
 */
function claimAttempt(
  { firestore, clock }: Dependencies,
  { orgId, id }: TenantEntity,
): Promise<UserNotification | null> {
  return runStoreTransaction(firestore, orgId, async store => {
    const notification = await store.get('notifications', id);
    const now = clock.now();
    if (!notification || (notification.nextDeliveryAt ?? Infinity) > now) {
      return null;
    }
    const deliveryAttemptCount = notification.deliveryAttemptCount + 1;
    const claimed = {
      ...notification,
      deliveryAttemptCount,
      nextDeliveryAt: getNextDeliveryAt(deliveryAttemptCount, now),
    };
    store.set('notifications', claimed);
    return claimed;
  });
}

/** Rereads the notification, which its owner may have marked as read during the send. */
function cancelRetry({ firestore }: Dependencies, claimed: UserNotification): Promise<void> {
  return runStoreTransaction(firestore, claimed.orgId, async store => {
    const current = await store.get('notifications', claimed.id);
    if (current?.deliveryAttemptCount === claimed.deliveryAttemptCount) {
      store.set('notifications', { ...current, nextDeliveryAt: null });
    }
  });
}

async function sendIfDeliverable(
  { firestore, pushGateway }: Dependencies,
  notification: UserNotification,
): Promise<void> {
  const { orgId, userId } = notification;
  const recipient = await loadRecipient(createReadStore(firestore, orgId), orgId, userId);
  const preferences = recipient?.user?.preferences ?? DEFAULT_PREFERENCES;
  if (recipient && isDeliverable(notification, recipient.membership.status, preferences)) {
    await pushGateway.send(userId, notification);
  }
}

/** Makes one delivery attempt if one is due. No transaction is open during the send, so a slow gateway blocks nothing. */
export async function deliverNotification(
  dependencies: Dependencies,
  reference: TenantEntity,
): Promise<void> {
  const notification = await claimAttempt(dependencies, reference);
  if (!notification) {
    return;
  }
  try {
    await sendIfDeliverable(dependencies, notification);
  } catch (error) {
    const { id, deliveryAttemptCount, nextDeliveryAt } = notification;
    dependencies.logger.error(
      `delivery attempt ${deliveryAttemptCount} of notification ${id} failed, nextDeliveryAt is ${nextDeliveryAt}`,
      error,
    );
    return;
  }
  await cancelRetry(dependencies, notification);
}
