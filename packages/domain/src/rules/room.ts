import type { EmergencyContact, ParticipantContacts } from '../entities/contacts';
import type { OrgEvent } from '../entities/event';
import type { Group } from '../entities/participant';
import { groupByKey } from '../lists';
import { isRestricted, listUnrestrictedGuardians } from './collectors';
import { isExpectedAtEvent } from './event-schedule';
import { sortByPriority } from './participant-contacts';
import { getRoomStatus, listRoomGroups, type RoomStatus, type RosterEntry } from './station';

export interface RoomEntry extends RosterEntry {
  status: RoomStatus;
  /** The group under which the participant is listed. */
  group: Group | undefined;
}

interface RoomScope {
  event: OrgEvent;
  groups: readonly Group[];
  /** Null covers every group. */
  groupId: string | null;
}

/**
 * Everyone who came to `event` or is expected at it, once each, ordered by group and then as in
 * `entries`. Someone who came is listed under the groups that they had on arrival, even if archived since.
 */
export function listRoomEntries(
  entries: readonly RosterEntry[],
  { event, groups, groupId }: RoomScope,
): RoomEntry[] {
  const scopedGroups = groups.filter(({ id }) => groupId === null || id === groupId);
  const roomEntries = entries
    .map((entry): RoomEntry => {
      const { groupIds } = entry.attendance ?? entry.participant;
      const [group] = listRoomGroups(scopedGroups, groupIds, event);
      return { ...entry, status: getRoomStatus(entry.attendance), group };
    })
    .filter(({ group }) => groupId === null || group !== undefined)
    .filter(
      ({ status, participant }) => status !== 'expected' || isExpectedAtEvent(participant, event),
    );
  const entriesByGroup = groupByKey(roomEntries, ({ group }) => group);
  return [...scopedGroups, undefined].flatMap(group => entriesByGroup.get(group) ?? []);
}

/** Whom to call, in order: the primary guardian, other guardians, then emergency contacts. Restricted people are left out. */
export function listCallOrder(
  contacts: ParticipantContacts | undefined,
  today: string,
): Omit<EmergencyContact, 'priority'>[] {
  if (!contacts) {
    return [];
  }
  const guardians = listUnrestrictedGuardians(contacts, today);
  const emergencyContacts = sortByPriority(contacts.emergencyContacts).filter(
    contact =>
      !isRestricted(contacts, { ...contact, userId: null }, today) &&
      !guardians.some(({ name, phone }) => name === contact.name && phone === contact.phone),
  );
  return [
    ...guardians.filter(({ isPrimary }) => isPrimary),
    ...guardians.filter(({ isPrimary }) => !isPrimary),
    ...emergencyContacts,
  ];
}
