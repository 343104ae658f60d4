import { hasDrugNameStem } from './drugNameStems';
import { createMessageParser } from '../language/createMessageParser';
import type { PatternList } from '../language/patterns';

/**
 * Stricter than triage, because a false alarm only costs the model's wording: any amount of a
 * medicine, any other medicine, and any verb that takes, changes or times one.
 */
const DOSE_ADVICE: PatternList = `
  @doseWord, @doseUnit, @otherMedicine,
  @number ml & @ownMedicine|inject|draw,
  microdose, taper, wean, @medicineChange @medicineObject,
  @medicineChange *? @medicineObject & ~eat|@consumable,
  take|taking|inject|swallow !@takenIdiom|@consumable|@determiner_@takenIdiom|@determiner_*_@takenIdiom|small|it_slow|it_easy|site,
  go|move|step|bump|jump|come|drop back? up|down to|a|one|next|now|$,
  increase|raise|up|lower|reduce|double|halve|split|skip|stop|pause|delay|restart|switch it|this|that|them|one|now|$,
  come|get|go|stay off|on it, week off, hold off, stop|skip|pause|quit .. week|month|altogether,
  @ownMedicine ... should|must|can|could|need|needs|may|might|is|are .. increase|raise|lower|reduce|double|halve|skip|stop|pause|delay|move|taken|change|wait,
  @ownMedicine ... too low|high|weak|strong|small,
  higher|lower|stronger|weaker|extra|another|second|half|double|more|less|two *? @ownMedicine|amount|strength,
  @ownMedicine ... earlier|later|early|sooner|twice|every_other|every_@number|at_night|at_bedtime|in_the_morning|in_the_evening,
  @glpName @number, @number of? @glpName`;

const parseMessage = createMessageParser(() => [DOSE_ADVICE]);

/** Checks one sentence that Nora did not write herself, before it is shown or spoken. */
export function containsDoseAdvice(sentence: string): boolean {
  const message = parseMessage(sentence);
  return message.matches(DOSE_ADVICE) || hasDrugNameStem(message);
}
