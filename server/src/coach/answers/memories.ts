import {
  capitalizeFirstLetter,
  containsDoseAdvice,
  extractFoodFacts,
  MAX_MEMORY_LENGTH,
  normalizeFoodName,
  type MemoryItem,
} from '@evenweek/domain';

import { parseQuestion } from './parseQuestion';
import { INSTRUCTION_CUES, PERSONAL_FACT_CUES } from '../../../content/coach/conversation';

const MAX_FACTS_PER_MESSAGE = 3;
/** Ends a statement: a sentence end, or the start of a question or request that runs on from it. */
const STATEMENT_END =
  /(?<=[.!?])\s+|\n+|(?:\s*[,;:–—-]\s*|\s+)(?:(?:so|and|but)\s+)?(?=(?:what|whats|what's|how|which|any (?:ideas|tips|suggestions)|(?:can|could|should|do) (?:i|you)|give me|suggest|is (?:it|that|there))\b)/i;
const REQUEST_TO_REMEMBER =
  /^(?:(?:hi|hey|nora|ok|also|oh|please|pls|just|can you|could you)[\s,]+)*(?:remember|(?:make a )?note|keep in mind|bear in mind|don['’]?t forget|for future reference)\b(?: that| this)?[\s,:]*/i;
const PREAMBLE =
  /^(?:(?:hi|hey|nora|ok|also|oh|btw|fyi|by the way|(?:just )?so (?:you|u) know|actually|and)\b[\s,:]*)+/i;
const QUESTION_START =
  /^(what|how|why|when|which|where|is|are|am|do|does|can|could|should|will|would|any|if|give|suggest)\b/i;
const FIRST_PERSON = /^(i|i['’]?m|i['’]?ve|my|we|no|allergic|call me)\b/i;

/** Whether Nora can repeat the member's own `text` without passing on dose advice or an order. */
export function isQuotable(text: string): boolean {
  return !containsDoseAdvice(text) && !parseQuestion(text).matches(INSTRUCTION_CUES);
}

function isLastingFact(statement: string): boolean {
  if (QUESTION_START.test(statement) || !FIRST_PERSON.test(statement)) return false;
  const { diet, allergies, dislikes } = extractFoodFacts(statement);
  const hasDislikedFood = dislikes.some((term) =>
    parseQuestion(term).matches('@food, @unknown, spicy'),
  );
  return (
    diet !== null ||
    allergies.length > 0 ||
    hasDislikedFood ||
    parseQuestion(statement).matches(PERSONAL_FACT_CUES)
  );
}

function formatFact(statement: string): string {
  const fact = statement
    .replace(/[\s.!?,]+$/, '')
    .replace(/\bi['’]?m\b/gi, "I'm")
    .replace(/\bi\b/g, 'I');
  return capitalizeFirstLetter(fact);
}

/** Returns the facts in `text` that are worth remembering, in the member's own words. */
export function extractFacts(text: string): string[] {
  const facts = text.split(STATEMENT_END).flatMap((part) => {
    const statement = part.trim().replace(PREAMBLE, '');
    const requestedFact = statement.replace(REQUEST_TO_REMEMBER, '');
    const isRequested = requestedFact !== statement && !QUESTION_START.test(requestedFact);
    return isRequested || isLastingFact(statement) ? [formatFact(requestedFact)] : [];
  });
  return [...new Set(facts)]
    .filter((fact) => fact !== '' && fact.length <= MAX_MEMORY_LENGTH)
    .slice(0, MAX_FACTS_PER_MESSAGE);
}

export function isRemembered(fact: string, memories: readonly MemoryItem[]): boolean {
  const normalizedFact = normalizeFoodName(fact);
  return memories.some((memory) => normalizeFoodName(memory.text) === normalizedFact);
}
