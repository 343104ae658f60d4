import {
  parseNumber,
  parseWeight,
  RANGES,
  type LocalDate,
  type TitrationStep,
  type VolumeUnit,
} from '@evenweek/domain';

import {
  getErrorMessage,
  getErrors,
  type FormErrors,
  type FormResult,
} from '@/features/forms/formResult';
import {
  getHighDoseQuestion,
  parseMedicine,
  parseSchedule,
  type Medicine,
  type ScheduleSettings,
} from '@/features/medication/medicineForm';
import { parseFoodPreferences, type FoodPreferences } from '@/features/profile/foodForm';
import {
  parseBody,
  parseLimits,
  parsePerson,
  type Body,
  type Limits,
  type Person,
} from '@/features/profile/profileForms';

import type { OnboardingValues } from './onboardingDraft';

type StepSetup = Pick<TitrationStep, 'doseMg' | 'startDate'>;

export interface OnboardingAnswers {
  medicine: Medicine;
  doseMg: number;
  schedule: ScheduleSettings;
  startDate: LocalDate;
  lastDoseDate: LocalDate | null;
  titrationSteps: StepSetup[];
  person: Person;
  body: Body;
  weightKg: number;
  volumeUnit: VolumeUnit;
  limits: Limits;
  foodPreferences: FoodPreferences;
}

/** Returns the question about an unusually high amount, or null if the amount is usual or invalid. */
export function findHighDoseQuestion(values: OnboardingValues): string | null {
  const medicine = parseMedicine(values);
  const dose = parseNumber(values.doseMg, RANGES.doseMg);
  return medicine.isValid && dose.isValid ? getHighDoseQuestion(medicine.value, dose.value) : null;
}

function findDateErrors(
  { hasStarted, startDate, lastDoseDate }: OnboardingValues,
  today: LocalDate,
): FormErrors<OnboardingValues> {
  if (hasStarted === null) return { hasStarted: 'Choose one to continue.' };
  if (!hasStarted) return startDate < today ? { startDate: 'Choose today or a later day.' } : {};
  if (lastDoseDate > today) return { lastDoseDate: 'Your last dose can’t be in the future.' };
  return startDate > lastDoseDate ? { startDate: 'This can’t be after your last dose.' } : {};
}

function parseTitrationSteps({
  titrationSteps,
}: OnboardingValues): FormResult<OnboardingValues, StepSetup[]> {
  const steps: StepSetup[] = [];
  for (const [index, { doseMg, startDate }] of titrationSteps.entries()) {
    const dose = parseNumber(doseMg, RANGES.doseMg);
    if (!dose.isValid)
      return { isValid: false, errors: { titrationSteps: `Step ${index + 1}: ${dose.message}` } };
    if (steps.some((step) => step.startDate === startDate))
      return {
        isValid: false,
        errors: { titrationSteps: `Step ${index + 1} starts on the same day as another step.` },
      };
    steps.push({ doseMg: dose.value, startDate });
  }
  return { isValid: true, value: steps };
}

/** Parses every answer. The errors of an invalid result cover all steps. */
export function parseOnboarding(
  values: OnboardingValues,
  today: LocalDate,
): FormResult<OnboardingValues, OnboardingAnswers> {
  const medicine = parseMedicine(values);
  const dose = parseNumber(values.doseMg, RANGES.doseMg);
  const schedule = parseSchedule(values);
  const steps = parseTitrationSteps(values);
  const person = parsePerson(values, today);
  const body = parseBody(values);
  const weight = parseWeight(values.weight, values.weightUnit);
  const limits = parseLimits(values, values.volumeUnit);
  const food = parseFoodPreferences(values);
  const isDoseUnconfirmed =
    findHighDoseQuestion(values) !== null && values.confirmedDoseMg !== values.doseMg;
  const errors: FormErrors<OnboardingValues> = {
    ...getErrors(medicine),
    ...getErrors(schedule),
    ...findDateErrors(values, today),
    ...getErrors(steps),
    ...getErrors(person),
    ...getErrors(body),
    ...getErrors(limits),
    ...getErrors(food),
    doseMg: getErrorMessage(dose),
    confirmedDoseMg: isDoseUnconfirmed ? 'Confirm the amount, or change it.' : undefined,
    weight: getErrorMessage(weight),
    hasAcceptedDisclaimer: values.hasAcceptedDisclaimer
      ? undefined
      : 'Please accept this to use Evenweek.',
  };
  const areAllParsed =
    medicine.isValid &&
    dose.isValid &&
    schedule.isValid &&
    steps.isValid &&
    person.isValid &&
    body.isValid &&
    weight.isValid &&
    limits.isValid &&
    food.isValid;
  if (!areAllParsed || Object.values(errors).some(Boolean)) return { isValid: false, errors };
  return {
    isValid: true,
    value: {
      medicine: medicine.value,
      doseMg: dose.value,
      schedule: schedule.value,
      startDate: values.startDate,
      lastDoseDate: values.hasStarted ? values.lastDoseDate : null,
      titrationSteps: steps.value,
      person: person.value,
      body: body.value,
      weightKg: weight.value,
      volumeUnit: values.volumeUnit,
      limits: limits.value,
      foodPreferences: food.value,
    },
  };
}
