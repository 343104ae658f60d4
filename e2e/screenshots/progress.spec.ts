import { addDaysToDate, createSave, DAY_MS, listDates, type RecordWrite } from '@evenweek/domain';
import {
  buildDoseLog,
  buildMedication,
  buildProfile,
  buildSymptomLog,
} from '@evenweek/domain/test';

import { createDemoHistory } from '../../dev/demo/createDemoHistory';
import { captureScreen } from '../support/captureScreen';
import { dragAcross } from '../support/dragAcross';
import { expect, test } from '../support/fixtures';

const NOW = '2027-01-11T16:00Z';

function createDailyHistory(): RecordWrite[] {
  const dates = listDates(addDaysToDate(NOW.slice(0, 10), -40), 41);
  return [
    createSave(
      'medication',
      buildMedication({ name: 'Saxenda', ingredient: 'liraglutide', frequency: 'daily' }),
    ),
    ...dates.flatMap((date, index) => {
      const atMs = Date.parse(date) + DAY_MS / 3;
      const hasNausea = index < 27 ? index % 4 !== 0 : index % 9 === 0;
      return [
        createSave('doseLog', buildDoseLog({ takenAtMs: atMs, doseMg: index < 20 ? 1.2 : 1.8 })),
        ...(hasNausea ? [createSave('symptomLog', buildSymptomLog({ atMs }))] : []),
      ];
    }),
  ];
}

test('progress and measurements', async ({ page, openApp }) => {
  await openApp({ path: '/progress', history: 'demo', now: NOW });
  const chart = page.getByRole('img', { name: /^Progress chart/ });
  await expect(chart).toBeVisible();
  await captureScreen(page, 'progress', { height: 1500 });
  await dragAcross(page, chart, 0.2, 0.5);
  await captureScreen(page, 'progress-readout');

  await page.getByRole('button', { name: 'Add weight' }).click();
  // A click during the slide-in would scroll the sheet's container.
  await expect(page.getByRole('button', { name: 'Save weight' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Decrease weight' }).click();
  await dragAcross(page, page.getByTestId('ruler'), 0.4, 0.6);
  await captureScreen(page, 'measurement-sheet');
  await page.getByRole('textbox', { name: 'Weight' }).fill('924');
  await page.getByRole('button', { name: 'Save weight' }).click();
  await captureScreen(page, 'measurement-sheet-error');

  await page.getByRole('button', { name: 'History', exact: true }).click();
  await captureScreen(page, 'measurement-discard');
  await page.getByRole('button', { name: 'Discard', exact: true }).click();
  await captureScreen(page, 'measurement-history');
  await page.getByRole('button', { name: /kg, 7 Jan/ }).click();
  await captureScreen(page, 'measurement-edit');
});

test('progress over two years in stone', async ({ page, openApp }) => {
  const history = createDemoHistory({ nowMs: Date.parse(NOW), timeZone: 'UTC', weekCount: 104 });
  const records = history.filter(({ type }) =>
    ['medication', 'doseLog', 'measurement'].includes(type),
  );
  const profile = createSave('profile', buildProfile({ weightUnit: 'st', lengthUnit: 'in' }));
  await openApp({ path: '/progress', history: 'none', records: [profile, ...records], now: NOW });
  await page.getByRole('radio', { name: 'All' }).click();
  await captureScreen(page, 'progress-two-years', { height: 1300 });
  await page.getByRole('button', { name: 'Add weight' }).click();
  await captureScreen(page, 'measurement-sheet-stone');
});

test('symptoms and report', async ({ page, openApp }) => {
  await openApp({ path: '/progress', history: 'demo', now: NOW });
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await captureScreen(page, 'report');
  await page.getByRole('button', { name: 'Generate PDF' }).click();
  await page.getByRole('button', { name: 'Email it' }).click();
  await captureScreen(page, 'report-ready');
  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'report-past');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Day 1: / }).click();
  await captureScreen(page, 'symptoms', { height: 1300 });
  await page.getByRole('button', { name: 'Log headache' }).click();
  await page.getByRole('button', { name: 'Add note' }).click();
  await captureScreen(page, 'symptom-edit');
});

test('a new member', async ({ page, openApp }) => {
  await openApp({ path: '/progress', now: NOW });
  await expect(page.getByText('Change at each dose')).toBeVisible();
  await captureScreen(page, 'progress-new', { height: 1100 });
  await page.getByRole('button', { name: /^Symptoms/ }).click();
  await captureScreen(page, 'symptoms-empty', { height: 1000 });
});

test('symptoms on a daily medicine', async ({ page, openApp }) => {
  await openApp({ path: '/symptoms', records: createDailyHistory(), now: NOW });
  await page.getByRole('radio', { name: 'Nausea' }).click();
  await captureScreen(page, 'symptoms-daily', { height: 1000 });
});

test('a free member', async ({ page, openApp }) => {
  await openApp({ path: '/progress', isPremium: false, now: NOW });
  await expect(page.getByText('See what is changing')).toBeVisible();
  await captureScreen(page, 'progress-locked');
  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByRole('button', { name: 'Log vomiting' }).click();
  await page.getByRole('radio', { name: 'Severe' }).click();
  await captureScreen(page, 'today-symptom', { height: 1300 });
  await page.getByRole('button', { name: 'See all symptoms' }).click();
  await page.getByRole('button', { name: 'Log stomach pain' }).click();
  await page.getByRole('radio', { name: 'Severe' }).click();
  await captureScreen(page, 'symptoms-urgent', { height: 1400 });
});
