import type { CheckInReasonCode } from '@kinlatch/domain/contracts/attendance';
import { type AlertResolution, getAlertId, type OrgAlert } from '@kinlatch/domain/entities/alert';
import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import {
  type CheckInConflict,
  isCheckInConflict,
} from '@kinlatch/domain/entities/check-in-conflict';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getFullName } from '@kinlatch/domain/entities/participant';
import type { OrgContext } from '../actions/context';
import { alertAdministrators } from '../alerts/alert-administrators';
import { resolveAlert } from '../alerts/alerts';
import { recordAudit } from '../audit/record-audit';
import type { ParticipantRecord } from '../contacts/participant-access';

interface ConflictRequest {
  event: Pick<OrgEvent, 'id' | 'name'>;
  reasonCode: CheckInReasonCode;
  checkedInAt: number;
}

/** Ignores an override's conflict, which has the same id. */
export async function getOpenCheckInConflict(
  { store }: OrgContext,
  eventId: string,
  participantId: string,
): Promise<CheckInConflict | undefined> {
  const alertId = getAlertId('sync_conflict', getAttendanceId(eventId, participantId));
  const alert = await store.get('alerts', alertId);
  return alert?.status === 'open' && isCheckInConflict(alert) ? alert : undefined;
}

/** Opens the alert and tells the administrators. A check-in conflict that is already open is left as it is. */
export async function raiseCheckInConflict(
  context: OrgContext,
  record: ParticipantRecord,
  { event, reasonCode, checkedInAt }: ConflictRequest,
): Promise<void> {
  const { userId, actorName } = context;
  const { participant } = record;
  if (await getOpenCheckInConflict(context, event.id, participant.id)) {
    return;
  }
  const parameters = {
    name: getFullName(participant),
    eventName: event.name,
    staffName: actorName,
  };
  const alert = await alertAdministrators(context, record, {
    kind: 'sync_conflict',
    event,
    subjectId: getAttendanceId(event.id, participant.id),
    reasonCode,
    getText: ({ t }) => ({
      title: t('attendance.syncConflict.title', parameters),
      body: t('attendance.syncConflict.body', parameters),
    }),
  });
  const conflict: CheckInConflict = {
    ...alert,
    queuedCheckIn: { checkedInAt, checkedInBy: userId, checkedInByName: actorName },
  };
  context.store.set('alerts', conflict);
  recordAudit(context, {
    entityType: 'alert',
    entityId: conflict.id,
    entityName: conflict.participantName,
    participantIds: [participant.id],
    after: { status: 'open', eventName: event.name, reasonCode, checkedInAt },
  });
}

export async function resolveSyncConflict(
  context: OrgContext,
  alert: OrgAlert,
  resolution: AlertResolution,
): Promise<void> {
  await resolveAlert(context, 'sync_conflict', alert.subjectId, resolution);
  recordAudit(context, {
    entityType: 'alert',
    entityId: alert.id,
    entityName: alert.participantName,
    participantIds: [alert.participantId],
    before: { status: 'open' },
    after: { status: 'resolved', resolution },
  });
}

/** Leaves an override's conflict open, since a check-in does not settle it. */
export async function resolveCheckInConflict(
  context: OrgContext,
  eventId: string,
  participantId: string,
  resolution: AlertResolution,
): Promise<void> {
  const alert = await getOpenCheckInConflict(context, eventId, participantId);
  if (alert) {
    await resolveSyncConflict(context, alert, resolution);
  }
}
