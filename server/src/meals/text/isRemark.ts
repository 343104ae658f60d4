import type { Mention } from './collectMentions';
import { hasAmount, type Phrase } from './splitPhrases';
import { isFiller } from './tokenize';
import { GROUP_FAMILIES } from '../../../content/foods/foodGroups';
import { DESCRIPTIVE_NOUNS } from '../../../content/foods/vocabulary';
import type { Food, FoodName } from '../foods/food';

/** A food of the long tail has no group, so it may be like any other. */
function areAlike({ group }: Food, { group: otherGroup }: Food): boolean {
  if (group === null || otherGroup === null || group === otherGroup) return true;
  return GROUP_FAMILIES.some((family) => family.includes(group) && family.includes(otherGroup));
}

/** Without an article or an amount before it, a capital may only start the sentence. */
function hasBrandName({ words, quantity }: Phrase): boolean {
  const isMidSentence = quantity.hasArticle === true || hasAmount(quantity);
  return isMidSentence && words.some(({ text }) => /^\p{Lu}/u.test(text));
}

/**
 * "A latte, a lovely hot coffee" and "a Twix, a caramel cookie" each name one food twice. "A beer,
 * a coffee" is a list: its second phrase has no adjective and explains no brand.
 */
function isApposition(
  phrase: Phrase,
  name: FoodName,
  subject: Mention,
  isInList: boolean,
): boolean {
  const { link, quantity, words } = phrase;
  const firstTerm = words[0]?.term ?? '';
  if (link !== 'comma' || !(quantity.hasArticle || ['the', 'my'].includes(firstTerm))) return false;
  if (name.food === subject.name.food && !quantity.size) return true;

  const startsWithAdjective = isFiller(firstTerm) && !name.terms.includes(firstTerm);
  const isSingle = (subject.quantity.count ?? 1) === 1 || subject.quantity.unit !== undefined;
  const explainsBrand =
    isSingle && hasBrandName(subject.phrase) && !hasBrandName(phrase) && words.length > 1;
  return (
    !isInList &&
    subject.phrase.link !== 'comma' &&
    (startsWithAdjective || explainsBrand) &&
    areAlike(name.food, subject.name.food)
  );
}

/**
 * Returns whether `phrase` comments on the food before it, `subject`, and adds nothing that was
 * eaten. `isInList` is true when a comma or "and" joins another item to it.
 */
export function isRemark(
  phrase: Phrase,
  name: FoodName,
  subject: Mention,
  isInList: boolean,
): boolean {
  const { link, quantity, words } = phrase;
  if (hasAmount(quantity)) return false;
  const terms = words.map(({ term }) => term);
  const followingTerm = terms[terms.lastIndexOf(name.headTerm) + 1] ?? '';
  // "…, savouring the tender meat"
  const isParticipleClause = link === 'comma' && /ing$/.test(terms[0] ?? '') && terms[1] === 'the';
  return (
    (link === 'remark' && !quantity.hasArticle) ||
    DESCRIPTIVE_NOUNS.includes(followingTerm) ||
    isParticipleClause ||
    isApposition(phrase, name, subject, isInList)
  );
}
