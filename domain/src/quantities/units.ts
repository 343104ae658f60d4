import { formatNumber, roundTo } from './formatNumber';

export const WEIGHT_UNITS = ['kg', 'lb', 'st'] as const;
export const LENGTH_UNITS = ['cm', 'in'] as const;
export const VOLUME_UNITS = ['ml', 'floz'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type LengthUnit = (typeof LENGTH_UNITS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];

export interface Units {
  weightUnit: WeightUnit;
  lengthUnit: LengthUnit;
  volumeUnit: VolumeUnit;
}

export const KG_PER_LB = 0.45359237;
export const LB_PER_STONE = 14;
export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;
export const ML_PER_FL_OZ = 29.5735295625;

/** `region` is an ISO 3166-1 alpha-2 code. */
export function getDefaultUnits(region: string | null): Units {
  if (region === 'US') return { weightUnit: 'lb', lengthUnit: 'in', volumeUnit: 'floz' };
  if (region === 'GB' || region === 'IE')
    return { weightUnit: 'st', lengthUnit: 'in', volumeUnit: 'ml' };
  return { weightUnit: 'kg', lengthUnit: 'cm', volumeUnit: 'ml' };
}

/** Rounds before dividing, so that 13.99 lb carries into the next stone. */
export function convertToStone(weightKg: number): { stone: number; pounds: number } {
  const totalPounds = roundTo(weightKg / KG_PER_LB, 1);
  return {
    stone: Math.floor(totalPounds / LB_PER_STONE),
    pounds: roundTo(totalPounds % LB_PER_STONE, 1),
  };
}

export function convertToFeet(lengthCm: number): { feet: number; inches: number } {
  const totalInches = roundTo(lengthCm / CM_PER_INCH, 1);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundTo(totalInches % INCHES_PER_FOOT, 1),
  };
}

export function formatWeight(weightKg: number, unit: WeightUnit): string {
  if (unit === 'kg') return `${formatNumber(weightKg, 1)} kg`;
  const { stone, pounds } = convertToStone(weightKg);
  if (unit === 'st' && stone > 0) return `${stone} st ${pounds} lb`;
  return `${formatNumber(weightKg / KG_PER_LB, 1)} lb`;
}

export function formatHeight(heightCm: number, unit: LengthUnit): string {
  if (unit === 'cm') return formatLength(heightCm, unit);
  const { feet, inches } = convertToFeet(heightCm);
  return `${feet} ft ${inches} in`;
}

export function formatLength(lengthCm: number, unit: LengthUnit): string {
  return `${formatNumber(unit === 'cm' ? lengthCm : lengthCm / CM_PER_INCH, 1)} ${unit}`;
}

export function formatVolume(volumeMl: number, unit: VolumeUnit): string {
  if (unit === 'floz') return `${formatNumber(volumeMl / ML_PER_FL_OZ)} fl oz`;
  return volumeMl >= 1000
    ? `${formatNumber(volumeMl / 1000, 2)} L`
    : `${formatNumber(volumeMl)} ml`;
}

/** Doses are never rounded for display. */
export function formatDose(doseMg: number): string {
  return `${doseMg} mg`;
}

/** Returns the volume that one tap on the water button logs: 250 ml, or 8 fl oz. */
export function getGlassVolumeMl(unit: VolumeUnit): number {
  return unit === 'floz' ? 8 * ML_PER_FL_OZ : 250;
}
