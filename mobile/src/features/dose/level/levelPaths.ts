import { sampleLevelSeries, type LevelPoint, type LevelSeries } from '@evenweek/domain';
import { area, line } from 'd3-shape';

export interface LevelScales {
  getX: (atMs: number) => number;
  /** `level` is a share of the peak, from 0 to 1. */
  getY: (level: number) => number;
}

export interface LevelPaths {
  pastLine: string;
  pastArea: string;
  futureLine: string;
}

const PIXELS_PER_SAMPLE = 3;

/** Returns the SVG paths of `series` from `startMs` to `endMs`, divided at `nowMs`. */
export function buildLevelPaths(
  series: LevelSeries,
  { startMs, nowMs, endMs }: Record<'startMs' | 'nowMs' | 'endMs', number>,
  { getX, getY }: LevelScales,
): LevelPaths {
  const samplePeriod = (fromMs: number, toMs: number): LevelPoint[] =>
    sampleLevelSeries(
      series,
      fromMs,
      toMs,
      Math.max(1, (getX(toMs) - getX(fromMs)) / PIXELS_PER_SAMPLE),
    );
  const getPointX = ({ atMs }: LevelPoint): number => getX(atMs);
  const getPointY = ({ level }: LevelPoint): number => getY(level);
  const createLine = line(getPointX, getPointY);
  const pastPoints = samplePeriod(startMs, Math.min(nowMs, endMs));
  return {
    pastLine: createLine(pastPoints) ?? '',
    pastArea: area(getPointX, getY(0), getPointY)(pastPoints) ?? '',
    futureLine: createLine(samplePeriod(Math.max(startMs, nowMs), endMs)) ?? '',
  };
}
