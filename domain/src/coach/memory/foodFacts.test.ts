import { describe, expect, it } from 'vitest';

import { extractFoodFacts, listPreferenceOffers } from './foodFacts';
import { DEFAULT_PREFERENCES } from '../../records';

describe('extractFoodFacts', () => {
  it.each([
    ['pescatarian', { diet: 'pescatarian' }],
    ["I don't eat meat", { diet: 'vegetarian' }],
    ['I only eat halal', { diet: 'no_pork' }],
    ["I used to be vegan but I'm vegetarian now", { diet: 'vegetarian' }],
    ["I'm allergic to peanuts and kiwi", { allergies: ['peanut', 'kiwi'] }],
    ['I have a severe shellfish allergy', { allergies: ['crustacean', 'mollusc'] }],
    ['lactose intolerant', { allergies: ['milk'] }],
    ["I'm coeliac", { allergies: ['gluten'] }],
    ["I'm gluten and dairy free", { allergies: ['gluten', 'milk'] }],
    [
      "I was diagnosed with an egg allergy and I can't have sesame",
      { allergies: ['egg', 'sesame'] },
    ],
    ["I can't stand mushrooms or olives", { dislikes: ['mushrooms', 'olives'] }],
  ])('reads "%s"', (text, facts) => {
    expect(extractFoodFacts(text)).toMatchObject(facts);
  });

  it.each([
    "I'm not vegetarian",
    'My husband is vegan',
    "I'm not allergic to nuts",
    'I have no food allergies',
  ])('reads nothing from "%s"', (text) => {
    expect(extractFoodFacts(text)).toEqual({ diet: null, allergies: [], dislikes: [] });
  });
});

describe('listPreferenceOffers', () => {
  it('offers only what the preferences lack', () => {
    const offers = listPreferenceOffers("I'm vegan and allergic to soy", {
      ...DEFAULT_PREFERENCES,
      diet: 'vegan',
    });

    expect(offers).toEqual([{ type: 'addAllergy', allergy: 'soy' }]);
  });
});
