import type { CheckInReasonCode, UndoReasonCode } from '../contracts/attendance';
import { type Attendance, getLatestVisit, type Visit } from '../entities/attendance';
import type { ParticipantContacts } from '../entities/contacts';
import type { OrgEvent } from '../entities/event';
import type { OrganisationSettings } from '../entities/organisation';
import type { Participant } from '../entities/participant';
import { MINUTE_MS } from '../time';
import { isCheckInOpen } from './event-schedule';

export const UNDO_WINDOW_MS = 5 * MINUTE_MS;

export interface CheckInAttempt {
  event: OrgEvent;
  settings: OrganisationSettings;
  participant: Participant;
  contacts: Pick<ParticipantContacts, 'guardians' | 'emergencyContacts'> | undefined;
  attendance: Attendance | undefined;
  checkedInAt: number;
}

/** A check-in dated before the latest release belongs to a visit that is already recorded. */
export function isDuplicateCheckIn(
  attendance: Attendance | undefined,
  checkedInAt: number,
): boolean {
  return attendance?.status === 'checked_in' || checkedInAt < (attendance?.checkedOutAt ?? 0);
}

/** The rule that both the station and the server apply. Returns null when the check-in is allowed. */
export function getCheckInRefusal(attempt: CheckInAttempt): CheckInReasonCode | null {
  const { event, settings, participant, contacts, attendance, checkedInAt } = attempt;
  if (isDuplicateCheckIn(attendance, checkedInAt)) {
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

/** The visits that precede a new check-in on `attendance`. */
export function listFinishedVisits(attendance: Attendance | undefined): Visit[] {
  return attendance?.status === 'checked_out'
    ? [...attendance.earlierVisits, getLatestVisit(attendance)]
    : [];
}

/** When the participant was last seen arriving. A release dated before this does not end the visit. */
export function getLatestCheckInAt({ lastCheckedInAt, checkedInAt }: Visit): number {
  return lastCheckedInAt ?? checkedInAt ?? 0;
}

export function isConfirmedByAnother({ confirmedBy, checkedInBy }: Visit): boolean {
  return confirmedBy !== null && confirmedBy !== checkedInBy;
}

/** The window counts from `syncedAt`, so that an undo which is queued behind its check-in still applies. */
export function getUndoRefusal(
  attendance: Attendance,
  userId: string,
  now: number,
): UndoReasonCode | null {
  const { status, checkedInBy, syncedAt, checkedInAt } = attendance;
  if (status !== 'checked_in') {
    return 'not_checked_in';
  }
  if (checkedInBy !== userId || isConfirmedByAnother(attendance)) {
    return 'undo_confirmed';
  }
  return now - (syncedAt ?? checkedInAt ?? 0) > UNDO_WINDOW_MS ? 'undo_expired' : null;
}

/** Returns `attendance` as it was before its latest check-in, or undefined when that was the first. */
export function removeLatestVisit(attendance: Attendance): Attendance | undefined {
  const [previousVisit] = attendance.earlierVisits.slice(-1);
  return (
    previousVisit && {
      ...attendance,
      ...previousVisit,
      status: 'checked_out',
      earlierVisits: attendance.earlierVisits.slice(0, -1),
    }
  );
}

/** True for a manual self check-in until a staff member confirms the arrival. */
export function isArrivalUnconfirmed(attendance: Attendance | undefined): boolean {
  return (
    attendance?.status === 'checked_in' &&
    attendance.checkInMethod === 'manual' &&
    attendance.confirmedBy === null
  );
}
