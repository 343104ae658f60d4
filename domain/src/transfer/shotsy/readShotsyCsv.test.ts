import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { analyzeText, convertToRecords, planText, SHOTSY_CSV } from '../../../test/importHelpers';
import { buildMedication, buildWaterLog } from '../../../test/recordBuilders';
import { KG_PER_LB, ML_PER_FL_OZ } from '../../quantities';
import type { RecordType } from '../../records';
import { IMPORT_FAILURES, SKIP_REASONS } from '../importMessages';
import type { ImportContext } from '../importTypes';
import { selectRecordData, type TypedRecord } from '../typedRecord';

function importType<Type extends RecordType>(
  type: Type,
  text: string,
  context: Partial<ImportContext> = {},
) {
  return selectRecordData(convertToRecords(planText(text, context).additions), type);
}

function listReasons(text: string): string[] {
  return planText(text).skippedEntries.map(({ reason }) => reason);
}

function rewriteCells(rewriteCell: (cell: string) => string, delimiter = ','): string {
  const rows = Papa.parse<string[]>(SHOTSY_CSV.trim()).data;
  return Papa.unparse(
    rows.map((cells) => cells.map(rewriteCell)),
    { delimiter, newline: '\n' },
  );
}

describe('a Shotsy export', () => {
  it('gives doses at their local time, with site and note', () => {
    expect(importType('doseLog', SHOTSY_CSV)[0]).toMatchObject({
      takenAtMs: Date.parse('2025-05-07T00:40Z'),
      localDate: '2025-05-06',
      doseMg: 2.5,
      site: 'abd_left',
      note: 'First one',
    });
  });

  it('keeps a site that is not one of our six in the note', () => {
    expect(importType('doseLog', SHOTSY_CSV)[1]).toMatchObject({
      site: null,
      note: 'Site: Right Buttock',
    });
  });

  it('gives weights in kilograms', () => {
    expect(importType('measurement', SHOTSY_CSV)[0]?.value).toBe(187.8 * KG_PER_LB);
  });

  it('gives a day’s calories and protein as one meal', () => {
    expect(importType('mealLog', SHOTSY_CSV)).toMatchObject([
      { localDate: '2025-05-06', kcal: 1450, proteinG: 92.5 },
    ]);
  });

  it.each([
    [3, 1],
    [4, 2],
    [7, 2],
    [8, 3],
  ])('converts a score of %i to severity %i', (score, severity) => {
    expect(importType('symptomLog', `Date,Shot,Heartburn\n2025-05-06,,${score}`)).toMatchObject([
      { symptom: 'reflux', severity },
    ]);
  });

  it('keeps a day’s note with that day’s symptom', () => {
    expect(importType('symptomLog', SHOTSY_CSV)[1]?.note).toBe('Queasy, then fine');
  });

  it('lists the columns that have no equivalent', () => {
    expect(planText(SHOTSY_CSV).ignoredColumns).toEqual(['Pain Level', 'Food Noise']);
  });

  it('is read with localised headers', () => {
    const text =
      'Date,Avg Retatrutide Level (mg),Shot,Gewicht (kg),Misselijkheid\n2025-05-06,1.2,Retatrutide 2mg,88.4,5';
    expect(planText(text).additions.map(({ data }) => data)).toMatchObject([
      { name: 'Retatrutide', ingredient: 'other' },
      { doseMg: 2 },
      { symptom: 'nausea' },
      { value: 88.4 },
    ]);
  });

  it.each([' | ', '\n'])('gives each of a day’s shots joined by %j', (separator) => {
    const cells = [
      ['Semaglutide 0.25mg', 'Tirzepatide 5.0 mg'],
      ['08:00', '20:00'],
      ['Left Arm', 'Thigh - Right'],
    ];
    const text = `Date,Shot,Time,Site\n2025-05-06,${cells.map((parts) => `"${parts.join(separator)}"`).join()}`;
    expect(importType('doseLog', text)).toMatchObject([
      { doseMg: 0.25, site: 'arm_left' },
      { doseMg: 5, site: 'thigh_right' },
    ]);
  });

  it('recognises a tablet by its brand', () => {
    expect(importType('medication', 'Date,Shot\n2025-05-06,Rybelsus 7 mg')).toMatchObject([
      { route: 'tablet', frequency: 'daily' },
    ]);
  });

  it('adds nothing the second time', () => {
    const existingRecords = convertToRecords(planText(SHOTSY_CSV).additions);
    expect(planText(SHOTSY_CSV, { existingRecords }).additions).toEqual([]);
  });

  it('does not add a daily water total to a day that has its own logs', () => {
    const existingRecords: TypedRecord[] = [
      { type: 'waterLog', data: buildWaterLog({ localDate: '2025-05-06' }) },
    ];
    expect(planText('Date,Shot,Water (ml)\n2025-05-06,,2000', { existingRecords })).toMatchObject({
      additions: [],
      duplicateCount: 1,
    });
  });

  it('lets a shot taken a day early fill the current medication’s scheduled dose', () => {
    const existingRecords: TypedRecord[] = [{ type: 'medication', data: buildMedication() }];
    expect(
      importType('doseLog', 'Date,Shot\n2027-01-10,Tirzepatide 5 mg', { existingRecords }),
    ).toMatchObject([{ scheduledDate: '2027-01-11' }]);
  });
});

describe('a variant of the export', () => {
  it.each([
    ['semicolons', rewriteCells((cell) => cell, ';')],
    ['tabs', rewriteCells((cell) => cell, '\t')],
    ['decimal commas', rewriteCells((cell) => cell.replace(/(\d)\.(\d)/, '$1,$2'), ';')],
    ['thousands separators', rewriteCells((cell) => cell.replace('1450', '1,450'))],
    ['a byte-order mark', `\ufeff${SHOTSY_CSV}`],
    ['CRLF', SHOTSY_CSV.replaceAll('\n', '\r\n')],
    ['upper-case headers', SHOTSY_CSV.replace(/.*/, (header) => header.toUpperCase())],
    ['empty rows', SHOTSY_CSV.replaceAll('\n', '\n\n,,,,\n')],
    ['a title row', `My shots; May, 2025\n\n${SHOTSY_CSV}`],
    ['month-first dates', rewriteCells((cell) => cell.replace(/2025-05-(\d\d)/, '5/$1/25'))],
    ['day-first dates', rewriteCells((cell) => cell.replace(/2025-05-(\d\d)/, '$1.05.2025'))],
    ['month names', rewriteCells((cell) => cell.replace(/2025-05-(\d\d)/, 'May $1, 2025'))],
    ['12-hour times', SHOTSY_CSV.replace('20:40', '8:40:00 PM')],
  ])('with %s gives the same records', (_description, text) => {
    const { additions, skippedEntries } = planText(text);
    expect({ additions, skippedEntries }).toEqual({
      additions: planText(SHOTSY_CSV).additions,
      skippedEntries: [],
    });
  });
});

describe('an ambiguous export', () => {
  const datesText = 'Date,Shot\n05/06/2025,Tirzepatide 5 mg';
  const waterText = 'Date,Shot,Water\n2025-05-06,,64';

  it.each([
    ['dateOrder', datesText, '05/06/2025'],
    ['weightUnit', 'Date,Shot,Recorded Weight\n2025-05-06,,187.8', '187.8'],
    ['waterUnit', waterText, '64'],
  ])('asks for %s', (key, text, sample) => {
    expect(analyzeText(text)).toEqual({ status: 'question', question: { key, sample } });
  });

  it('asks for the date order when the dates contradict each other', () => {
    expect(analyzeText('Date,Shot\n13/05/2025,\n05/14/2025,').status).toBe('question');
  });

  it('does not ask for the unit of an empty column', () => {
    expect(analyzeText('Date,Shot,Water\n2025-05-06,Tirzepatide 5 mg,').status).toBe('ready');
  });

  it('applies the chosen date order', () => {
    expect(
      importType('doseLog', datesText, { answers: { dateOrder: 'dayFirst' } })[0]?.localDate,
    ).toBe('2025-06-05');
  });

  it('applies the chosen unit', () => {
    expect(importType('waterLog', waterText, { answers: { waterUnit: 'floz' } })[0]?.ml).toBe(
      64 * ML_PER_FL_OZ,
    );
  });
});

describe('an entry that cannot be imported', () => {
  it.each([
    ['2025-05-06,Tirzepatide 5 mg,08:00,No,', SKIP_REASONS.notTaken],
    ['2025-05-06,Tirzepatide 5 mg | Tirzepatide 5.0 mg,08:00 | 08:00,,', SKIP_REASONS.repeatedShot],
    ['2025-05-06,A 5 mg | B 5 mg | C 5 mg,,No | Yes,', SKIP_REASONS.unmatchedShotCells],
    ['2025-05-06,Semaglutide 20 units,,,', SKIP_REASONS.describeShot('Semaglutide 20 units')],
    ['2025-05-06,Semaglutide -1 mg,,,', SKIP_REASONS.describeShot('Semaglutide -1 mg')],
    ['2025-05-06,Tirzepatide 5 mg,25:00,,', SKIP_REASONS.describeTime('25:00')],
    ['2025-02-30,Tirzepatide 5 mg,,,', SKIP_REASONS.describeDate('2025-02-30')],
    ['2099-01-01,Tirzepatide 5 mg,,,', SKIP_REASONS.futureDate],
    ['2025-05-06,,,,924', SKIP_REASONS.describeValue('Weight (kg)', '924')],
    ['2025-05-06,,,,88,4', SKIP_REASONS.extraCells],
  ])('is reported with its reason: %s', (row, reason) => {
    expect(listReasons(`Date,Shot,Time,Taken,Weight (kg)\n${row}`)).toEqual([reason]);
  });

  it('refuses the file when a quotation mark is never closed', () => {
    expect(
      analyzeText('Date,Shot\n2025-05-06,"Tirzepatide 5 mg\n2025-05-13,Tirzepatide 5 mg'),
    ).toEqual({
      status: 'failed',
      message: IMPORT_FAILURES.describeBrokenQuote(2),
    });
  });
});
