import {
  analyzeImport,
  type ImportAnalysis,
  type ImportContext,
  type ImportPlan,
  type RecordWrite,
  type TypedRecord,
} from '../src';

export const IMPORT_NOW_MS = Date.parse('2027-01-11T20:00Z');

export function convertToRecords(writes: readonly RecordWrite[]): TypedRecord[] {
  return writes.map(({ type, data }) => ({ type, data }) as TypedRecord);
}

export function analyzeText(text: string, context: Partial<ImportContext> = {}): ImportAnalysis {
  return analyzeImport(text, {
    existingRecords: [],
    answers: {},
    nowMs: IMPORT_NOW_MS,
    timeZone: 'America/New_York',
    ...context,
  });
}

export function planText(text: string, context: Partial<ImportContext> = {}): ImportPlan {
  const analysis = analyzeText(text, context);
  if (analysis.status !== 'ready') throw new Error(`Expected a plan: ${JSON.stringify(analysis)}`);
  return analysis.plan;
}

/** Model-written rows in the layout of Shotsy's export. */
export const SHOTSY_CSV = `Date,Shot,Time,Site,Shot Notes,Pain Level,Recorded Weight (lbs),Calories,Protein,Day Notes,Nausea,Heartburn,Food Noise
2025-05-06,Tirzepatide 2.5 mg,20:40,Stomach - Upper Left,First one,2,187.80,1450,92.5,,4,,7
2025-05-07,,,,,,187.20,,,"Queasy, then fine",8,2,
2025-05-13,Tirzepatide 5.0 mg,08:05,Right Buttock,,,185.60,,,,,,
`;
