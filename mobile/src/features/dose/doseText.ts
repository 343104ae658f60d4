import {
  countDaysBetween,
  countDaysLate,
  formatCount,
  formatDose,
  formatLocalDate,
  formatRelativeDate,
  getDoseNoun,
  WEEKDAY_NAMES,
  type DoseLog,
  type DoseSummary,
  type LocalDate,
  type Medication,
} from '@evenweek/domain';

import { formatClockTime, formatLocalTime } from '@/design';

const HALF_YEAR_DAYS = 183;

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "9 Jan", with the year when it is over half a year from `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate, pattern = 'd MMM'): string {
  return formatLocalDate(
    date,
    Math.abs(countDaysBetween(today, date)) <= HALF_YEAR_DAYS ? pattern : `${pattern} yyyy`,
  );
}

/** "today", "yesterday", "on Saturday" or "on 3 Feb". */
export function formatOnDate(date: LocalDate, today: LocalDate): string {
  const text = formatRelativeDate(date, today);
  return ['today', 'tomorrow', 'yesterday'].includes(text) ? text : `on ${text}`;
}

export function formatDoseMoment(dose: DoseLog, today: LocalDate): string {
  return `${formatOnDate(dose.localDate, today)} at ${formatClockTime(dose.takenAtMs)}`;
}

export function formatSchedule({
  frequency,
  shotWeekday,
  intervalDays,
  doseTime,
}: Medication): string {
  const days = {
    weekly: `${WEEKDAY_NAMES[shotWeekday]}s`,
    daily: 'Every day',
    interval: `Every ${intervalDays} days`,
  };
  return `${days[frequency]} at ${formatLocalTime(doseTime)}`;
}

export function formatDaysSinceShot({ medication, daysSinceShot }: DoseSummary): string {
  const noun = getDoseNoun(medication.route);
  if (daysSinceShot === null) return `No ${noun} logged yet`;
  if (medication.frequency === 'daily' && daysSinceShot <= 1)
    return daysSinceShot === 0 ? 'Taken today' : 'Taken yesterday';
  return daysSinceShot === 0 ? `${capitalize(noun)} day` : `Day ${daysSinceShot} since ${noun}`;
}

/** The medicine and its amount, then the day or time of the next dose. */
export function formatMedicineLine({ medication, currentDoseMg, nextDose }: DoseSummary): string {
  const medicine = `${medication.name} ${formatDose(currentDoseMg)}`;
  if (!nextDose || nextDose.state === 'overdue') return medicine;
  if (nextDose.state === 'dueToday' || medication.frequency === 'daily')
    return `${medicine} · ${formatLocalTime(medication.doseTime)}`;
  return `${medicine} · ${formatLocalDate(nextDose.date, nextDose.daysUntil <= 7 ? 'EEEE' : 'EEE d MMM')}`;
}

/** Returns "2 days late" or "1 day early" for a weekly dose off its scheduled date, or else null. */
export function formatDoseTiming(dose: DoseLog, medication: Medication | undefined): string | null {
  const daysLate = countDaysLate(dose);
  if (daysLate === 0 || medication?.frequency !== 'weekly') return null;
  return `${formatCount(Math.abs(daysLate), 'day')} ${daysLate > 0 ? 'late' : 'early'}`;
}
