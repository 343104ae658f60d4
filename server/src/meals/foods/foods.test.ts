import { beforeAll, describe, expect, it } from 'vitest';

import { getFoodIndex } from './foodIndex';
import { searchFoods } from './searchFoods';
import { EVERYDAY_FOOD_TABLES } from '../../../content/foods';
import { REMOVABLE_PARTS } from '../../../content/foods/removableParts';
import { findFoodByName } from '../text/analyzeText';

const rows = EVERYDAY_FOOD_TABLES.flatMap((table) => Object.values(table).flat());

beforeAll(() => void getFoodIndex());

describe('the everyday table', () => {
  it('has at least 1,000 distinct foods', () => {
    expect(new Set(rows.map(([name]) => name)).size).toBeGreaterThanOrEqual(1000);
  });

  it('cites a USDA record for every food', () => {
    expect(rows.filter(([, , sourceId]) => !/^(\d{5}|\d{8})$/.test(sourceId))).toEqual([]);
  });

  it('finds every food by its own name', () => {
    const names = rows.map(([name]) => name);

    const missedNames = names.filter((name) => findFoodByName(name)?.name !== name);

    expect(missedNames.map((name) => `${name}: ${findFoodByName(name)?.name}`)).toEqual([]);
  });

  it('has every removable part', () => {
    const { everydayFoodsByName } = getFoodIndex();

    expect(REMOVABLE_PARTS.filter(([, foodName]) => !everydayFoodsByName.has(foodName))).toEqual(
      [],
    );
  });
});

describe('searchFoods', () => {
  it.each([
    ['eggs', 'Egg'],
    ['chicken', 'Chicken'],
    ['cottage ch', 'Cottage cheese'],
    ['bana', 'Banana'],
    ['eggplant', 'Aubergine'],
    ['salmn', 'Salmon'],
  ])('ranks first for "%s" %s', (query, expectedName) => {
    expect(searchFoods(query)[0]?.name).toBe(expectedName);
  });

  it('reaches the USDA long tail', () => {
    expect(searchFoods('persimmons native')[0]?.name).toBe('Persimmons, native, raw');
  });

  it('returns nothing for a query with no words', () => {
    expect(searchFoods(' , ')).toEqual([]);
  });
});
