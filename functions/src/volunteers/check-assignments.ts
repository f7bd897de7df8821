import { MAX_EVENT_DURATION_DAYS } from '@kinlatch/domain/entities/event';
import { getMembershipId } from '@kinlatch/domain/entities/membership';
import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { listUserIds } from '@kinlatch/domain/rules/collectors';
import {
  type AssignmentIssueKind,
  buildVolunteerSchedules,
  getDutyDates,
  isAssignmentRefused,
  listAssignmentIssues,
  type VolunteerSchedules,
} from '@kinlatch/domain/rules/duty-assignment';
import { DAY_MS } from '@kinlatch/domain/time';
import type { OrgContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';

/** The schedules of the assignees of `duties`, with every duty that can overlap one of them. */
export async function loadAssigneeSchedules(
  { store, orgId }: OrgContext,
  duties: readonly Duty[],
): Promise<VolunteerSchedules> {
  const userIds = listUserIds(duties);
  if (userIds.length === 0) {
    return new Map();
  }
  const firstStart = Math.min(...duties.map(({ eventStartsAt }) => eventStartsAt));
  const lastEnd = Math.max(...duties.map(({ eventEndsAt }) => eventEndsAt));
  const [memberships, availabilities, backgroundChecks, nearbyDuties] = await Promise.all([
    store.getMany(
      'memberships',
      userIds.map(userId => getMembershipId(orgId, userId)),
    ),
    store.getMany('availabilities', userIds),
    store.getMany('backgroundChecks', userIds),
    // An overlap only warns, so these duties need no lock.
    store.queryWithoutLock('duties', {
      where: [
        ['eventEndsAt', '>', firstStart],
        ['eventEndsAt', '<', lastEnd + MAX_EVENT_DURATION_DAYS * DAY_MS],
      ],
    }),
  ]);
  return buildVolunteerSchedules({
    memberships,
    availabilities,
    backgroundChecks,
    duties: nearbyDuties,
  });
}

/** Refuses unless each assignee is active staff without an expired background check. Returns the warnings. */
export async function checkAssignments(
  context: OrgContext,
  duties: readonly Duty[],
): Promise<AssignmentIssueKind[]> {
  const schedules = await loadAssigneeSchedules(context, duties);
  return duties.flatMap(duty => {
    if (duty.userId === null) {
      return [];
    }
    const schedule = schedules.get(duty.userId);
    if (!schedule) {
      throw new RefusalError('not_a_volunteer', `user ${duty.userId} is not active staff`);
    }
    const dates = getDutyDates(duty, context.organisation.timezone);
    const issues = listAssignmentIssues(schedule, duty, dates);
    if (isAssignmentRefused(issues)) {
      throw new RefusalError(
        'background_check_expired',
        `the background check of user ${duty.userId} ends before ${dates.toDate}`,
        { name: schedule.membership.displayName },
      );
    }
    return issues.map(({ kind }) => kind);
  });
}
