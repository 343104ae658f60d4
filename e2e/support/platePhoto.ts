import type { Page } from '@playwright/test';

const PLATE_DRAWING = `<svg width="390" height="260" viewBox="0 0 390 260">
  <rect width="390" height="260" fill="#B98A5E"/><circle cx="195" cy="130" r="122" fill="#F7F4EE"/>
  <circle cx="195" cy="130" r="96" fill="#FFF"/><ellipse cx="158" cy="102" rx="44" ry="36" fill="#E3CFA3"/>
  <rect x="140" y="146" width="104" height="46" rx="16" fill="#F08B62" transform="rotate(-10 190 170)"/>
  <g fill="#4C9147"><circle cx="232" cy="86" r="19"/><circle cx="256" cy="112" r="17"/><circle cx="226" cy="116" r="15"/></g>
</svg>`;

/** Answers the library picker on Log meal with a drawing of a plate. */
export async function choosePlatePhoto(page: Page): Promise<void> {
  const drawingPage = await page.context().newPage();
  await drawingPage.setContent(PLATE_DRAWING);
  const buffer = await drawingPage.locator('svg').screenshot({ type: 'jpeg' });
  await drawingPage.close();

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Photos' }).click();
  await (await fileChooser).setFiles({ name: 'plate.jpg', mimeType: 'image/jpeg', buffer });
}
