import { ALLERGENS, type Diet } from '../../food/foodOptions';
import { normalizeFoodName } from '../../food/foodTerms';
import { ALLERGEN_TERMS } from '../../food/foodVocabulary';
import { MAX_NAME_LENGTH } from '../../quantities';
import { MAX_FOOD_TERM_COUNT, type Preferences, type ReplyAction } from '../../records';

export interface FoodFacts {
  diet: Diet | null;
  /** Allergen ids, and any other allergy in the member's words. */
  allergies: string[];
  dislikes: string[];
}

const CLAUSE_END =
  /[.!?;\n]|\bbut\b|\b(?:and|so)\s+(?=i\b|my\b)|,\s*(?=i\b|my\b|what|any|can|so\b|how|give|now)/;
const OTHER_PERSON =
  /\b(he|she|they|his|her|husband|wife|partner|son|daughter|kids?|child|children|friends?|mum|mom|dad|sister|brother|family|guests?)\b/;
const FIRST_PERSON = /\b(i|we)\b/;
const NO_LONGER_TRUE = /\b(no longer|used to be|stopped being|not \w+( to \w+)? any ?more)\b/;
/** Discounts a diet only: a possible allergy is still avoided. */
const HYPOTHETICAL = /\b(was|thinking|might|should i|can i)\b/;
const DENIAL = /\b(not|never|no)\s+(an?\s+|have\s+(an?y?\s+)?|actually\s+|really\s+)?$/;

const DIET_EXPRESSIONS: readonly [Diet, RegExp][] = [
  ['pescatarian', /\bpesc[ae]t[ae]rian|\bfish (and no|not) meat/],
  ['vegan', /\bvegan\b|\bplant[- ]based\b/],
  ['vegetarian', /\bveg[aei]t[ae]rian|\b(am|went|gone) veggie\b|(\b(not|never) eat|^no) meat\b/],
  ['no_pork', /\bhalal\b|\bkosher\b|(\b(not|never) eat|\bno|\bavoid) pork\b/],
];

const ALLERGY_EXPRESSIONS = [
  /\b(?:al+erg(?:ic|y|ies)|intolerant|intolerance|sensitive|anaphylactic)\s*(?:to|of|:)\s*(.+)/,
  /((?:[a-z]+(?:,| and| or) )*(?:tree )?[a-z]+)[- ](?:al+erg(?:y|ies)|intoleran(?:t|ce))\b/,
  /\b((?:(?:gluten|wheat|dairy|lactose|nut|egg|soya?)(?:[- ]free)?(?:, | and ))*(?:gluten|wheat|dairy|lactose|nut|egg|soya?))[- ]free\b/,
  /\b(co?eliac)\b/,
  /\bcannot (?:have|tolerate) (.+)/,
];

const DISLIKE_EXPRESSIONS = [
  /\b(?:hates?|dislikes?|detest|loathe|avoid|cannot (?:stand|stomach|eat)|(?:not|never) (?:really )?(?:like|eat|enjoy)|not (?:a (?:big )?fan of|keen on)|gone off)\s+(.+)/,
  /^no\s+(.+)/,
];

const TERM_END =
  /\b(so|because|which|what|when|since|if|at|in|for|on|though|btw|please|fyi|now|anymore|too|very|much|is|are|any|can|how|it|they|just)\b.*/;
const LEADING_FILLER =
  /^((i|am|have|got|a|an|the|all|my|also|really|severe|bad|mild|serious|eating|food|taste of|no)\b\s*)+/;
const ALLERGY_ALIASES: Record<string, string> = {
  lactose: 'milk',
  coeliac: 'gluten',
  celiac: 'gluten',
};
const MAX_TERM_WORD_COUNT = 3;

function splitIntoClauses(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/\bim\b/g, 'i am')
    .replace(/\bive\b/g, 'i have')
    .replace(/\b(cant|can not)\b/g, 'cannot')
    .replace(/\b(dont|doesnt)\b/g, 'do not')
    .split(CLAUSE_END)
    .map((clause) => clause.trim())
    .filter((clause) => !OTHER_PERSON.test(clause) || FIRST_PERSON.test(clause));
}

function findAssertion(clause: string, expression: RegExp): RegExpExecArray | null {
  const match = expression.exec(clause);
  return match && !DENIAL.test(clause.slice(0, match.index)) ? match : null;
}

function findTerms(clause: string, expressions: readonly RegExp[]): string[] {
  const list =
    expressions.map((expression) => findAssertion(clause, expression)?.[1]).find(Boolean) ?? '';
  return list
    .replace(TERM_END, '')
    .replace(/[- ]free\b/g, '')
    .split(/,|\/|&|\band\b|\bor\b/)
    .map((term) =>
      term
        .trim()
        .replace(LEADING_FILLER, '')
        .replace(/[^\p{L} -]/gu, '')
        .trim(),
    )
    .filter(
      (term) =>
        term !== '' &&
        term.length <= MAX_NAME_LENGTH &&
        term.split(' ').length <= MAX_TERM_WORD_COUNT,
    );
}

/** Returns the allergen ids that `term` names, or `term` itself. */
function resolveAllergy(term: string): readonly string[] {
  const name = normalizeFoodName(term);
  const canonicalName = Object.hasOwn(ALLERGY_ALIASES, name)
    ? (ALLERGY_ALIASES[name] ?? name)
    : name;
  const allergen = ALLERGENS.find((candidate) => candidate === canonicalName);
  if (allergen) return [allergen];
  return (Object.hasOwn(ALLERGEN_TERMS, canonicalName) && ALLERGEN_TERMS[canonicalName]) || [term];
}

/** Reads the member's own diet, allergies and dislikes from a message or a memory item. */
export function extractFoodFacts(text: string): FoodFacts {
  const clauses = splitIntoClauses(text).filter((clause) => !NO_LONGER_TRUE.test(clause));
  const diet = DIET_EXPRESSIONS.find(([, expression]) =>
    clauses.some((clause) => !HYPOTHETICAL.test(clause) && findAssertion(clause, expression)),
  );
  const allergies = clauses.flatMap((clause) => findTerms(clause, ALLERGY_EXPRESSIONS));
  const dislikes = clauses.flatMap((clause) => findTerms(clause, DISLIKE_EXPRESSIONS));
  return {
    diet: diet?.[0] ?? null,
    allergies: [...new Set(allergies.flatMap(resolveAllergy))],
    dislikes: [...new Set(dislikes)].filter((term) => !/^(meat|pork)$|allerg/.test(term)),
  };
}

export type PreferenceOffer = Extract<ReplyAction, { type: 'addAllergy' | 'setDiet' }>;

export function isOfferApplied(offer: PreferenceOffer, preferences: Preferences): boolean {
  return offer.type === 'setDiet'
    ? preferences.diet === offer.diet
    : preferences.allergies.includes(offer.allergy);
}

/** Returns the allergies and diet in `text` that the food preferences do not have yet. */
export function listPreferenceOffers(text: string, preferences: Preferences): PreferenceOffer[] {
  const { diet, allergies } = extractFoodFacts(text);
  const freeSlotCount = MAX_FOOD_TERM_COUNT - preferences.allergies.length;
  const offers: PreferenceOffer[] = [
    ...(diet ? [{ type: 'setDiet' as const, diet }] : []),
    ...allergies
      .slice(0, freeSlotCount)
      .map((allergy) => ({ type: 'addAllergy' as const, allergy })),
  ];
  return offers.filter((offer) => !isOfferApplied(offer, preferences));
}

export function applyOffer(offer: PreferenceOffer, preferences: Preferences): Preferences {
  if (isOfferApplied(offer, preferences)) return preferences;
  if (offer.type === 'setDiet') return { ...preferences, diet: offer.diet };
  return { ...preferences, allergies: [...preferences.allergies, offer.allergy] };
}
