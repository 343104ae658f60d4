import { readFile } from 'node:fs/promises';

import { createSave } from '@evenweek/domain';
import { buildDoseLog, buildMealLog } from '@evenweek/domain/test';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { chooseFile } from './support/chooseFile';
import { expect, test } from './support/fixtures';
import { pullRecords, pushRecords, signInThroughApi, type Member } from './support/members';
import { signInWithEmail } from './support/onboarding';
import { SHOTSY_CSV } from '../domain/test/importHelpers';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const DELETED_MESSAGE = 'Your account and its data have been deleted.';

async function confirmDeletion(page: Page): Promise<void> {
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();
}

async function countServerDoses(member: Member): Promise<number> {
  return (await pullRecords(member)).filter(({ type }) => type === 'doseLog').length;
}

async function uploadPhoto({ apiUrl, token }: Member, page: Page): Promise<string> {
  const buffer = await page.screenshot({ type: 'jpeg' });
  const response = await page.request.post(`${apiUrl}/media`, {
    headers: { authorization: `Bearer ${token}` },
    multipart: { photo: { name: 'photo.jpg', mimeType: 'image/jpeg', buffer } },
  });
  return ((await response.json()) as { url: string }).url;
}

test('acceptance 12: deleting the account returns to Welcome, and the same address then finds no data', async ({
  page,
  openApp,
  apiUrl,
}) => {
  const { account } = await openApp({
    path: '/settings',
    records: [createSave('doseLog', buildDoseLog())],
  });
  await page.getByRole('button', { name: 'Delete account' }).click();

  await confirmDeletion(page);
  await expect(page.getByText(DELETED_MESSAGE)).toBeVisible();
  await signInWithEmail(page, account.email);

  await expect(page.getByRole('radio', { name: 'Wegovy, Semaglutide', exact: true })).toBeVisible();
  expect(await pullRecords(await signInThroughApi(apiUrl, account.email))).toEqual([]);
});

test('a deletion that is confirmed offline completes on reconnecting', async ({
  page,
  context,
  openApp,
}) => {
  const member = await openApp({ path: '/settings/delete-account' });
  await page.getByLabel('Type DELETE to confirm').waitFor();
  await context.setOffline(true);
  await confirmDeletion(page);
  await expect(page.getByRole('button', { name: 'Keep my account' })).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText(DELETED_MESSAGE)).toBeVisible();
  await expect(pullRecords(member)).rejects.toThrow('account_deleted');
});

test('a Shotsy import reaches the server and the next export', async ({ page, openApp }) => {
  const member = await openApp({ path: '/settings', isPremium: false });
  await page.getByRole('button', { name: /^Import/ }).click();

  await chooseFile(page, 'shotsy.csv', SHOTSY_CSV);
  await page.getByRole('button', { name: 'Add 9 entries' }).click();
  await page.getByRole('button', { name: /^Export/ }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'doseLog,2025-05-06,2.5,abd_left',
  );
  await expect.poll(() => countServerDoses(member)).toBe(2);
});

test('photos that another device uploaded are exported as a ZIP file', async ({
  page,
  openApp,
}) => {
  const member = await openApp({ path: '/settings/export', isPremium: false });
  await page.getByRole('button', { name: 'Export CSV' }).waitFor();
  const photoUrls = [await uploadPhoto(member, page), await uploadPhoto(member, page)];
  await pushRecords(
    member,
    photoUrls.map((photoUrl) => createSave('mealLog', buildMealLog({ photoUrl }))),
  );
  await page.reload();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export photos' }).click();

  const photos = Object.values(unzipSync(await readFile(await (await download).path())));
  expect(photos.map((bytes) => [...bytes.subarray(0, 3)])).toEqual([
    JPEG_SIGNATURE,
    JPEG_SIGNATURE,
  ]);
});
