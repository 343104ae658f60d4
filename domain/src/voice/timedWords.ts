export interface TimedWord {
  text: string;
  startMs: number;
}

/** Returns how many of `words`, which are in order, have started before `playedMs`. */
export function countPlayedWords(words: readonly TimedWord[], playedMs: number): number {
  const firstUnplayedIndex = words.findIndex((word) => word.startMs >= playedMs);
  return firstUnplayedIndex === -1 ? words.length : firstUnplayedIndex;
}
