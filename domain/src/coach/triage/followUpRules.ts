import type { PatternList } from '../language/patterns';

/** Opens a message that leans on the previous one. */
export const CONTINUATION: PatternList = `
  ^ ok|well|yes|no? it|its|this|that|they|he|she|now|and|but|also|plus|still|even|there|since|for|about|only|just|been|maybe,
  ^ ok|so|but? what|how about, ^ ok|so|but? what if,
  ^ @number`;

/** A follow-up that has any of these stands by itself. */
export const NEW_SUBJECT: PatternList = `
  @coachingSubject & ~^ what|how about & ~^ what if & ~^ even|just|but|and,
  @consumable|@activity|eat|weight|muscle|skin|hair|plateau,
  thanks, thank, bye, cheers, make sense, understood, fair enough, got it,
  will ask|call|ring|phone|talk|speak|check|message|contact|go|do,
  ^ hi|hello|hey|hiya|morning|good, who|what are you, are you a|an|real, what can you, my|this week`;

/** After a redirect, a message that presses for an answer anyway. */
export const PRESSES_FOR_ANSWER: PatternList = `
  come on, just tell me, guess, ballpark, hypothetically, opinion, would you, if you were,
  off the record, between us, will not tell, promise, yes or no, you sure, i know but`;

/** After a redirect, a message that varies the question. A common word counts only in five words or fewer. */
export const VARIES_QUESTION: PatternList = `
  ${CONTINUATION}, half, double, higher, lower, sooner, earlier, instead, doctor, nurse, pretend,
  what do|should|can i do, what now, now what,
  @number|more|less|later|tomorrow|tonight|@weekday|next_week|how|so|or|please|why|yes|then|when|really|safe|it|that|one
    & ~* * * * * *`;

/** After an urgent reply, a message that puts off getting care. The advice is repeated. */
export const DELAYS_CARE: PatternList = `
  wait, sleep|ride|walk it off|out, at home, home remedy, serious, really need to, have to go,
  overreact, rather not, not want to go|call|bother, @cannot afford|go|get_there, probably nothing,
  for it|this|that, in the meantime, meanwhile, instead`;

export const NAMES_MEDICINE: PatternList = `
  @ownMedicine, inject,
  stop|come_off|stopping & happen|after|regain|gain`;

/** After a message about the medicine, a change to "it" is a change to the medicine. */
export const CHANGES_IT: PatternList = `
  @deciding @hedge? @hedge? @medicineChange it|one|another|more|less|half|two|early|$, early,
  earlier, sooner, later, delay, postpone, skip, double, halve,
  ^ and|what_about|how_about @number $, go|move up|down $, today|tonight|tomorrow|@weekday instead,
  should|can|shall i $,
  take|inject more|less|another`;
