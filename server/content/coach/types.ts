import type { EvidenceSource, Ingredient, PatternList, Symptom } from '@evenweek/domain';

/** A published finding whose figures were checked against its source. */
export type EvidenceRow = Omit<EvidenceSource, 'id'>;

export type PassageCondition =
  | Ingredient
  | 'tablet'
  | 'dailyMedicine'
  | 'gentleDay'
  | 'fullDay'
  | 'pregnant'
  | 'proteinLimit'
  | 'fluidLimit'
  | 'otherwise';

/**
 * One paragraph, or variants of it of which the first that applies to the member is used.
 * `{name}` is a value from `placeholders.ts`; a sentence whose value is unknown is left out.
 * `[row-id]` cites an evidence row, which must hold every figure in the paragraph.
 */
export type Passage = string | Partial<Record<PassageCondition, string>>;

export interface CoachTopic {
  id: string;
  /** The question as a member would ask it; offered as a suggestion. */
  question: string;
  answer: readonly Passage[];
  /** The reply to "why?" or "tell me more". */
  more: readonly Passage[];
  relatedIds: readonly string[];
  /** The logged symptom that the answer reports on. */
  symptom?: Symptom;
}

export interface TopicCues {
  /**
   * When several topics match, a `request` (a kind of question) outranks a `subject`, which
   * outranks a `general` subject that is often only the background, which outranks a `fallback`.
   */
  rank: 'request' | 'subject' | 'general' | 'fallback';
  /** Any one of these selects the topic; a longer pattern scores higher. */
  cues: PatternList;
  /** These support a cue. Alone, they select the topic only when no topic has a cue. */
  hints?: PatternList;
}
