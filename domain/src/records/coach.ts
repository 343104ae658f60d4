import { z } from 'zod';

import { MAX_MEMORY_LENGTH } from '../quantities';
import { createTextSchema, instantSchema, nameSchema, recordIdSchema } from './fields';

export const REPLY_TYPES = ['answer', 'prescriber', 'urgent', 'clarify'] as const;
export type ReplyType = (typeof REPLY_TYPES)[number];

export const evidenceSourceSchema = z.object({
  id: nameSchema,
  title: nameSchema,
  detail: createTextSchema(200),
  finding: createTextSchema(1000),
  citation: createTextSchema(300),
  url: createTextSchema(500).nullable(),
});
export type EvidenceSource = z.infer<typeof evidenceSourceSchema>;

export const chatMessageSchema = z.object({
  id: recordIdSchema,
  role: z.enum(['user', 'coach']),
  channel: z.enum(['text', 'voice']),
  text: createTextSchema(8000),
  createdAtMs: instantSchema,
  /** Null for a member's message. */
  replyType: z.enum(REPLY_TYPES).nullable(),
  topicId: nameSchema.nullable(),
  sources: z.array(evidenceSourceSchema).max(10),
  /** True for a spoken reply that was cut short; `text` holds only the words that were played. */
  isInterrupted: z.boolean(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const memoryItemSchema = z.object({
  id: recordIdSchema,
  text: createTextSchema(MAX_MEMORY_LENGTH).min(1),
  source: z.enum(['user', 'coach']),
  createdAtMs: instantSchema,
  updatedAtMs: instantSchema,
});
export type MemoryItem = z.infer<typeof memoryItemSchema>;
