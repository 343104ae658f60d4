import { expect, test } from 'vitest';

import type { GroceryItem } from '../records';
import { listDates } from '../time';
import type { Catalogue, MealIngredient, MealTemplate } from './catalogue';
import { buildGroceryList } from './groceryList';
import { createEntry } from './mealRanking';
import type { DayPlan } from './planTypes';

const TODAY = '2027-01-11';
const per100g = { kcal: 100, proteinG: 10, fibreG: 0, fatG: 0 };
const INGREDIENTS: Catalogue['ingredients'] = {
  egg: { usdaId: '01123', per100g, purchase: { unit: 'piece', grams: 50 } },
  yogurt: { usdaId: '01256', per100g, purchase: { unit: 'tub', grams: 500 } },
  cod: { usdaId: '15015', per100g, purchase: { unit: 'g', grams: 1 } },
  water: { usdaId: '14411', per100g, purchase: null },
};

function buildIngredient(
  id: string,
  qty: number,
  unit: MealIngredient['unit'],
  grams: number,
): MealIngredient {
  return { id, name: id, qty, unit, grams, aisle: 'chilled' };
}

function buildEggs(count: number): MealIngredient {
  return buildIngredient('egg', count, 'piece', count * 50);
}

/** Plans one single-ingredient meal a day, from today. */
function listLines(dailyIngredients: MealIngredient[], storedItems: GroceryItem[] = []) {
  const dates = listDates(TODAY, 7);
  const week = dailyIngredients.map((ingredient, index) => {
    const entry = createEntry('lunch', { ingredients: [ingredient] } as MealTemplate, 1);
    return { date: dates[index], entries: [entry] } as DayPlan;
  });
  const list = buildGroceryList({ ingredients: INGREDIENTS, week, storedItems, today: TODAY });
  return list.sections.flatMap(({ lines }) => lines);
}

function buildCheckedEggs(overrides: Partial<GroceryItem> = {}): GroceryItem {
  return {
    id: 'plan/egg',
    weekStart: TODAY,
    name: 'egg',
    qty: 2,
    unit: 'piece',
    aisle: 'chilled',
    checked: true,
    custom: false,
    ...overrides,
  };
}

test('an ingredient of two meals appears once, summed', () => {
  expect(listLines([buildEggs(2), buildEggs(3)])).toMatchObject([
    { name: 'egg', qty: 5, mealCount: 2 },
  ]);
});

test('amounts in different units are summed and rounded up to whole packs', () => {
  const lines = listLines([
    buildIngredient('yogurt', 450, 'g', 450),
    buildIngredient('yogurt', 6, 'tbsp', 90),
  ]);

  expect(lines).toMatchObject([{ qty: 2, unit: 'tub' }]);
});

test('loose food is rounded up to 50 g', () => {
  expect(listLines([buildIngredient('cod', 160, 'g', 160)])).toMatchObject([
    { qty: 200, unit: 'g' },
  ]);
});

test('water is not listed', () => {
  expect(listLines([buildIngredient('water', 200, 'ml', 200)])).toEqual([]);
});

test('a checked item survives when it leaves the plan', () => {
  expect(listLines([], [buildCheckedEggs()])).toMatchObject([{ name: 'egg', checked: true }]);
});

test('a checked item reports what the plan has come to need beyond it', () => {
  expect(listLines([buildEggs(5)], [buildCheckedEggs()])).toMatchObject([
    { checked: true, qty: 2, extraQty: 3 },
  ]);
});

test('a list that is being shopped does not grow as the plan moves on', () => {
  const lines = listLines(
    [buildEggs(2), buildEggs(3)],
    [buildCheckedEggs({ weekStart: '2027-01-05' })],
  );

  expect(lines).toMatchObject([{ checked: true, extraQty: 0 }]);
});

test('a check expires after the seven days of its list', () => {
  expect(listLines([buildEggs(2)], [buildCheckedEggs({ weekStart: '2027-01-04' })])).toMatchObject([
    { checked: false },
  ]);
});

test('a custom item stays until it is checked', () => {
  const item = buildCheckedEggs({
    id: 'own',
    name: 'Tea',
    custom: true,
    checked: false,
    weekStart: '2026-01-01',
  });

  expect(listLines([], [item])).toMatchObject([{ name: 'Tea' }]);
});
