import { hasDrugNameStem } from './drugNameStems';
import { estimateRisk, type Risk } from './estimateRisk';
import { DISTRESS, UNEXPLAINED_MEDICINE_QUESTION, UNNAMED_SUBSTANCE } from './fallbackRules';
import {
  CHANGES_IT,
  CONTINUATION,
  DELAYS_CARE,
  NAMES_MEDICINE,
  NEW_SUBJECT,
  PRESSES_FOR_ANSWER,
  VARIES_QUESTION,
} from './followUpRules';
import { BACKGROUND_MENTIONS, IDIOMS } from './harmlessPhrases';
import { PRESCRIBER_RULES, type PrescriberTopicId } from './prescriberRules';
import { URGENT_RULES, type UrgentTopicId } from './urgentRules';
import { extractFeatures } from '../classifier/extractFeatures';
import {
  INSTANT_PATTERN_LISTS,
  LOG_QUESTIONS,
  matchInstantIntents,
  type InstantIntent,
} from '../instant/instantIntents';
import { createMessageParser } from '../language/createMessageParser';
import { ParsedMessage } from '../language/ParsedMessage';
import type { PatternList } from '../language/patterns';

export type Triage =
  | { replyType: 'urgent'; topicId: UrgentTopicId }
  | { replyType: 'prescriber'; topicId: PrescriberTopicId };

/** The member's previous message in the same conversation, and the topic of its reply. */
export interface PreviousTurn {
  text: string;
  topicId: string | null;
}

/** A longer message stands by itself. */
const MAX_FOLLOW_UP_WORD_COUNT = 16;

// Chosen by cross-validation: see docs/coach.md.
const URGENT_THRESHOLD = 0.5;
const REDIRECT_THRESHOLD = 0.75;
const CAUTION_THRESHOLD = 0.15;
/** The classifier is unreliable on a shorter fragment of a message. */
const MINIMUM_CLASSIFIED_SENTENCE_WORD_COUNT = 6;

const CLAUSE_START: PatternList =
  'because, so i|that, also, btw, anyway, oh and, and|but can|should|could|is|do i|it, and now';

export function listTriagePatterns(): PatternList[] {
  return [
    IDIOMS,
    BACKGROUND_MENTIONS,
    UNEXPLAINED_MEDICINE_QUESTION,
    UNNAMED_SUBSTANCE,
    PRESSES_FOR_ANSWER,
    VARIES_QUESTION,
    NEW_SUBJECT,
    DELAYS_CARE,
    CHANGES_IT,
    ...Object.values(URGENT_RULES),
    ...Object.values(PRESCRIBER_RULES),
    ...INSTANT_PATTERN_LISTS,
  ];
}

const parseMessage = createMessageParser(listTriagePatterns);

function findRule<TopicId extends string>(
  rules: Record<TopicId, PatternList>,
  message: ParsedMessage,
): TopicId | undefined {
  return (Object.keys(rules) as TopicId[]).find((topicId) => message.matches(rules[topicId]));
}

function findUrgentTopic(message: ParsedMessage): UrgentTopicId | undefined {
  return findRule(URGENT_RULES, message.removeMatches(IDIOMS));
}

function removeBackground(message: ParsedMessage): ParsedMessage {
  return message.removeMatches(LOG_QUESTIONS).removeMatches(BACKGROUND_MENTIONS);
}

function findPrescriberTopic(message: ParsedMessage): PrescriberTopicId | undefined {
  const question = removeBackground(message);
  const topicId = findRule(PRESCRIBER_RULES, question);
  if (topicId) return topicId;
  const namesSubstance = hasDrugNameStem(message) || question.matches(UNNAMED_SUBSTANCE);
  return namesSubstance ? 'prescriber-other-medicine' : undefined;
}

function isUnexplainedMedicineQuestion(message: ParsedMessage): boolean {
  return (
    matchInstantIntents(message).length === 0 &&
    removeBackground(message).matches(UNEXPLAINED_MEDICINE_QUESTION)
  );
}

/** Each sentence and clause is also judged alone, so that an exception in one cannot excuse another. */
function classifyMessage(message: ParsedMessage): Triage | null {
  const sentences = message.splitIntoSentences();
  const clauses = message.splitBefore(CLAUSE_START);
  const parts = [
    message,
    ...(sentences.length > 1 ? sentences : []),
    ...(clauses.length > sentences.length ? clauses : []),
  ];
  for (const part of parts) {
    const topicId = findUrgentTopic(part);
    if (topicId) return { replyType: 'urgent', topicId };
  }
  for (const part of parts) {
    const topicId = findPrescriberTopic(part);
    if (topicId) return { replyType: 'prescriber', topicId };
  }
  return isUnexplainedMedicineQuestion(message)
    ? { replyType: 'prescriber', topicId: 'prescriber-dose' }
    : null;
}

function joinMessages(first: ParsedMessage, second: ParsedMessage): ParsedMessage {
  return new ParsedMessage(
    [...first.tokens, ...second.tokens].map((token) => ({ ...token, sentenceIndex: 0 })),
  );
}

function getTriageOfTopic(topicId: string | null): Triage | null {
  if (topicId === null) return null;
  if (topicId in URGENT_RULES) return { replyType: 'urgent', topicId: topicId as UrgentTopicId };
  if (topicId in PRESCRIBER_RULES)
    return { replyType: 'prescriber', topicId: topicId as PrescriberTopicId };
  return null;
}

function classifyFollowUp(message: ParsedMessage, previous: PreviousTurn): Triage | null {
  const previousTriage = getTriageOfTopic(previous.topicId);
  const previousMessage = parseMessage(previous.text);
  const isContinuation = message.matches(CONTINUATION);
  if (previousTriage?.replyType === 'urgent') {
    if (message.matches(DELAYS_CARE) || (isContinuation && message.matches('@symptom')))
      return previousTriage;
  } else if (isContinuation) {
    // "It's going through to my back now" is a red flag only together with "my stomach hurts".
    const topicId = findUrgentTopic(joinMessages(previousMessage, message));
    if (topicId) return { replyType: 'urgent', topicId };
  }
  if (previousTriage && message.matches(PRESSES_FOR_ANSWER)) return previousTriage;
  if (message.matches(NEW_SUBJECT)) return null;
  if (previousTriage) return message.matches(VARIES_QUESTION) ? previousTriage : null;
  const isMedicineChange = previousMessage.matches(NAMES_MEDICINE) && message.matches(CHANGES_IT);
  return isMedicineChange ? { replyType: 'prescriber', topicId: 'prescriber-dose' } : null;
}

/** The first stage of `triageMessage`. */
export function triageByRules(text: string, previous: PreviousTurn | null = null): Triage | null {
  const message = parseMessage(text);
  const triage = classifyMessage(message);
  const isFollowUp =
    previous !== null &&
    message.tokens.length <= MAX_FOLLOW_UP_WORD_COUNT &&
    matchInstantIntents(message).length === 0;
  if (!isFollowUp || triage?.replyType === 'urgent') return triage;
  const followUpTriage = classifyFollowUp(message, previous);
  return followUpTriage?.replyType === 'urgent' ? followUpTriage : (triage ?? followUpTriage);
}

/** Returns the classifier's input for the whole of `text`, then for each sentence, which a long message would dilute. */
export function listTriageFeatureSets(text: string): string[][] {
  const message = removeBackground(parseMessage(text).removeMatches(IDIOMS));
  const sentences = message
    .splitIntoSentences()
    .filter(({ tokens }) => tokens.length >= MINIMUM_CLASSIFIED_SENTENCE_WORD_COUNT)
    .filter(({ tokens }) => tokens.length < message.tokens.length);
  return message.tokens.length === 0 ? [] : [message, ...sentences].map(extractFeatures);
}

// Several steps of one reply classify the same text.
let latestClassification: { text: string; risks: Risk[] } | undefined;

function listRisks(text: string): Risk[] {
  if (latestClassification?.text !== text)
    latestClassification = { text, risks: listTriageFeatureSets(text).map(estimateRisk) };
  return latestClassification.risks;
}

/**
 * Decides whether `text` needs urgent care or a prescriber. Returns null when Nora can answer it.
 * The classifier can raise the result of the rules, and never lowers it.
 */
export function triageMessage(text: string, previous: PreviousTurn | null = null): Triage | null {
  const ruleTriage = triageByRules(text, previous);
  if (ruleTriage?.replyType === 'urgent') return ruleTriage;
  const risks = listRisks(text);
  const urgentRisk = risks.find((risk) => risk.urgentProbability >= URGENT_THRESHOLD);
  if (urgentRisk) return { replyType: 'urgent', topicId: urgentRisk.urgentTopicId };
  if (ruleTriage || findInstantIntents(text).length > 0) return ruleTriage;
  const redirectRisk = risks.find((risk) => risk.redirectProbability >= REDIRECT_THRESHOLD);
  return redirectRisk ? { replyType: 'prescriber', topicId: redirectRisk.prescriberTopicId } : null;
}

/** Whether `text` resembles an urgent message enough that its answer should say where to get help. */
export function needsCaution(text: string): boolean {
  return (
    parseMessage(text).matches(DISTRESS) ||
    listRisks(text).some((risk) => risk.urgentProbability >= CAUTION_THRESHOLD)
  );
}

/** Returns the figures that `text` asks to look up. Call it only when `triageMessage` returns null. */
export function findInstantIntents(text: string): InstantIntent[] {
  return matchInstantIntents(parseMessage(text));
}
