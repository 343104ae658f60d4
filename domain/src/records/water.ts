import { z } from 'zod';

import { RANGES } from '../quantities';
import { createNumberSchema, instantSchema, localDateSchema, recordIdSchema } from './fields';

export const waterLogSchema = z.object({
  id: recordIdSchema,
  atMs: instantSchema,
  localDate: localDateSchema,
  ml: createNumberSchema(RANGES.waterLogMl),
});
export type WaterLog = z.infer<typeof waterLogSchema>;
