import { z } from 'zod';
import { ADMIN_ROLES, STAFF_ROLES } from '../entities/membership';
import { type Insight, INSIGHT_KINDS, type Report, type ReportTotals } from '../entities/reports';
import { LANGUAGES } from '../entities/user';
import { exceedsReportLimit } from '../rules/report-range';
import { dateSchema, idSchema, makeOptional } from '../schemas/fields';
import { MINUTE_MS } from '../time';
import { type ContractTable, declareOutput } from './contract';

export type ReportReasonCode = 'export_too_large';

export const dateRangeSchema = z
  .object({ fromDate: dateSchema, toDate: dateSchema })
  .refine(({ fromDate, toDate }) => fromDate <= toDate, {
    path: ['toDate'],
    error: 'reports.validation.rangeOrder',
  })
  .refine(range => !exceedsReportLimit(range), {
    path: ['toDate'],
    error: 'reports.validation.rangeTooLong',
  });

const reportFilterSchema = dateRangeSchema.safeExtend({
  eventId: makeOptional(idSchema),
  seriesId: makeOptional(idSchema),
  groupId: makeOptional(idSchema),
});
export type ReportFilter = z.output<typeof reportFilterSchema>;

export const reportContracts = {
  getReport: {
    kind: 'query',
    roles: ADMIN_ROLES,
    input: reportFilterSchema,
    output: declareOutput<Report>(),
    timeoutMs: 2 * MINUTE_MS,
  },
  getReportInsight: {
    kind: 'query',
    roles: ADMIN_ROLES,
    input: reportFilterSchema.safeExtend({ kind: z.enum(INSIGHT_KINDS) }),
    output: declareOutput<Insight>(),
    timeoutMs: 2 * MINUTE_MS,
  },
  getAttendanceTrend: {
    kind: 'query',
    roles: STAFF_ROLES,
    input: z.object({}),
    output: declareOutput<ReportTotals>(),
  },
  // A query, because it can outlast a transaction. The handler commits its own audit entry.
  exportReportCsv: {
    kind: 'query',
    roles: ADMIN_ROLES,
    input: reportFilterSchema.safeExtend({ language: makeOptional(z.enum(LANGUAGES)) }),
    output: declareOutput<{ csvText: string }>(),
    timeoutMs: 5 * MINUTE_MS,
  },
  previewRetention: {
    kind: 'query',
    roles: ADMIN_ROLES,
    input: z.object({ retentionDays: z.int().min(1).max(36_500) }),
    output: declareOutput<{
      participantCount: number;
      auditEntryCount: number;
      notificationCount: number;
    }>(),
  },
} satisfies ContractTable;
