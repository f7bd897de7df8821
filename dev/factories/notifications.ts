import { randomUUID } from 'node:crypto';
import { getNotificationId, type UserNotification } from '@kinlatch/domain/entities/notification';
import type { UserPreferences } from '@kinlatch/domain/entities/user';
import { runInOrganisation, type Tenant, writeDocuments } from './organisations';

interface Recipient {
  orgId: string;
  userId: string;
}

/** By default an unread announcement that is due for delivery. */
export function buildNotification(
  { orgId, userId }: Recipient,
  sentAt: number,
  fields: Partial<UserNotification> = {},
): UserNotification {
  const refId = randomUUID();
  return {
    id: getNotificationId(refId, userId),
    orgId,
    userId,
    kind: 'general',
    refType: 'announcement',
    refId,
    participantIds: [],
    title: 'Picnic on Sunday',
    body: 'Bring a blanket.',
    translations: {},
    isUrgent: false,
    sender: null,
    sentAt,
    readAt: null,
    nextDeliveryAt: sentAt,
    deliveryAttemptCount: 0,
    ...fields,
  };
}

export async function createNotification(
  org: Tenant,
  recipient: Recipient,
  fields: Partial<UserNotification> = {},
): Promise<UserNotification> {
  const notification = buildNotification(recipient, org.dependencies.clock.now(), fields);
  await writeDocuments(org, 'notifications', [notification]);
  return notification;
}

export function storePreferences(
  org: Tenant,
  { userId }: Recipient,
  changes: Partial<UserPreferences>,
): Promise<void> {
  return runInOrganisation(org, async ({ store }) => {
    const user = await store.getOrRefuse('users', userId);
    store.set('users', { ...user, preferences: { ...user.preferences, ...changes } });
  });
}
