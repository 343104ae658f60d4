import type { Page } from '@playwright/test';

import { TEST_CODE } from '../../dev/testLogins';

export async function signInWithEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(TEST_CODE);
}

export function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

interface OnboardingOptions {
  /** Replaces the default answer of the named steps. */
  answers?: Record<string, () => Promise<void>>;
  /** Runs after each step is answered. */
  onStep?: (stepName: string) => Promise<void>;
}

/** Answers every step; by default for Wegovy 0.25 mg on Mondays, not yet started, with a peanut allergy. */
export async function completeOnboarding(
  page: Page,
  { answers, onStep }: OnboardingOptions = {},
): Promise<void> {
  const answersByStep: Record<string, () => Promise<void>> = {
    medicine: () => chooseOption(page, 'Wegovy, Semaglutide'),
    dose: () => chooseOption(page, '0.25 mg'),
    schedule: () => chooseOption(page, 'Monday'),
    start: () => chooseOption(page, 'Not yet'),
    steps: () => page.getByRole('button', { name: 'Add a step' }).waitFor(),
    async person() {
      await chooseOption(page, 'Female');
      await fillField(page, 'Year of birth', '1982');
    },
    async body() {
      await chooseOption(page, 'cm');
      await chooseOption(page, 'kg');
      await fillField(page, 'Height', '168');
      await fillField(page, 'Current weight', '90');
      await fillField(page, 'Goal weight', '75');
    },
    limits: () => page.getByRole('switch', { name: 'I have a fluid limit' }).waitFor(),
    tastes: () => page.getByRole('checkbox', { name: 'Thai' }).click(),
    allergies: () => page.getByRole('checkbox', { name: 'Peanut' }).click(),
    disclaimer: () => page.getByRole('checkbox', { name: 'I understand and accept this' }).click(),
    targets: () => page.getByText('90 g protein').waitFor(),
    ...answers,
  };
  for (const [stepName, answer] of Object.entries(answersByStep)) {
    await answer();
    await onStep?.(stepName);
    await page.getByRole('button', { name: /^(Continue|Let’s go)$/ }).click();
  }
}
