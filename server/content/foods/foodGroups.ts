import type { FoodGroup } from './foodRow';

const SANDWICH_PARTS = `bread bun roll bagel tortilla pitta white wheat wholemeal rye sourdough multigrain
  ciabatta baguette sandwich sub burger patty fillet meat beef cheese american cheddar swiss lettuce
  tomato onion pickle cucumber vegetable salad mayonnaise mustard ketchup butter jam sauce chilli`;
const SWEET_FLAVOURS = `chocolate chip vanilla caramel fudge toffee nougat icing sugar butter cream honey
  cinnamon mint coconut nut almond peanut pecan walnut hazelnut fruit raisin strawberry raspberry
  blueberry cherry lemon orange apple banana oatmeal cereal candy`;
const SOFT_FRUITS =
  'fruit berry strawberry raspberry blueberry cherry peach mango lemon lime orange';

/**
 * For each group of composite foods, the words for parts that its figures already include, so that
 * "a ham sandwich with lettuce on rye" is one item.
 */
export const INCLUDED_PARTS: Partial<Record<FoodGroup, string>> = {
  sandwiches: SANDWICH_PARTS,
  breakfastSandwiches: `${SANDWICH_PARTS} egg english muffin biscuit croissant sausage bacon ham`,
  eggDishes: 'egg cheese onion pepper tomato spinach mushroom vegetable milk butter oil',
  pizzas: `crust thin thick cheese mozzarella tomato sauce meat sausage pepperoni ham bacon chicken
    vegetable onion pepper mushroom olive pineapple`,
  mexicanDishes: `tortilla shell corn flour meat mince beef pork chicken fish egg potato bean rice cheese lettuce tomato onion
    pepper vegetable sour cream red green chilli sauce`,
  asianDishes: 'meat vegetable onion pepper carrot garlic ginger egg soya sauce',
  pastaDishes: `pasta noodle tomato cream sauce meat mince beef turkey cheese vegetable carrot broccoli onion
    mushroom garlic`,
  mainDishes: 'meat mince beef bean vegetable potato carrot onion tomato gravy sauce',
  soups:
    'meat chicken beef bean noodle rice vegetable carrot onion celery potato tomato cream broth',
  salads:
    'lettuce leaf greens romaine spinach tomato cucumber carrot onion pepper celery vegetable',
  bakes: SWEET_FLAVOURS,
  confectionery: `${SWEET_FLAVOURS} milk bar`,
  desserts: 'chocolate vanilla caramel fudge strawberry mint',
  bars: SWEET_FLAVOURS,
  snacks: 'cheese onion sour cream barbecue ranch vinegar salt corn potato',
};

/** For each group, the words that name a flavour when they precede the food: "a chocolate protein shake". */
export const FLAVOUR_WORDS: Partial<Record<FoodGroup, string>> = {
  cereals: `${SWEET_FLAVOURS} corn wheat oat rice`,
  drinks: `${SOFT_FRUITS} apple grape pineapple ginger mint vanilla`,
  powders: SWEET_FLAVOURS,
  shakes: `${SWEET_FLAVOURS} coffee`,
  yogurts: `${SOFT_FRUITS} vanilla milk`,
};

/** The groups whose foods are separate items even when listed with no separator: "chicken rice broccoli". */
export const WHOLE_FOOD_GROUPS: readonly FoodGroup[] = [
  'breads',
  'cheeses',
  'eggs',
  'fruits',
  'grains',
  'legumes',
  'meats',
  'nuts',
  'potatoes',
  'poultry',
  'seafood',
  'toppings',
  'vegetables',
];

export const LIQUID_GROUPS: readonly FoodGroup[] = ['drinks', 'milks', 'shakes', 'soups'];

/** Grams of milk that are assumed when a food of the group is taken "with milk". */
export const ADDED_MILK_GRAMS: Partial<Record<FoodGroup, number>> = {
  cereals: 150,
  drinks: 30,
  milks: 0,
};

/** For each group, the general nouns that may follow a food's own name: "tuna fish", "gazpacho soup". */
export const CLASS_NOUNS: Partial<Record<FoodGroup, string>> = {
  bakes: 'cake cookie pastry',
  bars: 'bar',
  breads: 'bread',
  breakfastSandwiches: 'sandwich',
  cereals: 'cereal',
  cheeses: 'cheese',
  confectionery: 'candy bar',
  fruits: 'fruit',
  meats: 'meat sausage',
  nuts: 'nut',
  potatoes: 'potato',
  poultry: 'meat',
  sandwiches: 'sandwich burger',
  seafood: 'fish steak',
  shakes: 'shake',
  snacks: 'cracker',
  soups: 'soup',
  toppings: 'dip sauce',
};

/** In "a ham and tomato sandwich", a food of the first groups fills a dish of the second. */
export const FILLING_GROUPS: readonly FoodGroup[] = [
  'cheeses',
  'eggs',
  'legumes',
  'meats',
  'poultry',
  'seafood',
  'vegetables',
];
export const FILLED_GROUPS: readonly FoodGroup[] = [
  'bakes',
  'breakfastSandwiches',
  'eggDishes',
  'mainDishes',
  'mexicanDishes',
  'pastaDishes',
  'pizzas',
  'sandwiches',
  'soups',
];

/** A dish of these groups is the sum of its measured ingredients: "a smoothie made with 200 ml milk and a banana". */
export const ASSEMBLED_GROUPS: readonly FoodGroup[] = [
  'asianDishes',
  'drinks',
  'eggDishes',
  'mainDishes',
  'salads',
  'shakes',
  'soups',
];

/** A can of a dish of these groups holds more than a serving. */
export const CANNED_DISH_GROUPS: readonly FoodGroup[] = ['mainDishes', 'pastaDishes', 'soups'];

/** Foods that stand beside a dish, and are never part of its weight. */
export const SIDE_DISH_GROUPS: readonly FoodGroup[] = [
  'breads',
  'drinks',
  'grains',
  'potatoes',
  'salads',
  'snacks',
];

/** Groups so alike that a food of one may describe a food of another: "a Twix, a caramel cookie". */
export const GROUP_FAMILIES: readonly (readonly FoodGroup[])[] = [
  ['bakes', 'confectionery', 'desserts', 'snacks'],
  ['bars', 'confectionery'],
  ['drinks', 'milks', 'shakes'],
  ['breakfastSandwiches', 'sandwiches'],
];

/** The figures of these groups already include the fat that their foods are cooked in. */
export const COOKED_IN_FAT_GROUPS: readonly FoodGroup[] = [
  'eggs',
  'griddleCakes',
  'legumes',
  'nuts',
  'potatoes',
  'seafood',
];
