import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import type { Participant } from '@kinlatch/domain/entities/participant';
import type { QueryState } from '../../hooks/query-state';
import { useRoster } from '../../hooks/useRoster';

export interface PickupSubject {
  participant: Participant;
  contacts: ParticipantContacts;
}

/** A participant and their contacts from the roster, so also offline. `data` is null when the roster lacks them. */
export function usePickupSubject(participantId: string): QueryState<PickupSubject | null> {
  const roster = useRoster();
  const participant = roster.data?.participantsById[participantId];
  const contacts = roster.data?.contactsById[participantId];
  const subject = participant && contacts ? { participant, contacts } : null;
  return { ...roster, data: roster.data && subject };
}
