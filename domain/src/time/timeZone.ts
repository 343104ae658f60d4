import { DAY_MS, type LocalDate, type LocalTime } from './localDate';

// These functions use only the Intl options that Hermes implements. @date-fns/tz needs the
// Format.JS polyfills and their time zone tables there.

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

function getUtcOffsetMs(atMs: number, timeZone: string): number {
  const fields = getFormatter(timeZone).format(atMs).split(/\D+/).map(Number);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0, second = 0] = fields;
  // With hour12 set to false, engines format midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wallClockMs - Math.floor(atMs / 1000) * 1000;
}

function formatWallClock(atMs: number, timeZone: string): string {
  return new Date(atMs + getUtcOffsetMs(atMs, timeZone)).toISOString();
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function getLocalDate(atMs: number, timeZone: string): LocalDate {
  return formatWallClock(atMs, timeZone).slice(0, 10);
}

export function getLocalTime(atMs: number, timeZone: string): LocalTime {
  return formatWallClock(atMs, timeZone).slice(11, 16);
}

/**
 * Returns the instant at which clocks in `timeZone` show `date` and `time`. A time skipped by a
 * daylight saving change moves forward (02:30 becomes 03:30); a repeated time is its first occurrence.
 */
export function getInstantMs(date: LocalDate, time: LocalTime, timeZone: string): number {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const earlierOffsetMs = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffsetMs = getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? earlierOffsetMs);
}
