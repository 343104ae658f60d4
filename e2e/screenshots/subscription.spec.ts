import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('the paywall and the subscription screen', async ({ page, openApp }) => {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await openApp({ path: '/subscription', isPremium: false });
  await expect(page.getByText('Your plan')).toBeVisible();
  await captureScreen(page, 'subscription-free');

  await page.evaluate('fakeBilling.isAvailable = false');
  await press('See Premium');
  await expect(page.getByText('The store isn’t available')).toBeVisible();
  await captureScreen(page, 'paywall-store-unavailable');

  await page.evaluate('fakeBilling.isAvailable = true');
  await press('Try again');
  await captureScreen(page, 'paywall');
  await page.getByRole('radio', { name: /Monthly/ }).click();
  // Tall enough to show the whole paywall with large text.
  await captureScreen(page, 'paywall-monthly', { height: 2200 });
  await page.getByRole('radio', { name: /Yearly/ }).click();
  await press('Restore');
  await captureScreen(page, 'paywall-nothing-to-restore');

  for (const outcome of ['pending', 'failed', 'purchased']) {
    await page.evaluate(`fakeBilling.nextOutcome = '${outcome}'`);
    await press('Start free trial');
    await captureScreen(page, `paywall-${outcome}`);
  }

  await press('Continue');
  await captureScreen(page, 'subscription-premium');
});

test('Apple and Google sign-in', async ({ page, openWelcome }) => {
  const headers = { 'access-control-allow-origin': '*' };
  await page.route('**/capabilities', (route) =>
    route.fulfill({ headers, json: { canSignInWithApple: true, canSignInWithGoogle: true } }),
  );
  await openWelcome();
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await captureScreen(page, 'welcome-providers');

  await page.getByRole('button', { name: 'Continue with Apple' }).click();
  await captureScreen(page, 'welcome-provider-failed');

  await page.route('**/auth/oauth', (route) =>
    route.fulfill({ headers, status: 409, json: { code: 'email_code_required' } }),
  );
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await captureScreen(page, 'welcome-provider-email-code');
});
