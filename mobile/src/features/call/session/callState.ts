import { countPlayedWords, type TimedWord } from '@evenweek/domain';

import type { ServerEventOf } from './events';

export type CallPhase = 'connecting' | 'listening' | 'thinking' | 'speaking';
export type MicrophoneStatus = 'available' | 'denied' | 'unavailable';
export type CallEnding =
  | ServerEventOf<'end'>['reason']
  | 'offline'
  | 'unreachable'
  | 'connection_lost'
  | 'backgrounded'
  | 'audio_interrupted'
  | 'audio_failed';

export interface Reply {
  turnId: string;
  words: TimedWord[];
  isInterrupted: boolean;
}

/** A question with its reply. A greeting has no question; a question in progress has no reply. */
export interface Exchange {
  id: string;
  questionText: string;
  reply: Reply | null;
}

export interface CallState {
  phase: CallPhase;
  /** Null until the call is over. */
  ending: CallEnding | null;
  connectedAtMs: number | null;
  exchanges: Exchange[];
  /** The reply that is playing or paused. */
  activeTurnId: string | null;
  isMuted: boolean;
  microphoneStatus: MicrophoneStatus;
  canRecognize: boolean;
  suggestedQuestions: string[];
  /** From the latest urgent reply. They stay on screen for the rest of the call. */
  helpLines: ServerEventOf<'turn_start'>['helpLines'];
}

export const INITIAL_CALL_STATE: CallState = {
  phase: 'connecting',
  ending: null,
  connectedAtMs: null,
  exchanges: [],
  activeTurnId: null,
  isMuted: false,
  microphoneStatus: 'available',
  canRecognize: true,
  suggestedQuestions: [],
  helpLines: [],
};

/** A repeated `id` continues a question, so its earlier text and reply are replaced. */
export function setQuestion(
  exchanges: readonly Exchange[],
  id: string,
  questionText: string,
): Exchange[] {
  return [...exchanges.filter((exchange) => exchange.id !== id), { id, questionText, reply: null }];
}

export function addReply(exchanges: readonly Exchange[], turnId: string): Exchange[] {
  const reply = { turnId, words: [], isInterrupted: false };
  const lastExchange = exchanges.at(-1);
  return lastExchange && !lastExchange.reply
    ? [...exchanges.slice(0, -1), { ...lastExchange, reply }]
    : [...exchanges, { id: turnId, questionText: '', reply }];
}

function updateReply(
  exchanges: readonly Exchange[],
  turnId: string,
  update: (reply: Reply) => Reply,
): Exchange[] {
  return exchanges.map((exchange) =>
    exchange.reply?.turnId === turnId ? { ...exchange, reply: update(exchange.reply) } : exchange,
  );
}

export function appendWords(
  exchanges: readonly Exchange[],
  turnId: string,
  words: readonly TimedWord[],
): Exchange[] {
  return updateReply(exchanges, turnId, (reply) => ({
    ...reply,
    words: [...reply.words, ...words],
  }));
}

/** Keeps only the words that were played, as the server does in the thread. */
export function truncateReply(
  exchanges: readonly Exchange[],
  turnId: string,
  playedMs: number,
): Exchange[] {
  return updateReply(exchanges, turnId, (reply) => {
    const words = reply.words.slice(0, countPlayedWords(reply.words, playedMs));
    return { ...reply, words, isInterrupted: words.length < reply.words.length };
  });
}
