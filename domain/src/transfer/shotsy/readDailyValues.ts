import {
  KG_PER_LB,
  LB_PER_STONE,
  ML_PER_FL_OZ,
  parseConverted,
  parseNumber,
  RANGES,
  type NumberResult,
} from '../../quantities';
import type { MealLog, Measurement, SymptomLog, WaterLog } from '../../records';
import type { Symptom } from '../../symptoms';
import { SKIP_REASONS } from '../importMessages';
import type { ImportAnswers } from '../importTypes';
import type { ShotsyColumn, ShotsyColumns } from './columns';
import type { ShotsyDay } from './day';

const KG_PER_UNIT = { kg: 1, lb: KG_PER_LB, st: KG_PER_LB * LB_PER_STONE };
const ML_PER_UNIT = { ml: 1, floz: ML_PER_FL_OZ, l: 1000 };
const KCAL_RULE = { minimum: 10, maximum: 10_000, unit: 'kcal' };
const PROTEIN_RULE = { minimum: 0, maximum: 999, unit: 'g' };
const SEVERITY_RULE = { minimum: 1, maximum: 10 };
const DAILY_TOTAL_TITLE = 'Daily total from Shotsy';

/** Zero stands for "not recorded" in every numeric column. */
export function isUnrecorded(cell: string): boolean {
  return /^(0+([.,]0+)?)?$/.test(cell);
}

/** Returns the number in `column`, or null if it is unrecorded or has been reported as unreadable. */
function readNumber(
  day: ShotsyDay,
  column: ShotsyColumn | undefined,
  parseCell: (cell: string) => NumberResult,
): number | null {
  const cell = day.getCell(column);
  if (!column || isUnrecorded(cell)) return null;
  const result = parseCell(cell);
  if (result.isValid) return result.value;
  day.reportSkipped(SKIP_REASONS.describeValue(column.header, cell));
  return null;
}

export function readWeight(day: ShotsyDay, unit: ImportAnswers['weightUnit']): Measurement | null {
  if (!unit) return null;
  const value = readNumber(day, day.getColumn('weight'), (cell) =>
    parseConverted(cell.replace(/lbs$/i, 'lb'), RANGES.weightKg, unit, KG_PER_UNIT[unit]),
  );
  if (value === null) return null;
  const { date: localDate, defaultAtMs: createdAtMs } = day;
  return { id: `shotsy-weight-${localDate}`, localDate, createdAtMs, type: 'weight_kg', value };
}

export function readWater(day: ShotsyDay, unit: ImportAnswers['waterUnit']): WaterLog | null {
  if (!unit) return null;
  const ml = readNumber(day, day.getColumn('water'), (cell) =>
    parseConverted(cell, RANGES.waterLogMl, unit, ML_PER_UNIT[unit]),
  );
  if (ml === null) return null;
  return { id: `shotsy-water-${day.date}`, atMs: day.defaultAtMs, localDate: day.date, ml };
}

export function readFoodTotal(day: ShotsyDay): MealLog | null {
  const kcal = readNumber(day, day.getColumn('calories'), (cell) => parseNumber(cell, KCAL_RULE));
  const proteinG = readNumber(day, day.getColumn('protein'), (cell) =>
    parseNumber(cell, PROTEIN_RULE),
  );
  if (kcal === null && proteinG === null) return null;
  const totals = { proteinG: proteinG ?? 0, kcal: kcal ?? 0 };
  return {
    id: `shotsy-food-${day.date}`,
    eatenAtMs: day.defaultAtMs,
    localDate: day.date,
    title: DAILY_TOTAL_TITLE,
    source: 'import',
    photoUrl: null,
    mealId: null,
    items: [{ name: DAILY_TOTAL_TITLE, grams: 0, fibreG: null, ...totals }],
    fibreG: 0,
    ...totals,
  };
}

/** Converts Shotsy's scale of 1 to 10 to ours of 1 to 3. */
function convertSeverity(score: number): number {
  if (score >= 8) return 3;
  return score >= 4 ? 2 : 1;
}

/** Where two columns map to one symptom, such as Migraine and Headache, the higher score counts. */
export function readSymptoms(day: ShotsyDay, columns: ShotsyColumns['symptoms']): SymptomLog[] {
  const scores = new Map<Symptom, number>();
  for (const column of columns) {
    const score = readNumber(day, column, (cell) => parseNumber(cell, SEVERITY_RULE));
    if (score !== null)
      scores.set(column.symptom, Math.max(score, scores.get(column.symptom) ?? 0));
  }
  return [...scores]
    .sort(([first], [second]) => first.localeCompare(second))
    .map(([symptom, score]) => ({
      id: `shotsy-${symptom}-${day.date}`,
      atMs: day.defaultAtMs,
      localDate: day.date,
      symptom,
      severity: convertSeverity(score),
      note: null,
    }));
}
