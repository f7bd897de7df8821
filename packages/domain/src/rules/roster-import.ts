import { MAX_IMPORT_CHUNK_ROWS, type RowRequest } from '../contracts/imports';
import type {
  ChildDetails,
  ColumnFields,
  ImportedAdult,
  ImportField,
  PlannedRow,
  RowOutcome,
} from '../entities/roster-import';
import { isPresent, splitIntoChunks } from '../lists';

/** Each invitation adds sequential Auth requests to the chunk's transaction. */
const INVITING_CHUNK_ROWS = 20;

/** `confirm` accepts the match together with the row's adults. `create` adds a separate participant. */
export type RowDecision = 'confirm' | 'create' | 'decline';
export type RowDecisions = Record<number, RowDecision | undefined>;

export interface ImportOptions {
  usesGuardianAsEmergencyContact: boolean;
  sendsInvitations: boolean;
}

export function listMissingFields(fields: ColumnFields): ImportField[] {
  const requiredFields: ImportField[] = fields.includes('fullName')
    ? ['birthDate']
    : ['firstName', 'lastName', 'birthDate'];
  return requiredFields.filter(field => !fields.includes(field));
}

/** The cells of list fields are combined, and the first usable phone or email is taken. */
export function acceptsSeveralColumns(field: ImportField): boolean {
  return /^(group|allergies|medicalNotes)$|(phone|email)$/i.test(field);
}

/** Gives column `index` the `field`, taking it from any other column that cannot share it. */
export function assignColumnField(
  fields: ColumnFields,
  index: number,
  field: ImportField | null,
): ColumnFields {
  const isExclusive = field !== null && !acceptsSeveralColumns(field);
  const assigned = fields.map(other => (isExclusive && other === field ? null : other));
  assigned[index] = field;
  return assigned;
}

/** Without a decision, a partial match is skipped (null) and new adults are left out. */
function buildRowRequest(
  { rowNumber, child, status, match, newParticipantId }: PlannedRow,
  decision: RowDecision | undefined,
): RowRequest | null {
  if (match === null || decision === 'create') {
    return { rowNumber, child, participantId: newParticipantId, mode: 'create' };
  }
  const { participantId } = match;
  if (decision === 'confirm') {
    return { rowNumber, child, participantId, mode: 'update_with_adults' };
  }
  return status === 'partial_match' ? null : { rowNumber, child, participantId, mode: 'update' };
}

/** The `rows` of each `importParticipants` call. They must be sent in order. */
export function buildImportChunks(
  rows: readonly PlannedRow[],
  decisions: RowDecisions,
  { sendsInvitations }: ImportOptions,
): RowRequest[][] {
  return splitIntoChunks(
    rows.map(row => buildRowRequest(row, decisions[row.rowNumber])).filter(isPresent),
    sendsInvitations ? INVITING_CHUNK_ROWS : MAX_IMPORT_CHUNK_ROWS,
  );
}

export function listAdults({ guardians, emergencyContacts }: ChildDetails): ImportedAdult[] {
  return [...guardians, ...emergencyContacts];
}

export function hasProfileAdditions(additions: ChildDetails): boolean {
  const { groupNames, allergies, hasMedicalFlag, medicalNotes } = additions;
  return hasMedicalFlag || groupNames.length + allergies.length + medicalNotes.length > 0;
}

/** The addresses that the row invites if invitations are on. Adults who are left out get none. */
export function listInviteeEmails(row: PlannedRow, decision: RowDecision | undefined): string[] {
  const mode = buildRowRequest(row, decision)?.mode;
  const omittedGuardians = mode === 'update' ? row.match?.additions.guardians : [];
  return mode === undefined
    ? []
    : row.invitableEmails.filter(email => !omittedGuardians?.some(adult => adult.email === email));
}

/** The outcome that `importParticipants` gives the row if the roster stays as it was at the preview. */
export function predictOutcome(
  row: PlannedRow,
  decision: RowDecision | undefined,
  options: ImportOptions,
): RowOutcome {
  const mode = buildRowRequest(row, decision)?.mode;
  if (mode === undefined) {
    return 'skipped';
  }
  if (mode === 'create' || row.match === null) {
    return 'added';
  }
  // An earlier row that creates the child has already applied the options.
  const isChangedByOptions =
    row.match.rowNumber === null &&
    ((options.usesGuardianAsEmergencyContact && row.lacksEmergencyContact) ||
      (options.sendsInvitations && listInviteeEmails(row, decision).length > 0));
  return mode === 'update_with_adults' ||
    hasProfileAdditions(row.match.additions) ||
    isChangedByOptions
    ? 'updated'
    : 'unchanged';
}
