import {
  addDaysToDate,
  createSave,
  DAY_MS,
  planDaySchema,
  sumBy,
  type Catalogue,
  type PlannedMeal,
  type RecordWrite,
} from '@evenweek/domain';
import { buildDoseLog, buildMedication } from '@evenweek/domain/test';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { callApi, pullRecords } from './support/members';

const TODAY = '2027-01-11';
const NOW = `${TODAY}T12:00Z`;

/** A day on which the member swapped in `mealId`. The app plans the rest. */
function createSwap(date: string, slot: PlannedMeal['slot'], mealId: string): RecordWrite {
  const meals = [{ slot, mealId, servings: 1, isSwapped: true }];
  return createSave('planDay', {
    id: date,
    date,
    tag: 'standard',
    settingsKey: 'earlier',
    targetKcal: 0,
    meals,
  });
}

async function listWeekTitles(page: Page): Promise<string[]> {
  const titles: string[] = [];
  for (const dayTab of await page.getByRole('tablist', { name: 'Days' }).getByRole('tab').all()) {
    await dayTab.click();
    await expect(dayTab).toHaveAttribute('aria-selected', 'true');
    const labels = await page
      .getByRole('button', { name: /^Swap / })
      .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel ?? ''));
    titles.push(...labels.map((label) => label.replace('Swap ', '')));
  }
  return titles;
}

test('check 2: logging a dose makes today’s plan gentle', async ({ page, openApp }) => {
  await openApp({ now: NOW });
  await expect(page.getByText('Standard day')).toBeVisible();

  await page.getByRole('button', { name: 'Log dose' }).click();

  await expect(page.getByText('Gentle day')).toBeVisible();
  await page.getByRole('tab', { name: 'Plan' }).click();
  await expect(page.getByRole('heading', { name: 'Gentle day · shot day' })).toBeVisible();
});

for (const [dayCount, expectedTag] of [
  [3, 'Standard'],
  [5, 'Full'],
] as const) {
  test(`check 3: ${dayCount} days after a dose, the plan tag is ${expectedTag}`, async ({
    page,
    openApp,
  }) => {
    const takenAtMs = Date.parse(NOW) - dayCount * DAY_MS;
    const medication = buildMedication({ shotWeekday: new Date(takenAtMs).getUTCDay() });

    await openApp({
      path: '/plan',
      now: NOW,
      records: [
        createSave('medication', medication),
        createSave('doseLog', buildDoseLog({ takenAtMs })),
      ],
    });

    await expect(
      page.getByRole('heading', { name: `${expectedTag} day · day ${dayCount} since shot` }),
    ).toBeVisible();
  });
}

test('check 4: with a peanut allergy, no meal of the regenerated plan contains peanut', async ({
  page,
  openApp,
}) => {
  const member = await openApp({
    path: '/plan',
    now: NOW,
    records: [createSwap(TODAY, 'lunch', 'kung-pao-chicken')],
  });
  const { meals } = await callApi<Catalogue>(member, '/catalogue.json');
  const peanutFreeTitles = meals
    .filter(({ allergens }) => !allergens.includes('peanut'))
    .map(({ title }) => title);
  const peanutMeal = page.getByRole('button', { name: 'Swap Kung pao chicken' });
  await expect(peanutMeal).toBeVisible();

  await page.getByRole('button', { name: /^Food preferences/ }).click();
  await page.getByRole('checkbox', { name: 'Peanut' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Regenerate plan/ }).click();

  await expect(page.getByText('Your week has new meals')).toBeVisible();
  await expect(peanutMeal).toBeHidden();
  const titles = await listWeekTitles(page);
  expect(titles.length).toBeGreaterThanOrEqual(28);
  expect(titles.filter((title) => !peanutFreeTitles.includes(title))).toEqual([]);
});

test('check 5: eggs that several meals share appear once in the grocery list, summed', async ({
  page,
  openApp,
}) => {
  const records = [
    createSwap(TODAY, 'breakfast', 'shakshuka'),
    createSwap(addDaysToDate(TODAY, 2), 'breakfast', 'masala-omelette'),
  ];
  const member = await openApp({ path: '/grocery', now: NOW, records });
  const { meals } = await callApi<Catalogue>(member, '/catalogue.json');
  const pullPlanDays = async () =>
    (await pullRecords(member))
      .filter(({ type }) => type === 'planDay')
      .map(({ data }) => planDaySchema.parse(data));
  await expect.poll(pullPlanDays).toHaveLength(7);

  const eggCounts = (await pullPlanDays())
    .flatMap((day) => day.meals)
    .flatMap(({ mealId, servings }) => {
      const eggs = meals
        .find(({ id }) => id === mealId)
        ?.ingredients.find(({ id }) => id === 'egg');
      return eggs ? [eggs.qty * servings] : [];
    });

  expect(eggCounts.length).toBeGreaterThanOrEqual(2);
  await expect(page.getByRole('checkbox', { name: /^Eggs,/ })).toHaveAccessibleName(
    `Eggs, ${sumBy(eggCounts, Number)}, For ${eggCounts.length} meals`,
  );
});
