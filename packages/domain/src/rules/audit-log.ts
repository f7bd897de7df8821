import type { QuerySpec } from '../collections';
import type { AuditEntityType } from '../entities/audit-entry';
import { addDays, getStartOfDay } from '../time';
import type { DateRange } from './report-range';

/** Null leaves a filter off. */
export interface AuditFilter {
  actorUserId: string | null;
  action: string | null;
  entityType: AuditEntityType | null;
}

/** Latest entries first. */
export function buildAuditQuery(
  filter: AuditFilter,
  range: DateRange | null,
  timezone: string,
): QuerySpec<'auditEntries'> {
  const where: QuerySpec<'auditEntries'>['where'] = [];
  for (const field of ['actorUserId', 'action', 'entityType'] as const) {
    if (filter[field] !== null) {
      where.push([field, '==', filter[field]]);
    }
  }
  if (range) {
    where.push(
      ['at', '>=', getStartOfDay(range.fromDate, timezone)],
      ['at', '<', getStartOfDay(addDays(range.toDate, 1), timezone)],
    );
  }
  return { where, orderBy: [['at', 'desc']] };
}
