import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { choosePlatePhoto } from '../support/platePhoto';

async function describeMeal(page: Page, description: string): Promise<void> {
  await page.getByRole('textbox', { name: 'What did you eat?' }).fill(description);
  await page.getByRole('button', { name: 'Find foods' }).click();
}

test('describing and editing a meal', async ({ page, openApp }) => {
  await openApp({ path: '/meal/log', history: 'demo' });
  await expect(page.getByText('Recent', { exact: true })).toBeVisible();
  await captureScreen(page, 'meal-log');

  await describeMeal(page, 'two eggs and toast, half an avocado with dukkah');
  await expect(page.getByText('Your meal')).toBeVisible();
  await captureScreen(page, 'meal-result');

  await page.getByRole('button', { name: /^Toast, / }).click();
  await page.getByRole('radio', { name: 'Half' }).click();
  await captureScreen(page, 'meal-result-options', { height: 1500 });

  await page.getByRole('button', { name: 'Add a food' }).click();
  await expect(page.getByRole('textbox', { name: 'Food name' })).toBeFocused();
  await page.keyboard.type('cottage');
  await expect(page.getByText('Cottage cheese', { exact: true })).toBeVisible();
  await captureScreen(page, 'meal-search');

  await page.getByRole('button', { name: 'Enter figures myself' }).click();
  await page.getByRole('textbox', { name: 'Protein' }).fill('900');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'meal-manual');
});

test('problems and photos', async ({ page, context, openApp }) => {
  await openApp({ path: '/meal/log' });
  await expect(page.getByText('Next time, one tap')).toBeVisible();
  await captureScreen(page, 'meal-log-empty');

  await describeMeal(page, 'the usual');
  await expect(page.getByText('Couldn’t identify')).toBeVisible();
  await captureScreen(page, 'meal-unidentified');

  await context.grantPermissions([]);
  await page.getByRole('button', { name: 'Camera' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen(page, 'meal-camera-denied');

  await page.getByRole('textbox', { name: 'What did you eat?' }).clear();
  await context.setOffline(true);
  await choosePlatePhoto(page);
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen(page, 'meal-offline');

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Analyse photo' }).click();
  await expect(page.getByText('Grilled salmon', { exact: true })).toBeVisible();
  await captureScreen(page, 'meal-photo-result');
});

test('picking from the plan', async ({ page, openApp }) => {
  await openApp({ path: '/meal/log' });
  await page.getByRole('button', { name: 'Plan', exact: true }).click();
  const lunch = page.getByRole('dialog').getByRole('button', { name: /Lunch/ });
  await expect(lunch).toBeVisible();
  await captureScreen(page, 'meal-plan-picker');

  await lunch.click();
  await expect(page.getByText('Your meal')).toBeVisible();
  await captureScreen(page, 'meal-plan-result');
});

test('a photo without Premium', async ({ page, openApp }) => {
  await openApp({ path: '/meal/log', isPremium: false });
  await choosePlatePhoto(page);
  await expect(page.getByText('Add a few words')).toBeVisible();
  await captureScreen(page, 'meal-photo-locked');
});

test('the diary', async ({ page, openApp }) => {
  await openApp({ path: '/meal/diary', history: 'demo' });
  await page.getByRole('radio').nth(5).click();
  await captureScreen(page, 'meal-diary');

  await page.getByRole('button', { name: /kcal$/ }).first().click();
  await expect(page.getByText('Edit meal')).toBeVisible();
  await captureScreen(page, 'meal-edit', { height: 1300 });
});

test('the empty diary', async ({ page, openApp }) => {
  await openApp({ path: '/meal/diary' });
  await expect(page.getByText('No meals on this day')).toBeVisible();
  await captureScreen(page, 'meal-diary-empty');
});
