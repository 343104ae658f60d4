import { createSave, DAY_MS, HOUR_MS } from '@evenweek/domain';
import { buildDoseLog, buildMealLog } from '@evenweek/domain/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const NOW = '2027-01-11T15:00Z';
const NOW_MS = Date.parse(NOW);
const LAST_DOSE = createSave('doseLog', buildDoseLog({ takenAtMs: NOW_MS - 7 * DAY_MS }));

test('the guide to the widget, watch and assistant', async ({ page, openApp }) => {
  await openApp({
    path: '/surfaces',
    now: NOW,
    records: [LAST_DOSE, createSave('mealLog', buildMealLog({ proteinG: 62 }))],
  });
  await expect(page.getByText('62 of 90 g protein')).toBeVisible();
  await captureScreen(page, 'surfaces', { height: 1150 });
});

test('confirming a dose from another surface', async ({ page, openApp }) => {
  const step = createSave('titrationStep', {
    id: 'step',
    medicationId: 'medication',
    doseMg: 7.5,
    startDate: '2027-01-11',
  });
  const { account } = await openApp({ now: NOW, records: [LAST_DOSE, step] });
  const press = (name: string) => page.getByRole('button', { name }).click();
  const queueTap = (id: string, takenAtMs: number) =>
    page.evaluate(
      `fakeSurfaces.queueDose(${JSON.stringify({ id, takenAtMs, accountId: account.id, source: 'watch', medicationId: 'medication', doseMg: 5 })})`,
    );
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();

  await queueTap('first', NOW_MS - 5 * HOUR_MS);
  await captureScreen(page, 'today-pending-dose');
  await press('Review dose');
  await captureScreen(page, 'confirm-dose-amount');
  await page.getByRole('radio', { name: '7.5 mg' }).click();
  await press('Log 7.5 mg');

  await queueTap('second', NOW_MS - HOUR_MS);
  await press('Review dose');
  await captureScreen(page, 'confirm-dose-duplicate');
});

test('the assistant’s link', async ({ page, openApp }) => {
  await openApp({ path: '/assistant', now: NOW, records: [LAST_DOSE] });
  await expect(page.getByRole('button', { name: 'Log 5 mg' })).toBeVisible();
  await captureScreen(page, 'assistant-dose');
});

test('the assistant’s link after a recent dose', async ({ page, openApp }) => {
  const recentDose = createSave('doseLog', buildDoseLog({ takenAtMs: NOW_MS - HOUR_MS }));
  await openApp({ path: '/assistant', now: NOW, records: [recentDose] });
  await expect(page.getByRole('button', { name: 'Review dose' })).toBeVisible();
  await captureScreen(page, 'assistant-dose-review');
});

test('the confirmation screen without a waiting dose', async ({ page, openApp }) => {
  await openApp({ path: '/confirm-dose', now: NOW, records: [LAST_DOSE] });
  await expect(page.getByText('Nothing to confirm')).toBeVisible();
  await captureScreen(page, 'confirm-dose-empty');
});
