import { z } from 'zod';

import { localTimeSchema, weekdaySchema } from './fields';

export const MAX_WATER_TIME_COUNT = 12;

export const reminderSettingsSchema = z.object({
  id: z.literal('reminderSettings'),
  isDoseReminderOn: z.boolean(),
  isTitrationReminderOn: z.boolean(),
  isWaterReminderOn: z.boolean(),
  waterTimes: z.array(localTimeSchema).max(MAX_WATER_TIME_COUNT),
  isWeighInReminderOn: z.boolean(),
  weighInWeekday: weekdaySchema,
  weighInTime: localTimeSchema,
  isMedicineNameShown: z.boolean(),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  id: 'reminderSettings',
  isDoseReminderOn: false,
  isTitrationReminderOn: false,
  isWaterReminderOn: false,
  waterTimes: ['10:00', '13:00', '16:00'],
  isWeighInReminderOn: false,
  weighInWeekday: 1,
  weighInTime: '07:30',
  isMedicineNameShown: false,
};
