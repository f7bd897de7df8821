import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { Cohort, EventSummary } from '@kinlatch/domain/entities/reports';
import { splitIntoChunks } from '@kinlatch/domain/lists';
import { getEventStatus } from '@kinlatch/domain/rules/event-schedule';
import type { DateRange } from '@kinlatch/domain/rules/report-range';
import { buildCohorts, type SessionSummary } from '@kinlatch/domain/rules/report-totals';
import { addDays, getStartOfDay } from '@kinlatch/domain/time';
import type { OrgContext } from '../actions/context';
import { type DocumentStore, runStoreTransaction } from '../store/document-store';

/** Bounds how many events' attendances are in memory at once. */
export const EVENT_CONCURRENCY = 5;

/** Firestore's limit is 1 MiB a document, which fits about 25,000 participants. */
const MAX_SUMMARY_BYTES = 1_000_000;

/** The uncancelled events that start in `range` and whose check-in has opened, in order of `startsAt`. */
export async function listHeldEvents(
  { store, organisation: { timezone, settings }, now }: OrgContext,
  { fromDate, toDate }: DateRange,
): Promise<OrgEvent[]> {
  const events = await store.query('events', {
    where: [
      ['startsAt', '>=', getStartOfDay(fromDate, timezone)],
      ['startsAt', '<', getStartOfDay(addDays(toDate, 1), timezone)],
    ],
    orderBy: [['startsAt', 'asc']],
  });
  return events.filter(event => ['open', 'closed'].includes(getEventStatus(event, settings, now)));
}

async function computeCohorts(
  store: DocumentStore,
  event: OrgEvent,
  now: number,
): Promise<Cohort[]> {
  const attendances = await store.query('attendances', { where: [['eventId', '==', event.id]] });
  return buildCohorts(event, attendances, now);
}

function parseCohorts(summary: EventSummary | undefined, event: OrgEvent): Cohort[] | undefined {
  return summary?.eventEndsAt === event.endsAt
    ? (JSON.parse(summary.cohortsJson) as Cohort[])
    : undefined;
}

/**
 * The transaction serialises the rebuild with a late sync: either the query sees the
 * synced attendance, or the sync commits afterwards and deletes the new summary.
 */
function rebuildSummary(
  { dependencies, orgId, now }: OrgContext,
  event: OrgEvent,
): Promise<Cohort[]> {
  return runStoreTransaction(dependencies.firestore, orgId, async store => {
    const cachedCohorts = parseCohorts(await store.get('eventSummaries', event.id), event);
    if (cachedCohorts) {
      return cachedCohorts;
    }
    const cohorts = await computeCohorts(store, event, now);
    const cohortsJson = JSON.stringify(cohorts);
    if (Buffer.byteLength(cohortsJson) <= MAX_SUMMARY_BYTES) {
      store.set('eventSummaries', { id: event.id, orgId, eventEndsAt: event.endsAt, cohortsJson });
    }
    return cohorts;
  });
}

async function loadCohorts(context: OrgContext, event: OrgEvent): Promise<Cohort[]> {
  const { store, organisation, now } = context;
  // The stored status shows that the `no_show` records are written.
  const isCacheable =
    event.status === 'closed' && getEventStatus(event, organisation.settings, now) === 'closed';
  if (!isCacheable) {
    return computeCohorts(store, event, now);
  }
  const summary = await store.get('eventSummaries', event.id);
  return parseCohorts(summary, event) ?? rebuildSummary(context, event);
}

/** Summarises `events` in the same order: closed ones from the cache, others from their attendances. */
export async function loadSessionSummaries(
  context: OrgContext,
  events: readonly OrgEvent[],
): Promise<SessionSummary[]> {
  // One round trip for all summaries. loadCohorts then reads them from the store's cache.
  await Promise.all(events.map(({ id }) => context.store.get('eventSummaries', id)));
  const summaries: SessionSummary[] = [];
  for (const chunk of splitIntoChunks(events, EVENT_CONCURRENCY)) {
    const pending = chunk.map(async event => ({
      event,
      cohorts: await loadCohorts(context, event),
    }));
    summaries.push(...(await Promise.all(pending)));
  }
  return summaries;
}
