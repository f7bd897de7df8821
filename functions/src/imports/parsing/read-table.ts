import { stripVTControlCharacters } from 'node:util';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
} from '@kinlatch/domain/contracts/imports';
import { isPresent, sortByKey } from '@kinlatch/domain/lists';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { RefusalError } from '../../actions/refusal-error';
import { matchHeader } from './match-columns';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 20;
const HEADER_SEARCH_CHARACTERS = 32_000;
/** Spreadsheets export rows that hold only formatting, so blank rows have a limit of their own. */
const MAX_ROWS_WITH_BLANKS = 70_000;

const CSV_OPTIONS = {
  max_record_size: 100_000,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  skip_empty_lines: true,
  trim: true,
} satisfies Options;

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

export interface Table {
  /** Blank in a file without a header row. */
  headers: string[];
  rows: TableRow[];
}

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RefusalError('file_not_utf8', 'fileBase64 is not valid UTF-8');
  }
}

/** Removes invisible characters, and the `'…` and `="…"` with which spreadsheets force text. */
function cleanCell(cell: string): string {
  return stripVTControlCharacters(cell)
    .normalize('NFC')
    .replace(/[\uff01-\uff5e]+/g, fullWidthText => fullWidthText.normalize('NFKC'))
    .replace(/(?!\s)\p{Cc}|[\u200b\u200e\u200f\u202a-\u202e\ufeff]/gu, '')
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d+(])/, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

/** Ranks a row as the header: by its recognised fields, then by its filled cells. */
function getHeaderScore(cells: readonly string[]): number {
  const filledCells = cells.slice(0, MAX_IMPORT_COLUMNS).filter(cell => cell !== '');
  const fieldCount = new Set(filledCells.map(matchHeader).filter(isPresent)).size;
  // One match is no evidence: a title or a data cell can resemble a header.
  return (fieldCount > 1 ? fieldCount * MAX_IMPORT_COLUMNS : 0) + filledCells.length;
}

function detectDelimiter(text: string): string {
  const [delimiter = ','] = sortByKey(DELIMITERS, candidate => {
    const records = parse(text.slice(0, HEADER_SEARCH_CHARACTERS), {
      ...CSV_OPTIONS,
      delimiter: candidate,
      quote: false,
      to: HEADER_SEARCH_ROWS,
    });
    return -Math.max(0, ...records.map(getHeaderScore));
  });
  return delimiter;
}

function assertRowCount(rowCount: number, maxRowCount: number): void {
  if (rowCount > maxRowCount) {
    throw new RefusalError('too_many_rows', `the file has more than ${MAX_IMPORT_ROWS} rows`);
  }
}

/** Returns the rows that are not blank. Quotes are strict, since a stray one would swallow the rows after it. */
function parseRows(text: string): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  try {
    parse(text, {
      ...CSV_OPTIONS,
      delimiter: detectDelimiter(text),
      on_record: (record, position) => {
        rowNumber = position.records + position.empty_lines;
        assertRowCount(position.records, MAX_ROWS_WITH_BLANKS);
        assertRowCount(rows.length, MAX_IMPORT_ROWS + HEADER_SEARCH_ROWS);
        if (record.findLastIndex(cell => cell !== '') >= MAX_IMPORT_COLUMNS) {
          throw new RefusalError('too_many_columns', `row ${rowNumber} has ${record.length} cells`);
        }
        const cells = record.slice(0, MAX_IMPORT_COLUMNS).map(cell => cell && cleanCell(cell));
        if (cells.some(cell => cell !== '')) {
          rows.push({ rowNumber, cells });
        }
        return null;
      },
    });
  } catch (error) {
    if (error instanceof CsvError) {
      // The library's message quotes the cell, which can be a medical note.
      throw new RefusalError('file_malformed', `row ${rowNumber + 1} failed with ${error.code}`, {
        rowNumber: rowNumber + 1,
      });
    }
    throw error;
  }
  return rows;
}

/** An unrecognised row with a date or a phone in it is data. */
function isHeaderRow({ cells }: TableRow): boolean {
  return (
    getHeaderScore(cells) > MAX_IMPORT_COLUMNS ||
    !cells.some(cell => /^[\d\s()+./-]{6,}$/.test(cell))
  );
}

/** Drops title rows and repeats of the header. */
function splitHeader(rows: TableRow[]): Table {
  const [header] = sortByKey(
    rows.slice(0, HEADER_SEARCH_ROWS),
    ({ cells }) => -getHeaderScore(cells),
  );
  if (!header || !isHeaderRow(header)) {
    return { headers: header?.cells.map(() => '') ?? [], rows };
  }
  const headerText = header.cells.join();
  return {
    headers: header.cells,
    rows: rows.filter(row => row.rowNumber > header.rowNumber && row.cells.join() !== headerText),
  };
}

export function readTable(fileBase64: string): Table {
  const byteCount = Buffer.byteLength(fileBase64, 'base64');
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new RefusalError(
      'file_too_large',
      `the file may have ${MAX_IMPORT_BYTES} bytes, received ${byteCount}`,
    );
  }
  const table = splitHeader(parseRows(decodeText(Buffer.from(fileBase64, 'base64'))));
  assertRowCount(table.rows.length, MAX_IMPORT_ROWS);
  if (table.rows.length === 0) {
    throw new RefusalError('file_empty', 'the file has no data rows');
  }
  return table;
}
