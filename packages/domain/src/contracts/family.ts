import { z } from 'zod';
import type { FamilyChild, PickupContactList, PickupPass } from '../entities/family';
import { ALL_ROLES, STAFF_ROLES } from '../entities/membership';
import {
  attendanceIdSchema,
  compositeIdSchema,
  dateSchema,
  emailSchema,
  idSchema,
  makeOptional,
  nameSchema,
  phoneSchema,
  photoChangeSchema,
} from '../schemas/fields';
import { type ContractTable, declareOutput } from './contract';

export type FamilyReasonCode =
  'pass_not_needed' | 'guardians_have_joined' | 'desk_pass_closed' | 'contact_email_mismatch';

const MAX_CHILDREN_PER_CONTACT = 20;

const participantIdsSchema = z
  .array(idSchema)
  .max(MAX_CHILDREN_PER_CONTACT, 'common.validation.tooMany');

const pickupContactSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    phone: phoneSchema,
    relation: nameSchema,
    validFrom: dateSchema,
    validTo: makeOptional(dateSchema),
    email: makeOptional(emailSchema),
    photo: photoChangeSchema,
  })
  .refine(({ validFrom, validTo }) => validTo === null || validFrom <= validTo, {
    path: ['validTo'],
    error: 'family.validation.validityOrder',
  });

export const pickupContactFormSchema = pickupContactSchema.safeExtend({
  participantIds: participantIdsSchema.min(1, 'family.validation.childRequired'),
});

export interface FamilyOverview {
  passes: PickupPass[];
  /** The passes of the caller's pickup contacts who have no account. */
  contactPasses: PickupPass[];
  children: FamilyChild[];
}

export const familyContracts = {
  getPickupPasses: {
    kind: 'query',
    roles: ALL_ROLES,
    input: z.object({}),
    output: declareOutput<FamilyOverview>(),
  },
  regeneratePickupCodes: {
    kind: 'mutation',
    roles: ALL_ROLES,
    input: z.object({
      attendanceId: attendanceIdSchema,
      /** Makes an administrator who is also the child's guardian act for the guardians who have not joined. */
      isAtDesk: makeOptional(z.boolean()),
    }),
    output: declareOutput(),
  },
  showDeskPass: {
    kind: 'mutation',
    roles: STAFF_ROLES,
    input: z.object({ attendanceId: attendanceIdSchema }),
    output: declareOutput<{ passes: PickupPass[]; visibleUntil: number }>(),
    hasSecretOutput: true,
  },
  sharePickupPass: {
    kind: 'mutation',
    roles: ALL_ROLES,
    input: z.object({ passId: compositeIdSchema }),
    output: declareOutput<{ pass: PickupPass; qrPngBase64: string }>(),
    hasSecretOutput: true,
  },
  getFamilyPhoto: {
    kind: 'query',
    roles: ALL_ROLES,
    input: z.object({ participantId: idSchema, photoId: idSchema }),
    output: declareOutput<{ jpegBase64: string }>(),
  },
  getPickupContacts: {
    kind: 'query',
    roles: ALL_ROLES,
    input: z.object({}),
    output: declareOutput<PickupContactList>(),
  },
  savePickupContact: {
    kind: 'mutation',
    roles: ALL_ROLES,
    input: pickupContactSchema.safeExtend({
      participantId: idSchema,
      /** Further participants who get the same contact. */
      otherParticipantIds: makeOptional(participantIdsSchema),
      /** Participants who lose the contact in the same transaction. */
      removedParticipantIds: makeOptional(participantIdsSchema),
    }),
    output: declareOutput(),
  },
  removePickupContact: {
    kind: 'mutation',
    roles: ALL_ROLES,
    input: z.object({
      id: idSchema,
      participantId: idSchema,
      otherParticipantIds: makeOptional(participantIdsSchema),
    }),
    output: declareOutput(),
  },
  reportArrival: {
    kind: 'mutation',
    roles: ALL_ROLES,
    input: z.object({ eventId: idSchema }),
    output: declareOutput(),
  },
} satisfies ContractTable;
