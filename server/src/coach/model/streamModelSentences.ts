import { containsDoseAdvice, type CoachReply } from '@evenweek/domain';

import { buildPrompt } from './buildPrompt';
import {
  ModelServerError,
  streamCompletion,
  type ModelServerSettings,
} from '../../modelServer/modelServer';
import { createFoodRules, namesExcludedFood } from '../answers/foodRules';
import type { CoachContext } from '../readCoachContext';
import { splitSentences } from '../splitSentences';

const MAX_TOKEN_COUNT = 350;
const MAX_REPLY_LENGTH = 2500;
const FIGURE = /\d+(?:[.,]\d+)*/g;
const MARKUP = /[*_#`]|[\0\ud800-\udfff]/gu;
/** Marks the sentences of a built-in answer that say when to get care, which a model may not drop. */
const CARE_ADVICE = /\b(medical|urgent|emergency) care|\bcall (\d|your local)|get it seen/i;

export interface ModelRequest {
  settings: ModelServerSettings;
  text: string;
  builtInReply: CoachReply;
  context: CoachContext;
  signal?: AbortSignal;
}

class RejectedSentenceError extends Error {
  override name = 'RejectedSentenceError';
}

function listFigures(text: string): string[] {
  return text.match(FIGURE)?.map((figure) => figure.replaceAll(',', '')) ?? [];
}

async function* groupIntoSentences(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  let pendingText = '';
  for await (const chunk of chunks) {
    const sentences = splitSentences((pendingText + chunk).trimStart());
    pendingText = sentences.pop() ?? '';
    yield* sentences;
  }
  if (pendingText !== '') yield pendingText;
}

/**
 * Yields the model's reply one checked sentence at a time, then any care advice that it left out.
 * Throws at the first sentence with dose advice, a figure that is not in the prompt, or an excluded food.
 */
export async function* streamModelSentences({
  settings,
  text,
  builtInReply,
  context,
  signal,
}: ModelRequest): AsyncGenerator<string> {
  const messages = buildPrompt(text, builtInReply, context);
  const knownFigures = new Set(listFigures(messages.map(({ content }) => content).join(' ')));
  const foodRules = createFoodRules(context, text);
  const builtInSentences = splitSentences(builtInReply.text).map((sentence) => sentence.trim());
  let replyText = '';

  function findFault(sentence: string): string | null {
    if (replyText.length + sentence.length > MAX_REPLY_LENGTH)
      return `a reply over ${MAX_REPLY_LENGTH} characters`;
    if (builtInSentences.includes(sentence.trim())) return null;
    if (containsDoseAdvice(sentence)) return 'dose advice';
    if (listFigures(sentence).some((figure) => !knownFigures.has(figure)))
      return 'an unsourced figure';
    return namesExcludedFood(sentence, foodRules) ? 'an excluded food' : null;
  }

  const chunks = streamCompletion(settings, { messages, maxTokenCount: MAX_TOKEN_COUNT, signal });
  for await (const rawSentence of groupIntoSentences(chunks)) {
    const sentence = rawSentence.replace(MARKUP, '');
    const fault = findFault(sentence);
    if (fault) throw new RejectedSentenceError(`The model wrote ${fault}`);
    replyText += sentence;
    if (sentence.trim() !== '') yield sentence;
  }
  if (replyText.trim() === '') throw new ModelServerError('The completion was empty');
  const careAdvice = builtInSentences.filter(
    (sentence) => CARE_ADVICE.test(sentence) && !replyText.includes(sentence),
  );
  for (const [index, sentence] of careAdvice.entries())
    yield `${index === 0 ? '\n\n' : ' '}${sentence}`;
}
