import type { ParsedInput } from '@kinlatch/domain/actions';
import type { Insight } from '@kinlatch/domain/entities/reports';
import type { ActionContext } from '../actions/context';
import { loadInsight } from './load-insight';
import { loadReportPeriods } from './report-periods';

/** Keeps the response to a few megabytes. The CSV export holds every visit. */
const MAX_ITEM_COUNT = 10_000;

export async function getReportInsight(
  context: ActionContext,
  { kind, ...filter }: ParsedInput<'getReportInsight'>,
): Promise<Insight> {
  return loadInsight(context, await loadReportPeriods(context, filter), kind, MAX_ITEM_COUNT);
}
