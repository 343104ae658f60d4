import { randomUUID } from 'node:crypto';

import {
  createSave,
  DAY_MS,
  FREE_COACH_MESSAGES_PER_DAY,
  getReplyId,
  getSampleCount,
  isPremiumActive,
  VOICE_PATH,
  type ChatMessage,
  type VoiceClientEvent,
  type VoiceServerEvent,
} from '@evenweek/domain';
import type { FastifyInstance } from 'fastify';

import {
  FakeError,
  writeRecords,
  type FakeAccount,
  type FakeAccounts,
  type Schemas,
} from './accounts';
import { encodeWav } from '../../server/src/voice/engines/wav';

const CANNED_REPLY = 'This is a canned reply from the fake server. Start each meal with protein.';
const WORD_DURATION_MS = 300;
const HEARTBEAT_INTERVAL_MS = 2000;

function getQuota({ account, coachMessageIds }: FakeAccount): Schemas['CoachQuota'] | null {
  if (isPremiumActive(account.premiumExpiresAtMs, Date.now())) return null;
  return {
    remainingCount: FREE_COACH_MESSAGES_PER_DAY - coachMessageIds.size,
    resetsAtMs: Date.now() + DAY_MS,
  };
}

/** A turn of silent audio, with evenly spaced words. */
function createCannedTurn(): VoiceServerEvent[] {
  const turnId = randomUUID();
  const words = CANNED_REPLY.split(' ');
  const durationMs = words.length * WORD_DURATION_MS;
  return [
    {
      type: 'turn_start',
      turnId,
      replyType: 'answer',
      topicId: null,
      helpLines: [],
      suggestedQuestions: ['What should I eat tonight?'],
    },
    ...words.map((text, index) => ({
      type: 'transcript_word' as const,
      turnId,
      text,
      startMs: index * WORD_DURATION_MS,
    })),
    {
      type: 'audio_out',
      turnId,
      wav: encodeWav(new Int16Array(getSampleCount(durationMs))).toString('base64'),
      startMs: 0,
      durationMs,
      levels: [],
    },
    { type: 'turn_end', turnId },
  ];
}

function answerVoiceEvent(event: VoiceClientEvent, accounts: FakeAccounts): VoiceServerEvent[] {
  switch (event.type) {
    case 'start':
      return accounts.findByToken(event.token)
        ? [{ type: 'ready', canRecognize: false }, ...createCannedTurn()]
        : [{ type: 'end', reason: 'unauthenticated' }];
    case 'text_in':
      return [
        { type: 'user_transcript', utteranceId: randomUUID(), text: event.text, isFinal: true },
        ...createCannedTurn(),
      ];
    case 'end':
      return [{ type: 'end', reason: 'hung_up' }];
    default:
      return [];
  }
}

export function addCoachRoutes(app: FastifyInstance, accounts: FakeAccounts): void {
  app.get('/coach/quota', async (request) => ({ quota: getQuota(accounts.authenticate(request)) }));

  app.post<{ Body: { id: string; text: string } }>('/coach/messages', async (request) => {
    const account = accounts.authenticate(request);
    const { id, text } = request.body;
    if (getQuota(account)?.remainingCount === 0 && !account.coachMessageIds.has(id))
      throw new FakeError(402, 'quota_exceeded');
    account.coachMessageIds.add(id);
    const question: ChatMessage = {
      id,
      text,
      role: 'user',
      channel: 'text',
      createdAtMs: Date.now(),
      replyType: null,
      topicId: null,
      sources: [],
      isInterrupted: false,
    };
    const reply: ChatMessage = {
      ...question,
      id: getReplyId(id),
      text: CANNED_REPLY,
      role: 'coach',
      createdAtMs: question.createdAtMs + 1,
      replyType: 'answer',
    };
    writeRecords(account, [createSave('chatMessage', question), createSave('chatMessage', reply)]);
    return { reply, quota: getQuota(account) };
  });

  app.get(VOICE_PATH, { websocket: true }, (socket) => {
    const sendEvent = (event: VoiceServerEvent): void => socket.send(JSON.stringify(event));
    const heartbeatTimer = setInterval(
      () => sendEvent({ type: 'heartbeat' }),
      HEARTBEAT_INTERVAL_MS,
    );
    socket.on('close', () => clearInterval(heartbeatTimer));
    socket.on('message', (data) =>
      answerVoiceEvent(JSON.parse(String(data)), accounts).forEach(sendEvent),
    );
  });
}
