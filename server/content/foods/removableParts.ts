/**
 * `word` follows "no" or "without". `foodName` is the everyday food that is subtracted, and
 * `weightShare` is its share of the weight of the dishes whose names match `dishPattern`.
 */
export type RemovablePart = [
  word: string,
  foodName: string,
  weightShare: number,
  dishPattern: RegExp,
];

/**
 * The first matching row applies. Shares are rounded from the FNDDS ingredient lists, or estimated
 * where USDA does not itemise a dish. A dish is absent when its figures lack the part: a turkey
 * sandwich has no mayonnaise, and a Caesar salad no dressing.
 */
// prettier-ignore
export const REMOVABLE_PARTS: readonly RemovablePart[] = [
  ['cheese', 'Mozzarella', 0.2, /pizza$/i],
  ['cheese', 'Cheddar', 0.05, /(taco|burrito|burrito bowl|enchilada|caesar salad|greek salad)$/i],
  ['cheese', 'American cheese', 0.13, /cheeseburger|cheesesteak|cheese (sandwich|omelette|biscuit)|with cheese|mcdouble|big mac|quarter pounder|mcmuffin|egg (muffin|bagel|croissant)|(ham|turkey|chicken|italian) (sub|wrap)/i],
  ['bun', 'Burger bun', 0.45, /hot dog|(chicken|fish|pork) sandwich/i],
  ['bun', 'Burger bun', 0.33, /burger$|whopper|big mac|mcdouble|quarter pounder/i],
  ['bread', 'Burger bun', 0.33, /burger$/i],
  ['bread', 'Bread', 0.45, /sandwich$|sub$|blt/i],
  ['muffin', 'English muffin', 0.38, /mcmuffin|(egg|sausage) muffin/i],
  ['tortilla', 'Flour tortilla', 0.35, /(burrito|taco|fajita|wrap)$/i],
  ['rice', 'Rice', 0.25, /burrito bowl|poke bowl/i],
  ['rice', 'Rice', 0.15, /rice burrito/i],
  ['beans', 'Black beans', 0.25, /burrito bowl|^burrito$|and bean burrito|chilli with beans/i],
  ['bacon', 'Bacon', 0.02, /cobb salad/i],
  ['bacon', 'Bacon', 0.1, /bacon|blt|club sandwich/i],
  ['sausage', 'Sausage', 0.22, /sausage.* (muffin|biscuit|croissant|bagel)/i],
  ['egg', 'Boiled egg', 0.1, /(cobb|niçoise|spinach) salad/i],
  ['egg', 'Egg', 0.33, /mcmuffin|mcgriddles|breakfast sandwich|and egg (muffin|biscuit|croissant|bagel)/i],
  ['avocado', 'Avocado', 0.1, /(cobb|taco) salad/i],
  ['croutons', 'Croutons', 0.05, /^caesar salad/i],
  ['mayonnaise', 'Mayonnaise', 0.2, /^(chicken|tuna|egg|prawn|salmon) salad$/i],
  ['mayonnaise', 'Mayonnaise', 0.12, /(chicken salad|tuna) sandwich|tuna (melt|wrap)/i],
  ['mayonnaise', 'Mayonnaise', 0.08, /whopper|^(fried )?chicken sandwich/i],
  ['sauce', 'Burger sauce', 0.1, /big mac/i],
  ['icing', 'Icing', 0.25, /^(birthday |carrot |chocolate |red velvet )?(cup)?cake$/i],
];
