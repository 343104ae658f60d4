import {
  getIntervalDays,
  listUpcomingDoseDates,
  summarizeDoses,
  type DoseHistory,
  type DoseSummary,
} from '../dose';
import type { ReminderSettings, TitrationStep } from '../records';
import {
  addDaysToDate,
  getInstantMs,
  getLocalDate,
  getWeekday,
  listDates,
  type LocalDate,
} from '../time';
import {
  createDoseReminderText,
  createTitrationReminderText,
  WATER_REMINDER_TEXT,
  WEIGH_IN_REMINDER_TEXT,
  type ReminderText,
} from './reminderText';
import { findLastTabletAtMs, isSemaglutideTablet, TABLET_FASTING_MS } from './tabletTiming';

/** iOS keeps only the 64 soonest requests. */
const MAX_PENDING_REMINDER_COUNT = 64;
const DOSE_REMINDER_COUNT = 21;
const TITRATION_REMINDER_COUNT = 3;
const WEIGH_IN_DAY_COUNT = 28;
const WATER_DAY_COUNT = 14;

export const REMINDER_KINDS = ['dose', 'titration', 'weighIn', 'water'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface PlannedReminder extends ReminderText {
  /** Stable across plans, so that a changed reminder replaces its earlier request. */
  id: string;
  kind: ReminderKind;
  /** The date of the dose, step, weigh-in or drink that the reminder is about. */
  date: LocalDate;
  atMs: number;
  /** What the "Log dose" action of a dose reminder records. */
  dose?: { medicationId: string; doseMg: number };
}

export interface DoseSnooze {
  /** The date of the scheduled dose. */
  date: LocalDate;
  untilMs: number;
}

export interface ReminderInput {
  settings: ReminderSettings;
  history: DoseHistory;
  snooze: DoseSnooze | null;
  hasFluidLimit: boolean;
  lastWeightDate: LocalDate | null;
  nowMs: number;
  timeZone: string;
}

interface PlanContext extends ReminderInput {
  today: LocalDate;
  summary: DoseSummary | null;
}

function listUnfilledDoses({
  summary,
  today,
  timeZone,
}: PlanContext): { date: LocalDate; atMs: number }[] {
  if (!summary?.nextDose) return [];
  const { medication, nextDose } = summary;
  const firstDate = nextDose.date > today ? nextDose.date : today;
  const lastDate = addDaysToDate(firstDate, getIntervalDays(medication) * DOSE_REMINDER_COUNT - 1);
  return listUpcomingDoseDates(medication, nextDose, today, lastDate).map((date) => ({
    date,
    atMs: getInstantMs(date, medication.doseTime, timeZone),
  }));
}

function planDoseReminders(context: PlanContext): PlannedReminder[] {
  const { settings, summary, snooze } = context;
  if (!settings.isDoseReminderOn || !summary?.nextDose) return [];
  const doses = listUnfilledDoses(context);
  const isSnoozedDoseUnfilled = snooze !== null && snooze.date >= summary.nextDose.date;
  const occurrences = isSnoozedDoseUnfilled
    ? [
        { date: snooze.date, atMs: snooze.untilMs },
        ...doses.filter(({ date }) => date !== snooze.date),
      ]
    : doses;
  const { medication, currentDoseMg } = summary;
  const text = createDoseReminderText(medication, currentDoseMg, settings.isMedicineNameShown);
  return occurrences.map(({ date, atMs }) => ({
    id: `dose-${date}`,
    kind: 'dose',
    date,
    atMs,
    dose: { medicationId: medication.id, doseMg: currentDoseMg },
    ...text,
  }));
}

/** A step is announced on the day before it starts, at the time of the dose. */
function planTitrationReminders(context: PlanContext): PlannedReminder[] {
  const { settings, history, summary, today, timeZone } = context;
  if (!settings.isTitrationReminderOn || !summary?.nextDose) return [];
  const { medication } = summary;
  const isUpcoming = (step: TitrationStep): boolean =>
    step.medicationId === medication.id &&
    step.startDate > today &&
    step.startDate > medication.startDate;
  return history.titrationSteps
    .filter(isUpcoming)
    .sort((first, second) => first.startDate.localeCompare(second.startDate))
    .slice(0, TITRATION_REMINDER_COUNT)
    .map((step) => ({
      id: `titration-${step.id}`,
      kind: 'titration',
      date: step.startDate,
      atMs: getInstantMs(addDaysToDate(step.startDate, -1), medication.doseTime, timeZone),
      ...createTitrationReminderText(medication, step, settings.isMedicineNameShown),
    }));
}

function planWeighInReminders(context: PlanContext): PlannedReminder[] {
  const { settings, lastWeightDate, today, timeZone } = context;
  if (!settings.isWeighInReminderOn) return [];
  return listDates(today, WEIGH_IN_DAY_COUNT)
    .filter((date) => getWeekday(date) === settings.weighInWeekday && date !== lastWeightDate)
    .map((date) => ({
      id: `weigh-in-${date}`,
      kind: 'weighIn',
      date,
      atMs: getInstantMs(date, settings.weighInTime, timeZone),
      ...WEIGH_IN_REMINDER_TEXT,
    }));
}

/** Returns, in order, the instants of the last logged, the snoozed and the scheduled semaglutide tablets. */
function listFastingStartsMs(context: PlanContext): number[] {
  const { history, summary, snooze } = context;
  const isOnTablets = summary !== null && isSemaglutideTablet(summary.medication);
  const expectedMs = isOnTablets
    ? [snooze?.untilMs ?? null, ...listUnfilledDoses(context).map(({ atMs }) => atMs)]
    : [];
  return [findLastTabletAtMs(history), ...expectedMs]
    .filter((atMs) => atMs !== null)
    .sort((first, second) => first - second);
}

function deferPastFasting(atMs: number, fastingStartsMs: readonly number[]): number {
  let deferredMs = atMs;
  for (const startMs of fastingStartsMs) {
    const endMs = startMs + TABLET_FASTING_MS;
    if (deferredMs >= startMs && deferredMs < endMs) deferredMs = endMs;
  }
  return deferredMs;
}

function planWaterReminders(context: PlanContext): PlannedReminder[] {
  const { settings, hasFluidLimit, today, timeZone } = context;
  if (!settings.isWaterReminderOn || hasFluidLimit) return [];
  const fastingStartsMs = listFastingStartsMs(context);
  const times = [...settings.waterTimes].sort();
  // Keyed by instant: two times that are deferred to the end of one fast become one reminder.
  const remindersByInstant = new Map<number, PlannedReminder>();
  for (const date of listDates(today, WATER_DAY_COUNT)) {
    for (const time of times) {
      const atMs = deferPastFasting(getInstantMs(date, time, timeZone), fastingStartsMs);
      const id = `water-${date}-${time}`;
      remindersByInstant.set(atMs, { id, kind: 'water', date, atMs, ...WATER_REMINDER_TEXT });
    }
  }
  return [...remindersByInstant.values()];
}

/**
 * Returns every notification that should be pending at `nowMs`, soonest first. Where the limit
 * applies, doses take priority, then titration steps, weigh-ins and water.
 */
export function planReminders(input: ReminderInput): PlannedReminder[] {
  const { history, nowMs, timeZone } = input;
  const context: PlanContext = {
    ...input,
    today: getLocalDate(nowMs, timeZone),
    summary: summarizeDoses(history, nowMs, timeZone),
  };
  return [
    ...planDoseReminders(context),
    ...planTitrationReminders(context),
    ...planWeighInReminders(context),
    ...planWaterReminders(context),
  ]
    .filter((reminder) => reminder.atMs > nowMs)
    .slice(0, MAX_PENDING_REMINDER_COUNT)
    .sort((first, second) => first.atMs - second.atMs);
}
