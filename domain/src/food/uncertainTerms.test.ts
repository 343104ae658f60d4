import { expect, test } from 'vitest';

import type { FoodComposition } from './foodFilter';
import { listUncertainTerms } from './uncertainTerms';

const FOODS: FoodComposition[] = [
  { allergens: ['peanut'], ingredientNames: ['Peanut butter'], animalContent: 'none' },
  { allergens: [], ingredientNames: ['Kiwi fruit', 'Mushrooms'], animalContent: 'none' },
];

test('a term that matches as written is not reported', () => {
  expect(listUncertainTerms('allergies', ['kiwis', 'tree_nut'], FOODS)).toEqual([]);
});

test('a misspelt term is reported with its correction', () => {
  expect(listUncertainTerms('dislikes', ['mushroms'], FOODS)).toEqual([
    { text: 'mushroms', corrections: ['mushroom'] },
  ]);
});

test.each(['latex', 'pineapple', 'pinapple', '花生', '???'])(
  '"%s" is reported as excluding nothing',
  (text) => {
    expect(listUncertainTerms('allergies', [text], FOODS)).toEqual([{ text, corrections: [] }]);
  },
);

test('an unmatched food is reported when it is typed together with a matched one', () => {
  expect(listUncertainTerms('allergies', ['kiwi and latex'], FOODS)).toEqual([
    { text: 'latex', corrections: [] },
  ]);
});
