import { isInBloomFilter } from './bloomFilter';
import dictionary from './dictionary.generated.json';

/**
 * Whether `word` is among about 45,000 frequent words of SCOWL (copyright 2000-2016 Kevin Atkinson).
 * A common word is never corrected ("paint" is not "faint") and never taken for an unknown medicine.
 */
export function isCommonWord(word: string): boolean {
  return isInBloomFilter(dictionary.filter, word);
}
