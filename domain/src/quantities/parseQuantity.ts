import { clamp, roundTo } from './formatNumber';
import { parseNumber, type NumberResult, type NumberRule } from './parseNumber';
import { RANGES } from './ranges';
import {
  CM_PER_INCH,
  convertToFeet,
  convertToStone,
  INCHES_PER_FOOT,
  KG_PER_LB,
  LB_PER_STONE,
  ML_PER_FL_OZ,
  type LengthUnit,
  type VolumeUnit,
  type WeightUnit,
} from './units';

/** The text of a quantity field. `minor` holds the pounds after stone, or the inches after feet. */
export interface QuantityText {
  major: string;
  minor: string;
}

/** Parses `text` in `unit` and returns the metric value. `metricRule` gives the range in metric units. */
export function parseConverted(
  text: string,
  metricRule: NumberRule,
  unit: string,
  metricPerUnit: number,
): NumberResult {
  const result = parseNumber(text, {
    minimum: Math.round(metricRule.minimum / metricPerUnit),
    maximum: Math.round(metricRule.maximum / metricPerUnit),
    unit,
  });
  if (!result.isValid) return result;
  return {
    isValid: true,
    value: clamp(result.value * metricPerUnit, metricRule.minimum, metricRule.maximum),
  };
}

function parseCompound(
  text: QuantityText,
  majorRule: NumberRule,
  minorUnit: string,
  minorPerMajor: number,
  metricPerMinor: number,
): NumberResult {
  const major = parseNumber(text.major, { ...majorRule, isInteger: true });
  if (!major.isValid) return major;
  const minor = parseNumber(text.minor.trim() || '0', {
    minimum: 0,
    maximum: minorPerMajor - 0.1,
    unit: minorUnit,
  });
  if (!minor.isValid) return minor;
  return { isValid: true, value: (major.value * minorPerMajor + minor.value) * metricPerMinor };
}

/** Returns the weight in kilograms. */
export function parseWeight(text: QuantityText, unit: WeightUnit): NumberResult {
  if (unit === 'kg') return parseNumber(text.major, RANGES.weightKg);
  if (unit === 'lb') return parseConverted(text.major, RANGES.weightKg, 'lb', KG_PER_LB);
  return parseCompound(
    text,
    { minimum: 5, maximum: 61, unit: 'st' },
    'lb',
    LB_PER_STONE,
    KG_PER_LB,
  );
}

/** Returns the height in centimetres. */
export function parseHeight(text: QuantityText, unit: LengthUnit): NumberResult {
  if (unit === 'cm') return parseNumber(text.major, RANGES.heightCm);
  return parseCompound(
    text,
    { minimum: 4, maximum: 7, unit: 'ft' },
    'in',
    INCHES_PER_FOOT,
    CM_PER_INCH,
  );
}

/** Returns the volume in millilitres. */
export function parseVolume(text: string, unit: VolumeUnit, metricRule: NumberRule): NumberResult {
  if (unit === 'ml') return parseNumber(text, metricRule);
  return parseConverted(text, metricRule, 'fl oz', ML_PER_FL_OZ);
}

export function convertWeightToText(weightKg: number, unit: WeightUnit): QuantityText {
  if (unit === 'st') {
    const { stone, pounds } = convertToStone(weightKg);
    return { major: String(stone), minor: String(pounds) };
  }
  return { major: String(roundTo(unit === 'kg' ? weightKg : weightKg / KG_PER_LB, 1)), minor: '' };
}

export function convertHeightToText(heightCm: number, unit: LengthUnit): QuantityText {
  if (unit === 'cm') return { major: String(roundTo(heightCm, 1)), minor: '' };
  const { feet, inches } = convertToFeet(heightCm);
  return { major: String(feet), minor: String(inches) };
}

export function convertVolumeToText(volumeMl: number, unit: VolumeUnit): string {
  return String(unit === 'ml' ? Math.round(volumeMl) : roundTo(volumeMl / ML_PER_FL_OZ, 1));
}
