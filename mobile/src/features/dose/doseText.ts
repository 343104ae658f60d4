import {
  capitalizeFirstLetter,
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

import { formatClockTime, formatLocalTime, type Option } from '@/design';

const HALF_YEAR_DAYS = 183;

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

/** The hero's badge. Until a new medicine has a log, it names the previous one. */
export function formatLastDose(
  { medication, lastDose, daysSinceShot, nextDose }: DoseSummary,
  medications: readonly Medication[],
): string {
  const noun = getDoseNoun(medication.route);
  if (!lastDose || daysSinceShot === null) return `No ${noun} logged yet`;
  const { id, name } =
    medications.find((entry) => entry.id === lastDose.medicationId) ?? medication;
  if (id !== medication.id)
    return daysSinceShot === 0 ? `${name} taken today` : `Day ${daysSinceShot} since ${name}`;
  if (medication.frequency !== 'daily' || daysSinceShot > 1)
    return daysSinceShot === 0
      ? `${capitalizeFirstLetter(noun)} day`
      : `Day ${daysSinceShot} since ${noun}`;
  if (daysSinceShot === 1) return 'Taken yesterday';
  // Yesterday's dose, logged after midnight, leaves today's due.
  return nextDose?.state === 'dueToday'
    ? `Last taken at ${formatClockTime(lastDose.takenAtMs)}`
    : 'Taken today';
}

export function listMedicationOptions(
  medications: readonly Medication[],
  today: LocalDate,
): Option<string>[] {
  return medications.map(({ id, name, startDate }) => ({
    value: id,
    label: `${name}, from ${formatShortDate(startDate, today)}`,
  }));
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
