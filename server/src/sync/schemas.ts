import { recordIdSchema, RECORD_TYPES, REVISION_PATTERN } from '@evenweek/domain';
import { z } from 'zod';

const changeFields = {
  id: recordIdSchema,
  revision: z.string().regex(REVISION_PATTERN),
  data: z
    .record(z.string(), z.unknown())
    .nullable()
    .describe('The whole record, or null for a deletion'),
};

/** `type` and `data` are validated for each change, so that one invalid record does not block the batch. */
const pushedChangeSchema = z.object({ type: z.string().max(64), ...changeFields });
export type PushedChange = z.infer<typeof pushedChangeSchema>;

export const pushRequestSchema = z.object({ changes: z.array(pushedChangeSchema) });

const rejectionSchema = z.object({
  type: z.string(),
  id: z.string(),
  revision: z.string(),
  reason: z.string(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

export const pushResponseSchema = z.object({
  rejections: z
    .array(rejectionSchema)
    .describe('Every change that is not listed here is acknowledged'),
});

export const pullRequestSchema = z.object({ since: z.coerce.number().int().min(0).default(0) });

export const pullResponseSchema = z.object({
  changes: z.array(z.object({ type: z.enum(RECORD_TYPES), ...changeFields, id: z.string() })),
  cursor: z.int(),
  hasMore: z.boolean(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
