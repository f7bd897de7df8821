import type { ParsedInput } from '@kinlatch/domain/actions';
import type { Report } from '@kinlatch/domain/entities/reports';
import {
  computeChangePercent,
  computeTotals,
  listEventOptions,
} from '@kinlatch/domain/rules/report-totals';
import type { ActionContext } from '../actions/context';
import { loadInsight } from './load-insight';
import { loadReportPeriods } from './report-periods';

const PREVIEW_ITEM_COUNT = 3;

export async function getReport(
  context: ActionContext,
  filter: ParsedInput<'getReport'>,
): Promise<Report> {
  const periods = await loadReportPeriods(context, filter);
  const [absentees, firstVisits, latePickups, overrides] = await Promise.all([
    loadInsight(context, periods, 'absentees', PREVIEW_ITEM_COUNT),
    loadInsight(context, periods, 'firstVisits', PREVIEW_ITEM_COUNT),
    loadInsight(context, periods, 'latePickups', PREVIEW_ITEM_COUNT),
    loadInsight(context, periods, 'overrides', PREVIEW_ITEM_COUNT),
  ]);
  const totals = computeTotals(periods.current);
  return {
    ...totals,
    changePercent: computeChangePercent(totals, computeTotals(periods.previous)),
    insights: { absentees, firstVisits, latePickups, overrides },
    eventOptions: listEventOptions(
      periods.unfiltered
        .map(({ event }) => event)
        .filter(({ startsAt }) => startsAt >= periods.rangeStart),
    ),
  };
}
