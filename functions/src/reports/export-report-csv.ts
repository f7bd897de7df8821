import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import type { ReportFilter } from '@kinlatch/domain/contracts/reports';
import { splitIntoChunks } from '@kinlatch/domain/lists';
import { matchesEventFilter } from '@kinlatch/domain/rules/report-totals';
import { type Options, stringify } from 'csv-stringify/sync';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { recordAudit } from '../audit/record-audit';
import { createTranslate } from '../i18n/localiser';
import { runStoreTransaction } from '../store/document-store';
import { EVENT_CONCURRENCY, listHeldEvents } from './session-summaries';
import { loadVisitRows, VISIT_COLUMNS } from './visit-rows';

/** A function's response is limited to 32 MB. */
const MAX_EXPORT_BYTES = 30_000_000;

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // By default only the whole record delimiter is quoted, but a lone CR or LF also ends a row in Excel.
  quoted_match: /[\r\n;\t]/,
};

function recordExport(
  context: ActionContext,
  filter: ReportFilter,
  details: object,
): Promise<void> {
  const { fromDate, toDate, groupId } = filter;
  return runStoreTransaction(context.dependencies.firestore, context.orgId, store =>
    recordAudit(
      { ...context, store },
      {
        entityType: 'report',
        entityId: `${fromDate}_${toDate}`,
        entityName: context.organisation.name,
        after: { fromDate, toDate, groupIds: groupId === null ? [] : [groupId], ...details },
      },
    ),
  );
}

export async function exportReportCsv(
  context: ActionContext,
  { language, ...filter }: ParsedInput<'exportReportCsv'>,
): Promise<ActionOutput<'exportReportCsv'>> {
  const [user, groups, heldEvents] = await Promise.all([
    context.store.get('users', context.userId),
    context.store.query('groups', { orderBy: [['name', 'asc']] }),
    listHeldEvents(context, filter),
  ]);
  const t = createTranslate(language ?? user?.preferences.language ?? 'en');
  const events = heldEvents.filter(event => matchesEventFilter(event, filter));

  // Excel needs the byte-order mark to read the file as UTF-8.
  const headers = VISIT_COLUMNS.map(column => t(`reports.columns.${column}`));
  let csvText = stringify([headers], { ...CSV_OPTIONS, bom: true });
  let responseBytes = 0;
  let rowCount = 0;
  for (const chunk of splitIntoChunks(events, EVENT_CONCURRENCY)) {
    const pendingRows = chunk.map(event => loadVisitRows(context, event, { filter, groups, t }));
    const rows = (await Promise.all(pendingRows)).flat();
    const chunkText = stringify(rows, { ...CSV_OPTIONS, columns: VISIT_COLUMNS });
    responseBytes += Buffer.byteLength(JSON.stringify(chunkText));
    if (responseBytes > MAX_EXPORT_BYTES) {
      throw new RefusalError('export_too_large', `csvText exceeds ${MAX_EXPORT_BYTES} bytes`);
    }
    csvText += chunkText;
    rowCount += rows.length;
  }

  const hasEventFilter = filter.eventId !== null || filter.seriesId !== null;
  const eventName = hasEventFilter ? (events[0]?.name ?? null) : null;
  await recordExport(context, filter, { eventName, rowCount });
  return { csvText };
}
