/** A Bloom filter whose bits are packed into the digits of a string, so that it needs no decoding. */
export type BloomFilter = string;

const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const BITS_PER_DIGIT = 6;
// With these, about 1 in 5,000 absent words is reported as present.
const DIGITS_PER_WORD = 3;
const HASH_COUNT = 12;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function computeFnv1aHash(text: string, seed: number): number {
  let hash = seed;
  for (let index = 0; index < text.length; index += 1)
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return hash >>> 0;
}

function listBits(word: string, digitCount: number): { digitIndex: number; mask: number }[] {
  const firstHash = computeFnv1aHash(word, FNV_OFFSET_BASIS);
  const secondHash = computeFnv1aHash(word, firstHash);
  return Array.from({ length: HASH_COUNT }, (_, index) => {
    const bitIndex = (firstHash + index * secondHash) % (digitCount * BITS_PER_DIGIT);
    return {
      digitIndex: Math.floor(bitIndex / BITS_PER_DIGIT),
      mask: 1 << (bitIndex % BITS_PER_DIGIT),
    };
  });
}

export function createBloomFilter(words: readonly string[]): BloomFilter {
  const values = new Array<number>(words.length * DIGITS_PER_WORD).fill(0);
  for (const { digitIndex, mask } of words.flatMap((word) => listBits(word, values.length)))
    values[digitIndex] = (values[digitIndex] ?? 0) | mask;
  return values.map((value) => DIGITS.charAt(value)).join('');
}

export function isInBloomFilter(filter: BloomFilter, word: string): boolean {
  return listBits(word, filter.length).every(
    ({ digitIndex, mask }) => (DIGITS.indexOf(filter.charAt(digitIndex)) & mask) !== 0,
  );
}
