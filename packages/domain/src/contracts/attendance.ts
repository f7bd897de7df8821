import { z } from 'zod';
import { CHECK_IN_METHODS } from '../entities/attendance';
import { ALL_ROLES } from '../entities/membership';
import { idSchema, instantSchema, makeOptional } from '../schemas/fields';
import { type ContractTable, declareOutput } from './contract';

export type AttendanceReasonCode =
  | 'already_checked_in'
  | 'check_in_closed'
  | 'missing_guardian'
  | 'missing_emergency_contact'
  | 'participant_archived';

export const MAX_CHECK_IN_PARTICIPANTS = 50;

export type CheckInReasonCode = AttendanceReasonCode | 'forbidden' | 'not_found';

export type CheckInResult =
  | { participantId: string; status: 'checked_in' }
  | { participantId: string; status: 'refused'; reasonCode: CheckInReasonCode };

export const attendanceContracts = {
  checkInParticipants: {
    kind: 'mutation',
    roles: ALL_ROLES,
    input: z.object({
      eventId: idSchema,
      participantIds: z.array(idSchema).min(1).max(MAX_CHECK_IN_PARTICIPANTS),
      deviceCheckedInAt: makeOptional(instantSchema),
      method: makeOptional(z.enum(CHECK_IN_METHODS)),
    }),
    output: declareOutput<{ results: CheckInResult[] }>(),
  },
} satisfies ContractTable;
