import type { Membership } from '../entities/membership';
import type { Duty, DutyEventFields, Team } from '../entities/volunteers';
import { isPresent, sortByKey } from '../lists';
import { groupDutiesByEvent, sortDuties } from './duties';
import {
  type AssignmentIssue,
  type DateRange,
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

/** What the duties of one event have in common. */
interface EventFacts {
  dates: DateRange;
  /** A member who declined one duty of an event is not free for its other duties. */
  declinedUserIds: string[];
}

function getEventFacts(event: DutyEventFields, { duties, timezone }: Staffing): EventFacts {
  return {
    dates: getDutyDates(event, timezone),
    declinedUserIds: duties
      .filter(({ eventId }) => eventId === event.eventId)
      .flatMap(duty => duty.declinedUserIds),
  };
}

/** Least recently served first, then fewest duties, then by name. */
function rankCandidates(
  duty: Duty,
  { dates, declinedUserIds }: EventFacts,
  schedules: readonly VolunteerSchedule[],
): DutyCandidate[] {
  const byName = sortByKey(schedules, ({ membership }) => membership.displayName.toLowerCase());
  const dutyWithDeclines = { ...duty, declinedUserIds };
  const candidates = sortByKey(byName, ({ duties }) => duties.length).map(schedule => ({
    membership: schedule.membership,
    issues: listAssignmentIssues(schedule, dutyWithDeclines, dates),
    lastServedAt: getLastServedAt(schedule, duty.eventStartsAt),
  }));
  return sortByKey(candidates, ({ lastServedAt }) => lastServedAt ?? 0);
}

/** Every active staff member, in or outside the duty's team, least recently served first. */
export function listDutyCandidates(duty: Duty, staffing: Staffing): DutyCandidate[] {
  return rankCandidates(duty, getEventFacts(duty, staffing), [...staffing.schedules.values()]);
}

/** A duty without a team draws on all staff. */
function listFreeTeamMembers(
  duty: Duty,
  facts: EventFacts,
  { teams, schedules }: Staffing,
): DutyCandidate[] {
  const userIds = teams.find(({ id }) => id === duty.teamId)?.memberUserIds ?? [
    ...schedules.keys(),
  ];
  const teamSchedules = userIds.map(userId => schedules.get(userId)).filter(isPresent);
  return rankCandidates(duty, facts, teamSchedules).filter(({ issues }) => isFreeToServe(issues));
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
  const candidatesByDutyId = new Map<string, DutyCandidate>();

  for (const event of groupDutiesByEvent(openDuties)) {
    const facts = getEventFacts(event, staffing);
    const countCandidates = (duty: Duty): number => listFreeTeamMembers(duty, facts, plan).length;
    // The duty with the fewest candidates chooses first, so that another does not take its only one.
    for (const duty of sortByKey(event.duties, countCandidates)) {
      const [candidate] = listFreeTeamMembers(duty, facts, plan);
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
  return sortDuties(openDuties).map(duty => ({
    duty,
    candidate: candidatesByDutyId.get(duty.id) ?? null,
  }));
}
