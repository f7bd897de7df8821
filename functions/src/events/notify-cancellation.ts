import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getNotificationId } from '@kinlatch/domain/entities/notification';
import { splitIntoChunks } from '@kinlatch/domain/lists';
import type { OrgContext } from '../actions/context';
import type { Dependencies } from '../dependencies';
import { runJobTransaction } from '../jobs/run-job-transaction';
import { createNotifications } from '../notifications/create-notifications';
import { createReadStore } from '../store/document-store';
import { listCheckedInAttendances, readExpectedParticipants } from './event-roster';
import { PAGE_SIZE } from '../store/read-pages';
import { listSeriesEvents } from './series';

/** Events that were cancelled together and had not ended, by start time. */
type CancelledEvents = readonly [first: OrgEvent, ...later: OrgEvent[]];

/** The unsuspended guardians of the participants who are expected at any of `events` or are checked in at the first. */
async function listRecipientIds(
  dependencies: Dependencies,
  events: CancelledEvents,
): Promise<string[]> {
  const [{ orgId }] = events;
  const store = createReadStore(dependencies.firestore, orgId);
  const [attendances, suspendedMembers] = await Promise.all([
    listCheckedInAttendances(dependencies, events[0]),
    store.query('memberships', {
      where: [
        ['orgId', '==', orgId],
        ['status', '==', 'suspended'],
      ],
    }),
  ]);
  const participants = await store.getMany(
    'participants',
    attendances.map(({ participantId }) => participantId),
  );
  const eventsByGroups = new Map(events.map(event => [event.groupIds.join(), event]));
  for (const event of eventsByGroups.values()) {
    for await (const page of readExpectedParticipants(dependencies, event)) {
      participants.push(...page);
    }
  }
  const userIds = new Set(participants.flatMap(({ guardianUserIds }) => guardianUserIds));
  suspendedMembers.forEach(({ userId }) => userIds.delete(userId));
  return [...userIds];
}

async function notifyRecipients(
  context: OrgContext,
  [event, ...laterEvents]: CancelledEvents,
  userIds: readonly string[],
): Promise<void> {
  const idPrefix = `cancellation_${event.id}`;
  const sent = await context.store.getMany(
    'notifications',
    userIds.map(userId => getNotificationId(idPrefix, userId)),
  );
  createNotifications(context, {
    userIds: userIds.filter(userId => !sent.some(notification => notification.userId === userId)),
    idPrefix,
    kind: 'general',
    refType: 'event',
    refId: event.id,
    isUrgent: true,
    getText: ({ t, formatInstant }) => ({
      title: t('events.cancelled.title', { eventName: event.name }),
      body: t(laterEvents.length > 0 ? 'events.cancelled.seriesBody' : 'events.cancelled.body', {
        date: formatInstant(event.startsAt, 'weekdayDate'),
        time: formatInstant(event.startsAt, 'time'),
        count: laterEvents.length,
      }),
    }),
  });
}

/** Sends each family one notification for all of `cancelledEvents`. Recipients past the first page are left to the job. */
export async function notifyCancellation(
  context: OrgContext,
  cancelledEvents: readonly OrgEvent[],
): Promise<void> {
  const { store, dependencies, now } = context;
  const [first, ...later] = cancelledEvents.filter(({ endsAt }) => endsAt > now);
  if (!first) {
    return;
  }
  const userIds = await listRecipientIds(dependencies, [first, ...later]);
  await notifyRecipients(context, [first, ...later], userIds.slice(0, PAGE_SIZE));
  if (userIds.length > PAGE_SIZE) {
    const event = await store.getOrRefuse('events', first.id);
    store.set('events', { ...event, hasUnsentCancellations: true });
  }
}

/** Notifies the remaining families of an event that has `hasUnsentCancellations`, then clears the flag. */
export async function sendUnsentCancellations(
  dependencies: Dependencies,
  first: OrgEvent,
  now: number,
): Promise<void> {
  const step = { action: 'cancelEvent', orgId: first.orgId, now };
  const series = await listSeriesEvents(
    createReadStore(dependencies.firestore, first.orgId),
    first,
  );
  const later = series.filter(
    ({ cancelledAt, startsAt }) => cancelledAt === first.cancelledAt && startsAt > first.startsAt,
  );
  const userIds = await listRecipientIds(dependencies, [first, ...later]);
  for (const page of splitIntoChunks(userIds, PAGE_SIZE)) {
    await runJobTransaction(dependencies, step, context =>
      notifyRecipients(context, [first, ...later], page),
    );
  }
  await runJobTransaction(dependencies, step, async ({ store }) => {
    const event = await store.getOrRefuse('events', first.id);
    store.set('events', { ...event, hasUnsentCancellations: false });
  });
}
