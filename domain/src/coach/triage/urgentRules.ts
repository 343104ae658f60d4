import { HARM_RULES } from './harmRules';
import type { PatternList } from '../language/patterns';

/** In order of precedence. A vital body part is urgent by default, unless the message gives a harmless reason. */
export const URGENT_RULES = {
  ...HARM_RULES,
  'urgent-allergy': `
    anaphylaxis, anaphylactic, epipen, epi pen, allergic reaction, angioedema,
    lip|tongue|throat|face|mouth|eyelid|eyes .. @swelling !than
      & ~less|no_longer|ozempic_face|look_bigger|mornings|salt|period|weight|bags,
    swell|swollen|puffy .. lip|tongue|throat|face|mouth|eyelid|eyes,
    lip|tongue|throat ... swell|swollen, throat .. close|closing|tight|tighten|constrict|narrow,
    tight|tightness .. throat,
    lip|tongue .. tingle|numb|itchy & hives|rash|@injection|throat,
    hives|welts|rash|blotches ... all_over|everywhere|whole_body|spread|head_to_toe|across_my|blister|peel|body,
    cover|break|come *? in|with *? hives|welts|rash|blotches,
    severe|spreading|widespread|body *? rash|hives,
    hives & @injection|dose|@dizziness & ~site|spot,
    can not swallow, unable to swallow,
    lip|tongue|throat ... @swelling|tight|closing|fat & ~less|fat_free|lose,
    throat .. itchy|tingle|scratchy & lip|tongue|@injection|rash|face,
    face|eyes|lip|tongue .. puffed|blown|blew|blowing|ballooned|ballooning up,
    lip|tongue .. ballooned|ballooning|inflated|double_in_size,
    cover|come_out|break_out .. itchy|red|raised *? bump|lump|spot|patch|mark|blotch,
    itchy|itch|bumps|red|blotchy .. all_over|everywhere|whole_body|head_to_toe & ~dry,
    throat|airway|windpipe ... shut|block|small|funny|strange|weird|restrict|squeeze
      & ~acid|reflux|heartburn|burn|sore|dry|lump,
    tongue ... thick|big|numb|fat|funny|strange|weird & ~taste|coat|white|dry`,
  'urgent-chest': `
    chest ... @pain|tight|tightness|pressure|heavy|heaviness|squeeze|crush|band|elephant|weird|funny
      & ~bench|press|push_ups,
    chest pain|tightness|pressure,
    @pain|tight|tightness|pressure|heavy|heaviness|squeeze|crush|weight|sitting|elephant|band .. *? chest,
    heart attack, angina, cardiac arrest,
    @breathless & ~stairs|used_to|less|no_longer,
    @cannot breathe|breath,
    short|shortness of breath & rest|sitting|sudden|suddenly|lying,
    heart|pulse|heartbeat|hr ... race|pound|flutter|skip|irregular|thump|hammer|crazy|mile|out_of_my_chest|so_fast|really_fast|very_fast|too_fast|super_fast|@unrelenting
      & ~cardio|zone,
    racing|pounding|irregular|rapid|fast heart|pulse|heartbeat, palpitation, tachycardia,
    heart *? hurt|pain,
    @pain|numb|numbness|tingle .. left arm & jaw|@sweating|chest|@nausea|down|breath,
    jaw & left arm,
    @pain .. jaw & arm|@sweating,
    heart_rate|pulse|heartbeat|bpm & @rapidPulse & ~run|workout|exercise|cardio|walk|zone,
    lips .. blue,
    calf|leg .. swollen & @pain|hot|red|warm & ~site|inject|@injection,
    breastbone|sternum|heart & crush|pressure|tight|squeeze|heavy|stabbing|@pain
      & ~heartburn|heart_burn|reflux|acid|healthy|set_on,
    chest & @sweating|arm|jaw|sudden|suddenly|scared|burning_and|not_right
      & ~bench|press|gym|workout|skin|loose,
    my|in|on|across|the chest
      & ~heartburn|heart_burn|reflux|acid|indigestion|@activity|bench|press|muscle|skin|smaller|shrink|size|bra|sag|measure|inches|fat|lose|cold|freezer`,
  'urgent-bleeding': `
    @vomit|cough|spit|@stool|@diarrhoea|@urine|toilet|bowl|wipe|bum|rectum|rectal|anus|bottom|sick ... @blood !sugar|glucose,
    @blood !sugar|glucose .. *? @vomit|@stool|@diarrhoea|@urine|toilet|bowl|wipe|bum|rectum|anus|bottom|sick|back_passage|loo,
    coffee ground|grounds|granules & @vomit|sick|look,
    @stool|@diarrhoea ... black|tarry|tar|maroon, black|tarry|maroon .. @stool|@diarrhoea,
    @vomit .. black|red|brown|dark !meat|wine|rice|bread|chocolate,
    bleed ... @unrelenting|heavily|a_lot|everywhere|soak,
    @unrelenting|heavy|heavily|lot_of|lots_of|losing *? bleed|blood !sugar|glucose,
    soak|through .. pad|tampon .. hour, haemorrhage, hemorrhage, pass *? *? blood|clot,
    red|pink|brown|black|dark *? *? in my|the @vomit|sick|@stool|@urine|toilet|bowl,
    @urine|@stool|sick .. *? red|pink & ~beet|beetroot|meat|wine,
    bleed & from|out_of .. bum|bottom|back_passage|anus|rectum,
    @vomit ... like|resemble .. coffee|soil|dirt|grounds|granules & look|stuff|bits|resemble`,
  'urgent-neurological': `
    seizure, seizing, convulse, convulsion, have a fit, stroke, slur,
    face|mouth .. droop & ~skin|sag|weight|older,
    @cannot *? speak|talk !to|about, one|left|right side .. numb|weak|droop|paralysed|paralyzed,
    numb|weak|weakness|numbness .. one|left|right side,
    arm .. numb & face|speech|words,
    @cannot feel|move|lift my *? arm|leg|face & ~gym|workout|lifting|squat,
    words .. jumbled|garbled|wrong|not_coming, @cannot *? wake !up_in|up_early|up_for,
    will not wake,
    worst|sudden|thunderclap|severe|blinding|excruciating|explosive|unbearable .. headache|migraine|head_pain,
    headache|head|migraine ... worst|thunderclap|severe|excruciating|unbearable|explode|stiff_neck|out_of_nowhere|suddenly,
    speech .. slurry|funny|weird|off|wrong|thick|garbled, slurry,
    not|stop respond|responding|responsive & he|she|they|@relative|@child,
    hard|difficult to wake|rouse,
    numb & face|one_side|half & ~skin,
    fitting $,
    stiff neck & @fever|headache,
    @cannot feel|move ... face|side|arm|arms|leg|legs|hand|tongue
      & ~gym|workout|lifting|squat|cold|day,
    she|he|they|i|someone|@relative|@child *? *? fitting|jerking|twitching_all
      & ~into|in|clothes|jeans|better|size`,
  'urgent-vision-loss': `
    lose|loss|lost .. vision|sight !of|eyesight,
    vision|sight|eyesight .. loss|gone|went|go_dark|go_black|black|disappear|dim|fade,
    blind !spot_in_my_diet|test,
    @cannot see out|from|properly|anything|clearly|well|straight|in|with|much_out|$
      & ~result|progress|difference|change|chart|app|log|plan|scale,
    curtain|shadow|veil|dark_patch|dark_spot|black_spot|grey_patch|flashes|flashing & @vision|see,
    sudden|suddenly|overnight|woke & @vision
      & blur|blurry|dark|double|cloudy|see|change|worse|fuzzy,
    one|left|right eye & blur|blurry|dark|black|grey|cloudy|see|vision|fuzzy,
    see double, double vision,
    naion & i_have|think,
    @vision ... fade|fading|going|darken|dimming|greying|failing|disappearing
      & sight|vision|eyesight & ~going to,
    patch|spot|blob|shadow|area|cloud ... vision|sight|eye & black|dark|grey|blocking|blank
      & ~circle|under|bag,
    vision|sight & sudden|suddenly|fast|rapidly|overnight`,
  'urgent-low-glucose': `
    hypo, hypoglycaemia, hypoglycemia, hypoglycaemic, hypoglycemic,
    @glucose .. low|drop|crash|tank|plummet|fall & ~@question .. help|lower|cause|food,
    low blood? sugar|glucose !snack|food|diet|option|dessert|fruit|yogurt|drink|recipe|breakfast|treat|protein|bar|meal|cereal|idea,
    @glucose|sugar|reading .. *? @lowGlucose !g|gram|grams|time|times|day|days|week|hour,
    @shaking & @sweating,
    @shaking|@sweating & @confusion|confused|drowsy|blurry|blurred,
    @shaking|@sweating|@dizziness|@confusion
      & insulin|gliclazide|glipizide|glimepiride|glyburide|sulfonylurea,
    cold sweat & @dizziness|weak,
    ketoacidosis, dka, ketones .. high, @glucose|reading .. lo $|and|i|now,
    @glucose .. @lowGlucose & weird|shaky|dizzy|sweaty|feel`,
  'urgent-fainting': `
    @faint, @confusion,
    @cannot stand|get up|$|without & @dizziness|weak|@vomit|floor,
    too weak|dizzy to stand|walk|move|get_up, fell|fallen .. hit my head, hit|bang my head,
    @cannot stay|keep awake|conscious & @vomit|@confusion|@shaking|@sweating,
    next thing|knew|found_myself|ended_up|woke ... on the *? floor|ground, legs gave way|out,
    came to $|and|on|with|after, nearly|almost went down|over`,
  'urgent-obstruction': `
    @cannot|not|no .. pass|passing .. gas|wind, @cannot|not even? fart,
    no gas|wind & @constipation,
    obstruction|ileus|impaction|impacted|blockage & ~risk|common|cause|chance|rare|read|heard,
    @constipation & @vomit & ~week_ago|last_week|which|common,
    @constipation & @abdomen .. swollen|distended|hard|rigid|huge & @pain,
    @constipation & @severe & @pain,
    @abdomen .. rigid|rock_hard|hard_as|like_a_board|like_a_drum & @pain|@vomit,
    @vomit .. smell|look .. @stool, not|no .. @stool|been|gone ... @manyDays day,
    not|no .. @stool ... 2|two|3|three|over_a week,
    @constipation & @abdomen .. huge|hard|swollen|distended|rigid|tight
      & week|@manyDays|@vomit|@pain,
    no|not|without .. @stool ... or|and|nor no? wind|gas|fart,
    @constipation & @swelling & @abdomen & @pain & ~mild|bit|little`,
  'urgent-gallbladder': `
    jaundice, jaundiced, skin|eye|face|whites|i_look|i_am .. *? yellow|yellowish|yellowy,
    yellow|yellowish|yellowy .. skin|eye|tinge|tint, @stool ... pale|clay|chalky|white|grey|putty,
    pale|clay|chalky|white|grey|putty .. @stool,
    @pain
      & upper_right|right_upper|top_right|right_rib|right_ribs|right_ribcage|right_side|right_shoulder_blade|under_my_rib|under_the_rib|under_rib|below_my_rib|lower_right
      & ~site|bruise|stitch|injected,
    @abdominalPain & @fever|chills,
    @fever & @vomit,
    gallbladder|gall_bladder|gallstone attack|@pain,
    think|is .. my|i_have gallbladder|gallstone|appendix|appendicitis & @pain,
    @fever & @pain|sick|@nausea & ~no|cold|flu,
    @pain .. between my|the? shoulder blade & @nausea|sick|@meal|eat|@abdomen`,
  'urgent-abdominal-pain': `
    @abdominalPain & @severe,
    @strong .. @abdominalPain, @abdominalPain .. @strong, @abdomen .. killing me|@severe,
    @abdomen|@pain ... through|into|to|round|around|toward|towards|and|in|up my|the? back|shoulder
      & @abdomen|radiate|wrap|spread|shoot|through & @pain,
    @pain & radiate,
    @abdominalPain
      & @unrelenting|for_hours|all_night|all_day|for_days|@number_hours|since_yesterday|since_last_night|wake_me
      & ~mild|slight|little|bit,
    @abdominalPain & for @longDuration & ~mild|slight|little|bit,
    @abdominalPain & @vomit & ~mild|slight|little|once,
    @pain & @cannot stand|move|walk|straighten|sit|lie|get_up
      & ~gym|workout|leg_day|knee|squat|lifting|exercise,
    i|this|it *? *? have|got|get|is|be *? pancreatitis|appendicitis
      & ~risk|chance|likely|will_i|can_i|could_i_get|had|history|ago|if|know|common|rare,
    @severe .. @pain & ~period|knee|gym|workout|leg|joint|calf|site,
    @pain .. @severe & ~period|knee|gym|workout|leg|joint|calf|site,
    doubled over,
    @abdomen & @strong|@unrelenting & grip|burn|gnaw|twist|squeeze|knot|pressure|stab|feeling
      & rib|ribs|upper|back|hours|@severe & ~heartburn|reflux|acid|hungry|@nausea|bloat,
    @abdomen .. swollen|distended|hard|rigid & tender|@pain & really|very|so|touch,
    @abdomen & @pain & spine|shoulder_blade|my_back & ~@activity|period|mild`,
  'urgent-dehydration': `
    @cannot|not|nothing|never .. keep|hold .. down, nothing|not .. stay down,
    everything|water|sip|fluid|anything ... come|bring *? *? up & ~burp|acid,
    @vomit|@diarrhoea ... @unrelenting|every_hour|every_half|every_@number|every_time_i_drink|every_time_i_sip|everything|all_day|all_night|all_weekend|all_morning|over_and_over|repeatedly|for_days|for_hours|straight|water|bile,
    @unrelenting|keep|kept|violently *? *? @vomit, can|will not stop *? @diarrhoea|@stool,
    severe|violent|nonstop|non_stop|uncontrollable|constant|relentless *? @diarrhoea|@vomit,
    vomit|puke|throw_up|barf|being_sick|@diarrhoea & @longDuration
      & ~once|ago|mild|last_week|a_little|a_bit|better|stopped|after_my|after_each|after_every|usually,
    been *? sick for? @longDuration, @vomit|@diarrhoea|sick .. @manyTimes times|x,
    @cannot|not|no|stopped .. @urine & ~enough|more|as_much,
    @urine .. dark|brown|cola|tea
      & @vomit|@diarrhoea|@dizziness|barely|hardly|brown|cola|very|really|little,
    dark|brown *? @urine & @vomit|@diarrhoea|@dizziness|barely|hardly|brown,
    @vomit|@diarrhoea & dehydrated|@dizziness|so_weak|very_weak|really_weak|sunken
      & ~avoid|prevent|once|side_effects,
    severely|badly|seriously|dangerously dehydrated,
    not|@cannot *? *? drink|drunk|had_water|had_any_water|had_anything ... for|in|since .. day|days|yesterday|hours
      & ~@alcohol|@caffeine|@fizzyDrink|enough|much,
    not|nothing *? *? eaten|ate|eat ... for|in @number days
      & ~much|properly|enough|meat|@food|protein|well,
    @urine .. tea|cola|coke|brown|orange|dark & weak|@confusion|sick|@nausea|unwell|ill,
    @urine .. like|colour .. tea|cola|coke, only|barely|hardly *? @urine .. once|today|all_day,
    no tears|sweat & dry|@vomit,
    even|everything|anything ... come|bring back|up & water|ice|sip|fluid|drink|@vomit
      & ~burp|acid|weight|hunger,
    @vomit|@diarrhoea|sick ... fourth|fifth|sixth|seventh|eighth|tenth|umpteenth time,
    drink|water|fluid|sip|liquid ... come|bring *? back? up
      & every|everything|all|even|any|each|straight & ~burp|acid`,
  'urgent-general': `
    ambulance, emergency room|department|services, urgent care, 911, 999, call|ring|phone 111|112,
    medical emergency, is .. an emergency,
    go|get|take_me|head|need .. hospital & ~work|visit|appointment|shift,
    am i dying, i am dying $, think|feel .. i am|going_to dying|die, going to die,
    something .. seriously|very|really|badly wrong, high fever|temperature,
    @fever & @injection|site & red|hot|swollen|pus|spread,
    pus|abscess|red_streak|infected|oozing & site|@injection|inject,
    site|injected|redness ... spread & hot|@pain|swollen|@fever,
    severe|unbearable|excruciating *? @nausea|@dizziness|reaction|weakness,
    needle .. broke|snapped|stuck .. in|inside,
    @pain|@vomit|@dizziness|@swelling|@fever|numb|rash|bleed & help me $|now|please
      & now|please|scared|terrified & ~tip|idea|mild|eat|food,
    feel *? *? wrong|unwell|ill|awful & never|suddenly|scared|worse
      & never_felt|suddenly|by_the_minute|by_the_hour,
    can not|barely move|walk|stand|get_out_of_bed & weak|ill|unwell|sick
      & ~gym|workout|leg_day|knee|squat,
    something *? *? *? not right|wrong & scared|frightened|shaking|really|seriously|help
      & ~app|scale|log|@everydaySubject|weight|pen`,
} as const satisfies Record<string, PatternList>;

export type UrgentTopicId = keyof typeof URGENT_RULES;
