import type { TenantEntity } from './base';
import type { Language } from './user';

export type NotificationKind = 'arrival' | 'duty' | 'pickup' | 'alert' | 'general';

export type NotificationRefType =
  'event' | 'participant' | 'duty' | 'alert' | 'pickupCode' | 'invitation' | 'announcement';

export interface NotificationText {
  title: string;
  body: string;
}

/** The specification's Notification. `title` and `body` are English. */
export interface UserNotification extends TenantEntity, NotificationText {
  userId: string;
  kind: NotificationKind;
  translations: Partial<Record<Language, NotificationText>>;
  refType: NotificationRefType;
  refId: string;
  /** Urgent notifications are also sent by email. */
  isUrgent: boolean;
  sentAt: number;
  readAt: number | null;
  /** When the next delivery attempt is due. Null once delivered or abandoned. */
  nextDeliveryAt: number | null;
  deliveryAttemptCount: number;
}

export interface RegisteredDevice extends TenantEntity {
  userId: string;
  deviceId: string;
  registeredAt: number;
}

export function getNotificationText(
  notification: UserNotification,
  language: Language,
): NotificationText {
  return (
    notification.translations[language] ?? { title: notification.title, body: notification.body }
  );
}
