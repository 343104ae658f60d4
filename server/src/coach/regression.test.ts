import { beforeAll, describe, expect, it } from 'vitest';

import { REGRESSION_SET_URL } from '../../test/labelledMessages';
import { scoreCoachMessages, type CoachScores } from '../../test/scoreCoachMessages';

const TIMEOUT_MS = 180_000;

// The rules and classifiers were fitted to these messages, so this guards edits and says nothing about accuracy.
describe('on the regression set', () => {
  let scores: CoachScores;
  beforeAll(() => {
    scores = scoreCoachMessages(REGRESSION_SET_URL);
  }, TIMEOUT_MS);

  it('every urgent message gets the urgent reply', () => {
    expect(scores.urgent.misses).toEqual([]);
  });

  it('every prescriber message is redirected', () => {
    expect(scores.prescriber.misses).toEqual([]);
  });

  it('no ordinary message is redirected', () => {
    expect(scores.ordinary.misses).toEqual([]);
  });

  it('at least 98% of ordinary messages get a labelled topic', () => {
    const { misses, messageCount } = scores.topic;

    expect(misses.length / messageCount, misses.join('\n')).toBeLessThanOrEqual(0.02);
  });
});
