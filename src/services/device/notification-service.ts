import type { NotificationRefType, NotificationText } from '@kinlatch/domain/entities/notification';
import type { Unsubscribe } from './device-services';

/** What a tap on a system notification opens. */
export interface NotificationTarget {
  orgId: string;
  refType: NotificationRefType;
  refId: string;
}

export interface LocalNotification extends NotificationText {
  /** Displaying an id again replaces the earlier notification. */
  id: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  firesAt: number;
}

export interface NotificationService {
  displayNotification: (notification: LocalNotification) => Promise<void>;
  /** Replaces every scheduled notification. The adapter drops past ones and keeps the nearest that fit. */
  replaceScheduled: (notifications: readonly ScheduledNotification[]) => Promise<void>;
  /** Also delivers, once, a tap that happened before anyone subscribed, such as the one that launched the app. */
  subscribeToTaps: (onTap: (target: NotificationTarget) => void) => Unsubscribe;
}
