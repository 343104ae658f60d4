import { z } from 'zod';

import { localTimeSchema, weekdaySchema } from './fields';

export const reminderSettingsSchema = z.object({
  id: z.literal('reminderSettings'),
  isDoseReminderOn: z.boolean(),
  isTitrationReminderOn: z.boolean(),
  isWaterReminderOn: z.boolean(),
  waterTimes: z.array(localTimeSchema).max(12),
  isWeighInReminderOn: z.boolean(),
  weighInWeekday: weekdaySchema,
  weighInTime: localTimeSchema,
  isMedicineNameShown: z.boolean(),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;
