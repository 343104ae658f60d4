import { summarizeDoses, type DoseHistory, type DoseSummary } from '../dose';
import { sumNutrients, type NutrientTotals } from '../meal/nutrientTotals';
import { getPlanTag, type PlanTag } from '../plan/planTag';
import { getDefaultUnits, sumBy, type Units } from '../quantities';
import type {
  MealLog,
  Measurement,
  Profile,
  SymptomLog,
  TargetOverrides,
  WaterLog,
} from '../records';
import { resolveTargets, type Targets } from '../targets';
import { addDaysToDate, getLocalDate, type LocalDate } from '../time';

export const COACH_CONTEXT_DAY_COUNT = 7;

/** The rows that phone and server each read before Nora answers. Logs cover `getCoachContextStart` to today. */
export interface CoachRecords extends DoseHistory {
  profile: Profile | null;
  targetOverrides: Omit<TargetOverrides, 'id'>;
  meals: readonly Pick<MealLog, 'localDate' | 'title' | 'proteinG' | 'fibreG' | 'kcal'>[];
  waterLogs: readonly Pick<WaterLog, 'localDate' | 'ml'>[];
  symptoms: readonly SymptomLog[];
  latestWeight: Pick<Measurement, 'localDate' | 'value'> | null;
}

export interface MemberSnapshot {
  today: LocalDate;
  units: Units;
  profile: Profile | null;
  /** Null until onboarding has synced. */
  targets: Targets | null;
  doseSummary: DoseSummary | null;
  planTag: PlanTag;
  todayTotals: NutrientTotals & { waterMl: number; mealCount: number };
  /** Over the last 7 finished days that have a meal; null when there is none. */
  proteinAverage: { proteinG: number; dayCount: number } | null;
  /** Of the last 7 days, today included. */
  symptoms: readonly SymptomLog[];
  latestWeight: CoachRecords['latestWeight'];
}

export function getCoachContextStart(today: LocalDate): LocalDate {
  return addDaysToDate(today, -COACH_CONTEXT_DAY_COUNT);
}

/** A day with no meal is unknown rather than zero, and today is left out because it is unfinished. */
function averageProtein(
  meals: CoachRecords['meals'],
  today: LocalDate,
): MemberSnapshot['proteinAverage'] {
  const startDate = getCoachContextStart(today);
  const pastMeals = meals.filter(({ localDate }) => localDate >= startDate && localDate < today);
  const dayCount = new Set(pastMeals.map((meal) => meal.localDate)).size;
  if (dayCount === 0) return null;
  return { proteinG: sumBy(pastMeals, (meal) => meal.proteinG) / dayCount, dayCount };
}

export function createMemberSnapshot(
  records: CoachRecords,
  nowMs: number,
  timeZone: string,
): MemberSnapshot {
  const { profile, latestWeight } = records;
  const today = getLocalDate(nowMs, timeZone);
  const startDate = getCoachContextStart(today);
  const doseSummary = summarizeDoses(records, nowMs, timeZone);
  const todayMeals = records.meals.filter((meal) => meal.localDate === today);
  const todayWaterLogs = records.waterLogs.filter((log) => log.localDate === today);
  const symptoms = records.symptoms.filter(
    ({ localDate }) => localDate > startDate && localDate <= today,
  );
  return {
    today,
    units: profile ?? getDefaultUnits(null),
    profile,
    targets:
      profile &&
      resolveTargets(
        { profile, weightKg: latestWeight?.value ?? null, today },
        records.targetOverrides,
      ),
    doseSummary,
    planTag: getPlanTag({
      isDailyMedicine: doseSummary?.medication.frequency === 'daily',
      daysSinceShot: doseSummary?.daysSinceShot ?? null,
      nauseaLogCount: symptoms.filter((log) => log.symptom === 'nausea').length,
      isPregnantOrBreastfeeding: profile?.isPregnantOrBreastfeeding ?? false,
    }),
    todayTotals: {
      ...sumNutrients(todayMeals),
      waterMl: sumBy(todayWaterLogs, (log) => log.ml),
      mealCount: todayMeals.length,
    },
    proteinAverage: averageProtein(records.meals, today),
    symptoms,
    latestWeight,
  };
}
