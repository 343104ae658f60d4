import { createSave } from '@evenweek/domain';
import {
  buildDoseLog,
  buildMealLog,
  buildMeasurement,
  buildSymptomLog,
} from '@evenweek/domain/test';

import { expect, test } from './support/fixtures';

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
  await openApp({ path: '/report', records: DECEMBER_RECORDS, now: '2027-01-11T12:00Z' });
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
