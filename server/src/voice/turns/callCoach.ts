import type { EvidenceSource, ReplyAction, ReplyType } from '@evenweek/domain';

import { CALL_LINES, type CallLineId } from '../../../content/voice/callLines';

export interface SpokenReply {
  replyType: ReplyType;
  topicId: string | null;
  sources: EvidenceSource[];
  actions: ReplyAction[];
  sentences: AsyncIterable<string> | Iterable<string>;
}

export interface Question {
  text: string;
  /** A second reading of a spoken question. */
  alternativeText?: string;
}

export interface FinishedTurn {
  questionText: string | null;
  reply: SpokenReply;
  playedText: string;
  isInterrupted: boolean;
}

/** The coach, bound to the member of one call. Only `storeTurn` has side effects. */
export interface CallCoach {
  composeOpening: () => Promise<SpokenReply>;
  composeReply: (question: Question, signal: AbortSignal) => Promise<SpokenReply>;
  storeTurn: (turn: FinishedTurn) => Promise<void>;
}

export function createCallLineReply(lineId: CallLineId): SpokenReply {
  const sentences = CALL_LINES[lineId].split(/(?<=[.?]) /);
  return { replyType: 'clarify', topicId: null, sources: [], actions: [], sentences };
}
