import { getCoachContextStart, type CoachReply } from '@evenweek/domain';

import { MODEL_RULES } from '../../../content/coach/conversation';
import type { ModelMessage } from '../../modelServer/modelServer';
import { isQuotable } from '../answers/memories';
import {
  listRecentNotes,
  summarizeProgress,
  summarizeSymptoms,
  summarizeWeek,
} from '../answers/summaries';
import type { CoachContext } from '../readCoachContext';

// These limits keep the prompt within the 4,096 tokens that Ollama allows by default.
const MAX_MEMORY_COUNT = 12;
const MAX_NOTE_COUNT = 4;
const MAX_MEAL_COUNT = 20;
const MAX_EXCERPT_LENGTH = 400;

/** Dose amounts are withheld: no reply may contain one. */
function describeMember(context: CoachContext): Record<string, unknown> {
  const { today, targets, todayTotals, planTag, doseSummary } = context.snapshot;
  const { diet, allergies, dislikes, cuisines } = context.preferences;
  const startDate = getCoachContextStart(today);
  return {
    today,
    medicine: doseSummary?.medication.name,
    daysSinceShot: doseSummary?.daysSinceShot,
    appetiteToday: planTag,
    isPregnantOrBreastfeeding: context.profile?.isPregnantOrBreastfeeding,
    clinicianLimitsProtein: context.profile?.hasProteinLimit,
    clinicianLimitsFluids: context.profile?.hasFluidLimit,
    targets,
    todayTotals: Object.fromEntries(
      Object.entries(todayTotals).map(([name, value]) => [name, Math.round(value)]),
    ),
    week: summarizeWeek(context),
    weight: summarizeProgress(context),
    symptoms: summarizeSymptoms(context),
    meals: context.meals
      .filter((meal) => meal.localDate >= startDate)
      .sort((first, second) => second.localDate.localeCompare(first.localDate))
      .slice(0, MAX_MEAL_COUNT)
      .map((meal) => meal.title),
    notes: listRecentNotes(context)
      .slice(0, MAX_NOTE_COUNT)
      .map((note) => note.slice(0, MAX_EXCERPT_LENGTH))
      .filter(isQuotable),
    memory: context.memories
      .slice(0, MAX_MEMORY_COUNT)
      .map((memory) => memory.text)
      .filter(isQuotable),
    foodPreferences: { diet, allergies, dislikes, cuisines },
  };
}

/** Returns the rules, the recent thread, and the question with its grounding. The member's text never enters the system message. */
export function buildPrompt(
  text: string,
  builtInReply: CoachReply,
  context: CoachContext,
): ModelMessage[] {
  const thread = context.recentMessages.map(({ role, text: messageText }) => ({
    role,
    text: messageText.slice(0, MAX_EXCERPT_LENGTH),
  }));
  const sections = [
    `MEMBER DATA\n${JSON.stringify(describeMember(context))}`,
    `EARLIER MESSAGES\n${JSON.stringify(thread)}`,
    `EVIDENCE\n${builtInReply.sources.map(({ title, finding }) => `${title}: ${finding}`).join('\n')}`,
    `REFERENCE ANSWER\n${builtInReply.replyType === 'clarify' ? 'None.' : builtInReply.text}`,
    `LAST MESSAGE\n${JSON.stringify(text)}`,
  ];
  return [
    { role: 'system', content: MODEL_RULES },
    { role: 'user', content: sections.join('\n\n') },
  ];
}
