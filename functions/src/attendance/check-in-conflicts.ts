import type { CheckInReasonCode } from '@kinlatch/domain/contracts/attendance';
import { type AlertResolution, getAlertId, type OrgAlert } from '@kinlatch/domain/entities/alert';
import { getAttendanceId, type StationCheckIn } from '@kinlatch/domain/entities/attendance';
import {
  type CheckInConflict,
  isCheckInConflict,
} from '@kinlatch/domain/entities/check-in-conflict';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { Participant } from '@kinlatch/domain/entities/participant';
import type { OrgContext } from '../actions/context';
import { raiseAlert, resolveAlert } from '../alerts/alerts';
import { recordAudit } from '../audit/record-audit';
import { listAdministratorIds } from '../members/list-administrator-ids';
import { createNotifications } from '../notifications/create-notifications';

interface ConflictRequest {
  event: OrgEvent;
  participant: Participant;
  reasonCode: CheckInReasonCode;
  checkIn: StationCheckIn;
}

export async function getOpenSyncConflict(
  { store }: OrgContext,
  eventId: string,
  participantId: string,
): Promise<OrgAlert | undefined> {
  const alertId = getAlertId('sync_conflict', getAttendanceId(eventId, participantId));
  const alert = await store.get('alerts', alertId);
  return alert?.status === 'open' ? alert : undefined;
}

/** Opens the alert and tells the administrators. An alert that is already open is left as it is. */
export async function raiseCheckInConflict(
  context: OrgContext,
  { event, participant, reasonCode, checkIn }: ConflictRequest,
): Promise<void> {
  if (await getOpenSyncConflict(context, event.id, participant.id)) {
    return;
  }
  const subjectId = getAttendanceId(event.id, participant.id);
  const conflict: CheckInConflict = {
    ...raiseAlert(context, { kind: 'sync_conflict', subjectId, event, participant, reasonCode }),
    queuedCheckIn: checkIn,
  };
  context.store.set('alerts', conflict);
  recordAudit(context, {
    entityType: 'alert',
    entityId: conflict.id,
    entityName: conflict.participantName,
    after: { status: 'open', eventName: event.name, reasonCode, checkedInAt: checkIn.checkedInAt },
  });
  const parameters = { name: conflict.participantName, eventName: event.name };
  createNotifications(context, {
    userIds: await listAdministratorIds(context),
    kind: 'alert',
    refType: 'alert',
    refId: conflict.id,
    isUrgent: true,
    getText: ({ t }) => ({
      title: t('attendance.syncConflict.title', parameters),
      body: t('attendance.syncConflict.body', { ...parameters, staffName: context.actorName }),
    }),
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
  const alert = await getOpenSyncConflict(context, eventId, participantId);
  if (alert && isCheckInConflict(alert)) {
    await resolveSyncConflict(context, alert, resolution);
  }
}
