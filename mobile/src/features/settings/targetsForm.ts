import {
  convertVolumeToText,
  parseNumber,
  parseVolume,
  RANGES,
  type Profile,
  type TargetOverrides,
  type VolumeUnit,
} from '@evenweek/domain';

import { getErrorMessage, getErrors, type FormResult } from '@/features/forms/formResult';
import { parseLimits, type LimitValues } from '@/features/profile/profileForms';

/** An empty target follows the computed one. */
export interface TargetValues extends LimitValues {
  protein: string;
  fibre: string;
  water: string;
}

export function convertTargetsToValues(
  { hasProteinLimit, hasFluidLimit, volumeUnit }: Profile,
  { proteinG, fibreG, waterMl }: TargetOverrides,
): TargetValues {
  const protein = String(proteinG ?? '');
  const water = waterMl === null ? '' : convertVolumeToText(waterMl, volumeUnit);
  return {
    hasProteinLimit,
    hasFluidLimit,
    proteinLimit: hasProteinLimit ? protein : '',
    fluidLimit: hasFluidLimit ? water : '',
    protein: hasProteinLimit ? '' : protein,
    fibre: String(fibreG ?? ''),
    water: hasFluidLimit ? '' : water,
  };
}

/** A clinician's limit replaces the member's own target. */
export function parseTargets(
  values: TargetValues,
  volumeUnit: VolumeUnit,
): FormResult<TargetValues, TargetOverrides> {
  const limits = parseLimits(values, volumeUnit);
  const protein =
    values.protein.trim() && !values.hasProteinLimit
      ? parseNumber(values.protein, RANGES.proteinTargetG)
      : null;
  const fibre = values.fibre.trim() ? parseNumber(values.fibre, RANGES.fibreTargetG) : null;
  const water =
    values.water.trim() && !values.hasFluidLimit
      ? parseVolume(values.water, volumeUnit, RANGES.waterTargetMl)
      : null;
  if (
    !limits.isValid ||
    protein?.isValid === false ||
    fibre?.isValid === false ||
    water?.isValid === false
  ) {
    return {
      isValid: false,
      errors: {
        ...getErrors(limits),
        protein: getErrorMessage(protein),
        fibre: getErrorMessage(fibre),
        water: getErrorMessage(water),
      },
    };
  }
  return {
    isValid: true,
    value: {
      id: 'targetOverrides',
      proteinG: limits.value.proteinG ?? protein?.value ?? null,
      fibreG: fibre?.value ?? null,
      waterMl: limits.value.waterMl ?? water?.value ?? null,
    },
  };
}
