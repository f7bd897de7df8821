import { getNotificationId } from '@kinlatch/domain/entities/notification';
import {
  getArrivalIdPrefix,
  getArrivalReminderAt,
  listAwaitedChildren,
} from '@kinlatch/domain/rules/arrival';
import { useMemo } from 'react';
import { useTranslation } from '../i18n/use-translation';
import type { ScheduledNotification } from '../services/device/notification-service';
import { useCurrentEvents } from './useCurrentEvents';
import { useFamily } from './useFamily';
import { useFormatters } from './useFormatters';
import { useIsGeofenceEnabled } from './useGeofence';
import { useSession } from './useSession';

/** The timed arrival reminders, for the phone to show while the app is closed. Each has the id of the server's reminder. */
export function useArrivalSchedule(): ScheduledNotification[] {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { userId, orgId, organisation } = useSession();
  const events = useCurrentEvents().data;
  const children = useFamily().data?.children;
  const usesGeofence = useIsGeofenceEnabled();

  return useMemo(
    () =>
      (events ?? [])
        .filter(({ cancelledAt }) => cancelledAt === null)
        .map(event => ({ event, awaited: listAwaitedChildren(children ?? [], event) }))
        .filter(({ awaited }) => awaited.length > 0)
        .map(({ event, awaited }) => ({
          id: getNotificationId(getArrivalIdPrefix(event.id), userId),
          title: t('family.arrival.title', { eventName: event.name }),
          body: t('family.arrival.body', {
            names: formatList(awaited.map(({ firstName }) => firstName)),
          }),
          target: { orgId, refType: 'event', refId: event.id },
          firesAt: getArrivalReminderAt(event, organisation.settings, usesGeofence),
        })),
    [t, formatList, userId, orgId, organisation.settings, events, children, usesGeofence],
  );
}
