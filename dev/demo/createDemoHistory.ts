import {
  addDaysToDate,
  createSave,
  DEFAULT_HALF_LIFE_HOURS,
  DEFAULT_PREFERENCES,
  getInstantMs,
  getLocalDate,
  getWeekday,
  INJECTION_SITES,
  listDates,
  roundTo,
  sumNutrients,
  type LocalDate,
  type MeasurementType,
  type RecordWrite,
  type Symptom,
} from '@evenweek/domain';

import { DEMO_MEAL_TIMES } from './demoMeals';

export interface DemoOptions {
  nowMs: number;
  timeZone: string;
  weekCount: number;
}

interface DemoDay {
  date: LocalDate;
  /** Days since the first dose. */
  index: number;
  getAtMs: (time: string) => number;
}

const MEDICATION_ID = 'demo-medication';
const DOSE_TIME = '09:00';
const DAYS_SINCE_LAST_DOSE = 2;
const SECOND_STEP_DAY_INDEX = 56;
const WATER_TIMES = ['07:15', '09:30', '11:00', '13:30', '15:00', '17:00', '19:30', '21:00'];
/** The probability of nausea on each day since the shot. */
const NAUSEA_PROBABILITIES = [0.35, 0.8, 0.3, 0.1, 0.05, 0, 0];

/** Returns a repeatable value in [0, 1) for a day and a `salt` that separates its uses. */
function getNoise(dayIndex: number, salt: number): number {
  const value = Math.sin(dayIndex * 12.9898 + salt * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

function createSetup(
  { nowMs, timeZone }: DemoOptions,
  startDate: LocalDate,
  lastDoseDate: LocalDate,
): RecordWrite[] {
  const createdAtMs = getInstantMs(startDate, '08:00', timeZone);
  const secondStepDate = addDaysToDate(startDate, SECOND_STEP_DAY_INDEX);
  const steps = [
    { doseMg: 2.5, startDate },
    { doseMg: 5, startDate: secondStepDate },
    {
      doseMg: 7.5,
      startDate: addDaysToDate(lastDoseDate > secondStepDate ? lastDoseDate : secondStepDate, 14),
    },
  ];
  const memories = [
    'I walk the dog every morning',
    'I do strength training on Tuesdays and Fridays',
  ];
  return [
    createSave('profile', {
      id: 'profile',
      sex: 'female',
      birthYear: 1982,
      heightCm: 168,
      goalWeightKg: 75,
      cycleTracking: true,
      isPregnantOrBreastfeeding: false,
      hasProteinLimit: false,
      hasFluidLimit: false,
      weightUnit: 'kg',
      lengthUnit: 'cm',
      volumeUnit: 'ml',
      timeZone,
      region: 'GB',
      disclaimerAcceptedAtMs: createdAtMs,
    }),
    createSave('preferences', {
      ...DEFAULT_PREFERENCES,
      cuisines: ['mediterranean', 'japanese', 'thai'],
      allergies: ['peanut'],
      dislikes: ['olives'],
    }),
    createSave('medication', {
      id: MEDICATION_ID,
      productId: 'mounjaro',
      name: 'Mounjaro',
      ingredient: 'tirzepatide',
      route: 'injection',
      halfLifeHours: DEFAULT_HALF_LIFE_HOURS.tirzepatide,
      initialDoseMg: 2.5,
      frequency: 'weekly',
      shotWeekday: getWeekday(startDate),
      intervalDays: 7,
      doseTime: DOSE_TIME,
      startDate,
      scheduleStartDate: startDate,
      pausedDate: null,
      endDate: null,
      createdAtMs,
    }),
    ...steps.map((step, index) =>
      createSave('titrationStep', {
        id: `demo-step-${index}`,
        medicationId: MEDICATION_ID,
        ...step,
      }),
    ),
    ...memories.map((text, index) =>
      createSave('memoryItem', {
        id: `demo-memory-${index}`,
        text,
        source: 'coach',
        createdAtMs: nowMs,
        updatedAtMs: nowMs,
      }),
    ),
  ];
}

function createDoses({ date, index, getAtMs }: DemoDay): RecordWrite[] {
  if (index % 7 !== 0) return [];
  const site = INJECTION_SITES[(index / 7 + 1) % INJECTION_SITES.length] ?? null;
  const doseMg = index < SECOND_STEP_DAY_INDEX ? 2.5 : 5;
  return [
    createSave('doseLog', {
      id: `demo-dose-${date}`,
      medicationId: MEDICATION_ID,
      takenAtMs: getAtMs(DOSE_TIME),
      localDate: date,
      scheduledDate: date,
      doseMg,
      site,
      note: null,
      source: 'app',
    }),
  ];
}

function createMeals({ date, index, getAtMs }: DemoDay, nowMs: number): RecordWrite[] {
  return DEMO_MEAL_TIMES.flatMap(({ time, meals }, timeIndex) => {
    const meal = meals[Math.floor(getNoise(index, timeIndex) * meals.length)];
    const eatenAtMs = getAtMs(time);
    if (!meal || eatenAtMs > nowMs) return [];
    return createSave('mealLog', {
      id: `demo-meal-${date}-${timeIndex}`,
      eatenAtMs,
      localDate: date,
      source: 'text',
      photoUrl: null,
      mealId: null,
      ...meal,
      ...sumNutrients(meal.items),
    });
  });
}

function createWater({ date, index, getAtMs }: DemoDay, nowMs: number): RecordWrite[] {
  return WATER_TIMES.flatMap((time, timeIndex) => {
    const atMs = getAtMs(time);
    if (atMs > nowMs || getNoise(index, 10 + timeIndex) < 0.15) return [];
    return createSave('waterLog', {
      id: `demo-water-${date}-${timeIndex}`,
      atMs,
      localDate: date,
      ml: timeIndex % 2 === 0 ? 250 : 500,
    });
  });
}

function createSymptoms({ date, index, getAtMs }: DemoDay, nowMs: number): RecordWrite[] {
  const probabilities: [Symptom, number][] = [
    ['nausea', NAUSEA_PROBABILITIES[index % 7] ?? 0],
    ['fatigue', index % 7 <= 2 ? 0.3 : 0.05],
    ['constipation', 0.08],
    ['reflux', 0.05],
  ];
  const atMs = getAtMs('14:10');
  return probabilities.flatMap(([symptom, probability], symptomIndex) => {
    if (atMs > nowMs || getNoise(index, 20 + symptomIndex) >= probability) return [];
    return createSave('symptomLog', {
      id: `demo-${symptom}-${date}`,
      atMs,
      localDate: date,
      symptom,
      severity: getNoise(index, 30) < 0.3 ? 2 : 1,
      note: null,
    });
  });
}

function createMeasurements({ date, index, getAtMs }: DemoDay): RecordWrite[] {
  const progress = 1 - Math.exp(-index / 190);
  const series: { type: MeasurementType; intervalDays: number; value: number }[] = [
    {
      type: 'weight_kg',
      intervalDays: 3,
      value: roundTo(95.2 - 19 * progress + getNoise(index, 40) - 0.5, 1),
    },
    { type: 'waist_cm', intervalDays: 14, value: Math.round(104 - 20 * progress) },
    { type: 'strength_kg', intervalDays: 14, value: Math.round(35 + 20 * progress) },
    {
      type: 'steps',
      intervalDays: 2,
      value: Math.round(5000 + 4000 * progress + 3000 * getNoise(index, 41)),
    },
  ];
  return series
    .filter(({ intervalDays }) => index % intervalDays === 0)
    .map(({ type, value }) =>
      createSave('measurement', {
        id: `demo-${type}-${date}`,
        localDate: date,
        createdAtMs: getAtMs('00:00'),
        type,
        value,
      }),
    );
}

function createPeriods({ date, index }: DemoDay, today: LocalDate): RecordWrite[] {
  if (index % 29 !== 12) return [];
  const periodEnd = addDaysToDate(date, 4);
  return [
    createSave('cycleLog', {
      id: `demo-period-${date}`,
      periodStart: date,
      periodEnd: periodEnd <= today ? periodEnd : null,
    }),
  ];
}

/** Creates the records of a member who has taken `weekCount` weekly doses, the last one two days ago. */
export function createDemoHistory(options: DemoOptions): RecordWrite[] {
  const { nowMs, timeZone, weekCount } = options;
  const today = getLocalDate(nowMs, timeZone);
  const dayCount = (weekCount - 1) * 7 + DAYS_SINCE_LAST_DOSE + 1;
  const startDate = addDaysToDate(today, 1 - dayCount);
  const logs = listDates(startDate, dayCount).flatMap((date, index) => {
    const day: DemoDay = { date, index, getAtMs: (time) => getInstantMs(date, time, timeZone) };
    return [
      ...createDoses(day),
      ...createMeals(day, nowMs),
      ...createWater(day, nowMs),
      ...createSymptoms(day, nowMs),
      ...createMeasurements(day),
      ...createPeriods(day, today),
    ];
  });
  return [...createSetup(options, startDate, addDaysToDate(today, -DAYS_SINCE_LAST_DOSE)), ...logs];
}
