import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createCsvExport, createJsonExport } from './exportRecords';
import type { TypedRecord } from './typedRecord';
import { buildAccountRecords } from '../../test/accountRecords';
import { analyzeText, convertToRecords, IMPORT_NOW_MS, SHOTSY_CSV } from '../../test/importHelpers';
import { buildMedication } from '../../test/recordBuilders';
import { getRecordKey, RECORD_SCHEMAS, type RecordWrite } from '../records';

const FUZZ_OPTIONS = { seed: 20270111, numRuns: 300 };
const RECORDS = convertToRecords(buildAccountRecords());
const EXISTING_RECORDS: TypedRecord[] = [
  { type: 'medication', data: buildMedication({ id: 'current' }) },
];
// prettier-ignore
const FRAGMENTS = [
  '', ',', ';', '"', '\n', '\r', '\t', ' | ', '-', '.', '/', '0', '9', '99999', '1e400', 'NaN', 'null',
  '{', ']', '\\', '\0', '\ud800', '\ufeff', '__proto__', '2025-02-30', '1/2/25', ' mg', 'x'.repeat(1100),
];

/** Generates `text` with up to four ranges replaced by a fragment. */
function createMutations(text: string): fc.Arbitrary<string> {
  const edit = fc.record({
    index: fc.noBias(fc.nat(text.length)),
    removedLength: fc.nat(6),
    fragment: fc.constantFrom(...FRAGMENTS),
  });
  return fc
    .array(edit, { minLength: 1, maxLength: 4 })
    .map((edits) =>
      edits.reduce(
        (result, { index, removedLength, fragment }) =>
          result.slice(0, index) + fragment + result.slice(index + removedLength),
        text,
      ),
    );
}

function listWrites(text: string, existingRecords: TypedRecord[]): RecordWrite[] {
  const answers = { dateOrder: 'dayFirst', weightUnit: 'lb', waterUnit: 'ml' } as const;
  const analysis = analyzeText(text, { existingRecords, answers });
  return analysis.status === 'ready'
    ? [...analysis.plan.additions, ...analysis.plan.adjustments]
    : [];
}

describe.each([
  ['Shotsy CSV', SHOTSY_CSV],
  ['CSV export', createCsvExport(RECORDS)],
  ['JSON export', createJsonExport(RECORDS, 'ada@example.com', IMPORT_NOW_MS)],
])('a corrupted %s', (_format, sample) => {
  it('yields only records that the server accepts', () => {
    fc.assert(
      fc.property(createMutations(sample), (text) => {
        const writes = listWrites(text, EXISTING_RECORDS);
        expect(
          writes.filter(({ type, data }) => !RECORD_SCHEMAS[type].safeParse(data).success),
        ).toEqual([]);
      }),
      FUZZ_OPTIONS,
    );
  }, 30_000);

  it('adds nothing when it is imported again', () => {
    fc.assert(
      fc.property(createMutations(sample), (text) => {
        const writes = listWrites(text, EXISTING_RECORDS);
        const writtenKeys = new Set(writes.map(getRecordKey));
        const untouchedRecords = EXISTING_RECORDS.filter(
          ({ type, data }) => !writtenKeys.has(getRecordKey({ type, id: data.id })),
        );
        expect(listWrites(text, [...untouchedRecords, ...convertToRecords(writes)])).toEqual([]);
      }),
      FUZZ_OPTIONS,
    );
  }, 30_000);
});

describe('arbitrary input', () => {
  it('is refused when it is random text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => analyzeText(text).status === 'failed'),
      FUZZ_OPTIONS,
    );
  });

  it('adds nothing when it is random JSON in an export’s envelope', () => {
    const recordsArbitrary = fc.dictionary(
      fc.constantFrom('doseLog', 'profile', '__proto__', 'unknown'),
      fc.array(fc.jsonValue()),
    );
    fc.assert(
      fc.property(recordsArbitrary, (records) => {
        expect(
          listWrites(JSON.stringify({ format: 'evenweek-export', version: 1, records }), []),
        ).toEqual([]);
      }),
      FUZZ_OPTIONS,
    );
  });
});
