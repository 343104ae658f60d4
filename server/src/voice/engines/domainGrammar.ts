import { LEXICON } from '@evenweek/domain';

import { TOPIC_CUES } from '../../../content/coach/cues';
import { COACH_TOPICS } from '../../../content/coach/topics';
import { DOMAIN_PHRASES } from '../../../content/voice/domainPhrases';
import { splitWords } from '../turns/words';

/** Nora says "your", where a member who asks about the same thing says "my". */
const FIRST_PERSON_WORDS = new Map([
  ['you', 'i'],
  ["you're", "i'm"],
  ["you've", "i've"],
  ['your', 'my'],
]);

/** Returns the runs of literal words in the patterns that select a topic or a safety reply. */
function listCuePhrases(): string[] {
  const topicPatterns = Object.values(TOPIC_CUES).flatMap(({ cues, hints = '' }) => [cues, hints]);
  const patterns = [...topicPatterns, ...Object.values(LEXICON)].join(',');
  const literalText = patterns.replace(/@\w+/g, ',').replaceAll('_', ' ');
  return [...new Set(literalText.match(/[a-z]+( [a-z]+)*/g))];
}

/** Returns the sentences of every answer, without placeholders and citations, in the first person. */
function listAnswerSentences(): string[] {
  return COACH_TOPICS.flatMap(({ answer, more }) => [...answer, ...more])
    .flatMap((passage) => (typeof passage === 'string' ? passage : Object.values(passage)))
    .flatMap((paragraph) => paragraph.replace(/\[.*?\]|\{.*?\}/g, '').split(/[.?]/))
    .map((sentence) =>
      splitWords(sentence)
        .map((word) => FIRST_PERSON_WORDS.get(word) ?? word)
        .join(' '),
    )
    .filter((sentence) => sentence !== '');
}

/**
 * Returns the phrases from which Vosk estimates the domain decoder's bigram model, so a new coach
 * topic is recognised without further work. Vosk ignores words outside its vocabulary.
 */
export function listGrammarPhrases(): string[] {
  return [
    ...DOMAIN_PHRASES,
    ...COACH_TOPICS.map((topic) => splitWords(topic.question).join(' ')),
    ...listCuePhrases(),
    ...listAnswerSentences(),
  ];
}
