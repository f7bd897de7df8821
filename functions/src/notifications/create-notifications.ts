import { randomUUID } from 'node:crypto';
import type { NotificationText, UserNotification } from '@kinlatch/domain/entities/notification';
import { removeDuplicates } from '@kinlatch/domain/lists';
import type { OrgContext } from '../actions/context';
import { createLocaliser, type Localiser } from '../i18n/localiser';

export interface NotificationRequest extends Pick<UserNotification, 'kind' | 'refType' | 'refId'> {
  userIds: readonly string[];
  isUrgent?: boolean;
  /** Makes the ids deterministic: see `getNotificationId`. The caller skips users who already have one. */
  idPrefix?: string;
  /** Called once for each language. */
  getText: (localiser: Localiser) => NotificationText;
}

export function getNotificationId(idPrefix: string, userId: string): string {
  return `${idPrefix}_${userId}`;
}

/** Adds one notification for each user to the current transaction. A trigger delivers them after the commit. */
export function createNotifications(context: OrgContext, request: NotificationRequest): void {
  const { userIds, getText, isUrgent = false, idPrefix = randomUUID(), ...reference } = request;
  if (userIds.length === 0) {
    return;
  }
  const text = getText(createLocaliser('en', context.organisation));
  const translations = { es: getText(createLocaliser('es', context.organisation)) };
  for (const userId of removeDuplicates(userIds)) {
    context.store.set('notifications', {
      id: getNotificationId(idPrefix, userId),
      orgId: context.orgId,
      userId,
      ...reference,
      ...text,
      translations,
      isUrgent,
      sentAt: context.now,
      readAt: null,
      nextDeliveryAt: context.now,
      deliveryAttemptCount: 0,
    });
  }
}
