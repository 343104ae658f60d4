import {
  MAX_VOICE_MESSAGE_BYTES,
  VOICE_SAMPLE_RATE,
  voiceClientEventSchema,
  type VoiceClientEvent,
  type VoiceEndReason,
} from '@evenweek/domain';

import { TokenBucket } from './tokenBucket';

const PCM_BYTES_PER_SECOND = VOICE_SAMPLE_RATE * 2;
/** A phone delivers its buffered audio at once after a network stall of up to this length. */
const MAX_BURST_SECONDS = 12;

export type ReadResult = { event: VoiceClientEvent } | { endReason: VoiceEndReason };

function parseEvent(data: Buffer): VoiceClientEvent | undefined {
  try {
    return voiceClientEventSchema.safeParse(JSON.parse(data.toString())).data;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

/** Returns a function that validates the frames of one socket and enforces its rate limits. */
export function createEventReader(): (data: Buffer, isBinary: boolean) => ReadResult {
  const frameBucket = new TokenBucket(60 * MAX_BURST_SECONDS, 120);
  const audioBucket = new TokenBucket(
    PCM_BYTES_PER_SECOND * MAX_BURST_SECONDS,
    PCM_BYTES_PER_SECOND * 1.25,
  );
  const questionBucket = new TokenBucket(12, 1);
  return (data, isBinary) => {
    if (data.length > MAX_VOICE_MESSAGE_BYTES) return { endReason: 'message_too_large' };
    if (!frameBucket.takeTokens(1)) return { endReason: 'rate_limited' };
    const event = isBinary ? undefined : parseEvent(data);
    if (!event) return { endReason: 'malformed_message' };
    if (event.type === 'text_in' && !questionBucket.takeTokens(1))
      return { endReason: 'rate_limited' };
    if (event.type === 'audio_in') {
      const byteCount = Buffer.byteLength(event.pcm, 'base64');
      if (byteCount % 2 !== 0) return { endReason: 'malformed_message' };
      if (!audioBucket.takeTokens(byteCount)) return { endReason: 'rate_limited' };
    }
    return { event };
  };
}
