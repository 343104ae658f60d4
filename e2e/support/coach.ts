import { expect, type Locator, type Page } from '@playwright/test';

export async function sendToNora(page: Page, text: string): Promise<void> {
  await page.getByLabel('Message to Nora').fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

/** Sends `text`, waits for one more reply, and returns it. */
export async function askNora(page: Page, text: string): Promise<Locator> {
  await expect(page.getByLabel('Message to Nora')).toBeVisible();
  const replies = page.getByTestId('coach-reply');
  const replyCount = await replies.count();
  await sendToNora(page, text);
  await expect(replies).toHaveCount(replyCount + 1);
  return replies.last();
}
