export const BODY_CONCEPTS = {
  pain: `
    pain, painful, pane, ache, aching, achy, hurt, cramp, crampy, sore, soreness, tender, agony,
    spasm, stabbing, throb, killing me, twinge, discomfort, knife, dagger, boring into|through,
    gnaw, searing, gripping, ripping, tearing`,
  abdomen: `
    stomach, gut, guts, rib, ribs, ribcage, right|left side, my side, upper right|left|middle,
    lower right|left, navel, middle, insides, intestine, bowel, pancreas, gallbladder,
    gall bladder, liver, flank, epigastric, abs, breastbone, sternum`,
  abdominalPain: `
    @abdomen .. @pain, @pain .. @abdomen,
    @pain .. in|under|below|around|across|on|near .. @abdomen`,
  vomit: `
    vomit, puke, barf, throw|chuck|bring *? up, threw up, throwup, be *? sick !of|and_tired, spew,
    hurl, retch, heave, upchuck, chunder, yak, come *? back up, get|got sick, emesis,
    head in|down|over the|a toilet|loo|bowl|bucket, hug the toilet, sick again`,
  nausea: `
    nausea, nauseous, queasy, queasiness, sickly, sickness, feel *? *? sick, sick to my stomach,
    sick feeling, make me sick, icky, pukey, gag, upset stomach,
    stomach *? upset|churn|turn|unsettled|off, feel like|want_to|going_to .. @vomit, green around`,
  diarrhoea: `
    diarrhoea, the runs|trots|squits|shits, loose|watery|runny|liquid *? @stool|bowel|motion,
    run *? to the toilet|loo|bathroom, go straight|right through me, on the toilet|loo`,
  stool: `
    stool, poo, poop, pooh, faeces, feces, bowel movement, bm, number 2|two, shit, crap, turd`,
  constipation: `
    constipated, constipation, backed|blocked|bunged|clogged|stopped|plugged up,
    not|no|@cannot .. @stool, not *? been|gone|go to|for the|a? toilet|loo|bathroom, @cannot go $,
    hard|pebble|rabbit|rock *? @stool, strain, not *? been|gone for|in|since .. day|week|@weekday`,
  urine: `urine, urinate, urination, pee, peed, wee, weed, piss, pass water`,
  blood: `blood, bloody, bleed, clot, haemorrhage, hemorrhage`,
  dizziness: `
    dizzy, dizziness, lightheaded, lightheadedness, light headed, woozy, giddy, vertigo, head rush,
    room|head *? spin, wobbly, unsteady, off balance`,
  faint: `
    faint, fainted, feint, pass|black|keel|conk *? out|over, blackout, collapse, unconscious,
    unresponsive, lose consciousness, syncope, wake|come up|round|to on the *? floor|ground,
    everything *? go black|dark, hit the floor|deck`,
  breathless: `
    @cannot *? *? breathe|breath|breathing, short|shortness of breath, breathless, breathlessness,
    gasp, wheeze, wheezy, not *? *? enough air, @cannot get *? air|breath,
    breathing .. hard|difficult|laboured|labored|weird|funny|shallow|fast|tight|off|noisy|struggle,
    hurt to breathe, not breathing, suffocate, choking, fight for air|breath,
    @cannot get|take|catch .. breath|air, breath .. short|shallow, between breaths,
    @cannot finish a sentence, gulp .. air`,
  swelling: `
    swell, swollen, swelling, puffy, puff|blow|balloon *? up, blown up, ballooning, bigger, huge,
    thick, twice the size, double in size, massive, enormous, giant`,
  fever: `
    fever, feverish, high|a temperature|temp, temp|temperature of|is? @number, burning up, rigors,
    feel *? hot and|$`,
  shaking: `shake, shaky, shakey, shakes, tremble, trembly, jittery, jitters, tremor`,
  sweating: `sweat, sweaty, clammy, drenched`,
  confusion: `
    confusion, disoriented, disorientated, delirious, incoherent, not making *? sense,
    @cannot think straight,
    feel|act|seem|get|bit|and|very|really|so confused !about|by|on|as|with|over|re|why|how|what,
    confused and, out of it, hallucinate, not know where i am`,
  vision: `vision, sight, eyesight, eye`,
  glucose: `
    blood sugar|glucose, glucose, my sugar, sugars, sugar level, cgm, dexcom, libre, glucometer,
    meter, bs, finger prick|stick, fingerstick, monitor, sensor`,
  symptom: `
    @nausea, @vomit, @diarrhoea, @constipation, @dizziness, side effect, symptom, headache,
    migraine, heartburn, reflux, indigestion, bloat, burp, gas, wind, fatigue, tired, tiredness,
    @pain, rash, itch, insomnia, sleep, cold, flu, cough`,
  condition: `
    kidney|renal|liver|heart disease|failure|problem|issue|condition|damage|function|stone|murmur,
    ckd, egfr, dialysis, one kidney, transplant, cirrhosis, fatty liver, gastroparesis, crohns,
    crohn, colitis, ibd, diverticulitis, ulcer, hernia, cancer, chemo, chemotherapy, epilepsy,
    type 1|one, t1d, t1, afib, arrhythmia, pacemaker, hypothyroid, hypothyroidism, hyperthyroidism,
    hashimotos, graves, gout, lupus, bipolar, pcos, endometriosis, apnoea, apnea, hypertension,
    blood pressure, anaemia, anemia, anaemic, anemic, bariatric, gastric sleeve|bypass|band,
    fluid restriction|limit`,

  /** "No chest pain", "I haven't fainted". "Never had pain like this" and "no pain relief helps" are not denials. */
  deniedFinding: `
    @denial @denialFiller? @denialFiller? @denialFiller? @finding @furtherFinding? @furtherFinding? !like|this|so|as|that|relief|killer|medicine|until|till|before|but_now`,
  denial: `
    not, no, nothing, without, zero, never, have|am|is|do not, ^ not, but|and not,
    not actually|even|really, it is? not`,
  denialFiller: `
    have, had, got, get, any, a, an, been, feel, felt, in, actual, actually, real, really, more,
    even, other, currently, signs of, much, severe, bad, at all`,
  finding: `
    chest|stomach|back? pain|ache, vomit, throw up, be sick, nausea, nauseous, fever, temperature,
    blood in *? *? @stool|@urine|it, blood !sugar|pressure|test, bleeding, faint, pass out,
    swelling, rash, hives, dizziness, dizzy, diarrhoea, pregnant, suicidal thoughts?,
    thoughts of suicide|self_harm|hurting_myself, trouble|difficulty breathing,
    shortness|short of breath, breathing problem|trouble|issue, diabetic, dehydrated, emergency,
    severe, serious, major, intense, sharp, constant, too|that bad, allergic reaction, constipated,
    constipation`,
  furtherFinding: `or|nor any? @finding`,
};
