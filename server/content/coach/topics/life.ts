import type { CoachTopic } from '../types';

export const LIFE_TOPICS: readonly CoachTopic[] = [
  {
    id: 'exercise',
    question: 'How much exercise should I do?',
    answer: [
      'Experts suggest building up to 150 minutes of moderate activity a week, plus strength training 3 times a week. Start from where you are, as any amount helps. [exercise-guidance]',
      {
        gentleDay: 'Today is a gentle day for you, so an easy walk is plenty if you feel flat.',
        otherwise: 'Eat and drink beforehand, and stop if you feel dizzy or unwell.',
      },
    ],
    more: [
      'In a liraglutide trial, body fat fell 3.9 percentage points with medicine and exercise together, against 1.9 with the medicine alone. If joints hurt, swimming or cycling is kinder. [exercise-s-lite]',
    ],
    relatedIds: ['strength-training', 'walking'],
  },
  {
    id: 'strength-training',
    question: 'How do I start strength training?',
    answer: [
      "Aim for 3 short sessions a week. Experts think protein without it probably doesn't preserve muscle. [exercise-guidance]",
      'At home, try standing up from a chair, wall press-ups, and rows with a band or a bag. Stop while you could still do a couple more, and add a little when it feels easy.',
    ],
    more: [
      'Leave a rest day between sessions, and put them on the days you have most energy. With an injury or a heart condition, check with a clinician first.',
    ],
    relatedIds: ['muscle-loss', 'workout-fuel'],
  },
  {
    id: 'walking',
    question: 'Is walking enough?',
    answer: [
      'Walking is a great base. Brisk walks count towards the 150 minutes a week that experts suggest, and I have no trial that sets a step goal on {medicine}. [exercise-guidance]',
      "It won't do much to keep upper-body muscle, so add some strength work when you can.",
    ],
    more: [
      'Add a little to your usual day instead of chasing a big number. A stroll after meals can also help with constipation. [self-care-constipation]',
    ],
    relatedIds: ['strength-training', 'exercise'],
  },
  {
    id: 'workout-fuel',
    question: 'What should I eat around a workout?',
    answer: [
      'Have something small and low in fat a while beforehand, as your stomach empties slowly. Afterwards, have some protein, such as {softProteinFoods}, and a drink.',
      "Your day's total matters more than the timing, and you have {proteinLeft} to go. I know of no trial of workout meals on {medicine}.",
    ],
    more: [
      'Training on too little food can leave you dizzy or flat. If that happens, stop, eat and drink, and go lighter next time.',
    ],
    relatedIds: ['strength-training', 'snack-ideas'],
  },
  {
    id: 'cycle',
    question: 'Does my cycle change my appetite?',
    answer: [
      "It can. In studies, women ate about 168 kcal a day more in the stretch before a period. I know of no trial of this in people on GLP-1 medicines. By your log, you're probably {cyclePhase}. [cycle-luteal-intake]",
      'Extra hunger and water weight then are normal. Weight loss can shift periods too, so tell your prescriber about missed, heavy or unusual bleeding, or any chance of pregnancy.',
    ],
    more: [
      "The average cycle is 29.3 days, but it varies a lot. Evenweek's phase is only an estimate, and it can't be used as contraception. [cycle-phase-length]",
    ],
    relatedIds: ['cravings', 'weight-fluctuation'],
  },
  {
    id: 'menopause',
    question: 'Does menopause change things?',
    answer: [
      "I have no trial results split by menopause, so I can't say whether your loss will differ. Muscle and bone do need more care from midlife on.",
      'That makes your {proteinTarget} of protein, and strength training 3 times a week, especially worthwhile. Hormone treatment is a question for your prescriber. [exercise-guidance]',
    ],
    more: [
      "In a liraglutide trial, bone density held in people who exercised, and fell in those who didn't. [exercise-bone-density]",
    ],
    relatedIds: ['bone-health', 'strength-training'],
  },
  {
    id: 'travel',
    question: 'Any tips for travelling?',
    answer: [
      'Keep {medicine} in your hand luggage, in its box, and check the leaflet for storage. Ask your pharmacist about time zones, or anything that affects when you take it.',
      'Pack easy protein, such as {portableFoods}, and carry water. At buffets, start with a small plate and go back if you want more. These are practical tips rather than trial findings.',
    ],
    more: [
      'Heat, flights and alcohol all dry you out, and a change of routine can bring constipation. Holiday weight is often water, so give it a week before you judge. Logging works offline.',
    ],
    relatedIds: ['eating-out', 'storage'],
  },
  {
    id: 'celebrations',
    question: 'How do I handle parties and big meals?',
    answer: [
      'Go, and enjoy it. Eat normally beforehand, take a small plate of what you like best, and start with the protein. Rich food and alcohol are the likeliest to make you queasy. [self-care-nausea]',
      "If someone presses you, “That was lovely, I'm full” is enough. One day won't change your trend.",
    ],
    more: [
      'Saving up all day tends to backfire, as long gaps can worsen nausea. Asking to take some home usually pleases a host. [self-care-nausea]',
    ],
    relatedIds: ['alcohol', 'other-people'],
  },
  {
    id: 'week-summary',
    question: 'How was my week?',
    answer: ['{weekSummary}', '{symptomSummary} Your latest note says “{latestNote}”.'],
    more: [
      "I only count the days on which you logged something, so a blank day doesn't drag your averages down.",
    ],
    relatedIds: ['my-progress', 'protein-sources'],
  },
  {
    id: 'app-help',
    question: 'How do I use the app?',
    answer: [
      'The plus button logs a dose, meal, water, symptom, measurement or period. To change or delete an entry, tap it in the log on Today.',
      'Plan has your meals and grocery list, and Progress has your charts and the monthly report. Targets, units, food preferences, reminders, your subscription and export are in Settings.',
    ],
    more: [
      'Logging works offline and syncs later. To see or change what I remember, tap Memory at the top of this chat.',
    ],
    relatedIds: ['about-nora', 'privacy'],
  },
  {
    id: 'privacy',
    question: 'Is my data private?',
    answer: [
      "Your logs and our chats are kept on your phone and on Evenweek's own server. They aren't sold, shared with advertisers or used to train models.",
      'You can edit what I remember under Memory, and export your data or delete your account in Settings.',
    ],
    more: [
      'Before I answer, I read your recent logs, your targets, your food preferences and your Memory. Your prescriber sees nothing unless you share a report.',
    ],
    relatedIds: ['memory-recall', 'about-nora'],
  },
  {
    id: 'about-nora',
    question: 'What can you help with?',
    answer: [
      "I'm Nora, an AI nutrition coach, so I'm not a person or a clinician. I can help with what to eat and order, everyday side effects, and what the trials found, using your own logs.",
      'I never advise on doses or other medicines. Those belong to your prescriber or pharmacist.',
    ],
    more: [
      'My figures come from published trials, medicine labels and expert guidance, and you can open the source under an answer. I can be wrong, so check anything important.',
    ],
    relatedIds: ['meal-ideas', 'side-effects-overview'],
  },
  {
    id: 'memory-recall',
    question: 'What do you remember about me?',
    answer: ['{memorySummary}', 'You can add, edit or delete anything under Memory.'],
    more: [
      'I save things you tell me about yourself, like your diet or routine, and I show you each time I do.',
    ],
    relatedIds: ['meal-ideas', 'privacy'],
  },
  {
    id: 'greeting',
    question: 'Hello',
    answer: ["Hello, it's good to hear from you. What's on your mind today?"],
    more: ['I can help with meals, eating out, side effects and your progress.'],
    relatedIds: ['meal-ideas', 'week-summary'],
  },
  {
    id: 'thanks',
    question: 'Thank you',
    answer: ["You're welcome. I'm here whenever you need me."],
    more: ['I can help with meals, eating out, side effects and your progress.'],
    relatedIds: ['week-summary', 'meal-ideas'],
  },
];
