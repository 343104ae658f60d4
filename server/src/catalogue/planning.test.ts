import {
  addDaysToDate,
  DEFAULT_PREFERENCES,
  listDates,
  listEatenFoods,
  listSwapOptions,
  listUnsavedDays,
  planWeek,
  regenerateWeek,
  sumBy,
  sumNutrients,
  swapMeal,
  toPlanDayRecord,
  type CalendarDay,
  type DayPlan,
  type PlanEntry,
  type PlanInput,
  type PlanTag,
} from '@evenweek/domain';
import { buildMealLog } from '@evenweek/domain/test';
import { describe, expect, test } from 'vitest';

import { loadBuiltCatalogue } from './dependencies';

// The planner is in the domain package; it is tested here, where the real catalogue is.

const { meals, ingredients } = await loadBuiltCatalogue();
const TODAY = '2027-01-11';

function buildCalendar(tag: PlanTag, { startDate = TODAY, isLuteal = false } = {}): CalendarDay[] {
  return listDates(startDate, 7).map((date) => ({
    date,
    tag,
    isLuteal,
    daysSinceShot: null,
    doseNoun: 'shot',
    isDailyMedicine: false,
  }));
}

function buildInput(overrides: Partial<PlanInput> = {}): PlanInput {
  return {
    meals,
    calendar: buildCalendar('standard'),
    preferences: DEFAULT_PREFERENCES,
    targets: { kcal: 1600, proteinG: 90, fibreG: 25 },
    hasProteinLimit: false,
    storedDays: [],
    mealLogs: [],
    ...overrides,
  };
}

function buildStoredInput(week: DayPlan[], overrides: Partial<PlanInput> = {}): PlanInput {
  return buildInput({ storedDays: week.map((day) => toPlanDayRecord(day, 1600)), ...overrides });
}

function listEntries(week: DayPlan[]): PlanEntry[] {
  return week.flatMap(({ entries }) => entries);
}

function getLunch(week: DayPlan[]): PlanEntry {
  return listEntries(week).find(({ slot }) => slot === 'lunch')!;
}

function swapLunch(isMatch: (option: PlanEntry) => boolean): DayPlan[] {
  const week = planWeek(buildInput());
  return swapMeal(
    buildInput(),
    week,
    TODAY,
    listSwapOptions(buildInput(), week, TODAY, 'lunch').find(isMatch)!,
  );
}

const standardWeek = planWeek(buildInput());

describe('a new plan', () => {
  test('is the same for the same input', () => {
    expect(planWeek(buildInput())).toEqual(standardWeek);
  });

  test.each([2, 3, 4, 5])('has %d meals a day when asked', (mealsPerDay) => {
    const week = planWeek(buildInput({ preferences: { ...DEFAULT_PREFERENCES, mealsPerDay } }));

    expect(listEntries(week).filter(({ slot }) => slot !== 'topUp')).toHaveLength(7 * mealsPerDay);
  });

  test('takes most meals from the preferred cuisines', () => {
    const cuisines = ['indian' as const, 'thai' as const];

    const entries = listEntries(
      planWeek(buildInput({ preferences: { ...DEFAULT_PREFERENCES, cuisines } })),
    );

    const preferredEntries = entries.filter(({ meal }) =>
      cuisines.some((name) => name === meal.cuisine),
    );
    expect(preferredEntries.length).toBeGreaterThan(entries.length / 2);
  });

  test('has about 5% more energy on luteal days', () => {
    const lutealWeek = planWeek(
      buildInput({ calendar: buildCalendar('standard', { isLuteal: true }) }),
    );

    expect(sumNutrients(listEntries(lutealWeek)).kcal / (7 * 1600)).toBeCloseTo(1.05, 1);
  });

  test('has more fibre on luteal days', () => {
    const lutealWeek = planWeek(
      buildInput({ calendar: buildCalendar('standard', { isLuteal: true }) }),
    );

    expect(sumNutrients(listEntries(lutealWeek)).fibreG).toBeGreaterThan(
      1.15 * sumNutrients(listEntries(standardWeek)).fibreG,
    );
  });

  test('offers a top-up on a gentle day under 1,200 kcal', () => {
    const [day] = planWeek(buildInput({ calendar: buildCalendar('gentle') }));

    expect(day?.entries.at(-1)?.slot).toBe('topUp');
  });

  test('says when a day is short of protein', () => {
    const [day] = planWeek(
      buildInput({
        calendar: buildCalendar('gentle'),
        targets: { kcal: 1400, proteinG: 250, fibreG: 25 },
      }),
    );

    expect(day?.notices).toContain('shortOfProtein');
  });

  test('stays near a clinician’s protein limit', () => {
    const week = planWeek(
      buildInput({ hasProteinLimit: true, targets: { kcal: 1600, proteinG: 60, fibreG: 25 } }),
    );

    expect(sumNutrients(listEntries(week)).proteinG / 7).toBeLessThanOrEqual(60);
  });

  test('says when a day exceeds a protein limit', () => {
    const meatMeals = meals.filter(({ animalContent }) => animalContent === 'meat');

    const [day] = planWeek(
      buildInput({
        meals: meatMeals,
        hasProteinLimit: true,
        targets: { kcal: 2400, proteinG: 40, fibreG: 25 },
      }),
    );

    expect(day?.notices).toContain('overProteinLimit');
  });

  test('repeats a main and says so when too few remain', () => {
    const fewMeals = meals.filter(
      ({ course, id }) => course !== 'main' || id === 'turkey-bolognese',
    );

    expect(planWeek(buildInput({ meals: fewMeals }))[0]?.notices).toContain('repeatedMeals');
  });

  test('leaves slots empty when no recipe passes the filters', () => {
    const eggMeals = meals.filter(({ allergens }) => allergens.includes('egg'));

    const [day] = planWeek(
      buildInput({ meals: eggMeals, preferences: { ...DEFAULT_PREFERENCES, allergies: ['egg'] } }),
    );

    expect(day?.entries).toEqual([]);
    expect(day?.notices).toContain('missingMeals');
  });

  test('logs the protein that the plan shows, in proportion to what was eaten', () => {
    const lunch = getLunch(standardWeek);

    const foods = listEatenFoods(ingredients, lunch, 0.5);

    expect(sumBy(foods, ({ proteinG }) => proteinG)).toBeCloseTo(lunch.proteinG / 2, 0);
  });
});

describe('a stored plan', () => {
  const lunch = getLunch(standardWeek);
  const mealLogs = [
    buildMealLog({ localDate: TODAY, mealId: lunch.meal.id, title: 'Logged lunch' }),
  ];
  const calendar = buildCalendar('gentle');

  test('keeps its days when the week moves on', () => {
    const nextCalendar = buildCalendar('standard', { startDate: addDaysToDate(TODAY, 1) });

    const week = planWeek(buildStoredInput(standardWeek, { calendar: nextCalendar }));

    expect(week.slice(0, 6)).toEqual(standardWeek.slice(1));
  });

  test('survives the change of target after a weigh-in', () => {
    const input = buildStoredInput(standardWeek, {
      targets: { kcal: 1580, proteinG: 90, fibreG: 25 },
    });

    expect(listUnsavedDays(input, planWeek(input))).toEqual([]);
  });

  test('keeps an eaten meal when the day is re-tagged', () => {
    const week = planWeek(buildStoredInput(standardWeek, { calendar, mealLogs }));

    const { meal, servings } = lunch;
    expect(getLunch(week)).toMatchObject({ meal, servings, mealLogId: mealLogs[0]?.id });
  });

  test('counts only what was logged of an eaten meal', () => {
    const nutrients = { kcal: 100, proteinG: 8, fibreG: 1 };
    const partialLog = buildMealLog({ localDate: TODAY, mealId: lunch.meal.id, ...nutrients });

    const week = planWeek(buildStoredInput(standardWeek, { mealLogs: [partialLog] }));

    expect(getLunch(week)).toMatchObject(nutrients);
  });

  test('keeps a swap that suits the new tag', () => {
    const swappedWeek = swapLunch(({ meal }) => meal.tags.includes('gentle'));

    const week = planWeek(buildStoredInput(swappedWeek, { calendar }));

    expect(getLunch(week).meal).toBe(getLunch(swappedWeek).meal);
  });

  test('replaces a swap that does not suit the new tag', () => {
    const swappedWeek = swapLunch(({ meal }) => !meal.tags.includes('gentle'));

    const week = planWeek(buildStoredInput(swappedWeek, { calendar }));

    expect(getLunch(week).meal.tags).toContain('gentle');
  });

  test('replaces a swap that a new allergy excludes', () => {
    const swappedWeek = swapLunch(({ meal }) => meal.allergens.includes('peanut'));

    const week = planWeek(
      buildStoredInput(swappedWeek, {
        preferences: { ...DEFAULT_PREFERENCES, allergies: ['peanut'] },
      }),
    );

    expect(getLunch(week).meal.allergens).not.toContain('peanut');
  });

  test('replaces only the meal whose recipe was removed', () => {
    const week = planWeek(
      buildStoredInput(standardWeek, { meals: meals.filter((meal) => meal !== lunch.meal) }),
    );

    const changedEntries = week[0]?.entries.filter(
      ({ meal }, index) => meal !== standardWeek[0]?.entries[index]?.meal,
    );
    expect(changedEntries).toMatchObject([{ slot: 'lunch' }]);
  });

  test('shows an eaten meal from its log when the recipe was removed', () => {
    const week = planWeek(
      buildStoredInput(standardWeek, {
        mealLogs,
        meals: meals.filter((meal) => meal !== lunch.meal),
      }),
    );

    expect(getLunch(week).meal.title).toBe('Logged lunch');
  });

  test('gets other meals when regenerated', () => {
    const week = regenerateWeek(buildInput(), standardWeek, 'seed');

    const previousEntries = listEntries(standardWeek);
    const changedEntries = listEntries(week).filter(
      ({ meal }, index) => meal !== previousEntries[index]?.meal,
    );
    expect(changedEntries.length).toBeGreaterThan(previousEntries.length / 2);
  });
});
