export const IMPORT_FIELDS = [
  'firstName',
  'lastName',
  'fullName',
  'birthDate',
  'group',
  'allergies',
  'medicalNotes',
  'guardianName',
  'guardianLastName',
  'guardianPhone',
  'guardianEmail',
  'guardianRelation',
  'secondGuardianName',
  'secondGuardianLastName',
  'secondGuardianPhone',
  'secondGuardianEmail',
  'secondGuardianRelation',
  'emergencyName',
  'emergencyLastName',
  'emergencyPhone',
  'emergencyRelation',
  'householdId',
  'householdRole',
  'isPrimaryContact',
  'phone',
  'email',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The field of each column of a file, by column index. Null ignores the column. */
export type ColumnFields = (ImportField | null)[];

export const DATE_ORDERS = ['monthFirst', 'dayFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ImportedAdult {
  name: string;
  phone: string;
  email: string | null;
  relation: string;
}

/** What an import can add to a participant. */
export interface ChildDetails {
  groupNames: string[];
  allergies: string[];
  hasMedicalFlag: boolean;
  medicalNotes: string;
  guardians: ImportedAdult[];
  emergencyContacts: ImportedAdult[];
}

export interface ImportedChild extends ChildDetails {
  firstName: string;
  lastName: string;
  birthDate: string;
}

export type ImportNoticeCode =
  | 'missing_name'
  | 'name_too_long'
  | 'missing_birth_date'
  | 'invalid_birth_date'
  | 'future_birth_date'
  | 'adult_birth_date'
  | 'extra_cells'
  | 'invalid_group'
  | 'over_limit'
  | 'unknown_role'
  | 'adult_without_child'
  | 'archived'
  | 'unavailable'
  | 'possible_duplicate'
  | 'adult_without_name'
  | 'adult_without_phone'
  | 'invalid_phone'
  | 'invalid_email'
  | 'email_mismatch'
  | 'restricted_adult'
  | 'allergies_in_notes'
  | 'no_guardian';

/** Why a row is skipped, or which part of it is left out. */
export interface ImportNotice {
  code: ImportNoticeCode;
  /** The adult whom the notice concerns. */
  name?: string;
  /** The offending cell. */
  value?: string;
}

export interface ImportRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  name: string;
  notices: ImportNotice[];
}

export interface ChildRow extends ImportRow {
  child: ImportedChild;
}

export interface RowMatch {
  participantId: string;
  /** Set when an earlier row of the same file creates the participant. */
  rowNumber: number | null;
  guardianNames: string[];
  additions: ChildDetails;
}

export interface PlannedRow extends ChildRow {
  /** `partial_match` and `new_adults` need the administrator's decision. */
  status: 'add' | 'update' | 'unchanged' | 'partial_match' | 'new_adults';
  /** The id under which the row creates a participant. It derives from the row, so a repeat finds it. */
  newParticipantId: string;
  match: RowMatch | null;
  /** True when the child would have a guardian but no emergency contact. */
  lacksEmergencyContact: boolean;
  /** Guardians' addresses that belong to no member. */
  invitableEmails: string[];
}

export interface ImportPlan {
  rows: PlannedRow[];
  skippedRows: ImportRow[];
  newGroupNames: string[];
}

export interface ImportColumn {
  header: string;
  /** The first cell of the column that is not blank. */
  sample: string;
  field: ImportField | null;
}

export interface ImportPreview {
  columns: ImportColumn[];
  rowCount: number;
  /** A birth date that reads both ways, with each reading. */
  ambiguousDate: ({ text: string } & Record<DateOrder, string>) | null;
  /** The requested order, else the one that the other birth dates prove, else null. */
  dateOrder: DateOrder | null;
  /** Null while a required column or the date order is missing. */
  plan: ImportPlan | null;
}

export type RowOutcome = 'added' | 'updated' | 'unchanged' | 'skipped';

export interface RowResult {
  rowNumber: number;
  outcome: RowOutcome;
  notices: ImportNotice[];
  invitedCount: number;
  /** True when the daily invitation limit left a guardian uninvited. */
  hasDeferredInvitation: boolean;
}
