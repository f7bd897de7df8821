import type { AlertKind } from '@kinlatch/domain/entities/alert';
import type { ReasonCode } from '@kinlatch/domain/reason-codes';
import { listActiveRestrictions, listUserIds } from '@kinlatch/domain/rules/collectors';
import type { OrgContext } from '../actions/context';
import { raiseAlert } from '../alerts/alerts';
import { listAdministratorIds } from '../members/list-administrator-ids';
import {
  createNotifications,
  type NotificationRequest,
} from '../notifications/create-notifications';
import type { AttendanceRecord } from './pickup-refusal';

interface AdministratorAlert extends Pick<NotificationRequest, 'getText'> {
  kind: AlertKind;
  subjectId: string;
  reasonCode?: ReasonCode;
}

/** Raises an alert and notifies every administrator who is not restricted from the participant. */
export async function alertAdministrators(
  context: OrgContext,
  { participant, contacts, attendance }: AttendanceRecord,
  { getText, ...fields }: AdministratorAlert,
): Promise<void> {
  const event = { id: attendance.eventId, name: attendance.eventName };
  const alert = raiseAlert(context, { ...fields, event, participant });
  const restrictedIds = listUserIds(listActiveRestrictions(contacts, context.today));
  const administratorIds = await listAdministratorIds(context);
  createNotifications(context, {
    userIds: administratorIds.filter(userId => !restrictedIds.includes(userId)),
    kind: 'alert',
    refType: 'alert',
    refId: alert.id,
    isUrgent: true,
    getText,
  });
}
