/** Synthesis time grows with length, so a long first sentence is divided to start playback sooner. */
const MIN_DIVIDED_WORD_COUNT = 9;
const MIN_CLAUSE_WORD_COUNT = 2;

function splitFirstClause(sentence: string): string[] {
  const words = sentence.split(/\s+/);
  const lastClauseIndex = words.findIndex(
    (word, index) =>
      /[,:;]$/.test(word) &&
      index >= MIN_CLAUSE_WORD_COUNT - 1 &&
      index < words.length - MIN_CLAUSE_WORD_COUNT,
  );
  if (words.length < MIN_DIVIDED_WORD_COUNT || lastClauseIndex === -1) return [sentence];
  const clauseWords = words.splice(0, lastClauseIndex + 1);
  return [clauseWords.join(' '), words.join(' ')];
}

/** Yields the text of each audio clip of a reply. */
export async function* generateClipTexts(
  sentences: AsyncIterable<string> | Iterable<string>,
): AsyncGenerator<string> {
  let isFirst = true;
  for await (const sentence of sentences) {
    const text = sentence.trim().replace(/^• /, '');
    if (!/[\p{L}\d]/u.test(text)) continue;
    yield* isFirst ? splitFirstClause(text) : [text];
    isFirst = false;
  }
}
