import { getMembershipId, isActiveStaff } from '@kinlatch/domain/entities/membership';
import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { groupByKey, isPresent, removeDuplicates } from '@kinlatch/domain/lists';
import { hasDutyEnded, sortDuties } from '@kinlatch/domain/rules/duties';
import type { OrgContext } from '../actions/context';
import type { Localiser } from '../i18n/localiser';
import { listAdministratorIds } from '../members/list-administrator-ids';
import { createNotifications } from '../notifications/create-notifications';

export type AssigneeNotice = 'assigned' | 'changed' | 'removed' | 'cancelled';
type CoordinatorNotice = 'declined' | 'reopened' | 'taken';

export function getDutyTextParameters(
  { formatInstant }: Localiser,
  duty: Duty,
): Record<string, string> {
  return {
    title: duty.title,
    eventName: duty.eventName,
    date: formatInstant(duty.eventStartsAt, 'weekdayDate'),
    time: formatInstant(duty.eventStartsAt, 'time'),
  };
}

interface DutyNotice {
  notice: AssigneeNotice | CoordinatorNotice;
  userIds: readonly string[];
  duties: readonly Duty[];
}

/** Sends one notification that names the first upcoming duty and counts them all. The caller gets none. */
function sendDutyNotice(context: OrgContext, { notice, userIds, duties }: DutyNotice): void {
  const upcoming = sortDuties(duties).filter(duty => !hasDutyEnded(duty, context.now));
  const [first] = upcoming;
  if (!first) {
    return;
  }
  const note = notice === 'declined' ? first.decline?.note : null;
  createNotifications(context, {
    userIds: userIds.filter(userId => userId !== context.userId),
    kind: 'duty',
    // A removed duty may no longer exist.
    ...(notice === 'removed'
      ? { refType: 'event', refId: first.eventId }
      : { refType: 'duty', refId: first.id }),
    // Only email reaches a closed app.
    isUrgent: notice !== 'taken',
    getText: localiser => {
      const parameters = {
        ...getDutyTextParameters(localiser, first),
        name: context.actorName,
        count: upcoming.length,
      };
      const body = localiser.t(`volunteers.${notice}.body`, parameters);
      return {
        title: localiser.t(`volunteers.${notice}.title`, parameters),
        body: note ? `${body} “${note}”` : body,
      };
    },
  });
}

export function notifyAssignees(
  context: OrgContext,
  notice: AssigneeNotice,
  duties: readonly Duty[],
): void {
  for (const [userId, ownDuties] of groupByKey(duties, duty => duty.userId)) {
    if (userId !== null) {
      sendDutyNotice(context, { notice, userIds: [userId], duties: ownDuties });
    }
  }
}

async function listActiveLeadIds(
  { store, orgId }: OrgContext,
  duties: readonly Duty[],
): Promise<string[]> {
  const teamIds = removeDuplicates(duties.map(({ teamId }) => teamId).filter(isPresent));
  const leadUserIds = (await store.getMany('teams', teamIds)).map(team => team.leadUserId);
  const leads = await store.getMany(
    'memberships',
    leadUserIds.filter(isPresent).map(userId => getMembershipId(orgId, userId)),
  );
  return leads.filter(isActiveStaff).map(({ userId }) => userId);
}

/** Tells the administrators and the leads of the duties' teams, except the duties' assignee. */
export async function notifyCoordinators(
  context: OrgContext,
  notice: CoordinatorNotice,
  duties: readonly Duty[],
): Promise<void> {
  if (duties.length === 0) {
    return;
  }
  const recipients = await Promise.all([
    listAdministratorIds(context),
    listActiveLeadIds(context, duties),
  ]);
  const userIds = recipients.flat().filter(userId => duties.every(duty => duty.userId !== userId));
  sendDutyNotice(context, { notice, userIds, duties });
}
