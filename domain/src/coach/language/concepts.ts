import { parseConcept, type Alternatives } from './patterns';
import { LEXICON } from '../lexicon';

// The lexicon is constant, so this cache is bounded. It fills on first use, not at import.
const conceptsByName = new Map<string, Alternatives>();

export function getConcept(conceptName: string): Alternatives {
  const cachedConcept = conceptsByName.get(conceptName);
  if (cachedConcept) return cachedConcept;
  const patternList = LEXICON[conceptName];
  if (patternList === undefined) throw new Error(`The lexicon has no concept "${conceptName}"`);
  const concept = parseConcept(patternList);
  conceptsByName.set(conceptName, concept);
  return concept;
}
