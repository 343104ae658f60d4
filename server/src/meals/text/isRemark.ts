import type { Mention } from './collectMentions';
import { hasAmount, type Phrase } from './splitPhrases';
import { isFiller } from './tokenize';
import { DESCRIPTIVE_NOUNS } from '../../../content/foods/vocabulary';
import type { FoodName } from '../foods/food';

/** "A latte, a lovely hot coffee" names one drink twice; a list would have "and" or no adjective. */
function isApposition(phrase: Phrase, name: FoodName, subject: Mention, isLast: boolean): boolean {
  const [firstWord] = phrase.words;
  const startsWithAdjective =
    firstWord !== undefined && isFiller(firstWord.term) && !name.terms.includes(firstWord.term);
  return (
    isLast &&
    phrase.link === 'comma' &&
    subject.phrase.link === 'separate' &&
    phrase.quantity.hasArticle === true &&
    startsWithAdjective &&
    name.food.group === subject.name.food.group
  );
}

/**
 * Returns whether `phrase` comments on the food before it, `subject`, and adds nothing that was
 * eaten. `isLast` is true when no food follows it.
 */
export function isRemark(
  phrase: Phrase,
  name: FoodName,
  subject: Mention,
  isLast: boolean,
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
    isApposition(phrase, name, subject, isLast)
  );
}
