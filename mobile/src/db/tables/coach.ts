import { REPLY_TYPES, type EvidenceSource, type ReplyAction } from '@evenweek/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const chatMessages = sqliteTable(
  'chat_messages',
  {
    id: text().primaryKey(),
    role: text({ enum: ['user', 'coach'] }).notNull(),
    channel: text({ enum: ['text', 'voice'] }).notNull(),
    text: text().notNull(),
    createdAtMs: integer().notNull(),
    replyType: text({ enum: REPLY_TYPES }),
    topicId: text(),
    sources: text({ mode: 'json' }).$type<EvidenceSource[]>().notNull(),
    isInterrupted: integer({ mode: 'boolean' }).notNull(),
    actions: text({ mode: 'json' }).$type<ReplyAction[]>(),
  },
  (table) => [index('chat_messages_created_at_ms').on(table.createdAtMs)],
);

export const memoryItems = sqliteTable('memory_items', {
  id: text().primaryKey(),
  text: text().notNull(),
  source: text({ enum: ['user', 'coach'] }).notNull(),
  createdAtMs: integer().notNull(),
  updatedAtMs: integer().notNull(),
});
