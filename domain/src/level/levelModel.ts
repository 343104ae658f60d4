import { findCurrentMedication, type DoseHistory } from '../dose';
import type { Medication } from '../records';
import { addDaysToDate, getInstantMs, getLocalDate, type LocalDate } from '../time';
import { getTimeToPeakHours } from './absorption';
import {
  buildLevelCurve,
  evaluateLevelCurve,
  findPeakLevelMg,
  type CurveDose,
  type LevelCurve,
} from './levelCurve';
import { listProjectedDoses, PROJECTION_DAY_COUNT } from './projectedDoses';

export type LevelView = 'standard' | 'absorption';

export interface SeriesDose extends CurveDose {
  /** The id of the log; null for a projected dose. */
  id: string | null;
  localDate: LocalDate;
}

/** The level of one ingredient by one route. Milligrams are never added across series. */
export interface LevelSeries {
  key: string;
  /** The newest medication of the series. */
  medication: Medication;
  /** Logged and projected, in ascending time order. Never empty. */
  doses: SeriesDose[];
  lastLog: SeriesDose | null;
  curve: LevelCurve;
  /** The highest level over the whole history and the projection. */
  peakMg: number;
  /** Null when each dose is absorbed instantly. */
  timeToPeakHours: number | null;
}

export interface LevelModel {
  /** Oldest medication first. */
  series: LevelSeries[];
  /** The current medication's series once it has a log; until then, that of the latest log. */
  currentSeries: LevelSeries | null;
  nowMs: number;
  /** The end of the projection: midnight after the seventh day ahead. */
  endMs: number;
}

export interface CurrentLevel {
  /** A whole number from 0 to 100: the share of the series' peak. */
  percent: number;
  trend: 'rising' | 'falling';
  medication: Medication;
}

/** Medicines with an unlisted ingredient may be unrelated, so their names separate them. */
function getSeriesKey({ ingredient, route, name }: Medication): string {
  return `${ingredient === 'other' ? `other:${name.toLowerCase()}` : ingredient}:${route}`;
}

function listLoggedDoses(medication: Medication, history: DoseHistory): SeriesDose[] {
  const { halfLifeHours } = medication;
  return history.doses
    .filter(({ medicationId }) => medicationId === medication.id)
    .map(({ id, takenAtMs, localDate, doseMg }) => ({
      id,
      takenAtMs,
      localDate,
      doseMg,
      halfLifeHours,
    }));
}

function findCurrentSeries(
  series: readonly LevelSeries[],
  medication: Medication | null,
): LevelSeries | null {
  const getLastLogMs = (candidate: LevelSeries): number => candidate.lastLog?.takenAtMs ?? 0;
  const loggedSeries = series
    .filter(({ lastLog }) => lastLog !== null)
    .sort((first, second) => getLastLogMs(second) - getLastLogMs(first));
  const currentKey = medication && getSeriesKey(medication);
  return loggedSeries.find(({ key }) => key === currentKey) ?? loggedSeries[0] ?? null;
}

/** Builds the level of every medicine in `history`, which must hold every dose for the peak to be right. */
export function buildLevelModel(
  history: DoseHistory,
  nowMs: number,
  timeZone: string,
  view: LevelView = 'standard',
): LevelModel {
  const endDate = addDaysToDate(getLocalDate(nowMs, timeZone), PROJECTION_DAY_COUNT + 1);
  const endMs = getInstantMs(endDate, '00:00', timeZone);
  const currentMedication = findCurrentMedication(history.medications);
  const oldestFirst = [...history.medications].sort(
    (first, second) => first.createdAtMs - second.createdAtMs,
  );
  const newestByKey = new Map(oldestFirst.map((entry) => [getSeriesKey(entry), entry]));

  const series = [...newestByKey].flatMap(([key, medication]): LevelSeries[] => {
    const medications = oldestFirst.filter((entry) => getSeriesKey(entry) === key);
    let doses: SeriesDose[] = [];
    for (const entry of medications) {
      doses = doses.concat(listLoggedDoses(entry, history));
      if (entry !== currentMedication) continue;
      for (const dose of listProjectedDoses(entry, history, nowMs, timeZone)) {
        doses.push({ id: null, ...dose, halfLifeHours: entry.halfLifeHours });
      }
    }
    if (doses.length === 0) return [];
    doses.sort((first, second) => first.takenAtMs - second.takenAtMs);
    const hasAbsorption =
      view === 'absorption' && medications.every((entry) => getTimeToPeakHours(entry) !== null);
    const timeToPeakHours = hasAbsorption ? getTimeToPeakHours(medication) : null;
    const curve = buildLevelCurve(doses, timeToPeakHours);
    const lastLog = doses.filter(({ id }) => id !== null).at(-1) ?? null;
    const peakMg = findPeakLevelMg(curve, endMs);
    return [{ key, medication, doses, lastLog, curve, peakMg, timeToPeakHours }];
  });
  return { series, currentSeries: findCurrentSeries(series, currentMedication), nowMs, endMs };
}

/** Returns the level at `atMs` as a share of the series' peak, from 0 to 1. */
export function getRelativeLevel(
  series: Pick<LevelSeries, 'curve' | 'peakMg'>,
  atMs: number,
): number {
  'worklet';
  return series.peakMg > 0
    ? Math.min(1, evaluateLevelCurve(series.curve, atMs) / series.peakMg)
    : 0;
}

export function getLevelPercent(series: LevelSeries, atMs: number): number {
  return Math.round(getRelativeLevel(series, atMs) * 100);
}

/** Returns the level of the model's current series, or null when no dose is logged. */
export function readCurrentLevel({ currentSeries, nowMs }: LevelModel): CurrentLevel | null {
  if (!currentSeries) return null;
  const { curve, medication } = currentSeries;
  const isRising = evaluateLevelCurve(curve, nowMs + 1000) > evaluateLevelCurve(curve, nowMs);
  return {
    percent: getLevelPercent(currentSeries, nowMs),
    trend: isRising ? 'rising' : 'falling',
    medication,
  };
}

/** Returns the one percentage that Today, the chart, the coach and the widgets show. */
export function getCurrentLevel(
  history: DoseHistory,
  nowMs: number,
  timeZone: string,
): CurrentLevel | null {
  return readCurrentLevel(buildLevelModel(history, nowMs, timeZone));
}
