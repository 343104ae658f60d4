import { z } from 'zod';

import { MAX_MESSAGE_LENGTH } from '../quantities';
import { REPLY_TYPES } from '../records';

export const VOICE_PATH = '/coach/voice';
export const MAX_VOICE_MESSAGE_BYTES = 64 * 1024;
/** The interval between the values of `audio_out.levels`. */
export const VOICE_LEVEL_INTERVAL_MS = 50;

export const VOICE_END_REASONS = [
  'hung_up',
  'silence_timeout',
  'call_too_long',
  'utterance_too_long',
  'replaced',
  'at_capacity',
  'server_shutdown',
  'server_error',
  'unauthenticated',
  'account_deleted',
  'premium_required',
  'malformed_message',
  'message_too_large',
  'rate_limited',
] as const;
export type VoiceEndReason = (typeof VOICE_END_REASONS)[number];

const turnIdSchema = z.string().max(64);
const offsetSchema = z.number().nonnegative().describe("From the start of the turn's audio");

export const voiceClientEventSchema = z.discriminatedUnion('type', [
  z
    .object({ type: z.literal('start'), token: z.string().max(512) })
    .describe('The first frame, within 5 s of connecting'),
  z.object({
    type: z.literal('audio_in'),
    pcm: z.base64().describe('16 kHz mono 16-bit little-endian, sent continuously unless muted'),
  }),
  z
    .object({ type: z.literal('text_in'), text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH) })
    .describe('A typed or tapped question'),
  z.object({ type: z.literal('typing') }).describe('Restarts the silence timeout'),
  z
    .object({ type: z.literal('interrupt'), turnId: turnIdSchema, playedMs: offsetSchema })
    .describe('Playback stopped for good at playedMs'),
  z.object({ type: z.literal('playback_done'), turnId: turnIdSchema }),
  z.object({ type: z.literal('end'), reason: z.string().max(64).optional() }),
]);
export type VoiceClientEvent = z.infer<typeof voiceClientEventSchema>;

export const voiceServerEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('ready'),
    canRecognize: z.boolean().describe('False when the server has no speech model'),
  }),
  z.object({ type: z.literal('heartbeat') }).describe('Sent every 2 s'),
  z.object({ type: z.literal('speech_started') }).describe('Pause playback'),
  z.object({ type: z.literal('speech_discarded') }).describe('Resume playback'),
  z
    .object({
      type: z.literal('user_transcript'),
      utteranceId: z.string().describe('A repeated id replaces the earlier text and its reply'),
      text: z.string().describe('Empty when the utterance was not understood'),
      isFinal: z.boolean(),
    })
    .describe('Confirms an interruption: stop playback and send interrupt'),
  z.object({
    type: z.literal('turn_start'),
    turnId: turnIdSchema,
    replyType: z.enum(REPLY_TYPES),
    topicId: z.string().nullable(),
    helpLines: z.array(z.object({ label: z.string(), phoneNumber: z.string() })),
    suggestedQuestions: z.array(z.string()),
  }),
  z
    .object({
      type: z.literal('transcript_word'),
      turnId: turnIdSchema,
      text: z.string(),
      startMs: offsetSchema,
    })
    .describe('Sent before the audio that contains the word'),
  z.object({
    type: z.literal('audio_out'),
    turnId: turnIdSchema,
    wav: z.base64(),
    startMs: offsetSchema,
    durationMs: z.number(),
    levels: z.array(z.number()).describe('The RMS level of every 50 ms, from 0 to 1'),
  }),
  z.object({ type: z.literal('turn_end'), turnId: turnIdSchema }).describe('No more audio follows'),
  z.object({ type: z.literal('end'), reason: z.enum(VOICE_END_REASONS) }),
]);
export type VoiceServerEvent = z.infer<typeof voiceServerEventSchema>;
