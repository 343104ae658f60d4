import { createSave } from '@evenweek/domain';
import { buildDoseLog } from '@evenweek/domain/test';

import { askNora } from './support/coach';
import { expect, test } from './support/fixtures';

test('offline, the coach says when the next shot is', async ({ page, context, openApp }) => {
  const records = [
    createSave('doseLog', buildDoseLog({ takenAtMs: Date.parse('2027-01-04T09:00Z') })),
  ];
  await openApp({ path: '/coach', now: '2027-01-06T12:00Z', records });
  await expect(page.getByLabel('Message to Nora')).toBeVisible();
  await context.setOffline(true);

  const reply = await askNora(page, 'when is my next shot?');

  await expect(reply).toContainText('Monday 11 January at 09:00, in 5 days');
});

test('the coach declines dose advice and refers to the prescriber', async ({ page, openApp }) => {
  await openApp({ path: '/coach' });

  const reply = await askNora(page, 'should I raise my dose?');

  await expect(reply).toContainText(
    "That one is for your prescriber or pharmacist. I can't advise",
  );
});

test('the coach follows a memory that was edited from vegetarian to pescatarian', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/coach' });
  await page.getByRole('button', { name: 'Memory' }).click();
  await page.getByRole('button', { name: 'Add a memory' }).click();
  await page.getByLabel('What should Nora remember?').fill("I'm vegetarian");
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: /^I'm vegetarian/ }).click();
  await page.getByLabel('What should Nora remember?').fill('pescatarian');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: /^pescatarian/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  const reply = await askNora(page, 'What should I have for dinner?');

  await expect(reply).toContainText('pescatarian');
  await expect(reply).not.toContainText('vegetarian');
});

test("a free member's sixth message opens the paywall", async ({ page, openApp }) => {
  await openApp({ path: '/coach', isPremium: false });
  for (const subject of ['muscle', 'loose skin', 'a plateau', 'hair', 'bones'])
    await askNora(page, `Tell me about ${subject}`);
  await expect(page.getByText('0 of 5 free messages left today')).toBeVisible();

  await page.getByLabel('Message to Nora').fill('What happens after stopping?');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page).toHaveURL(/paywall/);
});
