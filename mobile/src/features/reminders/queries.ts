import {
  createSave,
  DEFAULT_REMINDER_SETTINGS,
  type DoseSnooze,
  type ReminderInput,
  type ReminderSettings,
} from '@evenweek/domain';
import { eq, max } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { readLocalValue, type LocalValue } from '@/db/localValues';
import type { Store, Topic } from '@/db/store';
import { measurements } from '@/db/tables/progress';
import { reminderSettings } from '@/db/tables/reminders';
import { useLocalQuery } from '@/db/useLocalQuery';
import { DOSE_TOPICS, readDoseHistory } from '@/features/dose/queries';
import { readProfile } from '@/features/profile/queries';

/** `reminderAtMs` identifies the notification that was snoozed, so that a repeated response has no effect. */
export const DOSE_SNOOZE: LocalValue<(DoseSnooze & { reminderAtMs: number }) | null> = {
  key: 'doseSnooze',
  defaultValue: null,
};

/** Everything in the store that the plan depends on. */
export const REMINDER_TOPICS: readonly Topic[] = [
  ...DOSE_TOPICS,
  'reminderSettings',
  'profile',
  'measurement',
  `value:${DOSE_SNOOZE.key}`,
];

async function readReminderSettings(db: Database): Promise<ReminderSettings> {
  const [row] = await db.select().from(reminderSettings);
  return row ?? DEFAULT_REMINDER_SETTINGS;
}

export function useReminderSettings(): ReminderSettings | undefined {
  return useLocalQuery({
    key: ['reminderSettings'],
    topics: ['reminderSettings'],
    read: readReminderSettings,
  });
}

export function hasActiveReminders(settings: ReminderSettings): boolean {
  return (
    settings.isDoseReminderOn ||
    settings.isTitrationReminderOn ||
    settings.isWaterReminderOn ||
    settings.isWeighInReminderOn
  );
}

export async function updateReminderSettings(
  store: Store,
  patch: Partial<ReminderSettings>,
): Promise<void> {
  await store.writeRecords(async (transaction) => [
    createSave('reminderSettings', { ...(await readReminderSettings(transaction)), ...patch }),
  ]);
}

/** Returns null when every reminder is off. */
export async function readReminderInput(
  db: Database,
): Promise<Omit<ReminderInput, 'nowMs' | 'timeZone'> | null> {
  const settings = await readReminderSettings(db);
  if (!hasActiveReminders(settings)) return null;
  const [lastWeight] = await db
    .select({ date: max(measurements.localDate) })
    .from(measurements)
    .where(eq(measurements.type, 'weight_kg'));
  return {
    settings,
    history: await readDoseHistory(db),
    snooze: await readLocalValue(db, DOSE_SNOOZE),
    hasFluidLimit: (await readProfile(db))?.hasFluidLimit ?? false,
    lastWeightDate: lastWeight?.date ?? null,
  };
}
