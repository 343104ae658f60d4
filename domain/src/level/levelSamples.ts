import { evaluateAfterDose, findLastIndexAtMost, findPeakTimeMs } from './levelCurve';
import type { LevelSeries } from './levelModel';

export interface LevelPoint {
  atMs: number;
  /** A share of the series' peak, from 0 to 1. */
  level: number;
}

/**
 * Samples `series` from `startMs`, or its first dose if later, to `endMs`, about `sampleCount` times.
 * Adds a point on each side of every dose and at every peak, so that no extreme is clipped.
 */
export function sampleLevelSeries(
  { curve, peakMg }: LevelSeries,
  startMs: number,
  endMs: number,
  sampleCount = 120,
): LevelPoint[] {
  const { doseTimesMs } = curve;
  const stepMs = (endMs - startMs) / sampleCount;
  const points: LevelPoint[] = [];
  const addPoint = (doseIndex: number, atMs: number): void => {
    const level = peakMg > 0 ? evaluateAfterDose(curve, doseIndex, atMs) / peakMg : 0;
    points.push({ atMs, level: Math.min(1, level) });
  };
  const addSegment = (doseIndex: number, fromMs: number, toMs: number): void => {
    const stepCount = Math.ceil((toMs - fromMs) / stepMs);
    for (let step = 1; step < stepCount; step += 1) {
      addPoint(doseIndex, fromMs + ((toMs - fromMs) * step) / stepCount);
    }
    if (toMs > fromMs) addPoint(doseIndex, toMs);
  };

  const firstIndex = findLastIndexAtMost(doseTimesMs, startMs);
  const lastIndex = findLastIndexAtMost(doseTimesMs, endMs);
  if (endMs < startMs || lastIndex < 0) return points;
  if (firstIndex < 0) addPoint(-1, doseTimesMs[0] ?? startMs);
  for (let doseIndex = Math.max(0, firstIndex); doseIndex <= lastIndex; doseIndex += 1) {
    const fromMs = Math.max(startMs, doseTimesMs[doseIndex] ?? startMs);
    const toMs = Math.min(endMs, doseTimesMs[doseIndex + 1] ?? endMs);
    const peakTimeMs = Math.max(fromMs, findPeakTimeMs(curve, doseIndex, toMs));
    addPoint(doseIndex, fromMs);
    addSegment(doseIndex, fromMs, peakTimeMs);
    addSegment(doseIndex, peakTimeMs, toMs);
  }
  return points;
}
