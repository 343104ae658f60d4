import { getDoseNoun } from '../dose';
import { formatDose } from '../quantities';
import type { Medication, TitrationStep } from '../records';

// Unless the member opts in, no text names the medicine, its amount or how it is taken.

export interface ReminderText {
  title: string;
  body: string;
}

export function createDoseReminderText(
  medication: Medication,
  doseMg: number,
  isNameShown: boolean,
): ReminderText {
  if (!isNameShown)
    return {
      title: 'Your Evenweek reminder',
      body: 'It’s the time you chose. Log it when it’s done.',
    };
  return {
    title: `${medication.name} is on your schedule`,
    body: `Log your ${getDoseNoun(medication.route)} once you’ve taken it. Your current amount is ${formatDose(doseMg)}.`,
  };
}

export function createTitrationReminderText(
  medication: Medication,
  step: TitrationStep,
  isNameShown: boolean,
): ReminderText {
  if (!isNameShown)
    return { title: 'A new step tomorrow', body: 'Open Evenweek to see the plan you entered.' };
  return {
    title: `A new ${medication.name} step tomorrow`,
    body: `The plan you entered shows ${formatDose(step.doseMg)} from tomorrow. Follow what your prescriber told you.`,
  };
}

export const WATER_REMINDER_TEXT: ReminderText = {
  title: 'Time for some water',
  body: 'A few sips now makes the day’s target easier.',
};

export const WEIGH_IN_REMINDER_TEXT: ReminderText = {
  title: 'Your weekly check-in',
  body: 'If you’d like to weigh in, now is the time you chose.',
};
