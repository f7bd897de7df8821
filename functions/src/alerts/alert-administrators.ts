import type { OrgAlert } from '@kinlatch/domain/entities/alert';
import { listActiveRestrictions, listUserIds } from '@kinlatch/domain/rules/collectors';
import type { OrgContext } from '../actions/context';
import type { ParticipantRecord } from '../contacts/participant-access';
import { listAdministratorIds } from '../members/list-administrator-ids';
import {
  createNotifications,
  type NotificationRequest,
} from '../notifications/create-notifications';
import { type AlertRequest, raiseAlert } from './alerts';

type AdministratorAlert = Omit<AlertRequest, 'participant'> & Pick<NotificationRequest, 'getText'>;

/** Raises an alert and notifies every administrator who is not restricted from the participant. */
export async function alertAdministrators(
  context: OrgContext,
  { participant, contacts }: ParticipantRecord,
  { getText, ...fields }: AdministratorAlert,
): Promise<OrgAlert> {
  const alert = raiseAlert(context, { ...fields, participant });
  const restrictedIds = listUserIds(listActiveRestrictions(contacts, context.today));
  const administratorIds = await listAdministratorIds(context);
  createNotifications(context, {
    userIds: administratorIds.filter(userId => !restrictedIds.includes(userId)),
    kind: 'alert',
    refType: 'alert',
    refId: alert.id,
    participantIds: [participant.id],
    isUrgent: true,
    getText,
  });
  return alert;
}
