import type { CoachTopic } from '../types';

export const EATING_TOPICS: readonly CoachTopic[] = [
  {
    id: 'portion-size',
    question: 'How big should my portions be?',
    answer: [
      "Smaller than before, and that's expected. Start with a side plate, eat the protein first, go slowly and stop at the first sign of fullness. [self-care-nausea]",
      'If you fill up after a few bites, eat more often instead of pushing on. Your plan has {mealsPerDay} a day.',
    ],
    more: [
      'Your stomach empties more slowly on {medicine}, and fullness can arrive suddenly. Leftovers make a good next meal.',
    ],
    relatedIds: ['meal-timing', 'protein-sources'],
  },
  {
    id: 'meal-timing',
    question: 'How often should I eat?',
    answer: [
      'Little and often suits most people. Experts suggest a small breakfast, then something every 3 to 4 hours, because long gaps can worsen nausea. Your plan has {mealsPerDay} a day. [self-care-nausea]',
      'Try to finish eating well before bed, to keep reflux down. [self-care-reflux]',
    ],
    more: [
      'Skipping one meal does no harm, but it makes your {proteinTarget} of protein hard to reach. No trial has compared meal patterns on these medicines.',
    ],
    relatedIds: ['portion-size', 'reflux'],
  },
  {
    id: 'fasting',
    question: 'Can I do intermittent fasting?',
    answer: [
      "I wouldn't add it for weight loss. I know of no trial of fasting on {medicine}, long gaps can worsen nausea, and a short window makes it harder to eat enough. [self-care-nausea]",
      'For a religious fast, talk to your prescriber beforehand, especially if you have diabetes. Break it gently, with fluids and a small meal that has protein.',
    ],
    more: [
      'The medicine already cuts what people eat by 16% to 39%. Cutting further mostly raises the risk of missing nutrients. [energy-minimum]',
    ],
    relatedIds: ['meal-timing', 'hydration'],
  },
  {
    id: 'hunger-returning',
    question: 'Why am I hungrier today?',
    answer: [
      {
        dailyMedicine:
          "Some hunger is normal, and doesn't mean that {medicine} has stopped working. Light eating, poor sleep and exercise can all bring it on.",
        otherwise:
          "Some hunger is normal, and many people notice more late in their week, though I know of no trial that tracked it by day. It's been {daysSinceShot} since your {shot}, and your estimated level is {levelPercent} of your peak.",
      },
      'Use it to catch up on protein and fibre, with foods like {proteinFoods}. If it troubles you all the time, tell your prescriber.',
    ],
    more: [
      'The aim is a manageable appetite, not none at all. Your plan has fuller meals on the days when hunger tends to return.',
    ],
    relatedIds: ['snack-ideas', 'cravings'],
  },
  {
    id: 'cravings',
    question: 'What can I do about cravings?',
    answer: [
      "Cravings and food noise can come and go, even when the medicine is working. They're often loudest after too little food or sleep. I have no trial figure for them.",
      'Have a proper meal or a protein snack first, then a small portion of the thing itself if you still want it. You have {proteinLeft} of protein to go today.',
    ],
    more: [
      'Banning a food tends to make it louder. Noticing when cravings come, such as evenings or before a period, lets you plan for them.',
    ],
    relatedIds: ['hunger-returning', 'snack-ideas'],
  },
  {
    id: 'emotional-eating',
    question: 'How do I handle stress eating?',
    answer: [
      "That's very human. The medicine quietens hunger, but it doesn't remove stress, boredom or habit. No trial I have covers this, so these are everyday ideas.",
      'Pause and name the feeling, then try something else for a few minutes, like a walk or a message to a friend. If you still want to eat, sit down and enjoy it.',
    ],
    more: [
      'Regular meals make the urge weaker. If eating often feels out of control, tell your prescriber, because good help exists.',
    ],
    relatedIds: ['cravings', 'mood'],
  },
  {
    id: 'overeating',
    question: 'I ate too much. What now?',
    answer: [
      "One meal or one weekend doesn't undo anything, and there's nothing to make up for. Stay upright, take a gentle walk and sip water. [self-care-reflux]",
      'Go back to your usual small meals next time instead of skipping them. If you get severe pain or keep vomiting, get urgent care.',
    ],
    more: [
      'The scale may jump for a few days from water and salt. Serving less, and pausing halfway, gives fullness time to catch up.',
    ],
    relatedIds: ['portion-size', 'motivation'],
  },
  {
    id: 'shot-day-eating',
    question: 'What is gentle to eat today?',
    answer: [
      'Around your {shot}, small, plain, lower-fat meals tend to sit best, with steady sips of water. No trial has tested eating by day, so treat this as a starting point. [self-care-nausea]',
      '{gentleIdeas}',
      '{restrictionSummary}',
    ],
    more: [
      'Many people find appetite lowest in the first days. Your plan makes those days gentler, and the later ones fuller so that you can catch up.',
    ],
    relatedIds: ['nausea', 'hydration'],
  },
  {
    id: 'meal-prep',
    question: 'How do I shop and batch cook?',
    answer: [
      "Cook one protein in a batch and freeze it in small portions, since you'll eat less than you expect. Tinned and frozen foods keep costs and waste down. Good staples for you are {budgetFoods}.",
      'If you cook for others, make the same meal and take the protein first. The Plan tab turns your week into a grocery list. {restrictionSummary}',
    ],
    more: [
      'Keep something that needs no cooking for low-appetite days, such as {softProteinFoods}. These are practical tips rather than trial findings.',
    ],
    relatedIds: ['meal-ideas', 'protein-sources'],
  },
  {
    id: 'meal-ideas',
    question: 'What should I eat today?',
    answer: ['{appetiteSummary}', '{mealIdeas}', '{restrictionSummary}'],
    more: ['{moreMealIdeas}'],
    relatedIds: ['snack-ideas', 'eating-out'],
  },
  {
    id: 'breakfast-ideas',
    question: 'What is a good breakfast?',
    answer: ['{appetiteSummary}', '{breakfastIdeas}', '{restrictionSummary}'],
    more: ['{moreBreakfastIdeas}'],
    relatedIds: ['snack-ideas', 'protein-sources'],
  },
  {
    id: 'snack-ideas',
    question: 'What is a good snack?',
    answer: ['{appetiteSummary}', '{snackIdeas}', '{restrictionSummary}'],
    more: ['{moreSnackIdeas}'],
    relatedIds: ['protein-sources', 'meal-ideas'],
  },
  {
    id: 'eating-out',
    question: 'What can I order tonight?',
    answer: [
      '{appetiteSummary}',
      '{orders}',
      '{orderingTip} {restrictionSummary} Recipes vary, so please confirm allergens with the staff.',
    ],
    more: ['{moreOrders}', 'Please confirm allergens with the staff.'],
    relatedIds: ['alcohol', 'celebrations'],
  },
];
