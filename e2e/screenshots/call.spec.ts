import { VOICE_PATH, type VoiceServerEvent } from '@evenweek/domain';
import type { Page, WebSocketRoute } from '@playwright/test';

import { createReplyEvents, READY_EVENT } from '../../mobile/test/voiceEvents';
import { encodeWav } from '../../server/src/voice/engines/wav';
import { captureScreen } from '../support/captureScreen';
import { getLaunchOptions } from '../support/chromium';
import { expect, test } from '../support/fixtures';

const HOLD_MS = 60_000;
const SILENT_WAV = encodeWav(new Int16Array(16 * HOLD_MS)).toString('base64');
const GREETING = 'Hi, it’s Nora. What’s on your mind?';
const SUGGESTIONS = {
  suggestedQuestions: ['How much protein today?', 'Will I lose muscle?', 'When is my next shot?'],
};

test.use({
  launchOptions: getLaunchOptions([
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    '--autoplay-policy=no-user-gesture-required',
  ]),
});

/** A reply whose highlight stays on the word at `wordIndex`. */
function holdReply(
  turnId: string,
  text: string,
  wordIndex: number,
  turn?: Parameters<typeof createReplyEvents>[2],
): VoiceServerEvent[] {
  return createReplyEvents(turnId, [text], turn).map((event, eventIndex) => {
    if (event.type === 'transcript_word')
      return { ...event, startMs: eventIndex - 1 <= wordIndex ? 0 : HOLD_MS };
    return event.type === 'audio_out' ? { ...event, wav: SILENT_WAV, durationMs: HOLD_MS } : event;
  });
}

function createCaption(utteranceId: string, text: string, isFinal = true): VoiceServerEvent {
  return { type: 'user_transcript', utteranceId, text, isFinal };
}

/** Replaces the server's side of the call, so that each state can be held. */
async function scriptServer(page: Page) {
  let socket: WebSocketRoute | null = null;
  await page.routeWebSocket(`**${VOICE_PATH}`, (route) => {
    socket = route;
    const timer = setInterval(
      () => route.send(JSON.stringify({ type: 'heartbeat' })),
      2000,
    ).unref();
    route.onClose(() => clearInterval(timer));
  });
  return {
    async sendEvents(...events: VoiceServerEvent[]) {
      await expect.poll(() => socket, { timeout: 60_000 }).not.toBeNull();
      for (const event of events) socket?.send(JSON.stringify(event));
    },
    dropConnection: () => socket?.close(),
    async callAgain() {
      socket = null;
      await page.getByRole('button', { name: /again/ }).click();
    },
  };
}

test('call', async ({ page, context, openApp }) => {
  const server = await scriptServer(page);
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await openApp({ path: '/call' });
  await server.sendEvents();
  await captureScreen(page, 'call-connecting');

  await server.sendEvents(READY_EVENT, ...holdReply('greeting', GREETING, 99, SUGGESTIONS));
  await expect(page.getByTestId('current-word')).toBeVisible();
  await pressButton('Just start talking, or tap to interrupt');
  await captureScreen(page, 'call-listening');

  await server.sendEvents(createCaption('thai', 'We’re having Thai tonight what should I get'));
  await captureScreen(page, 'call-thinking');

  await server.sendEvents(
    ...holdReply(
      'larb',
      'You have 28 grams of protein to go, so chicken larb would cover it. Ask for it mild, and with no peanuts.',
      10,
    ),
  );
  await captureScreen(page, 'call-speaking');

  await pressButton('Just start talking, or tap to interrupt');
  await pressButton('Mute');
  await pressButton('Type a question');
  await page.getByLabel('Your question').fill('And for dessert?');
  await captureScreen(page, 'call-typing');
  await pressButton('Close keyboard');

  const urgentText =
    'Severe stomach pain needs urgent care now. Please call your emergency number or go to hospital. Tell them which medicine you take, and when you had your last dose.';
  await server.sendEvents(
    createCaption('pain', 'I have severe stomach pain'),
    ...holdReply('urgent', urgentText, 20, {
      replyType: 'urgent',
      helpLines: [{ label: 'Call 999', phoneNumber: '999' }],
    }),
  );
  await expect(page.getByTestId('current-word')).toBeInViewport();
  await captureScreen(page, 'call-urgent');

  await server.dropConnection();
  await captureScreen(page, 'call-dropped');

  await server.callAgain();
  await server.sendEvents({ type: 'end', reason: 'at_capacity' });
  await captureScreen(page, 'call-busy');

  await server.callAgain();
  await server.sendEvents(
    { type: 'ready', canRecognize: false },
    ...holdReply('greeting', GREETING, 2),
  );
  await captureScreen(page, 'call-no-speech-model');

  await server.dropConnection();
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await server.callAgain();
  await server.sendEvents(READY_EVENT, ...holdReply('greeting', GREETING, 99, SUGGESTIONS));
  await expect(page.getByTestId('current-word')).toBeVisible();
  await pressButton('Tap to interrupt');
  await captureScreen(page, 'call-microphone-denied');

  await server.dropConnection();
  await context.setOffline(true);
  await page.waitForTimeout(500);
  await server.callAgain();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen(page, 'call-offline');
});

test('call locked', async ({ page, openApp }) => {
  await openApp({ path: '/call', isPremium: false });
  await expect(page.getByRole('button', { name: 'See Premium' })).toBeVisible();
  await captureScreen(page, 'call-locked');
});
