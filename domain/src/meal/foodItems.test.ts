import { describe, expect, it } from 'vitest';

import { createMealTitle, findPortionCount, formatPortionCount, scaleFoodItem } from './foodItems';
import { MAX_NAME_LENGTH } from '../quantities';
import type { FoodItem } from '../records/meal';

function buildItem(overrides: Partial<FoodItem> = {}): FoodItem {
  return { name: 'Egg', grams: 100, proteinG: 12, fibreG: 2, kcal: 150, ...overrides };
}

describe('scaleFoodItem', () => {
  it('scales weight and nutrients in proportion', () => {
    expect(scaleFoodItem(buildItem(), 1.5)).toMatchObject({
      grams: 150,
      proteinG: 18,
      fibreG: 3,
      kcal: 225,
    });
  });

  it('leaves unknown fibre unknown', () => {
    expect(scaleFoodItem(buildItem({ fibreG: null }), 2).fibreG).toBeNull();
  });

  it('keeps the allergens', () => {
    expect(scaleFoodItem(buildItem({ allergens: ['peanut'] }), 2).allergens).toEqual(['peanut']);
  });
});

describe('createMealTitle', () => {
  it.each([
    [['Egg'], 'Egg'],
    [['Egg', 'Toast'], 'Egg and toast'],
    [['Egg', 'Egg'], 'Egg'],
    [['Banana', 'Greek yogurt', 'Big Mac'], 'Banana, Greek yogurt and Big Mac'],
    [['Salmon', 'Rice', 'Peas', 'Kale'], 'Salmon, rice and 2 more'],
    [['Chicken, gizzard, cooked'], 'Chicken'],
  ])('names %j "%s"', (names, expectedTitle) => {
    expect(createMealTitle(names.map((name) => buildItem({ name })))).toBe(expectedTitle);
  });

  it('stays within the length of a name', () => {
    const items = ['a', 'b'].map((letter) => buildItem({ name: letter.repeat(MAX_NAME_LENGTH) }));

    expect(createMealTitle(items)).toHaveLength(MAX_NAME_LENGTH);
  });
});

describe('findPortionCount', () => {
  const cup = { label: 'cup', grams: 200 };
  const serving = { label: 'serving', grams: 100 };

  it('prefers the earlier portion', () => {
    expect(findPortionCount([cup, serving], 100)).toEqual({ portion: cup, count: 0.5 });
  });

  it('finds a half count', () => {
    expect(findPortionCount([cup], 300)).toEqual({ portion: cup, count: 1.5 });
  });

  it('returns null for a weight between counts', () => {
    expect(findPortionCount([cup, serving], 130)).toBeNull();
  });
});

describe('formatPortionCount', () => {
  it.each([
    [0.5, 'cup', '½ cup'],
    [10.5, 'slice', '10½ slices'],
    [0.5, 'whole', 'Half'],
    [2, 'whole', '2 whole'],
    [2, 'patty', '2 patties'],
    [1.2, 'glass', '1.2 glasses'],
  ])('formats %d %s as "%s"', (count, label, expectedText) => {
    expect(formatPortionCount({ portion: { label, grams: 1 }, count })).toBe(expectedText);
  });
});
