import { countDaysBetween, formatLocalDate, type LocalDate } from '@evenweek/domain';

/** A date older than this could be mistaken for the same date of another year. */
const YEARLESS_DAY_COUNT = 300;

export function formatEntryDate(date: LocalDate, today: LocalDate): string {
  return formatLocalDate(
    date,
    countDaysBetween(date, today) > YEARLESS_DAY_COUNT ? 'd MMM yyyy' : 'd MMM',
  );
}

/** Like `formatEntryDate`, for a date that stands alone. */
export function formatEntryLabel(date: LocalDate, today: LocalDate): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0) return 'Today';
  return ageDays === 1 ? 'Yesterday' : formatEntryDate(date, today);
}
