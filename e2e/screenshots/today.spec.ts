import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('Today and the plus sheet', async ({ page, openApp }) => {
  await openApp({ history: 'demo', now: '2027-01-11T15:00Z' });
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await captureScreen(page, 'today');
  await page.getByRole('button', { name: 'Log something' }).click();
  await page.getByLabel('Note').fill('abc');
  await captureScreen(page, 'today-plus-sheet');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Log something' }).click();
});
