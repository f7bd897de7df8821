import { getNotificationId } from '@kinlatch/domain/entities/notification';
import { getReminderIdPrefix, isDutyPending } from '@kinlatch/domain/rules/duties';
import type { OrgContext } from '../actions/context';
import type { Dependencies } from '../dependencies';
import { processDocuments } from '../jobs/process-documents';
import { runJobTransaction } from '../jobs/run-job-transaction';
import { createNotifications } from '../notifications/create-notifications';
import { getDutyTextParameters } from './duty-notifications';

async function sendDutyReminder(context: OrgContext, dutyId: string): Promise<void> {
  const { store, organisation, now } = context;
  const duty = await store.get('duties', dutyId);
  if (!duty || duty.remindAt === null || duty.remindAt > now) {
    return;
  }
  store.set('duties', { ...duty, remindAt: null });
  if (duty.userId === null || !isDutyPending(duty) || duty.eventStartsAt <= now) {
    return;
  }
  const idPrefix = getReminderIdPrefix(duty, organisation.timezone);
  if (await store.get('notifications', getNotificationId(idPrefix, duty.userId))) {
    return;
  }
  createNotifications(context, {
    userIds: [duty.userId],
    idPrefix,
    kind: 'duty',
    refType: 'duty',
    refId: duty.id,
    // An assignee who has not confirmed may not have opened the app, so their phone has scheduled nothing.
    isUrgent: duty.status === 'assigned',
    getText: localiser => {
      const parameters = getDutyTextParameters(localiser, duty);
      return {
        title: localiser.t('volunteers.reminder.title', parameters),
        body: localiser.t('volunteers.reminder.body', parameters),
      };
    },
  });
}

export function sendDutyReminders(dependencies: Dependencies, now: number): Promise<void> {
  return processDocuments(
    dependencies,
    'duties',
    { where: [['remindAt', '<=', now]], orderBy: [['remindAt', 'asc']] },
    ({ id, orgId }) =>
      runJobTransaction(dependencies, { action: 'sendDutyReminders', orgId, now }, context =>
        sendDutyReminder(context, id),
      ),
  );
}
