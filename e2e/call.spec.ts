import { execFileSync } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chatMessageSchema, type ChatMessage } from '@evenweek/domain';
import type { Page } from '@playwright/test';

import { getLaunchOptions } from './support/chromium';
import { expect, test } from './support/fixtures';
import { pullRecords } from './support/members';

const WAV_PATH = path.join(tmpdir(), `evenweek-microphone-${process.pid}.wav`);
/**
 * Silences in ms, and speech. Chromium loops the file, and the reply is longer than the silence, so
 * each repetition interrupts the reply to the previous one, however late the call connects.
 */
const MICROPHONE_SCRIPT = ['7000', 'Will I lose muscle on this medicine?', '1000'];
const MIN_PLAYED_WORD_COUNT = 4;
const hasModel =
  Boolean(process.env.SPEECH_MODEL_DIR) ||
  existsSync(path.join(__dirname, '../server/models/vosk-model-small-en-us-0.15'));

test.use({
  launchOptions: getLaunchOptions([
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${WAV_PATH}`,
    '--autoplay-policy=no-user-gesture-required',
  ]),
});
test.beforeAll(() => {
  execFileSync(process.execPath, [
    '--import',
    'tsx',
    path.join(__dirname, 'support/writeSpeechWav.mts'),
    WAV_PATH,
    ...MICROPHONE_SCRIPT,
  ]);
});
test.afterAll(() => rmSync(WAV_PATH));

/** Records each word that the page highlights. */
async function recordHighlights(page: Page): Promise<string[]> {
  const words: string[] = [];
  await page.exposeFunction('recordHighlight', (word: string) => {
    if (word !== words.at(-1)) words.push(word);
  });
  await page.addInitScript(`setInterval(() => {
    const word = document.querySelector('[data-testid="current-word"]');
    if (word) recordHighlight(word.textContent);
  }, 20)`);
  return words;
}

/** Returns a stored answer that was interrupted after at least MIN_PLAYED_WORD_COUNT words. */
async function findInterruptedAnswer(
  member: Parameters<typeof pullRecords>[0],
): Promise<ChatMessage | undefined> {
  return (await pullRecords(member))
    .flatMap((change) =>
      change.type === 'chatMessage' ? chatMessageSchema.parse(change.data) : [],
    )
    .find(
      ({ isInterrupted, sources, text }) =>
        isInterrupted && sources.length > 0 && text.split(' ').length >= MIN_PLAYED_WORD_COUNT,
    );
}

test('a spoken interruption leaves only the played words in the thread', async ({
  page,
  openApp,
}) => {
  test.skip(!hasModel, 'No speech model; see docs/voice.md');
  const highlightedWords = await recordHighlights(page);
  const member = await openApp({ path: '/call' });

  await expect(page.getByRole('log')).toContainText(/lose muscle/, { timeout: 60_000 });
  await expect.poll(() => findInterruptedAnswer(member), { timeout: 60_000 }).toBeDefined();
  const cutReply = await findInterruptedAnswer(member);
  await page.getByRole('button', { name: 'End call' }).click();

  const cutWords = cutReply?.text.split(' ') ?? [];
  // A busy browser can skip a short word, so most words, not all, must have been seen highlighted.
  expect(cutWords.filter((word) => highlightedWords.includes(word)).length).toBeGreaterThan(
    cutWords.length * 0.6,
  );
  await expect(page).toHaveURL(/\/coach$/);
  await expect(page.getByText(cutReply?.text ?? '').first()).toBeVisible();
});

test('the highlight moves through a typed question’s reply without moving the text', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/call' });
  await page.getByRole('button', { name: 'Mute' }).click();
  await page.getByRole('button', { name: 'Type a question' }).click();
  await page.getByLabel('Your question').fill('Will I get loose skin?');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('log')).toContainText('Will I get loose skin?');
  const reply = page.getByRole('group', { name: /^Nora: \S+ \S+/ });
  const readOffsets = (count: number) =>
    reply.evaluate(
      (element, wordCount) =>
        [...element.querySelectorAll<HTMLElement>(':scope > *')]
          .slice(0, wordCount)
          .map((word) => [word.offsetLeft, word.offsetTop, word.offsetWidth]),
      count,
    );
  const earlyOffsets = await readOffsets(20);

  await expect(reply.locator(':scope > :nth-child(n+8)[data-testid="current-word"]')).toBeVisible();

  expect(await readOffsets(earlyOffsets.length)).toEqual(earlyOffsets);
});
