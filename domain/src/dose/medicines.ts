export const INGREDIENTS = [
  'semaglutide',
  'tirzepatide',
  'liraglutide',
  'dulaglutide',
  'orforglipron',
  'other',
] as const;
export type Ingredient = (typeof INGREDIENTS)[number];

export const ROUTES = ['injection', 'tablet'] as const;
export type Route = (typeof ROUTES)[number];

export const INGREDIENT_LABELS: Record<Ingredient, string> = {
  semaglutide: 'Semaglutide',
  tirzepatide: 'Tirzepatide',
  liraglutide: 'Liraglutide',
  dulaglutide: 'Dulaglutide',
  orforglipron: 'Orforglipron',
  other: 'Other',
};

/** From the US labels. Orforglipron uses the middle of its phase 1 range on day 28, 48.1 to 67.5 h. */
export const DEFAULT_HALF_LIFE_HOURS: Record<Ingredient, number> = {
  semaglutide: 168,
  tirzepatide: 120,
  liraglutide: 13,
  dulaglutide: 120,
  orforglipron: 58,
  other: 168,
};

export interface MedicineProduct {
  id: string;
  name: string;
  ingredient: Ingredient;
  route: Route;
  frequency: 'weekly' | 'daily';
  /** US strengths, offered as shortcuts. They are not a titration schedule. */
  strengthsMg: readonly number[];
}

const TIRZEPATIDE_STRENGTHS_MG = [2.5, 5, 7.5, 10, 12.5, 15];
const WEEKLY_INJECTION = { route: 'injection', frequency: 'weekly' } as const;
const DAILY_INJECTION = { route: 'injection', frequency: 'daily' } as const;
const DAILY_TABLET = { route: 'tablet', frequency: 'daily' } as const;

// prettier-ignore
export const MEDICINE_PRODUCTS: readonly MedicineProduct[] = [
  { id: 'wegovy-injection', name: 'Wegovy', ingredient: 'semaglutide', ...WEEKLY_INJECTION, strengthsMg: [0.25, 0.5, 1, 1.7, 2.4, 7.2] },
  { id: 'ozempic-injection', name: 'Ozempic', ingredient: 'semaglutide', ...WEEKLY_INJECTION, strengthsMg: [0.25, 0.5, 1, 2] },
  { id: 'mounjaro', name: 'Mounjaro', ingredient: 'tirzepatide', ...WEEKLY_INJECTION, strengthsMg: TIRZEPATIDE_STRENGTHS_MG },
  { id: 'zepbound', name: 'Zepbound', ingredient: 'tirzepatide', ...WEEKLY_INJECTION, strengthsMg: TIRZEPATIDE_STRENGTHS_MG },
  { id: 'trulicity', name: 'Trulicity', ingredient: 'dulaglutide', ...WEEKLY_INJECTION, strengthsMg: [0.75, 1.5, 3, 4.5] },
  { id: 'compounded-semaglutide', name: 'Compounded semaglutide', ingredient: 'semaglutide', ...WEEKLY_INJECTION, strengthsMg: [] },
  { id: 'compounded-tirzepatide', name: 'Compounded tirzepatide', ingredient: 'tirzepatide', ...WEEKLY_INJECTION, strengthsMg: [] },
  { id: 'saxenda', name: 'Saxenda', ingredient: 'liraglutide', ...DAILY_INJECTION, strengthsMg: [0.6, 1.2, 1.8, 2.4, 3] },
  { id: 'victoza', name: 'Victoza', ingredient: 'liraglutide', ...DAILY_INJECTION, strengthsMg: [0.6, 1.2, 1.8] },
  { id: 'wegovy-tablet', name: 'Wegovy tablets', ingredient: 'semaglutide', ...DAILY_TABLET, strengthsMg: [1.5, 4, 9, 25] },
  { id: 'ozempic-tablet', name: 'Ozempic tablets', ingredient: 'semaglutide', ...DAILY_TABLET, strengthsMg: [1.5, 4, 9] },
  { id: 'rybelsus', name: 'Rybelsus', ingredient: 'semaglutide', ...DAILY_TABLET, strengthsMg: [3, 7, 14] },
  { id: 'foundayo', name: 'Foundayo', ingredient: 'orforglipron', ...DAILY_TABLET, strengthsMg: [0.8, 2.5, 5.5, 9, 14.5, 17.2] },
];

export function findMedicineProduct(productId: string | null): MedicineProduct | undefined {
  return MEDICINE_PRODUCTS.find((product) => product.id === productId);
}

interface MedicineIdentity {
  productId: string | null;
  ingredient: Ingredient;
  route: Route;
}

/**
 * Returns the product's highest strength. A compounded or unlisted medicine takes the highest
 * strength of any product with its ingredient and route, or null if there is none.
 */
export function getHighestStrengthMg({
  productId,
  ingredient,
  route,
}: MedicineIdentity): number | null {
  const productStrengthsMg = findMedicineProduct(productId)?.strengthsMg ?? [];
  if (productStrengthsMg.length > 0) return Math.max(...productStrengthsMg);
  const relatedStrengthsMg = MEDICINE_PRODUCTS.filter(
    (product) => product.ingredient === ingredient && product.route === route,
  ).flatMap((product) => product.strengthsMg);
  return relatedStrengthsMg.length > 0 ? Math.max(...relatedStrengthsMg) : null;
}

export function getDoseNoun(route: Route): 'shot' | 'dose' {
  return route === 'injection' ? 'shot' : 'dose';
}
