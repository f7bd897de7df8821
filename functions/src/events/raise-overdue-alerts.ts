import { getAlertId, type OrgAlert } from '@kinlatch/domain/entities/alert';
import type { Attendance } from '@kinlatch/domain/entities/attendance';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { isPresent, splitIntoChunks } from '@kinlatch/domain/lists';
import { isPastClose } from '@kinlatch/domain/rules/event-schedule';
import type { OrgContext } from '../actions/context';
import { raiseAlert } from '../alerts/alerts';
import { recordAudit } from '../audit/record-audit';
import type { Dependencies } from '../dependencies';
import { runJobTransaction } from '../jobs/run-job-transaction';
import { listAdministratorIds } from '../members/list-administrator-ids';
import { createNotifications } from '../notifications/create-notifications';
import { listCheckedInAttendances } from './event-roster';
import { PAGE_SIZE } from '../store/read-pages';

/** Rereads the attendance under lock, so that a release in the meantime leaves no alert behind. */
async function raiseMissingAlert(
  context: OrgContext,
  event: OrgEvent,
  { id, participantId }: Attendance,
): Promise<OrgAlert | null> {
  const [attendance, participant, alert] = await Promise.all([
    context.store.get('attendances', id),
    context.store.get('participants', participantId),
    context.store.get('alerts', getAlertId('overdue_pickup', id)),
  ]);
  return participant && attendance?.status === 'checked_in' && alert?.status !== 'open'
    ? raiseAlert(context, { kind: 'overdue_pickup', subjectId: id, event, participant })
    : null;
}

async function notifyAdministrators(
  context: OrgContext,
  alert: OrgAlert,
  overdueCount: number,
): Promise<void> {
  createNotifications(context, {
    userIds: await listAdministratorIds(context),
    kind: 'alert',
    refType: 'alert',
    refId: alert.id,
    participantIds: [alert.participantId],
    isUrgent: true,
    getText: ({ t }) => ({
      title: t('events.overdue.title', { count: overdueCount }),
      body: t('events.overdue.body', {
        count: overdueCount,
        name: alert.participantName,
        eventName: alert.eventName,
      }),
    }),
  });
}

/** Opens an alert for each participant who is still checked in past the event's close. Administrators are told once for each run. */
export async function raiseOverdueAlerts(
  dependencies: Dependencies,
  { id, orgId }: Pick<OrgEvent, 'id' | 'orgId'>,
  now: number,
): Promise<void> {
  const attendances = await listCheckedInAttendances(dependencies, { id, orgId });
  const step = { action: 'raiseOverdueAlerts', orgId, now };
  let raisedCount = 0;
  for (const page of splitIntoChunks(attendances, PAGE_SIZE)) {
    raisedCount += await runJobTransaction(dependencies, step, async context => {
      const event = await context.store.getOrRefuse('events', id);
      const overdue = isPastClose(event.endsAt, now) ? page : [];
      const alerts = (
        await Promise.all(overdue.map(attendance => raiseMissingAlert(context, event, attendance)))
      ).filter(isPresent);
      const [firstAlert] = alerts;
      if (!firstAlert) {
        return 0;
      }
      if (raisedCount === 0) {
        await notifyAdministrators(context, firstAlert, attendances.length);
      }
      recordAudit(context, {
        entityType: 'alert',
        entityId: firstAlert.id,
        entityName: event.name,
        after: { overdueCount: alerts.length },
      });
      return alerts.length;
    });
  }
}
