import { expect, it } from 'vitest';

import { countPlayedWords } from './timedWords';

const WORDS = [
  { text: 'Hello', startMs: 0 },
  { text: 'there', startMs: 400 },
];

it.each([
  [0, 0],
  [1, 1],
  [400, 1],
  [401, 2],
  [Infinity, 2],
])('after %d ms counts %i played words', (playedMs, expectedCount) => {
  expect(countPlayedWords(WORDS, playedMs)).toBe(expectedCount);
});
