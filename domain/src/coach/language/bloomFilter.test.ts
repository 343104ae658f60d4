import { describe, expect, it } from 'vitest';

import { createBloomFilter, isInBloomFilter } from './bloomFilter';

describe('a Bloom filter', () => {
  const words = Array.from({ length: 2000 }, (_, index) => `word${index}`);
  const filter = createBloomFilter(words);

  it('contains every word that it was created from', () => {
    expect(words.filter((word) => !isInBloomFilter(filter, word))).toEqual([]);
  });

  it('reports under 0.5% of other words as present', () => {
    const falsePositives = words.filter((word) => isInBloomFilter(filter, `${word}x`));

    expect(falsePositives.length / words.length).toBeLessThan(0.005);
  });
});
