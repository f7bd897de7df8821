import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@kinlatch/domain/time';
import fc from 'fast-check';
import { createMember, listDocuments } from '../../dev/factories/organisations';
import { buildGuardian, createEvent, createParticipants } from '../../dev/factories/roster';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { executeAction } from '../../functions/src/actions/execute-action';
import { flushQueue } from '../../src/services/queue/queue-sender';
import { readQueue, updateQueue } from '../../src/services/queue/queue-storage';
import { appendRequest } from '../../src/services/queue/queue-transitions';
import { backend, createTestOrganisation } from '../support/backend';

/** The app's real queue and sender, connected to the real server through a faulty link. */
class Station {
  storage = createMemoryStorage();
  isOnline = true;

  constructor({ userId, orgId }) {
    this.scope = { userId, orgId };
  }

  enqueueCheckIn(input) {
    const identity = { id: randomUUID(), queuedAt: input.deviceCheckedInAt };
    updateQueue(this.storage, this.scope, items =>
      appendRequest(items, { action: 'checkInParticipants', input }, identity),
    );
  }

  /** Keeps only what has reached storage. Whatever the old process writes afterwards is lost. */
  restartApp() {
    const { listKeys, getString } = this.storage;
    this.storage = createMemoryStorage(
      Object.fromEntries(listKeys().map(key => [key, getString(key)])),
    );
  }

  sendQueue(fault) {
    const { storage, scope } = this;
    const callFunction = async (_name, request) => {
      if (fault === 'lost_request' || storage !== this.storage) {
        throw new Error('the request was not sent');
      }
      const response = await executeAction(backend, scope.userId, request);
      if (fault === 'lost_response') {
        throw new Error('the response was dropped');
      }
      if (fault === 'restart_in_flight') {
        this.restartApp();
      }
      return response;
    };
    const services = {
      storage,
      clock: backend.clock,
      device: { deviceId: scope.userId },
      network: { isOnline: () => this.isOnline },
      haptics: { playFeedback: () => {} },
      firebase: { auth: { currentUser: { uid: scope.userId } }, callFunction },
    };
    return flushQueue(services, scope);
  }
}

const PARTICIPANT_IDS = ['ava', 'leo', 'mia', 'noah', 'zoe'];

const stepArbitrary = fc.record({
  stationIndex: fc.constantFrom(0, 1),
  participantIds: fc.subarray(PARTICIPANT_IDS, { maxLength: 2 }),
  isOnline: fc.constantFrom(true, true, false),
  restartsFirst: fc.boolean(),
  fault: fc.constantFrom('none', 'lost_request', 'lost_response', 'restart_in_flight'),
});

/** Returns the earliest time at which either station confirmed each participant. */
async function runSteps(stations, event, steps) {
  const earliestTimes = {};
  for (const { stationIndex, participantIds, isOnline, restartsFirst, fault } of steps) {
    const station = stations[stationIndex];
    backend.clock.advanceBy(10 * SECOND_MS);
    station.isOnline = isOnline;
    if (restartsFirst) {
      station.restartApp();
    }
    if (participantIds.length > 0) {
      const deviceCheckedInAt = backend.clock.now();
      station.enqueueCheckIn({ eventId: event.id, participantIds, deviceCheckedInAt });
      participantIds.forEach(id => (earliestTimes[id] ??= deviceCheckedInAt));
    }
    await station.sendQueue(fault);
  }
  for (const station of stations) {
    station.isOnline = true;
    await station.sendQueue('none');
  }
  return earliestTimes;
}

it('neither loses nor doubles a check-in across two stations, restarts, lost responses and reconnections', async () => {
  const org = await createTestOrganisation();
  const volunteer = await createMember(org, 'volunteer');
  const guardians = [buildGuardian(null)];
  await createParticipants(
    org,
    PARTICIPANT_IDS.map(id => ({ id, guardians })),
  );

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 5, maxLength: 10 }),
    async steps => {
      const event = await createEvent(org);
      const stations = [new Station(org.admin), new Station(volunteer)];

      const earliestTimes = await runSteps(stations, event, steps);

      const eventQuery = { where: [['eventId', '==', event.id]] };
      const attendances = await listDocuments(org, 'attendances', eventQuery);
      const codes = await listDocuments(org, 'pickupCodes', eventQuery);
      const items = stations.flatMap(({ storage, scope }) => readQueue(storage, scope));
      const acceptedIds = items
        .filter(({ status }) => status === 'accepted')
        .flatMap(({ input }) => input.participantIds);
      expect(
        Object.fromEntries(
          attendances.map(({ participantId, checkedInAt }) => [participantId, checkedInAt]),
        ),
      ).toEqual(earliestTimes);
      expect(acceptedIds.sort()).toEqual(Object.keys(earliestTimes).sort());
      expect(codes.flatMap(({ attendanceIds }) => attendanceIds).sort()).toEqual(
        attendances.map(({ id }) => id).sort(),
      );
      expect(items.filter(({ status }) => status === 'pending')).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 20270110, numRuns: 20 });
});
