import type { Medication, RecordType } from '../../records';
import { getInstantMs, getLocalDate } from '../../time';
import { IMPORT_FAILURES, SKIP_REASONS } from '../importMessages';
import type {
  FileContents,
  ImportAnswers,
  ImportContext,
  ImportQuestion,
  ReadResult,
} from '../importTypes';
import { detectDateOrder, parseDateCell } from '../parseCells';
import {
  hasExtraCells,
  listIgnoredColumns,
  readTable,
  type Table,
  type TableLayout,
  type TableRow,
} from '../readTable';
import { validateRecord } from '../typedRecord';
import {
  findWaterUnit,
  findWeightUnit,
  matchShotsyColumns,
  type ShotsyColumn,
  type ShotsyColumns,
  type ShotsyField,
} from './columns';
import { joinNotes, type ShotsyDay } from './day';
import {
  isUnrecorded,
  readFoodTotal,
  readSymptoms,
  readWater,
  readWeight,
} from './readDailyValues';
import { readShots } from './readShots';

/** One row a date makes this more than fifty years. */
const MAX_ROW_COUNT = 20_000;
const PLACEHOLDER_PATTERN = /^(#?n\/?a|null|nan|[-–—]+)$/i;

type Conventions = ImportAnswers & Required<Pick<ImportAnswers, 'dateOrder'>>;

function getCell({ cells }: TableRow, column: ShotsyColumn | undefined): string {
  const cell = (column && cells[column.index]?.trim()) ?? '';
  return PLACEHOLDER_PATTERN.test(cell) ? '' : cell;
}

/** Returns the date order and the units, or the first question that the file and `answers` leave open. */
function resolveConventions(
  { rows }: Table,
  { fields }: ShotsyColumns,
  answers: ImportAnswers,
): Conventions | ImportQuestion {
  const listCells = (field: ShotsyField): string[] =>
    rows.map((row) => getCell(row, fields.get(field))).filter((cell) => !isUnrecorded(cell));
  const dateOrder = answers.dateOrder ?? detectDateOrder(listCells('date'));
  if (typeof dateOrder !== 'string') return dateOrder;

  const weightUnit = findWeightUnit(fields.get('weight')?.header ?? '') ?? answers.weightUnit;
  const [weightSample] = listCells('weight');
  if (!weightUnit && weightSample) return { key: 'weightUnit', sample: weightSample };

  const waterUnit = findWaterUnit(fields.get('water')?.header ?? '') ?? answers.waterUnit;
  const [waterSample] = listCells('water');
  if (!waterUnit && waterSample) return { key: 'waterUnit', sample: waterSample };
  return { dateOrder, weightUnit, waterUnit };
}

/** Returns the row as a day, or null after reporting why it has no usable date. */
function createDay(
  row: TableRow,
  { fields }: ShotsyColumns,
  { dateOrder }: Conventions,
  { nowMs, timeZone }: ImportContext,
  reportSkipped: (reason: string) => void,
): ShotsyDay | null {
  const dateCell = getCell(row, fields.get('date'));
  const date = parseDateCell(dateCell, dateOrder);
  if (!date) {
    reportSkipped(dateCell ? SKIP_REASONS.describeDate(dateCell) : SKIP_REASONS.missingDate);
    return null;
  }
  if (date > getLocalDate(nowMs, timeZone)) {
    reportSkipped(SKIP_REASONS.futureDate);
    return null;
  }
  return {
    date,
    timeZone,
    defaultAtMs: Math.min(nowMs, getInstantMs(date, '12:00', timeZone)),
    getColumn: (field) => fields.get(field),
    getCell: (column) => getCell(row, column),
    reportSkipped,
  };
}

function readDay(
  day: ShotsyDay,
  columns: ShotsyColumns,
  conventions: Conventions,
): { medications: Medication[]; logs: [RecordType, object | null][] } {
  const shots = readShots(day);
  const doses = shots.map(({ dose }) => dose);
  const symptoms = readSymptoms(day, columns.symptoms);
  const dayNote = day.getCell(day.getColumn('dayNotes'));
  const annotatedLog = doses[0] ?? symptoms[0];
  if (annotatedLog) annotatedLog.note = joinNotes([annotatedLog.note, dayNote]);
  else if (dayNote) day.reportSkipped(SKIP_REASONS.detachedNote);
  return {
    medications: shots.map(({ medication }) => medication),
    logs: [
      ...doses.map((dose): [RecordType, object] => ['doseLog', dose]),
      ...symptoms.map((symptom): [RecordType, object] => ['symptomLog', symptom]),
      ['measurement', readWeight(day, conventions.weightUnit)],
      ['waterLog', readWater(day, conventions.waterUnit)],
      ['mealLog', readFoodTotal(day)],
    ],
  };
}

export function readShotsyCsv(
  text: string,
  layout: TableLayout,
  context: ImportContext,
): ReadResult {
  const result = readTable(text, layout, MAX_ROW_COUNT);
  if (result.status !== 'read') return result;
  const { table } = result;
  const columns = matchShotsyColumns(table.headers);
  if (columns.repeatedHeader !== null) {
    const message = IMPORT_FAILURES.describeRepeatedColumn(columns.repeatedHeader);
    return { status: 'failed', message };
  }
  const conventions = resolveConventions(table, columns, context.answers);
  if ('key' in conventions) return { status: 'question', question: conventions };

  const usedColumns = [...columns.fields.values(), ...columns.symptoms];
  const contents: FileContents = {
    source: 'shotsy',
    records: [],
    skippedEntries: [],
    ignoredColumns: listIgnoredColumns(table, new Set(usedColumns.map(({ index }) => index))),
  };
  const addRecord = (type: RecordType, data: object, location: string): void => {
    const validation = validateRecord(type, data);
    if (validation.isValid) contents.records.push(validation.record);
    else {
      const reason = SKIP_REASONS.describeInvalidRecord(validation.issues);
      contents.skippedEntries.push({ location, reason });
    }
  };

  const earliestMedications = new Map<string, Medication>();
  for (const row of table.rows) {
    const location = `Row ${row.rowNumber}`;
    const reportSkipped = (reason: string): void => {
      contents.skippedEntries.push({ location, reason });
    };
    if (hasExtraCells(table, row)) {
      reportSkipped(SKIP_REASONS.extraCells);
      continue;
    }
    const day = createDay(row, columns, conventions, context, reportSkipped);
    if (!day) continue;
    const { medications, logs } = readDay(day, columns, conventions);
    for (const [type, log] of logs) if (log) addRecord(type, log, location);
    for (const medication of medications) {
      const earliestAtMs = earliestMedications.get(medication.id)?.createdAtMs ?? Infinity;
      if (medication.createdAtMs < earliestAtMs) earliestMedications.set(medication.id, medication);
    }
  }
  for (const medication of earliestMedications.values())
    addRecord('medication', medication, medication.name);
  return { status: 'read', contents };
}
