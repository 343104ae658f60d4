import { expect, test } from './support/fixtures';
import { createTestEmail, pullRecords } from './support/members';
import { completeOnboarding, signInWithEmail } from './support/onboarding';

test('acceptance 1: a new member sees the countdown to Monday and empty rings', async ({
  page,
  openWelcome,
}) => {
  await page.clock.setSystemTime('2027-01-13T10:00Z');
  await openWelcome();

  await signInWithEmail(page, createTestEmail(false));
  await completeOnboarding(page);
  await page.getByRole('button', { name: 'Not now' }).click();

  await expect(page.getByText(/shot in 5 days/)).toBeVisible();
  await expect(page.getByText('Wegovy 0.25 mg · Monday')).toBeVisible();
  for (const ringName of ['Protein, 0 of 90 g', 'Fibre, 0 of 25 g', 'Water, 0 of 3.15 L']) {
    await expect(page.getByRole('img', { name: ringName })).toBeVisible();
  }
});

test('onboarding that is interrupted by a restart ends on Today', async ({ page, openWelcome }) => {
  await openWelcome();
  await signInWithEmail(page, createTestEmail(false));
  await expect(page.getByText('Which medicine do you take?')).toBeVisible();

  await page.reload();
  await completeOnboarding(page);
  await page.getByRole('button', { name: 'Not now' }).click();

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('acceptance 7: water and a symptom logged offline sync once', async ({
  page,
  context,
  openApp,
}) => {
  const member = await openApp();
  await expect(page.getByText('Everything is synced')).toBeAttached();
  const waterRow = page.getByRole('button', { name: /^Water, .* 250 ml/ });
  const symptomRow = page.getByRole('button', { name: /^Nausea, .* Mild/ });

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Log 250 ml of water' }).click();
  await page.getByRole('button', { name: 'Log nausea' }).click();
  await expect(waterRow).toHaveCount(1);
  await expect(symptomRow).toHaveCount(1);
  await context.setOffline(false);
  await expect(page.getByText('Everything is synced')).toBeAttached();
  await page.reload();

  await expect(waterRow).toHaveCount(1);
  await expect(symptomRow).toHaveCount(1);
  const logTypes = (await pullRecords(member))
    .map(({ type }) => type)
    .filter((type) => type.endsWith('Log'));
  expect(logTypes).toEqual(['waterLog', 'symptomLog']);
});

test('an error outside the visible part of a step is scrolled into view', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openApp({ history: 'none' });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'Another medicine' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('alert')).not.toBeInViewport();

  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('alert')).toBeInViewport();
});
