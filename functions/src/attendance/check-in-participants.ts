import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import { isStaffRole } from '@kinlatch/domain/entities/membership';
import type { ActionContext } from '../actions/context';
import { CommittedRefusalError, RefusalError } from '../actions/refusal-error';
import { countFormerStaffAlert, isRecentFormerStaff } from '../members/former-staff';
import type { DocumentStore } from '../store/document-store';
import { admitParticipants } from './admit-participants';
import { loadAttendanceRecords } from './attendance-records';
import { raiseCheckInConflict } from './check-in-conflicts';

type Input = ParsedInput<'checkInParticipants'>;

function getCheckedInAt({ now }: ActionContext, { deviceCheckedInAt }: Input): number {
  return Math.min(deviceCheckedInAt ?? now, now);
}

/** The participants of a queued request are already in the room, so each gets an alert. */
async function refuseQueuedRequest(
  context: ActionContext,
  input: Input,
  reasonCode: 'forbidden' | 'not_found',
): Promise<never> {
  const { store, organisation } = context;
  const { eventId, participantIds } = input;
  const event = (await store.get('events', eventId)) ?? { id: eventId, name: organisation.name };
  const checkedInAt = getCheckedInAt(context, input);
  for (const record of await loadAttendanceRecords(store, eventId, participantIds)) {
    if (reasonCode === 'forbidden') {
      await countFormerStaffAlert(context);
    }
    await raiseCheckInConflict(context, record, { event, reasonCode, checkedInAt });
  }
  throw new CommittedRefusalError(
    reasonCode,
    `the queued check-in of user ${context.userId} to event ${eventId} was refused`,
  );
}

async function reportFormerStaffCheckIn(context: ActionContext, input: Input): Promise<void> {
  if (input.deviceCheckedInAt !== null && isRecentFormerStaff(context)) {
    await refuseQueuedRequest(context, input, 'forbidden');
  }
}

export async function checkInParticipants(
  context: ActionContext,
  input: Input,
): Promise<ActionOutput<'checkInParticipants'>> {
  const { store, membership } = context;
  const { eventId, participantIds, method } = input;
  const isStaff = isStaffRole(membership.role);
  const isQueued = input.deviceCheckedInAt !== null;
  if (isQueued && !isStaff) {
    await reportFormerStaffCheckIn(context, input);
    throw new RefusalError('forbidden', `role ${membership.role} may not send deviceCheckedInAt`);
  }
  if (isQueued && !(await store.get('events', eventId))) {
    await refuseQueuedRequest(context, input, 'not_found');
  }
  const results = await admitParticipants(context, {
    event: await store.getOrRefuse('events', eventId),
    participantIds,
    checkedInAt: getCheckedInAt(context, input),
    checkInMethod: method ?? (isStaff ? 'station' : 'manual'),
    isQueued,
  });
  return { results };
}

checkInParticipants.beforeRefusal = reportFormerStaffCheckIn;

checkInParticipants.prefetch = (store: DocumentStore, input: Input): Promise<unknown> =>
  Promise.all([
    store.get('events', input.eventId),
    loadAttendanceRecords(store, input.eventId, input.participantIds),
  ]);
