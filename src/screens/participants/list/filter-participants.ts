import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { isMissingContacts } from '@kinlatch/domain/rules/participant-contacts';

export type RosterStatus = 'active' | 'needsContacts' | 'archived';

export interface RosterFilter {
  status: RosterStatus;
  groupId: string | null;
}

/** As `groupId`, selects the participants who are in no group. */
export const NO_GROUP_ID = 'no-group';

export const DEFAULT_FILTER: RosterFilter = { status: 'active', groupId: null };

export function filterParticipants(
  participants: readonly Participant[],
  contactsById: Record<string, ParticipantContacts>,
  { status, groupId }: RosterFilter,
): Participant[] {
  return participants.filter(
    ({ id, archived, groupIds }) =>
      archived === (status === 'archived') &&
      (groupId === null ||
        (groupId === NO_GROUP_ID ? groupIds.length === 0 : groupIds.includes(groupId))) &&
      (status !== 'needsContacts' || isMissingContacts(contactsById[id])),
  );
}
