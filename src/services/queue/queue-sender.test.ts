import { createMemoryStorage } from '../../../dev/stand-ins/memory-storage';
import { startQueueSender } from './queue-sender';
import { readQueue, updateQueue } from './queue-storage';
import { appendRequest } from './queue-transitions';

const scope = { userId: 'sam', orgId: 'org' };

function startStation(callFunction, signedInUserId = 'sam') {
  const storage = createMemoryStorage();
  const services = {
    storage,
    clock: Date,
    device: { deviceId: 'station' },
    network: { isOnline: () => true },
    firebase: { auth: { currentUser: { uid: signedInUserId } }, callFunction },
    haptics: { playFeedback: jest.fn() },
    crashReporter: { reportError: jest.fn() },
  };
  startQueueSender(services, scope);
  const request = {
    action: 'checkInParticipants',
    input: { eventId: 'event', participantIds: ['mia'] },
  };
  return {
    enqueueItem: id =>
      updateQueue(storage, scope, items => appendRequest(items, request, { id, queuedAt: 0 })),
    listStatuses: () => readQueue(storage, scope).map(({ status }) => status),
    listSentIds: () => callFunction.mock.calls.map(([, { requestId }]) => requestId),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('startQueueSender', () => {
  it('resends with the same requestId after 1, 2 and 4 seconds', async () => {
    const station = startStation(jest.fn().mockRejectedValue(new Error('timeout')));
    station.enqueueItem('first');
    await jest.advanceTimersByTimeAsync(7000);
    expect(station.listSentIds()).toEqual(['first', 'first', 'first', 'first']);
  });

  it('holds an item back until the one before it is answered', async () => {
    const station = startStation(
      jest.fn().mockRejectedValueOnce(new Error('timeout')).mockResolvedValue({ results: [] }),
    );
    station.enqueueItem('first');
    station.enqueueItem('second');
    await jest.advanceTimersByTimeAsync(1000);
    expect(station.listSentIds()).toEqual(['first', 'first', 'second']);
  });

  it.each([
    ['pending', 'a platform error', { code: 'functions/internal' }],
    ['pending', 'a missing ID token', { details: { reasonCode: 'unauthenticated' } }],
    ['refused', 'a reasonCode', { details: { reasonCode: 'forbidden' } }],
  ])('leaves an item %s after %s', async (expectedStatus, _failure, error) => {
    const station = startStation(jest.fn().mockRejectedValue(error));
    station.enqueueItem('first');
    await jest.advanceTimersByTimeAsync(0);
    expect(station.listStatuses()).toEqual([expectedStatus]);
  });

  it('sends nothing while another user is signed in', async () => {
    const station = startStation(jest.fn(), 'grace');
    station.enqueueItem('first');
    await jest.advanceTimersByTimeAsync(7000);
    expect(station.listSentIds()).toEqual([]);
  });
});
