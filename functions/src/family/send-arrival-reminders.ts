import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getMembershipId } from '@kinlatch/domain/entities/membership';
import type { Organisation } from '@kinlatch/domain/entities/organisation';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { groupByKey, removeDuplicates, splitIntoChunks } from '@kinlatch/domain/lists';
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

function getCheckpointId({ id, startsAt }: OrgEvent, phase: 'opening' | 'start'): string {
  return `arrival_${id}_${startsAt}_${phase}`;
}

async function loadAwaitedParticipants({ event, store }: OpenEvent): Promise<Participant[]> {
  const { groupIds } = event;
  const opening = await store.get('jobCheckpoints', getCheckpointId(event, 'opening'));
  if (opening) {
    const participantIds = opening.deferredParticipantIds;
    const attendanceIds = participantIds.map(id => getAttendanceId(event.id, id));
    return listAwaitedParticipants(
      await store.getMany('participants', participantIds),
      await store.getMany('attendances', attendanceIds),
      event,
    );
  }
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
  return listAwaitedParticipants(participants, attendances, event);
}

function groupByGuardian(participants: readonly Participant[]): ArrivalReminder[] {
  const links = participants.flatMap(participant =>
    participant.guardianUserIds.map(userId => ({ userId, participant })),
  );
  return [...groupByKey(links, link => link.userId)].map(([userId, ownLinks]) => ({
    userId,
    participants: ownLinks.map(({ participant }) => participant),
  }));
}

async function getReminderStatus(
  { event, organisation, store }: OpenEvent,
  userId: string,
  now: number,
): Promise<'due' | 'deferred' | 'disabled'> {
  const [user, membership] = await Promise.all([
    store.get('users', userId),
    store.get('memberships', getMembershipId(organisation.id, userId)),
  ]);
  if (membership?.status !== 'active' || !user?.preferences.notifyArrival) {
    return 'disabled';
  }
  const dueAt = getArrivalReminderAt(event, organisation.settings, user.preferences.usesGeofence);
  return dueAt <= now ? 'due' : 'deferred';
}

/** Creates the reminders that are due, and returns the participant ids of the deferred ones. */
async function remindGuardians(
  dependencies: Dependencies,
  openEvent: OpenEvent,
  now: number,
): Promise<string[]> {
  const { event } = openEvent;
  const job = { action: 'sendArrivalReminders', orgId: event.orgId, now };
  const reminders = groupByGuardian(await loadAwaitedParticipants(openEvent));
  const deferred: ArrivalReminder[] = [];
  for (const chunk of splitIntoChunks(reminders, GUARDIANS_PER_TRANSACTION)) {
    const statuses = await Promise.all(
      chunk.map(({ userId }) => getReminderStatus(openEvent, userId, now)),
    );
    const due = chunk.filter((_, index) => statuses[index] === 'due');
    deferred.push(...chunk.filter((_, index) => statuses[index] === 'deferred'));
    await runJobTransaction(dependencies, job, context =>
      Promise.all(due.map(reminder => createArrivalReminder(context, event, 'schedule', reminder))),
    );
  }
  return removeDuplicates(deferred.flatMap(({ participants }) => participants.map(({ id }) => id)));
}

/**
 * Reads an event's roster when check-in opens, and only its deferred participants at `startsAt`.
 * A checkpoint records each of the two, so every other run costs one further read for the event.
 */
export function sendArrivalReminders(dependencies: Dependencies, now: number): Promise<void> {
  const { firestore } = dependencies;
  const organisationStore = createReadStore(firestore, null);

  async function processEvent(event: OrgEvent): Promise<void> {
    const { orgId, startsAt, endsAt } = event;
    const organisation = await organisationStore.getOrRefuse('organisations', orgId);
    const store = createReadStore(firestore, orgId);
    const id = getCheckpointId(event, now < startsAt ? 'opening' : 'start');
    if (
      !isCheckInOpen(event, organisation.settings, now) ||
      (await store.get('jobCheckpoints', id))
    ) {
      return;
    }
    const openEvent = { event, organisation, store };
    const deferredParticipantIds = await remindGuardians(dependencies, openEvent, now);
    const checkpoint = { id, orgId, deferredParticipantIds, purgeAt: endsAt + DAY_MS };
    await runStoreTransaction(firestore, orgId, transactionStore =>
      transactionStore.set('jobCheckpoints', checkpoint),
    );
  }

  return processDocuments(
    dependencies,
    'events',
    { where: [['status', '==', 'open']] },
    processEvent,
  );
}
