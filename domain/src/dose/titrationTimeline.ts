import type { TitrationStep } from '../records';
import { countDaysBetween, type LocalDate } from '../time';

export interface TimelineStep {
  step: TitrationStep;
  state: 'past' | 'current' | 'future';
  /** The elapsed share of the step, from 0 to 1. The last step has no end, so it is 1 once started. */
  progress: number;
}

/** Orders one medication's `steps` by date and gives each its state on `today`. */
export function buildTitrationTimeline(
  steps: readonly TitrationStep[],
  today: LocalDate,
): TimelineStep[] {
  const orderedSteps = [...steps].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  return orderedSteps.map((step, index) => {
    const endDate = orderedSteps[index + 1]?.startDate;
    if (step.startDate > today) return { step, state: 'future', progress: 0 };
    if (endDate === undefined) return { step, state: 'current', progress: 1 };
    if (endDate <= today) return { step, state: 'past', progress: 1 };
    const elapsedDayCount = countDaysBetween(step.startDate, today) + 1;
    const progress = elapsedDayCount / countDaysBetween(step.startDate, endDate);
    return { step, state: 'current', progress };
  });
}
