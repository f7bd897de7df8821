import {
  type AlertKind,
  type AlertResolution,
  getAlertId,
  type OrgAlert,
} from '@kinlatch/domain/entities/alert';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getFullName, type Participant } from '@kinlatch/domain/entities/participant';
import type { ReasonCode } from '@kinlatch/domain/reason-codes';
import type { OrgContext } from '../actions/context';

/** The alerts that need an open visit. Their `subjectId` is the attendance's id. */
export const VISIT_ALERT_KINDS = ['overdue_pickup', 'locked_code'] as const;

export interface AlertRequest {
  kind: AlertKind;
  subjectId: string;
  event: Pick<OrgEvent, 'id' | 'name'>;
  participant: Participant;
  reasonCode?: ReasonCode;
}

/** Opens the alert of this kind and subject, replacing any earlier one. */
export function raiseAlert(
  context: OrgContext,
  { kind, subjectId, event, participant, reasonCode }: AlertRequest,
): OrgAlert {
  const alert: OrgAlert = {
    id: getAlertId(kind, subjectId),
    orgId: context.orgId,
    kind,
    subjectId,
    eventId: event.id,
    eventName: event.name,
    participantId: participant.id,
    participantName: getFullName(participant),
    reasonCode: reasonCode ?? null,
    createdAt: context.now,
    status: 'open',
    resolution: null,
    resolvedAt: null,
    resolvedBy: null,
  };
  context.store.set('alerts', alert);
  return alert;
}

/** Resolves the alert of this kind and subject, if one is open. */
export async function resolveAlert(
  context: OrgContext,
  kind: AlertKind,
  subjectId: string,
  resolution: AlertResolution,
): Promise<void> {
  const alert = await context.store.get('alerts', getAlertId(kind, subjectId));
  if (alert?.status === 'open') {
    context.store.set('alerts', {
      ...alert,
      status: 'resolved',
      resolution,
      resolvedAt: context.now,
      resolvedBy: context.userId,
    });
  }
}

export async function resolveVisitAlerts(
  context: OrgContext,
  attendanceId: string,
  resolution: AlertResolution,
): Promise<void> {
  await Promise.all(
    VISIT_ALERT_KINDS.map(kind => resolveAlert(context, kind, attendanceId, resolution)),
  );
}
