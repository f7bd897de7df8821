import { DEFAULT_BRAND_COLOR } from '@kinlatch/domain/entities/organisation';
import { sortByKey } from '@kinlatch/domain/lists';
import { SECOND_MS } from '@kinlatch/domain/time';
import notifee, {
  AlarmType,
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationService,
  NotificationTarget,
  ScheduledNotification,
} from '../device/notification-service';
import { TapRelay } from '../device/tap-relay';

const CHANNEL_ID = 'kinlatch';
/** Android keeps about 50 triggers and iOS 64. */
const MAX_SCHEDULED_COUNT = 40;
/** notifee throws for a timestamp that has passed by the time it is validated. */
const MIN_LEAD_MS = 10 * SECOND_MS;

const tapRelay = new TapRelay();
/** Replacements run one after another, so that an earlier one cannot restore what a later one removed. */
let latestReplacement: Promise<unknown> = Promise.resolve();

/** Called by the entry point: notifee requires the background handler before any component mounts. */
export function listenForNotificationTaps(): void {
  const handleEvent = async ({ type, detail }: Event): Promise<void> => {
    const targetJson = detail.notification?.data?.targetJson;
    if (type === EventType.PRESS && typeof targetJson === 'string') {
      tapRelay.relayTap(JSON.parse(targetJson) as NotificationTarget);
    }
  };
  // A tap that launches the app arrives as a background event on Android and a foreground event on iOS.
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

function createChannel(): Promise<string> {
  return notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Kinlatch',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

function toSystemNotification({ id, title, body, target }: LocalNotification): Notification {
  // Android renders the title and body as HTML.
  const escapeText = Platform.OS === 'android' ? escapeHtml : String;
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { targetJson: JSON.stringify(target) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: DEFAULT_BRAND_COLOR,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function scheduleNearest(scheduled: readonly ScheduledNotification[]): Promise<void> {
  await Promise.all([createChannel(), notifee.cancelTriggerNotifications()]);
  const upcoming = scheduled.filter(({ firesAt }) => firesAt > Date.now() + MIN_LEAD_MS);
  await Promise.all(
    sortByKey(upcoming, ({ firesAt }) => firesAt)
      .slice(0, MAX_SCHEDULED_COUNT)
      .map(notification =>
        notifee.createTriggerNotification(toSystemNotification(notification), {
          type: TriggerType.TIMESTAMP,
          timestamp: notification.firesAt,
          // Exact alarms need a permission on Android 14 and later, without which nothing is scheduled.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        }),
      ),
  );
}

export const notifications: NotificationService = {
  async displayNotification(notification) {
    await createChannel();
    await notifee.displayNotification(toSystemNotification(notification));
  },
  replaceScheduled(scheduled) {
    const replacement = latestReplacement.then(() => scheduleNearest(scheduled));
    latestReplacement = Promise.allSettled([replacement]);
    return replacement;
  },
  subscribeToTaps: tapRelay.subscribe,
};
