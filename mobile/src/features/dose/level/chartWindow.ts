import { DAY_MS, PROJECTION_DAY_COUNT, type LevelModel } from '@evenweek/domain';

export type ChartRange = 'week' | 'fourWeeks' | 'threeMonths' | 'all';

export interface ChartWindow {
  startMs: number;
  endMs: number;
  spanMs: number;
  /** The limits of `endMs` when panning. They are equal when the whole history is in view. */
  earliestEndMs: number;
  latestEndMs: number;
}

const PAST_DAY_COUNTS = { week: 7, fourWeeks: 28, threeMonths: 91 };
/** The share of the window left before the first dose, so that its label fits. */
const LEADING_MARGIN = 0.1;

function convertToSpanMs(pastDayCount: number): number {
  return (pastDayCount + 1 + PROJECTION_DAY_COUNT) * DAY_MS;
}

/** Returns the visible period. A null `pannedEndMs` ends it with the projection. */
export function getChartWindow(
  model: LevelModel,
  range: ChartRange,
  pannedEndMs: number | null,
): ChartWindow {
  const firstDoseMs = Math.min(
    model.nowMs,
    ...model.series.map(({ doses }) => doses[0]?.takenAtMs ?? model.nowMs),
  );
  const historySpanMs = (model.endMs - firstDoseMs) / (1 - LEADING_MARGIN);
  const spanMs =
    range === 'all'
      ? Math.max(historySpanMs, convertToSpanMs(PAST_DAY_COUNTS.week))
      : convertToSpanMs(PAST_DAY_COUNTS[range]);
  const latestEndMs = model.endMs;
  const earliestEndMs =
    spanMs >= historySpanMs ? latestEndMs : firstDoseMs + spanMs * (1 - LEADING_MARGIN);
  const endMs = Math.max(earliestEndMs, Math.min(latestEndMs, pannedEndMs ?? latestEndMs));
  return { startMs: endMs - spanMs, endMs, spanMs, earliestEndMs, latestEndMs };
}
