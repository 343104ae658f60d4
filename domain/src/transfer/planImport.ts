import { findCurrentMedication } from '../dose';
import { roundTo } from '../quantities';
import { createSave, getRecordKey, type RecordType, type RecordWrite } from '../records';
import { formatLocalDate } from '../time';
import { SKIP_REASONS } from './importMessages';
import type { FileContents, ImportContext, ImportPlan, ImportSource } from './importTypes';
import { getMedicineKey, linkMedications } from './linkMedications';
import { selectRecordData, validateRecord, type TypedRecord } from './typedRecord';

/** Every account has records of these types under the same ids, so the file's can only replace them. */
const REPLACEABLE_TYPES: readonly RecordType[] = [
  'profile',
  'targetOverrides',
  'preferences',
  'reminderSettings',
  'planDay',
  'groceryItem',
];

function getKey({ type, data }: TypedRecord): string {
  return getRecordKey({ type, id: data.id });
}

function createWrite({ type, data }: TypedRecord): RecordWrite {
  return createSave(type, data);
}

function describeLocation({ data }: TypedRecord): string {
  return 'localDate' in data ? formatLocalDate(data.localDate, 'd MMM yyyy') : 'One entry';
}

/** Returns a string that is equal for two records of one event, whatever their ids; null if only the id can tell. */
function getEventKey(
  { type, data }: TypedRecord,
  source: ImportSource,
  medicineKeys: ReadonlyMap<string, string>,
): string | null {
  if (type === 'doseLog') return `${type} ${data.localDate} ${medicineKeys.get(data.medicationId)}`;
  if (type === 'titrationStep') return `${type} ${data.medicationId} ${data.startDate}`;
  if (type === 'measurement') return `${data.type} ${data.localDate} ${roundTo(data.value, 1)}`;
  if (type === 'cycleLog') return `${type} ${data.periodStart}`;
  if (source === 'evenweek') return null;
  // Shotsy exports daily totals, which would count a day that has its own logs twice.
  if (type === 'waterLog' || type === 'mealLog') return `${type} ${data.localDate}`;
  return type === 'symptomLog' ? `${data.symptom} ${data.localDate}` : null;
}

/** Returns the write that applies `imported`, or null if it equals `existing`. The time zone stays the device's. */
function createSettingsChange(imported: TypedRecord, existing: TypedRecord): RecordWrite | null {
  const record: TypedRecord =
    imported.type === 'profile' && existing.type === 'profile'
      ? { type: 'profile', data: { ...imported.data, timeZone: existing.data.timeZone } }
      : imported;
  // Validation puts the keys in schema order.
  const serialize = ({ type, data }: TypedRecord): string =>
    JSON.stringify(validateRecord(type, data));
  return serialize(record) === serialize(existing) ? null : createWrite(record);
}

function extendCurrentMedication(
  additions: readonly TypedRecord[],
  existingRecords: readonly TypedRecord[],
): RecordWrite[] {
  const current = findCurrentMedication(selectRecordData(existingRecords, 'medication'));
  if (!current) return [];
  const [firstDate] = selectRecordData(additions, 'doseLog')
    .filter(({ medicationId }) => medicationId === current.id)
    .map(({ localDate }) => localDate)
    .sort();
  if (!firstDate || firstDate >= current.startDate) return [];
  return [createSave('medication', { ...current, startDate: firstDate })];
}

/** Decides what a file adds to the account. An existing log is never changed or removed. */
export function planImport(contents: FileContents, context: ImportContext): ImportPlan {
  const { source, ignoredColumns } = contents;
  const { existingRecords } = context;
  const records = linkMedications(contents.records, context);
  const medicineKeys = new Map(
    selectRecordData([...records, ...existingRecords], 'medication').map((medication) => [
      medication.id,
      getMedicineKey(medication),
    ]),
  );
  const fileKeys = new Set(records.map(getKey));
  const existingByKey = new Map(existingRecords.map((record) => [getKey(record), record]));
  const existingEventKeys = new Set(
    existingRecords
      .filter((record) => !fileKeys.has(getKey(record)))
      .flatMap((record) => getEventKey(record, source, medicineKeys) ?? []),
  );

  const additions: TypedRecord[] = [];
  const settingsChanges: RecordWrite[] = [];
  const skippedEntries = [...contents.skippedEntries];
  const visitedKeys = new Set<string>();
  let duplicateCount = 0;
  for (const record of records) {
    const key = getKey(record);
    const existing = existingByKey.get(key);
    if (visitedKeys.has(key)) {
      skippedEntries.push({
        location: describeLocation(record),
        reason: SKIP_REASONS.repeatedEntry,
      });
    } else if (existing && REPLACEABLE_TYPES.includes(record.type)) {
      const change = createSettingsChange(record, existing);
      if (change) settingsChanges.push(change);
    } else if (existing || existingEventKeys.has(getEventKey(record, source, medicineKeys) ?? '')) {
      duplicateCount += 1;
    } else if ('medicationId' in record.data && !medicineKeys.has(record.data.medicationId)) {
      skippedEntries.push({
        location: describeLocation(record),
        reason: SKIP_REASONS.missingMedication,
      });
    } else additions.push(record);
    visitedKeys.add(key);
  }

  // The server rejects a dose that is pushed before its medication.
  const medications = additions.filter(({ type }) => type === 'medication');
  const otherAdditions = additions.filter(({ type }) => type !== 'medication');
  return {
    source,
    additions: [...medications, ...otherAdditions].map(createWrite),
    adjustments: extendCurrentMedication(additions, existingRecords),
    settingsChanges,
    duplicateCount,
    skippedEntries,
    ignoredColumns,
  };
}
