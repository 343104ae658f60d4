import { createSave, DAY_MS } from '@evenweek/domain';
import { buildDoseLog } from '@evenweek/domain/test';
import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { preparePreview, pullRecords } from './support/members';

/** A Wednesday. The demo member's last dose was two days earlier. */
const NOW = '2027-01-06T12:00Z';
const MONDAY_DOSE = createSave(
  'doseLog',
  buildDoseLog({ takenAtMs: Date.parse(NOW) - 2 * DAY_MS }),
);

async function dragAcross(page: Page, target: Locator, distance: number): Promise<void> {
  await target.hover({ position: { x: 40, y: 30 } });
  const box = await target.boundingBox();
  if (!box) throw new Error('The drag target has no bounding box');
  await page.mouse.down();
  await page.mouse.move(box.x + 40 + distance, box.y + 30, { steps: 8 });
  await page.mouse.up();
}

test('a dose logged at the left abdomen is in the history, and the next site is the right abdomen', async ({
  page,
  openApp,
}) => {
  const member = await openApp({ path: '/dose' });

  await page.getByRole('button', { name: 'Log dose' }).click();
  await page.getByRole('radio', { name: 'Abdomen, left' }).click();
  await page.getByRole('button', { name: 'Save dose' }).click();

  await expect(page.getByRole('button', { name: /^5 mg · .*Abdomen, left/ })).toBeVisible();
  await expect(page.getByLabel('Next injection site: Abdomen, right')).toBeVisible();
  await expect
    .poll(async () => (await pullRecords(member)).filter(({ type }) => type === 'doseLog'))
    .toMatchObject([{ data: { doseMg: 5, site: 'abd_left' } }]);
});

test('a second device follows an early dose and a switch to tablets', async ({
  page,
  browser,
  openApp,
}) => {
  const member = await openApp({ path: '/dose/log', now: NOW, records: [MONDAY_DOSE] });
  await page.getByRole('button', { name: 'Save dose' }).click();
  await page.getByRole('button', { name: /Shot day\./ }).click();
  await page.getByRole('button', { name: /^Switch medicine/ }).click();
  await page.getByRole('radio', { name: /^Rybelsus/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: '3 mg' }).click();
  await page.getByRole('button', { name: 'Save medicine' }).click();
  await expect.poll(async () => JSON.stringify(await pullRecords(member))).toContain('Rybelsus');

  const secondContext = await browser.newContext();
  await preparePreview(secondContext, member.apiUrl, member);
  await secondContext.clock.setSystemTime(Date.parse(NOW) + DAY_MS);
  const secondPage = await secondContext.newPage();
  await secondPage.goto('/');

  await expect(
    secondPage.getByRole('button', {
      name: /Day 1 since Mounjaro\. Rybelsus 3 mg\. Estimated Mounjaro level 8\d%/,
    }),
  ).toBeVisible();
  await secondContext.close();
});

test.describe('the level chart', () => {
  test.beforeEach(({ openApp }) => openApp({ path: '/dose', history: 'demo', now: NOW }));

  test('reads out the moment that the curve is dragged to', async ({ page }) => {
    await dragAcross(page, page.getByTestId('level-plot'), 109);

    await expect(page.getByTestId('chart-readout')).toContainText(/Sun 27 Dec · \d+% · day 6/);
  });

  test('opens a dose from its readout', async ({ page }) => {
    await page.getByTestId('level-plot').click({ position: { x: 155, y: 80 } });

    await page.getByText('5 mg logged').click();

    await expect(page.getByRole('button', { name: 'Date, Mon 28 Dec 2026' })).toBeVisible();
  });

  test('opens a dose that was panned into view and tapped', async ({ page }) => {
    const pill = page.getByTestId('dose-2026-11-30');
    await dragAcross(page, page.getByTestId('level-axis'), 130);
    await expect(page.getByRole('button', { name: 'Back to today' })).toBeVisible();
    await (await pill.elementHandle())?.waitForElementState('stable');

    // The axis handles taps for its pills, which take no pointer events themselves.
    await pill.click({ force: true });

    await expect(page.getByRole('button', { name: 'Date, Mon 30 Nov 2026' })).toBeVisible();
  });
});
