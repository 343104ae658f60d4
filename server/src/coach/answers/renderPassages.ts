import { fillTemplate, type EvidenceSource, type MemberSnapshot } from '@evenweek/domain';

import type { Placeholders } from './placeholders';
import { EVIDENCE } from '../../../content/coach/evidence';
import type { Passage, PassageCondition } from '../../../content/coach/types';
import { splitSentences } from '../splitSentences';

export const CITATION = /\s*\[([a-z0-9-]+)\]/g;

export interface RenderedPassages {
  paragraphs: string[];
  sources: EvidenceSource[];
}

function isConditionMet(
  condition: PassageCondition,
  { profile, doseSummary, planTag }: MemberSnapshot,
): boolean {
  const medication = doseSummary?.medication;
  const stateByCondition: Partial<Record<PassageCondition, boolean>> = {
    otherwise: true,
    tablet: medication?.route === 'tablet',
    dailyMedicine: medication?.frequency === 'daily',
    gentleDay: planTag === 'gentle',
    fullDay: planTag === 'full',
    pregnant: profile?.isPregnantOrBreastfeeding,
    proteinLimit: profile?.hasProteinLimit,
    fluidLimit: profile?.hasFluidLimit,
  };
  return stateByCondition[condition] ?? condition === medication?.ingredient;
}

function selectVariant(passage: Passage, snapshot: MemberSnapshot): string {
  if (typeof passage === 'string') return passage;
  const variants = Object.entries(passage) as [PassageCondition, string][];
  return variants.find(([condition]) => isConditionMet(condition, snapshot))?.[1] ?? '';
}

/** Returns `sentence` with its placeholders filled, or an empty string if one of them is unknown. */
function fillSentence(sentence: string, placeholders: Placeholders): string {
  let hasUnknownValue = false;
  const text = fillTemplate(sentence, (name) => {
    const value = placeholders[name]?.();
    hasUnknownValue ||= value === null;
    return value === null ? '' : value;
  });
  return hasUnknownValue ? '' : text;
}

function fillParagraph(template: string, placeholders: Placeholders): string {
  return (
    splitSentences(template.replace(CITATION, ''))
      // A placeholder that opens a sentence stands for whole sentences of its own.
      .flatMap((sentence) => sentence.split(/(?<=^(?:\{\w+\} )+)/))
      .map((sentence) => fillSentence(sentence, placeholders))
      .join('')
      .trim()
  );
}

function getSource(id: string): EvidenceSource {
  const row = EVIDENCE[id];
  if (!row) throw new Error(`There is no evidence row "${id}"`);
  return { id, ...row };
}

export function renderPassages(
  passages: readonly Passage[],
  snapshot: MemberSnapshot,
  placeholders: Placeholders,
): RenderedPassages {
  const rendered = passages
    .map((passage) => selectVariant(passage, snapshot))
    .map((template) => ({ template, text: fillParagraph(template, placeholders) }))
    .filter(({ text }) => text !== '');
  const sourceIds = rendered.flatMap(({ template }) =>
    [...template.matchAll(CITATION)].flatMap((match) => match[1] ?? []),
  );
  return {
    paragraphs: rendered.map(({ text }) => text),
    sources: [...new Set(sourceIds)].map(getSource),
  };
}
