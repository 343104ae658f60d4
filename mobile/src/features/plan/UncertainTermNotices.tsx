import {
  getMealComposition,
  joinAsProse,
  listUncertainTerms,
  type TermListName,
  type UncertainTerm,
} from '@evenweek/domain';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Notice } from '@/design';

import { useCatalogue } from './catalogue/catalogueCache';

const UNMATCHED_ADVICE: Record<TermListName, string> = {
  allergies: 'Check the spelling or try another name for it, and always read labels.',
  dislikes: 'Check the spelling or try another name for it.',
};

function describeUnmatchedTerms(terms: readonly UncertainTerm[], listName: TermListName): string {
  const names = joinAsProse(
    terms.map(({ text }) => `“${text}”`),
    'or',
  );
  return `No ingredient in our recipes matches ${names}, so no meal is left out for ${terms.length === 1 ? 'it' : 'them'}. ${UNMATCHED_ADVICE[listName]}`;
}

function describeCorrection({ text, corrections }: UncertainTerm): string {
  return `We read “${text}” as ${joinAsProse(corrections, 'or')}, and leave that out.`;
}

/** Says which of the typed `terms` match no ingredient, and how the misspelt ones were read. */
export function UncertainTermNotices({
  listName,
  terms,
}: {
  listName: TermListName;
  terms: readonly string[];
}): ReactNode {
  const catalogue = useCatalogue();
  if (!catalogue) return null;
  const foods = catalogue.meals.map(getMealComposition);
  const uncertainTerms = listUncertainTerms(listName, terms, foods);
  const unmatchedTerms = uncertainTerms.filter(({ corrections }) => corrections.length === 0);
  const correctedTerms = uncertainTerms.filter(({ corrections }) => corrections.length > 0);
  return (
    <>
      {unmatchedTerms.length > 0 && (
        <Notice
          tone="full"
          icon={TriangleAlert}
          message={describeUnmatchedTerms(unmatchedTerms, listName)}
        />
      )}
      {correctedTerms.length > 0 && (
        <Notice icon={SpellCheck} message={correctedTerms.map(describeCorrection).join(' ')} />
      )}
    </>
  );
}
