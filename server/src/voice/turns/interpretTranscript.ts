import { MAX_MESSAGE_LENGTH, triageMessage } from '@evenweek/domain';

import type { Question } from './callCoach';
import { hasRealWords, isStopRequest } from './interruption';
import { capitalizeTranscript, formatWords, isGarbled, type Transcript } from './transcript';

export type Interpretation =
  { type: 'question'; question: Question } | { type: 'stop' } | { type: 'garbled' };

/**
 * A safety match in the likelier reading counts however low its confidence. A match in the other
 * reading alone counts if that reading is clear; otherwise the member is asked again, so that noise
 * causes neither a false alarm nor an ordinary answer.
 */
export function interpretTranscript({ words, alternativeWords }: Transcript): Interpretation {
  const text = capitalizeTranscript(formatWords(words)).slice(0, MAX_MESSAGE_LENGTH);
  const alternativeText = formatWords(alternativeWords).slice(0, MAX_MESSAGE_LENGTH);
  if (isStopRequest(text)) return { type: 'stop' };
  if (!hasRealWords(text)) return { type: 'garbled' };
  const question: Interpretation = { type: 'question', question: { text, alternativeText } };
  if (triageMessage(text)) return question;
  const hasAlternativeMatch = triageMessage(alternativeText) !== null;
  return isGarbled(hasAlternativeMatch ? alternativeWords : words) ? { type: 'garbled' } : question;
}
