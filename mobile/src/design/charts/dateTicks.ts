import { addDaysToDate, countDaysBetween, formatLocalDate, type LocalDate } from '@evenweek/domain';

export interface DateTick {
  date: LocalDate;
  label: string;
}

const DAY_STEPS = [1, 2, 3, 7, 14, 21];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60];
const LONGEST_MONTH_STEP = 120;
const DAYS_PER_MONTH = 30;
/** A Monday. */
const DEFAULT_ANCHOR_DATE = '2024-01-01';

function listDayTicks(
  startDate: LocalDate,
  endDate: LocalDate,
  stepDays: number,
  anchorDate: LocalDate,
): DateTick[] {
  const firstStepIndex = Math.ceil(countDaysBetween(anchorDate, startDate) / stepDays);
  const ticks: DateTick[] = [];
  let date = addDaysToDate(anchorDate, firstStepIndex * stepDays);
  while (date <= endDate) {
    ticks.push({ date, label: formatLocalDate(date, stepDays < 7 ? 'EEE d' : 'd MMM') });
    date = addDaysToDate(date, stepDays);
  }
  return ticks;
}

function listMonthTicks(startDate: LocalDate, endDate: LocalDate, stepMonths: number): DateTick[] {
  const ticks: DateTick[] = [];
  const lastMonthIndex = (Number(endDate.slice(0, 4)) + 1) * 12;
  const firstMonthIndex =
    Math.floor((Number(startDate.slice(0, 4)) * 12) / stepMonths) * stepMonths;
  for (let monthIndex = firstMonthIndex; monthIndex < lastMonthIndex; monthIndex += stepMonths) {
    const month = (monthIndex % 12) + 1;
    const date = `${Math.floor(monthIndex / 12)}-${String(month).padStart(2, '0')}-01`;
    if (date >= startDate && date <= endDate) {
      ticks.push({ date, label: formatLocalDate(date, month === 1 ? 'yyyy' : 'MMM') });
    }
  }
  return ticks;
}

/**
 * Returns at most about `maximumCount` round dates from `startDate` to `endDate`: days, weeks,
 * months or years. Day and week ticks are in phase with `anchorDate`.
 */
export function listDateTicks(
  startDate: LocalDate,
  endDate: LocalDate,
  maximumCount: number,
  anchorDate: LocalDate = DEFAULT_ANCHOR_DATE,
): DateTick[] {
  const minimumStepDays = countDaysBetween(startDate, endDate) / Math.max(1, maximumCount);
  const stepDays = DAY_STEPS.find((step) => step >= minimumStepDays);
  if (stepDays !== undefined) return listDayTicks(startDate, endDate, stepDays, anchorDate);
  const stepMonths = MONTH_STEPS.find((step) => step * DAYS_PER_MONTH >= minimumStepDays);
  return listMonthTicks(startDate, endDate, stepMonths ?? LONGEST_MONTH_STEP);
}
