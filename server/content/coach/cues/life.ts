import type { TopicCues } from '../types';

export const LIFE_CUES: Record<string, TopicCues> = {
  exercise: {
    rank: 'general',
    cues: `
      exercise, workout, work out, working out, cardio, gym, run|running|jog !out|to|low|down,
      swim, cycling, bike, yoga, pilates, hiit, active, fitness, sport, marathon, zumba, peloton,
      spin class, how much|often .. exercise|workout|work_out, train, rest day,
      get *? active|fit|moving, couch potato, sedentary`,
    hints: `move more, movement, activity, stamina, out of shape`,
  },
  'strength-training': {
    rank: 'subject',
    cues: `
      lift, weights, strength train|work|exercise|workout|routine|session,
      resistance !insulin & ~insulin,
      weight training, dumbbell, kettlebell, squat, deadlift, bodyweight, push up, reps,
      build .. muscle|strength, tone up, weightlifting, get stronger`,
    hints: `gym, muscle`,
  },
  walking: {
    rank: 'subject',
    cues: `walk, steps, step count|goal|target, stroll, treadmill, hike, 10000`,
  },
  'workout-fuel': {
    rank: 'request',
    cues: `
      eat|snack|food|protein|fuel|meal|shake|drink ... before|after|around|pre|post|during .. workout|gym|exercise|run|training|lifting|work_out|class|session,
      pre|post workout|gym|run, fuel,
      before|after .. workout|gym|exercise|run|training ... eat|snack,
      workout|work_out|exercise|train|run|gym .. empty stomach|$ & empty,
      fasted cardio|workout|training,
      chest|leg|arm|gym day & eat|snack`,
  },
  cycle: {
    rank: 'request',
    cues: `
      period !of, menstrual, menstruation, pms, pmt, pmdd, luteal, follicular, ovulation, ovulate,
      my cycle, time of the month, totm, shark week, due on, spotting,
      period|pms|cycle|luteal & hungry|crave|craving|appetite|weight|bloat|hunger|gain`,
  },
  menopause: {
    rank: 'request',
    cues: `
      menopause, menopausal, perimenopause, perimenopausal, peri, postmenopausal, meno,
      hot flush|flash|flushes|flashes, the change $`,
  },
  travel: {
    rank: 'request',
    cues: `
      travel, travelling, traveling, trip, vacation,
      on|a|my|for|summer|beach holiday & ~holiday party|meal|dinner|season,
      flight, fly, plane, airport, tsa, cruise, abroad, all inclusive, hotel, camping, jet lag,
      luggage, going away, away for,
      going|off|away|heading to .. for @number|a week|day|fortnight|month,
      to|in spain|france|italy|mexico|greece|europe|disney|vegas|florida|thailand|portugal`,
  },
  celebrations: {
    rank: 'subject',
    cues: `
      party, wedding, birthday, christmas, xmas, thanksgiving, easter, diwali, eid, passover,
      hanukkah, new year, the holidays, holiday party|meal|dinner|season, bbq, barbecue, cookout,
      potluck, celebration, social, gathering, get together, festive, feast,
      family dinner|meal|lunch & big|sunday|this|at,
      work do|event, super bowl, hen|stag do, event, dinner party, dinner at .. @relative|laws,
      baby|bridal shower, anniversary, reunion, funeral, christening`,
  },
  'week-summary': {
    rank: 'request',
    cues: `
      how .. my|this|last|the week & ~lose|lost|much|many|long|often|get_through,
      how am|have|did i *? do|doing|been $|this|lately|overall|so_far|last,
      week|weekly .. summary|recap|review|overview|report_card|roundup|stats,
      summary|summarise|summarize|recap|review|overview|rundown|sum_up .. week|days,
      average .. protein|water|fibre|calories,
      protein|water|fibre|calories .. this|last week & how|what,
      protein|water|fibre|calories .. average|yesterday & how|what,
      check in $, last|past 7|seven days,
      good|bad|ok week & was|have`,
  },
  'app-help': {
    rank: 'request',
    cues: `
      how|where ... log|record|enter|edit|delete|export|undo|sync|scan|download|print
        & ~have|did i *? log & ~my data|account|what_you,
      how|where|can ... change|set|turn|switch|update|add|find|see .. reminder|notification|unit|target|setting|kg|lb|stone|theme|preference|list|weight|chart|plan
        & ~should & ~see .. weight,
      app & ~data|private|privacy,
      reminder, notification, widget, subscription, premium, cancel, dark mode, pdf, report,
      apple watch|health, fitbit, barcode, swap a|this|my meal,
      grocery list & where|find|share|app,
      logged .. wrong|twice|mistake|accident, forgot to log, settings, free messages|version|trial,
      export|download .. data|file, how .. add .. photo|entry|note|measurement,
      where|how .. change|edit|set .. goal|target & where|app`,
    hints: `log, screen, button, tab, sync, account`,
  },
  privacy: {
    rank: 'request',
    cues: `
      privacy, private, confidential, my *? data|information|info, who .. see|read|access,
      sell|share|store|save .. data|chat|conversation|message|info, gdpr, hipaa, delete my account,
      train .. ai|model, employer|insurer|insurance|anyone|doctor .. see|read, advertiser,
      encrypted`,
  },
  'about-nora': {
    rank: 'request',
    cues: `
      who are you, what are you,
      are you *? *? real|human|ai|bot|robot|person|doctor|dietitian|nurse|nutritionist|chatgpt|qualified,
      what .. you *? do|help $|with|for_me, what can i ask, your name, how .. you help|work,
      about yourself, who made|built|is you|nora|this,
      where .. you get|your .. information|info|answers|facts, trust you, talking to a, ^ help $,
      your sources`,
  },
  'memory-recall': {
    rank: 'request',
    cues: `
      what .. you *? remember|know|saved|noted|stored .. me|$|my,
      do you *? remember|know|recall .. i|my|me, what .. i *? tell you,
      your|my|the memory & ~fog|bad,
      what is|are my diet|allergy|allergies|dislikes|name|preferences, what am i allergic,
      ^ please? forget, am i *? vegetarian|vegan|pescatarian,
      what .. i not like|eat $ & do_i,
      not|no_longer *? vegetarian|vegan|pescatarian|allergic & anymore|any_more|no_longer,
      what diet .. i on|follow, did|have i *? tell|mention .. you|my`,
  },
  greeting: {
    rank: 'fallback',
    cues: `
      ^ hi|hello|hey|hiya|heya|howdy|morning|evening|afternoon|sup|hola *? *? $ & ~* * * * * *,
      good morning|afternoon|evening *? $, how are you, you there, what is up, ^ yo|oi nora? $`,
  },
  thanks: {
    rank: 'fallback',
    cues: `
      thanks, thank, cheers, bye, goodbye, good night, goodnight,
      night $ & ^ night,
      see you, appreciate, helpful, that helps, talk later|soon|tomorrow,
      ^ great|perfect|brilliant|awesome|cool|lovely|nice|brill, got it, will do, make sense,
      that is all, you are .. best|star|great|amazing, ttyl, i will ask|call|ring|try|check`,
  },
};
