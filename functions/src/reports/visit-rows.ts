import type { ReportFilter } from '@kinlatch/domain/contracts/reports';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getFullName, type Group } from '@kinlatch/domain/entities/participant';
import { sortByKey } from '@kinlatch/domain/lists';
import { listVisits, matchesGroupFilter } from '@kinlatch/domain/rules/report-totals';
import { getCalendarDate, toZonedMoment } from '@kinlatch/domain/time';
import type { OrgContext } from '../actions/context';
import type { Translate } from '../i18n/localiser';

export const VISIT_COLUMNS = [
  'date',
  'event',
  'child',
  'groups',
  'checkedInAt',
  'checkedOutAt',
  'checkedInBy',
  'checkInMethod',
  'releasedTo',
  'releasedBy',
  'releaseMethod',
  'overrideReason',
  'visitNumber',
  'checkInCount',
] as const;

type VisitRow = Record<(typeof VISIT_COLUMNS)[number], string | number | null>;

interface VisitRowOptions {
  filter: ReportFilter;
  groups: readonly Group[];
  t: Translate;
}

/** One row for each visit of `event`. `checkInCount` is 1 only on a participant's first, so the column sums to the report's total. */
export async function loadVisitRows(
  { store, organisation: { timezone } }: OrgContext,
  event: OrgEvent,
  { filter, groups, t }: VisitRowOptions,
): Promise<VisitRow[]> {
  const date = getCalendarDate(event.startsAt, timezone);
  const formatInstant = (instant: number | null): string | null =>
    instant === null ? null : toZonedMoment(instant, timezone).format('YYYY-MM-DD HH:mm');
  // Unlike `query`, this keeps no attendance in the store's cache.
  const attendances = await store.queryWithoutLock('attendances', {
    where: [['eventId', '==', event.id]],
  });

  const pendingRows = attendances
    .filter(attendance => attendance.status !== 'no_show' && matchesGroupFilter(attendance, filter))
    .map(async attendance => {
      const participant = await store.get('participants', attendance.participantId);
      return listVisits(attendance).map((visit, index) => ({
        date,
        event: event.name,
        child: participant ? getFullName(participant) : '',
        groups: groups
          .filter(({ id }) => attendance.groupIds.includes(id))
          .map(({ name }) => name)
          .join(', '),
        checkedInAt: formatInstant(visit.checkedInAt),
        checkedOutAt: formatInstant(visit.checkedOutAt),
        checkedInBy: visit.checkedInByName,
        checkInMethod: visit.checkInMethod && t(`reports.checkInMethods.${visit.checkInMethod}`),
        releasedTo: visit.releasedToName,
        releasedBy: visit.releasedByName,
        releaseMethod: visit.releaseMethod && t(`reports.releaseMethods.${visit.releaseMethod}`),
        overrideReason: visit.overrideReason,
        visitNumber: index + 1,
        checkInCount: index === 0 ? 1 : 0,
      }));
    });
  return sortByKey((await Promise.all(pendingRows)).flat(), ({ child }) => child);
}
