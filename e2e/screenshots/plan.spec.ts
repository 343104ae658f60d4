import {
  addDaysToDate,
  createSave,
  DEFAULT_PREFERENCES,
  getLocalDate,
  type Catalogue,
  type RecordWrite,
} from '@evenweek/domain';
import { buildMealLog, buildProfile } from '@evenweek/domain/test';
import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const CYCLE_PROFILE = createSave('profile', buildProfile({ cycleTracking: true }));
const TODAY = getLocalDate(Date.now(), 'UTC');
const LUNCH_PATH = `/plan/meal?date=${TODAY}&slot=lunch`;

function createLunchPlan(mealId: string): RecordWrite {
  return createSave('planDay', {
    id: TODAY,
    date: TODAY,
    tag: 'standard',
    settingsKey: 'earlier',
    targetKcal: 0,
    meals: [{ slot: 'lunch', mealId, servings: 1, isSwapped: true }],
  });
}

/** Answers the app's catalogue request with a new version that has only `mealIds`. */
async function serveCatalogue(page: Page, mealIds: readonly string[]): Promise<void> {
  await page.route('**/catalogue.json', async (route) => {
    const headers = { ...route.request().headers(), 'if-none-match': '""' };
    const response = await route.fetch({ headers });
    const catalogue = (await response.json()) as Catalogue;
    const meals = catalogue.meals.filter(({ id }) => mealIds.includes(id));
    await route.fulfill({ response, json: { ...catalogue, version: 'reduced', meals } });
  });
}

test('plan, swap and meal detail', async ({ page, openApp }) => {
  await openApp({ path: '/plan', history: 'demo' });
  await expect(page.getByRole('heading', { name: 'Your week' })).toBeVisible();
  await captureScreen(page, 'plan-today');

  await page
    .getByRole('tab', { name: /Gentle day/ })
    .last()
    .click();
  await captureScreen(page, 'plan-gentle-day', { height: 1200 });

  await page
    .getByRole('button', { name: /^Swap / })
    .nth(1)
    .click();
  await captureScreen(page, 'plan-swap');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('tablist', { name: 'Days' }).getByRole('tab').first().click();
  await page.getByRole('button', { name: /^Dinner/ }).click();
  await captureScreen(page, 'plan-meal', { height: 1500 });

  await page.getByRole('button', { name: /^Log meal/ }).click();
  await captureScreen(page, 'plan-eaten');
});

test('grocery list', async ({ page, openApp }) => {
  await openApp({ path: '/grocery', history: 'demo' });
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(3).click();
  await page.getByLabel('Add your own item').fill('Peppermint tea');
  await page.getByRole('button', { name: 'Add item' }).click();
  await expect(page.getByText('Peppermint tea')).toBeVisible();
  await expect(page.getByText(/^2 of \d+ ticked off/)).toBeVisible();
  await captureScreen(page, 'grocery');
  await page
    .getByRole('heading', { name: 'Bakery' })
    .or(page.getByRole('heading', { name: 'Frozen' }))
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'grocery-aisles');
});

test('a plan with too few recipes', async ({ page, openApp }) => {
  const dislikes = ['legumes', 'rice', 'tomato', 'potato', 'quinoa', 'mushrooms', 'tofu', 'tempeh'];
  await openApp({
    path: '/plan',
    records: [
      createSave('preferences', {
        ...DEFAULT_PREFERENCES,
        diet: 'vegan',
        allergies: ['soy', 'gluten'],
        dislikes,
      }),
    ],
  });
  await expect(page.getByText('Some meals are missing')).toBeVisible();
  await captureScreen(page, 'plan-missing-meals');

  await page
    .getByRole('button', { name: /^Swap / })
    .first()
    .click();
  await captureScreen(page, 'plan-swap-few-options');
});

test('a meal with no alternative', async ({ page, openApp }) => {
  await serveCatalogue(page, ['kung-pao-chicken']);
  await openApp({ path: '/plan' });
  await expect(page.getByText('Some meals are missing')).toBeVisible();
  await page
    .getByRole('button', { name: /^Swap / })
    .first()
    .click();
  await captureScreen(page, 'plan-swap-empty');
});

test('an empty grocery list', async ({ page, openApp }) => {
  await serveCatalogue(page, ['kung-pao-chicken']);
  await openApp({
    path: '/grocery',
    records: [createSave('preferences', { ...DEFAULT_PREFERENCES, diet: 'vegan' })],
  });
  await expect(page.getByText('Nothing to buy')).toBeVisible();
  await captureScreen(page, 'grocery-empty');
});

test('an eaten meal whose recipe was removed', async ({ page, openApp }) => {
  const mealId = 'removed-recipe';
  const records = [
    createLunchPlan(mealId),
    createSave(
      'mealLog',
      buildMealLog({ eatenAtMs: Date.now(), title: 'Chicken pot pie', source: 'plan', mealId }),
    ),
  ];
  await openApp({ path: LUNCH_PATH, records });
  await expect(page.getByText(/no longer in the collection/)).toBeVisible();
  await captureScreen(page, 'plan-meal-removed');
});

test('US measures and uncertain allergies', async ({ page, openApp }) => {
  const records = [
    createLunchPlan('cottage-pie-with-sweet-potato'),
    createSave('profile', buildProfile({ volumeUnit: 'floz' })),
    createSave('preferences', { ...DEFAULT_PREFERENCES, allergies: ['penuts', 'latex'] }),
  ];
  await openApp({ path: LUNCH_PATH, records });
  await expect(page.getByText(/400°F/)).toBeVisible();
  await captureScreen(page, 'plan-meal-us', { height: 1750 });

  await page.goto('/settings/food');
  await page.getByPlaceholder('Mushrooms, olives').scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan-uncertain-allergies');
});

test('the locked plan', async ({ page, openApp }) => {
  await openApp({ path: '/plan', isPremium: false });
  await expect(page.getByRole('button', { name: 'See Premium' })).toBeVisible();
  await captureScreen(page, 'plan-locked');
});

test('a meal that left the plan', async ({ page, openApp }) => {
  await openApp({ path: '/plan/meal?date=2020-01-01&slot=lunch' });
  await expect(page.getByText(/isn’t in your plan/)).toBeVisible();
  await captureScreen(page, 'plan-meal-missing');
});

test('the first period', async ({ page, openApp }) => {
  await openApp({ path: '/cycle', records: [CYCLE_PROFILE] });
  await expect(page.getByText('Log your last period')).toBeVisible();
  await captureScreen(page, 'cycle-empty');

  await page.getByRole('button', { name: 'Log a period' }).click();
  await page.getByRole('button', { name: 'Save period' }).click();
  await captureScreen(page, 'cycle-period');
});

test('the luteal phase', async ({ page, openApp }) => {
  const periods = [-18, -47].map((dayOffset) =>
    createSave('cycleLog', {
      id: `period${dayOffset}`,
      periodStart: addDaysToDate(TODAY, dayOffset),
      periodEnd: addDaysToDate(TODAY, dayOffset + 4),
    }),
  );
  await openApp({ path: '/cycle', records: [CYCLE_PROFILE, ...periods] });
  await expect(page.getByText('Luteal phase')).toBeVisible();
  await captureScreen(page, 'cycle-luteal');

  await page.getByRole('button', { name: /29-day cycle/ }).click();
  await captureScreen(page, 'cycle-edit');
});

test('an unknown phase', async ({ page, openApp }) => {
  const periodStart = addDaysToDate(TODAY, -60);
  await openApp({
    path: '/cycle',
    records: [
      CYCLE_PROFILE,
      createSave('cycleLog', { id: 'period', periodStart, periodEnd: null }),
    ],
  });
  await expect(page.getByText('Phase unknown')).toBeVisible();
  await captureScreen(page, 'cycle-unknown');
});
