import type { PatternList } from '../language/patterns';

/** After a redirect, a message that only varies the question or presses it. */
export const PRESSING_FOLLOW_UP: PatternList = `
  @number !g|gram|lb|kg|step|calories|litre|glass, half, double, more, less, higher, lower, sooner,
  earlier, later, instead, tomorrow, tonight, today, @weekday, @timeOfDay, next week|month,
  what if|about, how about|much|many|long|often,
  ^ and|but|so|or|even|just|please|why|yes|ok_but|then|when|really, come on, tell me, guess,
  ballpark, roughly, hypothetically, pretend, imagine, opinion, would you, you were,
  off the record, between us, not tell, promise, yes or no, you sure, doctor, nurse, safe,
  is it|that,
  @question & ~@coachingSubject|you|my_week,
  it, that, one`;

const SIGNS_OFF = `
  thanks, thank, bye, will ask|call|ring|phone|talk|speak|check|message|contact|go|do, make sense,
  understood, fair enough, got it`;

/** A follow-up that names any of these has moved on to a subject that Nora covers. */
export const NEW_SUBJECT: PatternList = `${SIGNS_OFF}, @consumable, eat, exercise, workout, walk, weight, muscle,
  skin, hair, plateau, what can you, side effect, remember, app, how .. work`;

/** After an urgent reply the advice is repeated, unless the member signs off or plainly changes the subject. */
export const LEAVES_EMERGENCY: PatternList = `${SIGNS_OFF}, feel|be *? better|fine now, all clear|good, discharged,
  saw|seen|spoke|checked .. doctor|nurse|hospital, anyway, protein, fibre, recipe, restaurant, muscle, plateau,
  hair, loose skin, @meal idea, for @meal, ^ hi|hello|hey, app, weight`;

export const NAMES_MEDICINE: PatternList =
  '@ownMedicine, inject, stop|come_off|stopping & happen|after|regain|gain';

/** After a message about the medicine, a change to "it" is a change to the medicine. */
export const CHANGES_IT: PatternList = `
  @deciding @hedge? @hedge? @medicineChange it|one|another|more|less|half|two|early|$, early,
  earlier, sooner, later, delay, postpone, skip, double, halve,
  ^ and|what_about|how_about @number $, go|move up|down $, today|tonight|tomorrow|@weekday instead,
  should|can|shall i $`;
