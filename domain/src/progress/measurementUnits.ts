import {
  CM_PER_INCH,
  convertWeightToText,
  formatLength,
  formatNumber,
  formatWeight,
  KG_PER_LB,
  parseConverted,
  parseNumber,
  parseWeight,
  roundTo,
  type NumberResult,
  type QuantityText,
  type Units,
} from '../quantities';
import { MEASUREMENT_RANGES, type MeasurementType } from '../records';

export const MEASUREMENT_LABELS: Record<MeasurementType, string> = {
  weight_kg: 'Weight',
  waist_cm: 'Waist',
  strength_kg: 'Strength',
  steps: 'Steps',
};

/** The single unit in which a measurement is plotted. Stone is plotted in pounds. */
export interface MeasurementUnit {
  symbol: 'kg' | 'lb' | 'cm' | 'in' | 'steps';
  metricPerUnit: number;
}

export type BodyUnits = Pick<Units, 'weightUnit' | 'lengthUnit'>;

export function getMeasurementUnit(type: MeasurementType, units: BodyUnits): MeasurementUnit {
  if (type === 'steps') return { symbol: 'steps', metricPerUnit: 1 };
  if (type === 'waist_cm') {
    return { symbol: units.lengthUnit, metricPerUnit: units.lengthUnit === 'cm' ? 1 : CM_PER_INCH };
  }
  return units.weightUnit === 'kg'
    ? { symbol: 'kg', metricPerUnit: 1 }
    : { symbol: 'lb', metricPerUnit: KG_PER_LB };
}

/** Body weight can be in stone; a lifted weight never is. */
export function isMeasuredInStone(type: MeasurementType, units: BodyUnits): boolean {
  return type === 'weight_kg' && units.weightUnit === 'st';
}

/** Formats the metric `value`. Steps have no unit, because their label is one. */
export function formatMeasurement(type: MeasurementType, value: number, units: BodyUnits): string {
  if (type === 'steps') return formatNumber(value);
  if (type === 'waist_cm') return formatLength(value, units.lengthUnit);
  if (type === 'weight_kg') return formatWeight(value, units.weightUnit);
  return formatWeight(value, units.weightUnit === 'kg' ? 'kg' : 'lb');
}

/** Formats the metric `change` with its sign: "−1.2 kg", "+0.4 kg" or "0 kg". */
export function formatMeasurementChange(
  type: MeasurementType,
  change: number,
  units: BodyUnits,
): string {
  const magnitude = formatMeasurement(type, Math.abs(change), units);
  if (magnitude === formatMeasurement(type, 0, units)) return magnitude;
  return `${change < 0 ? '−' : '+'}${magnitude}`;
}

/** Parses `text` in the member's units and returns the metric value. */
export function parseMeasurement(
  type: MeasurementType,
  text: QuantityText,
  units: BodyUnits,
): NumberResult {
  if (type === 'weight_kg') return parseWeight(text, units.weightUnit);
  const { symbol, metricPerUnit } = getMeasurementUnit(type, units);
  return metricPerUnit === 1
    ? parseNumber(text.major, MEASUREMENT_RANGES[type])
    : parseConverted(text.major, MEASUREMENT_RANGES[type], symbol, metricPerUnit);
}

export function convertMeasurementToText(
  type: MeasurementType,
  value: number,
  units: BodyUnits,
): QuantityText {
  if (type === 'weight_kg') return convertWeightToText(value, units.weightUnit);
  const { metricPerUnit } = getMeasurementUnit(type, units);
  return { major: String(roundTo(value / metricPerUnit, 1)), minor: '' };
}
