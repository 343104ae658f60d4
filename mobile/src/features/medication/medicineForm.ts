import {
  findMedicineProduct,
  formatDose,
  getHighestStrengthMg,
  parseNumber,
  RANGES,
  type Frequency,
  type Ingredient,
  type LocalTime,
  type Medication,
  type Route,
} from '@evenweek/domain';

import { getErrorMessage, type FormResult } from '@/features/forms/formResult';

export const OTHER_PRODUCT_ID = 'other';

export interface MedicineValues {
  /** A product id, OTHER_PRODUCT_ID, or null before the member chooses. */
  productId: string | null;
  otherName: string;
  otherIngredient: Ingredient;
  otherRoute: Route;
}
export type Medicine = Pick<Medication, 'productId' | 'name' | 'ingredient' | 'route'>;

export const EMPTY_MEDICINE_VALUES: MedicineValues = {
  productId: null,
  otherName: '',
  otherIngredient: 'other',
  otherRoute: 'injection',
};

export function parseMedicine(values: MedicineValues): FormResult<MedicineValues, Medicine> {
  const product = findMedicineProduct(values.productId);
  if (product)
    return {
      isValid: true,
      value: {
        productId: product.id,
        name: product.name,
        ingredient: product.ingredient,
        route: product.route,
      },
    };
  if (values.productId === null)
    return { isValid: false, errors: { productId: 'Choose your medicine to continue.' } };
  const name = values.otherName.trim();
  if (name === '') return { isValid: false, errors: { otherName: 'Enter the medicine’s name.' } };
  return {
    isValid: true,
    value: { productId: null, name, ingredient: values.otherIngredient, route: values.otherRoute },
  };
}

/** Returns the question to ask about an amount above the medicine's highest strength, or null. */
export function getHighDoseQuestion(medicine: Medicine, doseMg: number): string | null {
  const highestStrengthMg = getHighestStrengthMg(medicine);
  if (highestStrengthMg === null || doseMg <= highestStrengthMg) return null;
  return `${formatDose(doseMg)} is more than the highest strength we know for ${medicine.name}, ${formatDose(highestStrengthMg)}. Check that it’s in milligrams, not units or clicks.`;
}

export interface ScheduleValues {
  frequency: Frequency;
  shotWeekday: number | null;
  intervalDays: string;
  doseTime: LocalTime;
}
export type ScheduleSettings = Pick<
  Medication,
  'frequency' | 'shotWeekday' | 'intervalDays' | 'doseTime'
>;

export const EMPTY_SCHEDULE_VALUES: ScheduleValues = {
  frequency: 'weekly',
  shotWeekday: null,
  intervalDays: '',
  doseTime: '09:00',
};

const DEFAULT_WEEKDAY = 1;
const DEFAULT_INTERVAL_DAYS = 7;

export function parseSchedule({
  frequency,
  shotWeekday,
  intervalDays,
  doseTime,
}: ScheduleValues): FormResult<ScheduleValues, ScheduleSettings> {
  if (frequency === 'weekly' && shotWeekday === null)
    return { isValid: false, errors: { shotWeekday: 'Choose a day.' } };
  const interval = frequency === 'interval' ? parseNumber(intervalDays, RANGES.intervalDays) : null;
  if (interval && !interval.isValid)
    return { isValid: false, errors: { intervalDays: getErrorMessage(interval) } };
  return {
    isValid: true,
    value: {
      frequency,
      shotWeekday: shotWeekday ?? DEFAULT_WEEKDAY,
      intervalDays: interval?.value ?? DEFAULT_INTERVAL_DAYS,
      doseTime,
    },
  };
}

export function convertScheduleToValues({
  frequency,
  shotWeekday,
  intervalDays,
  doseTime,
}: ScheduleSettings): ScheduleValues {
  return { frequency, shotWeekday, intervalDays: String(intervalDays), doseTime };
}
