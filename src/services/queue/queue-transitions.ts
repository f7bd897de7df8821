import type { ActionInput } from '@kinlatch/domain/actions';
import type { ErrorCode } from '../firebase/request-error';
import { listParticipantIds, type QueuedRequest, type QueueItem } from './queue-item';

interface ItemIdentity {
  id: string;
  queuedAt: number;
}

export interface ParticipantRefusal {
  participantId: string;
  reasonCode: ErrorCode;
}

/** Returns `item` for `participantIds` only, or nothing when there are none. */
function narrowItem(item: QueueItem, participantIds: string[]): QueueItem[] {
  if (participantIds.length === 0) {
    return [];
  }
  return item.action === 'overrideRelease'
    ? [item]
    : [{ ...item, input: { ...item.input, participantIds } }];
}

export function appendRequest(
  items: readonly QueueItem[],
  request: QueuedRequest,
  identity: ItemIdentity,
): QueueItem[] {
  return [...items, { ...identity, ...request, status: 'pending', isAttempted: false }];
}

export function markAttempted(items: readonly QueueItem[], itemId: string): QueueItem[] {
  return items.map(item =>
    item.id === itemId && item.status === 'pending' ? { ...item, isAttempted: true } : item,
  );
}

/** Replaces a pending item with its accepted part, and one refused item for each of `refusals`. */
export function applyAnswer(
  items: readonly QueueItem[],
  itemId: string,
  refusals: readonly ParticipantRefusal[],
  now: number,
): QueueItem[] {
  return items.flatMap(item => {
    if (item.id !== itemId || item.status !== 'pending') {
      return [item];
    }
    const acceptedIds = listParticipantIds(item).filter(
      id => !refusals.some(({ participantId }) => participantId === id),
    );
    return [
      ...narrowItem({ ...item, status: 'accepted', acceptedAt: now }, acceptedIds),
      ...refusals.flatMap(({ participantId, reasonCode }) =>
        narrowItem({ ...item, id: `${itemId}_${participantId}`, status: 'refused', reasonCode }, [
          participantId,
        ]),
      ),
    ];
  });
}

/** Only a refused item can be dismissed, so that unsent work is never dropped. */
export function dismissItem(items: readonly QueueItem[], itemId: string): QueueItem[] {
  return items.filter(({ id, status }) => id !== itemId || status !== 'refused');
}

/** The item keeps its device time. It needs `newId`, because the server replays the refusal of the old one. */
export function retryItem(items: readonly QueueItem[], itemId: string, newId: string): QueueItem[] {
  return items.map(item =>
    item.id === itemId && item.status === 'refused'
      ? { ...item, id: newId, status: 'pending', isAttempted: false }
      : item,
  );
}

/** Withdraws each check-in that has never left the phone, and queues `undoCheckIn` for the others. */
export function undoQueuedCheckIn(
  items: readonly QueueItem[],
  { eventId, participantIds }: ActionInput<'undoCheckIn'>,
  identity: ItemIdentity,
): QueueItem[] {
  let remainingItems = [...items];
  const sentIds: string[] = [];
  for (const participantId of participantIds) {
    const latest = remainingItems
      .filter(
        item => item.input.eventId === eventId && listParticipantIds(item).includes(participantId),
      )
      .pop();
    if (
      latest?.action === 'checkInParticipants' &&
      latest.status === 'pending' &&
      !latest.isAttempted
    ) {
      const otherIds = latest.input.participantIds.filter(id => id !== participantId);
      remainingItems = remainingItems.flatMap(item =>
        item === latest ? narrowItem(item, otherIds) : [item],
      );
    } else {
      sentIds.push(participantId);
    }
  }
  const input = { eventId, participantIds: sentIds };
  return sentIds.length === 0
    ? remainingItems
    : appendRequest(remainingItems, { action: 'undoCheckIn', input }, identity);
}
