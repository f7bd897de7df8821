import {
  appendRequest,
  applyAnswer,
  dismissItem,
  markAttempted,
  retryItem,
  undoQueuedCheckIn,
} from './queue-transitions';

const input = { eventId: 'event', participantIds: ['mia', 'leo'], deviceCheckedInAt: 100 };
const unsentQueue = appendRequest(
  [],
  { action: 'checkInParticipants', input },
  { id: 'first', queuedAt: 100 },
);
const leoRefusal = { participantId: 'leo', reasonCode: 'missing_guardian' };
const answeredQueue = applyAnswer(unsentQueue, 'first', [leoRefusal], 200);

const undoParticipants = (items, participantIds) =>
  undoQueuedCheckIn(items, { eventId: 'event', participantIds }, { id: 'undo', queuedAt: 300 });

describe('applyAnswer', () => {
  it('separates the refused participants from the accepted ones', () => {
    expect(answeredQueue).toMatchObject([
      { status: 'accepted', input: { participantIds: ['mia'] } },
      { status: 'refused', reasonCode: 'missing_guardian', input: { participantIds: ['leo'] } },
    ]);
  });

  it('ignores a second answer to the same request', () => {
    expect(applyAnswer(answeredQueue, 'first', [leoRefusal], 250)).toEqual(answeredQueue);
  });
});

describe('dismissItem', () => {
  it('removes a refused item', () => {
    expect(dismissItem(answeredQueue, answeredQueue[1].id)).toEqual([answeredQueue[0]]);
  });

  it('keeps a pending item', () => {
    expect(dismissItem(unsentQueue, 'first')).toEqual(unsentQueue);
  });
});

describe('retryItem', () => {
  it('keeps the device time under a new requestId', () => {
    expect(retryItem(answeredQueue, answeredQueue[1].id, 'second')[1]).toMatchObject({
      id: 'second',
      status: 'pending',
      input: { participantIds: ['leo'], deviceCheckedInAt: 100 },
    });
  });
});

describe('undoQueuedCheckIn', () => {
  it('withdraws an unsent check-in', () => {
    expect(undoParticipants(unsentQueue, ['mia', 'leo'])).toEqual([]);
  });

  it('keeps the siblings in an unsent check-in', () => {
    expect(undoParticipants(unsentQueue, ['mia'])).toMatchObject([
      { id: 'first', input: { participantIds: ['leo'] } },
    ]);
  });

  it.each([
    ['in flight', markAttempted(unsentQueue, 'first')],
    ['accepted', answeredQueue],
    ['no longer in the queue', []],
  ])('queues undoCheckIn behind a check-in that is %s', (_state, items) => {
    expect(undoParticipants(items, ['mia'])).toMatchObject([
      ...items,
      { action: 'undoCheckIn', status: 'pending', input: { participantIds: ['mia'] } },
    ]);
  });
});
