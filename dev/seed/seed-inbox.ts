import { randomUUID } from 'node:crypto';
import type { UserNotification } from '@kinlatch/domain/entities/notification';
import { DAY_MS, HOUR_MS } from '@kinlatch/domain/time';
import { createLocaliser } from '../../functions/src/i18n/localiser';
import { buildNotification } from '../factories/notifications';
import { runInOrganisation, writeDocuments } from '../factories/organisations';
import type { DemoChurch } from './seed-church';

const ANNOUNCEMENTS = [
  {
    ageMs: HOUR_MS,
    isUrgent: true,
    title: 'Use the side entrance today',
    body: 'The front steps are icy, so check-in and pickup have moved to the side entrance on Elm Street. Volunteers will be outside to show you the way.',
  },
  {
    ageMs: DAY_MS,
    isUrgent: false,
    title: 'Pancake breakfast next month',
    body: 'Join us in the church hall at 8:30 before Sunday School. Everyone is welcome, and there will be nut-free and dairy-free pancakes.',
  },
  {
    ageMs: 9 * DAY_MS,
    isUrgent: false,
    title: 'Please check your pickup contacts',
    body: 'A new term is a good moment to check who may collect your children, and that their phone numbers and photos are up to date.',
  },
];

function buildAnnouncements(church: DemoChurch): UserNotification[] {
  const { admin, volunteer, parent, secondParent, pickupContact } = church;
  return ANNOUNCEMENTS.flatMap(({ ageMs, ...fields }) => {
    const sentAt = church.dependencies.clock.now() - ageMs;
    const refId = randomUUID();
    return [admin, volunteer, parent, secondParent, pickupContact].map(member =>
      buildNotification(member, sentAt, {
        ...fields,
        refId,
        kind: fields.isUrgent ? 'alert' : 'general',
        sender: { name: admin.displayName, phone: fields.isUrgent ? admin.phone : null },
        readAt: member === admin || ageMs > DAY_MS ? sentAt : null,
        nextDeliveryAt: null,
      }),
    );
  });
}

/** The notification of Mia's latest check-in in the seeded history. */
function buildCheckInNotifications(church: DemoChurch): Promise<UserNotification[]> {
  const { mia, parent, secondParent } = church;
  return runInOrganisation(church, async ({ store, organisation }) => {
    const attendances = await store.queryWithoutLock('attendances', {
      where: [['participantId', '==', mia.id]],
    });
    const sentAt = Math.max(...attendances.map(({ checkedInAt }) => checkedInAt ?? 0));
    const [english, spanish] = (['en', 'es'] as const).map(language => {
      const { t, formatInstant } = createLocaliser(language, organisation);
      return {
        title: t('attendance.checkedIn.title', { names: mia.firstName, count: 1 }),
        body: t('attendance.checkedIn.body', {
          eventName: 'Sunday School',
          time: formatInstant(sentAt, 'time'),
        }),
      };
    });
    return [parent, secondParent].map(member =>
      buildNotification(member, sentAt, {
        ...english,
        translations: { es: spanish },
        kind: 'pickup',
        refType: 'participant',
        refId: mia.id,
        readAt: sentAt,
        nextDeliveryAt: null,
      }),
    );
  });
}

export async function seedInbox(church: DemoChurch): Promise<void> {
  await writeDocuments(church, 'notifications', [
    ...buildAnnouncements(church),
    ...(await buildCheckInNotifications(church)),
  ]);
}
