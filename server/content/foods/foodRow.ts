export const PORTION_UNITS = [
  'serving',
  'each',
  'slice',
  'piece',
  'fillet',
  'patty',
  'bar',
  'scoop',
  'can',
  'bottle',
  'glass',
  'pint',
  'shot',
  'bowl',
  'cup',
  'tbsp',
  'tsp',
  'container',
  'jar',
  'bag',
  'packet',
  'sleeve',
  'stick',
  'square',
  'wedge',
  'spear',
  'clove',
  'leaf',
  'pat',
  'plate',
  'mug',
  'handful',
  'bite',
  'sip',
  'splash',
  'pinch',
] as const;
export type PortionUnit = (typeof PORTION_UNITS)[number];
export type PortionSize = 'mini' | 'small' | 'medium' | 'large';
export type PortionKey = PortionUnit | PortionSize | `${PortionSize} ${PortionUnit}`;

/** Grams by portion. `serving` applies when no amount is given; `each` is one whole item. */
export type PortionWeights = { serving: number } & Partial<Record<PortionKey, number>>;

export type FoodGroup =
  | 'asianDishes'
  | 'bakes'
  | 'bars'
  | 'breads'
  | 'breakfastSandwiches'
  | 'cereals'
  | 'cheeses'
  | 'confectionery'
  | 'desserts'
  | 'drinks'
  | 'eggDishes'
  | 'eggs'
  | 'fruits'
  | 'grains'
  | 'griddleCakes'
  | 'legumes'
  | 'mainDishes'
  | 'meats'
  | 'mexicanDishes'
  | 'milks'
  | 'nuts'
  | 'pastaDishes'
  | 'pizzas'
  | 'potatoes'
  | 'poultry'
  | 'powders'
  | 'salads'
  | 'sandwiches'
  | 'seafood'
  | 'shakes'
  | 'snacks'
  | 'soups'
  | 'toppings'
  | 'vegetables'
  | 'yogurts';

/**
 * Nutrients are per 100 g, from the USDA record `sourceId`: an 8-digit FNDDS 2021-2023 code or a
 * 5-digit SR Legacy number. A food that USDA lacks (skyr, halloumi) cites its nearest equivalent.
 */
export type FoodRow = [
  name: string,
  aliases: string[],
  sourceId: string,
  kcal: number,
  proteinG: number,
  fibreG: number | null,
  portions: PortionWeights,
];

export type FoodTable = Partial<Record<FoodGroup, FoodRow[]>>;
