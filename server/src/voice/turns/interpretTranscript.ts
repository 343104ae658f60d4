import { MAX_MESSAGE_LENGTH, triageMessage } from '@evenweek/domain';

import type { Question } from './callCoach';
import { hasRealWords, isStopRequest } from './interruption';
import { capitalizeTranscript, formatWords, isGarbled, type Transcript } from './transcript';

export type Interpretation =
  { type: 'question'; question: Question } | { type: 'stop' } | { type: 'garbled' };

/** A reading with a safety match is never dismissed as garbled, however low its confidence. */
export function interpretTranscript(transcript: Transcript): Interpretation {
  const text = capitalizeTranscript(formatWords(transcript.words)).slice(0, MAX_MESSAGE_LENGTH);
  const alternativeText = formatWords(transcript.alternativeWords).slice(0, MAX_MESSAGE_LENGTH);
  if (isStopRequest(text)) return { type: 'stop' };
  const isClear = hasRealWords(text) && !isGarbled(transcript);
  if (isClear || triageMessage(text) || triageMessage(alternativeText))
    return { type: 'question', question: { text: text || alternativeText, alternativeText } };
  return { type: 'garbled' };
}
