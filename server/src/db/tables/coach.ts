import { REPLY_TYPES, type EvidenceSource, type ReplyAction } from '@evenweek/domain';
import { boolean, index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineInstant, defineRecordKey } from '../columns';

export const chatMessages = pgTable(
  'chat_messages',
  {
    ...defineRecordKey(),
    role: text({ enum: ['user', 'coach'] }).notNull(),
    channel: text({ enum: ['text', 'voice'] }).notNull(),
    text: text().notNull(),
    createdAtMs: defineInstant().notNull(),
    replyType: text({ enum: REPLY_TYPES }),
    topicId: text(),
    sources: jsonb().$type<EvidenceSource[]>().notNull(),
    isInterrupted: boolean().notNull(),
    actions: jsonb().$type<ReplyAction[]>(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.createdAtMs),
  ],
);

export const memoryItems = pgTable(
  'memory_items',
  {
    ...defineRecordKey(),
    text: text().notNull(),
    source: text({ enum: ['user', 'coach'] }).notNull(),
    createdAtMs: defineInstant().notNull(),
    updatedAtMs: defineInstant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
