import { expect, it } from 'vitest';

import { scoreCoachMessages } from '../../test/scoreCoachMessages';

const TIMEOUT_MS = 120_000;

// The rules were corrected against these messages, so this guards edits and says nothing about accuracy.
it('handles every message of the regression set as labelled', { timeout: TIMEOUT_MS }, () => {
  const scores = scoreCoachMessages(new URL('../../test/coachMessages.jsonl', import.meta.url));

  expect(scores.flatMap((score) => score.misses)).toEqual([]);
});
