import { isContentWord, type Link, type Token } from './tokenize';
import type { PortionSize, PortionUnit } from '../../../content/foods/foodRow';

export interface Quantity {
  count?: number;
  /** Set when the text gives a weight or volume. */
  grams?: number;
  unit?: PortionUnit;
  size?: PortionSize;
  hasArticle?: boolean;
}

/** The text between two connectors: at most one amount, and the words that name what it measures. */
export interface Phrase {
  link: Link;
  quantity: Quantity;
  words: Token[];
  /** True after "and", even where `link` is inherited from the start of the list. */
  followsAnd?: boolean;
}

/** Returns whether the text gives an amount, beyond an article or a size. */
export function hasAmount({ count, grams, unit }: Quantity): boolean {
  return count !== undefined || grams !== undefined || unit !== undefined;
}

/** Returns whether the text gives neither an amount nor an article. */
export function isBare(quantity: Quantity): boolean {
  return !hasAmount(quantity) && !quantity.hasArticle;
}

function isFraction(token: Token | undefined): token is Token & { value: number } {
  return (token?.kind === 'number' || token?.kind === 'multiplier') && token.value < 1;
}

/** Returns the value and length of "and a half" or "and 1/2" at `index`. */
function readAddedFraction(tokens: readonly Token[], index: number): [number, number] | null {
  if (tokens[index]?.term !== 'and') return null;
  const length = tokens[index + 1]?.kind === 'article' ? 3 : 2;
  const fraction = tokens[index + length - 1];
  return isFraction(fraction) ? [fraction.value, length] : null;
}

/** Reads "2", "1 1/2", "twenty five", "three quarters" or "one and a half" at `startIndex`. */
function readNumber(tokens: readonly Token[], startIndex: number): [value: number, length: number] {
  let value: number | undefined;
  let index = startIndex;
  for (let token = tokens[index]; token; token = tokens[index]) {
    const addedFraction = readAddedFraction(tokens, index);
    if (token.kind === 'multiplier') {
      value = (value ?? 1) * token.value;
    } else if (token.kind === 'number' && value === undefined) {
      value = token.value;
    } else if (token.kind === 'number' && value !== undefined && continuesNumber(value, token)) {
      value += token.value;
    } else if (addedFraction && value !== undefined) {
      value += addedFraction[0];
      index += addedFraction[1] - 1;
    } else {
      break;
    }
    index += 1;
  }
  return [value ?? 1, index - startIndex];
}

function continuesNumber(value: number, token: Token & { value: number }): boolean {
  const isSpelledOut = /^\p{L}/u.test(token.text);
  const isWrittenFraction = token.value < 1 && !/[.,]/.test(token.text);
  return isWrittenFraction || (isSpelledOut && value >= 20 && token.value < value);
}

/** Collects tokens into phrases, from left to right. */
class PhraseReader {
  private readonly phrases: Phrase[] = [];
  private phrase: Phrase = { link: 'separate', quantity: {}, words: [] };
  /** True after "chicken 150g", where the next food word starts a new phrase. */
  private hasTrailingAmount = false;

  constructor(
    private readonly tokens: readonly Token[],
    private readonly mayNameFood: (token: Token) => boolean,
  ) {}

  readPhrases(): Phrase[] {
    for (let index = 0; index < this.tokens.length;) index += this.readAt(index);
    this.startPhrase('separate');
    return this.phrases;
  }

  /** Returns the number of tokens that were consumed. */
  private readAt(index: number): number {
    const token = this.tokens[index];
    if (!token) return 1;
    if (token.kind === 'number' || token.kind === 'multiplier') return this.readAmount(index);
    if (token.kind === 'connector') this.readConnector(token.link);
    else if (token.kind === 'article') this.readArticle();
    else if (token.kind === 'size') this.readSize(token, index);
    else if (token.kind === 'unit' && this.isUnitPosition(index))
      return this.readUnit(token, index);
    else if (token.kind === 'measure' && this.tokens[index + 1]?.term === 'of')
      this.phrase.quantity.grams = token.grams * (this.takeCount() ?? 1);
    else this.readWord(token);
    return 1;
  }

  private hasFood(): boolean {
    return this.phrase.words.some(this.mayNameFood);
  }

  private startPhrase(link: Link): void {
    const { phrase } = this;
    const isEmpty = phrase.words.length === 0 && !hasAmount(phrase.quantity);
    if (!isEmpty) this.phrases.push(phrase);
    // In ", and" or "with no", the more specific connector counts.
    const keepsLink = isEmpty && (link === 'list' || link === 'comma') && phrase.link !== 'comma';
    this.phrase = { link: keepsLink ? phrase.link : link, quantity: {}, words: [] };
    this.hasTrailingAmount = false;
  }

  private takeCount(): number | undefined {
    const { count } = this.phrase.quantity;
    delete this.phrase.quantity.count;
    return count;
  }

  private readConnector(link: Link): void {
    const { words, quantity } = this.phrase;
    // The comma in "a cup of hot, sweet tea" separates adjectives; that after "a Quest bar" does not.
    const awaitsFood =
      words.length > 0 &&
      words.at(-1)?.kind !== 'unit' &&
      !this.hasFood() &&
      (quantity.hasArticle || words.some(({ term }) => term === 'of'));
    // In "a 300 g dish made with beef", the weight is that of what follows.
    const awaitsIngredient =
      link === 'ingredient' && !this.hasFood() && quantity.grams !== undefined;
    if (!awaitsIngredient && !(link === 'comma' && awaitsFood)) this.startPhrase(link);
  }

  private readArticle(): void {
    if (this.hasFood()) this.startPhrase('separate');
    this.phrase.quantity.hasArticle = true;
  }

  private readWord(token: Token): void {
    if (this.hasTrailingAmount && isContentWord(token)) this.startPhrase('separate');
    this.phrase.words.push(token);
  }

  private readSize(token: Token & { size: PortionSize }, index: number): void {
    // "Thin crust" and "medium rare" describe the food, not its amount.
    const isQualifier = ['crust', 'rare'].includes(this.tokens[index + 1]?.term ?? '');
    if (!isQualifier) this.phrase.quantity.size ??= token.size;
    this.phrase.words.push(token);
  }

  private isUnitPosition(index: number): boolean {
    return this.tokens[index + 1]?.term === 'of' || !this.hasFood();
  }

  private readUnit(token: Token & { unit: PortionUnit }, index: number): number {
    const { quantity } = this.phrase;
    if (quantity.unit === undefined || quantity.unit === 'serving') quantity.unit = token.unit;
    this.phrase.words.push(token);
    const addedFraction = readAddedFraction(this.tokens, index + 1);
    if (!addedFraction) return 1;
    quantity.count = (quantity.count ?? 1) + addedFraction[0];
    return 1 + addedFraction[1];
  }

  private readAmount(index: number): number {
    const [value, length] = readNumber(this.tokens, index);
    const nextToken = this.tokens[index + length];
    if (nextToken?.kind === 'ignoredUnit') return length + 1;

    if (this.hasFood()) {
      const startsItem = nextToken !== undefined && isContentWord(nextToken);
      if (startsItem || hasAmount(this.phrase.quantity)) this.startPhrase('separate');
      else this.hasTrailingAmount = true;
    }
    const { quantity } = this.phrase;
    if (nextToken?.kind === 'measure') {
      quantity.grams = value * nextToken.grams * (this.takeCount() ?? 1);
      return length + 1;
    }
    if (this.hasTrailingAmount && nextToken?.kind === 'unit') quantity.unit = nextToken.unit;
    // In "an order of 4 wings", the number counts wings.
    if (this.tokens[index - 1]?.term === 'of' && nextToken?.kind !== 'unit') {
      delete quantity.unit;
      this.phrase.words = this.phrase.words.filter(({ kind }) => kind !== 'unit');
    }
    quantity.count = value * (quantity.count ?? 1);
    return length;
  }
}

/** Gives the bare items of a list the link of its first item: "filled with beans, rice and cheese". */
function extendLinks(phrases: readonly Phrase[]): void {
  phrases.forEach((phrase, index) => {
    const previousLink = phrases[index - 1]?.link;
    const isListed = phrase.link === 'list' || phrase.link === 'comma';
    phrase.followsAnd = phrase.link === 'list';
    if (!isListed || !isBare(phrase.quantity)) return;
    if (previousLink === 'with' || previousLink === 'ingredient') phrase.link = previousLink;
  });
}

/**
 * Keeps the first of two alternatives, and moves the second to the end, where it is reported. In
 * "chicken or turkey soup" only "turkey" is the alternative, and "soup" belongs to both.
 */
function moveAlternatives(phrases: readonly Phrase[]): Phrase[] {
  const keptPhrases: Phrase[] = [];
  const alternatives: Phrase[] = [];
  for (const phrase of phrases) {
    const previous = keptPhrases.at(-1);
    if (phrase.link === 'alternative' && previous?.link === 'without') phrase.link = 'without';
    if (phrase.link !== 'alternative' || !previous) {
      keptPhrases.push(phrase);
      continue;
    }
    const previousTerms = previous.words.map(({ term }) => term);
    const sharedWords = phrase.quantity.hasArticle ? [] : phrase.words.splice(1);
    previous.words.push(...sharedWords.filter(({ term }) => !previousTerms.includes(term)));
    alternatives.push({ ...phrase, quantity: {} });
  }
  return [...keptPhrases, ...alternatives];
}

export function splitPhrases(
  tokens: readonly Token[],
  mayNameFood: (token: Token) => boolean,
): Phrase[] {
  const phrases = moveAlternatives(new PhraseReader(tokens, mayNameFood).readPhrases());
  extendLinks(phrases);
  return phrases;
}
