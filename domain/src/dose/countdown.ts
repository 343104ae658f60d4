import { formatCount } from '../quantities';
import { formatRelativeDate, type LocalDate } from '../time';
import type { DoseSummary } from './doseSummary';
import { getDoseNoun } from './medicines';

/** The headline of Today, the Dose screen and the widgets. */
export function formatCountdown(
  { medication, nextDose, lastDose }: DoseSummary,
  today: LocalDate,
): string {
  const noun = getDoseNoun(medication.route);
  const titleNoun = noun === 'shot' ? 'Shot' : 'Dose';
  if (!nextDose) return medication.endDate ? 'Medicine stopped' : `${titleNoun}s paused`;
  if (nextDose.state === 'overdue') return `Due since ${formatRelativeDate(nextDose.date, today)}`;
  const isFirst = lastDose?.medicationId !== medication.id && medication.startDate >= today;
  if (nextDose.state === 'dueToday')
    return isFirst ? `First ${noun} today` : `${titleNoun} due today`;
  const countdown =
    nextDose.daysUntil === 1 ? 'tomorrow' : `in ${formatCount(nextDose.daysUntil, 'day')}`;
  return `${isFirst ? 'First' : 'Next'} ${noun} ${countdown}`;
}
