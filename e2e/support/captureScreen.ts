import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { scaleText } from './scaleText';

const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);
/** axe takes most of a capture's time, so SKIP_AXE=1 gives a quick look. */
const IS_AXE_SKIPPED = process.env.SKIP_AXE === '1';
const SETTLE_DELAY_MS = 700;
const THEME_DELAY_MS = 250;

async function checkAccessibility(page: Page, label: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html.slice(0, 160)).join(' | ')}`);
  expect.soft(seriousViolations, `axe violations in ${label}`).toEqual([]);
}

/**
 * Saves the current screen as `<name>.<scheme>.png` in SCREENSHOT_DIRECTORY, in light and dark, and
 * checks both with axe. `height` lengthens the viewport, to show a screen that scrolls.
 * Unless `isLoading` is set, it waits until no skeleton is shown.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { height, isLoading }: { height?: number; isLoading?: boolean } = {},
): Promise<void> {
  const viewport = page.viewportSize();
  if (viewport && height) await page.setViewportSize({ width: viewport.width, height });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  if (!isLoading)
    await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
  await scaleText(page, TEXT_SCALE);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_DELAY_MS);
    await page.screenshot({
      path: path.join(
        process.env.SCREENSHOT_DIRECTORY ?? 'test-results/screenshots',
        `${name}.${colorScheme}.png`,
      ),
    });
    if (!IS_AXE_SKIPPED) await checkAccessibility(page, `${name} (${colorScheme})`);
  }
  await scaleText(page, 1);
  if (viewport && height) await page.setViewportSize(viewport);
}
