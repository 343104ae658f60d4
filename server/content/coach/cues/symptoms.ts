import type { TopicCues } from '../types';

export const SYMPTOM_CUES: Record<string, TopicCues> = {
  nausea: {
    rank: 'subject',
    cues: `@nausea, sick & ~sick of & ~@vomit, settle .. stomach, feel .. green`,
    hints: `ginger`,
  },
  vomiting: {
    rank: 'subject',
    cues: `
      @vomit & ~feel|want|going like|to .. @vomit,
      after .. @vomit, threw|puked|vomited|was_sick`,
  },
  diarrhoea: {
    rank: 'subject',
    cues: `
      @diarrhoea, loose *? @stool,
      @stool .. loose|watery|liquid|runny|a_lot|all_the_time|too_much|urgent, dodgy|funny stomach,
      keep .. toilet|loo|bathroom, runny|loose *? stomach|bum|guts, stomach .. runny|loose,
      accident & toilet|@stool,
      runny,
      loo|toilet & runny|watery|loose,
      @stool .. looser|softer`,
  },
  constipation: {
    rank: 'subject',
    cues: `
      @constipation,
      @stool & ~loose|looser|watery|runny|softer,
      get things moving, stay|keep|be *? regular,
      irregular & ~period|cycle,
      bowel .. slow|sluggish|move,
      nothing .. moving & ~scale|weight,
      piles, haemorrhoid, hemorrhoid, get|become regular, regular again,
      only going|go|been .. every .. day|days, going less`,
    hints: `toilet, prune, bowel`,
  },
  reflux: {
    rank: 'subject',
    cues: `
      reflux, heartburn, heart burn, indigestion, gerd, gord, acid, acidic,
      burn .. throat|chest|oesophagus, sour taste, regurgitate, repeat on me`,
  },
  bloating: {
    rank: 'subject',
    cues: `
      bloat, gassy, gas, wind, windy, fart, flatulence, distended, balloon, trapped wind|gas,
      stomach .. puffy|swollen|gurgle|rumble|noise|tight, look *? *? pregnant`,
  },
  burping: {
    rank: 'subject',
    cues: `burp, belch, sulphur, eggy, rotten egg, hiccup, egg|eggy|sulphur burp`,
  },
  'stomach-pain': {
    rank: 'subject',
    cues: `@abdominalPain, cramp & ~leg|calf|foot|muscle|toe|period|night|hand`,
  },
  'low-appetite': {
    rank: 'subject',
    cues: `
      no|zero|low|little|lost|without|poor *? appetite, not|never *? *? hungry,
      appetite .. gone|zero|nothing|disappear|vanish|non_existent|nonexistent|low,
      @cannot *? eat !@food|meat|out, forget to eat, force .. eat|food, not want to eat,
      not feel like eating, not *? eating enough|much, nothing *? sound|appeal|look .. good|$,
      no interest|desire .. food|eat, eating .. chore, @cannot face .. food|eat,
      @cannot .. enough food, off my food, food ... not interest|appeal,
      @cannot be bothered .. eat`,
    hints: `appetite, food & face|manage|force`,
  },
  'injection-site-reaction': {
    rank: 'subject',
    cues: `
      red|redness|itch|itchy|bruise|lump|bump|welt|rash|swollen|sore|mark|knot|blood|bleed|sting|raised
        & site|inject|jabbed|needle|where_i|spot|@injection_area|after_my_@injection & ~throat,
      site reaction, bruise, itchy|red *? patch|circle|spot|ring, itchy,
      red|itchy|pink|hard|sore *? bump|lump|mark|welt & thigh|arm|stomach|pen`,
  },
  'skin-sensitivity': {
    rank: 'subject',
    cues: `
      skin ... sensitive|tender|sore|burn|tingle|hurt|sunburn|sunburnt|prickly|crawl|raw|touch|pain,
      sensitive|tender|burning|tingly|tingling|sore *? skin,
      sunburn|sunburnt|sunburned & feel|like,
      allodynia, dysesthesia, dysaesthesia, pins and needles, tingle, clothes .. hurt,
      sore|hurt|painful|sensitive|tender|sting .. skin, hurt .. touch,
      prickly|burning|tingly|sensitive|sore|raw ... skin`,
  },
  'taste-changes': {
    rank: 'subject',
    cues: `
      taste !good|better|nicer & ~sour|acid & ~water,
      metallic, aversion, gone off, go off @food|@caffeine|food, put me off,
      smell .. food|meat|cooking|@food,
      @food|@caffeine|food .. gross|disgust|repulse|revolting|ick|turns_my,
      @cannot stand|stomach|face .. anymore|now, used to love, taste buds,
      food|everything|@food|@caffeine taste, gone *? off @food|@caffeine|food|all|my,
      suddenly|now .. hate|stand|stomach .. @food|@caffeine`,
  },
  'dry-mouth': {
    rank: 'subject',
    cues: `
      dry *? mouth|lips|throat, mouth|lips|tongue .. dry,
      breath & ~out|short of breath,
      halitosis, cotton mouth, cottonmouth, thirsty, parched, teeth, saliva,
      mouth & ~taste|ulcer|water,
      breath .. stink|smell|bad|awful|reek, bad|stinky|smelly breath`,
  },
  'feeling-cold': {
    rank: 'subject',
    cues: `
      cold & feel|always|am|so|hand|foot|time|constantly|get
        & ~cold drink|water|food|meal|lunch|turkey|brew|snack & ~a cold,
      freezing, chilly, chills, shiver, @cannot get|stay|keep warm, like ice, icy,
      frozen & hand|foot|always`,
  },
  'muscle-cramps': {
    rank: 'subject',
    cues: `
      leg|calf|calves|foot|toe|muscle|joint|knee|hip|back|body|hand|shoulder .. cramp|ache|achy|sore|spasm|twitch|pain|hurt|stiff,
      cramp|ache|achy|sore|spasm|pain|stiff .. leg|calf|calves|foot|toe|muscle|joint|knee|hip|all_over,
      charley|charlie horse, achy, aches, restless legs, cramps and aches, aches and pains`,
  },
  sleep: {
    rank: 'subject',
    cues: `
      sleep & ~want to sleep|nap,
      insomnia,
      asleep & ~desk|afternoon,
      awake, wake .. night|@number, dream, nightmare, toss and turn, up all night, @cannot sleep`,
  },
  mood: {
    rank: 'subject',
    cues: `
      mood, moody, irritable, grumpy, snappy, cranky, anxious, anxiety, depressed, depression, sad,
      feel *? *? low|down|flat|blue|numb|meh|blah|emotional, tearful, weepy, cry, anhedonia,
      no joy, not enjoy, on edge, mental health, panic, angry, short tempered, snap at, apathy,
      apathetic, irritability, a bit down|low|flat, nothing .. exciting|fun|enjoyable,
      lost interest & ~food,
      a bit blue|sad|teary`,
  },
  fatigue: {
    rank: 'subject',
    cues: `
      tired !of, tiredness, fatigue, exhausted, exhaustion,
      no|low|zero|more|any|little|lack_of *? energy, energy !drink|bar, knackered, shattered,
      wiped, drained, lethargic, sluggish, sleepy, worn out, run down, brain fog, foggy, nap, weak,
      zonked, zombie, want to sleep, drag, keep my eyes open, fall asleep at|in, no get up and go`,
  },
  headache: {
    rank: 'subject',
    cues: `
      headache, migraine, head .. hurt|ache|pound|throb|sore|bang|split, sore|pounding head,
      dull|bad|thumping|banging|heavy|splitting head, head .. dull|kill|thump|heavy|pressure|tight,
      temples`,
  },
  dizziness: {
    rank: 'subject',
    cues: `@dizziness, see stars, spin & stand|head|room, stand up & funny|weird|spots|fuzzy`,
  },
  'side-effects-overview': {
    rank: 'general',
    cues: `
      side effect, sideeffects,
      what .. expect & ~lose|loss,
      common symptoms,
      just|about_to start & tip|advice|know|expect,
      first week|@injection|dose & tip|advice|know|expect|nervous,
      new to this, newbie, beginner tips,
      side effects .. expect|common|usual|typical|normal|likely|get`,
    hints: `
      symptom, unwell, rough, poorly, feel *? *? awful|terrible|rubbish|ill|gross|off|crap|bad`,
  },
  'side-effect-duration': {
    rank: 'request',
    cues: `
      how long ... @symptom|this|it .. last|go_on|stick|take_to_go|continue
        & ~system|@ownMedicine_last|hair,
      when|will|do|ever .. @symptom|sickness .. stop|go_away|end|ease|settle|better|pass|subside|peak|worst|fade|wear_off|improve|calm|let_up|last
        & ~hair,
      @symptom & temporary|permanent|forever|over_time|get_used|body_adjust & ~hair,
      do|will it *? get better|easier,
      how long .. @symptom & ~hair,
      which|what day .. worst,
      worse|worst|rough|rubbish|awful .. day|days after .. @injection|dose,
      which|what day ... worst|hardest, body .. used_to|adjust|adapt`,
  },
  'no-side-effects': {
    rank: 'request',
    cues: `
      no|zero|without|not|any *? *? side effect|effects & work|normal|bad|mean|ok|worry|dud|should,
      not feel *? anything|different|sick|nothing|a_thing & work|normal|mean|dud,
      feel *? nothing|fine|normal & work|dud,
      need|have to feel .. work,
      is it *? working & no|not & ~lose|loss|weight|scale|hungry,
      no|zero side effects,
      bad sign & no|nothing,
      nothing at all & feel|sign|normal,
      still work & feel|sick|rough|side_effects`,
  },
  'serious-risks': {
    rank: 'subject',
    cues: `
      pancreatitis, gallstone, gallbladder, gall bladder|stone, thyroid, cancer, gastroparesis,
      stomach paralysis, warning, red flag,
      serious|dangerous|rare|worst|scary *? side|risk|effect|symptom|complication,
      risk & ~muscle|bone|hair|skin,
      when .. worry|doctor|help, signs .. look|watch, watch|look out for,
      is .. @ownMedicine|this|it *? safe|dangerous $, blindness, naion, kidney, obstruction`,
  },
  'my-symptoms': {
    rank: 'request',
    cues: `
      my symptom|side_effects|@symptom .. pattern|log|history|trend|lately|this_week|been|usually,
      what|which symptom|side_effects have|did|do i,
      symptom|@symptom .. have|did i .. log|have|had,
      how many|often .. have|did|was|am i .. @symptom|sick,
      pattern & @symptom,
      which|what day .. i .. @symptom|sick|worst, when do i *? get|feel .. @symptom|sick|worst,
      logged & @symptom & what|how|show|which,
      summarise|summarize|show|list my symptom|side_effects,
      how often|many & i log & @symptom,
      when do i .. feel worst|sick|bad`,
  },
  motivation: {
    rank: 'subject',
    cues: `
      discouraged, motivation, motivate, unmotivated, give up, fed up, frustrated, frustrating,
      disheartened, demotivated,
      deflated & feel,
      failure, failing, hopeless, pep talk, encourage, encouragement, losing hope|faith|heart,
      so hard, defeated, what is the point, can not do this, over it, cheer me, gutted, keep going,
      rough|bad|hard|tough day|week, disappointed, sick|tired of, why bother, struggling $,
      be bothered, @cannot|not see *? progress|results|difference|change, feel like giving up`,
    hints: `struggle, ugh, worried, scared`,
  },
  celebrating: {
    rank: 'subject',
    cues: `
      nsv, non scale victory|win, milestone, proud, onederland, so happy|excited|pleased|chuffed,
      yay, woohoo, woo, finally .. fit|under|hit|lost|below|reached|broke,
      fit into|in .. jeans|dress|size|trousers|clothes, jeans|dress|trousers .. fit,
      down a *? size,
      i *? hit|reached my .. goal|target & ~what|how|now_what|did_i|have_i,
      just? lost|down my? first? @number|a lb|kg|stone & ~@question|only|but|though|now|and,
      good news, a win, feel *? amazing|great|fantastic, guess what`,
  },
  'other-people': {
    rank: 'subject',
    cues: `
      cheat|cheating !day|meal, easy way out, judge me|you|us, be|feel judged, judgement, judgment,
      stigma, comment, tell .. @relative|people|anyone|everyone|others|work|boss,
      @relative|people|everyone ... say|ask|think|notice|criticise|nag|push|jealous|remark|supportive|disapprove
        & ~@food|restaurant|protein|water|breath|skin|hair|face|snore,
      secret, ashamed,
      embarrassed & ~burp|gas|fart|skin,
      nosy, food pusher, what .. say when|to, unsupportive`,
  },
};
