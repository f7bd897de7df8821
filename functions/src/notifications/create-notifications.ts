import { randomUUID } from 'node:crypto';
import {
  type AnnouncementSender,
  getNotificationId,
  type NotificationText,
  type UserNotification,
} from '@kinlatch/domain/entities/notification';
import { removeDuplicates } from '@kinlatch/domain/lists';
import { isForInvitee } from '@kinlatch/domain/rules/notifications';
import type { OrgContext } from '../actions/context';
import { createLocaliser, type Localiser } from '../i18n/localiser';

export interface NotificationRequest extends Pick<UserNotification, 'kind' | 'refType' | 'refId'> {
  userIds: readonly string[];
  participantIds?: string[];
  isUrgent?: boolean;
  /** Stores the notification as read and never delivers it. */
  isSilent?: boolean;
  sender?: AnnouncementSender;
  /** Makes the ids deterministic: see `getNotificationId`. The caller skips users who already have one. */
  idPrefix?: string;
  /** Called once for each language. */
  getText: (localiser: Localiser) => NotificationText;
}

/** Adds one notification for each user to the current transaction. A trigger delivers them after the commit. */
export function createNotifications(context: OrgContext, request: NotificationRequest): void {
  const { userIds, kind, refType, refId, getText, isSilent, idPrefix = randomUUID() } = request;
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
      kind,
      refType,
      refId,
      participantIds: request.participantIds ?? [],
      ...text,
      translations,
      isUrgent: request.isUrgent ?? false,
      sender: request.sender ?? null,
      sentAt: context.now,
      readAt: isSilent || isForInvitee(request) ? context.now : null,
      nextDeliveryAt: isSilent ? null : context.now,
      deliveryAttemptCount: 0,
    });
  }
}
