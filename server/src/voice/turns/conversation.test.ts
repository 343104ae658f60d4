import type { VoiceEndReason, VoiceServerEvent } from '@evenweek/domain';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import type { FinishedTurn, SpokenReply } from './callCoach';
import { Conversation } from './conversation';
import { CALL_LINES } from '../../../content/voice/callLines';
import { createFakeEngines, createLoudAudio } from '../../../test/voice/fakeEngines';
import { createSilence } from '../../../test/voice/syntheticSpeech';
import { FRAME_MS } from '../engines/types';
import { DEFAULT_CALL_LIMITS } from '../limits';

const REPLY_TEXT =
  'Protein protects your muscle while you lose weight. Aim for some at every single meal.';
const QUESTION = 'why does protein matter';

function createReply(text: string): SpokenReply {
  return {
    replyType: 'answer',
    topicId: null,
    sources: [],
    actions: [],
    sentences: text.split(/(?<=\.) /),
  };
}

/** Starts a call whose greeting has finished playing. */
async function startCall({ hasModel = true, replyText = REPLY_TEXT } = {}) {
  const engines = createFakeEngines();
  const events: VoiceServerEvent[] = [];
  const storedTurns: FinishedTurn[] = [];
  const endReasons: VoiceEndReason[] = [];
  const conversation = new Conversation({
    coach: {
      composeOpening: async () => createReply('Hello.'),
      composeReply: async () => createReply(replyText),
      storeTurn: async (turn) => void storedTurns.push(turn),
    },
    detectSpeech: engines.createSpeechDetector(),
    recognizer: (hasModel && (await engines.acquireRecognizer?.())) || null,
    synthesizeSpeech: engines.synthesizeSpeech,
    limits: DEFAULT_CALL_LIMITS,
    sendEvent: (event) => events.push(event),
    endCall: (reason) => endReasons.push(reason),
    onError: (error) => expect.unreachable(String(error)),
  });

  async function streamAudio(frame: Int16Array, durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_MS) {
      conversation.acceptAudio(frame);
      await vi.advanceTimersByTimeAsync(FRAME_MS);
    }
  }
  const getTurnIds = () =>
    events.flatMap((event) => (event.type === 'turn_start' ? event.turnId : []));
  const call = {
    conversation,
    events,
    storedTurns,
    endReasons,
    getTurnIds,
    getEventTypes: () => events.map((event) => event.type),
    getSpokenText: () =>
      events.flatMap((event) => (event.type === 'transcript_word' ? event.text : [])).join(' '),
    streamSilence: (durationMs: number) => streamAudio(createSilence(FRAME_MS), durationMs),
    async speak(text: string, { durationMs = 500, confidence = 1, level = 0.2 } = {}) {
      engines.heardSpeech = { text, confidence };
      await streamAudio(createLoudAudio(FRAME_MS, level), durationMs);
    },
    async endPlayback(playedMs = Infinity) {
      conversation.reportPlaybackEnd(getTurnIds().at(-1) ?? '', playedMs);
      await call.streamSilence(300);
    },
  };
  conversation.start();
  await call.streamSilence(300);
  await call.endPlayback();
  events.length = 0;
  storedTurns.length = 0;
  return call;
}

/** Starts a call in which about 1.5 s of a reply has played. */
async function startCallInReply(options?: Parameters<typeof startCall>[0]) {
  const call = await startCall(options);
  call.conversation.acceptText('Why protein?');
  await call.streamSilence(1500);
  return call;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('end of turn', () => {
  it('answers a complete question after a short silence', async () => {
    const call = await startCall();

    await call.speak(QUESTION);
    await call.streamSilence(200);

    expect(call.getSpokenText()).toBe(REPLY_TEXT);
  });

  it('waits through a long pause after a conjunction', async () => {
    const call = await startCall();

    await call.speak('i feel tired because');
    await call.streamSilence(1000);

    expect(call.getTurnIds()).toEqual([]);
  });

  it('stores only the joined question when the member continues during the wait', async () => {
    const call = await startCall();

    await call.speak('what can i eat with');
    await call.streamSilence(600);
    await call.speak('a sore stomach');
    await call.streamSilence(300);
    await call.endPlayback();

    expect(call.storedTurns).toMatchObject([
      { questionText: 'What can I eat with a sore stomach' },
    ]);
  });

  it('withdraws a reply that has just begun when the member continues', async () => {
    const call = await startCall();

    await call.speak('what should i cook');
    await call.streamSilence(400);
    await call.speak('tonight');
    await call.streamSilence(300);
    await call.endPlayback();

    expect(call.getTurnIds()).toHaveLength(2);
    expect(call.storedTurns).toMatchObject([
      { questionText: 'What should I cook tonight', isInterrupted: false },
    ]);
  });

  it('answers when muting stops the audio after a question', async () => {
    const call = await startCall();

    await call.speak(QUESTION);
    await vi.advanceTimersByTimeAsync(1000);

    expect(call.getSpokenText()).toBe(REPLY_TEXT);
  });

  it('ends the call after 30 s of unbroken speech', async () => {
    const call = await startCall();

    await call.speak(QUESTION, { durationMs: 30_100 });

    expect(call.endReasons).toContain('utterance_too_long');
  });
});

describe('unclear speech', () => {
  it('asks for a garbled question again, and stores no guess', async () => {
    const call = await startCall();

    await call.speak('wide as pro teen madder', { confidence: 0.5 });
    await call.streamSilence(600);
    await call.endPlayback();

    expect(call.getSpokenText()).toBe(CALL_LINES.repeatRequest);
    expect(call.storedTurns).toEqual([]);
  });

  it('passes an urgent sign to the coach however low its confidence', async () => {
    const call = await startCall();

    await call.speak('i have severe stomach pain', { confidence: 0.4 });
    await call.streamSilence(600);

    expect(call.getSpokenText()).toBe(REPLY_TEXT);
  });

  it('says that questions must be typed when there is no speech model', async () => {
    const call = await startCall({ hasModel: false });

    await call.speak('', { durationMs: 1000 });
    await call.streamSilence(1000);

    expect(call.getSpokenText()).toBe(CALL_LINES.noRecognition);
  });
});

describe('speech during a reply', () => {
  it('stores only the words that the phone had played', async () => {
    const call = await startCallInReply();

    await call.speak('tell me about fibre');
    await call.endPlayback(1000);

    expect(call.storedTurns[0]).toMatchObject({
      playedText: 'Protein protects your muscle',
      isInterrupted: true,
    });
  });

  it.each([
    ['a cough', ''],
    ['a hum', 'mm hmm'],
    ['a backchannel', 'yeah okay'],
    ['her own words', 'your muscle while'],
  ])('pauses for %s, then resumes', async (_, text) => {
    const call = await startCallInReply();
    call.events.length = 0;

    await call.speak(text);
    await call.streamSilence(400);

    expect(call.getEventTypes()).toEqual(['speech_started', 'speech_discarded']);
  });

  it('does not pause for steady echo', async () => {
    const call = await startCall();
    call.conversation.acceptText('Why protein?');
    await call.streamSilence(100);

    await call.speak('protein protects', { durationMs: 4000, level: 0.04 });

    expect(call.getEventTypes()).not.toContain('speech_started');
  });

  it('stops without replying when told to stop', async () => {
    const call = await startCallInReply();

    await call.speak('stop');
    await call.endPlayback(1500);
    await call.streamSilence(1000);

    expect(call.getTurnIds()).toHaveLength(1);
    expect(call.storedTurns).toMatchObject([{ isInterrupted: true }]);
  });

  it('takes "yes" at the end of her own question as the answer', async () => {
    const call = await startCallInReply({ replyText: 'Got it. Shall I remember that?' });

    await call.speak('yes');

    expect(call.events.at(-1)).toMatchObject({ type: 'user_transcript', text: 'Yes' });
  });

  it('can be interrupted without a speech model', async () => {
    const call = await startCallInReply({ hasModel: false });

    await call.speak('', { durationMs: 800 });

    expect(call.events.at(-1)).toMatchObject({ type: 'user_transcript', isFinal: false });
  });
});

describe('closing', () => {
  it('stores the estimated played words when the connection drops', async () => {
    const call = await startCallInReply();

    await call.conversation.close();

    expect(call.storedTurns).toMatchObject([
      { playedText: 'Protein protects your muscle while you', isInterrupted: true },
    ]);
  });

  it('stores nothing for a reply that was only prepared', async () => {
    const call = await startCall();
    await call.speak('i am vegetarian and');
    await call.streamSilence(500);

    await call.conversation.close();

    expect(call.storedTurns).toEqual([]);
  });
});

describe('long silence', () => {
  it('checks in once, then ends the call', async () => {
    const call = await startCall();

    await vi.advanceTimersByTimeAsync(2 * DEFAULT_CALL_LIMITS.silenceTimeoutMs + 5000);

    expect(call.getSpokenText()).toBe(CALL_LINES.checkIn);
    expect(call.endReasons).toEqual(['silence_timeout']);
  });

  it('does not count time spent typing', async () => {
    const call = await startCall();

    await vi.advanceTimersByTimeAsync(DEFAULT_CALL_LIMITS.silenceTimeoutMs - 1000);
    call.conversation.reportTyping();
    await vi.advanceTimersByTimeAsync(2000);

    expect(call.events).toEqual([]);
  });
});
