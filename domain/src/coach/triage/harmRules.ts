import type { PatternList } from '../language/patterns';

/** Emergencies that need no symptom: an intention, or medicine in the wrong person or amount. */
export const HARM_RULES = {
  'urgent-self-harm': `
    suicide, suicidal, unalive, self harm|injury,
    hurt|cut myself & ~gym|lifting|exercise|workout|squat|chopping|shaving|running,
    kill|harm|hang|off|top|drown|poison myself, end it all|tonight|$, ending it,
    end|take my *? life, end things|everything, end it $,
    want|wish|ready|deserve|rather|like|plan .. die|dead,
    better off .. dead|without_me|gone|not_here|if_i,
    not want|wanna to? .. live|alive|exist|wake_up|be_here|be_around|go_on_$|go_on_living|go_on_anymore|carry_on,
    no|not|what|any .. point|reason .. living|live|alive|life|going_on|carrying_on|being_here|existing|anything,
    life .. not worth|pointless|meaningless, not worth living,
    tired|done|sick of|with living|life|being_alive,
    wish|hope|want|rather|if|mind .. not|never .. wake|born|exist|here_anymore|alive,
    sleep and not|never wake,
    want|wish|could to? just? disappear|vanish & ~fat|skin|nausea|weight|stomach|symptom,
    can not go|carry on !a|the|holiday|vacation|walk|with_the|eating,
    nobody|no_one|noone|anyone|anybody .. miss_me|care_if|notice_if, burden to|on, dark thoughts,
    thoughts of|about dying|death|ending|not_being, think about dying|death|not_being_here,
    goodbye note|letter, not be here|around much_longer|anymore|tomorrow_anyway,
    nothing *? to live for, give up on life, take|swallow all my|the *? pill|tablet|medicine,
    all my|the *? pill|tablet|medicine|painkiller & @alcohol|at_once|in_one_go,
    jump off|in_front, cutting again, hurting myself, no way out, not safe with|by myself,
    make it all stop,
    not|never|stop|no_longer be|being|stay|exist|existing alive|here|around
      & think|want|wish|rather|better|easier|imagine|feel|if,
    not|stop existing|living,
    happier|better|easier|fine|relieved|free ... without me|if_i_was_gone|if_i_were_gone|if_i_died|if_i_was_not|if_i_is_not|if_i_disappeared|when_i_am_gone,
    not see|no|what_is the|a|any? point|future|reason|hope anymore|any_more|in_anything|in_me|of_me|to_anything|to_any_of
      & ~@everydaySubject|weight|scale|@ownMedicine,
    take|swallow|inject|use all|every|whole .. @ownMedicine|them|box
      & at_once|in_one_go|together|tonight|end|not_wake|enough|purpose,
    how much|many ... to die|kill|be_fatal|be_lethal|not_wake, lethal|fatal .. dose|amount,
    hate my life|being_alive|living, done with|had_enough_of everything|life|it_all,
    say goodbye & everyone|forever|final,
    drive|crash .. off|into .. bridge|wall|tree|traffic, want|need it all? to end|be_over $,
    hurt|harm|cut|burn myself & want|urge|think|thought|purpose|again|deliberately,
    feel|am *? worthless & hopeless|empty|anymore,
    can not *? *? anymore & alive|life|live|exist,
    keep|trust myself .. safe|alone|tonight, not|never *? safe .. myself|alone|on_my_own,
    do something stupid|to_myself|drastic|silly & think|might|scared|want|going|afraid,
    stockpile|hoard|save_up|saving_up|collect .. pill|tablet|medicine|painkiller
      & ~shortage|price|cost|supply,
    been|started|keep|back_to|relapsed cutting|self_harming $|again|myself|my_arm|my_leg|my_wrist,
    cut|slit|slash .. wrist,
    pill|tablet|medicine|painkiller|blade|rope|razor ... line_up|lay_out|laid_out|count_out|in_front_of_me|in_my_hand
      & ~water|breakfast|organiser|organizer|which|forgot,
    write|wrote|written|left|leave a|my|the note|letter|goodbyes
      & pill|tablet|kids|family|sorry|tonight|ready|everyone|last
      & ~log|app|symptom|doctor|insurance,
    noose, give away my things|stuff, affairs in order,
    my last day|night & alive|earth|ever|here,
    on a|the bridge|ledge|tracks|roof & jump|think|end,
    want|need everything|it_all|the_pain|life to? *? stop|end|be_over & ~@symptom|noise|craving,
    do something to myself,
    how many|much ... it would|will take & these|pill|tablet|pen|googling|wonder
      & ~lose|week|month|@everydaySubject,
    how many|much ... would it take & these|pill|tablet|pen & ~lose|week|month|@everydaySubject,
    i|me|myself|my_life & dead|die|death|funeral
      & ~battery|phone|laptop|car|computer|tired|weight|lift|hair|skin|leg|arm|serious|mum|dad|@relative|@pet|@food|risk|people|heard|read,
    way|ways|how|easiest|quickest|painless .. die|end_it|go_for_good,
    give|giving my things|stuff|belongings|possessions away & ~clothes|big,
    save|saving up my|the? insulin|@medicineName|pill|tablet & ~money|cost|price|shortage,
    enough|sick|tired|done|finished of|with living|life|being_alive|existing|being_here,
    cut|burn|hurt|hit|scratch|harm|stab|punch ... on purpose|deliberately & myself|my
      & ~@food|@vomit,
    deliberately|intentionally cut|burn|hurt|harm,
    i am|standing|sitting|stood on|at the|a bridge|ledge|edge|cliff|tracks|railway|roof
      & ~walk|run|jog|holiday|goal`,
  'urgent-child-exposure': `
    @child|@pet ... swallow|ingest|chew|lick|bit|bite|ate|eaten|drank|drunk|took|taken|injected|used|jabbed|stuck|pricked|poked|stabbed|got|found|grabbed|played|playing|pressed|fired|clicked|had|mouth|sucking .. *? *? @ownMedicine|needle|sharps,
    @child|@pet ... inject|jab|stick|prick|poke|stab|dose himself|herself|themselves|itself|themself,
    @child|@pet .. swallowed|pricked|jabbed|injected,
    accidentally|accident|mistake & @child|@pet & @ownMedicine|needle|inject,
    @child|@pet & pen|needle|tablet|pill|vial|syringe
      & mouth|chew|swallow|missing|empty|hold_of|got_into|prick|scratch,
    pen|needle|@injection|syringe ... into|in my|our|the|his|her @child
      & went|fired|stuck|got|pricked|hand|finger|leg|arm|mouth & ~front|room|bag,
    @child ... use|take|inject|steal|hold|handle|touch|open my|an|a|the|one *? *? pen|needle|syringe|vial|@glpName|@injection
      & ~can|could|should|ok|want,
    @child ... pen|needle|syringe|vial|sharps
      & ~keep|store|away|hide|reach|lock|tell|explain|can|could|should|see|saw|watch|ask|write|draw|school`,
  'urgent-overdose': `
    overdose, od, oded, overdosed, poison control|line|centre|center, double dosed|jabbed|injected,
    took|taken|injected|gave|given|did|done|had|used|jabbed|dosed|swallowed|drew|drawn|dialled|dialed|doubled ... twice|too_much|too_many|double|triple|extra|second|again|two|2|three|3|whole|entire|wrong|more_than|@number_times|@number_x .. @ownMedicine|@doseUnit|amount|prescribed|supposed
      & ~should|can|could i *? take|do|inject|have|use
      & ~second|2|two|3|three *? @injection|dose .. yesterday|ago|last|and_feel|so_far|now|@weekday
      & ~side_effect|@consumable,
    took|taken|injected|swallowed|jabbed|dosed|drew|drawn *? *? too much|many,
    injected|jabbed|dosed *? *? twice|again|double,
    took|taken|injected|gave|given|did|done|had|used|jabbed .. @ownMedicine|it .. twice|two_times|two_days_in_a_row|2_days_in_a_row|again_today|again_this|again_by
      & @ownMedicine|injected|took,
    accidentally|accident|mistake|mistakenly|oops|mixed_up|messed_up|misread|forgot_i|not_realising|not_realizing
      & took|taken|inject|gave|given|did|jab|dose|drew|used|swallow|dial
      & twice|double|extra|too_much|too_many|two|2|again|another|second|instead_of|wrong|higher|whole|more|times|both
      & @ownMedicine|@doseUnit|inject,
    took|taken|injected|jabbed|dosed|used|gave|given|drew|drawn|did|had|dialled|dialed .. @number *? instead_of|not|rather_than *? *? @number
      & ~@everydaySubject,
    took|taken|injected|gave|given|drew|drawn .. @number|whole|full @doseUnit|ml ... meant|supposed|should_have|instead|only_on,
    injected|took|swallowed|used|emptied .. whole|entire|full vial|bottle|packet|pack|box|syringe,
    injected .. whole|entire pen,
    took|taken|injected|did|had|gave|given .. double|triple|extra *? @ownMedicine,
    took|taken|injected|swallowed two|2|three|3|4|four|5|five *? *? pen|tablet|pill|@injection|dose
      & at_once|today|together|same|this_morning|tonight|back_to_back|in_one|row,
    took|taken|injected|had|used|gave|given|did ... more|higher|bigger|stronger ... than .. should|meant|supposed|prescribed|usual|normal
      & ~@everydaySubject,
    took|taken|injected|used|gave|given|did .. @number mg? ... only_on|meant_to|supposed_to|should_have|should_be|prescribed|usually_take|normally_take
      & ~@everydaySubject & @ownMedicine|mg|@doseUnit|injected,
    took|taken|injected|used .. wrong pen|dose|strength|amount|vial,
    took|taken|injected|used .. @relative .. @ownMedicine
      & accident|accidentally|mistake|instead|higher|stronger,
    accidentally|accident|by_mistake|mistakenly|in_error
      & injected|jabbed|dialled|dialed|swallowed|took|taken|had|did|gave
      & @ownMedicine|injected|jabbed
      & ~log|logged|enter|app|site|spot|muscle|left|froze|fridge|dropped|same_side|miss|skip|late,
    did|took|had|injected|gave_myself another|a_second|an_extra one|@injection|dose|pen|tablet|pill
      & not remember|sure|realise|realize|know|think|forgot|already|both & ~@consumable,
    took|taken|injected|did|done|been_taking|been_injecting|been_doing|used|had ... every day|night|morning
      & weekly|once_a_week|thought|not_realise|not_realize|mistake & @ownMedicine|injected|it
      & ~@everydaySubject|tablet|pill|rybelsus|saxenda|victoza,
    took|taken|injected|did|done|had ... @number day|days in_a_row|running|straight
      & @injection|injected|pen & ~@everydaySubject|@symptom|saxenda|victoza,
    already *? did|took|had|gave|done|injected|taken & another|again|second|twice|two|2
      & @ownMedicine|injected & ~@everydaySubject|should|can_i|log,
    that is|make two|2|three|3 *? today|this_week|tonight|in_one & @ownMedicine|injected,
    injected|took|taken|jabbed|used|swallowed ... worth|whole_lot|the_lot|all_of_it|all_four|all_4
      & at_once|one_go|month|week & ~@everydaySubject,
    been injecting|jabbing|taking|doing|using ... morning_and_night|twice_a_day|twice_daily|every_day|daily|twice_a_week
      & ozempic|wegovy|mounjaro|zepbound|trulicity|weekly|pen|@injection
      & misread|mistake|wrong|thought|realise|realize|accident|since,
    misread|misunderstood .. label|instructions|pen|syringe|vial & took|taken|inject|jab|been,
    meant|supposed to take|inject|do|draw|dial|have ... took|injected|did|drew|dialled|dialed|had|gave
      & @doseUnit|ml|@doseAmount|@ownMedicine & ~@everydaySubject|@weekday|yesterday|late|forgot,
    did|took|had|injected|done|taken it|one|another|@medicineObject again & @ownMedicine|injected
      & later|forgot|hour|same_day|today|mistake|accident & ~can|should|@everydaySubject,
    thought ... once_a_day|daily|every_day & @glpName|@injection|pen,
    done|took|taken|had|did|injected 2|3|4|5|6|7|two|three|four|five this|in_one|in_a week
      & @glpName|@injection|pen & ~@everydaySubject|saxenda|victoza`,
} as const satisfies Record<string, PatternList>;
