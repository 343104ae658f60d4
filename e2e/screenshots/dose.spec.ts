import {
  createSave,
  DAY_MS,
  HOUR_MS,
  INJECTION_SITES,
  type Medication,
  type RecordWrite,
} from '@evenweek/domain';
import { buildDoseLog, buildMedication } from '@evenweek/domain/test';
import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

/** A Wednesday. The default medication is due on Mondays. */
const NOW = '2027-01-06T12:00Z';
const MORNING_MS = Date.parse('2027-01-06T09:00Z');

/** Creates a medication with one dose of each of `amountsMg`, oldest first, the last `lastDaysAgo` days ago. */
function createCourse(
  amountsMg: number[],
  lastDaysAgo: number,
  overrides: Partial<Medication> = {},
): RecordWrite[] {
  const intervalDays = overrides.frequency === 'daily' ? 1 : 7;
  const doses = amountsMg.map((doseMg, index) =>
    buildDoseLog({
      medicationId: overrides.id ?? 'medication',
      takenAtMs:
        MORNING_MS - (lastDaysAgo + (amountsMg.length - 1 - index) * intervalDays) * DAY_MS,
      doseMg,
      site: overrides.route === 'tablet' ? null : INJECTION_SITES[index % INJECTION_SITES.length],
    }),
  );
  const startDate = doses[0]?.localDate ?? '2027-01-11';
  return [
    createSave(
      'medication',
      buildMedication({ startDate, scheduleStartDate: startDate, ...overrides }),
    ),
    ...doses.map((dose) => createSave('doseLog', dose)),
  ];
}

const TABLETS: Partial<Medication> = {
  productId: 'rybelsus',
  name: 'Rybelsus',
  ingredient: 'semaglutide',
  route: 'tablet',
  frequency: 'daily',
  halfLifeHours: 168,
};

const STATES: Record<string, RecordWrite[]> = {
  'no-doses': createCourse([], 0),
  'one-dose': createCourse([2.5], 2),
  late: [
    ...createCourse([5, 5, 5, 5], 9),
    createSave(
      'doseLog',
      buildDoseLog({ takenAtMs: MORNING_MS, scheduledDate: '2027-01-04', site: 'arm_left' }),
    ),
  ],
  repeated: [
    ...createCourse([5, 5, 5], 2),
    createSave('doseLog', buildDoseLog({ takenAtMs: MORNING_MS - 2 * DAY_MS + HOUR_MS })),
  ],
  missed: createCourse([2.5, 2.5, 5, 5, 5], 16),
  stopped: createCourse([5, 5, 5, 5, 5], 16, { endDate: '2026-12-27' }),
  tablets: createCourse([...Array(30).fill(3), ...Array(16).fill(7)], 1, TABLETS),
  'switched-to-tablets': [
    ...createCourse([5, 5, 5], 2, { endDate: '2027-01-06' }),
    ...createCourse([], 0, { ...TABLETS, id: 'tablets', initialDoseMg: 3, createdAtMs: 1 }),
  ],
  switched: [
    ...createCourse([0.5, 0.5, 1, 1, 1], 16, {
      id: 'ozempic',
      productId: 'ozempic-injection',
      name: 'Ozempic',
      ingredient: 'semaglutide',
      halfLifeHours: 168,
      endDate: '2026-12-28',
    }),
    ...createCourse([2.5, 2.5], 2, { createdAtMs: 1 }),
  ],
};

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

async function tapPlotAbove(page: Page, pillTestId: string): Promise<void> {
  const box = await page.getByTestId(pillTestId).boundingBox();
  if (!box) throw new Error(`The pill ${pillTestId} has no bounding box`);
  await page.mouse.click(box.x + box.width / 2, box.y - 60);
}

for (const [name, records] of Object.entries(STATES)) {
  test(`dose state: ${name}`, async ({ page, openApp }) => {
    await openApp({ records, now: NOW });
    const hero = page.getByRole('button', { name: /estimated .*level/i });
    await expect(hero).toBeVisible();
    await captureScreen(page, `dose-hero-${name}`);
    await hero.click();
    await captureScreen(page, `dose-${name}`, { height: 1250 });
  });
}

test('dose chart', async ({ page, openApp }) => {
  await openApp({ path: '/dose', history: 'demo', now: NOW });
  await expect(page.getByTestId('level-plot')).toBeVisible();
  await captureScreen(page, 'dose', { height: 2050 });
  await page.getByRole('checkbox', { name: 'Symptoms' }).click();
  await page.getByRole('checkbox', { name: 'Protein' }).click();
  await page.getByTestId('level-plot').click({ position: { x: 135, y: 80 } });
  await captureScreen(page, 'dose-overlays');
  await tapPlotAbove(page, 'dose-2026-12-28');
  await captureScreen(page, 'dose-selected');
  await page.getByRole('checkbox', { name: 'Protein' }).click();
  await page.getByRole('checkbox', { name: 'With absorption' }).click();
  await page.getByRole('radio', { name: 'All' }).click();
  await captureScreen(page, 'dose-absorption');
  await page.getByRole('checkbox', { name: 'With absorption' }).click();
  await page.getByRole('radio', { name: 'Week', exact: true }).click();
  await pressButton(page, 'Earlier');
  await captureScreen(page, 'dose-panned');
  await pressButton(page, 'How this is estimated');
  await captureScreen(page, 'dose-estimate');
});

test('dose details', async ({ page, openApp }) => {
  await openApp({
    path: '/dose',
    history: 'demo',
    records: createCourse([], 0, {
      ...TABLETS,
      id: 'previous',
      startDate: '2026-06-01',
      endDate: '2026-09-01',
    }),
    now: NOW,
  });
  await page.getByText('Your prescriber’s steps').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'dose-details', { height: 1400 });
  await pressButton(page, 'How this is estimated');
  await captureScreen(page, 'dose-half-life', { height: 1400 });
});

test('dose logging', async ({ page, openApp }) => {
  await openApp({ path: '/dose/history', history: 'demo', now: NOW });
  await expect(page.getByText('January 2027')).toBeVisible();
  await captureScreen(page, 'dose-history');
  await pressButton(page, 'Log dose');
  await captureScreen(page, 'dose-log', { height: 1200 });
  await pressButton(page, 'Save dose');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen(page, 'dose-logged');
  await pressButton(page, 'Log dose');
  await pressButton(page, 'Save dose');
  await captureScreen(page, 'dose-duplicate');
});

test('dose set-up', async ({ page, openApp }) => {
  await openApp({ path: '/dose', history: 'demo', now: NOW });
  await pressButton(page, /prescriber’s steps/);
  await captureScreen(page, 'dose-steps');
  await pressButton(page, /^7.5 mg/);
  await captureScreen(page, 'dose-step-editor');
  await pressButton(page, 'Close');
  await pressButton(page, /^Back$/);
  await pressButton(page, /^Schedule/);
  await page.getByRole('radio', { name: 'Friday' }).click();
  await captureScreen(page, 'dose-schedule');
  await pressButton(page, 'Save schedule');
  await pressButton(page, /^Switch medicine/);
  await page
    .getByRole('radio', { name: /^Wegovy/ })
    .first()
    .click();
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: '0.25 mg' }).click();
  await page.getByRole('radio', { name: 'Friday' }).click();
  await captureScreen(page, 'dose-switch', { height: 1250 });
});

test('earlier doses', async ({ page, openApp }) => {
  await openApp({
    path: '/dose',
    records: createCourse([5], 2, { startDate: '2026-10-12' }),
    now: NOW,
  });
  await expect(page.getByText('Started before you joined?')).toBeVisible();
  await captureScreen(page, 'dose-earlier-offer');
  await pressButton(page, 'Review doses');
  await page.getByRole('checkbox', { name: /21 Dec/ }).click();
  await captureScreen(page, 'dose-earlier');
});

test('dose questions', async ({ page, openApp }) => {
  const step = { id: 'step', medicationId: 'medication', doseMg: 7.5, startDate: '2027-01-04' };
  const records = [...createCourse([5, 5, 5], 9), createSave('titrationStep', step)];
  await openApp({ records, now: '2027-01-09T12:00Z' });
  await pressButton(page, 'Log dose');
  await pressButton(page, 'Save dose');
  await captureScreen(page, 'dose-refused');
  await page.getByRole('radio', { name: '7.5 mg' }).click();
  await captureScreen(page, 'dose-step-choice');
  await pressButton(page, 'Save dose');
  await captureScreen(page, 'dose-late-or-early');
  await pressButton(page, /^Late/);
  await pressButton(page, /^Edit$/);
  await captureScreen(page, 'dose-edit');
});
