import type { z } from 'zod';

import { chatMessageSchema, memoryItemSchema } from './coach';
import { doseLogSchema, medicationSchema, titrationStepSchema } from './dose';
import { favouriteMealSchema, mealLogSchema } from './meal';
import { cycleLogSchema, groceryItemSchema, planDaySchema } from './plan';
import { preferencesSchema, profileSchema, targetOverridesSchema } from './profile';
import { measurementSchema, reportSchema, symptomLogSchema } from './progress';
import { reminderSettingsSchema } from './reminders';
import { waterLogSchema } from './water';

/** Every record type that syncs. Each has a table in SQLite and one in PostgreSQL. */
export const RECORD_SCHEMAS = {
  profile: profileSchema,
  targetOverrides: targetOverridesSchema,
  preferences: preferencesSchema,
  reminderSettings: reminderSettingsSchema,
  medication: medicationSchema,
  titrationStep: titrationStepSchema,
  doseLog: doseLogSchema,
  mealLog: mealLogSchema,
  favouriteMeal: favouriteMealSchema,
  waterLog: waterLogSchema,
  symptomLog: symptomLogSchema,
  measurement: measurementSchema,
  report: reportSchema,
  planDay: planDaySchema,
  groceryItem: groceryItemSchema,
  cycleLog: cycleLogSchema,
  chatMessage: chatMessageSchema,
  memoryItem: memoryItemSchema,
} as const;

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Type extends RecordType> = z.infer<(typeof RECORD_SCHEMAS)[Type]>;
export type AnyRecord = RecordOf<RecordType>;

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as [RecordType, ...RecordType[]];

/** A request to store or delete one record. `data` is null for a deletion. */
export interface RecordWrite {
  type: RecordType;
  id: string;
  data: AnyRecord | null;
}

export function createSave<Type extends RecordType>(
  type: Type,
  record: RecordOf<Type>,
): RecordWrite {
  return { type, id: record.id, data: record };
}

export function createDeletion(type: RecordType, id: string): RecordWrite {
  return { type, id, data: null };
}

/** Returns a string that identifies a record across all record types. */
export function getRecordKey({ type, id }: { type: string; id: string }): string {
  return `${type}/${id}`;
}

/** Describes validation issues in one line that names each field. */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .map((issue) => `${issue.path.join('.') || 'data'}: ${issue.message}`)
    .join('; ');
}
