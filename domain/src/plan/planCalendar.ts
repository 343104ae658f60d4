import { findCurrentMedication } from '../dose/doseSummary';
import { getDoseNoun } from '../dose/medicines';
import {
  getDaysSinceShot,
  getIntervalDays,
  getNextDose,
  listUpcomingDoseDates,
} from '../dose/schedule';
import type { DoseLog, Medication, Profile, SymptomLog } from '../records';
import { addDaysToDate, listDates, type LocalDate } from '../time';
import { getCycleStatus, type Period } from './cyclePhase';
import { getPlanTag, type PlanTag } from './planTag';

export const PLAN_DAY_COUNT = 7;

export interface CalendarDay {
  date: LocalDate;
  tag: PlanTag;
  /** Null for a daily medicine, and before the first dose. */
  daysSinceShot: number | null;
  doseNoun: 'shot' | 'dose';
  isDailyMedicine: boolean;
  isLuteal: boolean;
}

export interface PlanCalendarInput {
  today: LocalDate;
  profile: Pick<Profile, 'cycleTracking' | 'isPregnantOrBreastfeeding'>;
  medications: readonly Medication[];
  /** The latest few are sufficient. */
  doses: readonly DoseLog[];
  symptomLogs: readonly Pick<SymptomLog, 'symptom' | 'localDate'>[];
  periods: readonly Period[];
}

/** Tags today and the six days after it. Today counts logged doses; later days also assume scheduled ones. */
export function buildPlanCalendar(input: PlanCalendarInput): CalendarDay[] {
  const { today, profile, doses } = input;
  const medication = findCurrentMedication(input.medications);
  const isDailyMedicine = medication !== null && getIntervalDays(medication) === 1;
  const scheduledDoses = medication ? listScheduledDoses(medication, input) : [];
  const trendStartDate = addDaysToDate(today, 1 - PLAN_DAY_COUNT);
  const nauseaLogCount = input.symptomLogs.filter(
    ({ symptom, localDate }) =>
      symptom === 'nausea' && localDate >= trendStartDate && localDate <= today,
  ).length;
  const { cycleTracking, isPregnantOrBreastfeeding } = profile;

  return listDates(today, PLAN_DAY_COUNT).map((date) => {
    const countedDoses = date === today ? doses : [...doses, ...scheduledDoses];
    const daysSinceShot = isDailyMedicine ? null : getDaysSinceShot(countedDoses, date);
    return {
      date,
      tag: getPlanTag({
        isDailyMedicine,
        daysSinceShot,
        nauseaLogCount,
        isPregnantOrBreastfeeding,
      }),
      daysSinceShot,
      doseNoun: getDoseNoun(medication?.route ?? 'injection'),
      isDailyMedicine,
      isLuteal: cycleTracking && getCycleStatus(input.periods, date).phase === 'luteal',
    };
  });
}

function listScheduledDoses(
  medication: Medication,
  { doses, today }: PlanCalendarInput,
): { localDate: LocalDate }[] {
  const medicationDoses = doses.filter(({ medicationId }) => medicationId === medication.id);
  // Only the date of the next dose is used, and it is the same in every zone.
  const nextDose = getNextDose(medication, medicationDoses, Date.parse(today), 'UTC');
  const lastDate = addDaysToDate(today, PLAN_DAY_COUNT - 1);
  return listUpcomingDoseDates(medication, nextDose, today, lastDate).map((localDate) => ({
    localDate,
  }));
}
