import type { ReportTotals } from '@kinlatch/domain/entities/reports';
import { groupByKey, sortByKey } from '@kinlatch/domain/lists';
import { EVENT_CLOSE_DELAY_MS } from '@kinlatch/domain/rules/event-schedule';
import { computeTotals } from '@kinlatch/domain/rules/report-totals';
import type { ActionContext } from '../actions/context';
import { loadSessionSummaries } from './session-summaries';

const RECENT_EVENT_COUNT = 24;
const TREND_SESSION_COUNT = 8;

/** The latest closed sessions of the most frequent recent series. Events without a series count as one. */
export async function getAttendanceTrend(context: ActionContext): Promise<ReportTotals> {
  const recentEvents = await context.store.query('events', {
    where: [['endsAt', '<=', context.now - EVENT_CLOSE_DELAY_MS]],
    orderBy: [['endsAt', 'desc']],
    limit: RECENT_EVENT_COUNT,
  });
  const eventsBySeries = groupByKey(
    recentEvents.filter(({ cancelledAt }) => cancelledAt === null),
    ({ seriesId }) => seriesId,
  );
  const [series = []] = sortByKey([...eventsBySeries.values()], ({ length }) => -length);
  const events = sortByKey(series.slice(0, TREND_SESSION_COUNT), ({ startsAt }) => startsAt);
  return computeTotals(await loadSessionSummaries(context, events));
}
