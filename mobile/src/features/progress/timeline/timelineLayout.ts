import {
  clipDoseSteps,
  countDaysBetween,
  formatDose,
  formatNumber,
  getMeasurementUnit,
  isMeasuredInStone,
  LB_PER_STONE,
  MEASUREMENT_TYPES,
  roundTo,
  type BodyUnits,
  type DatedValue,
  type DoseStep,
  type LocalDate,
  type MeasurementType,
  type Timeline,
} from '@evenweek/domain';
import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';

import { listDateTicks } from '@/design/charts/dateTicks';
import { selectSpacedItems } from '@/design/charts/selectSpacedItems';

export const WEIGHT_PLOT_HEIGHT = 168;
export const LANE_LABEL_HEIGHT = 30;
const LANE_PLOT_HEIGHT = 28;
export const LANE_HEIGHT = LANE_LABEL_HEIGHT + LANE_PLOT_HEIGHT;
/** The space to the right of the plots, for the weight labels. */
export const AXIS_WIDTH = 44;

const POINT_INSET = 4;
const BAND_LABEL_HEIGHT = 26;
const BAND_GAP = 2;
const BAND_LABEL_WIDTH_PER_CHARACTER = 7.5;
const DATE_LABEL_GAP = 44;
const MIN_WEIGHT_SPAN = 3;
const MAX_LANE_DOT_COUNT = 20;

export interface Lane {
  type: MeasurementType;
  linePath: string;
  /** Zero-length segments, which round caps turn into dots: one element instead of one per point. */
  pointsPath: string;
}

export interface TimelineLayout {
  plotWidth: number;
  height: number;
  weight: Lane & { lastPoint: { x: number; y: number } | null };
  lanes: Lane[];
  bands: { x: number; width: number; label: string | null }[];
  weightTicks: { y: number; label: string }[];
  dateTicks: { x: number; label: string }[];
  /** Every date that has an entry, oldest first, with the trend's height there. */
  stops: { date: LocalDate; x: number; y: number }[];
}

type GetX = (date: LocalDate) => number;

function createPaths(
  points: readonly DatedValue[],
  linePoints: readonly DatedValue[],
  getX: GetX,
  getY: (value: number) => number,
): Omit<Lane, 'type'> {
  const createLine = line<DatedValue>(
    (point) => getX(point.localDate),
    (point) => getY(point.value),
  ).curve(curveMonotoneX);
  return {
    linePath: createLine(linePoints) ?? '',
    pointsPath: points
      .map((point) => `M${getX(point.localDate)} ${roundTo(getY(point.value), 1)}h0.01`)
      .join(''),
  };
}

function createLane(type: MeasurementType, points: readonly DatedValue[], getX: GetX): Lane {
  const values = points.map((point) => point.value);
  const getY = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [LANE_PLOT_HEIGHT - POINT_INSET, POINT_INSET + 2],
  );
  return {
    type,
    ...createPaths(points.length > MAX_LANE_DOT_COUNT ? [] : points, points, getX, getY),
  };
}

/** Returns round values in the member's unit. Stone is plotted in pounds, and ticks divide a stone. */
function listWeightTicks(
  minimum: number,
  maximum: number,
  isStone: boolean,
): { value: number; label: string }[] {
  if (!isStone) {
    return scaleLinear()
      .domain([minimum, maximum])
      .ticks(3)
      .map((value) => ({ value, label: formatNumber(value, 1) }));
  }
  const idealStep = (maximum - minimum) / 4;
  const step =
    [1, 2, 7].find((pounds) => pounds >= idealStep) ??
    LB_PER_STONE * Math.ceil(idealStep / LB_PER_STONE);
  const ticks = [];
  for (let value = Math.ceil(minimum / step) * step; value <= maximum; value += step) {
    ticks.push({
      value,
      label: `${Math.floor(value / LB_PER_STONE)}st ${value % LB_PER_STONE || ''}`.trim(),
    });
  }
  return ticks;
}

function createBands(
  steps: readonly DoseStep[],
  { period }: Timeline,
  getX: GetX,
  plotWidth: number,
): TimelineLayout['bands'] {
  return clipDoseSteps(steps, period).map((step) => {
    const x = step.startDate === period.startDate ? 0 : getX(step.startDate);
    const endX = step.endDate === period.endDate ? plotWidth : getX(step.endDate) - BAND_GAP;
    const label = formatDose(step.doseMg);
    const width = Math.max(1, endX - x);
    return {
      x,
      width,
      label: width >= label.length * BAND_LABEL_WIDTH_PER_CHARACTER ? label : null,
    };
  });
}

export function createTimelineLayout(
  timeline: Timeline,
  steps: readonly DoseStep[],
  units: BodyUnits,
  width: number,
): TimelineLayout {
  const { period, series, weightTrend } = timeline;
  const plotWidth = width - AXIS_WIDTH;
  const dayScale = scaleLinear(
    [0, countDaysBetween(period.startDate, period.endDate)],
    [POINT_INSET, plotWidth - POINT_INSET],
  );
  const getX: GetX = (date) => roundTo(dayScale(countDaysBetween(period.startDate, date)), 1);

  const { metricPerUnit } = getMeasurementUnit('weight_kg', units);
  const weights = [...series.weight_kg, ...weightTrend].map((point) => point.value / metricPerUnit);
  const [lowest, highest] =
    weights.length > 0 ? [Math.min(...weights), Math.max(...weights)] : [0, 0];
  // A minimum span keeps ordinary daily variation from filling the plot.
  const padding = Math.max(0.08 * (highest - lowest), (MIN_WEIGHT_SPAN - (highest - lowest)) / 2);
  const weightScale = scaleLinear(
    [lowest - padding, highest + padding],
    [WEIGHT_PLOT_HEIGHT - BAND_LABEL_HEIGHT, 2 * POINT_INSET],
  );
  const getY = (weightKg: number): number => weightScale(weightKg / metricPerUnit);
  const trendPoints = weightTrend.map((point) => ({
    x: getX(point.localDate),
    y: getY(point.value),
  }));
  const getTrendY = scaleLinear(
    trendPoints.map(({ x }) => x),
    trendPoints.map(({ y }) => y),
  ).clamp(true);

  const lanes = MEASUREMENT_TYPES.filter(
    (type) => type !== 'weight_kg' && series[type].length > 0,
  ).map((type) => createLane(type, series[type], getX));
  const entryDates = new Set(
    Object.values(series).flatMap((points) => points.map((point) => point.localDate)),
  );
  const dateTicks = listDateTicks(period.startDate, period.endDate, 5)
    .map(({ date, label }) => ({ x: getX(date), label }))
    .filter(({ x }) => x > DATE_LABEL_GAP / 3);
  const weightTicks =
    weights.length > 0
      ? listWeightTicks(lowest - padding, highest + padding, isMeasuredInStone('weight_kg', units))
      : [];

  return {
    plotWidth,
    height: WEIGHT_PLOT_HEIGHT + lanes.length * LANE_HEIGHT,
    weight: {
      type: 'weight_kg',
      ...createPaths(series.weight_kg, weightTrend, getX, getY),
      lastPoint: trendPoints.at(-1) ?? null,
    },
    lanes,
    bands: createBands(steps, timeline, getX, plotWidth),
    weightTicks: weightTicks.map(({ value, label }) => ({ y: weightScale(value), label })),
    dateTicks: selectSpacedItems(
      [{ x: plotWidth - POINT_INSET, label: 'Today' }, ...dateTicks],
      DATE_LABEL_GAP,
    ),
    stops: [...entryDates].sort().map((date) => ({
      date,
      x: getX(date),
      y:
        trendPoints.length > 1
          ? getTrendY(getX(date))
          : (trendPoints[0]?.y ?? WEIGHT_PLOT_HEIGHT / 2),
    })),
  };
}
