import type { TenantEntity } from './base';
import type { Language } from './user';

export type NotificationKind = 'arrival' | 'duty' | 'pickup' | 'alert' | 'general';

export type NotificationRefType =
  'event' | 'participant' | 'duty' | 'alert' | 'pickupCode' | 'invitation' | 'announcement';

export interface NotificationText {
  title: string;
  body: string;
}

export interface AnnouncementSender {
  name: string;
  /** Set only on an urgent announcement, so that recipients can call or text back. */
  phone: string | null;
}

/** An inbox item. `title` and `body` are English, or an announcement's own words. */
export interface UserNotification extends TenantEntity, NotificationText {
  userId: string;
  kind: NotificationKind;
  translations: Partial<Record<Language, NotificationText>>;
  refType: NotificationRefType;
  refId: string;
  /** The participants whom the text names, so that retention can delete it with them. */
  participantIds: string[];
  /** Urgent notifications are also sent by email. */
  isUrgent: boolean;
  sender: AnnouncementSender | null;
  sentAt: number;
  readAt: number | null;
  /** When the next delivery attempt is due. Null once delivered or abandoned. */
  nextDeliveryAt: number | null;
  deliveryAttemptCount: number;
}

export interface Announcement extends NotificationText {
  id: string;
  isUrgent: boolean;
  sender: AnnouncementSender;
}

/** Recipients of an announcement whose notifications are not written yet. */
export interface AnnouncementBatch extends TenantEntity {
  announcement: Announcement;
  userIds: string[];
}

export interface RegisteredDevice extends TenantEntity {
  userId: string;
  deviceId: string;
  registeredAt: number;
}

export function getNotificationId(idPrefix: string, userId: string): string {
  return `${idPrefix}_${userId}`;
}

export function getNotificationText(
  notification: UserNotification,
  language: Language,
): NotificationText {
  return (
    notification.translations[language] ?? { title: notification.title, body: notification.body }
  );
}
