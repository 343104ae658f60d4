import type { ChatMessage, EvidenceSource, ReplyAction, ReplyType } from '../records';

export interface CoachReply {
  /** Plain text; a blank line separates paragraphs. */
  text: string;
  replyType: ReplyType;
  topicId: string | null;
  sources: EvidenceSource[];
  actions: ReplyAction[];
}

export function createAskActions(questions: readonly string[]): ReplyAction[] {
  return questions.map((question) => ({ type: 'ask', question }));
}

/** Returns the id of the reply to the message `messageId`. Phone and server agree on it, so a retry cannot add a second reply. */
export function getReplyId(messageId: string): string {
  return `${messageId}-reply`;
}

/** Replaces each `{name}` in `template`, and throws on a name that `getValue` does not know. */
export function fillTemplate(
  template: string,
  getValue: (name: string) => string | undefined,
): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) => {
    const value = getValue(name);
    if (value === undefined) throw new Error(`The template has no value for {${name}}`);
    return value;
  });
}

/** Joins `items` as "a, b and c". Hermes has no Intl.ListFormat. */
export function joinAsProse(items: readonly string[], conjunction: 'and' | 'or'): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(` ${conjunction} `);
}

type MessageFields = Pick<ChatMessage, 'id' | 'channel' | 'createdAtMs'>;

export function createMemberMessage(fields: MessageFields, text: string): ChatMessage {
  return {
    ...fields,
    role: 'user',
    text,
    replyType: null,
    topicId: null,
    sources: [],
    isInterrupted: false,
    actions: null,
  };
}

export function createCoachMessage(
  fields: MessageFields,
  { text, replyType, topicId, sources, actions }: CoachReply,
): ChatMessage {
  return {
    ...fields,
    role: 'coach',
    text,
    replyType,
    topicId,
    sources,
    isInterrupted: false,
    actions,
  };
}

/** Returns a time after the thread's last message, so that a wrong clock cannot reorder the thread. */
export function getNextMessageTimeMs(messages: readonly ChatMessage[], nowMs: number): number {
  return Math.max(nowMs, (messages.at(-1)?.createdAtMs ?? 0) + 1);
}
