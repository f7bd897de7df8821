import type { ActionInput } from '@kinlatch/domain/actions';
import type { ErrorCode } from '../firebase/request-error';

export type QueuedActionName = 'checkInParticipants' | 'undoCheckIn' | 'overrideRelease';

export type QueuedRequest = {
  [Name in QueuedActionName]: { action: Name; input: ActionInput<Name> };
}[QueuedActionName];

type QueueItemState =
  /** Once `isAttempted`, the server may have applied the request. */
  | { status: 'pending'; isAttempted: boolean }
  /** Kept until the roster shows its effect. */
  | { status: 'accepted'; acceptedAt: number }
  /** Names one participant, and is kept until it is dismissed or retried. */
  | { status: 'refused'; reasonCode: ErrorCode };

/** `id` is the `requestId` of every attempt to send the item. */
export type QueueItem = { id: string; queuedAt: number } & QueuedRequest & QueueItemState;

export type RefusedQueueItem = Extract<QueueItem, { status: 'refused' }>;

export function listParticipantIds(request: QueuedRequest): string[] {
  return request.action === 'overrideRelease'
    ? [request.input.participantId]
    : request.input.participantIds;
}
