import { once } from 'node:events';

import { MAX_VOICE_MESSAGE_BYTES } from '@evenweek/domain';
import { asc, eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { DEFAULT_CALL_LIMITS, type CallLimits } from './limits';
import { createTestServer, type TestServer } from '../../test/testServer';
import { connectToCall, type CallClient } from '../../test/voice/callClient';
import { createFakeEngines, FAKE_WORD_MS } from '../../test/voice/fakeEngines';
import { createSilence } from '../../test/voice/syntheticSpeech';
import { users } from '../db/tables/accounts';
import { chatMessages, memoryItems } from '../db/tables/coach';

async function createVoiceServer(limits: Partial<CallLimits> = {}) {
  const engines = createFakeEngines();
  const server = await createTestServer({
    loadSpeechEngines: async () => engines,
    callLimits: { ...DEFAULT_CALL_LIMITS, heartbeatIntervalMs: 50, ...limits },
  });
  return { ...server, engines };
}

/** Starts a call for a new premium member, and waits for the whole greeting. */
async function startCall({ app, createMember }: TestServer) {
  const member = await createMember({ isPremium: true });
  const call = await connectToCall(app, member.token);
  call.sendEvent({ type: 'playback_done', turnId: (await call.waitForEvent('turn_end')).turnId });
  return { member, call };
}

async function askQuestion(call: CallClient, text: string) {
  call.sendEvent({ type: 'text_in', text });
  const turn = await call.waitForEvent('turn_start');
  await call.waitForEvent('turn_end');
  return turn;
}

async function holdExchanges(call: CallClient, texts: string[]) {
  for (const text of texts)
    call.sendEvent({ type: 'playback_done', turnId: (await askQuestion(call, text)).turnId });
  call.sendEvent({ type: 'end' });
  await call.waitForEvent('end');
}

function readMessages({ dependencies }: TestServer, userId: string) {
  return dependencies.database
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.userId, userId))
    .orderBy(asc(chatMessages.createdAtMs));
}

async function expectEnd(call: CallClient, reason: string) {
  expect(await call.waitForEvent('end')).toEqual({ type: 'end', reason });
}

describe('a call', () => {
  it('stores the greeting, the question and the reply with its sources as voice messages', async () => {
    const server = await createVoiceServer();
    const { member, call } = await startCall(server);

    await holdExchanges(call, ['Will I lose muscle?']);

    const messages = await readMessages(server, member.id);
    expect(messages).toMatchObject([
      { role: 'coach', channel: 'voice' },
      { role: 'user', channel: 'voice', text: 'Will I lose muscle?' },
      { role: 'coach', channel: 'voice', isInterrupted: false },
    ]);
    expect(messages[2]?.sources).not.toEqual([]);
  });

  it('stores an interrupted reply up to the reported position', async () => {
    const server = await createVoiceServer();
    const { member, call } = await startCall(server);
    const { turnId } = await askQuestion(call, 'Will I lose muscle?');

    call.sendEvent({ type: 'interrupt', turnId, playedMs: 2.5 * FAKE_WORD_MS });
    await holdExchanges(call, []);

    const words = call.events.flatMap((event) =>
      event.type === 'transcript_word' && event.turnId === turnId ? event.text : [],
    );
    expect((await readMessages(server, member.id)).at(-1)).toMatchObject({
      text: words.slice(0, 3).join(' '),
      isInterrupted: true,
    });
  });

  it('refers a dose question to the prescriber', async () => {
    const { call } = await startCall(await createVoiceServer());

    expect(await askQuestion(call, 'Should I raise my dose?')).toMatchObject({
      replyType: 'prescriber',
    });
  });

  it.each([
    ['yes', 1],
    ['no', 0],
  ])('saves a memory only when it is confirmed: "%s"', async (answer, expectedCount) => {
    const server = await createVoiceServer();
    const { member, call } = await startCall(server);

    await holdExchanges(call, ['Remember that I am vegetarian', answer]);

    expect(
      await server.dependencies.database.$count(memoryItems, eq(memoryItems.userId, member.id)),
    ).toBe(expectedCount);
  });

  it('releases its recognizer when the connection drops', async () => {
    const server = await createVoiceServer();
    const { call } = await startCall(server);

    call.socket.terminate();

    await vi.waitFor(() => expect(server.engines.heldRecognizerCount).toBe(0), 10_000);
  });
});

describe('admission', () => {
  it('refuses an unknown token', async () => {
    const { app } = await createVoiceServer();

    await expectEnd(await connectToCall(app, 'unknown'), 'unauthenticated');
  });

  it('closes a socket that never sends start', async () => {
    const { app } = await createVoiceServer({ startTimeoutMs: 20 });

    await expectEnd(await connectToCall(app), 'unauthenticated');
  });

  it('closes a socket that sends a question before start', async () => {
    const call = await connectToCall((await createVoiceServer()).app);

    call.sendEvent({ type: 'text_in', text: 'Hello' });

    await expectEnd(call, 'unauthenticated');
  });

  it('limits the unauthenticated sockets of one address', async () => {
    const { app } = await createVoiceServer({ maxPendingSocketsPerAddress: 1 });
    await connectToCall(app);

    await expectEnd(await connectToCall(app), 'rate_limited');
  });

  it('refuses a member without a subscription', async () => {
    const { app, createMember } = await createVoiceServer();

    await expectEnd(await connectToCall(app, (await createMember()).token), 'premium_required');
  });

  it('refuses a call beyond capacity', async () => {
    const server = await createVoiceServer({ maxCallCount: 1 });
    await startCall(server);
    const { token } = await server.createMember({ isPremium: true });

    await expectEnd(await connectToCall(server.app, token), 'at_capacity');
  });

  it('lets a member at capacity replace their own call', async () => {
    const server = await createVoiceServer({ maxCallCount: 1 });
    const { member, call } = await startCall(server);

    await (await connectToCall(server.app, member.token)).waitForEvent('ready');

    await expectEnd(call, 'replaced');
  });

  it('ends a call when the member starts one on another replica', async () => {
    const { member, call } = await startCall(await createVoiceServer());
    const replica = await createVoiceServer();

    await connectToCall(replica.app, member.token);

    await expectEnd(call, 'replaced');
  });
});

describe('limits', () => {
  const repeatFrame = (count: number, frame: object) =>
    Array<string>(count).fill(JSON.stringify(frame));

  it.each([
    ['text that is not JSON', ['{'], 'malformed_message'],
    ['an unknown event', ['{"type":"dance"}'], 'malformed_message'],
    ['a binary frame', [Buffer.from('{"type":"typing"}')], 'malformed_message'],
    ['audio with half a sample', ['{"type":"audio_in","pcm":"AA=="}'], 'malformed_message'],
    ['a frame over 64 KB', ['x'.repeat(MAX_VOICE_MESSAGE_BYTES + 1)], 'message_too_large'],
    ['too many frames', repeatFrame(3000, { type: 'typing' }), 'rate_limited'],
    ['too many questions', repeatFrame(30, { type: 'text_in', text: 'Hello' }), 'rate_limited'],
  ])('ends only the call that sends %s', async (_, frames, expectedReason) => {
    const server = await createVoiceServer();
    const [{ call }, { call: otherCall }] = [await startCall(server), await startCall(server)];

    for (const frame of frames) call.socket.send(frame);

    await expectEnd(call, expectedReason);
    expect(await askQuestion(otherCall, 'Will I lose muscle?')).toMatchObject({
      replyType: 'answer',
    });
  });

  it('ends a call that sends audio far faster than real time', async () => {
    const { call } = await startCall(await createVoiceServer());

    call.sendAudio(createSilence(60_000));

    await expectEnd(call, 'rate_limited');
  });

  it('refuses a frame of several megabytes with close code 1009', async () => {
    const { call } = await startCall(await createVoiceServer());

    call.socket.send('x'.repeat(2_000_000));

    expect((await once(call.socket, 'close'))[0]).toBe(1009);
  });

  it('ends a call at its maximum length', async () => {
    const { app, createMember } = await createVoiceServer({ maxCallMs: 100 });

    await expectEnd(
      await connectToCall(app, (await createMember({ isPremium: true })).token),
      'call_too_long',
    );
  });

  it('ends the call of a deleted account', async () => {
    const server = await createVoiceServer();
    const { member, call } = await startCall(server);

    await server.dependencies.database.delete(users).where(eq(users.id, member.id));

    await expectEnd(call, 'account_deleted');
  });

  it('ends calls with a notice at shutdown, and keeps their transcripts', async () => {
    const server = await createVoiceServer();
    const { member, call } = await startCall(server);
    await askQuestion(call, 'Will I lose muscle?');

    await server.app.close();

    await expectEnd(call, 'server_shutdown');
    expect(await readMessages(server, member.id)).toContainEqual(
      expect.objectContaining({ text: 'Will I lose muscle?' }),
    );
  });
});
