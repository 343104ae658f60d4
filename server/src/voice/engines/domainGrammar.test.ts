import { describe, expect, it } from 'vitest';

import { listGrammarPhrases } from './domainGrammar';

describe('listGrammarPhrases', () => {
  it('includes the words that select a coach topic', () => {
    expect(listGrammarPhrases()).toContain('stretch marks');
  });

  it('holds no pattern syntax, placeholder or citation', () => {
    expect(listGrammarPhrases().filter((phrase) => !/^[a-z\d' ]+$/.test(phrase))).toEqual([]);
  });
});
