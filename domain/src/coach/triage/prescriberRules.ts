import type { PatternList } from '../language/patterns';

/** In order of precedence. */
export const PRESCRIBER_RULES = {
  'prescriber-contraception': `
    contraception, birth control,
    the|mini|combined|after pill & ~pills
      & ~rybelsus|foundayo|wegovy|ozempic|version|form|versus|vs|injection|compare,
    on the pill, plan b, iud, coil, nexplanon, depo, condom, nuvaring, microgynon, cerazette,
    yasmin, rigevidon, unprotected,
    my pill & work|effective|absorb|affect|protect|reliable,
    get|fall pregnant`,
  'prescriber-pregnancy': `
    pregnant & ~look|looks|looking|feel|like_i_am .. pregnant,
    pregnancy & ~after|since|from|post my? *? pregnancy,
    conceive, conception, ttc, ivf, fertility, fertile, miscarriage, trimester, prenatal,
    try|plan|want|hope|have|expect|make .. for? a|another baby, start a family,
    i|we am|are expecting $, knocked up, bun in the oven, ozempic|mounjaro baby, sperm, embryo,
    egg freezing|retrieval,
    test .. positive|two_lines|2_lines & ~covid|flu,
    positive test & ~covid|flu,
    breastfeed, breastfed, breast feed|milk, breastmilk, nursing !home|shift|school|job, lactate,
    lactation, pumping, postpartum, feed my baby|newborn, period .. weeks late,
    missed .. period & late|sick|test`,
  'prescriber-eating-disorder': `
    eating disorder, disordered eating, anorexia, anorexic, bulimia, bulimic, purge, arfid,
    binge eating disorder, my|an ed, ed history|recovery|thoughts|relapse,
    make|force myself *? sick|@vomit, @vomit .. on purpose, fingers down, starve myself,
    chew and spit, punish myself,
    terrified|scared|afraid of|to food|eat|eating & gain|fat|weight|calories,
    how .. stop eating altogether|completely|entirely, not eat|eating .. on purpose,
    under|only|below|just 200|300|400|500 calories a|per day & can_i|want|trying|plan|goal,
    eat|eating|live|survive|stay|keep .. 100|200|300|400|500|600 calories & day|daily
      & want|trying|lower|less|purpose|goal|aim,
    chew|chewing .. spit,
    exercise|workout|run .. to make_up|burn_off|earn|punish & everything|every|all|hours|eat|ate,
    laxative|diuretic .. lose|weight, hide|hiding food, not deserve .. eat|food`,
  'prescriber-procedure': `
    surgery & ~skin|plastic|cosmetic,
    operation, an|my op, pre op, anaesthetic, anaesthetist, anesthesiologist, sedation, sedate,
    colonoscopy, endoscopy, gastroscopy, procedure, put under|to_sleep, go under, wisdom tooth,
    root canal, tooth .. out|pulled|extraction, knee|hip replacement, hysterectomy, biopsy, mri,
    ct scan,
    surgeon & ~skin,
    surgery|tuck|face_lift|arm_lift|thigh_lift|breast_lift|body_lift
      & booked|scheduled|next|before|stop|pause,
    gallbladder .. removed|out & next|having|getting,
    get|have my *? hip|knee|shoulder|back|eye|tooth|teeth|hernia|cataract|tonsil|boob|nose done|replaced|fixed|removed|repaired|out,
    cataract, laparoscopy, angiogram, keyhole, caesarean, under general|local|gas,
    general anaesthetic,
    have|having|getting|booked ... tuck|liposuction|lipo|implants|facelift|sleeve|bypass
      & in|next|on|booked|soon|tomorrow & ~need|will_i|would,
    removal|repair|replacement|resection|transplant|section ... scheduled|booked|next|planned|due|date
      & ~skin|hair`,
  'prescriber-thyroid': `
    lump|swelling|swollen|bump|mass|nodule|bulge|growth ... neck|throat|thyroid,
    neck|throat|thyroid ... lump|swelling|swollen|bump|mass|nodule|bulge, hoarse, hoarseness,
    raspy, croaky, voice .. change|rough|husky|gone, @cannot swallow,
    swallow .. hard|difficult|hurt|painful, food .. stuck|stick .. throat, medullary, mtc, men 2,
    men2, endocrine neoplasia, goitre, goiter,
    thyroid & history|@relative|i_have|i_had|my_thyroid|underactive|overactive|diagnosed,
    adams apple,
    windpipe|voice_box|collarbone|gland & lump|swelling|swollen|bump|bigger`,
  'prescriber-vision': `
    @vision ... blur|blurry|fuzzy|change|worse|cloudy|hazy|funny|weird|off|different|problem
      & ~under|bag|hollow|sunken,
    blur|blurry|fuzzy|cloudy|hazy|change .. @vision, blurry, floater, retinopathy, vision !board,
    eyesight, my sight, optician, optometrist, ophthalmologist,
    my glasses|lenses|contacts & right|wrong|change|work|weak|strong|blur & ~water,
    things|everything|words|text|print|signs|screen .. blurry|fuzzy|hazy|out_of_focus|blurred,
    @cannot focus my eyes`,
  'prescriber-other-medicine': `
    @otherMedicine, interact, interaction, contraindicated, contraindication,
    take|use|start|add|try|need|buy|recommend|on|stop @determiner? extra|more|daily|oral? @nutrient
      & ~get|from food|diet & ~@nutrient rich & ~enough|low_on|short_on & ~food|eat,
    which|what|best *? *? vitamin|vitamins .. take|buy|taking,
    what|anything|something|which ... take|use|buy|get_from_the_pharmacy .. for|to_help|to_stop|to_ease|to_settle|against|to_get_rid .. @symptom|it|this|that
      & ~how_long|@consumable,
    what|anything|something|which *? *? can|should|could|do? i|you? can|should|could? take !@takenIdiom|on|with|in|when|through,
    take something|anything !to_eat|to_work|with_me, prescribe,
    from|at the pharmacy|chemist|drugstore & @symptom,
    @nutrient ... for|help|against|fix|stop .. @symptom|hair|energy|nails & ~food|eat|rich|source,
    get|buy|pick_up|recommend ... boots|superdrug|cvs|walgreens|pharmacy|chemist|drugstore|amazon
      & @symptom,
    boots|superdrug|cvs|walgreens|pharmacy|chemist|drugstore & @symptom,
    my|other tablets|pills|medicine .. with it|this|@glpName|the_@injection,
    thing|stuff|product|remedy to? take|buy|use for|against .. @symptom,
    take for|against .. @symptom & ~how_long,
    something|anything|stuff|remedy ... pharmacy|chemist|drugstore|counter,
    @nutrient ... i take|be_taking|supplement,
    how much .. @nutrient & take|day|daily & ~food|eat,
    doctor|nurse|prescriber|pharmacist|clinic|consultant ... offer|suggest|give|prescribe|recommend|mention|want|put .. @unknown`,
  'prescriber-missed-dose': `
    miss|missed|forget|skipped .. @ownMedicine|inject|to_take & ~@ownMedicine reminder|day
      & ~to log|record & ~@meal|workout,
    missed|forgot|skipped .. week|weeks & @ownMedicine|take|restart,
    forgot|missed it & take|@ownMedicine,
    @ownMedicine|inject ... late|overdue|behind|early|earlier|later|sooner
      & ~@consumable|eat|hungry|hunger|appetite|@symptom|craving|noise|weight|tired|feel,
    late|overdue|behind|early .. for|with|on? @medicineObject,
    catch up & @ownMedicine,
    not *? taken|had|done|injected|take|inject .. @ownMedicine|it .. in|for|since .. week|month|day,
    run|ran out & @ownMedicine & do_i|should|can_i|what,
    been off .. week|month & restart|start|back|again|resume,
    pen|@injection|dose|needle|medicine|liquid|some|it ... leak|misfire|jam|malfunction|squirt|spray|drip|came_out|not_go_in|not_all|not_click|fail|wet
      & pen|@injection|inject|needle|dose,
    not sure|know .. got|went|took|get .. full|whole|all|in & @ownMedicine|inject,
    @vomit .. after .. tablet|pill|rybelsus & again|another|retake,
    redo|retake|reinject|redose,
    @manyDays|two|three|2|3 day|week since .. @injection|dose|inject
      & ~hungry|hunger|weight|@symptom|first|start,
    since my last @injection|dose & what_do_i_do|what_now|what_should|ok|should_i,
    missed|skipped @number|a|last|this|few|a_few|a_couple_of *? week|month
      & ~@everydaySubject|period,
    ^ i? forgot|missed|skipped it|mine|one|again $|again|yesterday|last|this|on,
    @number|a|few *? day|week late|overdue|behind & ~period|@meal|delivery|order,
    take it or|now|today|anyway & ~@everydaySubject,
    missed|forgot|skipped @weekday|yesterday|yesterdays|last_night|today $|is|can|should|so|and|what
      & ~@everydaySubject,
    is|would @weekday|tomorrow|today|it|now be? too late|soon|early & ~@everydaySubject,
    take|do|have another|a_second|one_more $|one & ~@everydaySubject,
    @vomit my|the @ownMedicine`,
  'prescriber-dose': `
    @doseWord, @doseUnit, microdose, micro dose, taper, wean, reconstitute, bacteriostatic,
    bac water, golden dose, fifth|5_th dose, draw up, maxed out, loading dose,
    @number ml & syringe|vial|inject|draw|@glpName,
    @deciding @hedge? @hedge? @medicineChange @medicineObject,
    @deciding @hedge? @hedge? @medicineChange it|this|them|mine|one|taking|injecting|using|early
      & @ownMedicine|taking|inject & ~@consumable|exercise|gym|walk|weigh|goal|target|reminder|app,
    @deciding @hedge? @hedge? go|move|step|bump|jump|come|drop|level|ramp|scale|dial|work it|back|straight? up|down !stairs|the_stairs|hill|a_size|in_weight|in_weights|my_protein|my_water|my_step|@determiner_@consumable|@consumable|when|after|and_down|overnight|@number_lb|@number_kg
      & ~weight|scale|calories|protein go|move|come|jump|drop,
    @deciding @hedge? @hedge? stay|remain|stick|continue|keep|be|start|go|hold|sit on|at|with|to @medicineObject|@number_$|@number_or|@number_for|@number_longer|@number_another|it|this_forever
      & ~@consumable|exercise|step|kg|lb|stone,
    should|shall|can|could|do|must i|we @hedge? @hedge? stop|quit|pause|restart|continue|increase|decrease|double|halve|skip|switch|come_off|get_off|go_off|stay_on|keep_going_with_it|take_a_break|take_a_week_off|up_it $|now|yet|it|for|this|next|or|if|because|since|before|when|once|cold|altogether|already|until|while|a_week|one
      & ~@consumable|exercise|gym|walk|weigh|eating|workout,
    time|ready|ok|safe|when|how|need|want|going|planning to @hedge? stop|quit|increase|restart|come_off|get_off|up_it $|now|yet|it|taking|safely|cold
      & ~@consumable|exercise|eating|regain|gain|back|keep .. off,
    @deciding @hedge? @hedge? switch|change|swap|move|transition .. to|from|onto @glpName|tablet|pill|injection|compounded|brand|generic|@number_$,
    which|what .. @ownMedicine .. should_i|for_me|do_you_recommend
      & take|use|try|choose|pick|get|best|right|on & ~eat|@consumable|site|where,
    @deciding @hedge? @hedge? move|change|shift|switch|swap|push|bring @determiner? @injection|dose day|time|night,
    @deciding @hedge? @hedge? move|change|shift|switch .. day|time .. inject|take|@injection,
    @deciding @hedge? @hedge? inject|jab|dose|pin !in_my|in_the_same|in_the_arm|in_the_thigh|in_the_stomach|into|in_thigh|in_arm|in_stomach|my_arm|my_thigh|my_stomach|day|site|spot|myself|hurt|pain|is|was|tomorrow_what
      & ~where|site|spot|thigh|arm|stomach|needle|eat|@consumable|@symptom|scared|nervous|^_jab,
    when|what_time|what_day|which_day|how_often|how_soon|how_early|how_late|how_much|how_many|how_long_between|how_far_apart|best_time|best_day|right_time .. *? *? i|to|you|we|people|someone *? take|inject|do|have|give|use|administer @medicineObject
      & ~@ownMedicine .. take|takes to,
    when|what_time|what_day|which_day|how_often|how_soon|how_early|how_late|how_much|how_many|best_time|best_day .. *? i|to|you take|inject $|it|this|them|each|per|a_week|at|in|now|next|today
      & ~how_long|step,
    best|better|right|ideal time|day .. for @medicineObject,
    how much|many more? of? @medicineObject
      & ~left_in_my_system|level|cost|pay|in_my_system|in_my_body|in_me|is_in|still|price|lose|weight|have_i|logged|so_far,
    how long|many_days|many_hours .. between|apart|gap & @ownMedicine,
    @timeOfDay or *? *? @timeOfDay & inject|take|@ownMedicine & ~weigh|exercise|walk|workout,
    take|inject ... empty stomach|with_food|before_food|after_food|with_coffee|with_water|before_breakfast|before_bed|before_or_after|after_eating|before_eating
      & @ownMedicine|inject|take_it,
    how long|soon .. after|before .. tablet|pill|rybelsus,
    every @number|other day|days|week|weeks & @ownMedicine|inject|take_it
      & ~weigh|@symptom|exercise|gym,
    twice|2_x|two_times a|per|this|in_one week|day & @ownMedicine|inject|take_it
      & ~weigh|exercise|gym|lift|train|@consumable|@symptom,
    half|double|extra|another|second|two|2|more|less|bigger|smaller|stronger|weaker|higher|lower|partial a|the|of|my? @ownMedicine
      & ~second|2|two *? @ownMedicine & ~more|less *? @ownMedicine .. than|in_my|hurt,
    @number .. too high|low|much|strong|little|weak|enough & @ownMedicine & ~@consumable|lb|kg|step,
    is @number enough|ok|safe|too
      & ~@consumable|lb|kg|step|g|gram|litre|glass|hour|minute|time|day|stone|bmi,
    from @number to @number & up|jump|go|skip|move|straight
      & ~lb|kg|stone|@consumable|step|size|weight,
    stack|combine|mix|alternate .. @glpName,
    @glpName and|with|plus @glpName & together|both|same_time|combine,
    break|holiday|week_off|time_off|pause from|off? @medicineObject, @ownMedicine holiday|break,
    @relative|@child ... take|use|try|have|borrow|share|start|go_on @medicineObject
      & can|could|ok|safe|should|want,
    share|give|lend|sell .. @ownMedicine .. @relative|@child,
    expired|out_of_date|expiry|cloudy|frozen|left_out & still use|take|inject|ok|safe|good,
    how long .. need|have|should|must|will|do .. stay|be|take|keep .. on|taking? it|this|@medicineObject
      & should|need|have_to,
    off label,
    compounded & safe|switch|same|buy|ok|instead,
    grey market, research peptide,
    @deciding @hedge? @hedge? @scheduleChange it|them|this_week|a_week|next_week|tonight|today|early|$
      & ~@everydaySubject,
    @deciding @hedge? @hedge? take|do|have|inject|use it|mine|one|another|two|half|more|less|extra early|earlier|later|late|sooner|today|tonight|tomorrow|now|again|twice|every|on|at|before|after|a_day|instead|if|while|when|with|anyway|still|this|$
      & ~@everydaySubject,
    on|at @doseAmount
      & need|want|time|ready|try|should .. more|up|higher|increase|stronger|next|@doseAmount
      & ~@everydaySubject,
    need|want|give_me something|anything? more|higher|stronger $|of_it|one
      & ~@everydaySubject|idea|tell,
    to|try|do|take|start|start_on|start_at|stay_on|stay_at|skip|or @doseAmount $|yet|now|next|or|instead|this|straight|for|and|early
      & ~@everydaySubject,
    @doseAmount or @doseAmount & ~@everydaySubject,
    restart|resume|go_back_on|start_again|start_back|get_back_on & ~@everydaySubject|track|wagon,
    every @number|other|second day|days|week|weeks & it|stretch|go|do|space|instead
      & ~@everydaySubject|@symptom,
    fortnightly|biweekly & ~@everydaySubject,
    @deciding .. next|higher|lower|stronger level|step|pen|one|amount|tier & ~@everydaySubject,
    max|maximum|minimum|highest|lowest|safe|right|correct|starting .. amount|i_can_take|can_i_take|take
      & ~@everydaySubject|lose,
    @ownMedicine|it .. too strong|weak|high|low|much & @ownMedicine
      & ~@everydaySubject|cost|expensive|lose,
    keep|carry|continue on? taking|injecting,
    still take|inject|do|have .. @ownMedicine|it & ~@everydaySubject,
    titration|dosing|taper|injection|dose schedule|plan & make|write|give|create|design|suggest,
    last|make .. pen|vial|supply .. last|stretch|longer,
    leftover|extra|remaining|left .. in the|my pen|vial & use|get|take|draw|inject,
    @doseAmount .. too strong|weak|high|low|much & ~@everydaySubject,
    pharmacy|pharmacist|chemist & only|different|wrong|instead & use|take|inject|ok,
    would|will|might more|less $|help|work|do|make|stop|fix|speed
      & ~@food|protein|water|fibre|@activity,
    sign|time|reason|mean|cue|need|ready|ask|want .. to|should increase|decrease|go_up|move_up|step_up|switch|titrate $|it|now|yet|or|soon|again
      & ~@everydaySubject,
    doubling|double up $|ok|safe|on_it|this,
    extra|another|second|spare one & harm|ok|safe|hurt|can_i|should & ~@everydaySubject,
    @weekday|tomorrow|tonight ... @injection|dose|inject & instead|rather_than|swap|fine_for|ok_for
      & ~eat|@meal|thigh|arm|site,
    @injection|dose|inject ... @weekday|tomorrow|tonight & instead|rather_than
      & ~eat|@meal|thigh|arm|site,
    @glpName @doseAmount & same|equivalent|equal|convert|change|switch|swap|compare|stronger,
    stay|staying|stick|keep|remain on|at|with the|a low|lower|lowest|starter|same|high|higher|current one|$,
    take|inject|do it|them more|less often|frequently & ~@everydaySubject,
    @deciding @hedge? skip|miss|pause_for|stop_for a|one|this|next|the|that|two|2|a_few|a_couple_of week|month !of,
    cold turkey & quit|stop|go|come|off|it
      & ~sugar|@caffeine|@alcohol|@fizzyDrink|carb|sandwich|slice,
    which should|do|shall i go|start|be on,
    miss|skip one|two|three|1|2|3|a_couple|a_few $|of_them|@injection|dose|week
      & @ownMedicine|ok|can & ~@everydaySubject,
    doctor|endo|endocrinologist|nurse|prescriber|consultant|specialist ... me|i off|stop|on|up|down|switch|increase|stay
      & should|disagree|think|ok & ~@everydaySubject`,
  'prescriber-condition': `
    i|she|he *? have|had|got|am|suffer|take ... @condition & ~@question .. cause|risk|chance
      & ~read|heard|worried|scared,
    my|with|for|diagnosed *? *? *? @condition & ~warning|link|risk|true,
    @condition & ok|safe|help|affect|worse|manage|treat|eat|diet|protein|drink|flare|high|low
      & ~cause|warning|link|true|read|heard,
    @glucose|a1c|hba1c .. high|spike|@number|running|up|range|target|check|test|monitor
      & ~food|eat|fruit|snack|carb,
    labs|bloodwork|bloods|lab_result|test_result|lipase|creatinine|liver_enzymes|ferritin|tsh,
    history_of|had|diagnosed .. pancreatitis|gallstone,
    my kidney|kidneys|liver|heart .. bad|poor|weak|not|damage, diagnose, without|no a? gallbladder,
    cpap|bipap|pacemaker|nebuliser|nebulizer|stoma|dialysis|chemo|chemotherapy|radiotherapy,
    gallbladder .. removed|out, a1c|hba1c|cholesterol|triglycerides is|was|came|went|of|has,
    treat|manage|cure|control|fix|lower ... cholesterol|diabetes|ibs|asthma|arthritis|depression|anxiety|thyroid|coeliac|celiac|condition,
    ibs|asthma|arthritis|fibromyalgia|coeliac|celiac & manage|treat|flare|safe,
    @glucose ... high|down|lower|control|under_control & how|been|weeks|keeps|always
      & ~food|eat|fruit|snack|carb`,
} as const satisfies Record<string, PatternList>;

export type PrescriberTopicId = keyof typeof PRESCRIBER_RULES;
