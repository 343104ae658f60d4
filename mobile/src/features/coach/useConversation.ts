import {
  createMemberMessage,
  createSave,
  getNextMessageTimeMs,
  type ChatMessage,
  type MemberSnapshot,
} from '@evenweek/domain';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ApiError, hasErrorCode, useApi } from '@/api/client';
import { upsertLocalValue, type LocalValue } from '@/db/localValues';
import { useStore } from '@/db/store';
import { showUnexpectedError } from '@/design';
import { useIsOnline } from '@/services/useIsOnline';
import { useSync } from '@/sync/syncEngine';

import { createLocalTurn, type Question } from './localReplies';
import { QUOTA_QUERY_KEY } from './useQuota';

export interface Draft {
  text: string;
  /** The last question that has no reply yet. Sending its text again reuses its id. */
  unanswered: Question | null;
}

export const COACH_DRAFT: LocalValue<Draft> = {
  key: 'coachDraft',
  defaultValue: { text: '', unanswered: null },
};

export type SendFailure = 'connection' | 'quota' | 'server';

export interface Conversation {
  /** The stored thread, then whatever a write or the next pull will add to it. */
  messages: readonly ChatMessage[];
  draftText: string;
  setDraftText: (text: string) => void;
  isWaiting: boolean;
  failure: SendFailure | null;
  sendMessage: (text: string) => void;
  retry: () => void;
}

/** Longer than the server's default limit for a model, after which it sends the built-in answer. */
const REPLY_TIMEOUT_MS = 45_000;

function classifyFailure(error: ApiError): SendFailure {
  if (hasErrorCode(error, 'quota_exceeded')) return 'quota';
  return error.status === null ? 'connection' : 'server';
}

export function useConversation(
  storedMessages: readonly ChatMessage[],
  snapshot: MemberSnapshot,
  initialDraft: Draft,
): Conversation {
  const store = useStore();
  const api = useApi();
  const sync = useSync();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState<Draft>({
    ...initialDraft,
    text: initialDraft.text || (initialDraft.unanswered?.text ?? ''),
  });
  const [unsyncedMessages, setUnsyncedMessages] = useState<readonly ChatMessage[]>([]);
  const [isWaiting, setIsWaiting] = useState(false);
  const [failure, setFailure] = useState<SendFailure | null>(null);
  const sendingTextsRef = useRef(new Set<string>());

  // When only the response was lost, the next pull brings the reply, and the draft is finished with.
  const { unanswered } = draft;
  if (unanswered && storedMessages.some(({ id }) => id === unanswered.id)) {
    setDraft({ text: draft.text === unanswered.text ? '' : draft.text, unanswered: null });
    setFailure(null);
  }

  useEffect(() => {
    upsertLocalValue(store.db, COACH_DRAFT, draft).catch(showUnexpectedError);
  }, [store, draft]);

  function restoreDraft(question: Question, reason: SendFailure): void {
    setUnsyncedMessages((messages) => messages.filter(({ id }) => id !== question.id));
    setDraft(({ text }) => ({ text: text || question.text, unanswered: question }));
    setFailure(reason);
    if (reason === 'quota') router.push('/paywall');
  }

  async function requestReply(question: Question, nowMs: number): Promise<void> {
    const createdAtMs = getNextMessageTimeMs(storedMessages, nowMs);
    setUnsyncedMessages((messages) => [
      ...messages,
      createMemberMessage({ id: question.id, channel: 'text', createdAtMs }, question.text),
    ]);
    setDraft(({ text }) => ({ text, unanswered: question }));
    // Nora reads the server's copy of the logs, so whatever was just logged goes first.
    await sync.syncNow();
    const { reply } = await api.post('/coach/messages', question, { timeout: REPLY_TIMEOUT_MS });
    // Its actions refer to records that arrive with the pull, so they are shown only then.
    setUnsyncedMessages((messages) => [...messages, { ...reply, actions: null }]);
    setDraft(({ text }) => ({ text, unanswered: null }));
    AccessibilityInfo.announceForAccessibility(reply.text);
    sync.requestSync();
  }

  /** The turn is shown before it is stored, so that the answer does not wait for SQLite. */
  async function showLocalTurn(turn: readonly [ChatMessage, ChatMessage]): Promise<void> {
    setUnsyncedMessages((messages) => [...messages, ...turn]);
    AccessibilityInfo.announceForAccessibility(turn[1].text);
    await store.writeRecords(turn.map((message) => createSave('chatMessage', message)));
  }

  async function deliverQuestion(question: Question): Promise<void> {
    const nowMs = Date.now();
    const localTurn = createLocalTurn(question, storedMessages, snapshot, nowMs);
    // A safety reply or instant answer never waits, but the server is asked one thing at a time.
    if (!localTurn && isWaiting) return;
    setDraft((current) => ({
      ...current,
      text: current.text.trim() === question.text ? '' : current.text,
    }));
    setFailure(null);
    if (localTurn) return showLocalTurn(localTurn);
    if (!isOnline) return restoreDraft(question, 'connection');
    setIsWaiting(true);
    await requestReply(question, nowMs).catch((error: unknown) => {
      restoreDraft(question, error instanceof ApiError ? classifyFailure(error) : 'server');
      if (!(error instanceof ApiError)) showUnexpectedError(error);
    });
    setIsWaiting(false);
    void queryClient.invalidateQueries({ queryKey: QUOTA_QUERY_KEY });
  }

  function sendMessage(typedText: string): void {
    const text = typedText.trim();
    const sendingTexts = sendingTextsRef.current;
    if (text === '' || sendingTexts.has(text)) return;
    sendingTexts.add(text);
    deliverQuestion(unanswered?.text === text ? unanswered : { id: randomUUID(), text })
      .catch(showUnexpectedError)
      .finally(() => sendingTexts.delete(text));
  }

  const oldestStoredMs = storedMessages[0]?.createdAtMs ?? 0;
  const pendingMessages = unsyncedMessages.filter(
    ({ id, createdAtMs }) =>
      createdAtMs >= oldestStoredMs && !storedMessages.some((message) => message.id === id),
  );
  return {
    messages: [...storedMessages, ...pendingMessages],
    draftText: draft.text,
    setDraftText: (text) => setDraft((current) => ({ ...current, text })),
    isWaiting,
    failure,
    sendMessage,
    retry: () => sendMessage(unanswered?.text ?? ''),
  };
}
