import type { ColumnFields, ImportField } from '@kinlatch/domain/entities/roster-import';
import { groupByKey, sortByKey } from '@kinlatch/domain/lists';
import type { Table } from './read-table';

const PLACEHOLDER_PATTERN = /^(#?n\/a|null|\\n|[-–—]+)?$/i;

export interface SourceCell {
  header: string;
  text: string;
}

/** A row of the file, read by field. */
export interface SourceRow {
  rowNumber: number;
  /** An unquoted delimiter has probably shifted the row's cells. */
  hasExtraCells: boolean;
  /** Leaves out blank cells and placeholders such as "N/A". */
  listCells: (field: ImportField) => SourceCell[];
  /** The first cell of `field` on one line, or an empty string. */
  getText: (field: ImportField) => string;
}

export function buildSourceRows({ headers, rows }: Table, fields: ColumnFields): SourceRow[] {
  // A mobile number is preferred to the other phone columns.
  const columns = sortByKey(
    headers.map((header, index) => ({ header, index })),
    ({ header }) => (/mobile|cell|m[oó]vil|celular/i.test(header) ? 0 : 1),
  );
  const columnsByField = groupByKey(columns, ({ index }) => fields[index]);

  return rows.map(({ rowNumber, cells }) => {
    const listCells = (field: ImportField): SourceCell[] =>
      (columnsByField.get(field) ?? [])
        .map(({ header, index }) => ({ header, text: cells[index] ?? '' }))
        .filter(({ text }) => !PLACEHOLDER_PATTERN.test(text));
    return {
      rowNumber,
      hasExtraCells: cells.slice(headers.length).some(cell => cell !== ''),
      listCells,
      getText: field => listCells(field)[0]?.text.replace(/\s+/g, ' ') ?? '',
    };
  });
}

export function isAffirmative(text: string): boolean {
  return /^(1(\.0+)?|true|t|yes|y|x|s[ií]|verdadero)$/i.test(text);
}

export function isNegative(text: string): boolean {
  return /^(0(\.0+)?|false|f|no|n|falso)$/i.test(text);
}

/** A full name is "Last, First", or a first name followed by the last names. */
export function readName(row: SourceRow): { firstName: string; lastName: string } {
  const [firstName, lastName] = [row.getText('firstName'), row.getText('lastName')];
  const fullName = row.getText('fullName');
  if (fullName === '' || (firstName !== '' && lastName !== '')) {
    return { firstName, lastName };
  }
  const [head = '', ...tail] = fullName.split(fullName.includes(',') ? ',' : ' ');
  const [start, rest] = [head.trim(), tail.join(' ').trim()];
  return fullName.includes(',')
    ? { firstName: rest, lastName: start }
    : { firstName: start, lastName: rest };
}
