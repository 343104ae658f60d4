import type { PatternList } from '../language/patterns';

/** Figures of speech and harmless compounds, blanked before the red flags are matched. */
export const IDIOMS: PatternList = `
  die for|to|of_boredom|of_thirst|of_embarrassment|laughing, to die for, bored|starving to death, kill it|for|time,
  kill my appetite|craving|hunger|motivation|progress|vibe,
  blood orange|test|work|pressure|sausage|type,
  bloody !@stool|@vomit|@diarrhoea|@urine|nose|mucus|and|$ *, food|fur baby,
  baby step|carrot|spinach|food|shower|potato|corn|weight|hair,
  chest day|press|workout|exercise|fly, off my chest, heart set|healthy|health, sick of|and_tired,
  faint line|smell|taste|idea|bruise|mark|hope|positive, food coma|poisoning,
  pain in the neck|butt|ass|arse|bum, yellow pepper|squash|bruise|onion|rice|curry|lentil,
  kidney bean, black bean|coffee|tea|pepper|pudding, collapse on|onto|into the|my? sofa|couch|bed,
  stroke of, breast|back stroke, pass out on|in_front_of the sofa|couch|telly|tv, die of joy|shock|shame, overdose on @consumable,
  give|gave me a heart attack, nearly|almost *? a heart attack when, cut myself off|some|a,
  weight|scale|plateau|craving|hunger|price|cost|heartburn|reflux|constipation|burp|noise|nausea|fatigue *? *? killing me,
  pass|passing over, pass out candy|sweets, hay fever, room temperature|temp`;

/**
 * Mentions of the medicine that only set the scene ("since I went up to 5 mg"), or that ask about
 * the member's own log. They are blanked, and any dose term that remains goes to the prescriber,
 * so an unforeseen phrasing fails towards the redirect.
 */
export const BACKGROUND_MENTIONS: PatternList = `
  since|after|following|whenever|every_time|each_time|with_each|with_every|during|post|ever_since i|my|the|a|each|every|they|we? *? *? @doseChange to? the|a|my? *? @number? mg? @doseWord?,
  since|after|following|before|between|around|post|until|till|of @medicineModifier? @medicineModifier? @medicineModifier? @doseWord @doseChange?,
  i|doctor|prescriber|they|we|^ have? just|recently|finally? went|moved|stepped|bumped|increased|upped|raised|started|switched|titrated|gone|dropped|lowered|been_moved me|my|the? @doseWord? up|down? to|on? the|a|my? higher|new|next? @number? mg? @doseWord?,
  @doseWord went|has_gone|got|was|just_went up|increased|raised|upped to? @number? mg?,
  am|been|was|now|currently|still|month|months|week|weeks|day|lose|lost|loss|weight|nausea|effects|common|worse|people|^|@symptom|stalled|stuck|plateau|hungry|results now|still|currently|just|is|so_far? on|at|taking|of the|a|my|this? @number|low|lowest|high|higher|highest|top|max|starter|starting|new|same|maintenance|this|that mg? @doseWord?,
  i take|use|inject @number mg,
  @glpName @number mg? & ~same|equivalent|equal|convert|change|switch|swap|compare|stronger & ~@deciding .. take|inject|go|start|use|do,
  dose day|days|log|history|reminder|screen|chart|tab|week|night,
  log|record|enter|edit|delete|track|add|logged|undo @medicineModifier? @medicineModifier? @doseWord,
  first|second|third|1_st|2_nd|3_rd @doseWord & ~@deciding .. take|inject|do|start|have
    & ~when|what_time|how_much,
  @symptom|effects .. with|from|on|at a|the|each|every? higher|new? @doseWord @doseChange?,
  had|took|taken|did|done|injected my|the @medicineModifier? @doseWord !late|early|too,
  @number? unit|units of? @alcohol,
  unit|units & app|settings|kg|lb|stone|metric|imperial|@alcohol,
  @number? mg of? caffeine|sodium|salt|calcium, click on|the, shot of @consumable,
  ginger|espresso|vodka|tequila shot, give it a shot|go, daily dose of,
  what happen|will_happen|to_expect? to? my? *? if|when|once|after i|you|people *? stop|quit|come_off|go_off|get_off taking|using? it|@medicineObject?
    & happen|expect|gain|regain|back|keep & ~should|can i & ~cold|suddenly|week,
  if|when|once|after i|you|people *? stop|quit|come_off|go_off|get_off taking|using? it|@medicineObject?
    & gain|regain|back|keep|maintain|hunger|appetite & ~should|can i & ~week,
  take|bring|carry|pack @medicineObject on|through|to|abroad|with|in|away
    & plane|flight|security|luggage|bag|abroad|customs|suitcase & ~early|late|zone|skip,
  have|need to be|stay on|taking it|this|@medicineObject forever|for_life|for_the_rest,
  how long do a|the|one|each dose stay|last,
    day|days|morning|night|evening|hours after|before|of my|the|a|each|every? @injection & ~take|inject|can_i|should_i|ok|safe, where i injected|jabbed, ask|asks|wonder if i am on|taking @medicineObject,
  @timeOfDay|daily dose of @caffeine|@food|sunshine|fresh_air, double|triple|extra shot @caffeine,
    since|after @medicineModifier @injection, @injection day & ~change|move|switch|swap|shift|best|which|different, skinny|fat|weight_loss @injection & ~can_i|should, where|matter_where you|i inject|jab,
    how do|can i stop it|this|that happening? $ & ~@ownMedicine`;
