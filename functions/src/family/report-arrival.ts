import type { ParsedInput } from '@kinlatch/domain/actions';
import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { listAwaitedParticipants } from '@kinlatch/domain/rules/arrival';
import { isCheckInOpen } from '@kinlatch/domain/rules/event-schedule';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { recordAudit } from '../audit/record-audit';
import { createArrivalReminder } from './create-arrival-reminder';

/** Called when a guardian's phone finds itself inside the event's radius. The phone sends no position. */
export async function reportArrival(
  context: ActionContext,
  { eventId }: ParsedInput<'reportArrival'>,
): Promise<void> {
  const { store, userId, organisation, now } = context;
  const [event, user, ownChildren] = await Promise.all([
    store.getOrRefuse('events', eventId),
    store.getOrRefuse('users', userId),
    store.queryWithoutLock('participants', {
      where: [['guardianUserIds', 'array-contains', userId]],
    }),
  ]);
  if (!isCheckInOpen(event, organisation.settings, now)) {
    throw new RefusalError('check_in_closed', `check-in for event ${eventId} is closed at ${now}`);
  }
  const attendances = await store.getMany(
    'attendances',
    ownChildren.map(({ id }) => getAttendanceId(eventId, id)),
  );
  const participants = listAwaitedParticipants(ownChildren, attendances, event);
  if (participants.length === 0 || !user.preferences.notifyArrival) {
    return;
  }
  const reminder = { userId, participants };
  const entityId = await createArrivalReminder(context, event, 'geofence', reminder);
  if (entityId !== null) {
    recordAudit(context, { entityType: 'notification', entityId, entityName: event.name });
  }
}
