import { getNotificationId } from '@kinlatch/domain/entities/notification';
import { getReminderIdPrefix, isDutyPending } from '@kinlatch/domain/rules/duties';
import { useMemo } from 'react';
import { useTranslation } from '../i18n/use-translation';
import type { ScheduledNotification } from '../services/device/notification-service';
import { useFormatters } from './useFormatters';
import { useSession } from './useSession';
import { useUpcomingDuties } from './useUpcomingDuties';

/** The day-before reminders of the user's duties. Each has the id of the server's notification for it. */
export function useDutySchedule(): ScheduledNotification[] {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { userId, orgId, organisation } = useSession();
  const { data: duties } = useUpcomingDuties(userId);

  return useMemo(
    () =>
      (duties ?? []).filter(isDutyPending).flatMap((duty): ScheduledNotification | [] => {
        if (duty.remindAt === null) {
          return [];
        }
        return {
          id: getNotificationId(getReminderIdPrefix(duty, organisation.timezone), userId),
          title: t('volunteers.reminder.title', { title: duty.title }),
          body: t('volunteers.reminder.body', {
            eventName: duty.eventName,
            date: formatInstant(duty.eventStartsAt, 'weekdayDate'),
            time: formatInstant(duty.eventStartsAt, 'time'),
          }),
          firesAt: duty.remindAt,
          target: { orgId, refType: 'duty', refId: duty.id },
        };
      }),
    [duties, userId, orgId, organisation.timezone, t, formatInstant],
  );
}
