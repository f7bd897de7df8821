import { z } from 'zod';
import { CHECK_IN_METHODS, type Attendance } from '../entities/attendance';
import { ADMIN_ROLES, ALL_ROLES, STAFF_ROLES } from '../entities/membership';
import {
  allergiesSchema,
  attendanceIdSchema,
  compositeIdSchema,
  dateSchema,
  emailSchema,
  idSchema,
  instantSchema,
  makeOptional,
  nameSchema,
  phoneSchema,
} from '../schemas/fields';
import { MINUTE_MS } from '../time';
import { type ContractTable, declareOutput } from './contract';

export type CheckInReasonCode =
  | 'already_checked_in'
  | 'check_in_closed'
  | 'missing_guardian'
  | 'missing_emergency_contact'
  | 'participant_archived'
  | 'not_expected'
  | 'forbidden'
  | 'not_found';

export type UndoReasonCode = 'not_checked_in' | 'undo_expired' | 'undo_confirmed';

export type AttendanceReasonCode = CheckInReasonCode | UndoReasonCode | 'needs_administrator';

export const MAX_CHECK_IN_PARTICIPANTS = 50;
export const MAX_FIRST_VISIT_CHILDREN = 10;

export type CheckInResult =
  | { participantId: string; status: 'checked_in' }
  | { participantId: string; status: 'refused'; reasonCode: CheckInReasonCode };

export type UndoResult =
  | { participantId: string; status: 'undone' }
  | { participantId: string; status: 'refused'; reasonCode: UndoReasonCode };

/** The existing record that a first visit resembles. */
export interface RegistrationMatch {
  kind: 'member' | 'participant' | 'guardian' | 'restriction';
  /** The participant whose record matched. Null for a member. */
  participantId: string | null;
}

export const GUARDIAN_REQUEST_TOPICS = ['upset', 'nappy', 'hungry', 'unwell', 'other'] as const;
export type GuardianRequestTopic = (typeof GUARDIAN_REQUEST_TOPICS)[number];

const participantIdsSchema = z.array(idSchema).min(1).max(MAX_CHECK_IN_PARTICIPANTS);

const adultSchema = z.object({ name: nameSchema, phone: phoneSchema, relation: nameSchema });

const visitingChildSchema = z.object({
  firstName: nameSchema,
  lastName: nameSchema,
  birthDate: dateSchema,
  allergies: allergiesSchema,
});

export const attendanceContracts = {
  checkInParticipants: {
    kind: 'mutation',
    roles: ALL_ROLES,
    input: z.object({
      eventId: idSchema,
      participantIds: participantIdsSchema,
      deviceCheckedInAt: makeOptional(instantSchema),
      method: makeOptional(z.enum(CHECK_IN_METHODS)),
    }),
    output: declareOutput<{ results: CheckInResult[] }>(),
  },
  undoCheckIn: {
    kind: 'mutation',
    roles: ALL_ROLES,
    input: z.object({ eventId: idSchema, participantIds: participantIdsSchema }),
    output: declareOutput<{ results: UndoResult[] }>(),
  },
  confirmArrival: {
    kind: 'mutation',
    roles: STAFF_ROLES,
    input: z.object({ attendanceId: attendanceIdSchema }),
    output: declareOutput(),
  },
  requestGuardian: {
    kind: 'mutation',
    roles: STAFF_ROLES,
    input: z.object({ attendanceId: attendanceIdSchema, topic: z.enum(GUARDIAN_REQUEST_TOPICS) }),
    output: declareOutput<{ notifiedCount: number }>(),
  },
  registerFamily: {
    kind: 'mutation',
    roles: STAFF_ROLES,
    input: z.object({
      /** Null registers the family without a check-in. */
      eventId: makeOptional(idSchema),
      guardian: adultSchema.extend({ email: makeOptional(emailSchema) }),
      /** Null names the guardian as the emergency contact. */
      emergencyContact: makeOptional(adultSchema),
      children: z.array(visitingChildSchema).min(1).max(MAX_FIRST_VISIT_CHILDREN),
    }),
    output: declareOutput<{ participantIds: string[]; results: CheckInResult[] }>(),
  },
  retrySyncConflict: {
    kind: 'mutation',
    roles: STAFF_ROLES,
    input: z.object({ alertId: compositeIdSchema }),
    output: declareOutput(),
  },
  dismissSyncConflict: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({ alertId: compositeIdSchema }),
    output: declareOutput(),
  },
  getEventAttendances: {
    kind: 'query',
    roles: STAFF_ROLES,
    input: z.object({ eventId: idSchema }),
    output: declareOutput<Attendance[]>(),
    timeoutMs: MINUTE_MS,
  },
} satisfies ContractTable;
