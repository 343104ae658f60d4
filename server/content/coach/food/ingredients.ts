import type { Allergen, AnimalContent } from '@evenweek/domain';

export interface DishIngredient {
  /** A typical figure for the food as served, rounded to the gram. Zero for a seasoning or a garnish. */
  proteinGPer100G: number;
  animalContent: AnimalContent;
  allergens: readonly Allergen[];
}

function defineIngredient(
  proteinGPer100G: number,
  animalContent: AnimalContent,
  ...allergens: Allergen[]
): DishIngredient {
  return { proteinGPer100G, animalContent, allergens };
}

export const DISH_INGREDIENTS = {
  chicken: defineIngredient(30, 'meat'),
  turkey: defineIngredient(29, 'meat'),
  beef: defineIngredient(27, 'meat'),
  lamb: defineIngredient(25, 'meat'),
  pork: defineIngredient(27, 'pork'),
  ham: defineIngredient(18, 'pork'),
  salmon: defineIngredient(23, 'seafood', 'fish'),
  tuna: defineIngredient(25, 'seafood', 'fish'),
  cod: defineIngredient(22, 'seafood', 'fish'),
  sardine: defineIngredient(24, 'seafood', 'fish'),
  'fish sauce': defineIngredient(0, 'seafood', 'fish'),
  prawn: defineIngredient(23, 'seafood', 'crustacean'),
  mussel: defineIngredient(23, 'seafood', 'mollusc'),
  'oyster sauce': defineIngredient(0, 'seafood', 'mollusc', 'soy', 'gluten'),
  egg: defineIngredient(13, 'animal_product', 'egg'),
  mayonnaise: defineIngredient(1, 'animal_product', 'egg', 'mustard'),
  yogurt: defineIngredient(10, 'animal_product', 'milk'),
  milk: defineIngredient(3, 'animal_product', 'milk'),
  'cottage cheese': defineIngredient(11, 'animal_product', 'milk'),
  cheese: defineIngredient(23, 'animal_product', 'milk'),
  feta: defineIngredient(14, 'animal_product', 'milk'),
  halloumi: defineIngredient(21, 'animal_product', 'milk'),
  paneer: defineIngredient(19, 'animal_product', 'milk'),
  mozzarella: defineIngredient(22, 'animal_product', 'milk'),
  butter: defineIngredient(1, 'animal_product', 'milk'),
  whey: defineIngredient(78, 'animal_product', 'milk'),
  honey: defineIngredient(0, 'animal_product'),
  tofu: defineIngredient(15, 'none', 'soy'),
  tempeh: defineIngredient(20, 'none', 'soy'),
  edamame: defineIngredient(12, 'none', 'soy'),
  'soya milk': defineIngredient(3, 'none', 'soy'),
  'soya yogurt': defineIngredient(5, 'none', 'soy'),
  'soy sauce': defineIngredient(0, 'none', 'soy', 'gluten'),
  miso: defineIngredient(0, 'none', 'soy', 'gluten'),
  'pea protein': defineIngredient(78, 'none'),
  lentil: defineIngredient(9, 'none'),
  chickpea: defineIngredient(9, 'none'),
  bean: defineIngredient(9, 'none'),
  pea: defineIngredient(5, 'none'),
  hummus: defineIngredient(8, 'none', 'sesame'),
  sesame: defineIngredient(0, 'none', 'sesame'),
  peanut: defineIngredient(25, 'none', 'peanut'),
  almond: defineIngredient(21, 'none', 'tree_nut'),
  cashew: defineIngredient(18, 'none', 'tree_nut'),
  'pumpkin seed': defineIngredient(30, 'none'),
  chia: defineIngredient(17, 'none'),
  bread: defineIngredient(10, 'none', 'gluten'),
  pasta: defineIngredient(6, 'none', 'gluten'),
  noodle: defineIngredient(5, 'animal_product', 'gluten', 'egg'),
  oat: defineIngredient(13, 'none', 'gluten'),
  cracker: defineIngredient(9, 'none', 'gluten'),
  rice: defineIngredient(3, 'none'),
  quinoa: defineIngredient(4, 'none'),
  potato: defineIngredient(2, 'none'),
  corn: defineIngredient(6, 'none'),
  stock: defineIngredient(0, 'none', 'celery'),
  mustard: defineIngredient(0, 'none', 'mustard'),
  vinegar: defineIngredient(0, 'none', 'sulphite'),
  chilli: defineIngredient(0, 'none'),
  tomato: defineIngredient(0, 'none'),
  onion: defineIngredient(0, 'none'),
  garlic: defineIngredient(0, 'none'),
  ginger: defineIngredient(0, 'none'),
  pepper: defineIngredient(0, 'none'),
  mushroom: defineIngredient(0, 'none'),
  spinach: defineIngredient(0, 'none'),
  broccoli: defineIngredient(0, 'none'),
  carrot: defineIngredient(0, 'none'),
  cucumber: defineIngredient(0, 'none'),
  lettuce: defineIngredient(0, 'none'),
  cabbage: defineIngredient(0, 'none'),
  avocado: defineIngredient(0, 'none'),
  olive: defineIngredient(0, 'none'),
  coriander: defineIngredient(0, 'none'),
  coconut: defineIngredient(0, 'none'),
  lemon: defineIngredient(0, 'none'),
  berry: defineIngredient(0, 'none'),
  banana: defineIngredient(0, 'none'),
  apple: defineIngredient(0, 'none'),
  pear: defineIngredient(0, 'none'),
  kiwi: defineIngredient(0, 'none'),
  prune: defineIngredient(0, 'none'),
  mint: defineIngredient(0, 'none'),
};

export type DishIngredientName = keyof typeof DISH_INGREDIENTS;

/** A name, then the grams of each ingredient in a full portion; 0 marks one that only matters for the filters. */
export type Dish = readonly [
  name: string,
  gramsByIngredient: Partial<Record<DishIngredientName, number>>,
];
