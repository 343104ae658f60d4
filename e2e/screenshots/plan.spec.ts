import { addDaysToDate, createSave, DEFAULT_PREFERENCES, getLocalDate } from '@evenweek/domain';

import { buildProfile } from '@evenweek/domain/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const CYCLE_PROFILE = createSave('profile', buildProfile({ cycleTracking: true }));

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
  const today = getLocalDate(Date.now(), 'UTC');
  const periods = [-18, -47].map((dayOffset) =>
    createSave('cycleLog', {
      id: `period${dayOffset}`,
      periodStart: addDaysToDate(today, dayOffset),
      periodEnd: addDaysToDate(today, dayOffset + 4),
    }),
  );
  await openApp({ path: '/cycle', records: [CYCLE_PROFILE, ...periods] });
  await expect(page.getByText('Luteal phase')).toBeVisible();
  await captureScreen(page, 'cycle-luteal');

  await page.getByRole('button', { name: /29-day cycle/ }).click();
  await captureScreen(page, 'cycle-edit');
});

test('an unknown phase', async ({ page, openApp }) => {
  const periodStart = addDaysToDate(getLocalDate(Date.now(), 'UTC'), -60);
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
