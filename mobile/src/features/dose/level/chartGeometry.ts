import type { LevelModel, LevelSeries } from '@evenweek/domain';

import type { TextTone } from '@/design';

export const PLOT_HEIGHT = 176;
export const AXIS_HEIGHT = 48;
/** The space right of the plot, for the percentages. */
export const GUTTER_WIDTH = 36;
/** The space above 100%, for the "Now" label. */
export const PLOT_TOP = 20;
const PLOT_BOTTOM = PLOT_HEIGHT - 7;

export function getLevelY(level: number): number {
  'worklet';
  return PLOT_BOTTOM - level * (PLOT_BOTTOM - PLOT_TOP);
}

/** The strip that is drawn: the visible window and one more on each side, so that panning needs no render. */
export interface ChartLayer {
  startMs: number;
  endMs: number;
  width: number;
  getX: (atMs: number) => number;
}

/** The newest medicine is primary. Earlier ones alternate, so that neighbours in time differ. */
export function getSeriesTone({ series: allSeries }: LevelModel, series: LevelSeries): TextTone {
  const newerCount = allSeries.filter(
    ({ medication }) => medication.createdAtMs > series.medication.createdAtMs,
  ).length;
  if (newerCount === 0) return 'primary';
  return newerCount % 2 === 1 ? 'full' : 'neutral';
}
