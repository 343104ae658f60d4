import Papa from 'papaparse';

import { IMPORT_FAILURES } from './importMessages';
import type { ImportInterruption } from './importTypes';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is searched for in this many rows, since titles can precede it. */
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 64 * 1024;

export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  headers: string[];
  rows: TableRow[];
}

export interface TableLayout {
  delimiter: string;
  headerIndex: number;
}

/** Reduces a header to its lower-case letters and digits, without a unit in brackets. */
export function normalizeHeader(header: string): string {
  return header
    .normalize('NFKD')
    .replace(/[([].*/s, '')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Finds the delimiter and the first row whose normalised cells satisfy `isHeader`. */
export function findTableLayout(
  text: string,
  isHeader: (names: string[]) => boolean,
): TableLayout | null {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const headerIndex = data.findIndex((cells) => isHeader(cells.map(normalizeHeader)));
    if (headerIndex >= 0) return { delimiter, headerIndex };
  }
  return null;
}

export function isBlankCell(cell: string): boolean {
  return cell === '' || cell.trim() === '';
}

/** Reads the rows below the header, leaving out empty rows and repeats of the header. */
export function readTable(
  text: string,
  { delimiter, headerIndex }: TableLayout,
  maximumRowCount: number,
): ImportInterruption | { status: 'read'; table: Table } {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview: maximumRowCount + 1 });
  if (data.length > maximumRowCount)
    return { status: 'failed', message: IMPORT_FAILURES.tooManyRows };
  const [quoteError] = errors;
  if (quoteError) {
    const message = IMPORT_FAILURES.describeBrokenQuote((quoteError.row ?? 0) + 1);
    return { status: 'failed', message };
  }
  const headers = (data[headerIndex] ?? []).map((header) => header.trim());
  const isHeaderRepeat = (cells: string[]): boolean =>
    headers.every((header, index) => cells[index]?.trim() === header);
  const rows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => !cells.every(isBlankCell) && !isHeaderRepeat(cells));
  return { status: 'read', table: { headers, rows } };
}

export function hasExtraCells({ headers }: Table, { cells }: TableRow): boolean {
  return !cells.slice(headers.length).every(isBlankCell);
}

/** Returns the headers of the columns that hold data and are not among `usedIndexes`. */
export function listIgnoredColumns(
  { headers, rows }: Table,
  usedIndexes: ReadonlySet<number>,
): string[] {
  const filledIndexes = new Set<number>();
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      if (!isBlankCell(cell)) filledIndexes.add(index);
    });
  }
  return headers.flatMap((header, index) =>
    filledIndexes.has(index) && !usedIndexes.has(index) ? [header || `Column ${index + 1}`] : [],
  );
}
