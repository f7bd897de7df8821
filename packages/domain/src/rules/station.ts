import type { Attendance } from '../entities/attendance';
import type { ParticipantContacts } from '../entities/contacts';
import type { OrgEvent } from '../entities/event';
import type { OrganisationSettings } from '../entities/organisation';
import type { Group, Participant } from '../entities/participant';
import { isCheckInOpen, isExpectedAtEvent } from './event-schedule';

/** A participant with their contacts and their attendance at one event. */
export interface RosterEntry {
  /** The participant's id. */
  id: string;
  participant: Participant;
  contacts: ParticipantContacts | undefined;
  attendance: Attendance | undefined;
}

export type RoomStatus = 'here' | 'expected' | 'pickedUp';

export function getRoomStatus(attendance: Attendance | undefined): RoomStatus {
  if (attendance?.status === 'checked_in') {
    return 'here';
  }
  return attendance?.status === 'checked_out' ? 'pickedUp' : 'expected';
}

/**
 * The event that a station serves unless its user chooses: the only open one, else the next, else the
 * last. It is undefined while several are open. `events` are today's, by start time.
 */
export function getDefaultStationEvent(
  events: readonly OrgEvent[],
  settings: OrganisationSettings,
  now: number,
): OrgEvent | undefined {
  const openEvents = events.filter(event => isCheckInOpen(event, settings, now));
  if (openEvents.length > 1) {
    return undefined;
  }
  return openEvents[0] ?? events.find(({ endsAt }) => endsAt > now) ?? events[events.length - 1];
}

/**
 * The siblings whom one tap checks in: those who have not arrived. A sibling outside the event's
 * groups is left out, unless the whole family is.
 */
export function listArrivingEntries(
  entries: readonly RosterEntry[],
  event: OrgEvent,
): RosterEntry[] {
  const expected = entries.filter(({ participant }) => isExpectedAtEvent(participant, event));
  return (expected.length > 0 ? expected : entries).filter(
    ({ attendance }) => getRoomStatus(attendance) === 'expected',
  );
}

/** The participant's groups that take part in `event`, or all of their groups when none does. */
export function listRoomGroups(
  groups: readonly Group[],
  participantGroupIds: readonly string[],
  event: Pick<OrgEvent, 'groupIds'>,
): Group[] {
  const ownGroups = groups.filter(({ id }) => participantGroupIds.includes(id));
  const eventGroups = ownGroups.filter(({ id }) => event.groupIds.includes(id));
  return eventGroups.length > 0 ? eventGroups : ownGroups;
}

export function countPresentInGroup(
  attendances: readonly Attendance[],
  eventId: string,
  groupId: string,
): number {
  return attendances.filter(
    attendance =>
      attendance.status === 'checked_in' &&
      attendance.eventId === eventId &&
      attendance.groupIds.includes(groupId),
  ).length;
}

export interface GroupOccupancy {
  group: Group;
  count: number;
}

/** The groups that `arrivals` would take over their capacity, each with the count that it would reach. */
export function listOverfullGroups(
  arrivals: readonly Participant[],
  room: { event: OrgEvent; groups: readonly Group[]; attendances: readonly Attendance[] },
): GroupOccupancy[] {
  const { event, groups, attendances } = room;
  const arrivalGroups = arrivals.flatMap(({ groupIds }) => listRoomGroups(groups, groupIds, event));
  return groups
    .filter(group => arrivalGroups.includes(group))
    .map(group => ({
      group,
      count:
        countPresentInGroup(attendances, event.id, group.id) +
        arrivalGroups.filter(arrivalGroup => arrivalGroup === group).length,
    }))
    .filter(({ group, count }) => group.capacity !== null && count > group.capacity);
}
