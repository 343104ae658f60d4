import type { Page } from '@playwright/test';

import { TEST_CODE } from '../../dev/testLogins';

export async function signInWithEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(TEST_CODE);
}

/** Answers every step for Wegovy 0.25 mg on Mondays, not yet started. `onStep` runs after each step is answered. */
export async function completeOnboarding(
  page: Page,
  onStep?: (stepName: string) => Promise<void>,
): Promise<void> {
  const choose = (name: string): Promise<void> =>
    page.getByRole('radio', { name, exact: true }).click();
  const fill = (name: string, text: string): Promise<void> =>
    page.getByRole('textbox', { name, exact: true }).fill(text);
  const answersByStep: Record<string, () => Promise<void>> = {
    medicine: () => choose('Wegovy, Semaglutide'),
    dose: () => choose('0.25 mg'),
    schedule: () => choose('Monday'),
    start: () => choose('Not yet'),
    steps: () => page.getByRole('button', { name: 'Add a step' }).waitFor(),
    async person() {
      await choose('Female');
      await fill('Year of birth', '1982');
    },
    async body() {
      await choose('cm');
      await choose('kg');
      await fill('Height', '168');
      await fill('Current weight', '90');
      await fill('Goal weight', '75');
    },
    limits: () => page.getByRole('switch', { name: 'I have a fluid limit' }).waitFor(),
    tastes: () => page.getByRole('checkbox', { name: 'Thai' }).click(),
    allergies: () => page.getByRole('checkbox', { name: 'Peanut' }).click(),
    disclaimer: () => page.getByRole('checkbox', { name: 'I understand and accept this' }).click(),
    targets: () => page.getByText('90 g protein').waitFor(),
  };
  for (const [stepName, answer] of Object.entries(answersByStep)) {
    await answer();
    await onStep?.(stepName);
    await page.getByRole('button', { name: /^(Continue|Let’s go)$/ }).click();
  }
}
