import type { Dish } from './ingredients';

// prettier-ignore
export const MEAL_IDEAS: readonly Dish[] = [
  ['Chicken and rice soup', { chicken: 100, rice: 80, carrot: 0, stock: 0 }],
  ['Baked salmon with potatoes and broccoli', { salmon: 120, potato: 120, broccoli: 0 }],
  ['Turkey and bean chilli', { turkey: 100, bean: 80, tomato: 0, onion: 0, chilli: 0 }],
  ['Prawn and vegetable stir-fry', { prawn: 120, rice: 80, pepper: 0, 'soy sauce': 0, ginger: 0 }],
  ['Tuna and white bean salad', { tuna: 90, bean: 100, tomato: 0, lemon: 0 }],
  ['Cod with peas and mash', { cod: 140, pea: 60, potato: 120, milk: 0 }],
  ['Lean beef and broccoli with rice', { beef: 110, broccoli: 0, rice: 80, 'soy sauce': 0 }],
  ['Spinach and feta omelette', { egg: 150, feta: 30, spinach: 0 }],
  ['Jacket potato with cottage cheese', { 'cottage cheese': 180, potato: 150 }],
  ['Ginger tofu with edamame and rice', { tofu: 150, edamame: 50, rice: 80, ginger: 0 }],
  ['Red lentil dal with spinach', { lentil: 240, spinach: 0, tomato: 0, onion: 0 }],
  ['Tempeh and quinoa bowl', { tempeh: 110, quinoa: 100, cucumber: 0 }],
  ['Chickpea and quinoa salad with pumpkin seeds', { chickpea: 150, quinoa: 100, 'pumpkin seed': 20, cucumber: 0 }],
  ['Black bean and sweetcorn bowl', { bean: 220, corn: 50, avocado: 0 }],
];

// prettier-ignore
export const BREAKFAST_IDEAS: readonly Dish[] = [
  ['Greek yogurt with berries', { yogurt: 220, berry: 0 }],
  ['Scrambled eggs on toast', { egg: 150, bread: 40 }],
  ['Cottage cheese with pear', { 'cottage cheese': 200, pear: 0 }],
  ['Overnight oats with yogurt and chia', { oat: 40, yogurt: 150, chia: 10 }],
  ['Smoked salmon on toast', { salmon: 80, bread: 40 }],
  ['Turkey and avocado on rice cakes', { turkey: 70, avocado: 0, rice: 20 }],
  ['Scrambled tofu with spinach', { tofu: 170, spinach: 0 }],
  ['Banana smoothie with pea protein', { 'pea protein': 28, banana: 0 }],
  ['Beans on toast', { bean: 140, bread: 40, tomato: 0 }],
  ['Soya yogurt with pumpkin seeds', { 'soya yogurt': 200, 'pumpkin seed': 25 }],
];

// prettier-ignore
export const SNACK_IDEAS: readonly Dish[] = [
  ['A pot of Greek yogurt', { yogurt: 150 }],
  ['Two boiled eggs', { egg: 100 }],
  ['Cottage cheese with cucumber', { 'cottage cheese': 130, cucumber: 0 }],
  ['Turkey slices with apple', { turkey: 50, apple: 0 }],
  ['Tuna on crackers', { tuna: 60, cracker: 20 }],
  ['A bowl of edamame', { edamame: 120 }],
  ['Roasted chickpeas', { chickpea: 110 }],
  ['A small pea protein shake', { 'pea protein': 20 }],
  ['A handful of pumpkin seeds', { 'pumpkin seed': 30 }],
  ['A glass of milk with a few almonds', { milk: 250, almond: 15 }],
];

// prettier-ignore
export const GENTLE_IDEAS: readonly Dish[] = [
  ['Chicken and rice soup', { chicken: 80, rice: 60, carrot: 0, stock: 0 }],
  ['Greek yogurt with banana', { yogurt: 170, banana: 0 }],
  ['Soft eggs on toast', { egg: 100, bread: 35 }],
  ['Poached white fish with potato', { cod: 100, potato: 100 }],
  ['Tofu in ginger broth', { tofu: 130, ginger: 0, stock: 0 }],
  ['A banana and pea protein smoothie', { 'pea protein': 22, banana: 0 }],
  ['Smooth lentil and carrot soup', { lentil: 140, carrot: 0 }],
];

/** The foods that answers name in passing, by placeholder. The first few that the member can eat are used. */
// prettier-ignore
export const FOOD_EXAMPLES: Readonly<Record<string, readonly Dish[]>> = {
  proteinFoods: [['chicken', { chicken: 0 }], ['Greek yogurt', { yogurt: 0 }], ['eggs', { egg: 0 }], ['fish', { cod: 0 }], ['tofu', { tofu: 0 }], ['lentils', { lentil: 0 }], ['edamame', { edamame: 0 }], ['beans', { bean: 0 }], ['pumpkin seeds', { 'pumpkin seed': 0 }]],
  softProteinFoods: [['Greek yogurt', { yogurt: 0 }], ['eggs', { egg: 0 }], ['cottage cheese', { 'cottage cheese': 0 }], ['white fish', { cod: 0 }], ['silken tofu', { tofu: 0 }], ['a pea protein shake', { 'pea protein': 0 }], ['lentil soup', { lentil: 0 }]],
  plantProteinFoods: [['tofu', { tofu: 0 }], ['lentils', { lentil: 0 }], ['tempeh', { tempeh: 0 }], ['edamame', { edamame: 0 }], ['beans', { bean: 0 }], ['pea protein', { 'pea protein': 0 }], ['pumpkin seeds', { 'pumpkin seed': 0 }]],
  fibreFoods: [['prunes', { prune: 0 }], ['oats', { oat: 0 }], ['berries', { berry: 0 }], ['lentils', { lentil: 0 }], ['kiwi', { kiwi: 0 }], ['pears', { pear: 0 }], ['chia seeds', { chia: 0 }]],
  blandFoods: [['plain crackers', { cracker: 0 }], ['apple', { apple: 0 }], ['ginger tea', { ginger: 0 }], ['plain rice', { rice: 0 }], ['mint tea', { mint: 0 }]],
  bindingFoods: [['rice', { rice: 0 }], ['cooked carrot', { carrot: 0 }], ['ripe banana', { banana: 0 }], ['clear broth', { stock: 0 }]],
  budgetFoods: [['eggs', { egg: 0 }], ['tinned tuna', { tuna: 0 }], ['frozen chicken', { chicken: 0 }], ['lentils', { lentil: 0 }], ['tofu', { tofu: 0 }], ['tinned beans', { bean: 0 }], ['frozen peas', { pea: 0 }]],
  portableFoods: [['tuna pouches', { tuna: 0 }], ['roasted chickpeas', { chickpea: 0 }], ['almonds', { almond: 0 }], ['pumpkin seeds', { 'pumpkin seed': 0 }], ['dried edamame', { edamame: 0 }]],
};
