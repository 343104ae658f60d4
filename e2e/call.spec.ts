import { execFileSync } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chatMessageSchema } from '@evenweek/domain';
import type { Page } from '@playwright/test';

import { getLaunchOptions } from './support/chromium';
import { expect, test } from './support/fixtures';
import { pullRecords } from './support/members';

const WAV_PATH = path.join(tmpdir(), `evenweek-microphone-${process.pid}.wav`);
/** Silences in ms, and speech. The first question follows the greeting; the second falls inside the reply. */
const MICROPHONE_SCRIPT = [
  '10000',
  'Will I lose muscle on this medicine?',
  '5000',
  'When is my next shot?',
  '5000',
];
const hasModel =
  Boolean(process.env.SPEECH_MODEL_DIR) ||
  existsSync(path.join(__dirname, '../server/models/vosk-model-small-en-us-0.15'));

test.use({
  launchOptions: getLaunchOptions([
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${WAV_PATH}%noloop`,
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

test('a spoken interruption leaves only the played words in the thread', async ({
  page,
  openApp,
}) => {
  test.skip(!hasModel, 'No speech model; see docs/voice.md');
  const highlightedWords = await recordHighlights(page);
  const member = await openApp({ path: '/call' });
  const transcript = page.getByRole('log', { name: 'Call transcript' });

  await expect(transcript).toContainText(/lose muscle/, { timeout: 60_000 });
  await expect(transcript).toContainText(/next shot/);
  await expect(page.getByText('Speaking')).toBeVisible();
  await page.getByRole('button', { name: 'End call' }).click();

  const messages = (await pullRecords(member)).flatMap((change) =>
    change.type === 'chatMessage' ? chatMessageSchema.parse(change.data) : [],
  );
  const cutReply = messages.find((message) => message.isInterrupted && message.sources.length > 0);
  const cutWords = cutReply?.text.split(' ') ?? [];
  expect(cutWords.length).toBeGreaterThan(3);
  // A busy browser can skip a short word, so most words, not all, must have been seen highlighted.
  expect(cutWords.filter((word) => highlightedWords.includes(word)).length).toBeGreaterThan(
    cutWords.length * 0.6,
  );
  await expect(page).toHaveURL(/\/coach$/);
  await expect(page.getByText(cutReply?.text ?? '')).toBeVisible();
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
