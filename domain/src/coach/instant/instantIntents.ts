import type { ParsedMessage } from '../language/ParsedMessage';
import type { PatternList } from '../language/patterns';

const SO_FAR =
  'today|todays|so_far|left|remaining|to_go|total|count|tally|have_i|did_i|am_i_at|at_$|what_are_my|am_i_on|i_have_had|logged|status|check|update|progress|how_is_my|how_am_i|where_am_i|on_track|more_do_i|still_need|hit|reached|met|close|yet|what_is_my|short';

function describeDailyTotal(nutrient: string): PatternList {
  return `${nutrient} & ${SO_FAR} & ~target|goal $ & ~have_i .. been, ${nutrient} & hit|reach|met|close|far|left|track .. target|goal & have_i|did_i|am_i|how_far|how_close|left,
    how much|many more g|grams? of? ${nutrient}, ^ my? ${nutrient} intake? $`;
}

/** In order of precedence. */
const INSTANT_RULES = {
  'instant-next-site': `
    next .. site|spot|side|location|area|place,
    site|spot|side|location .. next|today|tonight|this_week|this_time|due|up|turn|am_i_on,
    where ... inject|@injection|dose & next|today|tonight|this_week|this_time|tomorrow|last,
    which|what *? site|spot|side|leg|arm|thigh & ~best|better|least|less|most,
    left or right, last *? site|spot, ^ where do|should i inject|jab $, where .. next one go`,
  'instant-last-dose': `
    when|what_day|what_time|what_date|how_long|how_many_days|what_was .. *? last|previous|latest|most_recent *? @injection|dose|inject|take|tablet|pill,
    when|what_day|what_time did i .. inject|@injection|dose|take,
    did|have i *? take|do|have|log|inject .. @ownMedicine|it & ~too,
    did|have i *? inject|jab, days|long ... since .. @injection|dose|inject,
    ^ my? last @injection|dose date|day|time? $, how long ago .. @injection|dose|inject,
    last time i inject|jab,
    log|record .. dose|@injection & did i $,
    date|day|time of my last|previous @injection|dose, @injection|dose in the|my log`,
  'instant-next-dose': `
    when|what_day|which_day|what_time|what_date|how_long|how_many_days|how_many_hours|how_many_sleeps|days|countdown|remind_me|time ... next *? @injection|dose|tablet|pill|one|pen
      & ~should|can_i|could_i|before|after,
    next @injection|dose is? when|due|date|day|time|please|$
      & ~before|after|until|till|for|about|of .. next,
    when|what_day|which_day|what_time is my|the? *? @injection|dose|@glpName !wear|go|work|level|peak|strongest,
    @injection|dose|tablet|pill|@glpName .. due, due .. @injection|dose|inject, when am i *? due,
    when i am due, is today|tomorrow|it|tonight .. @injection|dose day|night|today|tomorrow,
    is my? @injection|dose day? today|tomorrow|tonight,
    how long|many .. until|till|til|to .. @injection|dose|inject !work|kick|start|wear|peak,
    days until|till|til|to .. @injection|dose, when do i inject|jab next|again|$,
    when do i *? take|do|have my next, what|which day do i inject|jab,
    what is my @injection|dose day, do i have .. @injection|dose today|tomorrow,
    ^ @injection|dose day today|when? $, when|what_day|which_day my? next? @injection|dose is|falls,
    what is .. next @injection|dose date|day|time, am i due $|today|tomorrow|yet`,
  'instant-protein': describeDailyTotal('protein'),
  'instant-fibre': describeDailyTotal('fibre'),
  'instant-water': `${describeDailyTotal('water|fluid|hydration|glasses')}, how much|many .. have|did i *? drink, have|did i *? drink enough`,
  'instant-calories': `${describeDailyTotal('calories')}, how much have|did i eat today|so_far`,
  'instant-weight': `
    last|latest|current|recent|previous *? weight|weigh !loss, what|how_much do|did i *? weigh,
    what is|was my weight !loss|goal, weight .. last|latest .. log|time|record|enter,
    ^ my? weight now|today|please? $, what .. scale|scales say|said, how heavy am i,
    what weight am|was|did i, when did i last weigh, weight .. i log|record|enter`,
} as const satisfies Record<string, PatternList>;

export type InstantIntent = keyof typeof INSTANT_RULES;

/** A message with any of these wants advice, or more than a look-up of today's figure. */
const ADVICE_REQUEST: PatternList = `
  why,
  how do|can|could|should|to|would i? *? get|hit|reach|add|increase|boost|eat|drink|make|log|change|set|meet|fit|edit|fix,
  idea, tip, suggest, recommend, advice, help, struggle, @cannot,
  what|anything|something .. eat|order|have_for|cook|make|drink !today|so_far & ~have_i|did_i,
  source, best, foods, @food, @proteinProduct, @alcohol, @caffeine, @electrolyte, @symptom,
  too much|many|low|little|high, should i .. have|eat|drink|get|aim|be, per|a|each|every day,
  average,
  yesterday & ~@injection|dose|inject|weigh|weight,
  week|month & protein|fibre|water|calories,
  count as|toward|towards|for, normal, matter, before it|my|the, hungry, nervous, scared, only,
  bad, ok !so|nora|what|when|how|where, is there, protein|fibre|calories is|are? in, gain, lost,
  lose, stall, stuck, burn, retention, water weight, change, move, reminder,
  need to|more & ~how_much|how_many,
  count calories|them|macros, counting`;

/** The words of a question about the member's own schedule or log, which triage must not read as a dose question. */
export const LOG_QUESTIONS: PatternList = `
  when|what_day|which_day|what_time|what_date is|was? my|the? next|last? @glpName? @injection|dose|tablet|pill !best|supposed|safe
    & ~increase|up|higher|should|best|safe,
  my|the|^ next|last|previous|latest|most_recent @glpName? dose & ~what do|now
    & ~should|can|could|ok|safe|what_is|what_will|how_much|increase|up|skip|delay|move|higher|lower|early|late|be|miss|forget|take|change|need|if,
  when do i take|do|have|inject my next @injection|dose|tablet|pill,
  when|what_day|which_day do i inject|jab next|again? $,
  when|what_day|what_time did i last? take|do|have|inject @medicineObject?,
  did|have i already? take|do|have|log @medicineObject, dose is? due, due for? my|a dose,
  is today|tomorrow|it my|a? dose, do i have a|my? @injection|dose today|tomorrow $,
  where|which_site|what_site|which_side|what_side|which_spot do|should|shall|can i inject|jab|do|take|put|give @medicineObject?,
  where do|should|shall|is the|my next one|@injection|dose go,
  when was the last time i inject|jab|dose, date|day|time of my last|previous|next @injection|dose`;

export const INSTANT_PATTERN_LISTS: readonly PatternList[] = [
  ...Object.values(INSTANT_RULES),
  ADVICE_REQUEST,
  LOG_QUESTIONS,
];

const MAX_WORD_COUNT = 24;

/** Returns what `message` asks to look up, or nothing when it also needs advice. */
export function matchInstantIntents(message: ParsedMessage): InstantIntent[] {
  if (message.tokens.length > MAX_WORD_COUNT || message.matches(ADVICE_REQUEST)) return [];
  const intents = (Object.keys(INSTANT_RULES) as InstantIntent[]).filter((intent) =>
    message.matches(INSTANT_RULES[intent]),
  );
  // "Where does my next shot go?" also contains "next shot".
  const isSiteOnly = intents.includes('instant-next-site') && !message.matches('when');
  return intents.filter((intent) => !isSiteOnly || !intent.endsWith('-dose'));
}
