import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date with no time zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type LocalDate = string;
/** A time of day with no time zone, as `HH:mm`. */
export type LocalTime = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Indexed like `Date.getDay()`: 0 is Sunday. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the number of calendar days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Returns `dayCount` consecutive dates, beginning with `startDate`. */
export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(startDate, index));
}

/** Formats `date` with a date-fns `pattern`. The result is the same in every time zone. */
export function formatLocalDate(date: LocalDate, pattern = 'd MMM'): string {
  return format(parseISO(date), pattern);
}

/** Formats `date` for use inside a sentence: "today", "tomorrow", "Monday" within a week, or "3 Feb". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return 'today';
  if (dayOffset === 1) return 'tomorrow';
  if (dayOffset === -1) return 'yesterday';
  if (Math.abs(dayOffset) < 7) return formatLocalDate(date, 'EEEE');
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(date, isSameYear ? 'd MMM' : 'd MMM yyyy');
}
