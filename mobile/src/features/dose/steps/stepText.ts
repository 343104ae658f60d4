import type { LocalDate, TimelineStep } from '@evenweek/domain';

import { formatShortDate } from '../doseText';

export const STEPS_EXPLANATION =
  'Enter the steps your prescriber gave you. They shape your chart and reminders. Evenweek never suggests a dose.';

export function formatStepDate({ step, state }: TimelineStep, today: LocalDate): string {
  const date = formatShortDate(step.startDate, today);
  return { past: date, current: `${date} · now`, future: `From ${date}` }[state];
}
