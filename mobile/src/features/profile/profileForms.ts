import {
  formatWeight,
  getMinimumGoalWeightKg,
  MINIMUM_AGE_YEARS,
  parseHeight,
  parseNumber,
  parseVolume,
  parseWeight,
  RANGES,
  type LengthUnit,
  type LocalDate,
  type NumberResult,
  type Profile,
  type QuantityText,
  type Sex,
  type VolumeUnit,
  type WeightUnit,
} from '@evenweek/domain';

import { getErrorMessage, type FormResult } from '@/features/forms/formResult';

const MAXIMUM_AGE_YEARS = 120;

export const EMPTY_QUANTITY: QuantityText = { major: '', minor: '' };

export interface PersonValues {
  sex: Sex | null;
  birthYear: string;
  cycleTracking: boolean;
}
export type Person = Pick<Profile, 'sex' | 'birthYear' | 'cycleTracking'>;

function parseBirthYear(text: string, today: LocalDate): NumberResult {
  const currentYear = Number(today.slice(0, 4));
  const result = parseNumber(text, {
    minimum: currentYear - MAXIMUM_AGE_YEARS,
    maximum: currentYear,
    isInteger: true,
  });
  if (!result.isValid)
    return { isValid: false, message: 'Enter the year with four digits, such as 1982.' };
  if (currentYear - result.value < MINIMUM_AGE_YEARS)
    return {
      isValid: false,
      message: `Evenweek is for adults, aged ${MINIMUM_AGE_YEARS} and over.`,
    };
  return result;
}

export function parsePerson(
  { sex, birthYear, cycleTracking }: PersonValues,
  today: LocalDate,
): FormResult<PersonValues, Person> {
  const year = parseBirthYear(birthYear, today);
  if (sex === null || !year.isValid)
    return {
      isValid: false,
      errors: {
        sex: sex === null ? 'Choose one to continue.' : undefined,
        birthYear: getErrorMessage(year),
      },
    };
  return {
    isValid: true,
    value: { sex, birthYear: year.value, cycleTracking: cycleTracking && sex !== 'male' },
  };
}

export interface BodyValues {
  lengthUnit: LengthUnit;
  weightUnit: WeightUnit;
  height: QuantityText;
  goalWeight: QuantityText;
}
export type Body = Pick<Profile, 'lengthUnit' | 'weightUnit' | 'heightCm' | 'goalWeightKg'>;

export function parseBody({
  lengthUnit,
  weightUnit,
  ...values
}: BodyValues): FormResult<BodyValues, Body> {
  const height = parseHeight(values.height, lengthUnit);
  const goalWeight = parseWeight(values.goalWeight, weightUnit);
  if (!height.isValid || !goalWeight.isValid)
    return {
      isValid: false,
      errors: { height: getErrorMessage(height), goalWeight: getErrorMessage(goalWeight) },
    };
  const minimumGoalKg = getMinimumGoalWeightKg(height.value);
  if (goalWeight.value < minimumGoalKg) {
    const lowestGoal = formatWeight(Math.ceil(minimumGoalKg), weightUnit);
    return {
      isValid: false,
      errors: {
        goalWeight: `That’s lower than we can safely plan for at your height. Choose ${lowestGoal} or more, and talk to your prescriber about what’s right for you.`,
      },
    };
  }
  return {
    isValid: true,
    value: { lengthUnit, weightUnit, heightCm: height.value, goalWeightKg: goalWeight.value },
  };
}

export interface LimitValues {
  hasProteinLimit: boolean;
  proteinLimit: string;
  hasFluidLimit: boolean;
  fluidLimit: string;
}

/** A null figure means that no clinician has set one. */
export interface Limits {
  proteinG: number | null;
  waterMl: number | null;
}

export function parseLimits(
  values: LimitValues,
  volumeUnit: VolumeUnit,
): FormResult<LimitValues, Limits> {
  const protein = values.hasProteinLimit
    ? parseNumber(values.proteinLimit, RANGES.proteinLimitG)
    : null;
  const fluid = values.hasFluidLimit
    ? parseVolume(values.fluidLimit, volumeUnit, RANGES.fluidLimitMl)
    : null;
  if (protein?.isValid === false || fluid?.isValid === false)
    return {
      isValid: false,
      errors: { proteinLimit: getErrorMessage(protein), fluidLimit: getErrorMessage(fluid) },
    };
  return {
    isValid: true,
    value: { proteinG: protein?.value ?? null, waterMl: fluid?.value ?? null },
  };
}
