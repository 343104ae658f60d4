import { getIntervalDays, type DoseSummary } from '../dose';
import type { DoseLog, SymptomLog } from '../records';
import { countDaysBetween, type LocalDate } from '../time';
import { evaluateLevelCurve, findLastIndexAtMost } from './levelCurve';
import { getLevelPercent, type LevelModel } from './levelModel';

/** A peak within this share of the steady-state peak counts as steady. */
const STEADY_TOLERANCE = 0.1;
const MIN_NAUSEA_DAY_COUNT = 5;
const MIN_NAUSEA_DOSE_COUNT = 3;
const MIN_NAUSEA_SHARE = 0.6;
/** In a shorter cycle, two days hold most logs by chance. */
const MIN_PATTERN_INTERVAL_DAYS = 5;

export type LevelPhase = 'building' | 'steady' | 'settling' | 'fading';

export interface LevelLowPoint {
  date: LocalDate;
  percent: number;
}

export interface NauseaWindow {
  /** Days since shot, inclusive. */
  firstDay: number;
  lastDay: number;
  matchingDayCount: number;
  totalDayCount: number;
}

/** Compares the peak of the last logged dose with the steady-state peak of that amount. `model` is the standard view. */
export function getLevelPhase(model: LevelModel, summary: DoseSummary): LevelPhase | null {
  const series = model.currentSeries;
  const lastDose = series?.lastLog;
  if (!series || !lastDose) return null;
  const { medication, nextDose } = summary;
  const intervalDays = getIntervalDays(medication);
  const isMissed = nextDose !== null && -nextDose.daysUntil >= Math.max(2, intervalDays);
  if (nextDose === null || isMissed || series.medication.id !== medication.id) return 'fading';
  const steadyPeakMg =
    lastDose.doseMg / (1 - 0.5 ** ((intervalDays * 24) / lastDose.halfLifeHours));
  const ratio = evaluateLevelCurve(series.curve, lastDose.takenAtMs) / steadyPeakMg;
  if (ratio < 1 - STEADY_TOLERANCE) return 'building';
  return ratio > 1 + STEADY_TOLERANCE ? 'settling' : 'steady';
}

/** Returns the level just before the next projected dose, or null when none is projected. */
export function findLevelLowPoint({ currentSeries }: LevelModel): LevelLowPoint | null {
  const nextDose = currentSeries?.doses.find((dose) => dose.id === null);
  if (!currentSeries || !nextDose) return null;
  return {
    date: nextDose.localDate,
    percent: getLevelPercent(currentSeries, nextDose.takenAtMs - 1),
  };
}

/** Returns the one or two days since shot that hold most days with nausea, or null without a clear pattern. */
export function findNauseaWindow(
  doses: readonly Pick<DoseLog, 'localDate'>[],
  symptoms: readonly Pick<SymptomLog, 'localDate' | 'symptom'>[],
  intervalDays: number,
): NauseaWindow | null {
  if (intervalDays < MIN_PATTERN_INTERVAL_DAYS) return null;
  const doseDates = doses.map((dose) => dose.localDate).sort();
  const doseDatesMs = doseDates.map((date) => Date.parse(date));
  const nauseaDates = new Set(
    symptoms.filter(({ symptom }) => symptom === 'nausea').map(({ localDate }) => localDate),
  );
  const occurrences = [...nauseaDates].flatMap((date) => {
    const doseDate = doseDates[findLastIndexAtMost(doseDatesMs, Date.parse(date))];
    return doseDate ? [{ doseDate, day: countDaysBetween(doseDate, date) }] : [];
  });
  const totalDayCount = occurrences.length;
  const doseCount = new Set(occurrences.map(({ doseDate }) => doseDate)).size;
  if (totalDayCount < MIN_NAUSEA_DAY_COUNT || doseCount < MIN_NAUSEA_DOSE_COUNT) return null;

  for (const dayCount of [1, 2]) {
    const [window] = Array.from({ length: intervalDays - dayCount + 1 }, (_, firstDay) => {
      const lastDay = firstDay + dayCount - 1;
      const matches = occurrences.filter(({ day }) => day >= firstDay && day <= lastDay);
      return { firstDay, lastDay, matchingDayCount: matches.length, totalDayCount };
    }).sort((first, second) => second.matchingDayCount - first.matchingDayCount);
    if (window && window.matchingDayCount / totalDayCount >= MIN_NAUSEA_SHARE) return window;
  }
  return null;
}
