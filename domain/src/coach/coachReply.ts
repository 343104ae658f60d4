import type { EvidenceSource, ReplyAction, ReplyType } from '../records';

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
