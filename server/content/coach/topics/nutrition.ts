import type { CoachTopic } from '../types';

export const NUTRITION_TOPICS: readonly CoachTopic[] = [
  {
    id: 'protein-target',
    question: 'Why does protein matter?',
    answer: [
      {
        proteinLimit:
          'Your clinician has set your protein at {proteinTarget} a day, and their figure comes before any general advice.',
        otherwise:
          "Protein, along with strength training, helps you keep muscle while you lose weight. Experts propose 1.2 to 1.6 g for each kg of body weight a day. Your target is {proteinTarget}. You've averaged {proteinAverage} on the days you logged this week. [protein-target]",
      },
      "With a small appetite, it's easiest to have some at every meal and eat it first.",
    ],
    more: [
      "That range is expert opinion, not a trial result, and it sets no amount for each meal. More isn't always better, so avoid long spells at 2 g per kg or above. With kidney disease, your clinician sets the figure. [protein-target] [protein-limits]",
    ],
    relatedIds: ['protein-sources', 'muscle-loss'],
  },
  {
    id: 'protein-sources',
    question: 'How can I get more protein?',
    answer: [
      {
        proteinLimit:
          'Your clinician has limited your protein to {proteinTarget} a day, so keep within that. Good sources are {proteinFoods}.',
        otherwise:
          'Eat the protein first at each meal, and make one snack a protein one. Good choices for you are {proteinFoods}. When appetite is low, try {softProteinFoods}. [self-care-low-appetite]',
      },
      'You have {proteinLeft} to go today. {restrictionSummary}',
    ],
    more: [
      'Breakfast is often the easiest gap to fill. Keeping something ready in the fridge matters more than the perfect food, since small amounts add up across the day.',
    ],
    relatedIds: ['snack-ideas', 'protein-shakes'],
  },
  {
    id: 'protein-shakes',
    question: 'Are protein shakes a good idea?',
    answer: [
      {
        proteinLimit:
          'Your clinician has limited your protein, so ask them before adding shakes or bars.',
        otherwise:
          "They're a handy top-up when solid food is hard, though meals bring more fibre and nutrients. I know of no trial comparing brands or types on {medicine}. You have {proteinLeft} of protein to go today.",
      },
      "Pick one that's low in sugar and fat, check the label for allergens, and sip it slowly. Sugar alcohols, common in bars, can loosen your bowels. [self-care-diarrhoea]",
    ],
    more: [
      "Clear or watered-down drinks can be easier than thick ones when you're queasy. Collagen is an incomplete protein, so don't rely on it as your main one.",
    ],
    relatedIds: ['protein-sources', 'low-appetite'],
  },
  {
    id: 'plant-based-eating',
    question: 'How do I get protein without meat?',
    answer: [
      "It's very doable. Build each meal around {plantProteinFoods}. Your target is {proteinTarget} a day. {restrictionSummary}",
      'Pulses are filling, so on low-appetite days start with the softer, denser options. I know of no trial of meat-free eating on {medicine}.',
    ],
    more: [
      "Iron, zinc, calcium and vitamin B12 can run short when you eat less, and a meat-free diet has fewer sources of some. It's worth mentioning to your prescriber. [energy-minimum]",
    ],
    relatedIds: ['meal-ideas', 'nutrients'],
  },
  {
    id: 'fibre',
    question: 'How do I get more fibre?',
    answer: [
      "Add it gradually, with plenty to drink. Good sources for you are {fibreFoods}. Your target is {fibreTarget} a day, and you've logged {fibreToday} today.",
      "Ease off for a while if you're queasy or have diarrhoea. [self-care-diarrhoea]",
    ],
    more: [
      'Up to age 50, the reference intake is 25 g a day for women and 38 g for men, and a little less after that. A sudden jump tends to cause wind, so change one food at a time. [fibre-reference-intake]',
    ],
    relatedIds: ['constipation', 'hydration'],
  },
  {
    id: 'hydration',
    question: 'How much should I drink?',
    answer: [
      {
        fluidLimit:
          'Your clinician has set your fluids at {waterTarget} a day, and their figure comes before any general advice.',
        otherwise:
          "One expert review suggests more than 2 to 3 litres of fluid a day on these medicines. Your target is {waterTarget}, and you've logged {waterToday} today. [water-glp-1-guidance]",
      },
      'Thirst can fade along with hunger, so keep a bottle in sight and sip between meals. Tea, soup and flavoured water count too, and very cold or warm drinks may go down better.',
    ],
    more: [
      'The general reference is 2 litres a day for women and 2.5 for men, counting food. Pale urine is a good sign. Vomiting and diarrhoea can dry you out quickly, which is hard on the kidneys. [water-reference-intake] [red-flag-dehydration]',
    ],
    relatedIds: ['electrolytes', 'constipation'],
  },
  {
    id: 'electrolytes',
    question: 'Do I need electrolytes?',
    answer: [
      'Most people get enough from regular meals and drinks. I know of no trial showing that electrolyte drinks help on {medicine}.',
      "Sugary sports drinks can make diarrhoea worse. If you've been losing fluid, or have a heart, kidney or blood pressure condition, ask a pharmacist first. [self-care-diarrhoea]",
    ],
    more: [
      'Soup, fruit and vegetables all bring salts along with fluid. Long, sweaty exercise is the main everyday reason to need more.',
    ],
    relatedIds: ['hydration', 'diarrhoea'],
  },
  {
    id: 'calories',
    question: 'How many calories should I eat?',
    answer: [
      {
        pregnant:
          "While you're pregnant or breastfeeding, Evenweek sets no calorie deficit. Ask your midwife or prescriber how much you need.",
        otherwise:
          "Your plan aims for about {kcalTarget} a day, and you've logged {kcalToday} today. You don't have to count, as protein and regular meals matter more.",
      },
      "On these medicines, too little is the bigger risk. Shortfalls get more likely under 1,200 kcal a day for women or 1,800 for men. If you're often below that, tell your prescriber. [energy-minimum]",
    ],
    more: [
      "The figure is an estimate from your age, height, weight and sex. One light day is nothing to worry about. It's the pattern over weeks that counts.",
    ],
    relatedIds: ['low-appetite', 'nutrients'],
  },
  {
    id: 'nutrients',
    question: 'Am I getting enough vitamins?',
    answer: [
      'Eating less can leave gaps, most often in iron, calcium, magnesium, zinc and vitamins such as B12 and D. Variety is your best cover, with foods like {proteinFoods}, plus fruit and leafy greens. [energy-minimum]',
      'Unusual tiredness, weakness, heavy shedding or easy bruising is worth a check. Whether you need a supplement is for your prescriber or pharmacist. [self-care-fatigue-hair]',
    ],
    more: [
      "Gaps get more likely under 1,200 kcal a day for women or 1,800 for men. Evenweek doesn't track vitamins, so only a blood test can say where you stand. [energy-minimum]",
    ],
    relatedIds: ['calories', 'meal-ideas'],
  },
  {
    id: 'carbs',
    question: 'Do I need to cut carbs?',
    answer: [
      "No. You don't need keto or any named diet, and I know of no trial showing that one works better with {medicine}. Eat protein first, then vegetables, then some starch if there's room.",
      'Wholegrains, pulses and fruit bring fibre, and your target is {fibreTarget} a day. High-fat diets can make nausea worse. [self-care-nausea]',
    ],
    more: [
      'The main trials paired the medicine with general lifestyle support. A way of eating you can keep up matters more than a strict one.',
    ],
    relatedIds: ['fibre', 'foods-to-limit'],
  },
  {
    id: 'foods-to-limit',
    question: 'Which foods should I avoid?',
    answer: [
      "Nothing is banned. Fatty, fried, spicy and very sweet foods are the ones most likely to make you queasy, along with big portions and alcohol. That's expert advice rather than a trial result. [self-care-nausea]",
      {
        gentleDay: 'Today is a gentle day for you, so plainer food is the safer bet.',
        otherwise: 'If you fancy something rich, have a small amount slowly and see how it sits.',
      },
    ],
    more: [
      'Fat slows the stomach, and {medicine} already does that. Triggers are personal, so logging meals and symptoms will show you yours.',
    ],
    relatedIds: ['nausea', 'eating-out'],
  },
  {
    id: 'sweets',
    question: 'Can I still have sweet things?',
    answer: [
      'Yes. A small portion after a meal usually sits better than a lot on an empty stomach, as very sweet food can bring on nausea. [self-care-nausea]',
      'Sugar-free sweets made with sugar alcohols can cause diarrhoea. I know of no trial of other sweeteners with {medicine}. [self-care-diarrhoea]',
    ],
    more: [
      'With a small appetite, sweets can crowd out the food you need, so protein first is the only rule. You have {proteinLeft} of it to go today.',
    ],
    relatedIds: ['cravings', 'snack-ideas'],
  },
  {
    id: 'specific-food',
    question: 'Is cheese all right to eat?',
    answer: [
      '{foodVerdict} {foodNutrition}',
      "I know of no everyday food that {medicine} itself rules out. Start with a small portion and eat slowly, especially if it's fatty, spicy or very sweet. [self-care-nausea]",
    ],
    more: [
      'How a food sits is personal, and can change across your week. Logging the meal and any symptoms will show you your own pattern.',
    ],
    relatedIds: ['foods-to-limit', 'protein-sources'],
  },
  {
    id: 'caffeine',
    question: 'Can I still drink coffee?',
    answer: [
      {
        tablet:
          'Coffee and tea are generally fine, though they can stir up nausea, reflux or diarrhoea. Some tablets have rules about drinks around the time you take them, so follow your leaflet. [self-care-diarrhoea]',
        otherwise:
          'Yes, coffee and tea are generally fine. They can stir up nausea, reflux or diarrhoea, especially on an empty stomach, so cut back when those flare. [self-care-diarrhoea]',
      },
      'Try not to let a cup replace breakfast. I know of no trial of caffeine with {medicine}.',
    ],
    more: [
      'Some people go off coffee, and stopping suddenly can bring a headache. Energy drinks add fizz and sweetness, so they tend to sit worse.',
    ],
    relatedIds: ['reflux', 'hydration'],
  },
  {
    id: 'fizzy-drinks',
    question: 'Are fizzy drinks okay?',
    answer: [
      "They're allowed, but the gas can add to bloating, burping and reflux, and takes up room you need for food. Try a small glass, sipped slowly. [self-care-bloating-burping]",
      'Sugar-free ones still count towards your fluids. I know of no trial of them with {medicine}.',
    ],
    more: [
      'Gas has a harder time leaving a slowed stomach. Letting a drink go a little flat, or having it between meals, often helps.',
    ],
    relatedIds: ['bloating', 'hydration'],
  },
  {
    id: 'alcohol',
    question: 'Can I drink alcohol?',
    answer: [
      {
        pregnant:
          "While you're pregnant or breastfeeding, it's safest not to drink. Your midwife or prescriber can tell you more.",
        otherwise:
          "It's best kept to a minimum, as it can worsen nausea and reflux. The Wegovy and Zepbound labels set no limit, so I can't give you a safe amount. [prescriber-alcohol]",
      },
      'If you do drink, eat first, go slowly and have water too. If you have diabetes, or have had pancreas or liver trouble, ask your prescriber first.',
    ],
    more: [
      'With less food in you, a drink can hit harder than it used to. Some people also find they want it less. If cutting down is hard, your prescriber can help.',
    ],
    relatedIds: ['celebrations', 'hydration'],
  },
];
