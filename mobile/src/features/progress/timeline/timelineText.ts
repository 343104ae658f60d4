import {
  findNearestPoint,
  formatMeasurement,
  formatMeasurementChange,
  MEASUREMENT_LABELS,
  MEASUREMENT_TYPES,
  type BodyUnits,
  type LocalDate,
  type MeasurementType,
  type Timeline,
} from '@evenweek/domain';

import { formatEntryDate } from '../formatEntryDate';

export interface TimelineContext {
  timeline: Timeline;
  units: BodyUnits;
  today: LocalDate;
}

/** Describes the entry nearest to `date`, naming its own date when that differs. */
export function describeNearestEntry(
  { timeline, units, today }: TimelineContext,
  type: MeasurementType,
  date: LocalDate,
): string | null {
  const point = findNearestPoint(timeline.series[type], date);
  if (!point) return null;
  const value = formatMeasurement(type, point.value, units);
  return point.localDate === date
    ? value
    : `${value} on ${formatEntryDate(point.localDate, today)}`;
}

/** Describes a whole series: its change, or for steps its mean. */
export function describeSeries(
  { timeline, units, today }: TimelineContext,
  type: MeasurementType,
): string | null {
  const points = timeline.series[type];
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;
  const firstDate = formatEntryDate(first.localDate, today);
  if (first === last) return `${formatMeasurement(type, first.value, units)} on ${firstDate}`;
  if (type === 'steps')
    return `${formatMeasurement(type, timeline.meanSteps ?? 0, units)} on average`;
  return `${formatMeasurementChange(type, last.value - first.value, units)} since ${firstDate}`;
}

/** The text alternative of the chart. */
export function describeTimeline(context: TimelineContext): string {
  const descriptions = MEASUREMENT_TYPES.flatMap((type) => {
    const description = describeSeries(context, type);
    return description ? `${MEASUREMENT_LABELS[type]}: ${description}` : [];
  });
  return `Progress chart. ${descriptions.join('. ')}`;
}
