import { ADMIN_ROLES } from '@kinlatch/domain/entities/membership';
import { AuditEntryScreen } from '../../screens/audit/AuditEntryScreen';
import { AuditLogScreen } from '../../screens/audit/AuditLogScreen';
import { ReportInsightScreen } from '../../screens/reports/ReportInsightScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import type { RouteTable } from '../route-table';

export const reportsRoutes: RouteTable = {
  Reports: { component: ReportsScreen, access: ADMIN_ROLES },
  ReportInsight: { component: ReportInsightScreen, access: ADMIN_ROLES },
  AuditLog: { component: AuditLogScreen, access: ADMIN_ROLES },
  AuditEntry: { component: AuditEntryScreen, access: ADMIN_ROLES },
};
