import type { RecordOf, RecordType } from '@evenweek/domain';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { chatMessages, memoryItems } from './tables/coach';
import { doseLogs, medications, titrationSteps } from './tables/dose';
import { favouriteMeals, mealLogs } from './tables/meal';
import { cycleLogs, groceryItems, planDays } from './tables/plan';
import { preferences, profiles, targetOverrides } from './tables/profile';
import { measurements, reports, symptomLogs } from './tables/progress';
import { reminderSettings } from './tables/reminders';
import { waterLogs } from './tables/water';

export type RecordTable = SQLiteTable & { id: SQLiteColumn };

/** The table of each record type. The annotation makes a missing column a compile error. */
export const RECORD_TABLES: {
  [Type in RecordType]: RecordTable & { $inferSelect: RecordOf<Type> };
} = {
  profile: profiles,
  targetOverrides,
  preferences,
  reminderSettings,
  medication: medications,
  titrationStep: titrationSteps,
  doseLog: doseLogs,
  mealLog: mealLogs,
  favouriteMeal: favouriteMeals,
  waterLog: waterLogs,
  symptomLog: symptomLogs,
  measurement: measurements,
  report: reports,
  planDay: planDays,
  groceryItem: groceryItems,
  cycleLog: cycleLogs,
  chatMessage: chatMessages,
  memoryItem: memoryItems,
};
