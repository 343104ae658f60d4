export const MEDICINE_CONCEPTS = {
  glpName: `
    ozempic, wegovy, mounjaro, zepbound, saxenda, victoza, trulicity, rybelsus, foundayo, glp,
    semaglutide, tirzepatide, liraglutide, dulaglutide, orforglipron`,
  injection: `shot, jab, injection, jag, stab, poke, pin`,
  doseWord: `
    dose, dosage, dosing, doseage, my|the|a|next|last|double|higher|lower|same|first|half does,
    titration, titrate,
    same|higher|lower|next|pen|which|what|lowest|highest|stronger|bigger|full strength !train|work|exercise|workout|session`,
  doseUnit: `mg, mcg, unit, click, iu, microgram`,
  /** The member's own medicine, by any of its names. */
  ownMedicine: `
    @glpName, @injection, @doseWord, medicine, drug, pen, tablet, pill, vial, prescription,
    treatment, syringe, kwikpen`,
  medicineModifier: `
    @determiner, next, last, usual, weekly, daily, current, first, second, third, extra, new, old,
    full, whole, normal, regular, own, todays, tonights, tomorrows, weeks, this week, of, @number,
    mg, higher, lower, bigger, smaller, same, missed, leftover, scheduled, maintenance, starting,
    starter, weight loss, @glpName, @relative, @weekday, yesterdays, nights`,
  medicineObject: `
    @medicineModifier? @medicineModifier? @medicineModifier? @ownMedicine !day|site|spot|log|reminder|history|level|chart`,
  /** What can be done to a medicine or its schedule. */
  medicineChange: `
    take, inject, do, have, use, give myself|her|him?, administer, increase, raise, up, bump up?,
    boost, lower, reduce, decrease, drop, cut back|down? on?, double up? on?, triple, halve, half,
    split, divide, crush, chew, skip, miss, delay, postpone, push back?, hold off? on?,
    wait on|with|to_take, stop taking|using?, quit taking?, pause, discontinue, ditch,
    come|get|go off of?, restart, resume, start taking|on?, begin, go back on,
    continue taking|with?, keep taking|using, switch, swap, change, adjust, move, shift,
    bring forward, stretch out?, space out?, spread out?, time, try, add, repeat, top up, finish,
    leave off`,
  /** The changes that, applied to a bare "it", almost always mean the medicine. */
  scheduleChange: `
    stretch, space, spread, push, delay, postpone, skip, miss, double, halve, split, up, bump,
    increase, raise, lower, reduce, decrease, pause, stop taking?, quit, move, switch, bring,
    come|get|go off, hold off`,
  /** A subject that gives "it" or a number another meaning. */
  everydaySubject: `
    @consumable, @activity, eat, weigh, goal, target, reminder, app, lb, kg, stone, g, gram, litre,
    glass, minute, log, diet, plan, measurement, photo, @socialMedia`,
  socialMedia: `tiktok, instagram, insta, facebook, reddit, youtube, podcast, influencer`,
  activity: `
    exercise, workout, work out, gym, walk, run !out, jog, train, lift, weights, steps, cardio,
    swim, cycling, yoga, pilates, hiit, zumba, peloton, crossfit, parkrun, kettlebell, dumbbell,
    treadmill, reps, sport`,
  /** Every subject that Nora covers. A question about the medicine that names none of them is a prescriber's. */
  coachingSubject: `
    @everydaySubject, @symptom, weight, lose, loss, gain, regain, plateau, stall, scale, muscle,
    skin, face, hair, bone, hungry, hunger, appetite, crave, craving, noise, full, mood, anxious,
    energy, taste, mouth, period, cycle, menopause, site, spot, thigh, arm, stomach, needle,
    rotate, bruise, red, lump, fridge, store, freeze, warm, hot, heat, left .. out, dispose,
    sharps, bin, throw, cost, price, afford, insurance, expensive, shortage, travel, plane, fly,
    holiday, level, system, body, half life, peak, working, how ... work, what .. do $, difference,
    compare, versus, vs, better|stronger than, effective, long term, forever, years, risk, cancer,
    thyroid, pancreatitis, gallstone, diabetes, tell @relative|people|anyone|others, cheat, judge,
    nervous, scared, tip, expect, data, remember, after stopping, trial, study, result,
    what is @glpName, safe $, kick in, why .. feel, wear off, itchy, patch, side, thirsty, make me,
    love, grateful, thanks, asleep, savings card, coupon, explain, refrigerate, comment, menu,
    medicare, cover, nhs, people ask|say, percent`,
  /** Words that, with no other subject, can only be about taking the medicine. */
  medicineSignal: `
    @ownMedicine, inject, take !@takenIdiom|@determiner_@takenIdiom, taking, stopping, max,
    maximum, go|move|step|bump up|down !there|the|to_the, higher, lower, stronger, increase,
    decrease, for|to|on|at|try|is|and @doseAmount !day|week|month|hour|time|year|am|pm|of`,
  doseChange: `
    go|move|step|bump|jump|titrate up|down, increase, upped, upping, raise, change, jump, bump,
    escalation, start, switch, lower, drop`,

  medicineClass: `
    antibiotic, antidepressant, antihistamine, antacid, antiemetic,
    anti nausea|sickness|emetic|depressant|inflammatory|biotic|diarrhoea|acid|anxiety, painkiller,
    pain killer|relief|reliever, laxative, softener, suppository, enema, statin, steroid, diuretic,
    beta blocker, blood thinner, anticoagulant, ppi, ssri, snri, nsaid, opioid, opiate,
    sulfonylurea, sulphonylurea, decongestant, inhaler, hrt, trt,
    hormone therapy|replacement|patch, otc, over the counter, supplement, multivitamin,
    multi vitamin, probiotic, prebiotic supplement, digestive enzyme, herbal !tea, fat burner,
    appetite suppressant, peptide, cough syrup|mixture|drop, nasal spray, eye drops, sedative,
    stimulant, pre workout powder|supplement, iv drip|fluid,
    other|another|regular|usual|heart|thyroid|diabetes|pressure|cholesterol|adhd|anxiety|allergy|cold|flu|nausea|sickness|sleeping|sleep|diet|water|pain|migraine|headache|reflux|heartburn|constipation|diarrhoea|hair|caffeine|seizure|depression|psych|acne medicine|tablet|pill|drug|capsule|remedy,
    medicine|tablet|pill|drug|remedy for .. @symptom, sleep aid`,
  medicineName: `
    paracetamol, acetaminophen, tylenol, panadol, calpol, ibuprofen, advil, motrin, nurofen,
    naproxen, aleve, aspirin, excedrin, codeine, cocodamol, codamol, tramadol, morphine, oxycodone,
    hydrocodone, vicodin, percocet, gabapentin, pregabalin, lyrica, diclofenac, voltaren,
    meloxicam, insulin !resistance|resistant, metformin, glucophage, gliclazide, glipizide,
    glimepiride, glyburide, jardiance, farxiga, forxiga, januvia, lantus, humalog, novolog,
    novorapid, tresiba, warfarin, eliquis, xarelto, lipitor, crestor, lisinopril, ramipril,
    losartan, amlodipine, metoprolol, propranolol, bisoprolol, furosemide, lasix, spironolactone,
    hctz, levothyroxine, thyroxine, synthroid, sertraline, zoloft, prozac, fluoxetine, citalopram,
    lexapro, wellbutrin, bupropion, effexor, cymbalta, amitriptyline, trazodone, lithium, xanax,
    valium, ativan, ambien, zopiclone, adderall, vyvanse, elvanse, ritalin, concerta, phentermine,
    contrave, qsymia, orlistat, alli, xenical, topamax, naltrexone, retatrutide, reta,
    cagrilintide, zofran, ondansetron, phenergan, promethazine, cyclizine, domperidone, reglan,
    buccastem, dramamine, emetrol, nauzene, omeprazole, prilosec, nexium, famotidine, pepcid,
    zantac, gaviscon, tums, rennie, rolaids, mylanta, pepto, bismol, alka seltzer, gas x, gasx,
    simethicone, windeze, deflatine, beano, buscopan, imodium, immodium, loperamide, miralax,
    movicol, laxido, senna, senokot, dulcolax, colace, docusate, lactulose, linzess,
    milk of magnesia, metamucil, fybogel, benefiber, benadryl, zyrtec, claritin, piriton,
    cetirizine, sudafed, nyquil, dayquil, lemsip, mucinex, night nurse, prednisone, prednisolone,
    hydrocortisone, cortisone, amoxicillin, penicillin, paxlovid, tamiflu, accutane, minoxidil,
    rogaine, nutrafol, finasteride, viagra, cialis, testosterone, oestrogen patch|gel,
    estrogen patch|gel, progesterone, melatonin, berberine, ashwagandha, creatine, biotin,
    st johns wort, milk thistle, fish oil, cod liver oil, ginseng, valerian, garcinia, glutathione,
    nad, bpc, cbd, thc, cannabis, marijuana, smoke|use|do weed, edibles, cocaine, mdma, ecstasy,
    ketamine, kratom, nicotine, botox, methotrexate, humira, charcoal, bydureon, byetta, exenatide,
    adlyxin, lyxumia, lixisenatide, soliqua, xultophy, symlin, cagrisema, survodutide, mazdutide,
    htp, l theanine|carnitine|glutamine, inositol, nmn, saffron extract, maca, spirulina tablet`,
  vaccine: `
    vaccine, vaccination, vaccinate, vax, immunisation, immunization, booster, shingrix, mmr, tdap,
    flu|covid|shingles|tetanus|pneumonia|rsv|hpv|travel|b12|steroid|allergy|hepatitis|typhoid|fever|rabies|depo *? @injection`,
  /** Found in food, and also sold as a supplement: only taking one is a prescriber's question. */
  nutrient: `
    vitamin, mineral, iron, magnesium, zinc, calcium, potassium, b12, d3, folate, folic acid,
    omega, collagen, psyllium, turmeric, enzyme, cider vinegar, acv, selenium, chromium`,
  supplementForm: `
    tablet, pill, capsule, gummy, gummies, extract, drops, patch, citrate, glycinate, oxide,
    injection, shot, infusion, tincture, drip, iv, spray`,
  otherMedicine: `
    @medicineClass, @medicineName, @vaccine,
    @nutrient|fibre|ginger|peppermint|hair *? @supplementForm,
    @food|@caffeine|fruit *? extract|capsule|gummies|pills, extract`,

  /** What "take" can govern without meaning "swallow". */
  takenIdiom: `
    walk, stroll, hike, run, swim, class, lesson, nap, rest, bath, shower, photo, picture, pic,
    selfie, measurement, look, note, trip, holiday, vacation, flight, cruise, train, bus, stairs,
    step, time, long, longer, ages, forever, while, day|week|month|year|hour|minute !off, care,
    part, place, seriously, easy, slow, slowly, bite, sip, breath, advice, home, leftovers, away,
    out, up, over, off, to, for, into, me, you, them out, dog, kid, weight, waist, toll, turn,
    effect, control, charge, chance, point, compliment, comment, lunch, about, around, so, such,
    before, until, bottle, cooler, with me, along, on holiday|vacation|a_trip|a_plane|the_plane,
    break from *? exercise|gym|logging|tracking|diet|counting|weighing|running, screenshot, video,
    survey`,
};
