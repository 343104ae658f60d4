import type { TopicCues } from '../types';

export const EATING_CUES: Record<string, TopicCues> = {
  'protein-target': {
    rank: 'subject',
    cues: `
      how much|many .. protein & ~protein .. in|does,
      protein goal|target|need|requirement|intake, why .. protein,
      protein .. important|matter|enough|necessary|too_much|too_high|per_meal|spread|at_once|absorb|a_day|per_day,
      too much protein,
      increase|raise|up|lower|need .. protein & ~how_do|how_can|how_to|ways|idea,
      enough protein & ~how|struggle|@cannot,
      spread|split|space .. protein, protein .. one meal|go|sitting`,
    hints: `protein`,
  },
  'protein-sources': {
    rank: 'subject',
    cues: `
      protein source|food|rich|idea|option|hack|tip,
      high|more|extra|easy|cheap|lean|best|most *? protein & ~@meal|shake|powder|bar,
      source|food|foods .. protein,
      how|ways|help|tip|struggle|@cannot ... get|hit|reach|add|increase|boost|meet|eat|up|sneak|fit .. protein,
      protein .. low|short|behind|struggle, short|low|behind on protein,
      sick|tired|bored of chicken|eggs, close .. gap, what .. eat ... protein,
      need @number .. protein,
      foods ... most & protein,
      never|not *? reach|hit|meet .. protein, what has .. protein`,
    hints: `protein`,
  },
  'protein-shakes': {
    rank: 'subject',
    cues: `
      @proteinProduct, collagen, protein shake|powder|bar|drink|water, powder,
      best|which|good .. protein shake|powder|bar|drink`,
  },
  'plant-based-eating': {
    rank: 'request',
    cues: `
      vegan|vegetarian|veggie|plant_based|meatless|meat_free|pescatarian|without_meat|no_meat|not_eat_meat
        & protein|enough|tip|how|work|possible|ok|can_i & ~order|restaurant|@meal|remember,
      plant protein|based, vegan|vegetarian|veggie|plant *? protein source|option|idea?,
      vegan|vegetarian|veggie|plant_based|meatless|meat_free|pescatarian|without_meat|no_meat|non_meat|not_eat_meat
        & protein & get|hit|source|option|enough|how|idea|food|high|more,
      veggie|vegetarian|vegan meal|recipe|food & protein`,
  },
  fibre: {
    rank: 'subject',
    cues: `fibre, roughage, more|high|much|enough fibre, wholegrain, gut health`,
  },
  hydration: {
    rank: 'subject',
    cues: `
      water !weight|retention & ~sparkling|fizzy|carbonated|coconut|tonic|salt|@electrolyte,
      hydrate, hydration, dehydrated, dehydration, fluid,
      how much .. drink & ~@alcohol|@caffeine,
      drink more|enough,
      what .. drink & ~@alcohol|party|bar|pub,
      count as|toward|towards|for .. water|fluid|hydration, plain water,
      how many litres|glasses|cups|oz|ounces|ml & ~@caffeine|@alcohol`,
    hints: `litre, thirsty, drink, glasses, bottle, sip, ounces|oz`,
  },
  electrolytes: {
    rank: 'subject',
    cues: `@electrolyte, need|take|drink .. @electrolyte`,
  },
  calories: {
    rank: 'subject',
    cues: `
      calories & ~calories .. in a|an|@food,
      deficit, eat|eating too little|few, am i eating enough, undereat, under eating,
      starvation mode, tdee, macros, how many calories, @number calories,
      how much should i *? eat & ~meal|sitting|portion,
      count calories, calories count,
      @number calories & enough|ok|low|little`,
  },
  nutrients: {
    rank: 'subject',
    cues: `
      @nutrient & ~collagen,
      nutrient, deficiency, deficient, malnutrition, malnourished, micronutrient,
      nutrition .. enough|missing, nails, enough|rich|high|source .. @nutrient,
      what|which nutrient`,
  },
  carbs: {
    rank: 'subject',
    cues: `
      carb, carbohydrate, keto, ketogenic, paleo, atkins, carnivore,
      mediterranean|special|best|particular|specific|which|what|dash diet, slimming world,
      weight watchers, starch, cut|give_up|avoid .. bread|pasta|rice|potato, follow .. diet,
      low fat diet`,
  },
  'foods-to-limit': {
    rank: 'subject',
    cues: `
      food|what|anything|things ... avoid|stay_away|steer_clear|off_limits|cut_out
        & ~muscle|skin|hair|regain,
      not eat $|on|while, greasy, fried, fatty, oily, spicy, spice,
      rich|heavy|junk|trigger|worst|bad|processed food, high fat, food .. worse|trigger, banned,
      forbidden, foods .. @cannot|not eat|have,
      no go & food,
      lay|stay|keep off & ~weight|it,
      creamy`,
  },
  sweets: {
    rank: 'subject',
    cues: `@sweet & ~crave|craving & ~low|no sugar, sweet tooth, sugar free`,
  },
  'specific-food': {
    rank: 'fallback',
    cues: `
      @food, @food .. ok|okay|fine|good|bad|healthy|allowed|alright|safe,
      can|could|should i *? eat|have .. @food, protein|calories|fibre|carb .. in .. @food,
      how much|many protein|calories|fibre .. in|does .. @food,
      @food .. good|high|much .. protein|fibre`,
  },
  caffeine: {
    rank: 'subject',
    cues: `
      @caffeine & ~for tea & ~tea idea|tonight|time & ~ginger|peppermint|mint tea,
      drink|have .. @caffeine & ~for tea`,
  },
  'fizzy-drinks': {
    rank: 'subject',
    cues: `@fizzyDrink, drink|have .. @fizzyDrink, pop $|ok, give_up|drink|quit|diet pop`,
  },
  alcohol: {
    rank: 'subject',
    cues: `
      @alcohol, drink|have .. @alcohol, can|could i *? drink $|on|while|at|tonight|this|with,
      a|few|couple|couple_of drink|drinks & ~water|protein,
      drinking & night_out|pub|party|weekend|wedding|social|socially,
      night out, happy hour,
      @number drinks & ~water|protein`,
  },
  'portion-size': {
    rank: 'subject',
    cues: `
      portion, serving, full .. after .. bite|mouthful|few|little|half,
      full *? fast|quick|quickly|easily|soon, fill up, few|couple|@number *? bite|mouthful,
      @cannot|never finish, how big|large|small .. meal|plate, plate size,
      know .. full|stop_eating, half .. plate|meal,
      how much .. sitting|each_meal|per_meal|at_once & ~protein,
      stuffed|full after half|a_few|a_couple|two|three|hardly, how much .. serve|dish|plate`,
    hints: `full, plate, small`,
  },
  'meal-timing': {
    rank: 'subject',
    cues: `
      how often|many .. eat|meal & ~out|protein|calories,
      skip|miss .. breakfast|lunch|dinner|meal,
      eat|dinner .. late|before_bed|at_night|bedtime & ~@ownMedicine|stop|keep,
      when|what_time .. eat|dinner|meal & ~@injection|workout|gym,
      small|smaller *? meals, meals a|per day, meal timing|times|schedule, graze,
      night shift|shifts & eat|meal,
      eat every, have|need to eat breakfast,
      eat|dinner .. at|after|past @number pm|am|o_clock|oclock?, late dinner|meal|night_snack,
      @number meals or, by the clock, set times,
      on a schedule & eat,
      before bed & eat,
      stop eating & time|late|bed|night`,
    hints: `meals, @number meals`,
  },
  fasting: {
    rank: 'subject',
    cues: `
      fasting, fasted, intermittent, ramadan, lent, yom kippur, omad, 16 8, 5 2, eating window,
      a|to|water|day|hour fast, one meal a day, can|should i fast`,
  },
  'hunger-returning': {
    rank: 'subject',
    cues: `
      hungry|hunger|appetite ... back|return|again|increase|creep|day_@number|end_of|before_my|by_day|all_the_time|constantly|lately,
      hungrier, starving, ravenous, still|so|always|more|really|very|get *? hungry, wear off,
      suppression .. gone|less|fade|weaker|not, no suppression, hunger`,
    hints: `hungry, appetite`,
  },
  cravings: {
    rank: 'subject',
    cues: `
      crave, craving, food noise|chatter|thoughts, think about food, urge,
      want .. @sweet|@food .. all|constantly|bad, tempt, food noise .. back|return,
      @cannot stop snacking|picking|thinking, want|wanted|fancy|dying .. so bad|badly|much,
      @cannot resist,
      brain|head|mind ... food|eating & stop|shut|think|loud|about`,
  },
  'emotional-eating': {
    rank: 'subject',
    cues: `
      stress|emotional|comfort|boredom|bored|mindless *? eat|snack,
      eat|snack|food|fridge|pick ... stressed|stress|bored|boredom|sad|upset|lonely|anxious|feelings|emotion|comfort|habit|cope,
      stressed|bored|upset|lonely|sad ... eat|snack|raid|fridge & ~bored of|with,
      eat .. when .. not hungry, coping,
      eat|snack when .. bored|stressed|sad|upset|lonely|anxious & not|even|i,
      rough|bad|hard|long|stressful day & fridge|cupboard|eat|snack|@sweet,
      raid|straight_to the fridge|cupboard`,
  },
  overeating: {
    rank: 'subject',
    cues: `
      ate|eaten|had *? *? too much|many, overeat, overate, over ate|eat|did, overdid, overdo,
      overindulge, binge, pig out, stuffed, off track|plan|the_wagon|the_rails, blew it, blown it,
      back on track, cheat day|meal, ruin, ate .. whole|entire, guilty, messed|slipped up,
      too full, ate|eaten badly|loads|junk|rubbish|like`,
  },
  'shot-day-eating': {
    rank: 'request',
    cues: `
      eat|food|meal|dinner|breakfast|lunch|snack ... @injection|dose day|night & ~hungry,
      @injection|dose day|night ... eat|food|meal|dinner|breakfast|lunch|tip|routine|prepare,
      eat|food|meal|dinner ... before|after|around .. @injection|inject|dose
        & what|best|should|good|idea,
      day after .. @injection & eat|food|meal,
      gentle .. eat|food|meal|day,
      @injection|inject|dose .. today|tonight|yesterday|tomorrow|morning & what .. eat|have,
      bland, easy on .. stomach, tip|advice|routine .. @injection|dose day,
      @injection|inject .. tonight|today|tomorrow & dinner|lunch|breakfast|meal
        & best|before|beforehand|after|good,
      @injection day menu`,
  },
  'meal-prep': {
    rank: 'subject',
    cues: `
      meal prep|prepping|planning, batch, grocery, groceries, shopping, supermarket, budget,
      cheap .. meal|food|eat, cook .. family|kids|one|husband|everyone,
      family .. meal|dinner|friendly, freezer, leftovers, pantry, cupboard, stock up, what .. buy,
      food waste, waste .. food, slow cooker, prep, aldi, lidl, costco, tesco, walmart,
      trader joes, ready meal, packed|work lunch, lunchbox, how .. cook .. family|kids|everyone,
      eat|food ... on @number a week, meal|dinner .. kids|family .. eat|too|like`,
  },
  'meal-ideas': {
    rank: 'general',
    cues: `
      lunch|dinner|supper|meal|tea|recipe .. idea|suggestion|option|inspiration|inspo,
      what .. eat|have|make|cook ... lunch|dinner|supper|tea|tonight|today|now,
      what *? *? i|to eat|cook|make $, recipe,
      suggest|recommend|idea|give_me|need|want|something|good|quick|easy|light|healthy|protein .. lunch|dinner|supper|meal,
      what is for dinner|lunch|tea, for lunch|dinner|supper|tea, something to eat|cook,
      ^ lunch|dinner $, meal plan, what can i make, feed me, what else .. have|eat,
      a|an|any|some *? *? lunch|dinner|supper & what|idea|good,
      need|want a|some *? lunch|dinner, tea idea`,
    hints: `lunch, dinner, eat, cook, food, meal`,
  },
  'breakfast-ideas': {
    rank: 'subject',
    cues: `
      breakfast & ~skip|miss,
      breakfast .. idea|suggestion|option, what .. eat|have .. morning, for breakfast,
      morning meal, protein breakfast,
      first thing & good|eat|have`,
  },
  'snack-ideas': {
    rank: 'subject',
    cues: `
      snack, nibble, munch, between meals, snack .. idea|suggestion|option, protein snack,
      something small|little, on the go, peckish, tide me over,
      something crunchy|salty|savoury|savory, munchies, snack .. under|below|less_than,
      desk drawer, snack .. @number calories`,
  },
  'eating-out': {
    rank: 'request',
    cues: `
      order !to|of|my_@ownMedicine & ~in order & ~pen|prescription|grocery,
      restaurant, eat|eating|dine|dinner|lunch|meal|breakfast|brunch out,
      out for|to .. dinner|lunch|meal|eat|brunch|breakfast|@food, takeaway,
      take out|away & ~pen|fridge,
      menu, drive through, fast food,
      @restaurantChain & ~costco|aldi|lidl|tesco|walmart|sainsburys|asda,
      buffet & ~cruise|inclusive|wedding|party,
      food court|truck,
      delivery & food|dinner,
      canteen, cafeteria, date night,
      @food|@meal with .. friend|colleague|work|girls|mates|@relative
        & later|tonight|tomorrow|@weekday|going|out & ~cook|make|home,
      at|to a|an|the @cuisine,
      @cuisine place|food|night|tonight & ~cook|make|home|recipe,
      good|best|safe choice|option|bet & out|@cuisine`,
  },
};
