/** Each row is a canonical spelling, then the contractions, slang and regional spellings that become it. */
const REWRITE_ROWS = `
  can not: cant cannot couldnt cnt canny; do not: dont doesnt didnt dnt didint; will not: wont wouldnt;
  have not: havent hasnt hadnt havnt; is not: isnt arent wasnt werent aint; should not: shouldnt;
  i am: im; i have: ive; i would: id; what is: whats wats whts wots; when is: whens wens;
  where is: wheres; how is: hows; that is: thats; there is: theres; who is: whos; he is: hes;
  she is: shes; you are: youre; they are: theyre; you have: youve; what have: whatve;
  going to: gonna gunna; want to: wanna; have to: gotta; trying to: tryna; do not know: idk dunno;
  give me: gimme; kind of: kinda; kill myself: kms; self harm: selfharm; to be honest: tbh;
  you: u ya; your: ur; are: r; and: n nd; what: wat wht wot whta waht; when: wen whn wehn;
  where: wher whre; why: y; how: hw hwo; much: mch mcuh; should: shud shld shd shoud shuld;
  could: cud cld; would: wud wld; can: cn cna; have: hav hv hve; with: w wiv wth wit; take: tak tk tke;
  the: teh hte; my: ma mah; next: nxt; last: lst; because: bc cos coz cuz; before: b4; about: abt;
  please: pls plz; really: rly rlly; very: v; right now: rn atm; today: 2day tdy; tonight: tonite 2nite;
  tomorrow: tmrw tmr tmw 2moro; yesterday: yday; week: wk; weeks: wks; hour: hr; hours: hrs;
  minutes: mins; month: mth; months: mths mos; year: yr; years: yrs;  ok: okay okey k kk;
  thanks: thx ty thanx ta tysm thankyou; yes: yeah yep yup yea ye yess; without: wo; for: fr;
  something: smth sth somethin; anything: anythin; nothing: nothin; through: thru; though: tho;
  doctor: dr doc docs gp pcp physician; appointment: appt; prescription: rx script; medicine: meds med
  medication medications medicines; mg: mgs milligram milligrams; ml: mls; kg: kgs kilo kilos;
  lb: lbs pound pounds; calories: cals kcal kcals cal calorie; injection: inj; breakfast: brekkie bfast
  brekky; vegetables: veg veggies veges; vitamin: vit; vitamins: vits; supplement: supp;
  supplements: supps; pregnant: preg preggo preggers prego; blood pressure: bp; blood sugar: bg bgl;
  contraception: contraceptive contraceptives bcp; diarrhoea: diarrhea diarea diarhea diahrea
  diarrea diahorrea dioreah diorrhea diahrrea; nauseous: nauseated nauseas nautious nashus nausious
  naseous; fibre: fiber; yogurt: yoghurt; sulphur: sulfur; litre: liter; litres: liters;
  anaesthetic: anesthetic anesthesia anaesthesia; oesophagus: esophagus; stomach: tummy belly
  abdomen abdominal abdo tum stomache stomch; stomach ache: stomachache bellyache tummyache;
  headache: headach; plateau: platue plateu plato platau plataue; mum: mom mommy mummy; favourite: favorite fave fav; colour: color; grey: gray;
  mounjaro: mj monjaro munjaro manjaro; zepbound: zep; ozempic: ozem; semaglutide: sema;
  tirzepatide: tirz; protein: prot protien; water: h2o; weight: wt wieght weigth;
  emergency room: er; ambulance: paramedic paramedics; workout: workouts; takeaway: takeout`;

let rewrites: Map<string, string[]> | undefined;

function parseRewrites(): Map<string, string[]> {
  return new Map(
    REWRITE_ROWS.split(';').flatMap((row) => {
      const [canonical = '', variants = ''] = row.split(':').map((part) => part.trim());
      return variants.split(/\s+/).map((variant) => [variant, canonical.split(' ')] as const);
    }),
  );
}

export function rewriteWord(word: string): string[] {
  rewrites ??= parseRewrites();
  return rewrites.get(word) ?? [word];
}
