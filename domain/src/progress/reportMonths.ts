import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { DatePeriod } from './series';
import { addDaysToDate, formatLocalDate, type LocalDate } from '../time';

/** A calendar month, as `YYYY-MM`. */
export type ReportMonth = string;

export type PaperSize = 'a4' | 'letter';

/** The regions that the Unicode CLDR lists as using US Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getReportMonth(date: LocalDate): ReportMonth {
  return date.slice(0, 7);
}

export function addReportMonths(month: ReportMonth, monthCount: number): ReportMonth {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function formatReportMonth(month: ReportMonth): string {
  return formatLocalDate(`${month}-01`, 'MMMM yyyy');
}

/** Returns the dates of `month`, ending at `today` when it is the current month. */
export function getReportPeriod(month: ReportMonth, today: LocalDate): DatePeriod {
  const lastDate = addDaysToDate(`${addReportMonths(month, 1)}-01`, -1);
  return { startDate: `${month}-01`, endDate: lastDate < today ? lastDate : today };
}

/** `region` is an ISO 3166-1 alpha-2 code. */
export function getDefaultPaperSize(region: string | null): PaperSize {
  return region !== null && LETTER_REGIONS.includes(region) ? 'letter' : 'a4';
}
