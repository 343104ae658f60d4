import type { Locator, Page } from '@playwright/test';

/** Drags horizontally between two fractions of the width of `target`. */
export async function dragAcross(
  page: Page,
  target: Locator,
  startFraction: number,
  endFraction: number,
): Promise<void> {
  const box = await target.boundingBox();
  if (!box) throw new Error('The drag target is not visible');
  await page.mouse.move(box.x + box.width * startFraction, box.y + 30);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * endFraction, box.y + 30, { steps: 8 });
  await page.mouse.up();
}
