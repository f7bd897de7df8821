import type { ReportFilter } from '@kinlatch/domain/contracts/reports';
import { getPreviousRange } from '@kinlatch/domain/rules/report-range';
import { applyReportFilter, type SessionSummary } from '@kinlatch/domain/rules/report-totals';
import { getStartOfDay } from '@kinlatch/domain/time';
import type { OrgContext } from '../actions/context';
import { listHeldEvents, loadSessionSummaries } from './session-summaries';

export interface ReportPeriods {
  rangeStart: number;
  /** The filtered sessions of the range. */
  current: SessionSummary[];
  /** The filtered sessions of the period of equal length before the range. */
  previous: SessionSummary[];
  /** Every session of both periods. */
  unfiltered: SessionSummary[];
}

export async function loadReportPeriods(
  context: OrgContext,
  filter: ReportFilter,
): Promise<ReportPeriods> {
  const rangeStart = getStartOfDay(filter.fromDate, context.organisation.timezone);
  const events = await listHeldEvents(context, {
    fromDate: getPreviousRange(filter).fromDate,
    toDate: filter.toDate,
  });
  const unfiltered = await loadSessionSummaries(context, events);
  const filtered = applyReportFilter(unfiltered, filter);
  return {
    rangeStart,
    current: filtered.filter(({ event }) => event.startsAt >= rangeStart),
    previous: filtered.filter(({ event }) => event.startsAt < rangeStart),
    unfiltered,
  };
}
