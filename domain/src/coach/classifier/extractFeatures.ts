import type { ParsedMessage } from '../language/ParsedMessage';
import type { Token } from '../language/tokenize';

const CHARACTER_NGRAM_LENGTH = 4;

function getStem({ word, forms }: Token): string {
  if (forms.includes('@number')) return '0';
  return forms.includes('@unknown') ? word : (forms[1] ?? word);
}

function listCharacterNgrams({ word }: Token): string[] {
  const paddedWord = `<${word}>`;
  return Array.from(
    { length: Math.max(0, paddedWord.length - CHARACTER_NGRAM_LENGTH + 1) },
    (_, index) => `#${paddedWord.slice(index, index + CHARACTER_NGRAM_LENGTH)}`,
  );
}

/** Returns the distinct stems, stem pairs, `@` concepts and `#` character n-grams of `message`. */
export function extractFeatures(message: ParsedMessage): string[] {
  const stems = message.tokens.map(getStem);
  return [
    ...new Set([
      ...stems,
      ...stems.map((stem, index) => `${stems[index - 1] ?? '^'} ${stem}`),
      ...message.listConceptNames().map((name) => `@${name}`),
      ...message.tokens.flatMap(listCharacterNgrams),
    ]),
  ];
}
