import type { ReportFilter } from '@kinlatch/domain/contracts/reports';
import type { AuditEntry } from '@kinlatch/domain/entities/audit-entry';
import type { InsightKind } from '@kinlatch/domain/entities/reports';

export type ReportsRoutes = {
  Reports: undefined;
  ReportInsight: { kind: InsightKind; filter: ReportFilter };
  AuditLog: undefined;
  AuditEntry: { entry: AuditEntry };
};
