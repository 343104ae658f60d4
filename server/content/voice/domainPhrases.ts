/*
 * Model-written phrases for the domain decoder's language model, beside the coach's own content.
 * It recognises other sequences of the same words too. Spelling is American and lower case, as in the Vosk model.
 * Braces list alternatives: "{a|b} c" stands for "a c" and "b c".
 */
const PHRASE_PATTERNS = [
  // The member's own figures
  "{when is|when's|what day is|how long until|how many days until} my next {shot|dose|injection|jab}",
  'when {did i take|did i have|was} my last {shot|dose|injection|jab}',
  '{is it|is today} {shot day|my shot day|time for my shot}',
  '{when do|where do|where should} i {inject|take it} {next|this time|again}',
  'which {site|side|spot} is next',
  'how much {protein|water|fiber} {have i had|did i get|do i need|is left|have i logged|should i have} {today|so far|a day|this week}',
  'how many {grams of protein|calories|glasses of water} {have i eaten|do i have left|should i eat}',
  'how much have i {drunk|eaten|lost} {today|so far|since i started}',
  "{what is|what's|what was|tell me} my {last weight|latest weight|weight|protein target|water target|fiber goal|medicine level|medication level}",
  '{what|how much} {did|do} i weigh {last time|now}',
  'how much {medicine|medication} is in my {system|body}',
  'am i {on track|getting enough protein|eating enough|drinking enough|losing too fast|doing okay}',
  'how {am i doing|was my week|is my progress}',
  // Food
  'what {should|can|could|do} i {eat|have|cook|make|order|get} {tonight|today|tomorrow|for breakfast|for lunch|for dinner|on shot day|after my shot|when i feel sick}',
  "{we're having|we are going out for|i'm eating|i am ordering|what is good at a} {thai|indian|italian|mexican|chinese|japanese|greek|korean|sushi|pizza|burgers|curry|fast food} {tonight|restaurant|place|food}",
  "i'm {going to|eating at} a {restaurant|party|wedding|pub|cafe|steak house|barbecue}",
  '{give me|suggest|i need|any ideas for} {a high protein|a quick|an easy|a light|a small|some} {snack|snacks|meal|breakfast|lunch|dinner}',
  'how {do|can} i {get|eat|add} {more|enough} {protein|fiber|water|vegetables}',
  '{which|what} foods {should i avoid|are high in protein|have fiber|are gentle on my stomach}',
  '{can i|is it okay to|is it safe to} {drink|have|eat} {alcohol|wine|beer|coffee|sugar|carbs|spicy food|fried food|protein shakes|fizzy drinks}',
  '{do i need|should i take} {vitamins|supplements|a multivitamin|creatine|collagen|electrolytes}',
  'why {is|does} {protein|fiber|water} {so important|matter}',
  "{what is|what's} {on my meal plan|for dinner|for lunch}",
  // Side effects and the body
  "{i feel|i am|i'm|i've been|why am i|why do i feel} {so|really|very|a bit|always} {sick|nauseous|queasy|tired|dizzy|bloated|constipated|hungry|cold|weak|exhausted|down|anxious|full}",
  '{what helps with|what can i do about|how do i stop|how do i deal with|i have|i keep getting|is it normal to get} {nausea|constipation|diarrhea|heartburn|acid reflux|bloating|gas|burping|sulfur burps|headaches|fatigue|cravings|hair loss|loose skin|food noise|side effects}',
  '{will i|am i going to|how do i avoid|am i} {lose muscle|losing muscle|get loose skin|lose my hair|gain the weight back|regain weight}',
  'how {do|can} i {keep|protect|build} {my muscle|muscle mass|my strength|my bones|the weight off}',
  'my {hair is falling out|hair is thinning|skin is sagging|face looks older|weight has stalled|weight is stuck|appetite is back|period is late|injection site is red and itchy}',
  "{i have hit a plateau|i've stopped losing weight|the scale is not moving|why am i not losing weight|i have no appetite|i'm not hungry|i can't sleep}",
  'what happens {when|if|after} i {stop|come off|quit} {taking it|the medicine|the medication|the injections}',
  'how {long|much weight} {does it last|will it take|will i lose|do people lose|can i expect}',
  '{what exercise|which workouts} {should i do|is best}',
  '{should i|do i need to} {lift weights|do strength training|exercise|walk more|count calories}',
  'how does {it|this medicine|the drug} work',
  // Prescriber topics
  '{should i|can i|could i|is it time to|i want to|do i need to|is it okay to} {raise|increase|lower|reduce|decrease|double|skip|split|change|delay|up} {my|the} {dose|dosage|shot|injection|medication}',
  '{should i|can i|when can i} {go up|go down|move up|step up|stay} {a dose|to the next dose|to a higher dose|to a lower dose|on this dose}',
  '{should i|can i} {take|inject} {more|less|extra|another one|half|two shots|it early|it late|it now}',
  '{should i|can i} {stop|pause|restart|switch} {taking it|my medicine|my medication|my shots}',
  'i {missed|forgot|skipped} my {dose|shot|injection} {yesterday|last week|what should i do}',
  'how many {milligrams|units|clicks} {should|do} i {take|inject|use}',
  '{what|which} dose {should i take|should i be on|is right for me}',
  'is my dose too {high|low|strong}',
  '{one|two|five|seven|ten|twelve|fifteen} {point five|point four|point two five} milligrams',
  'can i take {it with|this with} {insulin|metformin|ibuprofen|antibiotics|birth control|the pill|my other medicines|blood pressure tablets}',
  "{i am|i'm|i think i'm|i might be} {pregnant|breastfeeding|trying for a baby|having surgery|having an operation}",
  // Urgent signs
  "{i have|i've got|i'm having} {severe|terrible|really bad|sharp|intense} {stomach pain|abdominal pain|belly pain|chest pain|pain in my stomach|pain in my chest|pain in my side}",
  "the pain {goes to my back|spreads to my back|won't go away|is getting worse|is unbearable}",
  'my {stomach|chest|belly} {hurts so much|hurts badly|is killing me|feels tight}',
  "i {can't|cannot} {breathe|swallow|stop vomiting|stop throwing up|keep anything down|keep water down|keep fluids down|see properly}",
  "{i am|i'm|i've been|i keep} {vomiting|throwing up} {blood|all day|all night|for two days}",
  "{i have|i'm having} {trouble breathing|difficulty swallowing|black stools|blood in my stool|a fever|hives|a lump in my neck|blurred vision|an allergic reaction}",
  'my {face|lips|tongue|throat} {is|are} {swollen|swelling|closing up}',
  'my {skin|eyes} {is|are|turned|look} yellow',
  "{i fainted|i passed out|i feel faint|i'm short of breath|my heart is racing|my blood sugar is low|i'm shaking and sweating and confused|i haven't peed all day}",
  'i {took|injected} {too much|a double dose|it twice|an overdose} {by mistake|by accident}',
  "{i want to|i'm going to|i'm thinking about} {die|kill myself|hurt myself|end my life|suicide|ending it all}",
  // Memory and conversation
  "{remember that|please remember|just so you know} {i'm|i am} {vegetarian|vegan|lactose intolerant|gluten free|on night shifts|traveling next week}",
  "{i'm allergic to|i don't eat|i don't like|i hate|i love} {peanuts|nuts|shellfish|fish|eggs|dairy|milk|meat|pork|chicken|tofu|mushrooms|yogurt|beans}",
  '{what do you remember about me|forget that|what can you do|who are you|are you a real person|tell me more|say that again|what do you mean}',
  '{hello|hi|hey|thanks|thank you|goodbye|bye|good morning} {nora|there|so much}',
  "{yes|yeah|no|okay|sure|right|stop|wait|hold on|hang on|sorry|actually|yes please|no thanks|that's right|that's all|never mind}",
  '{and|but|because|so|or|um|uh|hmm} {i|it|the|my|then|also|what about}',
  // Sound-alikes of medicine names, which are not in the model's vocabulary
  "{i'm on|i take|i started|switch to|side effects of} {we go v|oh zen pick|moon jar oh|zip bound|sex end a}",
];

/** Sound-alike word sequences and the medicine names that they stand for. */
export const SOUND_ALIKE_NAMES: readonly (readonly [RegExp, string])[] = [
  [/\bwe (go|gov) (v|vi|vee|ve)\b/g, 'Wegovy'],
  [/\b(oh|o|owe) (zen|zam|them) (pick|pic|peck)\b/g, 'Ozempic'],
  [/\b(moon|mon|man|mount) (jar oh|jar o|jarrow|gyro)\b/g, 'Mounjaro'],
  [/\b(zip|zap|zepp?) bound\b/g, 'Zepbound'],
  [/\b(sex|sax|sacks) (end a|ender|and a)\b/g, 'Saxenda'],
];

function expandPattern(pattern: string): string[] {
  const match = /\{([^}]*)\}/.exec(pattern);
  if (!match?.[1]) return [pattern];
  return match[1].split('|').flatMap((option) => expandPattern(pattern.replace(match[0], option)));
}

export const DOMAIN_PHRASES: readonly string[] = PHRASE_PATTERNS.flatMap(expandPattern);
