import {
  addDaysToDate,
  ALLERGENS,
  buildPlanCalendar,
  computeTargets,
  CUISINES,
  DAY_MS,
  DIETS,
  type MealTemplate,
  type PlanInput,
} from '@evenweek/domain';
import {
  buildDoseLog,
  buildMedication,
  buildProfile,
  buildSymptomLog,
} from '@evenweek/domain/test';
import fc from 'fast-check';

const TODAY = '2027-01-11';
const NOW_MS = Date.parse(`${TODAY}T09:00Z`);

/** Typed terms, each with a pattern for the foods it must exclude, written apart from the filter. */
export const TYPED_ALLERGIES: Record<string, RegExp> = {
  Kiwi: /kiwi/i,
  strawberries: /strawberr/i,
  'garbanzo beans': /chickpea|hummus|gram flour/i,
  garlic: /garlic/i,
  shrimp: /prawn/i,
};
export const TYPED_DISLIKES: Record<string, RegExp> = {
  mushrooms: /mushroom/i,
  Tomatoes: /tomato/i,
  onion: /onion/i,
  cilantro: /coriander/i,
  eggplant: /aubergine/i,
  tofu: /tofu/i,
  olives: /olives/i,
  lentils: /lentil/i,
  fish: /salmon|cod|tuna|sardine|haddock|fish/i,
  cheese: /cheese|paneer|ricotta/i,
  spinach: /spinach/i,
  chicken: /chicken/i,
};

const memberArbitrary = fc.record({
  sex: fc.constantFrom('female', 'male', 'unspecified'),
  birthYear: fc.integer({ min: 1950, max: 2005 }),
  heightCm: fc.integer({ min: 150, max: 195 }),
  goalBmi: fc.integer({ min: 22, max: 28 }),
  excessKg: fc.integer({ min: 5, max: 50 }),
  isDaily: fc.integer({ min: 0, max: 9 }).map((value) => value === 0),
  nauseaLogCount: fc.integer({ min: 0, max: 5 }),
  daysSinceShot: fc.integer({ min: 0, max: 6 }),
  daysSincePeriod: fc.integer({ min: 0, max: 30 }),
  mealsPerDay: fc.integer({ min: 2, max: 5 }),
  cuisines: fc.subarray([...CUISINES], { maxLength: 3 }),
  diet: fc.oneof(fc.constant('any' as const), fc.constantFrom(...DIETS)),
  allergies: fc.subarray([...ALLERGENS, ...Object.keys(TYPED_ALLERGIES)], { maxLength: 2 }),
  dislikes: fc.subarray(Object.keys(TYPED_DISLIKES), { maxLength: 2 }),
});

/** Returns the plan inputs of `count` members, with up to five restrictions each. */
export function createSeededPlanInputs(meals: readonly MealTemplate[], count: number): PlanInput[] {
  const members = fc.sample(memberArbitrary, { seed: 1, numRuns: count, unbiased: true });
  return members.map((member) => {
    const { sex, birthYear, heightCm, cuisines, allergies, dislikes, diet, mealsPerDay } = member;
    const goalWeightKg = member.goalBmi * (heightCm / 100) ** 2;
    const cycleTracking = sex === 'female';
    const profile = buildProfile({ sex, birthYear, heightCm, goalWeightKg, cycleTracking });
    const takenAtMs = NOW_MS - member.daysSinceShot * DAY_MS;
    const frequency = member.isDaily ? 'daily' : 'weekly';
    const calendar = buildPlanCalendar({
      today: TODAY,
      profile,
      medications: [buildMedication({ frequency, shotWeekday: new Date(takenAtMs).getUTCDay() })],
      doses: [buildDoseLog({ takenAtMs })],
      symptomLogs: Array.from({ length: member.nauseaLogCount }, () => buildSymptomLog()),
      periods: [{ periodStart: addDaysToDate(TODAY, -member.daysSincePeriod), periodEnd: null }],
    });
    return {
      meals,
      calendar,
      preferences: { cuisines, allergies, dislikes, diet, mealsPerDay },
      targets: computeTargets({ profile, weightKg: goalWeightKg + member.excessKg, today: TODAY }),
      hasProteinLimit: false,
      storedDays: [],
      mealLogs: [],
    };
  });
}

export function countRestrictions({ preferences }: PlanInput): number {
  const { allergies, dislikes, diet } = preferences;
  return allergies.length + dislikes.length + (diet === 'any' ? 0 : 1);
}
