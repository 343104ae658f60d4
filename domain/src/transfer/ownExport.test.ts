import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { createCsvExport, createJsonExport } from './exportRecords';
import { IMPORT_FAILURES, SKIP_REASONS } from './importMessages';
import type { TypedRecord } from './typedRecord';
import { buildAccountRecords } from '../../test/accountRecords';
import { analyzeText, convertToRecords, IMPORT_NOW_MS, planText } from '../../test/importHelpers';
import {
  buildDoseLog,
  buildMedication,
  buildProfile,
  buildSymptomLog,
} from '../../test/recordBuilders';

const RECORDS = convertToRecords(buildAccountRecords());
const exportJson = (records: readonly TypedRecord[]) =>
  createJsonExport(records, 'ada@example.com', IMPORT_NOW_MS);
const noteArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 20 }).filter((text) => !text.includes('\0')),
  fc.string({ unit: fc.constantFrom(...'=+-@\'";,\t\r\n 1a') }),
);

function createNoteRecord(note: string): TypedRecord {
  return { type: 'symptomLog', data: buildSymptomLog({ note }) };
}

describe.each([
  ['JSON', exportJson],
  ['CSV', createCsvExport],
])('the %s export', (_format, createExport) => {
  it('imports into an empty account with every record and setting equal', () => {
    const imported = convertToRecords(planText(createExport(RECORDS)).additions);
    expect(imported).toHaveLength(RECORDS.length);
    expect(imported).toEqual(expect.arrayContaining(RECORDS));
  });

  it('changes nothing in the account that it came from', () => {
    const plan = planText(createExport(RECORDS), { existingRecords: RECORDS });
    expect(plan).toMatchObject({
      additions: [],
      adjustments: [],
      settingsChanges: [],
      skippedEntries: [],
    });
  });

  it('preserves any note', () => {
    fc.assert(
      fc.property(noteArbitrary, (note) => {
        const records = [createNoteRecord(note)];
        expect(convertToRecords(planText(createExport(records)).additions)).toEqual(records);
      }),
      { seed: 8, numRuns: 200 },
    );
  });

  it('skips an invalid record and imports the rest', () => {
    const records: TypedRecord[] = [
      { type: 'symptomLog', data: buildSymptomLog({ severity: 9 }) },
      createNoteRecord('Fine'),
    ];
    const plan = planText(createExport(records));
    expect(plan.additions).toHaveLength(1);
    expect(plan.skippedEntries).toMatchObject([{ reason: expect.stringContaining('severity') }]);
  });
});

describe('the CSV export', () => {
  it.each([',', ';', '\t'])('has no formula cell when split at %j', (delimiter) => {
    fc.assert(
      fc.property(noteArbitrary, (note) => {
        const text = createCsvExport([createNoteRecord(note)]);
        const cells =
          delimiter === ','
            ? Papa.parse<string[]>(text, { delimiter }).data.flat()
            : text.split(/[;\t\r\n]/);
        expect(cells.filter((cell) => /^ *[=+\-@]/.test(cell))).toEqual([]);
      }),
      { seed: 8, numRuns: 200 },
    );
  });

  it('imports equally after a spreadsheet saves it with semicolons, decimal commas and upper-case booleans', () => {
    const text = createCsvExport(RECORDS);
    const rows = Papa.parse<string[]>(text).data.map((cells) =>
      cells.map((cell) =>
        cell
          .replace(/^(\d+)\.(\d+)$/, '$1,$2')
          .replace(/^(true|false)$/, (word) => word.toUpperCase()),
      ),
    );
    expect(planText(Papa.unparse(rows, { delimiter: ';' }))).toEqual(planText(text));
  });

  it('imports equally with a space after each delimiter', () => {
    const text = createCsvExport([createNoteRecord('Fine')]);
    expect(planText(text.replaceAll(',', ', '))).toEqual(planText(text));
  });
});

describe('importing into an account that is in use', () => {
  const current = buildMedication({
    id: 'current',
    startDate: '2027-01-11',
    createdAtMs: IMPORT_NOW_MS,
  });
  const existingRecords: TypedRecord[] = [
    { type: 'medication', data: current },
    { type: 'profile', data: buildProfile({ timeZone: 'Asia/Tokyo' }) },
  ];
  const dose = buildDoseLog({ takenAtMs: Date.parse('2027-01-04T09:00Z') });
  const createFile = (medication = buildMedication()) =>
    exportJson([
      { type: 'medication', data: medication },
      { type: 'doseLog', data: dose },
    ]);

  it('attaches doses of the same medicine to the current medication', () => {
    expect(planText(createFile(), { existingRecords }).additions).toMatchObject([
      { type: 'doseLog', data: { medicationId: 'current' } },
    ]);
  });

  it('moves the start date back to the first imported dose', () => {
    expect(planText(createFile(), { existingRecords }).adjustments).toMatchObject([
      { id: 'current', data: { startDate: '2027-01-04' } },
    ]);
  });

  it('ends another medicine at its last dose, so that the current one stays current', () => {
    const file = createFile(buildMedication({ ingredient: 'semaglutide' }));
    expect(planText(file, { existingRecords }).additions[0]).toMatchObject({
      data: { endDate: '2027-01-04' },
    });
  });

  it('does not add a dose that was also entered at onboarding', () => {
    const onboardingDose: TypedRecord = {
      type: 'doseLog',
      data: { ...dose, id: 'other', medicationId: 'current' },
    };
    const plan = planText(createFile(), { existingRecords: [...existingRecords, onboardingDose] });
    expect(plan).toMatchObject({ additions: [], duplicateCount: 1 });
  });

  it('offers different settings separately, in the device’s time zone', () => {
    const plan = planText(
      exportJson([{ type: 'profile', data: buildProfile({ weightUnit: 'lb' }) }]),
      { existingRecords },
    );
    expect(plan).toMatchObject({
      additions: [],
      settingsChanges: [{ data: { weightUnit: 'lb', timeZone: 'Asia/Tokyo' } }],
    });
  });

  it('offers a different plan for a date that is already planned as a settings change', () => {
    const planDays = RECORDS.filter((record) => record.type === 'planDay');
    const generatedDays = planDays.map(({ type, data }) => ({
      type,
      data: { ...data, meals: [] },
    }));
    const plan = planText(exportJson(planDays), { existingRecords: generatedDays });
    expect(convertToRecords(plan.settingsChanges)).toEqual(planDays);
  });

  it('skips a dose whose medication is unknown', () => {
    const plan = planText(exportJson([{ type: 'doseLog', data: dose }]), { existingRecords });
    expect(plan.skippedEntries).toEqual([
      { location: '4 Jan 2027', reason: SKIP_REASONS.missingMedication },
    ]);
  });
});

describe('a file that cannot be imported', () => {
  it.each([
    ['empty', ' \n', IMPORT_FAILURES.empty],
    ['truncated', exportJson(RECORDS).slice(0, 200), IMPORT_FAILURES.damagedJson],
    [
      'from a newer version',
      '{"format":"evenweek-export","version":2}',
      IMPORT_FAILURES.newerVersion,
    ],
    ['from another app', 'Name,Amount\nRent,900', IMPORT_FAILURES.unknownFormat],
    ['binary', 'PK\u0003\u0004\0\0', IMPORT_FAILURES.encoding],
    ['over 20 MB', 'a'.repeat(20 * 1024 * 1024 + 1), IMPORT_FAILURES.tooLarge],
    ['over the row limit', `Date,Shot\n${'x,y\n'.repeat(20_000)}`, IMPORT_FAILURES.tooManyRows],
  ])('is refused with the reason when it is %s', (_description, text, message) => {
    expect(analyzeText(text)).toEqual({ status: 'failed', message });
  });
});
