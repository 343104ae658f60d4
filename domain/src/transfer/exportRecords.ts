import Papa from 'papaparse';

import { RECORD_TYPES } from '../records';
import { formatCsvCell, listCsvFields } from './csvFields';
import { selectRecordData, type TypedRecord } from './typedRecord';

export const EXPORT_FORMAT = 'evenweek-export';
export const EXPORT_VERSION = 1;
export const RECORD_TYPE_HEADER = 'recordType';

/** The columns that a member reads come first, and the rest follow in schema order. */
// prettier-ignore
const LEADING_HEADERS = [
  RECORD_TYPE_HEADER, 'localDate', 'doseMg', 'site', 'type', 'value', 'title', 'proteinG', 'fibreG',
  'kcal', 'ml', 'symptom', 'severity', 'note',
];
/** Excel reads a file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = '\ufeff';

export function createJsonExport(
  records: readonly TypedRecord[],
  email: string,
  nowMs: number,
): string {
  return JSON.stringify({
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: new Date(nowMs).toISOString(),
    email,
    records: Object.fromEntries(
      RECORD_TYPES.map((type) => [type, selectRecordData(records, type)]),
    ),
  });
}

/** Writes one table with a row for each record and a column for each field of any record type. */
export function createCsvExport(records: readonly TypedRecord[]): string {
  const fieldHeaders = RECORD_TYPES.flatMap(listCsvFields).map(({ header }) => header);
  const headers = [...new Set([...LEADING_HEADERS, ...fieldHeaders])];
  const rows = RECORD_TYPES.flatMap((type) => {
    const fields = listCsvFields(type);
    const columnFields = headers.map((header) => fields.find((field) => field.header === header));
    return selectRecordData(records, type).map((data: Record<string, unknown>) => [
      type,
      ...columnFields
        .slice(1)
        .map((field) => (field ? formatCsvCell(field, data[field.name]) : null)),
    ]);
  });
  return BYTE_ORDER_MARK + Papa.unparse([headers, ...rows]);
}
