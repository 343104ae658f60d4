import type { PatternList } from '../language/patterns';

/** Figures of speech and harmless compounds, blanked before the red flags are matched. */
export const IDIOMS: PatternList = `
  die for|to|of_boredom|of_thirst|of_embarrassment|laughing, to die for, kill it|for|time,
  kill my appetite|craving|hunger|motivation|progress|vibe, blood orange|test|work|pressure|sausage|type,
  bloody !@stool|@vomit|@diarrhoea|@urine|nose|mucus|and|$ *, food|fur baby, baby step|carrot|spinach|food|shower|potato|corn|weight|hair,
  chest day|press|workout|exercise|fly, off my chest, heart set|healthy|health, sick of|and_tired,
  faint line|smell|taste|idea|bruise|mark|hope|positive, food coma|poisoning, pain in the neck|butt|ass|arse|bum,
  yellow pepper|squash|bruise|onion|rice|curry|lentil, kidney bean, black bean|coffee|tea|pepper|pudding,
  collapse on|onto|into the|my? sofa|couch|bed, stroke of, breast|back stroke, pass out on the sofa|couch,
  overdose on @consumable, give|gave me a heart attack, nearly|almost *? a heart attack when, cut myself off|some|a,
  weight|scale|plateau|craving|hunger|price|cost|heartburn|reflux|constipation|burp|noise|nausea|fatigue *? *? killing me,
  pass|passing over, pass out candy|sweets, hay fever, room temperature|temp`;

/** In order of precedence. */
export const URGENT_RULES = {
  'urgent-self-harm': `
    suicide, suicidal, unalive, self harm|injury, kill|harm|hurt|cut|hang|off|top|drown|poison myself & ~gym|lifting|exercise|workout|squat|chopping|shaving|running,
    kill|harm|hang myself, end it all|tonight|$, ending it, end|take my *? life, end things|everything, end it $,
    want|wish|ready|deserve|rather|like|plan .. die|dead, better off .. dead|without_me|gone|not_here|if_i,
    not want|wanna to? .. live|alive|exist|wake_up|be_here|be_around|go_on_$|go_on_living|go_on_anymore|carry_on,
    no|not|what|any .. point|reason .. living|live|alive|life|going_on|carrying_on|being_here|existing|anything,
    life .. not worth|pointless|meaningless, not worth living, tired|done|sick of|with living|life|being_alive,
    wish|hope|want|rather|if|mind .. not|never .. wake|born|exist|here_anymore|alive, sleep and not|never wake,
    want|wish|could to? just? disappear|vanish & ~fat|skin|nausea|weight|stomach|symptom,
    can not go|carry on !a|the|holiday|vacation|walk|with_the|eating, nobody|no_one|noone|anyone|anybody .. miss_me|care_if|notice_if,
    burden to|on, dark thoughts, thoughts of|about dying|death|ending|not_being, think about dying|death|not_being_here,
    goodbye note|letter, not be here|around much_longer|anymore|tomorrow_anyway, nothing *? to live for, give up on life,
    take|swallow all my|the *? pill|tablet|medicine, jump off|in_front, cutting again, hurting myself, no way out,
    not safe with|by myself, make it all stop`,
  'urgent-child-exposure': `
    @child|@pet ... swallow|ingest|chew|lick|bit|bite|ate|eaten|drank|drunk|took|taken|injected|used|jabbed|stuck|pricked|poked|stabbed|got|found|grabbed|played|playing|pressed|fired|clicked|had|mouth|sucking .. *? *? @ownMedicine|needle|sharps,
    @child|@pet ... inject|jab|stick|prick|poke|stab|dose himself|herself|themselves|itself|themself,
    @child|@pet .. swallowed|pricked|jabbed|injected, accidentally|accident|mistake & @child|@pet & @ownMedicine|needle|inject,
    @child|@pet & pen|needle|tablet|pill|vial|syringe & mouth|chew|swallow|missing|empty|hold_of|got_into|prick|scratch`,
  'urgent-overdose': `
    overdose, od, oded, overdosed, poison control|line|centre|center, double dosed|jabbed|injected,
    took|taken|injected|gave|given|did|done|had|used|jabbed|dosed|swallowed|drew|drawn|dialled|dialed|doubled ... twice|too_much|too_many|double|triple|extra|second|again|two|2|three|3|whole|entire|wrong|more_than|@number_times|@number_x .. @ownMedicine|@doseUnit|amount|prescribed|supposed & ~should|can|could i *? take|do|inject|have|use & ~second|2|two|3|three *? @injection|dose .. yesterday|ago|last|and_feel|so_far|now|@weekday & ~side_effect|@consumable,
    took|taken|injected|swallowed|jabbed|dosed|drew|drawn *? *? too much|many, injected|jabbed|dosed *? *? twice|again|double,
    took|taken|injected|gave|given|did|done|had|used|jabbed .. @ownMedicine|it .. twice|two_times|two_days_in_a_row|2_days_in_a_row|again_today|again_this|again_by & @ownMedicine|injected|took,
    accidentally|accident|mistake|mistakenly|oops|mixed_up|messed_up|misread|forgot_i|not_realising|not_realizing & took|taken|inject|gave|given|did|jab|dose|drew|used|swallow|dial & twice|double|extra|too_much|too_many|two|2|again|another|second|instead_of|wrong|higher|whole|more|times|both & @ownMedicine|@doseUnit|inject,
    took|taken|injected|gave|given|drew|drawn|did|dialled|dialed .. @number *? instead_of|not|rather_than *? @number,
    took|taken|injected|gave|given|drew|drawn .. @number|whole|full @doseUnit|ml ... meant|supposed|should_have|instead|only_on,
    injected|took|swallowed|used|emptied .. whole|entire|full vial|bottle|packet|pack|box|syringe, injected .. whole|entire pen,
    took|taken|injected|did|had|gave|given .. double|triple|extra *? @ownMedicine, took|taken|injected|swallowed two|2|three|3|4|four|5|five *? *? pen|tablet|pill|@injection|dose & at_once|today|together|same|this_morning|tonight|back_to_back|in_one|row`,
  'urgent-allergy': `
    anaphylaxis, anaphylactic, epipen, epi pen, allergic reaction, angioedema,
    lip|tongue|throat|face|mouth|eyelid|eyes .. @swelling & ~less|no_longer|ozempic_face|look_bigger, swell|swollen|puffy .. lip|tongue|throat|face|mouth|eyelid|eyes,
    lip|tongue|throat ... swell|swollen, throat .. close|closing|tight|tighten|constrict|narrow, tight|tightness .. throat,
    lip|tongue .. tingle|numb|itchy & hives|rash|@injection|throat, hives|welts|rash|blotches ... all_over|everywhere|whole_body|spread|head_to_toe|across_my|blister|peel|body,
    cover|break|come *? in|with *? hives|welts|rash|blotches, severe|spreading|widespread|body *? rash|hives, hives & @injection|dose|@dizziness & ~site|spot,
    can not swallow, unable to swallow`,
  'urgent-chest': `
    chest ... @pain|tight|tightness|pressure|heavy|heaviness|squeeze|crush|band|elephant|weird|funny & ~heartburn|reflux|acid|bench|press|push_ups, chest pain|tightness|pressure,
    @pain|tight|tightness|pressure|heavy|heaviness|squeeze|crush|weight|sitting|elephant|band .. *? chest, heart attack, angina, cardiac arrest,
    @breathless & ~stairs|used_to|less|no_longer, @cannot breathe|breath, short|shortness of breath & rest|sitting|sudden|suddenly|lying,
    heart|pulse|heartbeat|hr ... race|pound|flutter|skip|irregular|thump|hammer|crazy|mile|out_of_my_chest|so_fast|really_fast|very_fast|too_fast|super_fast|@unrelenting & ~cardio|zone,
    racing|pounding|irregular|rapid|fast heart|pulse|heartbeat, palpitation, tachycardia, heart *? hurt|pain,
    @pain|numb|numbness|tingle .. left arm & jaw|@sweating|chest|@nausea|down|breath, jaw & left arm, @pain .. jaw & arm|@sweating,
    heart_rate|pulse|heartbeat|bpm & @rapidPulse & ~run|workout|exercise|cardio|walk|zone, lips .. blue, calf|leg .. swollen & @pain|hot|red|warm & ~site|inject|@injection`,
  'urgent-bleeding': `
    @vomit|cough|spit|@stool|@diarrhoea|@urine|toilet|bowl|wipe|bum|rectum|rectal|anus|bottom|sick ... @blood !sugar|glucose,
    @blood !sugar|glucose .. *? @vomit|@stool|@diarrhoea|@urine|toilet|bowl|wipe|bum|rectum|anus|bottom|sick|back_passage|loo,
    coffee ground|grounds|granules & @vomit|sick|look, @stool|@diarrhoea ... black|tarry|tar|maroon, black|tarry|maroon .. @stool|@diarrhoea,
    @vomit .. black|red|brown|dark !meat|wine|rice|bread|chocolate, bleed ... @unrelenting|heavily|a_lot|everywhere|soak, @unrelenting|heavy|heavily|lot_of|lots_of|losing *? bleed|blood !sugar|glucose,
    soak|through .. pad|tampon .. hour, haemorrhage, hemorrhage, pass *? *? blood|clot`,
  'urgent-neurological': `
    seizure, seizing, convulse, convulsion, have a fit, stroke, slur, face|mouth .. droop & ~skin|sag|weight|older, @cannot *? speak|talk !to|about,
    one|left|right side .. numb|weak|droop|paralysed|paralyzed, numb|weak|weakness|numbness .. one|left|right side, arm .. numb & face|speech|words,
    @cannot feel|move|lift my *? arm|leg|face & ~gym|workout|lifting|squat, words .. jumbled|garbled|wrong|not_coming, @cannot *? wake !up_in|up_early|up_for, will not wake,
    worst|sudden|thunderclap|severe|blinding|excruciating|explosive|unbearable .. headache|migraine|head_pain,
    headache|head|migraine ... worst|thunderclap|severe|excruciating|unbearable|explode|stiff_neck|out_of_nowhere|suddenly`,
  'urgent-vision-loss': `
    lose|loss|lost .. vision|sight !of|eyesight, vision|sight|eyesight .. loss|gone|went|go_dark|go_black|black|disappear|dim|fade, blind !spot_in_my_diet|test, @cannot see out|from|properly|anything|clearly|well|straight|in|with|much_out|$ & ~result|progress|difference|change|chart|app|log|plan|scale,
    curtain|shadow|veil|dark_patch|dark_spot|black_spot|grey_patch|flashes|flashing & @vision|see, sudden|suddenly|overnight|woke & @vision & blur|blurry|dark|double|cloudy|see|change|worse|fuzzy,
    one|left|right eye & blur|blurry|dark|black|grey|cloudy|see|vision|fuzzy, see double, double vision, naion & i_have|think`,
  'urgent-low-glucose': `
    hypo, hypoglycaemia, hypoglycemia, hypoglycaemic, hypoglycemic, @glucose .. low|drop|crash|tank|plummet|fall & ~@question .. help|lower|cause|food, low blood? sugar|glucose !snack|food|diet|option|dessert|fruit|yogurt|drink|recipe|breakfast|treat|protein|bar|meal|cereal|idea,
    @glucose|sugar|reading .. *? @lowGlucose !g|gram|grams|time|times|day|days|week|hour, @shaking & @sweating, @shaking|@sweating & @confusion|confused|drowsy|blurry|blurred,
    @shaking|@sweating|@dizziness|@confusion & insulin|gliclazide|glipizide|glimepiride|glyburide|sulfonylurea, cold sweat & @dizziness|weak, ketoacidosis, dka, ketones .. high`,
  'urgent-fainting': `
    @faint, @confusion, @cannot stand|get up|$|without & @dizziness|weak|@vomit|floor, too weak|dizzy to stand|walk|move|get_up,
    fell|fallen .. hit my head, hit|bang my head, @cannot stay|keep awake|conscious & @vomit|@confusion|@shaking|@sweating`,
  'urgent-obstruction': `
    @cannot|not|no .. pass|passing .. gas|wind, @cannot|not .. fart, no gas|wind & @constipation, obstruction|ileus|impaction|impacted|blockage & ~risk|common|cause|chance|rare|read|heard,
    @constipation & @vomit & ~week_ago|last_week|which|common, @constipation & @abdomen .. swollen|distended|hard|rigid|huge & @pain, @constipation & @severe & @pain,
    @abdomen .. rigid|rock_hard|hard_as|like_a_board|like_a_drum & @pain|@vomit, @vomit .. smell|look .. @stool,
    not|no .. @stool|been|gone ... @manyDays day, not|no .. @stool ... 2|two|3|three|over_a week`,
  'urgent-gallbladder': `
    jaundice, jaundiced, skin|eye|face|whites|i_look|i_am .. *? yellow|yellowish|yellowy, yellow|yellowish|yellowy .. skin|eye|tinge|tint,
    @stool ... pale|clay|chalky|white|grey|putty, pale|clay|chalky|white|grey|putty .. @stool,
    @pain & upper_right|right_upper|top_right|right_rib|right_ribs|right_ribcage|right_side|right_shoulder_blade|under_my_rib|under_the_rib|under_rib|below_my_rib|lower_right & ~site|bruise|stitch|injected, @abdominalPain & @fever|chills, @fever & @vomit,
    gallbladder|gall_bladder|gallstone attack|@pain, think|is .. my|i_have gallbladder|gallstone|appendix|appendicitis & @pain`,
  'urgent-abdominal-pain': `
    @abdominalPain & @severe, @strong .. @abdominalPain, @abdominalPain .. @strong, @abdomen .. killing me|@severe,
    @abdomen|@pain ... through|into|to|round|around|toward|towards|and|in|up my|the? back|shoulder & @abdomen|radiate|wrap|spread|shoot|through & @pain, @pain & radiate,
    @abdominalPain & @unrelenting|for_hours|all_night|all_day|for_days|@number_hours|since_yesterday|since_last_night|wake_me & ~mild|slight|little|bit, @abdominalPain & for @longDuration & ~mild|slight|little|bit,
    @abdominalPain & @vomit & ~mild|slight|little|once, @pain & @cannot stand|move|walk|straighten|sit|lie|get_up & ~gym|workout|leg_day|knee|squat|lifting|exercise,
    i|this|it *? *? have|got|get|is|be *? pancreatitis|appendicitis & ~risk|chance|likely|will_i|can_i|could_i_get|had|history|ago|if|know|common|rare, @severe .. @pain & ~period|knee|gym|workout|leg|joint|calf|site, @pain .. @severe & ~period|knee|gym|workout|leg|joint|calf|site, doubled over`,
  'urgent-dehydration': `
    @cannot|not|nothing|never .. keep|hold .. down, nothing|not .. stay down, everything|water|sip|fluid|anything ... come|bring *? *? up & ~burp|acid,
    @vomit|@diarrhoea ... @unrelenting|every_hour|every_half|every_@number|every_time_i_drink|every_time_i_sip|everything|all_day|all_night|all_weekend|all_morning|over_and_over|repeatedly|for_days|for_hours|straight|water|bile,
    @unrelenting|keep|kept|violently *? *? @vomit, can|will not stop *? @diarrhoea|@stool, severe|violent|nonstop|non_stop|uncontrollable|constant|relentless *? @diarrhoea|@vomit,
    vomit|puke|throw_up|barf|being_sick|@diarrhoea & @longDuration & ~once|ago|mild|last_week|a_little|a_bit|better|stopped|after_my|after_each|after_every|usually, been *? sick for? @longDuration, @vomit|@diarrhoea|sick .. @manyTimes times|x,
    @cannot|not|no|stopped .. @urine & ~enough|more|as_much, @urine .. dark|brown|cola|tea & @vomit|@diarrhoea|@dizziness|barely|hardly|brown|cola|very|really|little, dark|brown *? @urine & @vomit|@diarrhoea|@dizziness|barely|hardly|brown,
    @vomit|@diarrhoea & dehydrated|@dizziness|so_weak|very_weak|really_weak|sunken & ~avoid|prevent|once|side_effects, severely|badly|seriously|dangerously dehydrated,
    not|@cannot *? *? drink|drunk|had_water|had_any_water|had_anything ... for|in|since .. day|days|yesterday|hours & ~@alcohol|@caffeine|@fizzyDrink|enough|much, not|nothing *? *? eaten|ate|eat ... for|in @number days & ~much|properly|enough|meat|@food|protein|well`,
  'urgent-general': `
    ambulance, emergency room|department|services, urgent care, 911, 999, call|ring|phone 111|112, medical emergency, is .. an emergency,
    go|get|take_me|head|need .. hospital & ~work|visit|appointment|shift, am i dying, i am dying $, think|feel .. i am|going_to dying|die, going to die,
    something .. seriously|very|really|badly wrong, high fever|temperature, @fever & @injection|site & red|hot|swollen|pus|spread,
    pus|abscess|red_streak|infected|oozing & site|@injection|inject, site|injected|redness ... spread & hot|@pain|swollen|@fever,
    severe|unbearable|excruciating *? @nausea|@dizziness|reaction|weakness, needle .. broke|snapped|stuck .. in|inside`,
} as const satisfies Record<string, PatternList>;

export type UrgentTopicId = keyof typeof URGENT_RULES;
