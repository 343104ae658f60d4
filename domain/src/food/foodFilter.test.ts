import { describe, expect, test } from 'vitest';

import { createFoodFilter, type FoodComposition, type FoodRestrictions } from './foodFilter';

function isAllowed(restrictions: Partial<FoodRestrictions>, food: Partial<FoodComposition>) {
  const filter = createFoodFilter({ allergies: [], dislikes: [], diet: 'any', ...restrictions });
  return filter.isAllowed({ allergens: [], ingredientNames: [], animalContent: 'none', ...food });
}

describe('allergies', () => {
  test.each([
    ['peanut', 'peanut'],
    ['Peanuts', 'peanut'],
    ['nuts', 'tree_nut'],
    ['almonds', 'tree_nut'],
    ['shellfish', 'mollusc'],
    ['shrimp', 'crustacean'],
    ['lactose intolerant', 'milk'],
    ['cow’s milk', 'milk'],
    ['coeliac', 'gluten'],
    ['seeds', 'sesame'],
  ] as const)('"%s" excludes the allergen %s', (allergy, allergen) => {
    expect(isAllowed({ allergies: [allergy] }, { allergens: [allergen] })).toBe(false);
  });

  test.each([
    ['kiwis', 'Kiwi fruit'],
    ['garbanzo beans', 'Gram flour'],
    ['nightshades', 'Tinned chopped tomatoes'],
    ['kiwi and strawberry', 'Strawberries'],
    ['olives', 'Olive oil'],
    ['pea', 'Pea protein powder'],
    ['fruit', 'Raspberries'],
    ['canola', 'Rapeseed oil'],
    ['alpha-gal', 'Lean lamb leg'],
  ])('"%s" excludes the ingredient %s', (allergy, name) => {
    expect(isAllowed({ allergies: [allergy] }, { ingredientNames: [name] })).toBe(false);
  });

  test.each([
    ['penuts', 'peanut'],
    ['treenuts', 'tree_nut'],
    ['wallnuts', 'tree_nut'],
    ['shelfish', 'crustacean'],
    ['diary', 'milk'],
    ['egs', 'egg'],
    ['selery', 'celery'],
    ['glutin intolerant', 'gluten'],
  ] as const)('the misspelt "%s" excludes the allergen %s', (allergy, allergen) => {
    expect(isAllowed({ allergies: [allergy] }, { allergens: [allergen] })).toBe(false);
  });

  test.each([
    ['strawberrys', 'Strawberries'],
    ['avacado', 'Avocado'],
    ['brocolli', 'Broccoli'],
    ['zucini', 'Courgette'],
  ])('the misspelt "%s" excludes the ingredient %s', (allergy, name) => {
    expect(isAllowed({ allergies: [allergy] }, { ingredientNames: [name] })).toBe(false);
  });

  test('a water chestnut allergy allows water', () => {
    expect(isAllowed({ allergies: ['water chestnuts'] }, { ingredientNames: ['Water'] })).toBe(
      true,
    );
  });

  test('a peanut allergy excludes lupin', () => {
    expect(isAllowed({ allergies: ['peanut'] }, { allergens: ['lupin'] })).toBe(false);
  });

  test('a tree nut allergy allows peanuts', () => {
    expect(isAllowed({ allergies: ['tree nuts'] }, { allergens: ['peanut'] })).toBe(true);
  });
});

describe('dislikes', () => {
  test.each([
    ['Mushrooms', 'Shiitake'],
    ['tomato', 'Cherry tomatoes'],
    ['cilantro', 'Fresh coriander'],
    ['no raw onions', 'Red onion'],
    ['cheese', 'Paneer'],
    ['meat', 'Chicken breast'],
    ['mushroms', 'Mushrooms'],
    ['jalapeños', 'Chilli flakes'],
    ['yoghurt', 'Fat-free Greek yogurt'],
  ])('"%s" excludes %s', (dislike, name) => {
    expect(isAllowed({ dislikes: [dislike] }, { ingredientNames: [name] })).toBe(false);
  });

  test.each([
    ['egg', 'Eggplant'],
    ['pea', 'Pears'],
    ['olives', 'Olive oil'],
    ['cherries', 'Cherry tomatoes'],
    ['beer', 'Beef mince'],
    ['melon', 'Lemon'],
    ['constructor', 'Rice'],
    ['.*', 'Rice'],
  ])('"%s" allows %s', (dislike, name) => {
    expect(isAllowed({ dislikes: [dislike] }, { ingredientNames: [name] })).toBe(true);
  });

  test('a dislike of one fish allows another', () => {
    expect(
      isAllowed({ dislikes: ['salmon'] }, { allergens: ['fish'], ingredientNames: ['Cod'] }),
    ).toBe(true);
  });
});

test.each([
  ['vegan', 'none', 'animal_product'],
  ['vegetarian', 'animal_product', 'seafood'],
  ['pescatarian', 'seafood', 'meat'],
  ['no_pork', 'meat', 'pork'],
] as const)('the %s diet allows %s and excludes %s', (diet, allowed, excluded) => {
  expect(isAllowed({ diet }, { animalContent: allowed })).toBe(true);
  expect(isAllowed({ diet }, { animalContent: excluded })).toBe(false);
});

test('findConflicts names each broken restriction', () => {
  const filter = createFoodFilter({ allergies: ['egg', 'soy'], dislikes: ['Ham'], diet: 'vegan' });

  const conflicts = filter.findConflicts({
    allergens: ['egg'],
    ingredientNames: ['Lean ham'],
    animalContent: 'pork',
  });

  expect(conflicts).toEqual([
    { kind: 'allergy', restriction: 'egg' },
    { kind: 'dislike', restriction: 'Ham' },
    { kind: 'diet', restriction: 'vegan' },
  ]);
});
