import { ParsedMessage } from './ParsedMessage';
import type { PatternList } from './patterns';
import { createVocabulary, type Vocabulary } from './spelling';
import { tokenizeText } from './tokenize';
import { LEXICON } from '../lexicon';

export type MessageParser = (text: string) => ParsedMessage;

/**
 * Returns a parser that corrects typos towards the words of the lexicon and of `listPatterns()`,
 * and blanks the symptoms that the message denies. The vocabulary is built on the first call.
 */
export function createMessageParser(listPatterns: () => readonly PatternList[]): MessageParser {
  let vocabulary: Vocabulary | undefined;
  // Several steps of one reply parse the same text.
  let latest: { text: string; message: ParsedMessage } | undefined;
  return (text) => {
    if (latest?.text === text) return latest.message;
    vocabulary ??= createVocabulary([...Object.values(LEXICON), ...listPatterns()]);
    const message = new ParsedMessage(tokenizeText(text, vocabulary)).removeMatches(
      '@deniedFinding',
    );
    latest = { text, message };
    return message;
  };
}
