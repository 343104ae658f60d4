import { isRemark } from './isRemark';
import { findEverydayMatch, isFlavour, isIncluded, type Match } from './matchFoods';
import { resolveQuantity } from './resolveQuantity';
import { hasAmount, isBare, type Phrase, type Quantity } from './splitPhrases';
import { isContentWord, type Token } from './tokenize';
import {
  ADDED_MILK_GRAMS,
  ASSEMBLED_GROUPS,
  COOKED_IN_FAT_GROUPS,
  WHOLE_FOOD_GROUPS,
} from '../../../content/foods/foodGroups';
import { COOKING_MEDIA } from '../../../content/foods/vocabulary';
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

function isAttached({ link }: Phrase): boolean {
  return link === 'with' || link === 'ingredient';
}

function isCookingMedium(phrase: Phrase, { food, headTerm, terms }: FoodName): boolean {
  // "With butter" or "with olive oil" is a topping; unnamed oil is for cooking.
  const isUnnamedOil = headTerm === 'oil' && terms.length === 1;
  return (
    (phrase.link === 'ingredient' || (isUnnamedOil && phrase.link === 'with')) &&
    !hasAmount(phrase.quantity) &&
    COOKING_MEDIA.includes(headTerm) &&
    food.group !== 'nuts'
  );
}

/** Turns matches into mentions and unmatched phrases, from left to right. */
class MentionCollector {
  readonly mentions: Mention[] = [];
  readonly unmatchedPhrases: string[] = [];
  /** The last mention, until an unrecognised food follows it. */
  private subject: Mention | undefined;
  /** The last mention that "with" or "made of" does not attach to another. */
  private dish: Mention | undefined;
  /** The first phrase of the remark that is being read. */
  private remark: Phrase | undefined;

  constructor(private readonly index: FoodIndex) {}

  collect(match: Match, isInList: boolean): void {
    const [phrase] = match.phrases;
    if (!phrase) return;
    if (!this.continuesRemark(phrase)) {
      const startsRemark =
        match.name && this.subject && isRemark(phrase, match.name, this.subject, isInList);
      this.remark = startsRemark ? phrase : undefined;
    }

    if (this.remark)
      this.reportWords(match.phrases.flatMap(({ words }) => words.filter(isContentWord)));
    else if (match.name) this.collectFood(match, match.name);
    else if (phrase.link === 'without')
      this.subject?.excludedTerms.push(...phrase.words.map(({ term }) => term));
    else if (phrase.words.some(isContentWord)) this.collectUnknown(phrase);
    else this.amendSubject(phrase.quantity);
  }

  /** A remark after a comma runs on through the bare foods that it lists. */
  private continuesRemark(phrase: Phrase): boolean {
    const isListed = isAttached(phrase) || phrase.link === 'list';
    return this.remark?.link === 'comma' && isListed && isBare(phrase.quantity);
  }

  private collectUnknown({ words, quantity }: Phrase): void {
    this.reportWords(words.filter(isContentWord));
    if (isBare(quantity)) return;
    this.subject = undefined;
    this.dish = undefined;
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
    if (!isBare(quantity)) return false;
    return this.mentions.some(
      (mention) =>
        mention.name.food === name.food ||
        (name.terms.length === 1 && mention.name.headTerm === name.headTerm),
    );
  }

  /** Drops the first naming of a food that is then measured: "chicken and rice: 100 g chicken, 150 g rice". */
  private removeUnmeasured({ food }: FoodName): void {
    const mentionIndex = this.mentions.findIndex(
      ({ name, quantity }) => name.food === food && isBare(quantity),
    );
    if (mentionIndex !== -1) this.mentions.splice(mentionIndex, 1);
  }

  /** True for the bun of "a burger with fried egg on a bun", which the burger's figures include. */
  private isPartOfDish(phrase: Phrase, { food, terms }: FoodName): boolean {
    const parts = this.index.includedPartsByGroup.get(this.dish?.name.food.group ?? null);
    return (
      isAttached(phrase) &&
      !hasAmount(phrase.quantity) &&
      food.group === 'breads' &&
      terms.every((term) => parts?.has(term))
    );
  }

  /** Water adds nothing, and a weight or the figures of a dish already include its cooking fat. */
  private includesCookingMedium(medium: FoodName): boolean {
    if (!this.dish) return false;
    const { name, quantity } = this.dish;
    return (
      isLiquid(medium.food) ||
      quantity.grams !== undefined ||
      name.terms.includes('fried') ||
      this.index.includedPartsByGroup.has(name.food.group) ||
      COOKED_IN_FAT_GROUPS.some((group) => group === name.food.group)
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
    const isMashedWithMilk = dishGroup === 'potatoes' && food.group === 'milks';
    if (!hasAmount(quantity))
      return (
        isWeighedWhole ||
        isMashedWithMilk ||
        isLiquid(subject.name.food) ||
        dishGroup === food.group
      );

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

    if (this.isPartOfDish(phrase, name)) return;
    if (isCookingMedium(phrase, name)) {
      if (this.includesCookingMedium(name)) return;
      quantity.unit = 'tsp';
    }
    if (phrase.link === 'ingredient' && this.absorbIngredient(name, phrase.quantity)) return;
    if (hasAmount(phrase.quantity)) this.removeUnmeasured(name);

    const isRepeated = this.isRepeated(name, phrase.quantity);
    this.collectLeftoverWords(match, name, quantity);
    if (isRepeated) return;
    this.subject = { name, phrase, quantity, eatenShare: 1, excludedTerms: [] };
    this.mentions.push(this.subject);
    if (!isAttached(phrase)) this.dish = this.subject;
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

/** Returns whether a comma or "and" introduces the next food that stands by itself. */
function continuesList(laterMatches: readonly Match[]): boolean {
  const nextPhrase = laterMatches
    .flatMap(({ name, phrases }) => (name ? phrases.slice(0, 1) : []))
    .find((phrase) => !isAttached(phrase));
  return nextPhrase?.link === 'comma' || nextPhrase?.link === 'list';
}

export function collectMentions(matches: readonly Match[], index: FoodIndex): Mentions {
  const collector = new MentionCollector(index);
  matches.forEach((match, matchIndex) =>
    collector.collect(match, continuesList(matches.slice(matchIndex + 1))),
  );
  return collector;
}
