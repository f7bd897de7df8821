import type { CheckInReasonCode } from '../contracts/attendance';
import type { Attendance } from '../entities/attendance';
import type { ParticipantContacts } from '../entities/contacts';
import type { OrgEvent } from '../entities/event';
import type { OrganisationSettings } from '../entities/organisation';
import type { Participant } from '../entities/participant';
import { isCheckInOpen } from './event-schedule';

export interface CheckInAttempt {
  event: OrgEvent;
  settings: OrganisationSettings;
  participant: Participant;
  contacts: Pick<ParticipantContacts, 'guardians' | 'emergencyContacts'> | undefined;
  attendance: Attendance | undefined;
  checkedInAt: number;
}

/** A check-in dated before the latest release belongs to a visit that is already recorded. */
function isDuplicate({ attendance, checkedInAt }: CheckInAttempt): boolean {
  return attendance?.status === 'checked_in' || checkedInAt < (attendance?.checkedOutAt ?? 0);
}

/** The rule that both the station and the server apply. Returns null when the check-in is allowed. */
export function getCheckInRefusal(attempt: CheckInAttempt): CheckInReasonCode | null {
  const { event, settings, participant, contacts, checkedInAt } = attempt;
  if (isDuplicate(attempt)) {
    return 'already_checked_in';
  }
  if (participant.archivedAt !== null && participant.archivedAt <= checkedInAt) {
    return 'participant_archived';
  }
  if (!isCheckInOpen(event, settings, checkedInAt)) {
    return 'check_in_closed';
  }
  if (!contacts || contacts.guardians.length === 0) {
    return 'missing_guardian';
  }
  return contacts.emergencyContacts.length === 0 ? 'missing_emergency_contact' : null;
}
