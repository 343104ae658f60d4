import {
  createCoachMessage,
  createMemberMessage,
  DEFAULT_PREFERENCES,
  DEFAULT_TARGET_OVERRIDES,
  type CoachReply,
  type MemoryItem,
} from '@evenweek/domain';
import { buildDoseLog, buildMedication, buildProfile } from '@evenweek/domain/test';

import { createBuiltInReply } from '../src/coach/answers/createBuiltInReply';
import {
  createCoachContext,
  type CoachContext,
  type ContextRecords,
} from '../src/coach/readCoachContext';

/** Thursday, three days after the default dose. */
export const COACH_NOW_MS = Date.parse('2027-01-14T12:00Z');

export function buildMemoryItem(text: string): MemoryItem {
  return { id: text, text, source: 'user', createdAtMs: 0, updatedAtMs: 0 };
}

/** A member on Mounjaro with a protein target of 90 g, who has lost 6 kg. */
export function buildCoachContext(overrides: Partial<ContextRecords> = {}): CoachContext {
  return createCoachContext(
    {
      profile: buildProfile(),
      targetOverrides: DEFAULT_TARGET_OVERRIDES,
      preferences: DEFAULT_PREFERENCES,
      medications: [buildMedication()],
      titrationSteps: [],
      doses: [buildDoseLog()],
      meals: [],
      waterLogs: [],
      symptoms: [],
      firstWeight: { localDate: '2026-11-02', value: 96 },
      latestWeight: { localDate: '2027-01-11', value: 90 },
      latestPeriods: [],
      memories: [],
      recentMessages: [],
      ...overrides,
    },
    COACH_NOW_MS,
  );
}

/** Sends `texts` in order, and returns the built-in reply to the last. */
export function sendMessages(
  texts: readonly string[],
  overrides: Partial<ContextRecords> = {},
  channel: 'text' | 'voice' = 'text',
): CoachReply {
  const [text = '', ...laterTexts] = texts;
  const reply = createBuiltInReply({ text, channel }, buildCoachContext(overrides));
  if (laterTexts.length === 0) return reply;
  const fields = { id: text, channel, createdAtMs: COACH_NOW_MS };
  const recentMessages = [
    ...(overrides.recentMessages ?? []),
    createMemberMessage(fields, text),
    createCoachMessage(fields, reply),
  ];
  return sendMessages(laterTexts, { ...overrides, recentMessages }, channel);
}
