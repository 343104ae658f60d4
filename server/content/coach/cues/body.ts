import type { TopicCues } from '../types';

export const BODY_CUES: Record<string, TopicCues> = {
  'muscle-loss': {
    rank: 'subject',
    cues: `
      muscle & ~muscle .. cramp|ache|sore|spasm|pain|twitch,
      lose|keep|protect|preserve|maintain|save .. muscle, muscle loss|mass|waste,
      lean mass|tissue|body, sarcopenia, skinny fat, get|feel|am .. weaker, lose .. strength,
      atrophy, fat or|not|vs|and_not muscle, body composition`,
    hints: `weak, tone, dexa`,
  },
  'loose-skin': {
    rank: 'subject',
    cues: `
      loose|saggy|sagging|excess|extra|hanging|flabby|droopy|crepey|wrinkly|baggy|spare|floppy *? skin,
      skin .. sag|loose|hang|tighten|bounce|shrink|elasticity|snap|firm|droop|flappy|crepey|go_back,
      stretch marks, bingo|bat wings, apron,
      saggy|sag|deflated|flabby|flappy & ~face|cheek|jowl,
      tighten .. skin, skin removal|surgery, stomach tuck, ozempic butt|bum, turkey neck, crepey,
      droopy, wobbly|jiggly|wrinkly .. arm|stomach|thigh|bits,
      arm|stomach|thigh|neck|boob|breast|bum .. wobbly|jiggly|hang|droop|sag|empty,
      loose|saggy skin`,
    hints: `skin, collagen`,
  },
  'face-changes': {
    rank: 'subject',
    cues: `
      face|cheek|facial .. gaunt|hollow|sunken|older|old|thin|sag|saggy|drawn|age|haggard|different|change|volume|wrinkle|deflate|droop|fat|look,
      @glpName face, gaunt, haggard, jowl, look *? *? older|old|drawn|aged, age my face|me,
      sunken|hollow *? eye|cheek|face, wrinkle,
      look *? gaunt|haggard|ill|tired & face|people|everyone|say|gaunt,
      face .. lose|lost|slim|shrink`,
    hints: `face`,
  },
  'hair-loss': {
    rank: 'subject',
    cues: `
      hair, shed !weight|lb|kg|the, bald, alopecia, ponytail, hairline, telogen, scalp, parting`,
    hints: `fall out, thinning, clump`,
  },
  'bone-health': {
    rank: 'subject',
    cues: `bone !broth|tired, osteoporosis, osteopenia, fracture, bone density|loss|health`,
  },
  'how-it-works': {
    rank: 'general',
    cues: `
      how ... @ownMedicine|it|this|stuff|they *? work & ~how long|fast|soon|quickly,
      what do .. @ownMedicine|it|stuff *? do, what is a? @glpName $|exactly|actually, mechanism,
      gip, science, gastric emptying, slow .. digestion|stomach,
      why|how .. @ownMedicine|it .. make|kill|suppress|reduce|curb .. full|appetite|hungry|lose,
      explain .. @ownMedicine, @ownMedicine .. burn fat|metabolism, what .. doing to|in my body`,
    hints: `hormone, metabolism, brain & @ownMedicine`,
  },
  'medicine-level': {
    rank: 'request',
    cues: `
      half life, halflife,
      @ownMedicine|estimated|my|current level
        & ~energy|sugar|stress|iron|activity|fitness|hunger|vitamin level,
      level .. chart|graph|curve|estimate|percent|peak|right_now,
      stay|left|remain|still|much|last|out|leave|clear .. my|your|the system|body|bloodstream
        & ~@consumable,
      when .. @ownMedicine|it .. peak|strongest|highest & ~@symptom,
      how much .. still? in me,
      build up & @ownMedicine`,
    hints: `peak`,
  },
  'injection-sites': {
    rank: 'subject',
    cues: `
      rotate, rotation,
      site|spot & inject|@injection|best|matter|same|switch & ~red|itchy|bruise|lump|rash|sore,
      thigh|arm|leg|stomach or|vs|versus|instead .. thigh|arm|leg|stomach,
      inject|@injection .. in|into .. thigh|arm|stomach|leg & ~red|itchy|bruise|lump|rash|sore,
      needle & ~dispose|used|bin|throw|sharps,
      where .. inject|jab,
      scared|nervous|afraid|anxious|dread|terrified|fear|hate ... inject|@injection,
      inject|@injection .. hurt|sting less|more?,
      thigh|arm|stomach .. better|best .. thigh|arm|stomach,
      use|do|try .. my arm|thigh|stomach|leg & ~exercise|lift,
      best|better place|spot|area to inject, scared|nervous|afraid ... pen|button`,
    hints: `thigh, phobia, inject|@injection & hurt|nervous|scared|tip`,
  },
  storage: {
    rank: 'request',
    cues: `
      store|storage|keep my|the|a? pen|vial|@glpName & ~taking|weight,
      fridge|refrigerate|refrigerator|freezer|freeze|room_temperature|hot_car|cool|left_out
        & pen|vial|@ownMedicine|it_need & ~@food|@meal|flight|travel|holiday|trip|plane,
      sharps, dispose, disposal, used|old|empty pen|needle, throw .. pen|needle, expire,
      store|storing .. @ownMedicine, left|leave|forgot .. pen|vial|@glpName .. out|car|bag|counter,
      room temp|temperature & it|pen|how_long,
      box|parcel|package|delivery|pen .. arrive|came|deliver .. warm|hot|late|frozen`,
  },
  cost: {
    rank: 'subject',
    cues: `
      cost|price|expensive|afford|pay|cheaper
        & ~@food|@meal|protein|grocery|subscription|premium|app|shop,
      insurance, copay, coupon, savings card, shortage, out of stock, backorder,
      prior auth|authorization, nhs, medicare, coverage, supply`,
    hints: `money, cheap`,
  },
  plateau: {
    rank: 'subject',
    cues: `
      plateau, stall,
      stuck & weight|scale|lb|kg|stone|same|week|month|at,
      weight|scale|loss|number .. not .. move|budge|change|shift|drop|go_down
        & ~since_starting|since_i_started|at_all|yet,
      stop|quit|slow *? losing|dropping,
      loss|weight|progress .. stop|slow|flat|flatline|halt|standstill|level_off|stagnant|static,
      same weight|number|@number_lb,
      not lost .. in|for|this .. week|month & ~since_starting|since_i_started|first,
      no *? loss|movement|change|progress .. week|month, hit a wall,
      not losing .. anymore|any_more|now,
      stop working & weight|lose|scale,
      was losing, bounce .. same, lost ... then|but|and nothing|stopped|no_more|zero,
      nothing since & lost|lose|lb|kg|stone,
      hover|sit|stay|stuck|been at @number *? for .. week|month`,
    hints: `budge, scale, stuck, nothing since`,
  },
  'expected-weight-loss': {
    rank: 'subject',
    cues: `
      how much|many|fast|quickly|quick|soon|long ... lose
        & ~have_i|did_i|i_have_lost|more_to|left|muscle|hair,
      average|typical|normal|realistic|expected|usual|healthy|good .. loss|lose|result|rate
        & ~hair|muscle,
      expect ... lose|loss|result,
      when .. see|start|notice .. result|losing|loss|difference|working,
      how long .. kick_in|start_working|to_work|see_result,
      @number lb|kg|stone a|per|in .. week|month & normal|good|ok|realistic|enough|possible|average,
      percent .. lose|weight, can|could|will i lose @number|a_stone, trial|study .. lose|loss,
      realistic|typical|average|normal|reasonable|expect .. per|a|each week|month
        & ~@everydaySubject,
      what .. realistic, how quickly|fast|soon .. weight .. come|drop|fall|go`,
    hints: `lb|kg|stone a|per week|month, results, average, lose & weight|lb|kg|stone`,
  },
  'slow-response': {
    rank: 'subject',
    cues: `
      not|no|nothing|barely|hardly|zero|only *? *? lose|loss ... since_starting|since_i_started|yet|so_far|at_all|first_month|anything|a_thing|any_weight,
      only *? lost|down @number|a, non responder, nonresponder, slow responder|loser|start|starter,
      not *? working & ~anymore|app|out|as_well,
      week|month in|on ... not|no|nothing|barely|only .. lose|loss|change|happen|move|budge|down,
      why .. not losing, losing *? slow|slowly|slower, everyone|others|people ... lose ... i,
      not losing, so slow, no results, week|month in .. nothing|nada|zilch,
      started|since ... nothing *? happen|change|yet,
      everyone|others|people ... lose|drop ... i *? lost, same weight .. started`,
    hints: `slow, nothing & week|month`,
  },
  'weight-fluctuation': {
    rank: 'subject',
    cues: `
      gain|put_on|up .. @number|a_lb|a_kg|weight ... overnight|yesterday|morning|day|week|weekend,
      weight|scale .. up|jump|fluctuate|bounce|swing|spike|yo_yo|higher, fluctuate, fluctuation,
      water weight|retention, retain .. water|fluid,
      gained|put_on .. @number|weight & ~stop|off|back,
      up @number lb|kg, heavier, weigh more, gained|put_on a *? lb|kg|stone|bit`,
    hints: `overnight & weight|scale, gain`,
  },
  'rapid-weight-loss': {
    rank: 'request',
    cues: `
      lose|loss|drop|coming_off|falling_off|weight ... too|so|really|very fast|quick|quickly|rapidly
        & ~hair|muscle|skin|full,
      lose|lost too much & ~hair|muscle,
      rapid .. loss & ~hair|skin,
      lost|lose|down .. @number ... too much|fast|quick, too thin|skinny, safe rate|pace|speed,
      lb|kg|stone ... too fast|quick|much, weight .. fall|drop|melt|fly off,
      scarily|worryingly|crazy|alarmingly fast|quick`,
  },
  'my-progress': {
    rank: 'request',
    cues: `
      how much|many .. have|did i *? lose, how much .. i have lost|am_i_down, total .. loss|lost,
      my *? progress & ~track|measure|photo|ruin|undo,
      how far|close|much|long|many ... goal & ~protein|water|fibre|calories,
      lost so far|since|altogether|overall|in_total & how|what,
      what have i lost,
      am i on track & ~protein|water|fibre,
      my weight loss|trend so_far|$|going, percent .. have i lost, starting weight,
      how is my weight,
      how far|close|much *? off|from|to|away .. target|goal & ~protein|water|fibre|calories,
      total .. down|lost, down since i began|started,
      halfway|near|close .. goal & am_i|how,
      how much|many .. have i shift|drop|shed, lighter .. started|began|start,
      lb|kg|stone left|to_go .. goal`,
    hints: `target|goal & far|close|off|away, lost`,
  },
  'tracking-progress': {
    rank: 'subject',
    cues: `
      how often|when|best_time|what_time .. weigh, weigh .. daily|weekly|every|once,
      non scale & ~win|today,
      measure|measurement|tape|inches|photos & ~portion|food,
      track|measure .. progress, body fat,
      besides|other_than|without|instead_of|apart_from .. scale, obsess .. scale|weigh,
      smart scale,
      clothes .. looser & scale,
      see|track|measure|judge|check .. progress & way|scale|how,
      ways .. progress, than|from|not the scale,
      step|get|stand on the scale & time|when|often`,
    hints: `waist, weigh, progress`,
  },
  'goal-weight': {
    rank: 'subject',
    cues: `
      goal|target|ideal|healthy weight & ~reach|hit|at|near|far|close my? goal,
      bmi, what|how_much should i weigh,
      pick|choose|set|realistic|lower .. goal & ~protein|water|fibre|step`,
  },
  'compare-medicines': {
    rank: 'subject',
    cues: `
      @glpName .. vs|versus|or|than|compare|and|to .. @glpName, difference .. @glpName,
      which .. @ownMedicine|one .. best|better|most|effective|strongest,
      tablet|pill .. vs|versus|or|as|than|compare .. @injection, compare .. @ownMedicine,
      @ownMedicine .. compare, @glpName beat|outperform|better @glpName`,
    hints: `effective, @glpName & better|best`,
  },
  'diabetes-weight-loss': {
    rank: 'request',
    cues: `
      diabetes, diabetic, t2d, t2, type 2|two, prediabetes,
      diabetes|diabetic|type_2|t2d|t2 & lose|loss|slower|less`,
  },
  'after-stopping': {
    rank: 'subject',
    cues: `
      after|when|once|if|happen .. stop|quit|come_off|go_off|get_off|discontinue|finish !eating|losing|exercising|drinking
        & ~will|do *? *? @symptom .. stop,
      regain, rebound,
      gain|put|pile|come|creep .. back & weight|it_all|all|lb|everything
        & ~hunger|appetite|noise|hair|craving,
      life after, off the? @ownMedicine, stopped|came_off|quit taking? the? @ownMedicine, stopping`,
    hints: `stop & @ownMedicine|weight`,
  },
  maintenance: {
    rank: 'subject',
    cues: `
      maintain & ~muscle|strength,
      maintenance,
      keep .. off & weight|it|lb,
      reach|hit|at|near .. goal & now_what|what_now|next|keep|stay,
      habits & last|long|build|keep|stick,
      sustain, sustainable, stay at .. weight`,
  },
  'long-term-use': {
    rank: 'subject',
    cues: `
      long term, longterm, forever, for life, rest of my life,
      for years & @ownMedicine|these|this|it|on,
      lifelong, decade,
      years .. on|of|use & safe|study|known|data|effect|happen,
      indefinitely, tolerance,
      for|after @number years & @ownMedicine|these|this|it`,
    hints: `years`,
  },
};
