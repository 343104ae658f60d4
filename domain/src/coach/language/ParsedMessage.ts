import { getConcept } from './concepts';
import { KeywordIndex } from './KeywordIndex';
import {
  parsePatterns,
  type Alternatives,
  type Pattern,
  type PatternList,
  type Sequence,
  type Slot,
} from './patterns';
import type { Token } from './tokenize';
import { LEXICON } from '../lexicon';

export interface PatternMatch {
  /** The tokens of the pattern's first sequence. */
  startIndex: number;
  endIndex: number;
  /** How many slots had to match a word; a measure of how specific the pattern is. */
  slotCount: number;
}

// Patterns are constants, so these caches are bounded. They fill on first use, not at import.
const patternIndexesByList = new Map<PatternList, KeywordIndex<Pattern>>();
const sequenceIndexesByList = new Map<readonly Sequence[], KeywordIndex<Sequence>>();

function getPatternIndex(patternList: PatternList): KeywordIndex<Pattern> {
  const cachedIndex = patternIndexesByList.get(patternList);
  if (cachedIndex) return cachedIndex;
  const index = new KeywordIndex(parsePatterns(patternList), ({ required }) => required.flat());
  patternIndexesByList.set(patternList, index);
  return index;
}

function getSequenceIndex(sequences: readonly Sequence[]): KeywordIndex<Sequence> {
  const cachedIndex = sequenceIndexesByList.get(sequences);
  if (cachedIndex) return cachedIndex;
  const index = new KeywordIndex(sequences, (sequence) => sequence);
  sequenceIndexesByList.set(sequences, index);
  return index;
}

const NO_INDEXES: readonly number[] = [];
const REMOVED_WORD = '_';

/** A tokenised message that can be searched with the pattern language of `patterns.ts`. */
export class ParsedMessage {
  private readonly endIndexesByConcept = new Map<string, (readonly number[])[]>();
  private readonly narrowedAlternatives = new Map<Alternatives, Alternatives | null>();
  private readonly forms: readonly string[];

  constructor(readonly tokens: readonly Token[]) {
    this.forms = [...new Set(tokens.flatMap((token) => token.forms))];
  }

  matches(patternList: PatternList): boolean {
    return this.findCandidates(patternList).some((pattern) => this.matchPattern(pattern) !== null);
  }

  /** Returns the first match of each pattern that matches. */
  findMatches(patternList: PatternList): PatternMatch[] {
    return this.findCandidates(patternList).flatMap((pattern) => this.matchPattern(pattern) ?? []);
  }

  /** Returns a copy in which no pattern can match the words of any occurrence of `patternList`. */
  removeMatches(patternList: PatternList): ParsedMessage {
    const patterns = this.findCandidates(patternList).filter((pattern) =>
      this.matchPattern(pattern),
    );
    if (patterns.length === 0) return this;
    const tokens = [...this.tokens];
    for (const sequence of patterns.flatMap((pattern) => pattern.required.slice(0, 1))) {
      this.tokens.forEach(({ sentenceIndex }, startIndex) => {
        const endIndex = Math.max(startIndex, ...this.matchSequence(sequence, startIndex));
        tokens.fill({ word: REMOVED_WORD, forms: [], sentenceIndex }, startIndex, endIndex);
      });
    }
    return new ParsedMessage(tokens);
  }

  /** Returns the names of the lexicon's concepts that occur in the message. */
  listConceptNames(): string[] {
    return Object.keys(LEXICON).filter((name) => this.hasConcept(getConcept(name)));
  }

  splitIntoSentences(): ParsedMessage[] {
    return [...new Set(this.tokens.map((token) => token.sentenceIndex))].map(
      (index) => new ParsedMessage(this.tokens.filter((token) => token.sentenceIndex === index)),
    );
  }

  /** Splits before each word that `patternList` matches, keeping sentences apart too. */
  splitBefore(patternList: PatternList): ParsedMessage[] {
    const sequences = this.findCandidates(patternList).flatMap((pattern) => pattern.required);
    const startIndexes = this.tokens.flatMap((token, index) => {
      const startsSentence = token.sentenceIndex !== this.tokens[index - 1]?.sentenceIndex;
      return startsSentence ||
        sequences.some((sequence) => this.matchSequence(sequence, index).length > 0)
        ? index
        : [];
    });
    return startIndexes.map(
      (startIndex, index) =>
        new ParsedMessage(this.tokens.slice(startIndex, startIndexes[index + 1])),
    );
  }

  private findCandidates(patternList: PatternList): Pattern[] {
    return getPatternIndex(patternList).findCandidates(this.forms);
  }

  private hasConcept(concept: Alternatives): boolean {
    return (
      this.narrow(concept) !== null &&
      this.tokens.some(
        ({ sentenceIndex }, index) =>
          this.matchAlternatives(concept, index, sentenceIndex).length > 0,
      )
    );
  }

  /** Drops the alternatives whose words are not all in the message, which is nearly all of them. Null if none is left. */
  private narrow(alternatives: Alternatives): Alternatives | null {
    const cached = this.narrowedAlternatives.get(alternatives);
    if (cached !== undefined) return cached;
    const { words } = alternatives;
    const conceptNames = alternatives.conceptNames.filter((name) => this.narrow(getConcept(name)));
    const sequences = getSequenceIndex(alternatives.sequences)
      .findCandidates(this.forms)
      .filter((sequence) => this.hasWordsOf(sequence));
    const canMatch =
      conceptNames.length > 0 || sequences.length > 0 || this.forms.some((form) => words.has(form));
    const narrowed = canMatch ? { words, conceptNames, sequences } : null;
    this.narrowedAlternatives.set(alternatives, narrowed);
    return narrowed;
  }

  private hasWordsOf(sequence: Sequence): boolean {
    return sequence.every(
      (slot) => slot.kind !== 'words' || slot.isOptional || this.narrow(slot.alternatives),
    );
  }

  private matchPattern({ required, forbidden }: Pattern): PatternMatch | null {
    if (!required.every((sequence) => this.hasWordsOf(sequence))) return null;
    let firstMatch: Omit<PatternMatch, 'slotCount'> | undefined;
    for (const sequence of required) {
      const match = this.findSequence(sequence);
      if (!match) return null;
      firstMatch ??= match;
    }
    if (!firstMatch || forbidden.some((sequence) => this.findSequence(sequence))) return null;
    const wordSlots = required.flat().filter((slot) => slot.kind === 'words' && !slot.isOptional);
    return { ...firstMatch, slotCount: wordSlots.length };
  }

  private findSequence(sequence: Sequence): Omit<PatternMatch, 'slotCount'> | null {
    for (let startIndex = 0; startIndex < this.tokens.length; startIndex += 1) {
      const endIndexes = this.matchSequence(sequence, startIndex);
      if (endIndexes.length > 0) return { startIndex, endIndex: Math.max(...endIndexes) };
    }
    return null;
  }

  /** Returns each index at which `sequence` can end when it starts at `startIndex`. */
  private matchSequence(
    sequence: Sequence,
    startIndex: number,
    sentenceIndex = this.tokens[startIndex]?.sentenceIndex ?? -1,
  ): readonly number[] {
    let indexes: readonly number[] = [startIndex];
    for (const slot of sequence) {
      indexes =
        indexes.length === 1
          ? this.matchSlot(slot, indexes[0] ?? startIndex, sentenceIndex)
          : [...new Set(indexes.flatMap((index) => this.matchSlot(slot, index, sentenceIndex)))];
      if (indexes.length === 0) break;
    }
    return indexes;
  }

  private matchSlot(slot: Slot, index: number, sentenceIndex: number): readonly number[] {
    const isInSentence = (tokenIndex: number): boolean =>
      this.tokens[tokenIndex]?.sentenceIndex === sentenceIndex;
    switch (slot.kind) {
      case 'start':
        return isInSentence(index - 1) ? NO_INDEXES : [index];
      case 'end':
        return isInSentence(index) ? NO_INDEXES : [index];
      case 'gap':
        return Array.from(
          { length: slot.maximumLength - slot.minimumLength + 1 },
          (_, offset) => index + slot.minimumLength + offset,
        ).filter((endIndex) => endIndex === index || isInSentence(endIndex - 1));
      case 'not':
        return this.matchAlternatives(slot.alternatives, index, sentenceIndex).length > 0
          ? NO_INDEXES
          : [index];
      case 'words': {
        const endIndexes = this.matchAlternatives(slot.alternatives, index, sentenceIndex);
        return slot.isOptional ? [index, ...endIndexes] : endIndexes;
      }
    }
  }

  private matchAlternatives(
    alternatives: Alternatives,
    index: number,
    sentenceIndex: number,
  ): readonly number[] {
    const token = this.tokens[index];
    const narrowed = this.narrow(alternatives);
    if (!narrowed) return NO_INDEXES;
    const { words, conceptNames, sequences } = narrowed;
    // Past the end of the sentence only `$` can match, and that is a sequence.
    const endIndexes: number[] = [];
    for (const sequence of sequences)
      endIndexes.push(...this.matchSequence(sequence, index, sentenceIndex));
    if (token?.sentenceIndex !== sentenceIndex) return endIndexes;
    if (token.forms.some((form) => words.has(form))) endIndexes.push(index + 1);
    for (const conceptName of conceptNames)
      endIndexes.push(...this.matchConcept(conceptName, index, sentenceIndex));
    return endIndexes;
  }

  private matchConcept(
    conceptName: string,
    index: number,
    sentenceIndex: number,
  ): readonly number[] {
    const endIndexesByStart = this.endIndexesByConcept.get(conceptName) ?? [];
    this.endIndexesByConcept.set(conceptName, endIndexesByStart);
    endIndexesByStart[index] ??= this.matchAlternatives(
      getConcept(conceptName),
      index,
      sentenceIndex,
    );
    return endIndexesByStart[index];
  }
}
