import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createTestEmail } from '../support/members';
import { completeOnboarding } from '../support/onboarding';

test('Welcome and sign-in', async ({ page, openWelcome }) => {
  await openWelcome();
  await expect(page.getByRole('heading', { name: 'Evenweek' })).toBeVisible();
  await captureScreen(page, 'welcome');

  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill('sam@');
  await page.getByRole('button', { name: 'Send code' }).click();
  await captureScreen(page, 'sign-in-email-invalid');

  await page.getByRole('textbox', { name: 'Email address' }).fill(createTestEmail(false));
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill('123456');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await captureScreen(page, 'sign-in-code-wrong');

  await page.route('**/sync*', (route) => route.abort());
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill('000000');
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen(page, 'sign-in-first-sync-failed');
});

test('onboarding', async ({ page, openApp }) => {
  await openApp({ history: 'none', isPremium: false });
  await completeOnboarding(page, {
    onStep: (stepName) => captureScreen(page, `onboarding-${stepName}`),
  });
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('button', { name: 'Log dose' })).toBeVisible();
  await captureScreen(page, 'today-new-member', { height: 1600 });
});

test('the error screen', async ({ page, context, openWelcome, consoleErrors }) => {
  await context.addInitScript(() => localStorage.setItem('session', 'invalid JSON'));
  await openWelcome();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  // React logs the error that its boundary caught.
  consoleErrors.length = 0;
  await captureScreen(page, 'error-screen');
});
