import type { ParsedInput } from '@kinlatch/domain/actions';
import type { ChildRow, ImportPreview, ImportRow } from '@kinlatch/domain/entities/roster-import';
import { listMissingFields } from '@kinlatch/domain/rules/roster-import';
import { createTranslate } from '../../i18n/localiser';
import { inferDateOrder } from './birth-dates';
import { matchColumns } from './match-columns';
import { truncateCell } from './read-adults';
import type { ReadOptions } from './read-child';
import { readChildren } from './read-children';
import { readTable } from './read-table';
import { buildSourceRows } from './source-row';

export interface ParsedRoster extends Omit<ImportPreview, 'plan'> {
  /** Null while a required column or the date order is missing. */
  rows: (ChildRow | ImportRow)[] | null;
}

/** Turns a file into children and skipped rows. It reads no database. */
export function parseRoster(
  input: ParsedInput<'previewImport'>,
  options: Pick<ReadOptions, 'today' | 'countryCode' | 'groupKeys'>,
): ParsedRoster {
  const table = readTable(input.fileBase64);
  const fields = input.fields?.slice(0, table.headers.length) ?? matchColumns(table.headers);
  const sourceRows = buildSourceRows(table, fields);
  const { ambiguousDate, dateOrder: provenOrder } = inferDateOrder(
    sourceRows.map(row => row.getText('birthDate')),
    options.today,
  );
  const dateOrder = input.dateOrder ?? provenOrder;
  const columns = table.headers.map((header, index) => ({
    header: truncateCell(header),
    sample: truncateCell(table.rows.find(({ cells }) => cells[index])?.cells[index] ?? ''),
    field: fields[index] ?? null,
  }));
  const layout = { columns, rowCount: table.rows.length, ambiguousDate, dateOrder };
  if (listMissingFields(fields).length > 0 || (ambiguousDate !== null && dateOrder === null)) {
    return { ...layout, rows: null };
  }

  const t = createTranslate(input.language ?? 'en');
  const rows = readChildren(sourceRows, fields, {
    ...options,
    // No date reads both ways when the order is null, so either order gives the same result.
    dateOrder: dateOrder ?? 'monthFirst',
    defaultRelations: {
      guardian: t('imports.defaultRelations.guardian'),
      emergencyContact: t('imports.defaultRelations.emergencyContact'),
    },
  });
  return { ...layout, rows };
}
