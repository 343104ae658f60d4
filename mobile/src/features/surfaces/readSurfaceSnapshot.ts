import { buildSurfaceSnapshot, getLocalDate, type SurfaceSnapshot } from '@evenweek/domain';

import { readLocalValue } from '@/db/localValues';
import type { Topic } from '@/db/store';
import { DOSE_TOPICS, readDoseHistory } from '@/features/dose/queries';
import { readIntake } from '@/features/intake/queries';
import { readTargets, TARGET_TOPICS } from '@/features/profile/queries';

import { EXTERNAL_DOSE_STATE, EXTERNAL_DOSE_TOPIC } from './pendingDoses';
import type { MemberContext } from './submitExternalDose';

export const SNAPSHOT_TOPICS: readonly Topic[] = [
  ...DOSE_TOPICS,
  ...TARGET_TOPICS,
  'mealLog',
  EXTERNAL_DOSE_TOPIC,
];

export async function readSurfaceSnapshot({
  store: { db },
  accountId,
  timeZone,
}: MemberContext): Promise<SurfaceSnapshot> {
  const nowMs = Date.now();
  const today = getLocalDate(nowMs, timeZone);
  const [history, intake, targets, { pendingDoses }] = await Promise.all([
    readDoseHistory(db),
    readIntake(db, today),
    readTargets(db, today),
    readLocalValue(db, EXTERNAL_DOSE_STATE),
  ]);
  return buildSurfaceSnapshot({
    accountId,
    history,
    proteinTodayG: intake.proteinG,
    proteinTargetG: targets?.proteinG ?? null,
    hasPendingDose: pendingDoses.length > 0,
    nowMs,
    timeZone,
  });
}
