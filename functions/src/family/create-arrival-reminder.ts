import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getNotificationId } from '@kinlatch/domain/entities/notification';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { sortByKey } from '@kinlatch/domain/lists';
import { getArrivalIdPrefix } from '@kinlatch/domain/rules/arrival';
import type { OrgContext } from '../actions/context';
import { createNotifications } from '../notifications/create-notifications';

export interface ArrivalReminder {
  userId: string;
  /** The guardian's expected children who have not been checked in. */
  participants: readonly Participant[];
}

/** Returns the id of the new notification, or null when the guardian already has one for `event`. */
export async function createArrivalReminder(
  context: OrgContext,
  event: OrgEvent,
  trigger: 'geofence' | 'schedule',
  { userId, participants }: ArrivalReminder,
): Promise<string | null> {
  const idPrefix = getArrivalIdPrefix(event.id);
  const notificationId = getNotificationId(idPrefix, userId);
  if (await context.store.get('notifications', notificationId)) {
    return null;
  }
  const firstNames = sortByKey(participants, ({ birthDate }) => birthDate).map(
    ({ firstName }) => firstName,
  );
  createNotifications(context, {
    userIds: [userId],
    idPrefix,
    kind: 'arrival',
    refType: 'event',
    refId: event.id,
    participantIds: participants.map(({ id }) => id),
    getText: ({ t, formatList }) => ({
      title: t(`family.arrival.${trigger}Title`, { eventName: event.name }),
      body: t('family.arrival.body', { names: formatList(firstNames) }),
    }),
  });
  return notificationId;
}
