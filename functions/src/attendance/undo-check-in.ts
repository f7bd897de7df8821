import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import type { UndoResult } from '@kinlatch/domain/contracts/attendance';
import { type Attendance, buildAttendance } from '@kinlatch/domain/entities/attendance';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { removeDuplicates } from '@kinlatch/domain/lists';
import { getUndoRefusal, removeLatestVisit, UNDO_WINDOW_MS } from '@kinlatch/domain/rules/check-in';
import { isExpectedAtEvent } from '@kinlatch/domain/rules/event-schedule';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { resolveVisitAlerts } from '../alerts/alerts';
import { hasParticipantAccess, type ParticipantRecord } from '../contacts/participant-access';
import { removeFromPickupCodes } from '../pickup-codes/code-coverage';
import { type AttendanceRecord, loadAttendanceRecords } from './attendance-records';
import { getOpenCheckInConflict, resolveSyncConflict } from './check-in-conflicts';
import { notifyGuardians } from './notify-guardians';
import { removePresence } from './presence';
import { saveAttendance } from './save-attendance';

async function cancelVisit(
  context: ActionContext,
  event: OrgEvent,
  { participant, contacts }: ParticipantRecord,
  attendance: Attendance,
): Promise<void> {
  const isNoShow = event.status === 'closed' && isExpectedAtEvent(participant, event);
  const after =
    removeLatestVisit(attendance) ??
    buildAttendance(event, participant, { deletedAt: isNoShow ? null : context.now });
  saveAttendance(context, { participant, before: attendance, after });
  await removePresence(context, participant.id, event.id);
  await removeFromPickupCodes(context, event.id, contacts);
  await resolveVisitAlerts(context, attendance.id, 'dismissed');
}

/** An undo that was queued behind a refused check-in also withdraws the alert which that refusal raised. */
async function withdrawOwnConflict(
  context: ActionContext,
  eventId: string,
  participantId: string,
): Promise<void> {
  const alert = await getOpenCheckInConflict(context, eventId, participantId);
  if (
    alert?.queuedCheckIn.checkedInBy === context.userId &&
    context.now - alert.createdAt <= UNDO_WINDOW_MS
  ) {
    await resolveSyncConflict(context, alert, 'dismissed');
  }
}

/** A participant without a visit counts as undone: there is nothing left to remove. */
export async function undoCheckIn(
  context: ActionContext,
  { eventId, participantIds }: ParsedInput<'undoCheckIn'>,
): Promise<ActionOutput<'undoCheckIn'>> {
  const { store, userId, now } = context;
  const [event, records] = await Promise.all([
    store.getOrRefuse('events', eventId),
    loadAttendanceRecords(store, eventId, participantIds),
  ]);
  const accessibleRecords = records.filter(({ contacts }) =>
    hasParticipantAccess(context, contacts, ['staff', 'guardian']),
  );
  if (accessibleRecords.length < removeDuplicates(participantIds).length) {
    throw new RefusalError('forbidden', `user ${userId} lacks access to one of participantIds`);
  }

  const results: UndoResult[] = [];
  const undone: AttendanceRecord[] = [];
  for (const record of records) {
    const { attendance } = record;
    const participantId = record.participant.id;
    const hasVisit = attendance !== undefined && attendance.status !== 'no_show';
    const reasonCode = hasVisit ? getUndoRefusal(attendance, userId, now) : null;
    if (reasonCode !== null) {
      results.push({ participantId, status: 'refused', reasonCode });
      continue;
    }
    if (hasVisit) {
      await cancelVisit(context, event, record, attendance);
      undone.push(record);
    }
    await withdrawOwnConflict(context, eventId, participantId);
    results.push({ participantId, status: 'undone' });
  }

  notifyGuardians(context, undone, {
    kind: 'alert',
    isUrgent: true,
    excludesCaller: true,
    getText: ({ t }, subject) => ({
      title: t('attendance.undone.title', subject),
      body: t('attendance.undone.body', { eventName: event.name, actorName: context.actorName }),
    }),
  });
  return { results };
}
