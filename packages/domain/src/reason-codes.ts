import type { AttendanceReasonCode } from './contracts/attendance';
import type { EventReasonCode } from './contracts/events';
import type { FamilyReasonCode } from './contracts/family';
import type { GroupReasonCode } from './contracts/groups';
import type { ImportReasonCode } from './contracts/imports';
import type { MemberReasonCode } from './contracts/members';
import type { NotificationReasonCode } from './contracts/notifications';
import type { OrganisationReasonCode } from './contracts/organisations';
import type { ParticipantReasonCode } from './contracts/participants';
import type { PickupReasonCode } from './contracts/pickup';
import type { ReportReasonCode } from './contracts/reports';
import type { VolunteerReasonCode } from './contracts/volunteers';

type CommonReasonCode =
  | 'unauthenticated'
  | 'forbidden'
  | 'invalid_input'
  | 'not_found'
  | 'rate_limited'
  | 'invalid_photo'
  | 'too_many_contacts'
  | 'contact_restricted'
  | 'email_not_sent'
  | 'sign_in_code_invalid'
  | 'sign_in_code_expired';

export type ReasonCode =
  | CommonReasonCode
  | AttendanceReasonCode
  | EventReasonCode
  | FamilyReasonCode
  | GroupReasonCode
  | ImportReasonCode
  | MemberReasonCode
  | NotificationReasonCode
  | OrganisationReasonCode
  | ParticipantReasonCode
  | PickupReasonCode
  | ReportReasonCode
  | VolunteerReasonCode;

/** The `details` of every HttpsError that the functions throw. */
export interface RefusalDetails {
  reasonCode: ReasonCode;
  /** Further values for the message, such as `remainingTries`. */
  [parameter: string]: unknown;
}
