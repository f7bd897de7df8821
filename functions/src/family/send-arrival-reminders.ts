import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getMembershipId } from '@kinlatch/domain/entities/membership';
import type { Organisation } from '@kinlatch/domain/entities/organisation';
import { groupByKey, splitIntoChunks } from '@kinlatch/domain/lists';
import { getArrivalReminderAt, listAwaitedParticipants } from '@kinlatch/domain/rules/arrival';
import { isCheckInOpen } from '@kinlatch/domain/rules/event-schedule';
import { DAY_MS } from '@kinlatch/domain/time';
import type { Dependencies } from '../dependencies';
import { processDocuments } from '../jobs/process-documents';
import { runJobTransaction } from '../jobs/run-job-transaction';
import { createReadStore, type DocumentStore, runStoreTransaction } from '../store/document-store';
import { type ArrivalReminder, createArrivalReminder } from './create-arrival-reminder';

const GUARDIANS_PER_TRANSACTION = 200;

interface OpenEvent {
  event: OrgEvent;
  organisation: Organisation;
  /** Reads outside any transaction, so that the job takes no lock that a check-in needs. */
  store: DocumentStore;
}

async function listCandidates({ event, store }: OpenEvent): Promise<ArrivalReminder[]> {
  const { groupIds } = event;
  const [participants, attendances] = await Promise.all([
    store.query('participants', {
      where: [
        groupIds.length > 0
          ? ['groupIds', 'array-contains-any', groupIds]
          : ['archived', '==', false],
      ],
    }),
    store.query('attendances', { where: [['eventId', '==', event.id]] }),
  ]);
  const links = listAwaitedParticipants(participants, attendances, event).flatMap(participant =>
    participant.guardianUserIds.map(userId => ({ userId, participant })),
  );
  return [...groupByKey(links, link => link.userId)].map(([userId, ownLinks]) => ({
    userId,
    participants: ownLinks.map(({ participant }) => participant),
  }));
}

async function isReminderDue(
  { event, organisation, store }: OpenEvent,
  userId: string,
  now: number,
): Promise<boolean> {
  const [user, membership] = await Promise.all([
    store.get('users', userId),
    store.get('memberships', getMembershipId(organisation.id, userId)),
  ]);
  if (membership?.status !== 'active' || !user?.preferences.notifyArrival) {
    return false;
  }
  const { usesGeofence } = user.preferences;
  return getArrivalReminderAt(event, organisation.settings, usesGeofence) <= now;
}

async function remindGuardians(
  dependencies: Dependencies,
  openEvent: OpenEvent,
  now: number,
): Promise<void> {
  const { event } = openEvent;
  const job = { action: 'sendArrivalReminders', orgId: event.orgId, now };
  for (const chunk of splitIntoChunks(await listCandidates(openEvent), GUARDIANS_PER_TRANSACTION)) {
    const dueFlags = await Promise.all(
      chunk.map(({ userId }) => isReminderDue(openEvent, userId, now)),
    );
    const reminders = chunk.filter((_, index) => dueFlags[index]);
    await runJobTransaction(dependencies, job, context =>
      Promise.all(
        reminders.map(reminder => createArrivalReminder(context, event, 'schedule', reminder)),
      ),
    );
  }
}

/**
 * Reads an event's roster twice in all: when check-in opens, and at `startsAt`. A checkpoint
 * records each of the two, so every other run costs one further read for the event.
 */
export function sendArrivalReminders(dependencies: Dependencies, now: number): Promise<void> {
  const { firestore } = dependencies;
  const organisationStore = createReadStore(firestore, null);

  async function processEvent(event: OrgEvent): Promise<void> {
    const { orgId, startsAt, endsAt } = event;
    const organisation = await organisationStore.getOrRefuse('organisations', orgId);
    const store = createReadStore(firestore, orgId);
    const id = `arrival_${event.id}_${startsAt}_${now < startsAt ? 'opening' : 'start'}`;
    if (
      !isCheckInOpen(event, organisation.settings, now) ||
      (await store.get('jobCheckpoints', id))
    ) {
      return;
    }
    await remindGuardians(dependencies, { event, organisation, store }, now);
    await runStoreTransaction(firestore, orgId, transactionStore =>
      transactionStore.set('jobCheckpoints', { id, orgId, purgeAt: endsAt + DAY_MS }),
    );
  }

  return processDocuments(
    dependencies,
    'events',
    { where: [['status', '==', 'open']] },
    processEvent,
  );
}
