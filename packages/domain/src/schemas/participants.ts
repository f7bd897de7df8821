import { z } from 'zod';
import {
  allergiesSchema,
  dateSchema,
  emailSchema,
  idSchema,
  makeOptional,
  MAX_CONTACTS_PER_KIND,
  nameSchema,
  phoneSchema,
  photoChangeSchema,
} from './fields';

const MAX_MEDICAL_NOTES_LENGTH = 4000;
export const MAX_PARTICIPANT_GROUPS = 30;
export const EARLIEST_BIRTH_DATE = '1900-01-01';

/** `today` is the calendar date in the organisation's time zone. */
export function createBirthDateSchema(today: string): typeof dateSchema {
  return dateSchema
    .refine(date => date >= EARLIEST_BIRTH_DATE, 'common.validation.date')
    .refine(date => date <= today, 'participants.validation.birthDateInFuture');
}

export const medicalNotesSchema = z
  .string()
  .trim()
  .max(MAX_MEDICAL_NOTES_LENGTH, 'participants.validation.notesTooLong');

/** The part of a profile that guardians maintain as well as administrators. */
export const careDetailsSchema = z.object({
  photo: photoChangeSchema,
  allergies: allergiesSchema,
  hasMedicalFlag: z.boolean(),
  /** Null keeps the stored notes, and an empty string erases them. */
  medicalNotes: makeOptional(medicalNotesSchema),
  /** The `medicalRevision` that the edit was made from. Null skips the check. */
  expectedMedicalRevision: makeOptional(z.int().min(0)),
});
export type CareDetails = z.output<typeof careDetailsSchema>;

const contactSchema = z.object({
  id: idSchema,
  name: nameSchema,
  phone: phoneSchema,
  relation: nameSchema,
});

export const guardianSchema = contactSchema.extend({
  isPrimary: z.boolean(),
  /** Links the member who has this address, inviting them if needed. Null keeps the link to a member who has joined. */
  email: makeOptional(emailSchema),
});
export type GuardianInput = z.output<typeof guardianSchema>;

export const emergencyContactSchema = contactSchema.extend({
  /** The position in the calling order, from 1. A larger number than the list's length means last. */
  priority: z.int().min(0).max(1000),
});

export function createContactListSchema<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodArray<Schema> {
  return z.array(schema).max(MAX_CONTACTS_PER_KIND, 'common.validation.tooMany');
}

export const participantSchema = careDetailsSchema.extend({
  id: idSchema,
  firstName: nameSchema,
  lastName: nameSchema,
  birthDate: dateSchema,
  groupIds: z.array(idSchema).max(MAX_PARTICIPANT_GROUPS, 'common.validation.tooMany'),
  /** A new participant starts with a copy of this participant's contacts and restrictions. */
  siblingId: makeOptional(idSchema),
  /** Contacts to leave out, whether copied from the sibling or stored by an attempt whose response was lost. */
  excludedContactIds: makeOptional(z.array(idSchema).max(10 * MAX_CONTACTS_PER_KIND)),
  /** Added to the participant's contacts, or updated where the id exists. */
  guardians: makeOptional(createContactListSchema(guardianSchema)),
  emergencyContacts: makeOptional(createContactListSchema(emergencyContactSchema)),
});
