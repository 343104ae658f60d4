import type { CoachTopic } from '../types';

export const WELLBEING_TOPICS: readonly CoachTopic[] = [
  {
    id: 'fatigue',
    question: 'Why am I so tired?',
    symptom: 'fatigue',
    answer: [
      "Tiredness is common, and eating or drinking too little is the first thing to check. Today you've logged {kcalToday}, {proteinToday} of protein and {waterToday} of water. Regular small meals often help.",
      "If it's unusual for you or doesn't lift, see your prescriber, as it can signal a shortage of nutrients. [self-care-fatigue-hair]",
    ],
    more: [
      {
        semaglutide:
          'In the main weight trials of semaglutide, 11% of people reported tiredness at some point. [rate-fatigue]',
        tirzepatide:
          'In the main weight trials of tirzepatide, 5% to 7% of people reported tiredness at some point. [rate-fatigue]',
        otherwise:
          'I have no checked figure for {medicine}. In trials of semaglutide, 11% of people reported tiredness. [rate-fatigue]',
      },
      'People on these medicines eat 16% to 39% less, often without noticing, and that can leave you flat. [energy-minimum]',
    ],
    relatedIds: ['calories', 'hydration'],
  },
  {
    id: 'headache',
    question: 'What helps with a headache?',
    symptom: 'headache',
    answer: [
      "Check fluids and missed meals first, and whether you've had less caffeine than usual. That's general advice, not a trial result. You've logged {waterToday} of water today.",
      'In semaglutide trials, 14% of people had headaches, against 10% on placebo. A sudden or severe headache needs emergency care, and a pharmacist can advise on anything to relieve it. [rate-headache]',
    ],
    more: [
      "When appetite drops, it's easy to drink less and skip meals without noticing. If headaches keep returning, log them and show your prescriber.",
    ],
    relatedIds: ['hydration', 'meal-timing'],
  },
  {
    id: 'dizziness',
    question: 'Why do I feel dizzy?',
    symptom: 'dizziness',
    answer: [
      "Sit down until it passes, and stand up slowly. Too little fluid or food can lower your blood pressure, so have a drink and a small snack. You've logged {waterToday} of water today. [self-care-dizziness]",
      "Tell your prescriber if it comes back, especially if you're treated for blood pressure or diabetes. If you faint, or feel confused or sweaty and shaky, call {emergency}.",
    ],
    more: [
      {
        semaglutide:
          'In the main weight trials of semaglutide, 8% of people reported dizziness at some point. [rate-dizziness]',
        tirzepatide:
          'In the main weight trials of tirzepatide, 4% to 5% of people reported dizziness at some point. [rate-dizziness]',
        otherwise:
          'I have no checked figure for {medicine}. In trials of semaglutide, 8% of people reported dizziness. [rate-dizziness]',
      },
    ],
    relatedIds: ['hydration', 'calories'],
  },
  {
    id: 'injection-site-reaction',
    question: 'Why is my injection site red?',
    symptom: 'injection_site_reaction',
    answer: [
      'A small red, itchy or bruised patch is fairly common and usually fades by itself. Use a different site each time, and try not to scratch. A cool cloth can soothe it. [self-care-injection-site]',
      'Get it seen today if it spreads, feels hot, oozes or comes with a fever. Call {emergency} for a swollen face or throat, or a rash all over.',
    ],
    more: [
      {
        semaglutide:
          'In the main weight trials of semaglutide, 1.4% of people reported a site reaction at some point. [rate-injection-site-reaction]',
        tirzepatide:
          'In the main weight trials of tirzepatide, 6% to 8% of people reported a site reaction at some point. [rate-injection-site-reaction]',
        otherwise:
          'I have no checked figure for {medicine}. In trials of semaglutide, 1.4% of people reported a site reaction. [rate-injection-site-reaction]',
      },
      'If it happens every time or is getting bigger, take a photo to show your prescriber.',
    ],
    relatedIds: ['injection-sites', 'serious-risks'],
  },
  {
    id: 'skin-sensitivity',
    question: 'Why does my skin feel sensitive?',
    answer: [
      'Tender, tingling or sunburnt-feeling skin is a recognised effect of semaglutide. In one trial, 6% to 22% of people had it, against 0.3% on placebo. I have no checked figure for the other medicines. [rate-wegovy-7-2-mg]',
      "Soft, loose clothes may help, and it's worth telling your prescriber. A rash, blisters, weakness or numbness needs prompt medical care.",
    ],
    more: [
      "The medical name is dysaesthesia. The cause isn't clear, and I know of no food that changes it.",
    ],
    relatedIds: ['side-effects-overview', 'serious-risks'],
  },
  {
    id: 'taste-changes',
    question: 'Why does food taste different?',
    answer: [
      'Many people say foods taste different, or that they go off old favourites. I have no trial figure for it on {medicine}.',
      "Don't force the foods that put you off. Cold, mild things smell less and are often easier, such as {softProteinFoods}.",
    ],
    more: [
      'Something sharp or a fresh herb can lift a dull or metallic taste. If your choices narrow so much that meals are a struggle, tell your prescriber.',
    ],
    relatedIds: ['low-appetite', 'protein-sources'],
  },
  {
    id: 'dry-mouth',
    question: 'What helps a dry mouth or bad breath?',
    answer: [
      "Both often come from drinking and eating less. Sip through the day, eat regularly, and brush your tongue as well as your teeth. That's general advice, as I have no trial on it.",
      "You've logged {waterToday} of water today. If you're very thirsty or it doesn't improve, tell your prescriber or dentist.",
    ],
    more: [
      'Eating less means less saliva, and long gaps without food can change your breath. After vomiting or reflux, rinse with water and wait a while before brushing.',
    ],
    relatedIds: ['hydration', 'burping'],
  },
  {
    id: 'feeling-cold',
    question: 'Why am I always cold?',
    answer: [
      'Many people feel colder as they lose weight, with less insulation and less food to burn. I have no trial figure for it on {medicine}.',
      "Layers, warm drinks and regular meals help. If you're also very tired or pale, ask your prescriber about a check. Chills with a fever need medical care today.",
    ],
    more: [
      'Iron is one of the nutrients that can run short when you eat less, and that can leave you cold and tired. Only a blood test can tell. [energy-minimum]',
    ],
    relatedIds: ['calories', 'nutrients'],
  },
  {
    id: 'muscle-cramps',
    question: 'Why do I get cramps and aches?',
    answer: [
      'Cramps and aches can follow too little fluid or food, or new exercise. I have no trial linking them to {medicine}. Steady fluids, regular meals and gentle stretching are a sensible start.',
      'Tell your prescriber if they persist. One swollen, hot or painful calf needs urgent care.',
    ],
    more: [
      'Magnesium and calcium are among the nutrients that can run short when you eat less. Foods like {fibreFoods} help cover the gaps. [energy-minimum]',
    ],
    relatedIds: ['hydration', 'electrolytes'],
  },
  {
    id: 'sleep',
    question: "Why can't I sleep?",
    answer: [
      'I have no trial that ties poor sleep to {medicine}, though some people do notice it. Late meals, reflux, caffeine and eating too little in the day are the usual things to check.',
      'Try an earlier, lighter dinner and a steady bedtime. If it carries on, tell your prescriber.',
    ],
    more: [
      'A slowed stomach can still be full at bedtime, so experts suggest not eating close to bed. [self-care-reflux]',
    ],
    relatedIds: ['reflux', 'caffeine'],
  },
  {
    id: 'mood',
    question: 'Can this affect my mood?',
    answer: [
      "I'm sorry if you're not feeling yourself. Eating too little, sleeping badly, or losing food as a comfort can all weigh on you. I have no trial figure for everyday mood on {medicine}, and I can't tell what's behind yours.",
      'Please tell your prescriber if it lasts or worries you, and talk to someone you trust. If you ever think of harming yourself, call {emergency} or a crisis line straight away.',
    ],
    more: [
      "Regular meals, daylight, a walk and company are small things that often help. They don't replace proper support, and asking for it is a good step.",
    ],
    relatedIds: ['emotional-eating', 'calories'],
  },
  {
    id: 'my-symptoms',
    question: 'What symptoms have I logged?',
    answer: [
      '{symptomSummary} Your latest note says “{latestNote}”.',
      'The Symptoms screen charts them by day since your {shot}, which is handy to show your prescriber.',
    ],
    more: [
      'I know of no trial that tracked symptoms by day of the week, so your own log is the best evidence for your pattern.',
    ],
    relatedIds: ['side-effect-duration', 'week-summary'],
  },
  {
    id: 'motivation',
    question: 'I feel discouraged',
    answer: [
      "This is a long road, and nobody feels keen the whole way. Flat spells and off days are part of it, and they don't undo what you've done. You're down {weightLost} since you began.",
      "Pick one small thing for today, like protein at your next meal or a short walk. That's enough.",
    ],
    more: [
      "Trial results were measured over more than a year, with plenty of dull weeks in between. Other people's highlights aren't a fair yardstick for yours.",
    ],
    relatedIds: ['my-progress', 'plateau'],
  },
  {
    id: 'celebrating',
    question: 'I hit a milestone!',
    answer: [
      "That's lovely to hear. Well done, and do take a moment to enjoy it. You're down {weightLost} since you began.",
      "Whatever you've been doing is worth keeping, especially the protein and the movement.",
    ],
    more: [
      "Wins away from the scale count just as much. If you tell me to remember one, I'll keep it for you.",
    ],
    relatedIds: ['my-progress', 'maintenance'],
  },
  {
    id: 'other-people',
    question: "How do I handle people's comments?",
    answer: [
      "Your treatment is your business, and you choose who hears about it. Using a medicine for a health condition isn't cheating.",
      "A short line is usually enough, like “I'm looking after my health, thanks”, or “That was lovely, I'm just full”. Then change the subject. That's experience talking, as no trial covers it.",
    ],
    more: [
      "It can help to have one person who knows, both for support and in case you're ever unwell. If the comments are getting you down, tell them or your prescriber.",
    ],
    relatedIds: ['celebrations', 'motivation'],
  },
];
