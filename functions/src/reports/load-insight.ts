import { getFullName } from '@kinlatch/domain/entities/participant';
import type { Insight, InsightKind, InsightRecord } from '@kinlatch/domain/entities/reports';
import { isPresent, sortByKey, splitIntoChunks } from '@kinlatch/domain/lists';
import { getCheckInOpensAt } from '@kinlatch/domain/rules/event-schedule';
import {
  listAbsentees,
  listFirstVisits,
  listPickupInsights,
} from '@kinlatch/domain/rules/report-insights';
import type { OrgContext } from '../actions/context';
import type { DocumentStore } from '../store/document-store';
import { MAX_IN_FILTER_VALUES } from '../store/query-by-event-ids';
import type { ReportPeriods } from './report-periods';

/** Each query removes at least one participant, and reads a bounded number of their attendances. */
async function listIdsWithoutCheckIn(
  store: DocumentStore,
  participantIds: string[],
  before: number,
): Promise<string[]> {
  let remainingIds = participantIds;
  while (remainingIds.length > 0) {
    const attendances = await store.query('attendances', {
      where: [
        ['participantId', 'in', remainingIds],
        ['deletedAt', '==', null],
        ['checkedInAt', '<', before],
      ],
      limit: MAX_IN_FILTER_VALUES,
    });
    remainingIds = remainingIds.filter(
      id => !attendances.some(({ participantId }) => participantId === id),
    );
    if (attendances.length < MAX_IN_FILTER_VALUES) {
      break;
    }
  }
  return remainingIds;
}

async function loadFirstVisits(
  { store, organisation }: OrgContext,
  { current, unfiltered, rangeStart }: ReportPeriods,
): Promise<InsightRecord[]> {
  const candidates = listFirstVisits(current, unfiltered);
  const olderEvents = await store.query('events', {
    where: [['startsAt', '<', unfiltered[0]?.event.startsAt ?? rangeStart]],
    limit: 1,
  });
  if (olderEvents.length === 0) {
    return candidates;
  }
  const before = getCheckInOpensAt({ startsAt: rangeStart }, organisation.settings);
  const idChunks = await Promise.all(
    splitIntoChunks(
      candidates.map(({ participantId }) => participantId),
      MAX_IN_FILTER_VALUES,
    ).map(ids => listIdsWithoutCheckIn(store, ids, before)),
  );
  const newIds = new Set(idChunks.flat());
  return candidates.filter(({ participantId }) => newIds.has(participantId));
}

async function loadAbsentees(
  { store }: OrgContext,
  { previous, current, rangeStart }: ReportPeriods,
): Promise<InsightRecord[]> {
  const archived = await store.query('participants', { where: [['archived', '==', true]] });
  const archivedIds = new Set(archived.map(({ id }) => id));
  return listAbsentees([...previous, ...current], rangeStart).filter(
    ({ participantId }) => !archivedIds.has(participantId),
  );
}

async function loadRecords(
  context: OrgContext,
  periods: ReportPeriods,
  kind: InsightKind,
): Promise<InsightRecord[]> {
  switch (kind) {
    case 'absentees':
      return loadAbsentees(context, periods);
    case 'firstVisits':
      return loadFirstVisits(context, periods);
    default:
      return listPickupInsights(periods.current, kind);
  }
}

/** Counts the records of `kind`, and returns the latest `maxItemCount` with the participants' names. */
export async function loadInsight(
  context: OrgContext,
  periods: ReportPeriods,
  kind: InsightKind,
  maxItemCount: number,
): Promise<Insight> {
  const records = await loadRecords(context, periods, kind);
  const items = await Promise.all(
    sortByKey(records, ({ session }) => -(session?.startsAt ?? 0))
      .slice(0, maxItemCount)
      .map(async (record, index) => {
        const participant = await context.store.get('participants', record.participantId);
        return (
          participant && {
            ...record,
            id: `${participant.id}_${index}`,
            participantName: getFullName(participant),
            photoId: participant.photoId,
          }
        );
      }),
  );
  return { totalCount: records.length, items: items.filter(isPresent) };
}
