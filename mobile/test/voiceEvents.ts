import type { VoiceServerEvent } from '@evenweek/domain';

type TurnStart = Extract<VoiceServerEvent, { type: 'turn_start' }>;

const WORD_MS = 300;

export const READY_EVENT: VoiceServerEvent = { type: 'ready', canRecognize: true };

/** Returns the events of a whole reply, with one clip a sentence and 300 ms a word. */
export function createReplyEvents(
  turnId: string,
  sentences: string[],
  turn: Partial<TurnStart> = {},
): VoiceServerEvent[] {
  const events: VoiceServerEvent[] = [
    {
      type: 'turn_start',
      turnId,
      replyType: 'answer',
      topicId: null,
      helpLines: [],
      suggestedQuestions: [],
      ...turn,
    },
  ];
  let startMs = 0;
  for (const sentence of sentences) {
    const words = sentence.split(' ');
    const durationMs = words.length * WORD_MS;
    for (const [index, text] of words.entries())
      events.push({ type: 'transcript_word', turnId, text, startMs: startMs + index * WORD_MS });
    events.push({ type: 'audio_out', turnId, wav: '', startMs, durationMs, levels: [] });
    startMs += durationMs;
  }
  return [...events, { type: 'turn_end', turnId }];
}
