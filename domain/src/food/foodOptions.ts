export const ALLERGENS = [
  'peanut',
  'tree_nut',
  'milk',
  'egg',
  'fish',
  'crustacean',
  'mollusc',
  'soy',
  'gluten',
  'sesame',
  'celery',
  'mustard',
  'lupin',
  'sulphite',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const ALLERGEN_LABELS: Record<Allergen, string> = {
  peanut: 'Peanut',
  tree_nut: 'Tree nuts',
  milk: 'Milk',
  egg: 'Egg',
  fish: 'Fish',
  crustacean: 'Crustaceans',
  mollusc: 'Molluscs',
  soy: 'Soy',
  gluten: 'Gluten',
  sesame: 'Sesame',
  celery: 'Celery',
  mustard: 'Mustard',
  lupin: 'Lupin',
  sulphite: 'Sulphites',
};

export function isAllergen(allergy: string): allergy is Allergen {
  return (ALLERGENS as readonly string[]).includes(allergy);
}

/** Returns the label of an allergen id, or a typed allergy unchanged. */
export function formatAllergy(allergy: string): string {
  return isAllergen(allergy) ? ALLERGEN_LABELS[allergy] : allergy;
}

export const DIETS = ['any', 'vegetarian', 'vegan', 'pescatarian', 'no_pork'] as const;
export type Diet = (typeof DIETS)[number];

export const DIET_LABELS: Record<Diet, string> = {
  any: 'Anything',
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  pescatarian: 'Pescatarian',
  no_pork: 'No pork',
};

export const CUISINES = [
  'american',
  'british',
  'mediterranean',
  'italian',
  'mexican',
  'indian',
  'chinese',
  'japanese',
  'thai',
  'middle_eastern',
] as const;
export type Cuisine = (typeof CUISINES)[number];

export const CUISINE_LABELS: Record<Cuisine, string> = {
  american: 'American',
  british: 'British',
  mediterranean: 'Mediterranean',
  italian: 'Italian',
  mexican: 'Mexican',
  indian: 'Indian',
  chinese: 'Chinese',
  japanese: 'Japanese',
  thai: 'Thai',
  middle_eastern: 'Middle Eastern',
};
