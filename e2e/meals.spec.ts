import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { choosePlatePhoto } from './support/platePhoto';

async function openLogMeal(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Log something' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Meal' }).click();
}

test('acceptance check 6: a described meal updates the protein ring, in four taps', async ({
  page,
  openApp,
}) => {
  await openApp({ isPremium: false });
  await expect(page.getByLabel(/^Protein, 0 of /)).toBeVisible();

  await openLogMeal(page);
  await expect(page.getByRole('textbox', { name: 'What did you eat?' })).toBeFocused();
  await page.keyboard.type('two eggs and toast');
  await page.getByRole('button', { name: 'Find foods' }).click();
  await expect(
    page.getByRole('button', { name: /^Egg, 12\sg protein · 0\sg\sfibre/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Toast, 2.6\sg protein · 0.6\sg\sfibre/ }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
  await expect(page.getByLabel(/^Protein, 14 of /)).toBeVisible();
});

test('a photo that is saved offline reaches the server after reconnection', async ({
  page,
  context,
  openApp,
  apiUrl,
}) => {
  const { token } = await openApp({ path: '/meal/log' });
  await expect(page.getByRole('button', { name: 'Photos' })).toBeVisible();
  await context.setOffline(true);
  await choosePlatePhoto(page);
  await expect(page.getByText('Needs connection')).toBeVisible();
  await page.getByRole('button', { name: 'Manual' }).click();
  await page.getByRole('textbox', { name: 'Food' }).fill('Salmon and rice');
  await page.getByRole('textbox', { name: 'Protein' }).fill('30');
  await page.getByRole('textbox', { name: 'Energy' }).fill('450');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Meal saved')).toBeVisible();

  const upload = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/media'),
  );
  await context.setOffline(false);

  const { url } = await (await upload).json();
  const download = await fetch(`${apiUrl}${url}`, {
    headers: { authorization: `Bearer ${token}` },
  });
  expect(download.headers.get('content-type')).toBe('image/jpeg');
});
