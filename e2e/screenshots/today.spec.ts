import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('Today and its sheets', async ({ page, context, openApp }) => {
  await openApp({ history: 'demo', now: '2027-01-11T15:00Z' });
  await expect(page.getByText('Everything is synced')).toBeAttached();
  await captureScreen(page, 'today');

  await page.getByRole('button', { name: 'Log something' }).click();
  await captureScreen(page, 'today-plus-sheet');
  await page.getByRole('button', { name: 'Water', exact: true }).click();
  await captureScreen(page, 'today-water-sheet');
  await page.getByRole('textbox', { name: 'Amount' }).fill('420');
  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'today-water-discard');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await context.setOffline(true);
  await page.getByRole('button', { name: '500 ml', exact: true }).click();
  await captureScreen(page, 'today-offline-with-toast', { height: 1800 });
});

test('a change that the server refuses', async ({ page, openApp }) => {
  await page.route('**/sync', async (route) => {
    const response = await route.fetch();
    const changes = route.request().postDataJSON()?.changes ?? [];
    const rejections = changes
      .filter(({ type }) => type === 'waterLog')
      .map((change) => ({ ...change, reason: 'ml: Too big' }));
    await route.fulfill({ response, json: { rejections } });
  });
  await openApp();
  await page.getByRole('button', { name: 'Log 250 ml of water' }).click();
  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'today-rejected-changes');
});
