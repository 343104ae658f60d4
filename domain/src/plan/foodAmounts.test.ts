import { expect, test } from 'vitest';

import { formatPurchaseAmount, formatRecipeAmount, formatRecipeStep } from './foodAmounts';

test.each([
  [2, 'piece', 'metric', '2'],
  [0.5, 'tsp', 'metric', '½ tsp'],
  [1.25, 'tbsp', 'us', '1¼ tbsp'],
  [140, 'g', 'metric', '140 g'],
  [140, 'g', 'us', '5 oz'],
  [35, 'g', 'us', '1¼ oz'],
  [2, 'g', 'us', '¼ oz'],
  [250, 'ml', 'us', '8½ fl oz'],
] as const)('%d %s in a %s recipe is "%s"', (qty, unit, units, expectedText) => {
  expect(formatRecipeAmount(qty, unit, units)).toBe(expectedText);
});

test.each([
  [1, 'loaf', 'metric', '1 loaf'],
  [2, 'bunch', 'us', '2 bunches'],
  [1250, 'g', 'metric', '1.25 kg'],
  [150, 'g', 'us', '6 oz'],
  [450, 'g', 'us', '1 lb'],
  [500, 'g', 'us', '1¼ lb'],
] as const)('%d %s on a %s grocery list is "%s"', (qty, unit, units, expectedText) => {
  expect(formatPurchaseAmount(qty, unit, units)).toBe(expectedText);
});

test('a US recipe has an oven temperature that a Fahrenheit dial shows', () => {
  expect(formatRecipeStep('Roast at 220°C for 25 minutes.', 'us')).toBe(
    'Roast at 425°F for 25 minutes.',
  );
});
