import { createAskActions, type CoachReply } from './coachReply';
import { formatGrams } from './instant/createInstantReply';
import type { MemberSnapshot } from './memberSnapshot';
import { formatCount } from '../quantities';
import type { LocalDate } from '../time';

export const PROTEIN_NUDGE_TOPIC_ID = 'protein-nudge';
const NUDGE_THRESHOLD = 0.8;

/** One id a day, so that the thread, a call and a second phone all write the same message. */
export function getProteinNudgeId(today: LocalDate): string {
  return `${PROTEIN_NUDGE_TOPIC_ID}-${today}`;
}

/** Returns the nudge when the 7-day average is under 80% of the target, unless a clinician set that target. */
export function createProteinNudge({
  profile,
  targets,
  proteinAverage,
}: MemberSnapshot): CoachReply | null {
  if (!targets || !proteinAverage || profile?.hasProteinLimit) return null;
  if (proteinAverage.proteinG >= NUDGE_THRESHOLD * targets.proteinG) return null;
  return {
    text: `Your protein has averaged ${formatGrams(proteinAverage.proteinG)} on the ${formatCount(proteinAverage.dayCount, 'day')} you logged this week, and your target is ${formatGrams(targets.proteinG)}. It matters because protein, with strength training, helps you keep your muscle.\n\nWant some easy ways to close the gap?`,
    replyType: 'answer',
    topicId: PROTEIN_NUDGE_TOPIC_ID,
    sources: [],
    actions: createAskActions(['Yes, please', 'Why does protein matter?']),
  };
}
