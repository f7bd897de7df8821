import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { isMissingContacts } from '@kinlatch/domain/rules/participant-contacts';

export type RosterStatus = 'active' | 'needsContacts' | 'archived';

export interface RosterFilter {
  status: RosterStatus;
  groupId: string | null;
}

export const DEFAULT_FILTER: RosterFilter = { status: 'active', groupId: null };

export function filterParticipants(
  participants: readonly Participant[],
  contactsById: Record<string, ParticipantContacts>,
  { status, groupId }: RosterFilter,
): Participant[] {
  return participants.filter(
    ({ id, archived, groupIds }) =>
      archived === (status === 'archived') &&
      (groupId === null || groupIds.includes(groupId)) &&
      (status !== 'needsContacts' || isMissingContacts(contactsById[id])),
  );
}
