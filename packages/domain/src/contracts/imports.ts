import { z } from 'zod';
import { ADMIN_ROLES } from '../entities/membership';
import {
  DATE_ORDERS,
  IMPORT_FIELDS,
  type ImportPreview,
  type RowResult,
} from '../entities/roster-import';
import { LANGUAGES } from '../entities/user';
import {
  allergiesSchema,
  dateSchema,
  emailSchema,
  idSchema,
  makeOptional,
  nameSchema,
  phoneSchema,
} from '../schemas/fields';
import {
  createContactListSchema,
  MAX_PARTICIPANT_GROUPS,
  medicalNotesSchema,
} from '../schemas/participants';
import { MINUTE_MS } from '../time';
import { type ContractTable, declareOutput } from './contract';

export type ImportReasonCode =
  | 'file_too_large'
  | 'file_not_utf8'
  | 'file_malformed'
  | 'file_empty'
  | 'too_many_rows'
  | 'too_many_columns'
  | 'too_many_new_groups';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 10_000;
export const MAX_IMPORT_COLUMNS = 300;
export const MAX_IMPORT_CHUNK_ROWS = 100;

const adultsSchema = createContactListSchema(
  z.object({
    name: nameSchema,
    phone: phoneSchema,
    email: makeOptional(emailSchema),
    relation: nameSchema,
  }),
);

export const childDetailsSchema = z.object({
  groupNames: z.array(nameSchema).max(MAX_PARTICIPANT_GROUPS),
  allergies: allergiesSchema,
  hasMedicalFlag: z.boolean(),
  medicalNotes: medicalNotesSchema,
  guardians: adultsSchema,
  emergencyContacts: adultsSchema,
});

const rowRequestSchema = z.object({
  rowNumber: z.int().min(1),
  participantId: idSchema,
  /** `create` acts as `update` if the participant exists. Only `update_with_adults` adds an adult to one who does. */
  mode: z.enum(['create', 'update', 'update_with_adults']),
  child: childDetailsSchema.extend({
    firstName: nameSchema,
    lastName: nameSchema,
    birthDate: dateSchema,
  }),
});
export type RowRequest = z.output<typeof rowRequestSchema>;

export const importContracts = {
  previewImport: {
    kind: 'query',
    roles: ADMIN_ROLES,
    input: z.object({
      // Looser than MAX_IMPORT_BYTES, so that the handler can answer `file_too_large`.
      fileBase64: z.string().max(4 * MAX_IMPORT_BYTES),
      /** Null matches the columns by their headers. */
      fields: makeOptional(z.array(z.enum(IMPORT_FIELDS).nullable()).max(MAX_IMPORT_COLUMNS)),
      dateOrder: makeOptional(z.enum(DATE_ORDERS)),
      /** The language of the relations that the file leaves blank. */
      language: makeOptional(z.enum(LANGUAGES)),
    }),
    output: declareOutput<ImportPreview>(),
    timeoutMs: 2 * MINUTE_MS,
  },
  importParticipants: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({
      rows: z.array(rowRequestSchema).min(1).max(MAX_IMPORT_CHUNK_ROWS),
      usesGuardianAsEmergencyContact: z.boolean(),
      sendsInvitations: z.boolean(),
    }),
    output: declareOutput<{ results: RowResult[] }>(),
    timeoutMs: MINUTE_MS,
  },
} satisfies ContractTable;
