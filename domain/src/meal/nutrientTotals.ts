import { sumBy } from '../quantities';

export interface NutrientTotals {
  proteinG: number;
  fibreG: number;
  kcal: number;
}

/** Sums the nutrients of `items`. An unknown fibre figure adds nothing. */
export function sumNutrients(
  items: readonly { proteinG: number; fibreG: number | null; kcal: number }[],
): NutrientTotals {
  return {
    proteinG: sumBy(items, (item) => item.proteinG),
    fibreG: sumBy(items, (item) => item.fibreG ?? 0),
    kcal: sumBy(items, (item) => item.kcal),
  };
}
