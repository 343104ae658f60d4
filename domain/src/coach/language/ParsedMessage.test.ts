import { describe, expect, it } from 'vitest';

import { createMessageParser } from './createMessageParser';
import { parseConcept, parsePatterns } from './patterns';
import { LEXICON } from '../lexicon';
import { listTriagePatterns } from '../triage/triageMessage';

function isMatch(text: string, patternList: string): boolean {
  return createMessageParser(() => [patternList])(text).matches(patternList);
}

describe('the pattern language', () => {
  it.each([
    ['an inflection', 'she keeps fainting', 'faint'],
    ['an irregular form', 'I threw it', 'throw'],
    ['a typo', 'my throaat', 'throat'],
    ['joined words', 'chestpain', 'chest pain'],
    ['a contraction', 'I can’t sleep', 'can not sleep'],
    ['an American spelling', 'more fiber', 'fibre'],
    ['a gap', 'pain right across my chest', 'pain .. chest'],
    ['parts in any order', 'chest. pain', 'pain & chest'],
    ['the end of a sentence among alternatives', 'tell me more', 'more $|please'],
    ['a concept', 'feeling queasy', '@nausea'],
  ])('matches %s', (_, text, patternList) => {
    expect(isMatch(text, patternList)).toBe(true);
  });

  it.each([
    ['a common word as a typo', 'wet paint', 'faint'],
    ['a gap across sentences', 'pain. My chest', 'pain .. chest'],
    ['a forbidden part', 'chest press', 'chest & ~press'],
    ['a word that a lookahead excludes', 'blood sugar', 'blood !sugar'],
    ['a denied symptom', 'no fever or vomiting', 'vomit'],
  ])('does not match %s', (_, text, patternList) => {
    expect(isMatch(text, patternList)).toBe(false);
  });
});

describe('the rules', () => {
  it('all parse', () => {
    expect(() => [
      Object.values(LEXICON).map(parseConcept),
      listTriagePatterns().map(parsePatterns),
    ]).not.toThrow();
  });

  it('name only concepts that exist', () => {
    const names = [...Object.values(LEXICON), ...listTriagePatterns()]
      .join(' ')
      .match(/(?<=@)[a-zA-Z]+/g);

    expect(
      names?.filter((name) => !(name in LEXICON) && name !== 'number' && name !== 'unknown'),
    ).toEqual([]);
  });
});
