import {
  listSwapOptions,
  listUnsavedDays,
  planWeek,
  scaleIngredients,
  sumBy,
  sumNutrients,
  type Diet,
  type MealTemplate,
  type PlanInput,
} from '@evenweek/domain';
import { expect, test } from 'vitest';

import { loadBuiltCatalogue } from './dependencies';
import {
  countRestrictions,
  createSeededPlanInputs,
  TYPED_ALLERGIES,
  TYPED_DISLIKES,
} from '../../test/planSimulation';

// These patterns check ingredient names, so they also catch a wrong row in the ingredient table.
const PORK = 'pork|bacon|\\bham\\b';
const MEAT = `${PORK}|beef|steak|lamb|chicken|turkey`;
const SEAFOOD = 'salmon|cod|tuna|sardine|haddock|prawn|mussel|fish|oyster';
const ANIMAL_PRODUCTS =
  'egg|honey|cheese|paneer|ricotta|greek yogurt|skimmed milk|kefir|whey|mayonnaise';
const EXCLUDED_BY_DIET: Record<Diet, RegExp | null> = {
  any: null,
  no_pork: new RegExp(PORK, 'i'),
  pescatarian: new RegExp(MEAT, 'i'),
  vegetarian: new RegExp(`${MEAT}|${SEAFOOD}`, 'i'),
  vegan: new RegExp(`${MEAT}|${SEAFOOD}|${ANIMAL_PRODUCTS}`, 'i'),
};

function isRestrictionBroken({ preferences }: PlanInput, meal: MealTemplate): boolean {
  const names = [...meal.ingredients.map(({ name }) => name), ...meal.containedFoods].join(', ');
  const patterns = [
    EXCLUDED_BY_DIET[preferences.diet],
    ...preferences.allergies.map((allergy) => TYPED_ALLERGIES[allergy]),
    ...preferences.dislikes.map((dislike) => TYPED_DISLIKES[dislike]),
  ];
  return (
    meal.allergens.some((allergen) => preferences.allergies.includes(allergen)) ||
    patterns.some((pattern) => pattern?.test(names))
  );
}

const { meals } = await loadBuiltCatalogue();
const plans = createSeededPlanInputs(meals, 1000).map((input) => ({
  input,
  week: planWeek(input),
}));
const days = plans.flatMap(({ input, week }) => week.map((day) => ({ ...day, input })));
const entries = days.flatMap((day) => day.entries.map((entry) => ({ ...entry, day })));

test('no planned meal breaks an allergy, diet or dislike', () => {
  const brokenEntries = entries.filter(({ day, meal }) => isRestrictionBroken(day.input, meal));

  expect(brokenEntries.map(({ meal }) => meal.id)).toEqual([]);
});

test('no swap option breaks a restriction or has another tag', () => {
  const brokenIds = plans.flatMap(({ input, week }, planIndex) => {
    const day = week[planIndex % week.length]!;
    return day.entries
      .flatMap(({ slot }) => listSwapOptions(input, week, day.date, slot))
      .filter(({ meal }) => isRestrictionBroken(input, meal) || !meal.tags.includes(day.tag))
      .map(({ meal }) => meal.id);
  });

  expect(brokenIds).toEqual([]);
}, 60_000);

test('with up to two restrictions, 95% of days reach 90% of the protein target', () => {
  const measuredDays = days.filter(({ input }) => countRestrictions(input) <= 2);

  const sufficientDays = measuredDays.filter(
    (day) => sumNutrients(day.entries).proteinG >= 0.9 * day.input.targets.proteinG,
  );

  expect(sufficientDays.length / measuredDays.length).toBeGreaterThanOrEqual(0.95);
});

test('the mean day has at most 120% of the protein target', () => {
  const fractionSum = sumBy(days, ({ totals, input }) => totals.proteinG / input.targets.proteinG);

  expect(fractionSum / days.length).toBeLessThanOrEqual(1.2);
});

test('with up to two restrictions, no main appears more than twice in a week', () => {
  const repeatedIds = plans
    .filter(({ input }) => countRestrictions(input) <= 2)
    .flatMap(({ week }) => {
      const mainIds = week
        .flatMap((day) => day.entries)
        .filter(({ meal }) => meal.course === 'main')
        .map(({ meal }) => meal.id);
      return mainIds.filter((id) => mainIds.filter((otherId) => otherId === id).length > 2);
    });

  expect(repeatedIds).toEqual([]);
});

test('a gentle day has at most 70% of the energy target', () => {
  const fractions = days
    .filter(({ tag }) => tag === 'gentle')
    .map(({ totals, input }) => totals.kcal / input.targets.kcal);

  expect(Math.max(...fractions)).toBeLessThanOrEqual(0.7);
});

test('a top-up has at most 250 kcal', () => {
  const topUps = entries.filter(({ slot }) => slot === 'topUp');

  expect(Math.max(...topUps.map(({ kcal }) => kcal))).toBeLessThanOrEqual(250);
});

test('eggs and slices of bread are always whole', () => {
  const quantities = entries
    .flatMap(scaleIngredients)
    .filter(({ id }) => id === 'egg' || id === 'bread')
    .map(({ qty }) => qty);

  expect(quantities.filter((qty) => !Number.isInteger(qty))).toEqual([]);
});

test('planning again from a stored plan writes nothing', () => {
  const rewrittenDays = plans.flatMap(({ input, week }) => {
    const storedInput = { ...input, storedDays: listUnsavedDays(input, week) };
    return listUnsavedDays(storedInput, planWeek(storedInput));
  });

  expect(rewrittenDays).toEqual([]);
}, 60_000);
