import { formatNumber } from '@evenweek/domain';

interface Nutrients {
  proteinG: number;
  fibreG: number | null;
  kcal: number;
}

const MAX_GRAMS_WITH_DECIMAL = 10;

function formatGrams(grams: number): string {
  return formatNumber(grams, grams < MAX_GRAMS_WITH_DECIMAL ? 1 : 0);
}

// Each figure is joined to its unit by a no-break space.
export function formatProtein({ proteinG }: Nutrients): string {
  return `${formatGrams(proteinG)}\u00a0g protein`;
}

export function formatFibreAndEnergy({ fibreG, kcal }: Nutrients): string {
  const fibreText = fibreG === null ? 'fibre unknown' : `${formatGrams(fibreG)}\u00a0g\u00a0fibre`;
  return `${fibreText} · ${formatNumber(kcal)}\u00a0kcal`;
}

export function formatNutrients(nutrients: Nutrients): string {
  return `${formatProtein(nutrients)} · ${formatFibreAndEnergy(nutrients)}`;
}
