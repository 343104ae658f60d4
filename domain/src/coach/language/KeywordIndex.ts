import { getConcept } from './concepts';
import type { Alternatives, Sequence } from './patterns';

/** A message can match only if it has one of `words`. */
interface Keywords {
  words: readonly string[];
  /** A rough measure of how many messages have one. */
  frequency: number;
}

/** Short words are mostly function words, which nearly every message has. */
const MAX_SHORT_WORD_LENGTH = 3;
const SHORT_WORD_FREQUENCY = 30;

const keywordsByAlternatives = new Map<Alternatives, Keywords | null>();

function createKeywords(words: readonly string[]): Keywords {
  const shortWordCount = words.filter((word) => word.length <= MAX_SHORT_WORD_LENGTH).length;
  return { words, frequency: words.length + SHORT_WORD_FREQUENCY * shortWordCount };
}

function getAlternativesKeywords(alternatives: Alternatives): Keywords | null {
  const cachedKeywords = keywordsByAlternatives.get(alternatives);
  if (cachedKeywords !== undefined) return cachedKeywords;
  const nestedKeywords = [
    ...alternatives.conceptNames.map((name) => getAlternativesKeywords(getConcept(name))),
    ...alternatives.sequences.map(getSequenceKeywords),
  ];
  const keywords = nestedKeywords.includes(null)
    ? null
    : createKeywords([
        ...alternatives.words,
        ...nestedKeywords.flatMap((nested) => nested?.words ?? []),
      ]);
  keywordsByAlternatives.set(alternatives, keywords);
  return keywords;
}

/** Returns the keywords of the rarest required slot, or null if `sequence` can match without any word. */
function getSequenceKeywords(sequence: Sequence): Keywords | null {
  const [rarest] = sequence
    .flatMap((slot) =>
      slot.kind === 'words' && !slot.isOptional
        ? (getAlternativesKeywords(slot.alternatives) ?? [])
        : [],
    )
    .sort((first, second) => first.frequency - second.frequency);
  return rarest ?? null;
}

/** An inverted index from a word to the items that a message with that word might match. */
export class KeywordIndex<Item> {
  private readonly itemIndexesByWord = new Map<string, number[]>();
  private readonly unconditionalItemIndexes: number[] = [];

  constructor(
    private readonly items: readonly Item[],
    listRequiredSlots: (item: Item) => Sequence,
  ) {
    items.forEach((item, itemIndex) => {
      const keywords = getSequenceKeywords(listRequiredSlots(item));
      if (!keywords) this.unconditionalItemIndexes.push(itemIndex);
      for (const word of keywords?.words ?? []) {
        const itemIndexes = this.itemIndexesByWord.get(word);
        if (itemIndexes) itemIndexes.push(itemIndex);
        else this.itemIndexesByWord.set(word, [itemIndex]);
      }
    });
  }

  /** Returns the items in their original order. */
  findCandidates(words: readonly string[]): Item[] {
    const itemIndexes = [...this.unconditionalItemIndexes];
    for (const word of words) {
      const wordItemIndexes = this.itemIndexesByWord.get(word);
      if (wordItemIndexes) itemIndexes.push(...wordItemIndexes);
    }
    if (itemIndexes.length === 0) return [];
    const candidateIndexes = new Set(itemIndexes);
    return this.items.filter((_, itemIndex) => candidateIndexes.has(itemIndex));
  }
}
