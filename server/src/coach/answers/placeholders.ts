import {
  countDaysBetween,
  describeEmergencyNumber,
  formatCount,
  formatGrams,
  formatNumber,
  formatVolume,
  formatWeight,
  getCurrentLevel,
  getCycleStatus,
  getDoseNoun,
  type CycleStatus,
} from '@evenweek/domain';

import {
  listRecentNotes,
  quoteLatestNote,
  summarizeMemories,
  summarizeProgress,
  summarizeSymptoms,
  summarizeWeek,
} from './summaries';
import type { CoachContext } from '../readCoachContext';

/** Computes a value on demand. Null means that it is unknown, and its sentence is left out. */
export type Placeholders = Record<string, () => string | null>;

const MINIMUM_REPORTED_LOSS_KG = 0.1;
const PHASE_TEXT: Record<CycleStatus['phase'], string | null> = {
  period: 'on your period now',
  follicular: 'in the first half of your cycle now',
  luteal: 'in that stretch now',
  unknown: null,
};

function formatKnown<Value>(
  value: Value | null | undefined,
  format: (value: Value) => string,
): string | null {
  return value === null || value === undefined ? null : format(value);
}

function formatKcal(kcal: number): string {
  return `${formatNumber(kcal)} kcal`;
}

function createMedicinePlaceholders(context: CoachContext): Placeholders {
  const { doseSummary, today } = context.snapshot;
  const medication = doseSummary?.medication;
  const getLevel = (): ReturnType<typeof getCurrentLevel> =>
    getCurrentLevel(context, context.nowMs, context.timeZone);
  const weekCount = medication ? Math.floor(countDaysBetween(medication.startDate, today) / 7) : 0;
  return {
    medicine: () => medication?.name ?? 'your medicine',
    shot: () => getDoseNoun(medication?.route ?? 'injection'),
    weeksOnMedicine: () =>
      weekCount > 0 && medication?.endDate === null ? formatCount(weekCount, 'week') : null,
    daysSinceShot: () =>
      formatKnown(doseSummary?.daysSinceShot, (days) =>
        days === 0 ? 'less than a day' : formatCount(days, 'day'),
      ),
    halfLife: () =>
      formatKnown(medication?.halfLifeHours, (hours) =>
        hours % 24 === 0 ? formatCount(hours / 24, 'day') : formatCount(hours, 'hour'),
      ),
    levelPercent: () => formatKnown(getLevel(), ({ percent }) => `${formatNumber(percent)}%`),
    levelTrend: () => getLevel()?.trend ?? null,
  };
}

function createWeightPlaceholders(context: CoachContext): Placeholders {
  const { firstWeight, latestWeight, profile, snapshot } = context;
  const format = (weightKg: number): string => formatWeight(weightKg, snapshot.units.weightUnit);
  const isGoalActive = profile !== null && !profile.isPregnantOrBreastfeeding;
  const keepPositive = (weightKg: number): number | null =>
    isGoalActive && weightKg >= MINIMUM_REPORTED_LOSS_KG ? weightKg : null;
  const lostKg =
    firstWeight && latestWeight && keepPositive(firstWeight.value - latestWeight.value);
  const remainingKg =
    profile && latestWeight && keepPositive(latestWeight.value - profile.goalWeightKg);
  return {
    latestWeight: () => formatKnown(latestWeight?.value, format),
    goalWeight: () => (isGoalActive ? format(profile.goalWeightKg) : null),
    weightLost: () => formatKnown(lostKg, format),
    weightLostPercent: () =>
      lostKg && firstWeight ? `${formatNumber((100 * lostKg) / firstWeight.value, 1)}%` : null,
    weightToGoal: () => formatKnown(remainingKg, format),
    progressSummary: () => summarizeProgress(context),
  };
}

function createIntakePlaceholders({ snapshot, preferences }: CoachContext): Placeholders {
  const { targets, todayTotals, proteinAverage, units } = snapshot;
  const formatWater = (volumeMl: number): string => formatVolume(volumeMl, units.volumeUnit);
  // With nothing logged, today's intake is unknown rather than zero.
  const mealTotals = todayTotals.mealCount > 0 ? todayTotals : null;
  const remainingProteinG = (targets?.proteinG ?? 0) - Math.round(todayTotals.proteinG);
  return {
    proteinTarget: () => formatKnown(targets?.proteinG, formatGrams),
    fibreTarget: () => formatKnown(targets?.fibreG, formatGrams),
    waterTarget: () => formatKnown(targets?.waterMl, formatWater),
    kcalTarget: () => formatKnown(targets?.kcal, formatKcal),
    proteinToday: () => formatKnown(mealTotals?.proteinG, formatGrams),
    fibreToday: () => formatKnown(mealTotals?.fibreG, formatGrams),
    kcalToday: () => formatKnown(mealTotals?.kcal, formatKcal),
    waterToday: () => (todayTotals.waterMl > 0 ? formatWater(todayTotals.waterMl) : null),
    proteinLeft: () =>
      remainingProteinG > 0 && !snapshot.profile?.hasProteinLimit
        ? formatGrams(remainingProteinG)
        : null,
    proteinAverage: () => formatKnown(proteinAverage?.proteinG, formatGrams),
    mealsPerDay: () => formatCount(preferences.mealsPerDay, 'meal'),
  };
}

/** The member's own medicine and numbers, by the names that topics use. */
export function createMemberPlaceholders(context: CoachContext): Placeholders {
  const { profile, latestPeriods, snapshot } = context;
  return {
    ...createMedicinePlaceholders(context),
    ...createWeightPlaceholders(context),
    ...createIntakePlaceholders(context),
    emergency: () => describeEmergencyNumber(profile?.region ?? null),
    cyclePhase: () =>
      profile?.cycleTracking
        ? PHASE_TEXT[getCycleStatus(latestPeriods, snapshot.today).phase]
        : null,
    latestNote: () => quoteLatestNote(listRecentNotes(context)),
    symptomSummary: () => summarizeSymptoms(context),
    weekSummary: () => summarizeWeek(context),
    memorySummary: () => summarizeMemories(context),
  };
}
