import type { MemberSnapshot } from './memberSnapshot';
import { getDoseNoun } from '../dose';
import type { PlanTag } from '../plan/planTag';
import type { Symptom } from '../symptoms/symptomNames';
import { addDaysToDate, type LocalTime } from '../time';

const SYMPTOM_PROMPTS: Record<Symptom, string> = {
  nausea: 'What helps with nausea?',
  vomiting: 'What can I eat after vomiting?',
  diarrhoea: 'What helps with diarrhoea?',
  constipation: 'What helps with constipation?',
  reflux: 'What helps with reflux?',
  bloating: 'What helps with bloating?',
  burping: 'What helps with burping?',
  fatigue: 'Why am I so tired?',
  headache: 'What helps with a headache?',
  dizziness: 'Why do I feel dizzy?',
  low_appetite: 'How do I eat with no appetite?',
  injection_site_reaction: 'Why is my injection site red?',
  hair_shedding: 'Why is my hair shedding?',
  abdominal_pain: 'Is mild stomach pain normal?',
};

const PLAN_TAG_PROMPTS: Record<PlanTag, string> = {
  gentle: 'What is gentle to eat today?',
  standard: 'Am I going to lose muscle?',
  full: 'Why am I hungrier today?',
};

function getMealPrompt(localTime: LocalTime): string {
  if (localTime < '10:30') return 'What is a good breakfast?';
  if (localTime < '14:00') return 'What should I have for lunch?';
  return localTime < '20:30' ? 'What can I order tonight?' : 'What is a light snack?';
}

/** Returns questions that suit the member's recent symptoms, the time of day and their dose cycle. */
export function listQuickPrompts(snapshot: MemberSnapshot, localTime: LocalTime): string[] {
  const { symptoms, today, planTag, doseSummary, todayTotals } = snapshot;
  const [recentSymptom] = symptoms
    .filter((log) => log.localDate >= addDaysToDate(today, -1))
    .sort((first, second) => second.atMs - first.atMs);
  return [
    ...(recentSymptom ? [SYMPTOM_PROMPTS[recentSymptom.symptom]] : []),
    getMealPrompt(localTime),
    PLAN_TAG_PROMPTS[planTag],
    ...(todayTotals.mealCount > 0 ? ['How much protein so far?'] : []),
    ...(doseSummary?.nextDose
      ? [`When is my next ${getDoseNoun(doseSummary.medication.route)}?`]
      : []),
    'How was my week?',
  ];
}
