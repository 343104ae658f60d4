import { addDaysToDate, type LocalDate, type LocalTime } from '../time';
import type { DateOrder, ImportQuestion } from './importTypes';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const SPREADSHEET_EPOCH = '1899-12-30';
const MAX_DATE_LENGTH = 60;

function createDate(year: string, month: string | number, day: string): LocalDate | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  const atMs = Date.parse(date);
  // Date.parse rolls 30 February over into March.
  const exists = !Number.isNaN(atMs) && new Date(atMs).toISOString().startsWith(date);
  return exists && date >= '1970' ? date : null;
}

function parseNamedMonthDate(text: string): LocalDate | null {
  const words = text.match(/[a-z]{3,}/g) ?? [];
  const monthIndex = MONTH_PREFIXES.findIndex((prefix) =>
    words.some((word) => word.startsWith(prefix)),
  );
  const [first, second, ...rest] = text.match(/\d+/g) ?? [];
  if (monthIndex < 0 || !first || !second || rest.length > 0) return null;
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return createDate(year, monthIndex + 1, day);
}

/** Parses a date as people and spreadsheets write it. `order` applies only to forms such as 06/05/2025. */
export function parseDateCell(cell: string, order: DateOrder): LocalDate | null {
  if (cell.length > MAX_DATE_LENGTH) return null;
  const text = cell
    .trim()
    .toLowerCase()
    .replace(/[t\s]\s*\d{1,2}:\d{2}.*$/, '');
  if (/^\d{5}$/.test(text)) return addDaysToDate(SPREADSHEET_EPOCH, Number(text));
  const [, year, month = '', day = ''] =
    /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text) ?? [];
  if (year) return createDate(year, month, day);
  const [, first = '', second = '', lastYear] =
    /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})$/.exec(text) ?? [];
  if (!lastYear) return parseNamedMonthDate(text);
  return order === 'dayFirst'
    ? createDate(lastYear, second, first)
    : createDate(lastYear, first, second);
}

/** Returns the order that the dates in `cells` prove, or the question to ask when they prove neither or both. */
export function detectDateOrder(cells: readonly string[]): DateOrder | ImportQuestion {
  const readings = [...new Set(cells)]
    .map((cell) => ({
      cell,
      dayFirst: parseDateCell(cell, 'dayFirst'),
      monthFirst: parseDateCell(cell, 'monthFirst'),
    }))
    .filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst);
  const provesDayFirst = readings.some(({ monthFirst }) => monthFirst === null);
  const provesMonthFirst = readings.some(({ dayFirst }) => dayFirst === null);
  if (provesDayFirst !== provesMonthFirst) return provesDayFirst ? 'dayFirst' : 'monthFirst';
  const sample = readings.find(({ dayFirst, monthFirst }) => dayFirst && monthFirst) ?? readings[0];
  return sample ? { key: 'dateOrder', sample: sample.cell.trim() } : 'dayFirst';
}

/** Parses "20:40", "20:40:00", "20.40" or "8:40 PM". */
export function parseTimeCell(cell: string): LocalTime | null {
  const [, hourText, minute, period] =
    /^(\d{1,2})(?:[:.h]([0-5]\d)(?::[0-5]\d)?)?(?:([ap])\.?m\.?)?$/.exec(
      cell.toLowerCase().replace(/\s/g, ''),
    ) ?? [];
  if (!hourText || (!minute && !period) || Number(hourText) > (period ? 12 : 23)) return null;
  const periodOffset = period === 'p' ? 12 : 0;
  const hour = period ? (Number(hourText) % 12) + periodOffset : Number(hourText);
  return `${String(hour).padStart(2, '0')}:${minute ?? '00'}`;
}

export function parseBooleanCell(cell: string): boolean | null {
  const text = cell.trim().toLowerCase();
  if (/^(true|yes|y|1|ja|oui|s[ií]|wahr|waar|vrai|verdadero)$/.test(text)) return true;
  return /^(false|no|n|0|nee|nein|non|falsch|onwaar|faux|falso)$/.test(text) ? false : null;
}
