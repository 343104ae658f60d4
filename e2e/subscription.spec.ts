import { expect, test } from './support/fixtures';
import { callApi, type Member } from './support/members';

test('a purchase on the paywall gives premium on the server', async ({ page, openApp }) => {
  const member = await openApp({ path: '/subscription', isPremium: false });

  await page.getByRole('button', { name: 'See Premium' }).click();
  await page.getByRole('button', { name: 'Start free trial' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText(/^Renews on /)).toBeVisible();
  const account = await callApi<Member['account']>(member, '/account');
  expect(account.premiumExpiresAtMs).toBeGreaterThan(Date.now());
});
