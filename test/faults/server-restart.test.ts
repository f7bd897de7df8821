import '../../dev/backend/silence-debug-log';
import { randomUUID } from 'node:crypto';
import { splitIntoChunks } from '@kinlatch/domain/lists';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { startCallableServer } from '../../dev/backend/callable-server';
import { createMember, listDocuments } from '../../dev/factories/organisations';
import { createEvent, createParticipants } from '../../dev/factories/roster';
import { createEmulatorClient } from '../../dev/stand-ins/emulator-client';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { flushQueue, startQueueSender } from '../../src/services/queue/queue-sender';
import { readQueue, updateQueue } from '../../src/services/queue/queue-storage';
import { appendRequest } from '../../src/services/queue/queue-transitions';
import { backend, createTestOrganisation } from '../support/backend';

const STATION_COUNT = 4;
const PARTICIPANTS_PER_STATION = 8;

/** A transaction reads the clock as it starts and as it ends, so this is about a third into the rush. */
const CLOCK_READS_BEFORE_CRASH = 25;

let server;
let stations = [];

afterEach(async () => {
  await server.close();
  await Promise.all(stations.map(({ services }) => deleteApp(services.firebase.auth.app)));
});

/** Serves the callables, and cuts every connection while a transaction is open. */
function startCrashingServer() {
  let readCount = 0;
  const now = () => {
    readCount += 1;
    if (readCount === CLOCK_READS_BEFORE_CRASH) {
      server.abort();
    }
    return backend.clock.now();
  };
  return startCallableServer({ ...backend, clock: { now } });
}

/** The app's queue and Firebase client. The queue checks each participant in, then overrides the first. */
async function createStation(org, eventId, participantIds) {
  const { userId, orgId } = await createMember(org, 'admin');
  const { projectId, auth, clock } = backend;
  const firebase = createEmulatorClient({ appName: userId, projectId, functionsUrl: server.url });
  await signInWithCustomToken(firebase.auth, await auth.createCustomToken(userId));
  const scope = { userId, orgId };
  const storage = createMemoryStorage();
  const enqueueRequest = (action, input) =>
    updateQueue(storage, scope, items =>
      appendRequest(items, { action, input }, { id: randomUUID(), queuedAt: clock.now() }),
    );

  for (const id of participantIds) {
    const input = { eventId, participantIds: [id], deviceCheckedInAt: clock.now() };
    enqueueRequest('checkInParticipants', input);
  }
  enqueueRequest('overrideRelease', {
    eventId,
    participantId: participantIds[0],
    collectorName: 'Tom Okafor',
    reason: 'Her mother called to confirm.',
    deviceReleasedAt: clock.now(),
  });

  const services = {
    firebase,
    storage,
    clock,
    device: { deviceId: userId },
    network: { isOnline: () => true },
    haptics: { playFeedback: () => {} },
    crashReporter: { reportError: console.error },
  };
  return { scope, services };
}

function listStatuses({ services, scope }) {
  return readQueue(services.storage, scope).map(({ status }) => status);
}

/** Runs the app's sender, with its retries, until no item is pending. */
async function drainQueue(station) {
  const stopSender = startQueueSender(station.services, station.scope);
  while (listStatuses(station).includes('pending')) {
    await new Promise(resolve => station.services.storage.subscribe(resolve));
  }
  stopSender();
}

it('applies each queued request once when the server stops in a rush and starts again', async () => {
  const org = await createTestOrganisation();
  const event = await createEvent(org);
  const participantCount = STATION_COUNT * PARTICIPANTS_PER_STATION;
  const requestCount = participantCount + STATION_COUNT;
  const participants = await createParticipants(org, Array(participantCount).fill({}));
  const participantIds = participants.map(({ id }) => id);
  server = await startCrashingServer();
  stations = await Promise.all(
    splitIntoChunks(participantIds, PARTICIPANTS_PER_STATION).map(ids =>
      createStation(org, event.id, ids),
    ),
  );

  await Promise.all(stations.map(({ services, scope }) => flushQueue(services, scope)));
  expect(new Set(stations.flatMap(listStatuses))).toEqual(new Set(['accepted', 'pending']));
  server = await startCallableServer(backend, { port: Number(new URL(server.url).port) });
  await Promise.all(stations.map(drainQueue));

  const codes = await listDocuments(org, 'pickupCodes');
  expect(stations.flatMap(listStatuses)).toEqual(Array(requestCount).fill('accepted'));
  expect(await listDocuments(org, 'attendances')).toHaveLength(participantCount);
  expect(await listDocuments(org, 'presences')).toHaveLength(participantCount - STATION_COUNT);
  expect(await listDocuments(org, 'auditEntries')).toHaveLength(requestCount);
  expect(codes.flatMap(({ tokenHashes }) => tokenHashes)).toHaveLength(participantCount);
});
