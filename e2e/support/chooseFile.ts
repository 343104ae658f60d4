import type { Page } from '@playwright/test';

/** Gives the Import screen a file with `text`. */
export async function chooseFile(page: Page, name: string, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose a(nother)? file$/ }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
