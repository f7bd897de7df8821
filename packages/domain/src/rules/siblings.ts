import type { ParticipantContacts } from '../entities/contacts';
import type { Participant } from '../entities/participant';

/** Participants who are linked through shared guardians. `id` is one of their ids. */
export interface SiblingGroup {
  id: string;
  participants: Participant[];
}

/** A phone alone is no identity, because two families can give the same number. */
function listGuardianKeys(contacts: ParticipantContacts | undefined): string[] {
  return (contacts?.guardians ?? []).map(
    ({ userId, name, phone }) => userId ?? `${phone} ${name.toLowerCase()}`,
  );
}

/** Maps each participant's id to their sibling group, by union-find. A group keeps the order of `participants`. */
export function groupSiblings(
  participants: readonly Participant[],
  contactsById: Record<string, ParticipantContacts>,
): Map<string, SiblingGroup> {
  const parentIds = new Map<string, string>();
  const participantIdByGuardian = new Map<string, string>();
  function findRootId(id: string): string {
    const parentId = parentIds.get(id) ?? id;
    return parentId === id ? id : findRootId(parentId);
  }

  for (const { id } of participants) {
    for (const guardianKey of listGuardianKeys(contactsById[id])) {
      const siblingId = participantIdByGuardian.get(guardianKey) ?? id;
      participantIdByGuardian.set(guardianKey, siblingId);
      parentIds.set(findRootId(id), findRootId(siblingId));
    }
  }

  const groups = new Map<string, SiblingGroup>();
  for (const participant of participants) {
    const id = findRootId(participant.id);
    const group = groups.get(id) ?? { id, participants: [] };
    group.participants.push(participant);
    groups.set(id, group).set(participant.id, group);
  }
  return groups;
}

/** The group of each included match, once each and in the order of `matches`, with only its included participants. */
export function listSiblingGroups(
  matches: readonly Participant[],
  groupsByParticipantId: Map<string, SiblingGroup>,
  isIncluded: (participant: Participant) => boolean,
): SiblingGroup[] {
  const listed = new Map<string, SiblingGroup>();
  matches.forEach(match => {
    const group = groupsByParticipantId.get(match.id);
    if (group && !listed.has(group.id) && isIncluded(match)) {
      listed.set(group.id, { id: group.id, participants: group.participants.filter(isIncluded) });
    }
  });
  return [...listed.values()];
}
