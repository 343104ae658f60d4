import {
  computeSeriesMean,
  computeTrend,
  countPeriodDays,
  createDailySeries,
  isInPeriod,
  sampleSeries,
  TREND_BANDWIDTH_DAYS,
  TREND_KERNEL_RADIUS,
  type DatedValue,
  type DatePeriod,
} from './series';
import type { Measurement, MeasurementType } from '../records';
import { addDaysToDate, type LocalDate } from '../time';

export interface Timeline {
  period: DatePeriod;
  series: Record<MeasurementType, DatedValue[]>;
  /** One point for each point of `series.weight_kg`. */
  weightTrend: DatedValue[];
  /** The mean of every logged day in the period, including those that `series` omits. */
  meanSteps: number | null;
}

/** Weigh-ins this many days before a range still shape the start of its trend. */
export const TIMELINE_LEAD_IN_DAYS = TREND_KERNEL_RADIUS * TREND_BANDWIDTH_DAYS;
/** About one point for every two points of a phone's width. */
const MAX_POINT_COUNT = 150;
const MIN_PERIOD_DAYS = 7;
/** Over years the kernel widens with the period, to keep the line equally smooth on screen. */
const BANDWIDTHS_PER_PERIOD = 60;

/**
 * Prepares `entries` for plotting from `rangeStartDate` (null for all time) to `today`. The period
 * starts at the first entry when that is later, so that a short history fills the chart.
 */
export function buildTimeline(
  entries: readonly Omit<Measurement, 'id'>[],
  rangeStartDate: LocalDate | null,
  today: LocalDate,
): Timeline {
  const dates = entries.map((entry) => entry.localDate).sort();
  const lastDate = dates.at(-1) ?? today;
  // After travel westwards, the last entry can be dated tomorrow.
  const endDate = lastDate > today ? lastDate : today;
  const latestStartDate = addDaysToDate(endDate, 1 - MIN_PERIOD_DAYS);
  const firstDate = dates.find((date) => date >= (rangeStartDate ?? '')) ?? latestStartDate;
  const period = { startDate: firstDate < latestStartDate ? firstDate : latestStartDate, endDate };

  const getDailySeries = (type: MeasurementType): DatedValue[] =>
    createDailySeries(entries.filter((entry) => entry.type === type));
  const selectPoints = (series: readonly DatedValue[]): DatedValue[] =>
    sampleSeries(
      series.filter((point) => isInPeriod(point.localDate, period)),
      MAX_POINT_COUNT,
    );

  const allWeights = getDailySeries('weight_kg');
  const leadInWeights = allWeights.filter((point) => point.localDate < period.startDate);
  const weights = selectPoints(allWeights);
  const bandwidthDays = Math.max(
    TREND_BANDWIDTH_DAYS,
    Math.round(countPeriodDays(period) / BANDWIDTHS_PER_PERIOD),
  );
  const steps = getDailySeries('steps').filter((point) => isInPeriod(point.localDate, period));
  return {
    period,
    meanSteps: computeSeriesMean(steps),
    series: {
      weight_kg: weights,
      waist_cm: selectPoints(getDailySeries('waist_cm')),
      strength_kg: selectPoints(getDailySeries('strength_kg')),
      steps: selectPoints(steps),
    },
    weightTrend: computeTrend([...leadInWeights, ...weights], bandwidthDays).slice(
      leadInWeights.length,
    ),
  };
}
