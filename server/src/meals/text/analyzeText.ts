import { MAX_MEAL_ITEM_COUNT, RANGES, type FoodItem } from '@evenweek/domain';

import { correctSpelling } from './correctSpelling';
import { estimateGrams } from './estimateGrams';
import { findEverydayMatch, isFlavour, isIncluded, matchFoods, type Match } from './matchFoods';
import { removePart } from './removePart';
import { resolveQuantity } from './resolveQuantity';
import { hasAmount, splitPhrases, type Phrase, type Quantity } from './splitPhrases';
import { isContentWord, tokenize, type Token } from './tokenize';
import { ADDED_MILK_GRAMS, WHOLE_FOOD_GROUPS } from '../../../content/foods/foodGroups';
import { IDIOMS } from '../../../content/foods/vocabulary';
import { createFoodItem, type Food, type FoodName } from '../foods/food';
import { getFoodIndex, type FoodIndex } from '../foods/foodIndex';

export interface MealAnalysis {
  items: FoodItem[];
  unmatchedPhrases: string[];
}

/** A food that the description names. */
interface Mention {
  name: FoodName;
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

  collect(match: Match): void {
    const [phrase] = match.phrases;
    if (!phrase) return;
    if (match.name) this.collectFood(match, match.name);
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

  private collectFood(match: Match, name: FoodName): void {
    const [phrase] = match.phrases;
    if (!phrase) return;
    const quantity = resolveQuantity(phrase, name);
    const isAddedMilk =
      name.food.group === 'milks' && phrase.link === 'with' && !hasAmount(quantity);
    const subjectGroup = this.subject?.name.food.group;
    if (isAddedMilk && subjectGroup) quantity.grams = ADDED_MILK_GRAMS[subjectGroup];

    // The weight of "200 g of mash made with butter" includes the butter.
    const isWeighedIngredient =
      phrase.link === 'ingredient' &&
      !hasAmount(quantity) &&
      this.subject?.quantity.grams !== undefined;
    if (isWeighedIngredient) return;

    const isRepeated = this.isRepeated(name, phrase.quantity);
    this.collectLeftoverWords(match, name, quantity);
    if (isRepeated) return;
    this.subject = { name, quantity, eatenShare: 1, excludedTerms: [] };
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

function createItem(mention: Mention, index: FoodIndex): FoodItem {
  const { food } = mention.name;
  const grams = estimateGrams(food, mention.quantity) * mention.eatenShare;
  const item = createFoodItem(food, Math.min(grams, RANGES.foodGrams.maximum));
  return mention.excludedTerms.reduce((rest, term) => removePart(rest, food, term, index), item);
}

function collectMentions(text: string, index: FoodIndex): MentionCollector {
  const plainText = IDIOMS.reduce((result, idiom) => result.replace(...idiom), text);
  const tokens = tokenize(plainText).map((token) => correctSpelling(token, index));
  const phrases = splitPhrases(tokens, (term) => index.everydayTermCounts.has(term));
  const collector = new MentionCollector(index);
  for (const match of matchFoods(phrases, index)) collector.collect(match);
  return collector;
}

/** Returns the food that `name` denotes, or undefined if it denotes none or several. */
export function findFoodByName(name: string): Food | undefined {
  const { mentions } = collectMentions(name, getFoodIndex());
  return mentions.length === 1 ? mentions[0]?.name.food : undefined;
}

/** Returns the foods in a member's description of a meal, and the words that matched none. */
export function analyzeText(text: string): MealAnalysis {
  const index = getFoodIndex();
  const collector = collectMentions(text, index);
  const items = collector.mentions
    .map((mention) => createItem(mention, index))
    .filter(({ grams }) => grams > 0);
  const excessNames = items.slice(MAX_MEAL_ITEM_COUNT).map(({ name }) => name);
  return {
    items: items.slice(0, MAX_MEAL_ITEM_COUNT),
    unmatchedPhrases: [...new Set([...collector.unmatchedPhrases, ...excessNames])],
  };
}
