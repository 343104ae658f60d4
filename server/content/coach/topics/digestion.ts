import type { CoachTopic } from '../types';

export const DIGESTION_TOPICS: readonly CoachTopic[] = [
  {
    id: 'nausea',
    question: 'What helps with nausea?',
    symptom: 'nausea',
    answer: [
      "I'm sorry, that's miserable. Try something small every 3 to 4 hours, as an empty stomach can make it worse. Eat slowly, stop when you're full, and go easy on fatty, spicy or sweet food. You could try {blandFoods}. [self-care-nausea]",
      "If you can't keep fluids down, or you have severe stomach pain, get medical care today.",
    ],
    more: [
      {
        semaglutide:
          'In the main weight trials of semaglutide, 44% of people reported nausea at some point. [rate-nausea]',
        tirzepatide:
          'In the main weight trials of tirzepatide, 25% to 29% of people reported nausea at some point. [rate-nausea]',
        otherwise:
          'I have no checked figure for {medicine}. In trials of semaglutide, 44% of people reported nausea. [rate-nausea]',
      },
      'The medicine slows your stomach, so big or rich meals linger. A typical spell lasts up to about 8 days. The tips are expert advice, as no trial has tested them. [gi-duration]',
    ],
    relatedIds: ['shot-day-eating', 'side-effect-duration'],
  },
  {
    id: 'vomiting',
    question: 'What can I eat after vomiting?',
    symptom: 'vomiting',
    answer: [
      'Start with small sips of clear fluid, then a little plain food when you feel ready, such as {blandFoods}. Smaller portions help, and so can keeping drinks 30 to 60 minutes apart from meals. [self-care-vomiting]',
      "If it keeps happening, get medical care today. Call {emergency} if you can't keep fluids down, see blood, feel faint or have severe pain. [red-flag-dehydration]",
    ],
    more: [
      {
        semaglutide:
          'In the main weight trials of semaglutide, 24% of people reported vomiting at some point. [rate-vomiting]',
        tirzepatide:
          'In the main weight trials of tirzepatide, 8% to 13% of people reported vomiting at some point. [rate-vomiting]',
        otherwise:
          'I have no checked figure for {medicine}. In trials of semaglutide, 24% of people reported vomiting. [rate-vomiting]',
      },
      'It often follows a meal that was too big or too rich for a slowed stomach. Let your prescriber know if it comes back.',
    ],
    relatedIds: ['hydration', 'nausea'],
  },
  {
    id: 'diarrhoea',
    question: 'What helps with diarrhoea?',
    symptom: 'diarrhoea',
    answer: [
      'Drink plenty, and keep food plain for now, such as {bindingFoods}. Cut back for a while on fibre, dairy, coffee, alcohol, fizzy drinks, sugar-free sweets and fatty meals. [self-care-diarrhoea]',
      "It typically lasts about 3 days. If it doesn't ease, or you see blood, feel faint or are barely passing urine, get medical care today. [gi-duration]",
    ],
    more: [
      {
        semaglutide:
          'In the main weight trials of semaglutide, 30% of people reported diarrhoea at some point. [rate-diarrhoea]',
        tirzepatide:
          'In the main weight trials of tirzepatide, 19% to 23% of people reported diarrhoea at some point. [rate-diarrhoea]',
        otherwise:
          'I have no checked figure for {medicine}. In trials of semaglutide, 30% of people reported diarrhoea. [rate-diarrhoea]',
      },
      "It's fine to miss your fibre target until it settles. The main risk is drying out, so fluids come first.",
    ],
    relatedIds: ['hydration', 'foods-to-limit'],
  },
  {
    id: 'constipation',
    question: 'What helps with constipation?',
    symptom: 'constipation',
    answer: [
      {
        fluidLimit:
          'Daily movement helps, and so does raising fibre gradually with foods like {fibreFoods}. Keep to the fluid limit your clinician set. [self-care-constipation]',
        otherwise:
          "More fluid, daily movement and a gradual rise in fibre help most. Try {fibreFoods}. Today you've logged {fibreToday} of your {fibreTarget} of fibre, and {waterToday} of water. [self-care-constipation]",
      },
      "A pharmacist can advise if food isn't enough. If you have pain, swelling or vomiting, or can't pass wind, skip the fibre and get emergency care.",
    ],
    more: [
      {
        semaglutide:
          'In the main weight trials of semaglutide, 24% of people reported constipation at some point. [rate-constipation]',
        tirzepatide:
          'In the main weight trials of tirzepatide, 11% to 17% of people reported constipation at some point. [rate-constipation]',
        otherwise:
          'I have no checked figure for {medicine}. In trials of semaglutide, 24% of people reported constipation. [rate-constipation]',
      },
      'Less food and a slower gut both play a part. It tends to outlast other side effects, typically 47 days, so a daily habit works better than a one-off fix. [gi-duration]',
    ],
    relatedIds: ['fibre', 'hydration'],
  },
  {
    id: 'reflux',
    question: 'What helps with reflux?',
    symptom: 'reflux',
    answer: [
      'Stay upright after meals, finish eating well before bed and keep alcohol low. Smaller, less fatty meals are easier on a slowed stomach too. [self-care-reflux]',
      'If it keeps coming back, ask your pharmacist or prescriber. Chest pain or pressure is different, so call {emergency} for that.',
    ],
    more: [
      {
        semaglutide:
          'In the main weight trials of semaglutide, 5% of people reported reflux at some point. [rate-reflux]',
        tirzepatide:
          'In the main weight trials of tirzepatide, 4% to 5% of people reported reflux at some point. [rate-reflux]',
        otherwise:
          'I have no checked figure for {medicine}. In trials of semaglutide, 5% of people reported reflux. [rate-reflux]',
      },
      'Food stays in the stomach longer, which gives acid more chance to rise, especially when you lie down.',
    ],
    relatedIds: ['meal-timing', 'foods-to-limit'],
  },
  {
    id: 'bloating',
    question: 'What helps with bloating?',
    symptom: 'bloating',
    answer: [
      'Eat slowly, chew well and keep meals small. Fizzy drinks, gum and fatty food all add to it, and so can a sudden jump in fibre. A gentle walk after eating may help. [self-care-bloating-burping]',
      'A swollen, painful stomach with vomiting, or not being able to pass wind, needs emergency care.',
    ],
    more: [
      {
        semaglutide:
          'In the main weight trials of semaglutide, 7% of people reported bloating at some point. [rate-bloating]',
        tirzepatide:
          'In the main weight trials of tirzepatide, 3% to 4% of people reported bloating at some point. [rate-bloating]',
        otherwise:
          'I have no checked figure for {medicine}. In trials of semaglutide, 7% of people reported bloating. [rate-bloating]',
      },
      'Food and gas both move more slowly on {medicine}. These tips are common practice rather than trial results.',
    ],
    relatedIds: ['constipation', 'fizzy-drinks'],
  },
  {
    id: 'burping',
    question: 'What helps with sulphur burps?',
    symptom: 'burping',
    answer: [
      "They're unpleasant, but common. Smaller, slower, lower-fat meals help most, along with fewer fizzy drinks and less gum. [self-care-bloating-burping]",
      'No trial has looked at the eggy kind. Noting what you ate beforehand can help you spot your own triggers.',
    ],
    more: [
      {
        semaglutide:
          'In the main weight trials of semaglutide, 7% of people reported burping at some point. [rate-burping]',
        tirzepatide:
          'In the main weight trials of tirzepatide, 4% to 5% of people reported burping at some point. [rate-burping]',
        otherwise:
          'I have no checked figure for {medicine}. In trials of semaglutide, 7% of people reported burping. [rate-burping]',
      },
      'The likely cause is food sitting longer in the stomach. If it comes with repeated vomiting or pain, get medical care.',
    ],
    relatedIds: ['bloating', 'foods-to-limit'],
  },
  {
    id: 'stomach-pain',
    question: 'Is mild stomach pain normal?',
    symptom: 'abdominal_pain',
    answer: [
      "First, a safety check. If the pain is severe, won't go away, reaches your back or sits under your right ribs, get urgent care now. The same goes for pain with fever, vomiting or yellow skin. [red-flag-pancreatitis]",
      "Mild, passing discomfort is common, but I can't tell what is causing yours. Log it, and tell your prescriber if it keeps returning.",
    ],
    more: [
      {
        semaglutide:
          'In the main weight trials of semaglutide, 20% of people reported stomach pain at some point. [rate-abdominal-pain]',
        tirzepatide:
          'In the main weight trials of tirzepatide, 9% to 10% of people reported stomach pain at some point. [rate-abdominal-pain]',
        otherwise:
          'I have no checked figure for {medicine}. In trials of semaglutide, 20% of people reported stomach pain. [rate-abdominal-pain]',
      },
      "I'm careful with this one because pancreatitis and gallstones, though uncommon, start with stomach pain.",
    ],
    relatedIds: ['bloating', 'serious-risks'],
  },
  {
    id: 'low-appetite',
    question: 'How do I eat with no appetite?',
    symptom: 'low_appetite',
    answer: [
      'Eat by the clock instead of waiting for hunger. Small meals at set times, protein first, work best, and reminders help. Easy options are {softProteinFoods}. [self-care-low-appetite]',
      'You have {proteinLeft} of protein to go today. If you can barely eat for more than a day, or feel weak, contact your prescriber.',
    ],
    more: [
      'Your body still needs fuel, even when it stops asking. Shortfalls get more likely under 1,200 kcal a day for women or 1,800 for men. Drinks and cold, soft foods often go down more easily than a plateful. [energy-minimum]',
    ],
    relatedIds: ['snack-ideas', 'calories'],
  },
  {
    id: 'side-effects-overview',
    question: 'Which side effects are common?',
    answer: [
      {
        semaglutide:
          'Mostly stomach ones. In the main semaglutide weight trials, 44% of people had nausea at some point, 30% diarrhoea and 24% constipation. [rate-nausea] [rate-diarrhoea] [rate-constipation]',
        tirzepatide:
          'Mostly stomach ones. In the main tirzepatide weight trials, up to 29% of people had nausea at some point, 23% diarrhoea and 17% constipation. [rate-nausea] [rate-diarrhoea] [rate-constipation]',
        otherwise:
          'Mostly stomach ones, such as nausea, diarrhoea and constipation. I have no checked rates for {medicine}. On semaglutide, 44% of people had nausea at some point. [rate-nausea]',
      },
      'Most are mild and ease with time. Small, slow, lower-fat meals and steady fluids help with nearly all of them.',
    ],
    more: [
      'On semaglutide, 98.1% of stomach side effects were mild or moderate. In the Wegovy and Zepbound trials, at most 4.3% of people stopped because of them. [gi-severity] [gi-timing]',
    ],
    relatedIds: ['side-effect-duration', 'serious-risks'],
  },
  {
    id: 'side-effect-duration',
    question: 'How long do side effects last?',
    answer: [
      'They usually ease. A typical spell of nausea lasts up to about 8 days and diarrhoea about 3, while constipation can run to 47. They cluster in the first 4 to 5 weeks, and while treatment is being stepped up. [gi-duration] [gi-timing]',
      "You're {weeksOnMedicine} in. If something isn't settling or is getting in the way of life, tell your prescriber.",
    ],
    more: [
      'Many people say the first days after a {shot} are the hardest, but I know of no trial that tracked it by day. Your own log is the best guide, and the Symptoms screen charts it.',
    ],
    relatedIds: ['nausea', 'my-symptoms'],
  },
  {
    id: 'no-side-effects',
    question: 'Is it working if I have no side effects?',
    answer: [
      "Yes, it can be. You don't need to feel ill for it to work. In the semaglutide trials, stomach side effects explained under 1 percentage point of the weight lost. [gi-severity]",
      "Smaller portions and quieter cravings are better signs. You're down {weightLost} so far.",
    ],
    more: [
      'Plenty of people feel fine throughout. Stomach side effects affected 73% on Wegovy and 56% on Zepbound, which leaves many who had none. [gi-timing]',
    ],
    relatedIds: ['slow-response', 'how-it-works'],
  },
  {
    id: 'serious-risks',
    question: 'Which warning signs should I know?',
    answer: [
      'Serious problems are uncommon. Gallstones affected 1.6% of people on Wegovy and 1.1% on Zepbound, and pancreatitis 0.2% on Zepbound, the same as on placebo. The thyroid warning comes from studies in rodents. [red-flag-gallbladder] [red-flag-pancreatitis] [red-flag-thyroid]',
      "Get urgent care for severe or lasting stomach pain, vomiting that won't stop, yellow skin or eyes, or sudden loss of sight. Call {emergency} for a swollen face or throat, trouble breathing or chest pain. Your own risk is a question for your prescriber.",
    ],
    more: [
      'Nobody knows whether the rodent thyroid findings apply to people. Tell your prescriber about a neck lump, lasting hoarseness, trouble swallowing, or thyroid cancer in your family. [red-flag-thyroid]',
    ],
    relatedIds: ['side-effects-overview', 'stomach-pain'],
  },
];
