import { clamp, RANGES } from '../quantities';
import type { Profile, Sex, TargetOverrides } from '../records';
import type { LocalDate } from '../time';

export interface Targets {
  proteinG: number;
  fibreG: number;
  waterMl: number;
  kcal: number;
}

export interface TargetInput {
  profile: Pick<
    Profile,
    'sex' | 'birthYear' | 'heightCm' | 'goalWeightKg' | 'isPregnantOrBreastfeeding'
  >;
  /** The latest weight; null falls back to the goal weight. */
  weightKg: number | null;
  today: LocalDate;
}

const PROTEIN_G_PER_KG = 1.2;
const MINIMUM_PROTEIN_G = 60;
const WATER_ML_PER_KG = 35;
const ACTIVITY_FACTOR = 1.3;
const ENERGY_DEFICIT_KCAL = 500;
const MINIMUM_GOAL_BMI = 18.5;
export const MINIMUM_AGE_YEARS = 18;

const FIBRE_G: Record<Sex, number> = { female: 25, male: 30, unspecified: 28 };
const MINIMUM_KCAL: Record<Sex, number> = { female: 1400, male: 1700, unspecified: 1400 };
/** The constant term of the Mifflin-St Jeor equation; unspecified is the mean of the other two. */
const RESTING_KCAL_OFFSET: Record<Sex, number> = { female: -161, male: 5, unspecified: -78 };

export function computeTargets({ profile, weightKg, today }: TargetInput): Targets {
  const { sex, heightCm, goalWeightKg, isPregnantOrBreastfeeding } = profile;
  const currentWeightKg = weightKg ?? goalWeightKg;
  const ageYears = Number(today.slice(0, 4)) - profile.birthYear;
  const restingKcal =
    10 * currentWeightKg + 6.25 * heightCm - 5 * ageYears + RESTING_KCAL_OFFSET[sex];
  const deficitKcal = isPregnantOrBreastfeeding ? 0 : ENERGY_DEFICIT_KCAL;
  const proteinWeightKg = isPregnantOrBreastfeeding ? currentWeightKg : goalWeightKg;
  return {
    proteinG: clamp(
      Math.round(PROTEIN_G_PER_KG * proteinWeightKg),
      MINIMUM_PROTEIN_G,
      RANGES.proteinTargetG.maximum,
    ),
    fibreG: FIBRE_G[sex],
    waterMl: clamp(
      Math.round(WATER_ML_PER_KG * currentWeightKg),
      RANGES.waterTargetMl.minimum,
      RANGES.waterTargetMl.maximum,
    ),
    kcal: Math.max(MINIMUM_KCAL[sex], Math.round(restingKcal * ACTIVITY_FACTOR - deficitKcal)),
  };
}

/** Returns the computed targets with the member's overrides applied. */
export function resolveTargets(
  input: TargetInput,
  overrides: Omit<TargetOverrides, 'id'>,
): Targets {
  const computed = computeTargets(input);
  return {
    proteinG: overrides.proteinG ?? computed.proteinG,
    fibreG: overrides.fibreG ?? computed.fibreG,
    waterMl: overrides.waterMl ?? computed.waterMl,
    kcal: computed.kcal,
  };
}

export function getMinimumGoalWeightKg(heightCm: number): number {
  return MINIMUM_GOAL_BMI * (heightCm / 100) ** 2;
}
