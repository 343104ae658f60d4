import type { DoseDoubt } from './externalDose';
import { formatCountdown, getDoseNoun, type DoseSummary } from '../dose';
import { formatDose, formatNumber } from '../quantities';
import { formatLocalDate, formatRelativeDate, type LocalDate } from '../time';

export interface SurfaceText {
  headline: string;
  detail: string;
}

export interface SurfaceReceipt extends SurfaceText {
  speech: string;
}

export const SIGNED_OUT_TEXT: SurfaceText = {
  headline: 'You’re signed out',
  detail: 'Open Evenweek and sign in to log a dose',
};
export const SET_UP_TEXT: SurfaceText = {
  headline: 'No medicine yet',
  detail: 'Open Evenweek and add your medicine to log a dose',
};
export const STALE_TEXT: SurfaceText = {
  headline: 'Out of date',
  detail: 'Open Evenweek to refresh',
};

function describeAmount({ medication, currentDoseMg }: DoseSummary): string {
  return `${medication.name} ${formatDose(currentDoseMg)}`;
}

function getTitleNoun({ medication }: DoseSummary): string {
  return getDoseNoun(medication.route) === 'shot' ? 'Shot' : 'Dose';
}

export function describeDoseStatus(
  summary: DoseSummary,
  today: LocalDate,
  { isLogged, hasPendingDose }: { isLogged: boolean; hasPendingDose: boolean },
): SurfaceText {
  const { medication, nextDose } = summary;
  const noun = getDoseNoun(medication.route);
  const amount = describeAmount(summary);
  if (hasPendingDose)
    return { headline: 'Time saved', detail: `Open Evenweek to confirm your ${noun}` };
  if (isLogged) {
    const next = nextDose ? ` · next ${formatRelativeDate(nextDose.date, today)}` : '';
    return { headline: `${getTitleNoun(summary)} logged`, detail: `${amount}${next}` };
  }
  const isDaysAway = nextDose !== null && nextDose.daysUntil > 1;
  return {
    headline: formatCountdown(summary, today),
    detail: isDaysAway ? `${amount} · ${formatRelativeDate(nextDose.date, today)}` : amount,
  };
}

export function describeProtein(proteinG: number, targetG: number): string {
  return `${formatNumber(proteinG)} of ${formatNumber(targetG)} g protein`;
}

/** The receipt may stay on a surface for days, so it names `date` instead of saying "today". */
export function describeReceipt(
  summary: DoseSummary,
  date: LocalDate | null,
  doubt: DoseDoubt | null,
): SurfaceReceipt {
  const noun = getDoseNoun(summary.medication.route);
  if (doubt) {
    const reason = doubt.type === 'duplicate' ? `You’ve already logged a ${noun}. ` : '';
    return {
      headline: 'Time saved',
      detail: `Open Evenweek to confirm your ${noun}`,
      speech: `${reason}I’ve saved the time. Open Evenweek to confirm this ${noun}.`,
    };
  }
  const dateSuffix = date ? ` · ${formatLocalDate(date, 'EEE d MMM')}` : '';
  return {
    headline: `${getTitleNoun(summary)} logged`,
    detail: `${describeAmount(summary)}${dateSuffix}`,
    speech: `Logged ${formatDose(summary.currentDoseMg)} of ${summary.medication.name}.`,
  };
}
