import type { InstantIntent } from './instantIntents';
import { getDoseNoun, SITE_LABELS, type DoseSummary, type InjectionSite } from '../../dose';
import {
  formatCount,
  formatDose,
  formatNumber,
  formatVolume,
  formatWeight,
} from '../../quantities';
import { formatLocalDate, formatRelativeDate, type LocalDate } from '../../time';
import type { CoachReply } from '../coachReply';
import type { MemberSnapshot } from '../memberSnapshot';

const NO_MEDICINE = "I don't have your medicine yet. Once it is set up, I can tell you.";

/** Formats `date` to follow a verb: "today", "on Monday" or "on 3 Feb". */
function describeDate(date: LocalDate, today: LocalDate): string {
  const relativeDate = formatRelativeDate(date, today);
  return /^[a-z]/.test(relativeDate) ? relativeDate : `on ${relativeDate}`;
}

function describeSite(site: InjectionSite): string {
  return SITE_LABELS[site].toLowerCase().split(', ').reverse().join(' ');
}

function describeNextDose({ medication, nextDose }: DoseSummary, today: LocalDate): string {
  const noun = getDoseNoun(medication.route);
  if (!nextDose) {
    const state = medication.endDate === null ? 'paused' : 'stopped';
    return `${medication.name} is marked as ${state}, so no ${noun} is scheduled.`;
  }
  if (nextDose.state === 'overdue')
    return `Your ${medication.name} ${noun} has been due since ${formatRelativeDate(nextDose.date, today)}. If you had it, you can log it now. If not, your pharmacist or prescriber can tell you what to do.`;
  const opening = `Your next ${medication.name} ${noun} is`;
  if (nextDose.daysUntil <= 1)
    return `${opening} ${describeDate(nextDose.date, today)}, at ${medication.doseTime}.`;
  return `${opening} on ${formatLocalDate(nextDose.date, 'EEEE d MMMM')} at ${medication.doseTime}, in ${formatCount(nextDose.daysUntil, 'day')}.`;
}

function describeLastDose({ medication, lastDose }: DoseSummary, today: LocalDate): string {
  const noun = getDoseNoun(medication.route);
  if (!lastDose) return `You haven't logged a ${noun} yet.`;
  const site = lastDose.site ? `, in your ${describeSite(lastDose.site)}` : '';
  return `Your last logged ${noun} was ${describeDate(lastDose.localDate, today)}: ${formatDose(lastDose.doseMg)}${site}.`;
}

function describeNextSite({ medication, nextSite, lastDose }: DoseSummary): string {
  if (!nextSite) return `${medication.name} is taken by mouth, so there is no injection site.`;
  const lastSite = lastDose?.site ? ` Last time was your ${describeSite(lastDose.site)}.` : '';
  return `Next in your rotation is your ${describeSite(nextSite)}.${lastSite}`;
}

function describeTotal(
  nutrientName: string,
  amount: number,
  target: number | undefined,
  formatAmount: (value: number) => string,
): string {
  const total =
    amount > 0
      ? `You've logged ${formatAmount(amount)} of ${nutrientName} today.`
      : `You haven't logged any ${nutrientName} yet today.`;
  if (target === undefined) return total;
  if (amount === 0) return `${total} Your target is ${formatAmount(target)}.`;
  const remainingAmount = Math.round(target) - Math.round(amount);
  if (remainingAmount <= 0) return `${total} That meets your target of ${formatAmount(target)}.`;
  return `${total} That leaves ${formatAmount(remainingAmount)} to reach your ${formatAmount(target)} target.`;
}

export function formatGrams(grams: number): string {
  return `${formatNumber(grams)} g`;
}

function describeIntent(intent: InstantIntent, snapshot: MemberSnapshot): string {
  const { doseSummary, today, todayTotals, targets, units, latestWeight } = snapshot;
  switch (intent) {
    case 'instant-next-dose':
      return doseSummary ? describeNextDose(doseSummary, today) : NO_MEDICINE;
    case 'instant-last-dose':
      return doseSummary ? describeLastDose(doseSummary, today) : NO_MEDICINE;
    case 'instant-next-site':
      return doseSummary ? describeNextSite(doseSummary) : NO_MEDICINE;
    case 'instant-protein':
      return describeTotal('protein', todayTotals.proteinG, targets?.proteinG, formatGrams);
    case 'instant-fibre':
      return describeTotal('fibre', todayTotals.fibreG, targets?.fibreG, formatGrams);
    case 'instant-water':
      return describeTotal('water', todayTotals.waterMl, targets?.waterMl, (ml) =>
        formatVolume(ml, units.volumeUnit),
      );
    case 'instant-calories':
      return describeTotal(
        'food',
        todayTotals.kcal,
        targets?.kcal,
        (kcal) => `${formatNumber(kcal)} kcal`,
      );
    case 'instant-weight':
      if (!latestWeight)
        return "You haven't logged a weight yet. You can add one with the plus button.";
      return `Your last weight was ${formatWeight(latestWeight.value, units.weightUnit)}, logged ${describeDate(latestWeight.localDate, today)}.`;
  }
}

export function createInstantReply(
  intents: readonly InstantIntent[],
  snapshot: MemberSnapshot,
): CoachReply {
  const paragraphs = new Set(intents.map((intent) => describeIntent(intent, snapshot)));
  return {
    text: [...paragraphs].join('\n\n'),
    replyType: 'answer',
    topicId: intents[0] ?? null,
    sources: [],
    actions: [],
  };
}
