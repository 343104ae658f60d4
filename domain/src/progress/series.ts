import { sumBy } from '../quantities';
import { addDaysToDate, countDaysBetween, DAY_MS, type LocalDate } from '../time';

export interface DatedValue {
  localDate: LocalDate;
  value: number;
}

/** Both dates are included. */
export interface DatePeriod {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** The standard deviation of the trend's Gaussian kernel. A week removes the weekly dose cycle. */
export const TREND_BANDWIDTH_DAYS = 7;
/** The kernel is truncated at this many bandwidths. */
export const TREND_KERNEL_RADIUS = 3;
/** Pulls the local slope towards zero, so that an isolated point has a defined fit. */
const SLOPE_PENALTY = 1;

export function isInPeriod(date: LocalDate, { startDate, endDate }: DatePeriod): boolean {
  return date >= startDate && date <= endDate;
}

export function countPeriodDays({ startDate, endDate }: DatePeriod): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** Returns the `dayCount` days that end with `endDate`. */
export function getPeriodEndingOn(endDate: LocalDate, dayCount: number): DatePeriod {
  return { startDate: addDaysToDate(endDate, 1 - dayCount), endDate };
}

/** Returns one point per date, oldest first. The last entry of a date supersedes the earlier ones. */
export function createDailySeries(
  entries: readonly (DatedValue & { createdAtMs: number })[],
): DatedValue[] {
  const valuesByDate = new Map(
    [...entries]
      .sort((first, second) => first.createdAtMs - second.createdAtMs)
      .map((entry) => [entry.localDate, entry.value]),
  );
  return [...valuesByDate]
    .map(([localDate, value]) => ({ localDate, value }))
    .sort((first, second) => (first.localDate < second.localDate ? -1 : 1));
}

/** Returns the point closest to `date`, preferring the earlier of two. `series` is oldest first. */
export function findNearestPoint<Point extends { localDate: LocalDate }>(
  series: readonly Point[],
  date: LocalDate,
): Point | null {
  const laterIndex = series.findIndex((point) => point.localDate >= date);
  if (laterIndex === -1) return series.at(-1) ?? null;
  const earlier = series[laterIndex - 1];
  const later = series[laterIndex];
  if (!earlier || !later) return later ?? null;
  return countDaysBetween(earlier.localDate, date) <= countDaysBetween(date, later.localDate)
    ? earlier
    : later;
}

/** Returns the intercept of the kernel-weighted least-squares line through `samples`. */
function fitLocalLine(
  samples: readonly { offsetDays: number; value: number }[],
  bandwidthDays: number,
): number {
  let weightSum = 0;
  let offsetSum = 0;
  let squareSum = SLOPE_PENALTY;
  let valueSum = 0;
  let productSum = 0;
  for (const { offsetDays, value } of samples) {
    const weight = Math.exp(-0.5 * (offsetDays / bandwidthDays) ** 2);
    weightSum += weight;
    offsetSum += weight * offsetDays;
    squareSum += weight * offsetDays ** 2;
    valueSum += weight * value;
    productSum += weight * offsetDays * value;
  }
  return (squareSum * valueSum - offsetSum * productSum) / (weightSum * squareSum - offsetSum ** 2);
}

/**
 * Smooths a daily `series` by local linear regression. Unlike a moving average, it does not lag
 * behind a steady loss, and it weights by date, so irregular weigh-ins do not distort it.
 */
export function computeTrend(
  series: readonly DatedValue[],
  bandwidthDays = TREND_BANDWIDTH_DAYS,
): DatedValue[] {
  const radiusDays = TREND_KERNEL_RADIUS * bandwidthDays;
  const points = series.map((point) => ({ ...point, day: Date.parse(point.localDate) / DAY_MS }));
  return points.map(({ localDate, day }, index) => {
    // Dates are unique, so every point within radiusDays is also within that many indexes.
    const samples = points
      .slice(Math.max(0, index - radiusDays), index + radiusDays + 1)
      .map((point) => ({ offsetDays: point.day - day, value: point.value }))
      .filter(({ offsetDays }) => Math.abs(offsetDays) <= radiusDays);
    return { localDate, value: fitLocalLine(samples, bandwidthDays) };
  });
}

/**
 * Reduces `series` to at most `maximumCount` points, keeping both ends. The points are real
 * entries rather than means, so a readout never shows a value that the member did not log.
 */
export function sampleSeries<Point>(series: readonly Point[], maximumCount: number): Point[] {
  if (series.length <= maximumCount) return [...series];
  const stride = (series.length - 1) / (maximumCount - 1);
  return Array.from({ length: maximumCount }, (_, index) => Math.round(index * stride)).flatMap(
    (seriesIndex) => series[seriesIndex] ?? [],
  );
}

/** Returns null for an empty `series`. */
export function computeSeriesMean(series: readonly DatedValue[]): number | null {
  return series.length === 0 ? null : sumBy(series, (point) => point.value) / series.length;
}
