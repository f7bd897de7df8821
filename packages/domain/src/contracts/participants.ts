import { z } from 'zod';
import type { Collections } from '../collections';
import { ADMIN_ROLES, ALL_ROLES, STAFF_ROLES } from '../entities/membership';
import type { Participant } from '../entities/participant';
import type { ContactsView } from '../rules/participant-contacts';
import { ROSTER_COLLECTIONS, type RosterCollection } from '../entities/roster';
import { idSchema } from '../schemas/fields';
import {
  careDetailsSchema,
  emergencyContactSchema,
  guardianSchema,
  participantSchema,
} from '../schemas/participants';
import { MINUTE_MS } from '../time';
import { type ContractTable, declareOutput } from './contract';

export type ParticipantReasonCode = 'stale_medical_revision' | 'duplicate_guardian';

/** The `latest` parameter of a `stale_medical_revision` refusal. */
export type MedicalSummary = Pick<
  Participant,
  'allergies' | 'hasMedicalFlag' | 'hasMedicalNotes' | 'medicalRevision'
>;

const participantReferenceSchema = z.object({ participantId: idSchema });
const contactReferenceSchema = participantReferenceSchema.extend({ id: idSchema });

export const participantContracts = {
  saveParticipant: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: participantSchema,
    output: declareOutput(),
  },
  updateCareDetails: {
    kind: 'mutation',
    roles: ALL_ROLES,
    input: careDetailsSchema.extend({ participantId: idSchema }),
    output: declareOutput(),
  },
  archiveParticipant: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: participantReferenceSchema,
    output: declareOutput(),
  },
  restoreParticipant: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: participantReferenceSchema,
    output: declareOutput(),
  },
  // A mutation, because each read commits an audit entry.
  getMedicalNotes: {
    kind: 'mutation',
    roles: ALL_ROLES,
    input: participantReferenceSchema,
    output: declareOutput<{ medicalNotes: string }>(),
    hasSecretOutput: true,
  },
  getParticipantContacts: {
    kind: 'query',
    roles: ALL_ROLES,
    input: participantReferenceSchema,
    output: declareOutput<ContactsView>(),
  },
  saveGuardian: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: guardianSchema.extend({ participantId: idSchema }),
    output: declareOutput<{ userId: string | null }>(),
  },
  removeGuardian: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: contactReferenceSchema,
    output: declareOutput(),
  },
  saveEmergencyContact: {
    kind: 'mutation',
    roles: ALL_ROLES,
    input: emergencyContactSchema.extend({ participantId: idSchema }),
    output: declareOutput(),
  },
  removeEmergencyContact: {
    kind: 'mutation',
    roles: ALL_ROLES,
    input: contactReferenceSchema,
    output: declareOutput(),
  },
  /** Bulk reads are actions: without a JIT, the Firestore SDK spends about 5 ms on each document. */
  getRosterCollection: {
    kind: 'query',
    roles: STAFF_ROLES,
    input: z.object({ name: z.enum(ROSTER_COLLECTIONS) }),
    output: declareOutput<Collections[RosterCollection][]>(),
    timeoutMs: MINUTE_MS,
  },
} satisfies ContractTable;
