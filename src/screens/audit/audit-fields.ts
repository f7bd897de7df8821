import type { AuditEntry } from '@kinlatch/domain/entities/audit-entry';
import { en } from '../../i18n/locales/en';

/** Only fields with a label are ever shown, which keeps ids and internal state off the screen. */
export type AuditField = keyof typeof en.audit.fields;

const AUDIT_FIELDS = Object.keys(en.audit.fields) as AuditField[];

type Snapshot = Partial<Record<AuditField, unknown>>;

export interface FieldChange {
  field: AuditField;
  before: unknown;
  after: unknown;
}

interface StoredSnapshot extends Snapshot {
  settings?: object;
  decline?: { note: string | null } | null;
  lat?: number | null;
  lng?: number | null;
}

/** Lifts nested values to the top level, joins coordinates into `position` and drops a try count of 0. */
export function flattenSnapshot(snapshot: object | null): Snapshot {
  const { settings, decline, lat, lng, failedPhoneTries, ...fields }: StoredSnapshot =
    snapshot ?? {};
  return {
    ...fields,
    ...settings,
    ...(Boolean(failedPhoneTries) && { failedPhoneTries }),
    ...(decline && { note: decline.note }),
    ...(typeof lat === 'number' && { position: `${lat},${lng}` }),
  };
}

/** Absence, null, false and an empty list all compare as equal. */
function getComparisonKey(value: unknown): string {
  const isBlank =
    value === undefined || value === false || (Array.isArray(value) && value.length === 0);
  return JSON.stringify(isBlank ? null : value);
}

/** In the order of the labels. */
export function listFieldChanges(entry: AuditEntry): FieldChange[] {
  const before = flattenSnapshot(entry.before);
  const after = flattenSnapshot(entry.after);
  // In other entities `userId` is the person whom the entry already names.
  const showsUserId = entry.entityType === 'duty' || entry.entityType === 'restriction';
  return AUDIT_FIELDS.filter(field => field !== 'userId' || showsUserId)
    .filter(field => getComparisonKey(before[field]) !== getComparisonKey(after[field]))
    .map(field => ({ field, before: before[field], after: after[field] }));
}
