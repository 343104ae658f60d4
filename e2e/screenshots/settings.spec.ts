import { randomUUID } from 'node:crypto';

import { createSave } from '@evenweek/domain';
import { buildDoseLog, buildMealLog, buildMedication } from '@evenweek/domain/test';
import type { Page } from '@playwright/test';

import { SHOTSY_CSV } from '../../domain/test/importHelpers';
import { captureScreen } from '../support/captureScreen';
import { chooseFile } from '../support/chooseFile';
import { expect, test } from '../support/fixtures';

async function openRow(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

async function goBack(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back' }).click();
}

test('Settings and its pages', async ({ page, openApp }) => {
  await openApp({ path: '/settings', history: 'demo' });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await captureScreen(page, 'settings', { height: 1700 });
  for (const [title, name, height] of [
    ['Profile', 'profile'],
    ['Food preferences', 'food', 1250],
    ['Units and appearance', 'display'],
    ['Export', 'export'],
    ['Privacy', 'privacy', 2200],
    ['Wellness statement', 'wellness', 900],
    ['Credits', 'credits'],
  ] as const) {
    await openRow(page, title);
    await captureScreen(page, `settings-${name}`, { height });
    await goBack(page);
  }
  await page.getByRole('switch', { name: 'Pregnant or breastfeeding' }).click();
  await captureScreen(page, 'settings-pregnancy');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await openRow(page, 'Daily targets');
  await captureScreen(page, 'settings-targets');
  await page.getByLabel('Protein', { exact: true }).fill('300');
  await page.getByRole('switch', { name: 'I have a fluid limit' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'settings-targets-error', { height: 950 });
});

test('Reminders and the tablet notice', async ({ page, openApp }) => {
  const tablets = buildMedication({
    productId: 'rybelsus',
    name: 'Rybelsus',
    ingredient: 'semaglutide',
    route: 'tablet',
    frequency: 'daily',
    initialDoseMg: 7,
    halfLifeHours: 168,
  });
  const dose = buildDoseLog({ doseMg: 7, site: null });
  await openApp({
    now: '2027-01-11T09:10Z',
    records: [createSave('medication', tablets), createSave('doseLog', dose)],
  });
  await expect(page.getByText('You can eat and drink from')).toBeVisible();
  await captureScreen(page, 'today-tablet-timing', { height: 1400 });
  await page.getByRole('button', { name: 'Remind me' }).click();
  await expect(page.getByText('Reminders are on')).toBeVisible();
  await page.goto('/settings/reminders');
  for (const name of ['Water', 'Weigh-in', 'Name my medicine'])
    await page.getByRole('switch', { name }).click();
  await captureScreen(page, 'reminders', { height: 1150 });
  await page.getByRole('button', { name: 'Add a time' }).click();
  await captureScreen(page, 'reminders-add-time');
  await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));
  await page.reload();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'reminders-denied');
});

test('Photo export', async ({ page, context, openApp }) => {
  const meal = buildMealLog({ photoUrl: `/media/${randomUUID()}` });
  await openApp({ path: '/settings/export', records: [createSave('mealLog', meal)] });
  const exportButton = page.getByRole('button', { name: 'Export photos' });
  await exportButton.waitFor();
  await captureScreen(page, 'export-photos');
  await context.setOffline(true);
  await exportButton.click();
  await page.getByText('Needs connection').waitFor();
  await captureScreen(page, 'export-photos-offline', { height: 950 });
});

test('Import', async ({ page, openApp }) => {
  await openApp({ path: '/settings/import' });
  await expect(page.getByText('Bring your history')).toBeVisible();
  await captureScreen(page, 'import');
  await chooseFile(page, 'budget.csv', 'Name,Amount\nRent,900');
  await captureScreen(page, 'import-failed');
  await chooseFile(
    page,
    'shotsy.csv',
    `${SHOTSY_CSV.replace(' (lbs)', '')}2025-05-20,Tirzepatide 20 units,,,,,18.5`,
  );
  await captureScreen(page, 'import-question');
  await page.getByRole('button', { name: 'Pounds' }).click();
  await captureScreen(page, 'import-preview', { height: 1000 });
});

test('Signing out and deleting the account', async ({ page, context, openApp }) => {
  await openApp({ path: '/settings', isPremium: false });
  await openRow(page, 'Sign out');
  await expect(page.getByText('Your logs are saved')).toBeVisible();
  await captureScreen(page, 'sign-out');
  await page.getByRole('button', { name: 'Stay signed in' }).click();
  await context.setOffline(true);
  await openRow(page, 'Units and appearance');
  await page.getByRole('radio', { name: 'stone' }).click();
  await goBack(page);
  await openRow(page, 'Sign out');
  await captureScreen(page, 'sign-out-unsent');
  await page.getByRole('button', { name: 'Stay signed in' }).click();
  await openRow(page, 'Delete account');
  await captureScreen(page, 'delete-account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureScreen(page, 'delete-account-pending');
});
