import { RECORD_TYPES, type RecordType } from '../records';
import { listCsvFields, parseCsvCell, type CsvField } from './csvFields';
import { RECORD_TYPE_HEADER } from './exportRecords';
import { SKIP_REASONS } from './importMessages';
import type { DateOrder, FileContents, ImportAnswers, ReadResult } from './importTypes';
import { detectDateOrder } from './parseCells';
import {
  hasExtraCells,
  isBlankCell,
  listIgnoredColumns,
  normalizeHeader,
  readTable,
  type TableLayout,
} from './readTable';
import { findRecordType, validateRecord, type TypedRecord } from './typedRecord';

export const MAX_EXPORT_RECORD_COUNT = 200_000;

interface Column extends CsvField {
  /** -1 when the file lacks the column. */
  index: number;
}

export function isExportHeader(names: readonly string[]): boolean {
  return names.includes(normalizeHeader(RECORD_TYPE_HEADER)) && names.includes('id');
}

/** Returns the row's record, or the reason to skip the row. */
function readRecord(
  type: RecordType,
  columns: readonly Column[],
  cells: readonly string[],
  dateOrder: DateOrder,
): TypedRecord | string {
  const data: Record<string, unknown> = {};
  for (const column of columns) {
    const cell = cells[column.index] ?? '';
    const isBlank = isBlankCell(cell);
    const value = isBlank ? column.emptyValue : parseCsvCell(column, cell, dateOrder);
    if (value === null && !isBlank) return SKIP_REASONS.describeValue(column.header, cell);
    if (value !== undefined) data[column.name] = value;
  }
  const result = validateRecord(type, data);
  return result.isValid ? result.record : SKIP_REASONS.describeInvalidRecord(result.issues);
}

export function readCsvExport(
  text: string,
  layout: TableLayout,
  answers: ImportAnswers,
): ReadResult {
  const result = readTable(text, layout, MAX_EXPORT_RECORD_COUNT);
  if (result.status !== 'read') return result;
  const { table } = result;
  const names = table.headers.map(normalizeHeader);
  const findIndex = (header: string): number => names.indexOf(normalizeHeader(header));
  const typeIndex = findIndex(RECORD_TYPE_HEADER);
  const columnsByType = new Map(
    RECORD_TYPES.map((type) => [
      type,
      listCsvFields(type).map((field) => ({ ...field, index: findIndex(field.header) })),
    ]),
  );
  const columns = [...columnsByType.values()].flat();

  const dateIndexes = new Set(
    columns.filter(({ kind }) => kind === 'date').map(({ index }) => index),
  );
  const dateCells = table.rows.flatMap(({ cells }) =>
    cells.filter((cell, index) => cell !== '' && dateIndexes.has(index)),
  );
  const dateOrder = answers.dateOrder ?? detectDateOrder(dateCells);
  if (typeof dateOrder !== 'string') return { status: 'question', question: dateOrder };

  const usedIndexes = new Set([typeIndex, ...columns.map(({ index }) => index)]);
  const contents: FileContents = {
    source: 'evenweek',
    records: [],
    skippedEntries: [],
    ignoredColumns: listIgnoredColumns(table, usedIndexes),
  };
  for (const row of table.rows) {
    const typeName = row.cells[typeIndex] ?? '';
    const type = findRecordType(typeName);
    let outcome: TypedRecord | string;
    if (hasExtraCells(table, row)) outcome = SKIP_REASONS.extraCells;
    else if (!type) outcome = SKIP_REASONS.describeUnknownType(typeName);
    else outcome = readRecord(type, columnsByType.get(type) ?? [], row.cells, dateOrder);

    if (typeof outcome === 'string')
      contents.skippedEntries.push({ location: `Row ${row.rowNumber}`, reason: outcome });
    else contents.records.push(outcome);
  }
  return { status: 'read', contents };
}
