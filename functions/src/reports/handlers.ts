import type { reportContracts } from '@kinlatch/domain/contracts/reports';
import type { HandlerTable } from '../actions/context';
import { exportReportCsv } from './export-report-csv';
import { getAttendanceTrend } from './get-attendance-trend';
import { getReport } from './get-report';
import { getReportInsight } from './get-report-insight';
import { previewRetention } from './preview-retention';

export const reportHandlers: HandlerTable<typeof reportContracts> = {
  exportReportCsv,
  getAttendanceTrend,
  getReport,
  getReportInsight,
  previewRetention,
};
