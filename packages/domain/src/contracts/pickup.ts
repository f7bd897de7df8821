import { z } from 'zod';
import { ADMIN_ROLES, STAFF_ROLES } from '../entities/membership';
import {
  attendanceIdSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  makeOptional,
  nameSchema,
  phoneSchema,
  photoChangeSchema,
} from '../schemas/fields';
import { type ContractTable, declareOutput } from './contract';
import {
  credentialSchema,
  type PickupVerification,
  type VerificationReasonCode,
} from './pickup-verification';

/** The `reasonCode` of a `sync_conflict` alert that a queued override raised. */
const OVERRIDE_CONFLICT_CODES = [
  'override_without_role',
  'override_after_release',
  'override_before_visit',
  'override_to_restricted',
] as const;
export type OverrideConflictCode = (typeof OVERRIDE_CONFLICT_CODES)[number];

export function isOverrideConflict(reasonCode: string | null): reasonCode is OverrideConflictCode {
  return OVERRIDE_CONFLICT_CODES.some(conflictCode => conflictCode === reasonCode);
}

export type PickupReasonCode =
  | VerificationReasonCode
  | OverrideConflictCode
  | 'collector_restricted'
  | 'participant_absent'
  | 'override_pending'
  | 'override_request_closed'
  | 'restriction_phone_shared'
  | 'restriction_on_self';

const MIN_OVERRIDE_REASON_LENGTH = 10;
export const MAX_OVERRIDE_REASON_LENGTH = 500;
const MAX_RELEASE_PARTICIPANTS = 50;
const MAX_RESTRICTION_SIBLINGS = 20;

export const overrideSchema = z.object({
  eventId: idSchema,
  participantId: idSchema,
  collectorName: nameSchema,
  reason: createTextSchema(MAX_OVERRIDE_REASON_LENGTH).min(
    MIN_OVERRIDE_REASON_LENGTH,
    'pickup.validation.reasonTooShort',
  ),
});
export type OverrideDetails = z.output<typeof overrideSchema>;

export const pickupContracts = {
  verifyPickup: {
    // A mutation, because a wrong PIN is counted.
    kind: 'mutation',
    roles: STAFF_ROLES,
    input: z.object({ credential: credentialSchema }),
    output: declareOutput<PickupVerification>(),
    // A stored success could be replayed after the collector lost their authorisation.
    hasSecretOutput: true,
  },
  releaseParticipants: {
    kind: 'mutation',
    roles: STAFF_ROLES,
    input: z.object({
      credential: credentialSchema,
      attendanceIds: z.array(attendanceIdSchema).min(1).max(MAX_RELEASE_PARTICIPANTS),
    }),
    output: declareOutput(),
  },
  overrideRelease: {
    kind: 'mutation',
    // Only an administrator succeeds. A queued override of one who was demoted must still raise an alert.
    roles: STAFF_ROLES,
    input: overrideSchema.extend({ deviceReleasedAt: makeOptional(instantSchema) }),
    output: declareOutput(),
  },
  requestOverride: {
    kind: 'mutation',
    roles: STAFF_ROLES,
    input: overrideSchema.extend({ id: idSchema }),
    output: declareOutput(),
  },
  approveOverride: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({ id: idSchema }),
    output: declareOutput(),
  },
  declineOverride: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({ id: idSchema }),
    output: declareOutput(),
  },
  cancelOverride: {
    kind: 'mutation',
    roles: STAFF_ROLES,
    input: z.object({ id: idSchema }),
    output: declareOutput(),
  },
  saveRestriction: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({
      id: idSchema,
      participantId: idSchema,
      /** Further participants who get a copy of the restriction. */
      siblingIds: makeOptional(z.array(idSchema).max(MAX_RESTRICTION_SIBLINGS)),
      name: nameSchema,
      phone: makeOptional(phoneSchema),
      userId: makeOptional(idSchema),
      validTo: makeOptional(dateSchema),
      photo: photoChangeSchema,
    }),
    output: declareOutput(),
  },
  removeRestriction: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({ id: idSchema, participantId: idSchema }),
    output: declareOutput(),
  },
} satisfies ContractTable;
