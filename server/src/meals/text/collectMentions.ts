import { isRemark } from './isRemark';
import { findEverydayMatch, isFlavour, isIncluded, type Match } from './matchFoods';
import { resolveQuantity } from './resolveQuantity';
import { hasAmount, type Phrase, type Quantity } from './splitPhrases';
import { isContentWord, type Token } from './tokenize';
import {
  ADDED_MILK_GRAMS,
  ASSEMBLED_GROUPS,
  WHOLE_FOOD_GROUPS,
} from '../../../content/foods/foodGroups';
import { isLiquid, type FoodName } from '../foods/food';
import type { FoodIndex } from '../foods/foodIndex';

/** A food that the description names. */
export interface Mention {
  name: FoodName;
  /** The first phrase that names it. */
  phrase: Phrase;
  quantity: Quantity;
  /** The share that was eaten: 0.5 after "ate half". */
  eatenShare: number;
  excludedTerms: string[];
}

function isWholeFood({ food }: FoodName): boolean {
  return food.group !== null && WHOLE_FOOD_GROUPS.includes(food.group);
}

/** Turns matches into mentions and unmatched phrases, from left to right. */
class MentionCollector {
  readonly mentions: Mention[] = [];
  readonly unmatchedPhrases: string[] = [];
  /** The last mention, until an unrecognised food follows it. */
  private subject: Mention | undefined;

  constructor(private readonly index: FoodIndex) {}

  collect(match: Match, isLastFood: boolean): void {
    const [phrase] = match.phrases;
    if (!phrase) return;
    if (match.name && this.subject && isRemark(phrase, match.name, this.subject, isLastFood))
      this.reportWords(phrase.words.filter(isContentWord));
    else if (match.name) this.collectFood(match, match.name);
    else if (phrase.link === 'without')
      this.subject?.excludedTerms.push(...phrase.words.map(({ term }) => term));
    else if (phrase.words.some(isContentWord)) this.collectUnknown(phrase);
    else this.amendSubject(phrase.quantity);
  }

  private collectUnknown({ words, quantity }: Phrase): void {
    this.reportWords(words.filter(isContentWord));
    if (hasAmount(quantity) || quantity.hasArticle) this.subject = undefined;
  }

  private reportWords(words: readonly Token[]): void {
    if (words.length > 0) this.unmatchedPhrases.push(words.map(({ text }) => text).join(' '));
  }

  /** Applies an amount that follows its food: "chicken, 150 g" or "a burrito, ate half". */
  private amendSubject(quantity: Quantity): void {
    const { subject } = this;
    if (!subject || !hasAmount(quantity)) return;
    if (quantity.grams !== undefined) subject.quantity.grams ??= quantity.grams;
    else if (!quantity.unit && quantity.count !== undefined && quantity.count < 1)
      subject.eatenShare = quantity.count;
    else if (!hasAmount(subject.quantity) && (quantity.count !== undefined || quantity.hasArticle))
      subject.quantity = quantity;
  }

  /** A food with no amount that was already named refers back: "tea, and sugar to sweeten my tea". */
  private isRepeated(name: FoodName, quantity: Quantity): boolean {
    if (hasAmount(quantity) || quantity.hasArticle) return false;
    return this.mentions.some(
      (mention) =>
        mention.name.food === name.food ||
        (name.terms.length === 1 && mention.name.headTerm === name.headTerm),
    );
  }

  /** Keeps a dish and its ingredient from both being counted. Returns true if the dish covers the ingredient. */
  private absorbIngredient({ food }: FoodName, quantity: Quantity): boolean {
    const { subject } = this;
    if (!subject || subject.phrase.link === 'ingredient') return false;
    const dishGroup = subject.name.food.group;
    // Powders and cereals are weighed dry, before anything is added.
    const isWeighedWhole =
      subject.quantity.grams !== undefined && dishGroup !== 'powders' && dishGroup !== 'cereals';
    if (!hasAmount(quantity))
      return isWeighedWhole || isLiquid(subject.name.food) || dishGroup === food.group;

    const isAssembled =
      ASSEMBLED_GROUPS.some((group) => group === dishGroup) ||
      (dishGroup === 'sandwiches' && food.group === 'breads');
    if (isAssembled && !hasAmount(subject.quantity)) this.mentions.pop();
    return false;
  }

  private collectFood(match: Match, name: FoodName): void {
    const [phrase] = match.phrases;
    if (!phrase) return;
    const quantity = resolveQuantity(phrase, name);
    const isAddedMilk =
      name.food.group === 'milks' && phrase.link === 'with' && !hasAmount(quantity);
    const subjectGroup = this.subject?.name.food.group;
    if (isAddedMilk && subjectGroup) quantity.grams = ADDED_MILK_GRAMS[subjectGroup];

    if (phrase.link === 'ingredient' && this.absorbIngredient(name, phrase.quantity)) return;

    const isRepeated = this.isRepeated(name, phrase.quantity);
    this.collectLeftoverWords(match, name, quantity);
    if (isRepeated) return;
    this.subject = { name, phrase, quantity, eatenShare: 1, excludedTerms: [] };
    this.mentions.push(this.subject);
  }

  /** Words that `name` does not explain are further foods ("avocado toast") or are reported. */
  private collectLeftoverWords({ phrases }: Match, name: FoodName, quantity: Quantity): void {
    const words = phrases
      .flatMap((phrase) => phrase.words)
      .filter(isContentWord)
      .filter(
        ({ term }) => !isIncluded(term, name, this.index) && !isFlavour(term, name, this.index),
      );
    const leftover = findEverydayMatch([{ link: 'separate', quantity: {}, words }], this.index);
    const canSeparate = quantity.grams === undefined && isWholeFood(name);
    if (canSeparate && leftover.name && isWholeFood(leftover.name))
      this.collectFood(leftover, leftover.name);
    else this.reportWords(words);
  }
}

export interface Mentions {
  mentions: Mention[];
  unmatchedPhrases: string[];
}

export function collectMentions(matches: readonly Match[], index: FoodIndex): Mentions {
  const collector = new MentionCollector(index);
  const lastFoodMatch = matches.findLast(({ name }) => name !== null);
  for (const match of matches) collector.collect(match, match === lastFoodMatch);
  return collector;
}
