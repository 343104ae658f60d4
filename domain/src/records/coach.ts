import { z } from 'zod';

import { createTextSchema, instantSchema, nameSchema, recordIdSchema } from './fields';
import { DIETS } from '../food/foodOptions';
import { MAX_MEMORY_LENGTH } from '../quantities';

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

const memoryTextSchema = createTextSchema(MAX_MEMORY_LENGTH).min(1);

/** Something that a reply offers beside its text. Nothing but `memorySaved` has happened yet. */
export const replyActionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('call'),
    label: nameSchema,
    phoneNumber: z.string().regex(/^[\d -]{3,20}$/),
  }),
  z.object({ type: z.literal('ask'), question: createTextSchema(200) }),
  z.object({ type: z.literal('memorySaved'), memoryId: recordIdSchema, text: memoryTextSchema }),
  z.object({ type: z.literal('addAllergy'), allergy: nameSchema }),
  z.object({ type: z.literal('setDiet'), diet: z.enum(DIETS) }),
  z.object({ type: z.literal('confirmPregnancy') }),
]);
export type ReplyAction = z.infer<typeof replyActionSchema>;

export const MAX_REPLY_ACTION_COUNT = 20;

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
  actions: z.array(replyActionSchema).max(MAX_REPLY_ACTION_COUNT).nullish(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const memoryItemSchema = z.object({
  id: recordIdSchema,
  text: memoryTextSchema,
  source: z.enum(['user', 'coach']),
  createdAtMs: instantSchema,
  updatedAtMs: instantSchema,
});
export type MemoryItem = z.infer<typeof memoryItemSchema>;
