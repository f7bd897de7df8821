import { isActiveStaff, type Membership } from '../entities/membership';
import type {
  Availability,
  BackgroundCheck,
  Duty,
  DutyEventFields,
  UnavailablePeriod,
} from '../entities/volunteers';
import { groupByKey } from '../lists';
import { getCalendarDate } from '../time';
import { countDaysBetween } from './event-series';

const CHECK_WARNING_DAYS = 30;

export interface StaffingRecords {
  memberships: readonly Membership[];
  availabilities: readonly Availability[];
  backgroundChecks: readonly BackgroundCheck[];
  duties: readonly Duty[];
}

/** What decides whether one active staff member can take a duty. */
export interface VolunteerSchedule {
  membership: Membership;
  unavailablePeriods: readonly UnavailablePeriod[];
  checkExpiresOn: string | null;
  /** The member's uncancelled duties. */
  duties: readonly Duty[];
}

/** Keyed by `userId`. */
export type VolunteerSchedules = ReadonlyMap<string, VolunteerSchedule>;

export type BackgroundCheckStatus = 'valid' | 'expiring' | 'expired';

export type AssignmentIssue =
  | { kind: 'check_expired' | 'check_expiring'; expiresOn: string }
  | { kind: 'unavailable'; period: UnavailablePeriod }
  | { kind: 'overlap'; otherDuty: Duty }
  | { kind: 'declined' };

export type AssignmentIssueKind = AssignmentIssue['kind'];

export type DateRange = Pick<UnavailablePeriod, 'fromDate' | 'toDate'>;

export function buildVolunteerSchedules(records: StaffingRecords): VolunteerSchedules {
  const availabilities = new Map(records.availabilities.map(record => [record.id, record]));
  const checks = new Map(records.backgroundChecks.map(record => [record.id, record]));
  const dutiesByUserId = groupByKey(
    records.duties.filter(({ status }) => status !== 'cancelled'),
    ({ userId }) => userId,
  );
  return new Map(
    records.memberships.filter(isActiveStaff).map(membership => [
      membership.userId,
      {
        membership,
        unavailablePeriods: availabilities.get(membership.userId)?.unavailablePeriods ?? [],
        checkExpiresOn: checks.get(membership.userId)?.expiresOn ?? null,
        duties: dutiesByUserId.get(membership.userId) ?? [],
      },
    ]),
  );
}

export function getBackgroundCheckStatus(expiresOn: string, date: string): BackgroundCheckStatus {
  if (expiresOn < date) {
    return 'expired';
  }
  return countDaysBetween(date, expiresOn) <= CHECK_WARNING_DAYS ? 'expiring' : 'valid';
}

/** The calendar dates that a duty touches. One that ends at midnight does not touch the next day. */
export function getDutyDates(duty: DutyEventFields, timezone: string): DateRange {
  return {
    fromDate: getCalendarDate(duty.eventStartsAt, timezone),
    toDate: getCalendarDate(duty.eventEndsAt - 1, timezone),
  };
}

export function hasDateOverlap(first: DateRange, second: DateRange): boolean {
  return first.fromDate <= second.toDate && second.fromDate <= first.toDate;
}

function hasTimeOverlap(first: Duty, second: Duty): boolean {
  return first.eventStartsAt < second.eventEndsAt && second.eventStartsAt < first.eventEndsAt;
}

/** Lists the issues, most serious first. `dates` is `getDutyDates(duty)`, computed once for all members. */
export function listAssignmentIssues(
  { membership, unavailablePeriods, checkExpiresOn, duties }: VolunteerSchedule,
  duty: Duty,
  dates: DateRange,
): AssignmentIssue[] {
  const issues: AssignmentIssue[] = [];
  const period = unavailablePeriods.find(candidate => hasDateOverlap(candidate, dates));
  const otherDuty = duties.find(other => other.id !== duty.id && hasTimeOverlap(other, duty));
  if (duty.declinedUserIds.includes(membership.userId)) {
    issues.push({ kind: 'declined' });
  }
  if (period) {
    issues.push({ kind: 'unavailable', period });
  }
  if (otherDuty) {
    issues.push({ kind: 'overlap', otherDuty });
  }
  if (checkExpiresOn === null) {
    return issues;
  }
  switch (getBackgroundCheckStatus(checkExpiresOn, dates.toDate)) {
    case 'expired':
      return [{ kind: 'check_expired', expiresOn: checkExpiresOn }, ...issues];
    case 'expiring':
      return [...issues, { kind: 'check_expiring', expiresOn: checkExpiresOn }];
    case 'valid':
      return issues;
  }
}

/** An expired background check refuses an assignment. Every other issue is a warning. */
export function isAssignmentRefused(issues: readonly AssignmentIssue[]): boolean {
  return issues.some(({ kind }) => kind === 'check_expired');
}

/** A background check that is close to its end still covers the duty. */
export function isFreeToServe(issues: readonly AssignmentIssue[]): boolean {
  return issues.every(({ kind }) => kind === 'check_expiring');
}
