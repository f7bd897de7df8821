import type { Membership } from '../entities/membership';
import type { Duty, Team } from '../entities/volunteers';
import { groupByKey, sortByKey } from '../lists';
import { isInDutyTeam, sortDuties } from './duties';
import {
  type AssignmentIssue,
  getDutyDates,
  isFreeToServe,
  listAssignmentIssues,
  type VolunteerSchedule,
  type VolunteerSchedules,
} from './duty-assignment';

export interface Staffing {
  schedules: VolunteerSchedules;
  teams: readonly Team[];
  /** Every duty around the ones to fill, open ones included. */
  duties: readonly Duty[];
  timezone: string;
}

export interface DutyCandidate {
  membership: Membership;
  issues: AssignmentIssue[];
  /** True for everyone when the duty has no team. */
  isInTeam: boolean;
  /** The start of the member's latest duty before this one. */
  lastServedAt: number | null;
}

export interface DutySuggestion {
  duty: Duty;
  /** Null when no member of the team is free. */
  candidate: DutyCandidate | null;
}

function getLastServedAt({ duties }: VolunteerSchedule, before: number): number | null {
  const starts = duties.map(({ eventStartsAt }) => eventStartsAt).filter(start => start < before);
  return starts.length === 0 ? null : Math.max(...starts);
}

/** Every active staff member: least recently served first, then fewest duties, then by name. */
export function listDutyCandidates(duty: Duty, staffing: Staffing): DutyCandidate[] {
  const dates = getDutyDates(duty, staffing.timezone);
  // A member who declined one duty of an event is not free for its other duties.
  const declinedUserIds = [duty, ...staffing.duties]
    .filter(({ eventId }) => eventId === duty.eventId)
    .flatMap(sibling => sibling.declinedUserIds);
  const byName = sortByKey([...staffing.schedules.values()], ({ membership }) =>
    membership.displayName.toLowerCase(),
  );
  const candidates = sortByKey(byName, ({ duties }) => duties.length).map(schedule => ({
    membership: schedule.membership,
    issues: listAssignmentIssues(schedule, { ...duty, declinedUserIds }, dates),
    isInTeam:
      duty.teamId === null || isInDutyTeam(duty, staffing.teams, schedule.membership.userId),
    lastServedAt: getLastServedAt(schedule, duty.eventStartsAt),
  }));
  return sortByKey(candidates, ({ lastServedAt }) => lastServedAt ?? 0);
}

function listFreeTeamMembers(duty: Duty, staffing: Staffing): DutyCandidate[] {
  return listDutyCandidates(duty, staffing).filter(
    ({ isInTeam, issues }) => isInTeam && isFreeToServe(issues),
  );
}

/**
 * Proposes a free team member for each of `openDuties`. Each proposal counts as served for the
 * later ones, so that a month of duties rotates through the team.
 */
export function suggestAssignments(
  openDuties: readonly Duty[],
  staffing: Staffing,
): DutySuggestion[] {
  const schedules = new Map(staffing.schedules);
  const plan = { ...staffing, schedules };
  const sortedDuties = sortDuties(openDuties);
  const candidatesByDutyId = new Map<string, DutyCandidate>();

  for (const eventDuties of groupByKey(sortedDuties, ({ eventId }) => eventId).values()) {
    // The duty with the fewest candidates chooses first, so that another does not take its only one.
    for (const duty of sortByKey(eventDuties, open => listFreeTeamMembers(open, plan).length)) {
      const [candidate] = listFreeTeamMembers(duty, plan);
      const schedule = candidate && schedules.get(candidate.membership.userId);
      if (candidate && schedule) {
        candidatesByDutyId.set(duty.id, candidate);
        schedules.set(candidate.membership.userId, {
          ...schedule,
          duties: [...schedule.duties, duty],
        });
      }
    }
  }
  return sortedDuties.map(duty => ({ duty, candidate: candidatesByDutyId.get(duty.id) ?? null }));
}
