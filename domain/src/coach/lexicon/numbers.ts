import { MEDICINE_PRODUCTS } from '../../dose/medicines';

/** Returns a pattern list of the numbers from `first` to `last`, in steps of one unit of the last decimal. */
function listNumbers(first: number, last: number, decimalCount = 0): string {
  const scale = 10 ** decimalCount;
  return Array.from({ length: Math.round((last - first) * scale) + 1 }, (_, index) =>
    (first + index / scale).toFixed(decimalCount),
  ).join(',');
}

export const NUMBER_CONCEPTS = {
  /** At or under 70 mg/dL, or its equivalent in mmol/L. */
  lowGlucose: `${listNumbers(20, 70)}, ${listNumbers(1, 3.9, 1)}, 2, 3`,
  /** The marketed strengths, which members name without a unit. */
  doseAmount: [...new Set(MEDICINE_PRODUCTS.flatMap((product) => product.strengthsMg))].join(','),
  rapidPulse: listNumbers(110, 220),
  manyTimes: `${listNumbers(4, 30)}, four, five, six, seven, eight, nine, ten, twelve, dozen, many, multiple, countless, several`,
  manyDays: `${listNumbers(7, 30)}, seven, eight, nine, ten, eleven, twelve`,
};
