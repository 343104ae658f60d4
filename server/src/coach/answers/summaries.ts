import {
  COACH_CONTEXT_DAY_COUNT,
  addDaysToDate,
  formatCount,
  formatGrams,
  formatLocalDate,
  formatVolume,
  formatWeight,
  getDoseNoun,
  joinAsProse,
  sumBy,
  SYMPTOM_LABELS,
  SYMPTOMS,
  type LocalDate,
  type Symptom,
} from '@evenweek/domain';

import { isQuotable } from './memories';
import { CONVERSATION_TEXT } from '../../../content/coach/conversation';
import type { CoachContext } from '../readCoachContext';

const SEVERE = 3;
const MAX_QUOTED_NOTE_LENGTH = 160;
const MAX_RECALLED_COUNT = 8;

function formatTimes(count: number): string {
  return ['once', 'twice'][count - 1] ?? `${count} times`;
}

/** Reduces the member's own text to one clause, so that it can sit inside a quotation. */
function formatQuotation(text: string): string {
  return text
    .trim()
    .replace(/[.!?]+$/, '')
    .replace(/[.!?]*\s*\n\s*|[.!?]+\s+/g, ', ');
}

/** Returns the dose and symptom notes of the last 7 days, newest first. */
export function listRecentNotes({ doses, snapshot }: CoachContext): string[] {
  const startDate = addDaysToDate(snapshot.today, -COACH_CONTEXT_DAY_COUNT);
  const doseLogs = doses
    .filter((dose) => dose.localDate > startDate)
    .map(({ takenAtMs, note }) => ({ atMs: takenAtMs, note }));
  return [...doseLogs, ...snapshot.symptoms]
    .sort((first, second) => second.atMs - first.atMs)
    .flatMap(({ note }) => (note ? [note] : []));
}

export function quoteLatestNote(notes: readonly string[]): string | null {
  const note = notes.find((text) => text.length <= MAX_QUOTED_NOTE_LENGTH && isQuotable(text));
  return note ? formatQuotation(note) : null;
}

export function describeSymptomLogs({ snapshot }: CoachContext, symptom: Symptom): string | null {
  const logs = snapshot.symptoms
    .filter((log) => log.symptom === symptom)
    .sort((first, second) => second.atMs - first.atMs);
  if (logs.length === 0) return null;
  const note = quoteLatestNote(logs.flatMap((log) => log.note ?? []));
  const isSevereNow = logs.some(
    (log) => log.severity === SEVERE && log.localDate >= addDaysToDate(snapshot.today, -1),
  );
  const count = `You've logged ${SYMPTOM_LABELS[symptom].toLowerCase()} ${formatTimes(logs.length)} this week`;
  return [
    `${count}${note ? `, and noted “${note}”` : ''}.`,
    isSevereNow && CONVERSATION_TEXT.severeSymptom,
  ]
    .filter(Boolean)
    .join(' ');
}

export function summarizeSymptoms({ snapshot }: CoachContext): string {
  const counts = SYMPTOMS.map((symptom) => ({
    symptom,
    count: snapshot.symptoms.filter((log) => log.symptom === symptom).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count)
    .map(({ symptom, count }) => `${SYMPTOM_LABELS[symptom].toLowerCase()} ${formatTimes(count)}`);
  if (counts.length === 0) return "You haven't logged any symptoms this week.";
  return `This week you've logged ${joinAsProse(counts, 'and')}.`;
}

function averageByDay<Log extends { localDate: LocalDate }>(
  logs: readonly Log[],
  getValue: (log: Log) => number,
): number {
  return sumBy(logs, getValue) / new Set(logs.map((log) => log.localDate)).size;
}

export function summarizeWeek({ meals, waterLogs, doses, snapshot }: CoachContext): string {
  const { today, proteinAverage, targets, units, doseSummary } = snapshot;
  const startDate = addDaysToDate(today, -COACH_CONTEXT_DAY_COUNT);
  const isFinishedDay = ({ localDate }: { localDate: LocalDate }): boolean =>
    localDate >= startDate && localDate < today;
  const pastWaterLogs = waterLogs.filter(isFinishedDay);
  const doseCount = doses.filter((dose) => dose.localDate > startDate).length;
  const sentences = [
    proteinAverage
      ? `On the ${formatCount(proteinAverage.dayCount, 'day')} you logged meals, you averaged ${formatGrams(proteinAverage.proteinG)} of protein and ${formatGrams(averageByDay(meals.filter(isFinishedDay), (meal) => meal.fibreG))} of fibre.`
      : "I don't have a full day of meals from this week yet.",
    proteinAverage &&
      targets &&
      `Your targets are ${formatGrams(targets.proteinG)} and ${formatGrams(targets.fibreG)}.`,
    pastWaterLogs.length > 0 &&
      `Water averaged ${formatVolume(
        averageByDay(pastWaterLogs, (log) => log.ml),
        units.volumeUnit,
      )} a day.`,
    doseSummary &&
      doseCount > 0 &&
      `You logged ${formatCount(doseCount, getDoseNoun(doseSummary.medication.route))}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function summarizeProgress({ firstWeight, latestWeight, snapshot }: CoachContext): string {
  if (!firstWeight || !latestWeight) return "You haven't logged a weight yet.";
  const format = (weightKg: number): string => formatWeight(weightKg, snapshot.units.weightUnit);
  if (firstWeight.localDate === latestWeight.localDate)
    return `I only have one day's weight so far, ${format(latestWeight.value)}, so there's no trend yet.`;
  const lostKg = firstWeight.value - latestWeight.value;
  return `You've gone from ${format(firstWeight.value)} on ${formatLocalDate(firstWeight.localDate, 'd MMMM yyyy')} to ${format(latestWeight.value)}${lostKg > 0 ? `, which is ${format(lostKg)} down` : ''}.`;
}

export function quoteMemory(text: string): string {
  return `“${formatQuotation(text)}”`;
}

export function summarizeMemories({ memories }: CoachContext): string {
  if (memories.length === 0) return CONVERSATION_TEXT.memoryEmpty;
  const texts = memories
    .slice(0, MAX_RECALLED_COUNT)
    .map((memory) => memory.text)
    .filter(isQuotable);
  const otherCount = memories.length - texts.length;
  return [
    texts.length > 0 && `You've told me ${joinAsProse(texts.map(quoteMemory), 'and')}.`,
    otherCount > 0 && `Your Memory has ${formatCount(otherCount, 'item')} that I haven't read out.`,
  ]
    .filter(Boolean)
    .join(' ');
}
