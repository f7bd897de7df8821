import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import { isStaffRole } from '@kinlatch/domain/entities/membership';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import type { DocumentStore } from '../store/document-store';
import { admitParticipants } from './admit-participants';
import { loadAttendanceRecords } from './attendance-records';

type Input = ParsedInput<'checkInParticipants'>;

export async function checkInParticipants(
  context: ActionContext,
  { eventId, participantIds, deviceCheckedInAt, method }: Input,
): Promise<ActionOutput<'checkInParticipants'>> {
  const { store, now, membership } = context;
  const isStaff = isStaffRole(membership.role);
  if (deviceCheckedInAt !== null && !isStaff) {
    throw new RefusalError('forbidden', `role ${membership.role} may not send deviceCheckedInAt`);
  }
  const results = await admitParticipants(context, {
    event: await store.getOrRefuse('events', eventId),
    participantIds,
    checkedInAt: Math.min(deviceCheckedInAt ?? now, now),
    checkInMethod: method ?? (isStaff ? 'station' : 'manual'),
    isQueued: deviceCheckedInAt !== null,
  });
  return { results };
}

checkInParticipants.prefetch = (store: DocumentStore, input: Input): Promise<unknown> =>
  Promise.all([
    store.get('events', input.eventId),
    loadAttendanceRecords(store, input.eventId, input.participantIds),
  ]);
