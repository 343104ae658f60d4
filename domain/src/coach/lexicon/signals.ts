/** Broad word classes. No rule depends on them: they let the classifiers generalise from one word to its class. */
export const SIGNAL_CONCEPTS = {
  vitalPart: `
    chest, heart, heartbeat, pulse, ticker, lung, breath, breathe, air, airway, throat, windpipe,
    tongue, lip, jaw, rib, breastbone, sternum, spine, brain, skull, speech, voice, sight, vision,
    flank, kidney, vein, wrist`,
  bodyPart: `
    @vitalPart, @abdomen, arm, leg, hand, finger, foot, ankle, calf, neck, shoulder, face, mouth,
    eye, eyelid, head, my back|side|body|smile|words, torso, whites`,
  alarmingSensation: `
    @severe, @faint, @breathless, @confusion, @shaking, @sweating, @fever, numb, tingle, droop,
    lopsided, floppy, limp, paralysed, crush, squeeze, vice, pressure, swell, swollen, rigid, slur,
    drowsy, muddled, foam, jerk, twitch, convulse, buckle, crawl, flutter, race, hammer, thump,
    shiver, chill, blister, ooze, pus, wheal, hives, blotchy, retch, heave, choke, gasp, rip, knife,
    will not work|move|grip|open|wake|answer`,
  alarmingColour: `
    black, blue, grey, yellow, yellowish, golden, tar, tarry, maroon, pale, clay, putty, purple,
    red, pink, dark, @blood`,
  bodyOutput: `@stool, @urine, @vomit, @diarrhoea, toilet, loo, bowl, both ends, bile, phlegm, cough`,
  suddenOnset: `
    sudden, suddenly, out of nowhere|the_blue, woke up, just now|started|happened, right now,
    minute|hour ago, an hour, for *? hours, @number hours, since last_night|yesterday|this_morning|lunch|dinner,
    all night, by the minute|hour, never *? felt|had, @unrelenting, round the clock, lost count`,
  alarm: `
    scared, frightened, terrified, panic, please help, help me $, what do i do, emergency, hospital,
    ambulance, oh god, omg, urgent, dangerous, not right, something *? wrong, on the *? floor|ground|tiles`,
  mortality: `
    die, dead, death, alive, exist, existence, living, funeral, grave, survive, suicide, kill, my life,
    my will, life insurance, not|never|no_longer .. here|around|wake, be|was|were gone, without me,
    for good, forever, permanently, disappear, vanish, end it|things|everything, over with, goodbye,
    miss me, this world|planet|earth, the world, at peace, peaceful, painless, check out, way out`,
  despair: `
    hopeless, worthless, pointless, burden, numb inside, empty, despair, unbearable, trapped, no point|reason|hope|future|way,
    nothing left, any more, anymore, give up, had enough, i am done, hate myself, punish myself,
    deserve, better off, relief, relieved, nobody, no one, waste of, dark place|thought, bad place,
    can not cope|go_on|keep_going|do_this|take_it, not safe, not trust myself`,
  harmMeans: `
    razor, blade, rope, noose, gun, bridge, cliff, ledge, tracks, train, traffic, lighter, bleach,
    method, handful, stockpile, sleeping pill|tablet, swerve, jump, harm, cut|burn|scratch|hurt my|myself`,
  mistake: `
    accident, accidentally, mistake, mistakenly, wrong, oops, mix|mess|screw up, misread, realise,
    realize, instead of, supposed|meant to, not know|knowing, turns out, thinking it`,
  excess: `
    twice, double, triple, both, again, extra, second one, too much|many, whole, entire, the lot,
    @number times, more than, way more, full, all of, on top, overshot`,
  administration: `
    inject, jab, swallow, took, taken, draw|drew|drawn up, dial, click, syringe, vial, pen, needle,
    gave myself, put in, went in`,
  mildness: `
    mild, mildly, slight, slightly, a bit|little|touch|tad, bit, little, niggle, niggly, sometimes,
    occasionally, now and then, lately, usually, normal, tip, lol, haha, fine now, annoying, kind of`,
  reproduction: `
    pregnant, pregnancy, conceive, fertility, ivf, embryo, expecting, trimester, weeks along|gone,
    breastfeed, nursing, pumping, ttc, sperm, ovulate, a baby, the baby, contraception, birth control,
    condom, coil, iud, implant, the pill, positive test, two lines`,
  clinicalCare: `
    surgery, surgeon, operation, op, procedure, sedation, anaesthetic, anaesthetist, put under,
    colonoscopy, endoscopy, scan, biopsy, diagnose, diagnosis, bloods, lab, test result, specialist,
    consultant, dentist, chemist, pharmacy, pharmacist, prescribe, prescription, over the counter, otc`,
  bodyWeight: `
    weight, weigh, scale, lb, kg, stone, bmi, size, jeans, clothes, waist, goal, plateau, stall, diet`,
};
