import { parseNumber, RANGES, type FoodItem, type NumberRule } from '@evenweek/domain';

import type { FormErrors, FormResult } from '@/features/forms/formResult';

export interface FoodFormValues {
  name: string;
  proteinG: string;
  fibreG: string;
  kcal: string;
  grams: string;
}

type FigureName = Exclude<keyof FoodFormValues, 'name'>;

/** Pure fat has 9; the rest allows for rounding on labels. */
const MAX_KCAL_PER_GRAM = 10;

const FIGURE_RULES: Record<FigureName, NumberRule> = {
  proteinG: { minimum: 0, maximum: 500, unit: 'g' },
  fibreG: { minimum: 0, maximum: 200, unit: 'g' },
  kcal: { minimum: 0, maximum: 10_000, unit: 'kcal', isInteger: true },
  grams: RANGES.foodGrams,
};

/** A blank fibre figure is unknown, and a blank weight is stored as 0. */
export function parseFoodForm(values: FoodFormValues): FormResult<FoodFormValues, FoodItem> {
  const errors: FormErrors<FoodFormValues> = {};
  function parseFigure(figureName: FigureName, isRequired: boolean): number | null {
    if (!isRequired && values[figureName].trim() === '') return null;
    const result = parseNumber(values[figureName], FIGURE_RULES[figureName]);
    if (result.isValid) return result.value;
    errors[figureName] = result.message;
    return null;
  }

  const item = {
    name: values.name.trim(),
    proteinG: parseFigure('proteinG', true) ?? 0,
    fibreG: parseFigure('fibreG', false),
    kcal: parseFigure('kcal', true) ?? 0,
    grams: parseFigure('grams', false) ?? 0,
  };
  if (item.name === '') errors.name = 'Give this food a name.';
  const minimumGrams = Math.max(item.proteinG + (item.fibreG ?? 0), item.kcal / MAX_KCAL_PER_GRAM);
  if (item.grams > 0 && item.grams < minimumGrams)
    errors.grams = 'That’s too light for the figures above.';
  return Object.keys(errors).length > 0
    ? { isValid: false, errors }
    : { isValid: true, value: item };
}
