import {
  DEFAULT_PREFERENCES,
  getDefaultUnits,
  type LocalDate,
  type QuantityText,
  type VolumeUnit,
} from '@evenweek/domain';

import type { LocalValue } from '@/db/localValues';
import {
  EMPTY_MEDICINE_VALUES,
  EMPTY_SCHEDULE_VALUES,
  type MedicineValues,
  type ScheduleValues,
} from '@/features/medication/medicineForm';
import { convertPreferencesToValues, type FoodValues } from '@/features/profile/foodForm';
import {
  EMPTY_QUANTITY,
  type BodyValues,
  type LimitValues,
  type PersonValues,
} from '@/features/profile/profileForms';

export interface TitrationStepValues {
  doseMg: string;
  startDate: LocalDate;
}

export interface OnboardingValues
  extends MedicineValues, ScheduleValues, PersonValues, BodyValues, LimitValues, FoodValues {
  doseMg: string;
  /** The text of an unusually high amount that the member has confirmed. */
  confirmedDoseMg: string | null;
  hasStarted: boolean | null;
  startDate: LocalDate;
  lastDoseDate: LocalDate;
  titrationSteps: TitrationStepValues[];
  weight: QuantityText;
  volumeUnit: VolumeUnit;
  hasAcceptedDisclaimer: boolean;
}

export interface OnboardingDraft {
  stepIndex: number;
  values: OnboardingValues;
}

/** Saved after each edit, so that onboarding resumes where it stopped. */
export const ONBOARDING_DRAFT: LocalValue<OnboardingDraft | null> = {
  key: 'onboardingDraft',
  defaultValue: null,
};

/** True from the end of onboarding until the paywall is closed. */
export const IS_PAYWALL_PENDING: LocalValue<boolean> = {
  key: 'isPaywallPending',
  defaultValue: false,
};

export function createInitialValues(region: string | null, today: LocalDate): OnboardingValues {
  return {
    ...EMPTY_MEDICINE_VALUES,
    ...EMPTY_SCHEDULE_VALUES,
    ...getDefaultUnits(region),
    ...convertPreferencesToValues(DEFAULT_PREFERENCES),
    doseMg: '',
    confirmedDoseMg: null,
    hasStarted: null,
    startDate: today,
    lastDoseDate: today,
    titrationSteps: [],
    sex: null,
    birthYear: '',
    cycleTracking: false,
    height: EMPTY_QUANTITY,
    weight: EMPTY_QUANTITY,
    goalWeight: EMPTY_QUANTITY,
    hasProteinLimit: false,
    proteinLimit: '',
    hasFluidLimit: false,
    fluidLimit: '',
    hasAcceptedDisclaimer: false,
  };
}
