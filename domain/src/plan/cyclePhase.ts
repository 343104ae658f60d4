import type { CycleLog } from '../records';
import { countDaysBetween, type LocalDate } from '../time';

export const LUTEAL_START_DAY = 15;
export const LAST_KNOWN_CYCLE_DAY = 45;
/** The assumed length of a period whose end is not logged. */
export const ASSUMED_PERIOD_DAY_COUNT = 5;

export type CyclePhase = 'period' | 'follicular' | 'luteal' | 'unknown';

export interface CycleStatus {
  phase: CyclePhase;
  /** 1 on the first day of the latest period; null when no period has started by the date. */
  cycleDay: number | null;
}

export type Period = Pick<CycleLog, 'periodStart' | 'periodEnd'>;

/** Estimates the phase on `date` from `periods`, which may be in any order. */
export function getCycleStatus(periods: readonly Period[], date: LocalDate): CycleStatus {
  const [latestPeriod] = periods
    .filter(({ periodStart }) => periodStart <= date)
    .sort((first, second) => second.periodStart.localeCompare(first.periodStart));
  if (!latestPeriod) return { phase: 'unknown', cycleDay: null };

  const cycleDay = countDaysBetween(latestPeriod.periodStart, date) + 1;
  const isBleeding =
    latestPeriod.periodEnd === null
      ? cycleDay <= ASSUMED_PERIOD_DAY_COUNT
      : date <= latestPeriod.periodEnd;
  if (cycleDay > LAST_KNOWN_CYCLE_DAY) return { phase: 'unknown', cycleDay };
  if (isBleeding) return { phase: 'period', cycleDay };
  return { phase: cycleDay >= LUTEAL_START_DAY ? 'luteal' : 'follicular', cycleDay };
}
