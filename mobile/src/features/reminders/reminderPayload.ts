import { REMINDER_KINDS, type PlannedReminder } from '@evenweek/domain';
import { z } from 'zod';

const payloadSchema = z.object({
  accountId: z.string(),
  kind: z.enum(REMINDER_KINDS),
  date: z.string(),
  atMs: z.number(),
  dose: z.object({ medicationId: z.string(), doseMg: z.number() }).optional(),
});
export type ReminderPayload = z.infer<typeof payloadSchema>;

/** Holds the whole reminder, so that equal payloads mean equal notifications. */
export function createPayload(reminder: PlannedReminder, accountId: string): string {
  return JSON.stringify({ ...reminder, accountId });
}

/** Returns null for a notification that is not a reminder. */
export function parsePayload(payload: string): ReminderPayload | null {
  return payload === '' ? null : (payloadSchema.safeParse(JSON.parse(payload)).data ?? null);
}
