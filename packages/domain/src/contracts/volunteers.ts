import { z } from 'zod';
import { ADMIN_ROLES, STAFF_ROLES } from '../entities/membership';
import type { AssignmentIssueKind } from '../rules/duty-assignment';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  makeOptional,
  nameSchema,
} from '../schemas/fields';
import { MINUTE_MS } from '../time';
import { type ContractTable, declareOutput } from './contract';

export type VolunteerReasonCode =
  | 'duplicate_team_name'
  | 'not_a_volunteer'
  | 'not_in_team'
  | 'background_check_expired'
  | 'duty_taken'
  | 'duty_unassigned'
  | 'duty_not_begun'
  | 'duty_ended'
  | 'duty_cancelled'
  | 'too_many_duties'
  | 'copy_too_large'
  | 'too_many_periods';

export const MAX_DUTIES_PER_EVENT = 200;
export const MAX_ASSIGNMENTS_PER_REQUEST = 200;
export const MAX_COPIED_DUTIES = 2000;
export const MAX_UNAVAILABLE_PERIODS = 50;
const MAX_TEAM_MEMBERS = 500;
const MAX_NOTE_LENGTH = 200;

const noteSchema = makeOptional(createTextSchema(MAX_NOTE_LENGTH));

export const volunteerContracts = {
  saveTeam: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({
      id: idSchema,
      name: nameSchema,
      leadUserId: makeOptional(idSchema),
      memberUserIds: z.array(idSchema).max(MAX_TEAM_MEMBERS, 'common.validation.tooMany'),
    }),
    output: declareOutput(),
  },
  deleteTeam: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({ teamId: idSchema }),
    output: declareOutput(),
    timeoutMs: MINUTE_MS,
  },
  saveDuty: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({
      id: idSchema,
      eventId: idSchema,
      title: nameSchema,
      userId: makeOptional(idSchema),
      teamId: makeOptional(idSchema),
    }),
    output: declareOutput<{ warnings: AssignmentIssueKind[] }>(),
  },
  deleteDuty: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({ dutyId: idSchema }),
    output: declareOutput(),
  },
  /** Fills open duties, all or none. */
  assignDuties: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({
      assignments: z
        .array(z.object({ dutyId: idSchema, userId: idSchema }))
        .min(1)
        .max(MAX_ASSIGNMENTS_PER_REQUEST),
    }),
    output: declareOutput(),
  },
  /** Copies to the next `eventCount` events of the series, or to all of them when it is null. */
  copyDuties: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({
      eventId: idSchema,
      eventCount: makeOptional(z.int().min(1).max(MAX_COPIED_DUTIES)),
      keepsAssignees: makeOptional(z.boolean()),
    }),
    output: declareOutput<{ dutyCount: number }>(),
    timeoutMs: MINUTE_MS,
  },
  updateDutyStatus: {
    kind: 'mutation',
    roles: STAFF_ROLES,
    input: z.object({ dutyId: idSchema, status: z.enum(['assigned', 'confirmed', 'done']) }),
    output: declareOutput(),
  },
  declineDuty: {
    kind: 'mutation',
    roles: STAFF_ROLES,
    input: z.object({ dutyId: idSchema, note: noteSchema }),
    output: declareOutput(),
  },
  takeDuty: {
    kind: 'mutation',
    roles: STAFF_ROLES,
    input: z.object({ dutyId: idSchema }),
    output: declareOutput(),
  },
  /** `userId` is the caller's own, unless the caller is an administrator. */
  saveUnavailablePeriod: {
    kind: 'mutation',
    roles: STAFF_ROLES,
    input: z
      .object({
        id: idSchema,
        userId: idSchema,
        fromDate: dateSchema,
        toDate: dateSchema,
        note: noteSchema,
      })
      .refine(({ fromDate, toDate }) => fromDate <= toDate, {
        path: ['toDate'],
        error: 'volunteers.validation.dateOrder',
      }),
    output: declareOutput(),
  },
  removeUnavailablePeriod: {
    kind: 'mutation',
    roles: STAFF_ROLES,
    input: z.object({ id: idSchema, userId: idSchema }),
    output: declareOutput(),
  },
  /** A null `expiresOn` removes the record. */
  saveBackgroundCheck: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({ userId: idSchema, expiresOn: makeOptional(dateSchema) }),
    output: declareOutput(),
  },
} satisfies ContractTable;
