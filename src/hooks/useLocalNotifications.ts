import { getNotificationText } from '@kinlatch/domain/entities/notification';
import { isDeliverable } from '@kinlatch/domain/rules/notifications';
import { MINUTE_MS } from '@kinlatch/domain/time';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from '../i18n/use-translation';
import {
  type DisplayCandidates,
  type DisplayLog,
  planDisplay,
} from '../services/notifications/display-plan';
import { readStoredValue, type StorageKey } from '../services/storage/stored-values';
import { isScopeOpen, writeCachedValue } from '../services/storage/write-cached-value';
import { getCorrectedTime } from '../services/time/server-clock';
import { useArrivalSchedule } from './useArrivalSchedule';
import { useDutySchedule } from './useDutySchedule';
import { useInbox } from './useInbox';
import { useIsAppActive } from './useIsAppActive';
import { usePermission } from './usePermission';
import { usePreferences } from './usePreferences';
import { useScope } from './useScope';
import { useServices } from './useServices';
import { useSession } from './useSession';

/** Older items arrived while the app was closed. They wait in the inbox instead of being displayed at launch. */
const MAX_DISPLAY_AGE_MS = 10 * MINUTE_MS;

const DISPLAY_LOG_KEY: StorageKey<DisplayLog> = {
  name: 'notificationDisplayLog',
  lifetime: 'cache',
  defaultValue: {},
};

/** Null until the preferences have loaded. */
function useDisplayCandidates(): DisplayCandidates | null {
  const services = useServices();
  const { language } = useTranslation();
  const { status } = useSession().membership;
  const { preferences, isLoaded } = usePreferences();
  const inbox = useInbox().data;
  const arrivalReminders = useArrivalSchedule();
  const dutyReminders = useDutySchedule();

  const candidates = useMemo((): DisplayCandidates => {
    const items = inbox ?? [];
    const earliestSentAt = getCorrectedTime(services) - MAX_DISPLAY_AGE_MS;
    return {
      received: items
        .filter(({ readAt, sentAt }) => readAt === null && sentAt >= earliestSentAt)
        .filter(item => isDeliverable(item, status, preferences))
        .map(item => ({
          id: item.id,
          ...getNotificationText(item, language),
          target: { orgId: item.orgId, refType: item.refType, refId: item.refId },
        })),
      reminders: [
        ...(preferences.notifyArrival ? arrivalReminders : []),
        ...(preferences.notifyDuty ? dutyReminders : []),
      ].filter(reminder => !items.some(({ id }) => id === reminder.id)),
    };
  }, [services, language, status, preferences, inbox, arrivalReminders, dutyReminders]);
  return isLoaded ? candidates : null;
}

/** Displays new inbox items as system notifications, and schedules reminders for when the app is closed. */
export function useLocalNotifications(): void {
  const { storage, clock, notifications, crashReporter } = useServices();
  const scope = useScope();
  const candidates = useDisplayCandidates();
  const isPermitted = usePermission('notifications').status === 'granted';
  // The phone holds only the nearest reminders, so each return to the foreground schedules again.
  const isAppActive = useIsAppActive();
  const scheduleJson = useRef<string | null>(null);

  useEffect(() => {
    if (!candidates || !isPermitted || !isScopeOpen(storage, scope)) {
      return;
    }
    const previousLog = readStoredValue(storage, scope, DISPLAY_LOG_KEY);
    const { toDisplay, toSchedule, log } = planDisplay(previousLog, candidates, clock.now());
    writeCachedValue(storage, scope, DISPLAY_LOG_KEY, log);
    // Each scheduled reminder costs a native call, so an unchanged schedule is left alone.
    if (JSON.stringify(toSchedule) !== scheduleJson.current) {
      scheduleJson.current = JSON.stringify(toSchedule);
      notifications.replaceScheduled(toSchedule).catch(crashReporter.reportError);
    }
    for (const notification of toDisplay) {
      notifications.displayNotification(notification).catch(crashReporter.reportError);
    }
  }, [storage, clock, notifications, crashReporter, scope, candidates, isPermitted, isAppActive]);
}
