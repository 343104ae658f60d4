import {
  DEFAULT_PREFERENCES,
  DEFAULT_TARGET_OVERRIDES,
  resolveTargets,
  type LocalDate,
  type Preferences,
  type Profile,
  type TargetOverrides,
  type Targets,
} from '@evenweek/domain';
import { desc, eq } from 'drizzle-orm';

import { createRequiredContext } from '@/createRequiredContext';
import type { Database } from '@/db/database';
import type { Topic } from '@/db/store';
import { preferences, profiles, targetOverrides } from '@/db/tables/profile';
import { measurements } from '@/db/tables/progress';
import { useLocalQuery } from '@/db/useLocalQuery';
import { useToday } from '@/services/clock';

/** Available on every screen after onboarding. */
export const [ProfileContext, useProfile] = createRequiredContext<Profile>('ProfileContext');

export async function readProfile(db: Database): Promise<Profile | null> {
  const [profile] = await db.select().from(profiles);
  return profile ?? null;
}

export async function readPreferences(db: Database): Promise<Preferences> {
  const [row] = await db.select().from(preferences);
  return row ?? DEFAULT_PREFERENCES;
}

export async function readTargetOverrides(db: Database): Promise<TargetOverrides> {
  const [row] = await db.select().from(targetOverrides);
  return row ?? DEFAULT_TARGET_OVERRIDES;
}

export async function readLatestWeightKg(db: Database): Promise<number | null> {
  const [row] = await db
    .select({ value: measurements.value })
    .from(measurements)
    .where(eq(measurements.type, 'weight_kg'))
    .orderBy(desc(measurements.localDate), desc(measurements.createdAtMs))
    .limit(1);
  return row?.value ?? null;
}

export const TARGET_TOPICS: readonly Topic[] = ['profile', 'targetOverrides', 'measurement'];

/** Returns null before onboarding. */
export async function readTargets(db: Database, today: LocalDate): Promise<Targets | null> {
  const [profile, weightKg, overrides] = await Promise.all([
    readProfile(db),
    readLatestWeightKg(db),
    readTargetOverrides(db),
  ]);
  return profile && resolveTargets({ profile, weightKg, today }, overrides);
}

export function usePreferences(): Preferences | undefined {
  return useLocalQuery({ key: ['preferences'], topics: ['preferences'], read: readPreferences });
}

export function useTargets(): Targets | undefined {
  const today = useToday();
  return (
    useLocalQuery({
      key: ['targets', today],
      topics: TARGET_TOPICS,
      read: (db) => readTargets(db, today),
    }) ?? undefined
  );
}
