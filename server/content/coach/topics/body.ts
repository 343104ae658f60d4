import type { CoachTopic } from '../types';

export const BODY_TOPICS: readonly CoachTopic[] = [
  {
    id: 'muscle-loss',
    question: 'Am I going to lose muscle?',
    answer: [
      {
        tirzepatide:
          'Some, but most of what goes is fat. In a trial of your medicine, about three quarters of the weight lost was fat and one quarter was lean tissue. [lean-mass-surmount-1]',
        semaglutide:
          'Some, but most of what goes is fat. In a trial of semaglutide, which is what you take, 62% of the weight lost was fat and 38% was lean tissue. [lean-mass-step-1]',
        otherwise:
          'Some, but most of what goes is fat. I have no body scan trial for {medicine}. On tirzepatide, about three quarters of the weight lost was fat. [lean-mass-surmount-1]',
      },
      {
        proteinLimit:
          'Strength training 3 times a week is your best protection. Keep to the protein limit your clinician set. [exercise-guidance]',
        otherwise:
          "Protein, with strength training 3 times a week, is your best protection. Your target is {proteinTarget} a day, and you've averaged {proteinAverage} this week. [exercise-guidance]",
      },
    ],
    more: [
      "Lean tissue isn't all muscle. Scans count water and organs too, and a lighter body needs a little less of each.",
      "Experts think protein alone probably isn't enough, because muscle stays when it is used. Logging one lift in Progress will show you whether your strength is holding. [exercise-guidance]",
    ],
    relatedIds: ['strength-training', 'protein-sources'],
  },
  {
    id: 'loose-skin',
    question: 'Will I get loose skin?',
    answer: [
      "You might, and it's a very common worry. I know of no trial that has measured loose skin on {medicine}, so I can't give you honest odds. [skin-not-in-labels]",
      "The nearest evidence is from weight-loss surgery, where it was worse after losing over 50 kg than under 20 kg. For comparison, you've lost {weightLost} so far. [skin-bariatric-survey]",
      'I know of no trial showing that creams, collagen or losing slowly prevent it. Strength training can improve the shape underneath.',
    ],
    more: [
      'In that surgery survey, the abdomen, upper arms and buttocks were most often affected. It comes from the weight lost, however it is lost. [skin-bariatric-survey]',
      'If folds rub or get sore, keep them clean and dry and show a clinician. They can also talk you through surgical options once your weight is steady.',
    ],
    relatedIds: ['face-changes', 'strength-training'],
  },
  {
    id: 'face-changes',
    question: 'Will my face look different?',
    answer: [
      'It can, because the face loses fat along with the rest of you. One small scan study of 20 people found about 7% less mid-face volume for each 10 kg lost. That is weak evidence, and I know of no trial that measured it. [face-volume-imaging]',
      "You've lost {weightLost} so far. Nothing has been shown to prevent it, so be wary of products that promise to.",
    ],
    more: [
      "The change was mainly in fat just under the skin, which can make lines and hollows easier to see. The Wegovy and Zepbound labels don't list it as an effect of the medicine. [face-volume-imaging] [skin-not-in-labels]",
    ],
    relatedIds: ['loose-skin', 'protein-target'],
  },
  {
    id: 'hair-loss',
    question: 'Why is my hair shedding?',
    symptom: 'hair_shedding',
    answer: [
      'Shedding usually follows the weight loss itself, and it usually grows back. It tends to start 3 to 4 months after rapid loss and settle within 6 to 9 months. [hair-time-course]',
      {
        tirzepatide:
          'In trials of tirzepatide, 7.1% of women and 0.5% of men reported it. [hair-tirzepatide]',
        semaglutide:
          'In the main weight trials of semaglutide, 4% of women and 0.9% of men reported it. [hair-semaglutide]',
        otherwise: 'I have no checked figure for {medicine}.',
      },
      "Eating enough helps, including your {proteinTarget} of protein. If it is heavy or patchy, or you're also very tired, ask your prescriber to check for a deficiency. [self-care-fatigue-hair]",
    ],
    more: [
      'A big change in weight can push more hairs than usual into their resting phase, and they fall together later. Losing 50 to 100 a day is normal anyway. [hair-time-course]',
    ],
    relatedIds: ['protein-sources', 'nutrients'],
  },
  {
    id: 'bone-health',
    question: 'What about my bones?',
    answer: [
      'Losing weight can thin bone, and exercise seems to protect it. In a 52-week trial of liraglutide, hip and spine density fell on the medicine alone, but held in people who also exercised. [exercise-bone-density]',
      'I have no such trial for the other medicines. If you have osteoporosis or have broken a bone easily, tell your prescriber.',
    ],
    more: [
      'Bone responds to load, so brisk walking and lifting both count. Calcium and vitamin D are among the nutrients that can run short when you eat less. [energy-minimum]',
    ],
    relatedIds: ['strength-training', 'nutrients'],
  },
  {
    id: 'how-it-works',
    question: 'How does my medicine work?',
    answer: [
      'In short, {medicine} copies a signal your gut sends after a meal. It turns down appetite and slows the stomach, so you feel full sooner and for longer. People on these medicines eat 16% to 39% less. [energy-minimum]',
      'With less room for food, what you choose counts for more, which is why I keep coming back to protein.',
    ],
    more: [
      {
        tirzepatide:
          'Tirzepatide copies two gut hormones, called GLP-1 and GIP. They also help the body handle sugar after meals. The slower stomach is one reason big or fatty meals can sit heavily.',
        otherwise:
          'The gut hormone is called GLP-1. It also helps the body handle sugar after meals. The slower stomach is one reason big or fatty meals can sit heavily.',
      },
    ],
    relatedIds: ['expected-weight-loss', 'medicine-level'],
  },
  {
    id: 'medicine-level',
    question: 'What is my medicine level?',
    answer: [
      'Your estimated level is {levelPercent} of your peak, and {levelTrend}. The estimate uses a half-life of {halfLife}, which is the time your body takes to clear half of it.',
      'It is worked out from your log, not measured, and there is no right or wrong number. The Dose screen shows the whole curve.',
    ],
    more: [
      'Each {shot} adds to what is left from earlier ones, so the level builds at first and then settles into a wave. After stopping, it fades over several half-lives.',
    ],
    relatedIds: ['hunger-returning', 'how-it-works'],
  },
  {
    id: 'injection-sites',
    question: 'Does the injection site matter?',
    answer: [
      {
        tablet: 'You take {medicine} by mouth, so there are no injection sites to think about.',
        otherwise:
          'The labels allow the abdomen, thigh and upper arm, and ask for a different site each time. I know of no trial showing that one gives more weight loss or fewer side effects. [self-care-injection-site]',
      },
      "If needles make you nervous, you're in good company. Sitting down and breathing out slowly can help, and a nurse or pharmacist will happily watch your technique.",
    ],
    more: [
      'Rotating gives the skin time to recover. Evenweek keeps track for you, and the Dose screen shows which site is next.',
    ],
    relatedIds: ['injection-site-reaction', 'shot-day-eating'],
  },
  {
    id: 'storage',
    question: 'How do I store my medicine?',
    answer: [
      "Storage rules differ by brand, so go by the leaflet for {medicine}. It gives the temperatures, and how long it can be out of a fridge. Keep it away from heat and freezing, and out of children's reach.",
      'If it has been too warm, has frozen, looks different or is out of date, ask your pharmacist before you use it. They can also give you a sharps bin for used needles.',
    ],
    more: [
      'I have no checked storage figures, and a wrong one could spoil your medicine, so the leaflet and your pharmacist are the ones to trust.',
    ],
    relatedIds: ['travel', 'injection-sites'],
  },
  {
    id: 'cost',
    question: "What if I can't afford or get my medicine?",
    answer: [
      "That's stressful, and very common. I can't see prices, insurance or stock for {medicine}, but your pharmacist can, and your prescriber may know of other routes or support schemes.",
      'Tell them before you run short, so that they can plan with you. Buy only from a registered pharmacy.',
    ],
    more: [
      'A monthly report of your progress can help with an appointment or an insurance review. You can make one from Progress.',
    ],
    relatedIds: ['after-stopping', 'maintenance'],
  },
];
