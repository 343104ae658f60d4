import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { pullRecords } from './support/members';

/** A Wednesday. The demo member's last dose was two days earlier. */
const NOW = '2027-01-06T12:00Z';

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

test.describe('the level chart', () => {
  test.beforeEach(({ openApp }) => openApp({ path: '/dose', history: 'demo', now: NOW }));

  test('reads out the moment that the curve is dragged to', async ({ page }) => {
    await dragAcross(page, page.getByTestId('level-plot'), 109);

    await expect(page.getByTestId('chart-readout')).toContainText(/Sun 27 Dec · \d+% · day 6/);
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
