import type { RosterEntity, TenantEntity } from './base';

export interface Participant extends RosterEntity {
  firstName: string;
  lastName: string;
  birthDate: string;
  photoId: string | null;
  groupIds: string[];
  allergies: string[];
  hasMedicalFlag: boolean;
  hasMedicalNotes: boolean;
  /** Incremented by each change of allergies, flag or notes, to detect an edit made from stale data. */
  medicalRevision: number;
  archived: boolean;
  archivedAt: number | null;
  /** Guardians with read access. Derived from the contacts; restricted guardians are excluded. */
  guardianUserIds: string[];
  createdAt: number;
}

export interface Group extends TenantEntity {
  name: string;
  ageMin: number | null;
  ageMax: number | null;
  capacity: number | null;
}

/** AES-256-GCM ciphertext in base64. `id` is the participant's id. */
export interface EncryptedMedicalNotes extends TenantEntity {
  keyVersion: number;
  iv: string;
  authTag: string;
  ciphertext: string;
}

export function getFullName(participant: Pick<Participant, 'firstName' | 'lastName'>): string {
  return `${participant.firstName} ${participant.lastName}`;
}

type RequiredParticipantFields = Pick<
  Participant,
  'id' | 'orgId' | 'firstName' | 'lastName' | 'birthDate' | 'createdAt'
>;

/** Fills in the defaults of a participant. Any allergy sets `hasMedicalFlag`. */
export function buildParticipant(
  fields: RequiredParticipantFields & Partial<Participant>,
): Participant {
  const allergies = fields.allergies ?? [];
  return {
    photoId: null,
    groupIds: [],
    hasMedicalNotes: false,
    medicalRevision: 0,
    archived: false,
    archivedAt: null,
    guardianUserIds: [],
    deletedAt: null,
    ...fields,
    allergies,
    hasMedicalFlag: fields.hasMedicalFlag === true || allergies.length > 0,
  };
}
