export const PLAN_TAGS = ['gentle', 'standard', 'full'] as const;
export type PlanTag = (typeof PLAN_TAGS)[number];

const GENTLE_NAUSEA_LOG_COUNT = 3;

export interface PlanTagInput {
  isDailyMedicine: boolean;
  /** Null when no dose has been logged. */
  daysSinceShot: number | null;
  /** Nausea logs in the last 7 days. */
  nauseaLogCount: number;
  isPregnantOrBreastfeeding: boolean;
}

export function getPlanTag(input: PlanTagInput): PlanTag {
  const tag = getAppetiteTag(input);
  return tag === 'gentle' && input.isPregnantOrBreastfeeding ? 'standard' : tag;
}

function getAppetiteTag({ isDailyMedicine, daysSinceShot, nauseaLogCount }: PlanTagInput): PlanTag {
  if (isDailyMedicine) return nauseaLogCount >= GENTLE_NAUSEA_LOG_COUNT ? 'gentle' : 'standard';
  if (daysSinceShot === null) return 'standard';
  if (daysSinceShot <= 1) return 'gentle';
  return daysSinceShot <= 4 ? 'standard' : 'full';
}
