import { createSave } from '@evenweek/domain';
import {
  buildDoseLog,
  buildMealLog,
  buildMeasurement,
  buildSymptomLog,
} from '@evenweek/domain/test';

import { dragAcross } from './support/dragAcross';
import { expect, test } from './support/fixtures';

const NOW = '2027-01-11T12:00Z';
const DECEMBER_RECORDS = [
  createSave(
    'doseLog',
    buildDoseLog({ takenAtMs: Date.parse('2026-12-07T09:00Z'), doseMg: 2.5, site: 'thigh_left' }),
  ),
  createSave('measurement', buildMeasurement({ localDate: '2026-12-07', value: 93.4 })),
  createSave('measurement', buildMeasurement({ localDate: '2026-12-21', value: 92.1 })),
  createSave('mealLog', buildMealLog({ localDate: '2026-12-08', proteinG: 41 })),
  createSave('mealLog', buildMealLog({ localDate: '2026-12-08', proteinG: 36 })),
  createSave('symptomLog', buildSymptomLog({ localDate: '2026-12-08' })),
  createSave('symptomLog', buildSymptomLog({ localDate: '2026-12-08', severity: 2 })),
];

test('check 11: the report of a month holds its doses, weights, protein per day and symptom counts', async ({
  page,
  context,
  openApp,
}) => {
  await openApp({ path: '/report', records: DECEMBER_RECORDS, now: NOW });
  await page.getByRole('button', { name: 'Previous month' }).click();
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Generate PDF' }).click();
  const [report] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: 'Share PDF' }).click(),
  ]);

  await expect(
    report.getByRole('row', { name: 'Mon 7 Dec 09:00 Mounjaro 2.5 mg Thigh, left' }),
  ).toBeVisible();
  await expect(report.getByText('7 Dec 93.4 kg · 21 Dec 92.1 kg')).toBeVisible();
  await expect(report.getByRole('img', { name: 'Protein per day' })).toContainText('77');
  await expect(report.getByRole('row', { name: 'Nausea 2 1 1 1 – – 2 – – – – –' })).toBeVisible();
  const pdf = await report.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g), 'PDF pages').toHaveLength(1);
});

test('one drag reads the dose, weight and waist of a date', async ({ page, openApp }) => {
  const waist = buildMeasurement({ localDate: '2026-12-07', type: 'waist_cm', value: 104 });
  await openApp({
    path: '/progress',
    records: [...DECEMBER_RECORDS, createSave('measurement', waist)],
    now: NOW,
  });
  const chart = page.getByRole('img', { name: /^Progress chart/ });

  await dragAcross(page, chart, 0.5, 0.02);

  await expect(page.getByTestId('chart-readout')).toHaveText('7 Dec · 2.5 mg93.4 kg');
  await expect(chart.getByText('104 cm', { exact: true })).toBeVisible();
});

test('the ruler changes the weight', async ({ page, openApp }) => {
  await openApp({ path: '/measurement/log' });
  const weightField = page.getByRole('textbox', { name: 'Weight' });

  await page.getByRole('button', { name: 'Decrease weight' }).click();
  await expect(weightField).toHaveValue('89.9');

  await dragAcross(page, page.getByTestId('ruler'), 0.2, 0.8);
  await expect.poll(async () => Number(await weightField.inputValue())).toBeLessThan(89);
});
