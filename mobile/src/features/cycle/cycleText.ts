import {
  countDaysBetween,
  formatCount,
  formatLocalDate,
  LAST_KNOWN_CYCLE_DAY,
  LUTEAL_START_DAY,
  MAX_PERIOD_DAY_COUNT,
  type CyclePhase,
  type Period,
  type PeriodError,
} from '@evenweek/domain';

const UNCHANGED_PLAN = `Nothing yet. From day ${LUTEAL_START_DAY} your meals will have about 5% more energy, and more fibre.`;

export const PHASE_CONTENT: Record<CyclePhase, { label: string; planEffect: string }> = {
  period: { label: 'Period', planEffect: UNCHANGED_PLAN },
  follicular: { label: 'Follicular phase', planEffect: UNCHANGED_PLAN },
  luteal: {
    label: 'Luteal phase',
    planEffect:
      'Appetite often rises now, so your meals have about 5% more energy. They have more fibre too, except on gentle days.',
  },
  unknown: {
    label: 'Phase unknown',
    planEffect: `Nothing for now. It’s more than ${LAST_KNOWN_CYCLE_DAY} days since your last logged period began. If that’s unusual for you, or you could be pregnant, talk to your prescriber.`,
  },
};

export const PERIOD_ERRORS: Record<PeriodError, { field: 'start' | 'end'; message: string }> = {
  startInFuture: { field: 'start', message: 'Choose today or an earlier day.' },
  endInFuture: { field: 'end', message: 'Choose today or an earlier day.' },
  endBeforeStart: { field: 'end', message: 'The last day can’t be before the first day.' },
  tooLong: {
    field: 'end',
    message: `That’s more than ${MAX_PERIOD_DAY_COUNT} days. Check the dates, and tell your doctor if they’re right.`,
  },
  overlapsAnother: {
    field: 'start',
    message: 'These dates overlap a period you’ve already logged.',
  },
};

export function formatPeriodDates({ periodStart, periodEnd }: Period, today: string): string {
  const pattern = periodStart.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy';
  if (periodEnd === null) return `From ${formatLocalDate(periodStart, pattern)}`;
  if (periodEnd === periodStart) return formatLocalDate(periodStart, pattern);
  return `${formatLocalDate(periodStart)} to ${formatLocalDate(periodEnd, pattern)}`;
}

export function describePeriod(
  { periodStart, periodEnd }: Period,
  nextPeriod: Period | undefined,
): string {
  const duration =
    periodEnd === null
      ? 'No last day yet'
      : formatCount(countDaysBetween(periodStart, periodEnd) + 1, 'day');
  return nextPeriod
    ? `${duration} · ${countDaysBetween(periodStart, nextPeriod.periodStart)}-day cycle`
    : duration;
}
